"""Group membership. Every change holds the scope's lock, so it is ordered against pushes and uploads."""

import secrets

from flask import current_app
from sqlalchemy import func, select, update

from lotmark.accounts.models import User
from lotmark.clock import MINUTE_MS, get_current_time_ms
from lotmark.errors import ApiError
from lotmark.extensions import db
from lotmark.groups.models import JOIN_CODE_LENGTH, Group, Membership
from lotmark.rate_limits import enforce_rate_limit
from lotmark.sync.access import (
    create_not_member_error,
    ensure_owner,
    get_accessible_scope,
    lock_accessible_scope,
    lock_scope,
)
from lotmark.sync.models import Scope
from lotmark.sync.scopes import is_report_deleted
from lotmark.sync.socket import notify_members

# Crockford's Base32, which has no I, L, O or U. Twelve characters hold 60 bits.
JOIN_CODE_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
JOIN_ATTEMPT_WINDOW_MS = 15 * MINUTE_MS


def start_group(user: User, report_id: str) -> Scope:
    """Start or reopen the group of an enrolled report. An active group keeps its code."""
    scope = lock_accessible_scope(user, report_id)
    ensure_owner(user, scope)
    if scope.kind != "report":
        raise create_not_member_error()
    if is_report_deleted(scope.id):
        raise ApiError(409, "report_deleted", "A group cannot be started on a deleted report")
    group = db.session.get(Group, scope.id)
    if group is None:
        group = Group(id=scope.id)
        db.session.add(group)
        db.session.flush()
        db.session.add(Membership(group_id=group.id, user_id=user.id, joined_at=get_current_time_ms()))
    group.join_code = group.join_code or _create_join_code()
    db.session.commit()
    return scope


def join_group(user: User, join_code: str) -> Scope:
    max_count = current_app.config["MAX_JOIN_ATTEMPTS_PER_USER"]
    enforce_rate_limit(f"join:{user.id}", max_count=max_count, window_ms=JOIN_ATTEMPT_WINDOW_MS)
    group_id = _find_group_id(join_code)
    scope = lock_scope(group_id) if group_id else None
    # The code can change while this request waits for the lock.
    if scope is None or _find_group_id(join_code) is None:
        raise ApiError(404, "invalid_join_code", "No active group has this join code")

    membership = db.session.get(Membership, (scope.id, user.id))
    if membership is None or not membership.is_active:
        _ensure_capacity(scope)
        notify_members(scope.id)
        db.session.merge(Membership(group_id=scope.id, user_id=user.id, joined_at=get_current_time_ms(), left_at=None))
    db.session.commit()
    return scope


def get_group_scope(user: User, group_id: str) -> Scope:
    scope = get_accessible_scope(user, group_id)
    if db.session.get(Group, scope.id) is None:
        raise create_not_member_error()
    return scope


def leave_group(user: User, group_id: str) -> None:
    """End the membership of `user`. The leader leaving closes the group."""
    scope = lock_accessible_scope(user, group_id)
    notify_members(scope.id, except_user_id=user.id)
    if scope.owner_id == user.id:
        close_group(scope)
    else:
        db.session.get_one(Membership, (scope.id, user.id)).left_at = get_current_time_ms()
    db.session.commit()


def remove_member(user: User, group_id: str, member_id: str) -> Scope:
    """End a membership and replace the join code, which the removed member knows."""
    scope = lock_accessible_scope(user, group_id)
    ensure_owner(user, scope)
    membership = db.session.get(Membership, (scope.id, member_id))
    if membership is None or member_id == user.id:
        raise ApiError(404, "member_not_found", f"User {member_id} is not a removable member of the group")
    notify_members(scope.id, except_user_id=user.id)
    # A member who has just left by themselves still knows the code.
    membership.left_at = membership.left_at or get_current_time_ms()
    group = db.session.get_one(Group, scope.id)
    if group.is_active:
        group.join_code = _create_join_code()
    db.session.commit()
    return scope


def request_member_sync(user: User, group_id: str) -> None:
    """Make the connected members run a sync cycle, which refreshes their last sync time."""
    scope = get_group_scope(user, group_id)
    ensure_owner(user, scope)
    notify_members(scope.id, except_user_id=user.id)
    db.session.commit()


def close_group(scope: Scope) -> None:
    """Close the scope's group, if it has one. The caller holds the scope's lock and commits."""
    db.session.execute(update(Group).where(Group.id == scope.id).values(join_code=None))
    statement = update(Membership).where(
        Membership.group_id == scope.id, Membership.user_id != scope.owner_id, Membership.left_at.is_(None)
    )
    db.session.execute(statement.values(left_at=get_current_time_ms()))


def notify_groups_of_account_deletion(user_id: str) -> None:
    statement = select(Membership.group_id).where(Membership.user_id == user_id, Membership.left_at.is_(None))
    for group_id in db.session.scalars(statement).all():
        notify_members(group_id, except_user_id=user_id)


def _create_join_code() -> str:
    return "".join(secrets.choice(JOIN_CODE_ALPHABET) for _ in range(JOIN_CODE_LENGTH))


def _find_group_id(join_code: str) -> str | None:
    return db.session.scalar(select(Group.id).where(Group.join_code == join_code))


def _ensure_capacity(scope: Scope) -> None:
    max_count = current_app.config["MAX_GROUP_MEMBERS"]
    statement = select(func.count()).where(Membership.group_id == scope.id, Membership.left_at.is_(None))
    if db.session.execute(statement).scalar_one() >= max_count:
        raise ApiError(409, "group_full", f"The group has reached its limit of {max_count} members")
