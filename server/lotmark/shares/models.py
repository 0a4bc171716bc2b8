from sqlalchemy import BigInteger, ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column, relationship

from lotmark.extensions import Base
from lotmark.media.models import StoredFile
from lotmark.sync.models import MAX_ID_LENGTH

MAX_FILE_NAME_LENGTH = 255


class ShareLink(Base):
    """A public download link. Deleting its file's record deletes it."""

    __tablename__ = "share_links"

    owner_id: Mapped[str] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    id: Mapped[str] = mapped_column(String(MAX_ID_LENGTH), primary_key=True)
    token: Mapped[str] = mapped_column(String(64), unique=True)
    file_id: Mapped[str] = mapped_column(ForeignKey("stored_files.id", ondelete="CASCADE"), index=True)
    file_name: Mapped[str] = mapped_column(String(MAX_FILE_NAME_LENGTH))
    expires_at: Mapped[int] = mapped_column(BigInteger)

    file: Mapped[StoredFile] = relationship(lazy="joined", innerjoin=True)
