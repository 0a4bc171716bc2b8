"""Removal of deleted rows' files. The rows stay, so that every phone learns of the purge."""

from collections.abc import Collection, Sequence

from sqlalchemy import ColumnElement, or_, select

from lotmark.accounts.models import User
from lotmark.clock import DAY_MS, get_current_time_ms
from lotmark.extensions import db
from lotmark.media.storage import delete_stored_files
from lotmark.sync.access import ensure_owner, lock_accessible_scope, lock_scope
from lotmark.sync.models import Scope, SyncRow
from lotmark.sync.socket import notify_members

RETENTION_MS = 30 * DAY_MS

_IS_UNPURGED = SyncRow.delete_received_at.is_not(None) & SyncRow.purged_at.is_(None)


def empty_recently_deleted(user: User, scope_id: str, entity_ids: Collection[str] | None) -> int:
    """Purge the scope's deleted rows, or only those in `entity_ids`, and return their count."""
    scope = lock_accessible_scope(user, scope_id)
    ensure_owner(user, scope)
    conditions = [] if entity_ids is None else [SyncRow.id.in_(entity_ids)]
    return _purge_rows(scope, *conditions)


def purge_expired_rows() -> None:
    """Purge the rows whose delete arrived more than RETENTION_MS ago, one scope per transaction."""
    is_expired = SyncRow.delete_received_at <= get_current_time_ms() - RETENTION_MS
    for scope_id in db.session.scalars(select(SyncRow.scope_id).where(_IS_UNPURGED, is_expired).distinct()).all():
        if scope := lock_scope(scope_id):
            _purge_rows(scope, is_expired)


def get_container_key(row: SyncRow) -> tuple[str, str] | None:
    """Return the primary key of the report or note whose purge also removes the files of `row`."""
    if row.entity == "photo":
        return (row.scope_id, "report")
    note_id = row.field_values.get("noteId")
    return (note_id, "note") if note_id else None


def _purge_rows(scope: Scope, *conditions: ColumnElement[bool]) -> int:
    rows = db.session.scalars(select(SyncRow).where(SyncRow.scope_id == scope.id, _IS_UNPURGED, *conditions)).all()
    affected_rows = dict.fromkeys([*rows, *_list_contained_file_rows(scope, rows)])
    cloud_ids = [cloud_id for row in affected_rows for cloud_id in (row.cloud_id, row.edited_cloud_id) if cloud_id]
    purged_at = get_current_time_ms()
    for row in rows:
        row.purged_at = purged_at
    for row in affected_rows:
        row.cloud_id = None
        row.edited_cloud_id = None
        row.revision = scope.increment_revision()
    delete_stored_files(cloud_ids)
    notify_members(scope.id)
    db.session.commit()
    return len(rows)


def _list_contained_file_rows(scope: Scope, rows: Sequence[SyncRow]) -> list[SyncRow]:
    container_keys = {(row.id, row.entity) for row in rows if row.entity in ("report", "note")}
    if not container_keys:
        return []
    statement = select(SyncRow).where(
        SyncRow.scope_id == scope.id, or_(SyncRow.cloud_id.is_not(None), SyncRow.edited_cloud_id.is_not(None))
    )
    return [row for row in db.session.scalars(statement) if get_container_key(row) in container_keys]
