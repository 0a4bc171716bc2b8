import uuid
from typing import Literal

from sqlalchemy import BigInteger, ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column, relationship

from lotmark.clock import get_current_time_ms
from lotmark.extensions import Base

MAX_EMAIL_LENGTH = 254
MAX_DEVICE_ID_LENGTH = 64

CodePurpose = Literal["signup", "reset"]
RevocationReason = Literal["session_replaced", "password_changed"]


def create_id() -> str:
    return str(uuid.uuid4())


class User(Base):
    __tablename__ = "users"

    id: Mapped[str] = mapped_column(String(36), primary_key=True, default=create_id)
    email: Mapped[str] = mapped_column(String(MAX_EMAIL_LENGTH), unique=True)
    password_hash: Mapped[str] = mapped_column(String(255))
    ui_language: Mapped[str] = mapped_column(String(2), default="en")
    active_device_id: Mapped[str | None] = mapped_column(String(MAX_DEVICE_ID_LENGTH))
    pro_expires_at: Mapped[int | None] = mapped_column(BigInteger)
    created_at: Mapped[int] = mapped_column(BigInteger, default=get_current_time_ms)

    @property
    def is_pro(self) -> bool:
        return self.pro_expires_at is not None and self.pro_expires_at > get_current_time_ms()

    @property
    def plan(self) -> Literal["free", "pro"]:
        return "pro" if self.is_pro else "free"


class Session(Base):
    """A sign-in on one device. A revoked row is kept, so that its device can be told the reason."""

    __tablename__ = "sessions"

    id: Mapped[str] = mapped_column(String(36), primary_key=True, default=create_id)
    user_id: Mapped[str] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    device_id: Mapped[str] = mapped_column(String(MAX_DEVICE_ID_LENGTH))
    expires_at: Mapped[int] = mapped_column(BigInteger)
    revocation_reason: Mapped[RevocationReason | None] = mapped_column(String(32))

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)


class EmailCode(Base):
    """The latest code requested for an address and purpose, with the delivery state of its mail."""

    __tablename__ = "email_codes"

    email: Mapped[str] = mapped_column(String(MAX_EMAIL_LENGTH), primary_key=True)
    purpose: Mapped[CodePurpose] = mapped_column(String(16), primary_key=True)
    language: Mapped[str] = mapped_column(String(2))
    code_hash: Mapped[str | None] = mapped_column(String(64))
    attempt_count: Mapped[int]
    expires_at: Mapped[int] = mapped_column(BigInteger)
    next_delivery_at: Mapped[int | None] = mapped_column(BigInteger)
