"""Last-writer-wins resolution of one field."""

from typing import NamedTuple


class FieldVersion(NamedTuple):
    """Identifies the write that produced a field's value."""

    changed_at: int
    revision: int
    device_id: str


def correct_changed_at(changed_at: int, *, sent_at: int, received_at: int) -> int:
    """Convert `changed_at` from the sender's clock to the server's, capped at `received_at`."""
    return min(changed_at + received_at - sent_at, received_at)


def resolve_write(stored: FieldVersion | None, incoming: FieldVersion, base_revision: int) -> FieldVersion | None:
    """Return the version to store if the `incoming` write applies, or None if it loses.

    `changed_at` decides only between concurrent writes, so a wrong clock cannot discard an edit whose author had
    seen the stored value.
    """
    if stored is None:
        return incoming
    is_concurrent = stored.revision > base_revision and stored.device_id != incoming.device_id
    if is_concurrent and incoming.changed_at < stored.changed_at:
        return None
    return incoming._replace(changed_at=max(incoming.changed_at, stored.changed_at))
