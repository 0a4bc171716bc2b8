"""The layout of MEDIA_DIRECTORY: files/<owner id>/<file id>[.<quality>], and temporary/ for files being written."""

import errno
import shutil
import time
from collections.abc import Collection, Iterator
from contextlib import contextmanager, suppress
from functools import partial
from pathlib import Path

from flask import current_app
from sqlalchemy import ColumnElement, delete, select

from lotmark.accounts.models import create_id
from lotmark.after_commit import run_after_commit
from lotmark.errors import ApiError
from lotmark.extensions import db
from lotmark.media.models import StoredFile

MAX_DIMENSIONS = {"high": 2048, "medium": 1280}
QUALITIES = ("original", *MAX_DIMENSIONS)
# Far longer than any upload, so that a file whose record has not committed yet is never taken for an orphan.
ORPHAN_MIN_AGE_SECONDS = 24 * 60 * 60
# PostgreSQL accepts at most 65,535 parameters in a statement.
DELETE_CHUNK_SIZE = 10_000


def get_file_path(owner_id: str, file_id: str, quality: str = "original") -> Path:
    return _get_files_directory() / owner_id / (file_id if quality == "original" else f"{file_id}.{quality}")


@contextmanager
def create_temporary_path() -> Iterator[Path]:
    """Yield a path that is removed on exit. A full disk inside the block becomes 507 server_storage_full."""
    path = _get_temporary_directory() / create_id()
    try:
        path.parent.mkdir(parents=True, exist_ok=True)
        yield path
    except OSError as error:
        if error.errno not in (errno.ENOSPC, errno.EDQUOT):
            raise
        current_app.logger.error("MEDIA_DIRECTORY has no space left")
        raise ApiError(507, "server_storage_full", "The server has no space left for the file") from error
    finally:
        path.unlink(missing_ok=True)


def delete_files_where(condition: ColumnElement[bool]) -> None:
    """Delete the matching records, and their files and reduced copies once the transaction commits."""
    statement = delete(StoredFile).where(condition).returning(StoredFile.owner_id, StoredFile.id)
    for owner_id, file_id in db.session.execute(statement).all():
        for quality in QUALITIES:
            run_after_commit(partial(get_file_path(owner_id, file_id, quality).unlink, missing_ok=True))


def delete_stored_files(file_ids: list[str]) -> None:
    for start in range(0, len(file_ids), DELETE_CHUNK_SIZE):
        delete_files_where(StoredFile.id.in_(file_ids[start : start + DELETE_CHUNK_SIZE]))


def delete_account_files(user_id: str) -> None:
    directory = _get_files_directory() / user_id
    if directory.exists():
        shutil.rmtree(directory)


def delete_orphaned_files() -> None:
    """Remove what a crash left behind: temporary files, and files without a record."""
    _delete_old_files(_get_temporary_directory(), retained_ids=())
    for directory in _get_files_directory().glob("*"):
        file_ids = db.session.scalars(select(StoredFile.id).where(StoredFile.owner_id == directory.name))
        _delete_old_files(directory, retained_ids=set(file_ids))


def _delete_old_files(directory: Path, retained_ids: Collection[str]) -> None:
    cutoff = time.time() - ORPHAN_MIN_AGE_SECONDS
    for path in directory.glob("*"):
        # A request can rename or remove the file at any moment.
        with suppress(FileNotFoundError):
            if path.stem not in retained_ids and path.stat().st_mtime < cutoff:
                path.unlink()


def _get_files_directory() -> Path:
    return Path(current_app.config["MEDIA_DIRECTORY"]).absolute() / "files"


def _get_temporary_directory() -> Path:
    return Path(current_app.config["MEDIA_DIRECTORY"]).absolute() / "temporary"
