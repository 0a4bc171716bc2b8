"""Applies the events of one push in memory, on rows loaded with a constant number of queries."""

from collections.abc import Iterator, Sequence

from sqlalchemy import select

from lotmark.accounts.models import Session
from lotmark.clock import get_current_time_ms
from lotmark.extensions import db
from lotmark.sync.conflicts import FieldVersion, correct_changed_at, resolve_write
from lotmark.sync.entities import ENTITIES, LEADER_ONLY_REPORT_FIELDS, ROOT_ENTITIES
from lotmark.sync.events import Event, InvalidEvent
from lotmark.sync.models import ChangeEvent, Scope, SyncRow
from lotmark.sync.photo_names import PhotoNameRegistry

RowKey = tuple[str | None, str | None]


class EventBatch:
    """The caller holds the lock on `scope`."""

    def __init__(self, scope: Scope, session: Session, events: Sequence[Event | InvalidEvent], sent_at: int) -> None:
        self.superseded_cloud_ids: list[str] = []
        self._scope = scope
        self._session = session
        self._sent_at = sent_at
        self._received_at = get_current_time_ms()
        self._rows = _load_rows(events)
        self._accepted_event_ids = _load_accepted_event_ids(scope, events)
        self._photo_names = PhotoNameRegistry(scope.id, self._iterate_photo_names(events))

    def apply_event(self, event: Event | InvalidEvent) -> str | None:
        """Apply `event`, and return None if it is accepted or the code of its rejection."""
        revision = self._scope.increment_revision()
        # An event that loses, is repeated or is rejected also raises the revision, so its sender pulls the row.
        row = self._rows.get((event.entity, event.entity_id))
        if row is not None and row.scope_id == self._scope.id:
            row.revision = revision

        if isinstance(event, InvalidEvent):
            return "invalid_event"
        if event.id in self._accepted_event_ids:
            return None
        if rejection_code := self._find_rejection_code(event, row):
            return rejection_code

        changed_at = correct_changed_at(event.changed_at, sent_at=self._sent_at, received_at=self._received_at)
        version = FieldVersion(changed_at, revision, self._session.device_id)
        if row is None:
            self._write_fields(self._create_row(event, revision), event, version)
        elif event.operation != "create":
            self._write_fields(row, event, version)
        self._record_event(event, changed_at)
        return None

    def _find_rejection_code(self, event: Event, row: SyncRow | None) -> str | None:
        if ENTITIES[event.entity].scope_kind != self._scope.kind:
            return "invalid_event"
        if event.entity in ROOT_ENTITIES and event.entity_id != self._scope.id:
            return "foreign_entity"
        if row is not None and row.scope_id != self._scope.id:
            return "foreign_entity"
        if _is_leader_only(event) and self._session.user_id != self._scope.owner_id:
            return "leader_only"
        if row is None and event.operation != "create":
            return "unknown_entity"
        if not self._has_valid_references(event):
            return "invalid_parent"
        return None

    def _has_valid_references(self, event: Event) -> bool:
        entity = ENTITIES[event.entity]
        parents = [self._rows.get(key) for key in _list_referenced_keys(event, entity.parents)]
        references = [self._rows.get(key) for key in _list_referenced_keys(event, entity.references)]
        return None not in parents and all(row.scope_id == self._scope.id for row in parents + references if row)

    def _create_row(self, event: Event, revision: int) -> SyncRow:
        row = SyncRow(
            id=event.entity_id,
            entity=event.entity,
            scope_id=self._scope.id,
            revision=revision,
            author_id=self._session.user_id,
            field_values={},
            field_versions={},
        )
        db.session.add(row)
        self._rows[event.entity, event.entity_id] = row
        return row

    def _write_fields(self, row: SyncRow, event: Event, version: FieldVersion) -> None:
        values = dict(row.field_values)
        versions = dict(row.field_versions)
        for name, value in event.field_values.items():
            stored_version = FieldVersion(*versions[name]) if name in versions else None
            if winning_version := resolve_write(stored_version, version, event.base_revision):
                values[name] = value
                versions[name] = winning_version

        if row.edited_cloud_id is not None and values.get("editId") != row.field_values.get("editId"):
            self.superseded_cloud_ids.append(row.edited_cloud_id)
            row.edited_cloud_id = None

        self._photo_names.release_name(row)
        row.field_values = values
        row.field_versions = versions
        if row.is_deleted:
            row.delete_received_at = row.delete_received_at or self._received_at
            return
        row.delete_received_at = None
        row.purged_at = None
        if row.entity == "photo":
            self._photo_names.claim_name(row)

    def _record_event(self, event: Event, changed_at: int) -> None:
        self._accepted_event_ids.add(event.id)
        db.session.add(
            ChangeEvent(
                scope_id=self._scope.id,
                id=event.id,
                author_id=self._session.user_id,
                entity=event.entity,
                entity_id=event.entity_id,
                operation=event.operation,
                changed_at=changed_at,
            )
        )

    def _iterate_photo_names(self, events: Sequence[Event | InvalidEvent]) -> Iterator[str]:
        yield from (row.field_values["name"] for row in self._rows.values() if row.entity == "photo")
        for event in events:
            if isinstance(event, Event) and event.entity == "photo" and "name" in event.field_values:
                yield event.field_values["name"]


def _is_leader_only(event: Event) -> bool:
    return event.entity == "report" and (
        event.operation == "create" or not LEADER_ONLY_REPORT_FIELDS.isdisjoint(event.field_values)
    )


def _list_referenced_keys(event: Event, entities_by_field: dict[str, str]) -> list[RowKey]:
    return [
        (entity, event.field_values[name]) for name, entity in entities_by_field.items() if event.field_values.get(name)
    ]


def _load_rows(events: Sequence[Event | InvalidEvent]) -> dict[RowKey, SyncRow]:
    """Load the rows that `events` change or reference, from any scope."""
    row_ids = {event.entity_id for event in events}
    for event in events:
        if isinstance(event, Event):
            entity = ENTITIES[event.entity]
            row_ids.update(row_id for _, row_id in _list_referenced_keys(event, entity.parents | entity.references))
    rows = db.session.scalars(select(SyncRow).where(SyncRow.id.in_(row_ids - {None})))
    return {(row.entity, row.id): row for row in rows}


def _load_accepted_event_ids(scope: Scope, events: Sequence[Event | InvalidEvent]) -> set[str]:
    # With scope_id in the condition, PostgreSQL scans all events of a scope that is newer than its statistics.
    statement = select(ChangeEvent.id, ChangeEvent.scope_id).where(ChangeEvent.id.in_([event.id for event in events]))
    return {event_id for event_id, scope_id in db.session.execute(statement) if scope_id == scope.id}
