import secrets
from pathlib import PurePosixPath

from sqlalchemy import select

from lotmark.accounts.models import User
from lotmark.clock import DAY_MS, get_current_time_ms
from lotmark.errors import ApiError
from lotmark.extensions import db
from lotmark.media.file_types import DOCX, PDF, XLSX, ZIP, detect_mime_type
from lotmark.media.models import StoredFile
from lotmark.media.storage import delete_files_where, delete_stored_files
from lotmark.media.uploads import receive_upload, store_upload
from lotmark.shares.models import ShareLink

LINK_LIFETIME_MS = 7 * DAY_MS
TOKEN_BYTES = 24
FILE_TYPES_BY_SUFFIX = {".docx": DOCX, ".xlsx": XLSX, ".pdf": PDF, ".zip": ZIP}


def create_share_link(user: User, link_id: str, file_name: str, md5: str) -> ShareLink:
    """Store the request body behind a new link. A repeated `link_id` returns the existing link."""
    file_type = FILE_TYPES_BY_SUFFIX.get(PurePosixPath(file_name).suffix.lower())
    if file_type is None:
        raise ApiError(415, "unsupported_media_type", f"fileName must end in one of {', '.join(FILE_TYPES_BY_SUFFIX)}")

    with receive_upload(user.id, md5) as upload:
        mime_type = detect_mime_type(upload.path, (file_type,))
        # A repeated request waits here until the first one has committed.
        db.session.refresh(user, with_for_update={"key_share": True})
        link = db.session.get(ShareLink, (user.id, link_id))
        if link is None:
            link = ShareLink(
                owner_id=user.id,
                id=link_id,
                token=secrets.token_urlsafe(TOKEN_BYTES),
                file=store_upload(upload, owner_id=user.id, mime_type=mime_type),
                file_name=file_name,
                expires_at=get_current_time_ms() + LINK_LIFETIME_MS,
            )
            db.session.add(link)
        db.session.commit()
        return link


def revoke_share_link(user: User, link_id: str) -> None:
    link = db.session.get(ShareLink, (user.id, link_id))
    if link is None:
        raise ApiError(404, "share_not_found", f"The account has no link with the id {link_id}")
    delete_stored_files([link.file_id])
    db.session.commit()


def find_valid_link(token: str) -> ShareLink | None:
    return db.session.scalar(
        select(ShareLink).where(ShareLink.token == token, ShareLink.expires_at > get_current_time_ms())
    )


def delete_expired_share_links() -> None:
    expired_file_ids = select(ShareLink.file_id).where(ShareLink.expires_at <= get_current_time_ms())
    delete_files_where(StoredFile.id.in_(expired_file_ids))
    db.session.commit()
