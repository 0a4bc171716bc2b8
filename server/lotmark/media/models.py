from sqlalchemy import BigInteger, ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column

from lotmark.extensions import Base


class StoredFile(Base):
    """A file in MEDIA_DIRECTORY. The id of a scope's file is the `cloudId` of its row."""

    __tablename__ = "stored_files"
    __table_args__ = (Index(None, "owner_id", "byte_size"),)

    id: Mapped[str] = mapped_column(String(36), primary_key=True)
    # The account whose quota the file counts toward: in a group, the leader.
    owner_id: Mapped[str] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    # Null for the file of a share link.
    scope_id: Mapped[str | None] = mapped_column(ForeignKey("scopes.id", ondelete="CASCADE"), index=True)
    md5: Mapped[str] = mapped_column(String(32))
    byte_size: Mapped[int] = mapped_column(BigInteger)
    mime_type: Mapped[str] = mapped_column(String(100))
    # The longer side of a report photo in pixels; null for files that are never reduced.
    max_dimension: Mapped[int | None]
