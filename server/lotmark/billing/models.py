from typing import Literal

from sqlalchemy import BigInteger, ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from lotmark.extensions import Base

MAX_PURCHASE_ID_LENGTH = 1024

SubscriptionSource = Literal["app_store", "google_play", "operator"]


class Subscription(Base):
    """One entitlement to Pro. The primary key binds a store purchase to one account."""

    __tablename__ = "subscriptions"

    source: Mapped[SubscriptionSource] = mapped_column(String(16), primary_key=True)
    purchase_id: Mapped[str] = mapped_column(String(MAX_PURCHASE_ID_LENGTH), primary_key=True)
    user_id: Mapped[str] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[int] = mapped_column(BigInteger)
