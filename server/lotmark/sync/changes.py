"""Push and pull."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import select, update

from lotmark.accounts.models import Session, User
from lotmark.clock import get_current_time_ms
from lotmark.extensions import db
from lotmark.groups.models import Membership
from lotmark.groups.service import close_group
from lotmark.media.storage import delete_stored_files
from lotmark.sync.access import ensure_write_plan, get_accessible_scope, lock_accessible_scope
from lotmark.sync.batch import EventBatch
from lotmark.sync.descriptions import describe_scope
from lotmark.sync.entities import FILE_ENTITIES
from lotmark.sync.events import Event, InvalidEvent
from lotmark.sync.models import Scope, SyncRow
from lotmark.sync.scopes import is_report_deleted
from lotmark.sync.socket import notify_members

PULL_PAGE_SIZE = 1000


def push_change_events(
    session: Session, scope_id: str, sent_at: int, events: Sequence[Event | InvalidEvent]
) -> dict[str, Any]:
    """Apply `events` in order and in one transaction, and return each one's result."""
    scope = lock_accessible_scope(session.user, scope_id)
    ensure_write_plan(session.user, scope)

    batch = EventBatch(scope, session, events, sent_at)
    results = []
    for event in events:
        code = batch.apply_event(event)
        results.append({"id": event.id, "status": "rejected" if code else "accepted", "code": code})

    delete_stored_files(batch.superseded_cloud_ids)
    notify_members(scope.id, except_user_id=session.user_id)
    if any(event.entity == "report" for event in events) and is_report_deleted(scope.id):
        close_group(scope)
    db.session.commit()
    return {"results": results, "revision": scope.revision}


def pull_rows(user: User, scope_id: str, since: int) -> dict[str, Any]:
    """Return one page of the rows whose revision is above `since`."""
    scope = get_accessible_scope(user, scope_id)
    statement = (
        select(SyncRow)
        .where(SyncRow.scope_id == scope.id, SyncRow.revision > since)
        .order_by(SyncRow.revision)
        .limit(PULL_PAGE_SIZE + 1)
    )
    rows = list(db.session.scalars(statement))
    has_more = len(rows) > PULL_PAGE_SIZE
    rows = rows[:PULL_PAGE_SIZE]
    cursor = rows[-1].revision if rows else 0
    if not has_more:
        # scope.revision was read before the rows, so no row at or below it can be missing.
        cursor = max(cursor, scope.revision)
        _record_sync_time(user, scope)
    return {
        "rows": [_describe_row(row, scope) for row in rows],
        "cursor": cursor,
        "has_more": has_more,
        "scope": describe_scope(user, scope),
    }


def _record_sync_time(user: User, scope: Scope) -> None:
    statement = update(Membership).where(Membership.group_id == scope.id, Membership.user_id == user.id)
    db.session.execute(statement.values(last_synced_at=get_current_time_ms()))
    db.session.commit()


def _describe_row(row: SyncRow, scope: Scope) -> dict[str, Any]:
    field_values = {**row.field_values, "purgedAt": row.purged_at}
    if row.entity in FILE_ENTITIES:
        field_values["cloudId"] = row.cloud_id
    if row.entity == "photo":
        field_values |= {"authorId": row.author_id, "editedCloudId": row.edited_cloud_id}
    if row.entity == "report":
        field_values["ownerId"] = scope.owner_id
    return {"entity": row.entity, "id": row.id, "revision": row.revision, "field_values": field_values}
