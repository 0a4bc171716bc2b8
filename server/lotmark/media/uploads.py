"""Receiving a request body as a file, in constant memory."""

import hashlib
import os
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

from flask import current_app, request
from sqlalchemy import func, select
from werkzeug.exceptions import ClientDisconnected, RequestEntityTooLarge

from lotmark.accounts.models import create_id
from lotmark.errors import ApiError
from lotmark.extensions import db
from lotmark.media.models import StoredFile
from lotmark.media.storage import create_temporary_path, get_file_path
from lotmark.thread_pool import run_in_thread_pool

CHUNK_SIZE = 256 * 1024


@dataclass(frozen=True)
class Upload:
    """A complete body in a temporary file."""

    path: Path
    md5: str
    byte_size: int


@contextmanager
def receive_upload(owner_id: str, expected_md5: str) -> Iterator[Upload]:
    """Stream the body to a temporary file and verify it. The file is removed on exit unless it was stored.

    Commits first, so that a slow upload holds no database connection.
    """
    request.max_content_length = current_app.config["MAX_FILE_BYTES"]
    _ensure_quota(owner_id, request.content_length or 0)
    db.session.commit()
    with create_temporary_path() as path:
        try:
            upload = _write_body(path)
        except RequestEntityTooLarge as error:
            message = f"The file is larger than {request.max_content_length} bytes"
            raise ApiError(413, "file_too_large", message) from error
        except ClientDisconnected as error:
            raise ApiError(400, "checksum_mismatch", "The body ended before its Content-Length") from error
        # Under gunicorn a cut-off body ends without an exception.
        if upload.md5 != expected_md5 or request.content_length not in (None, upload.byte_size):
            raise ApiError(400, "checksum_mismatch", f"Received {upload.byte_size} bytes with MD5 {upload.md5}")
        yield upload


def store_upload(
    upload: Upload, *, owner_id: str, mime_type: str, scope_id: str | None = None, max_dimension: int | None = None
) -> StoredFile:
    """Move `upload` into place and add its record. The caller commits."""
    _ensure_quota(owner_id, upload.byte_size)
    stored_file = StoredFile(
        id=create_id(),
        owner_id=owner_id,
        scope_id=scope_id,
        md5=upload.md5,
        byte_size=upload.byte_size,
        mime_type=mime_type,
        max_dimension=max_dimension,
    )
    path = get_file_path(owner_id, stored_file.id)
    path.parent.mkdir(parents=True, exist_ok=True)
    upload.path.replace(path)
    db.session.add(stored_file)
    return stored_file


def _write_body(path: Path) -> Upload:
    digest = hashlib.md5(usedforsecurity=False)
    with path.open("wb") as file:
        while chunk := request.stream.read(CHUNK_SIZE):
            digest.update(chunk)
            file.write(chunk)
        file.flush()
        run_in_thread_pool(os.fsync, file.fileno())
        return Upload(path, digest.hexdigest(), file.tell())


def _ensure_quota(owner_id: str, additional_bytes: int) -> None:
    max_bytes = current_app.config["MAX_ACCOUNT_BYTES"]
    statement = select(func.coalesce(func.sum(StoredFile.byte_size), 0)).where(StoredFile.owner_id == owner_id)
    if db.session.execute(statement).scalar_one() + additional_bytes > max_bytes:
        raise ApiError(413, "storage_quota_exceeded", f"The account would exceed its quota of {max_bytes} bytes")
