"""Enrolling, listing and deleting scopes."""

from sqlalchemy import delete, select, union_all

from lotmark.accounts.models import User, create_id
from lotmark.clock import get_current_time_ms
from lotmark.extensions import db
from lotmark.groups.models import Group, Membership
from lotmark.media.models import StoredFile
from lotmark.media.storage import delete_files_where
from lotmark.sync.access import create_not_member_error, lock_scope
from lotmark.sync.models import ChangeEvent, Scope, ScopeKind, SyncRow


def enrol_scope(user: User, scope_id: str, kind: ScopeKind) -> Scope:
    """Return the enrolled scope `scope_id` of `user`, creating it if needed."""
    # A new scope has no row to lock yet, so a repeated request waits on its owner's row.
    db.session.refresh(user, with_for_update={"key_share": True})
    if kind == "report" and db.session.get(User, scope_id) is not None:
        raise create_not_member_error()
    scope = lock_scope(scope_id)
    if scope is None:
        scope = Scope(id=scope_id, kind=kind, owner_id=user.id, revision=0, created_at=get_current_time_ms())
        db.session.add(scope)
    elif scope.owner_id != user.id:
        raise create_not_member_error()
    scope.epoch = scope.epoch or create_id()
    db.session.commit()
    return scope


def list_scopes(user: User) -> list[Scope]:
    """Return the enrolled scopes that `user` can reach: the account scope, then reports, newest first."""
    scope_ids = union_all(
        select(Scope.id).where(Scope.owner_id == user.id),
        select(Membership.group_id).where(Membership.user_id == user.id, Membership.left_at.is_(None)),
    )
    statement = (
        select(Scope)
        .where(Scope.id.in_(scope_ids), Scope.epoch.is_not(None))
        .order_by(Scope.kind, Scope.created_at.desc(), Scope.id)
    )
    return list(db.session.scalars(statement))


def is_report_deleted(report_id: str) -> bool:
    report = db.session.get(SyncRow, (report_id, "report"))
    return report is not None and report.is_deleted


def delete_cloud_copy(user: User) -> list[str]:
    """Delete the rows and files of the scopes of `user` that have no active group, and return their ids."""
    statement = select(Scope).where(Scope.owner_id == user.id, Scope.epoch.is_not(None)).order_by(Scope.id)
    owned_scopes = list(db.session.scalars(statement.with_for_update(key_share=True)))
    active_groups = select(Group.id).join(Scope).where(Scope.owner_id == user.id, Group.join_code.is_not(None))
    active_group_ids = set(db.session.scalars(active_groups))
    scopes = [scope for scope in owned_scopes if scope.id not in active_group_ids]
    scope_ids = [scope.id for scope in scopes]

    for scope in scopes:
        scope.epoch = None
    delete_files_where(StoredFile.scope_id.in_(scope_ids))
    for column in (SyncRow.scope_id, ChangeEvent.scope_id, Group.id):
        db.session.execute(delete(column.class_).where(column.in_(scope_ids)))
    db.session.commit()
    return scope_ids
