from sqlalchemy import BigInteger, ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from lotmark.extensions import Base

JOIN_CODE_LENGTH = 12


class Group(Base):
    """Group capture on one report. Its id is the report's, and its leader is the scope's owner."""

    __tablename__ = "groups"

    id: Mapped[str] = mapped_column(ForeignKey("scopes.id", ondelete="CASCADE"), primary_key=True)
    # Null while the group is closed.
    join_code: Mapped[str | None] = mapped_column(String(JOIN_CODE_LENGTH), unique=True)

    @property
    def is_active(self) -> bool:
        return self.join_code is not None


class Membership(Base):
    """The leader has one too. The row outlives leaving, so that a former member's photos keep their author."""

    __tablename__ = "memberships"

    group_id: Mapped[str] = mapped_column(ForeignKey("groups.id", ondelete="CASCADE"), primary_key=True)
    user_id: Mapped[str] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True)
    joined_at: Mapped[int] = mapped_column(BigInteger)
    left_at: Mapped[int | None] = mapped_column(BigInteger)
    last_synced_at: Mapped[int | None] = mapped_column(BigInteger)

    @property
    def is_active(self) -> bool:
        return self.left_at is None
