"""Groups as one account sees them, in two queries for any number of groups."""

from collections.abc import Collection, Sequence
from typing import Any

from sqlalchemy import func, literal, select

from lotmark.accounts.models import User
from lotmark.extensions import db
from lotmark.groups.models import Group, Membership
from lotmark.sync.models import Scope, SyncRow


def describe_groups(user: User, scopes: Sequence[Scope]) -> dict[str, dict[str, Any]]:
    """Return the descriptions of the groups of `scopes`, by id."""
    leader_ids = {scope.id: scope.owner_id for scope in scopes}
    statement = (
        select(Group, Membership, User.email)
        .join_from(Group, Membership)
        .join(User)
        .where(Group.id.in_(leader_ids))
        .order_by(Membership.joined_at, Membership.user_id)
    )
    rows = db.session.execute(statement).all()
    groups = {group.id: _describe_group(user, group, leader_ids[group.id]) for group, _, _ in rows}
    missing_photo_counts = _count_missing_photos(groups)
    for group, membership, email in rows:
        groups[group.id]["members" if membership.is_active else "former_members"].append(
            {
                "user_id": membership.user_id,
                "email": email,
                "joined_at": membership.joined_at,
                "last_synced_at": membership.last_synced_at,
                "missing_photo_count": missing_photo_counts.get((group.id, membership.user_id), 0),
            }
        )
    return groups


def _describe_group(user: User, group: Group, leader_id: str) -> dict[str, Any]:
    return {
        "id": group.id,
        "report_id": group.id,
        "leader_id": leader_id,
        "state": "active" if group.is_active else "closed",
        "join_code": group.join_code if user.id == leader_id else None,
        "members": [],
        "former_members": [],
    }


def _count_missing_photos(group_ids: Collection[str]) -> dict[tuple[str, str], int]:
    """Count the non-deleted photo rows without a stored file, by group id and author id."""
    if not group_ids:
        return {}
    statement = (
        select(SyncRow.scope_id, SyncRow.author_id, func.count())
        .where(
            SyncRow.scope_id.in_(list(group_ids)),
            # An inline literal lets a prepared statement use the partial index ix_sync_rows_missing_photos.
            SyncRow.entity == literal("photo", literal_execute=True),
            SyncRow.cloud_id.is_(None),
            SyncRow.delete_received_at.is_(None),
        )
        .group_by(SyncRow.scope_id, SyncRow.author_id)
    )
    return {(group_id, author_id): count for group_id, author_id, count in db.session.execute(statement)}
