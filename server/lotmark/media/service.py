"""The files of photos and attachments."""

import hashlib
from dataclasses import dataclass
from pathlib import Path

from sqlalchemy import select

from lotmark.accounts.models import User
from lotmark.errors import ApiError
from lotmark.extensions import db
from lotmark.media.file_types import FILE_TYPES_BY_KIND, JPEG, detect_mime_type, validate_image
from lotmark.media.images import write_reduced_image
from lotmark.media.models import StoredFile
from lotmark.media.storage import MAX_DIMENSIONS, create_temporary_path, get_file_path
from lotmark.media.uploads import receive_upload, store_upload
from lotmark.sync.access import create_not_member_error, ensure_write_plan, get_accessible_scope, lock_accessible_scope
from lotmark.sync.entities import FILE_ENTITIES
from lotmark.sync.models import Scope, SyncRow
from lotmark.sync.purge import get_container_key
from lotmark.sync.socket import notify_members
from lotmark.thread_pool import run_in_thread_pool


@dataclass(frozen=True)
class Rendition:
    """A stored file at one quality."""

    path: Path
    mime_type: str
    md5: str
    byte_size: int
    is_reduced: bool


def upload_media(user: User, row_id: str, md5: str, edit_id: str | None) -> str:
    """Store the request body as the row's original, or as its edit `edit_id`, and return the cloud id.

    The first file stored for an original or an edit is final.
    """
    scope = get_accessible_scope(user, _load_file_row(row_id).scope_id)
    row = _load_uploadable_row(user, scope, row_id, edit_id)
    kind = row.field_values["kind"]

    with receive_upload(scope.owner_id, md5) as upload:
        mime_type = detect_mime_type(upload.path, FILE_TYPES_BY_KIND[kind])
        max_dimension = validate_image(upload.path) if kind == "photo" else None

        # Membership and the row can change during the transfer.
        scope = lock_accessible_scope(user, scope.id)
        row = _load_uploadable_row(user, scope, row_id, edit_id)
        if cloud_id := _get_cloud_id(row, edit_id):
            return cloud_id
        stored_file = store_upload(
            upload,
            owner_id=scope.owner_id,
            scope_id=scope.id,
            mime_type=mime_type,
            max_dimension=max_dimension if row.entity == "photo" else None,
        )
        if edit_id is None:
            row.cloud_id = stored_file.id
        else:
            row.edited_cloud_id = stored_file.id
        row.revision = scope.increment_revision()
        notify_members(scope.id, except_user_id=user.id)
        db.session.commit()
        return stored_file.id


def get_rendition(user: User, cloud_id: str, quality: str) -> Rendition:
    """Return the file at `quality`, making and keeping a reduced copy the first time that it is requested."""
    stored_file = db.session.get(StoredFile, cloud_id)
    if stored_file is None or stored_file.scope_id is None:
        raise ApiError(404, "media_not_found", f"No file has the cloud id {cloud_id}")
    get_accessible_scope(user, stored_file.scope_id)
    # Releases the connection before the slow work.
    db.session.commit()

    original_path = get_file_path(stored_file.owner_id, stored_file.id)
    if quality == "original" or (stored_file.max_dimension or 0) <= MAX_DIMENSIONS[quality]:
        return Rendition(original_path, stored_file.mime_type, stored_file.md5, stored_file.byte_size, is_reduced=False)
    path = get_file_path(stored_file.owner_id, stored_file.id, quality)
    if not path.exists():
        with create_temporary_path() as temporary_path:
            run_in_thread_pool(write_reduced_image, original_path, temporary_path, MAX_DIMENSIONS[quality])
            temporary_path.replace(path)
    content = path.read_bytes()
    md5 = hashlib.md5(content, usedforsecurity=False).hexdigest()
    return Rendition(path, JPEG.mime_type, md5, len(content), is_reduced=True)


def _load_file_row(row_id: str) -> SyncRow:
    statement = select(SyncRow).where(SyncRow.id == row_id, SyncRow.entity.in_(FILE_ENTITIES))
    # Photos come first, so that a member cannot shadow one with an attachment of the same id.
    row = db.session.scalar(statement.order_by(SyncRow.entity.desc()).execution_options(populate_existing=True))
    if row is None:
        raise ApiError(404, "unknown_entity", f"No photo or attachment has the id {row_id}; push its row first")
    return row


def _load_uploadable_row(user: User, scope: Scope, row_id: str, edit_id: str | None) -> SyncRow:
    ensure_write_plan(user, scope)
    row = _load_file_row(row_id)
    if row.scope_id != scope.id:
        raise create_not_member_error()
    container_key = get_container_key(row)
    container = db.session.get(SyncRow, container_key, populate_existing=True) if container_key else None
    if row.purged_at is not None or (container is not None and container.purged_at is not None):
        raise ApiError(409, "row_purged", f"Row {row_id}, or the report or note that holds it, was purged")
    if edit_id is not None and edit_id != row.field_values.get("editId"):
        raise ApiError(409, "stale_edit", f"editId {edit_id} is not the current edit of row {row_id}")
    return row


def _get_cloud_id(row: SyncRow, edit_id: str | None) -> str | None:
    return row.cloud_id if edit_id is None else row.edited_cloud_id
