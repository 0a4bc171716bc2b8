"""Authorization of requests that name a scope."""

from lotmark.accounts.authentication import ensure_pro_plan
from lotmark.accounts.models import User
from lotmark.errors import ApiError
from lotmark.extensions import db
from lotmark.groups.models import Group, Membership
from lotmark.sync.models import Scope


def create_not_member_error() -> ApiError:
    """The same refusal covers unknown ids and other accounts' ids, so that it reveals neither."""
    return ApiError(403, "not_member", "The account is neither the owner nor a member of this scope")


def lock_scope(scope_id: str) -> Scope | None:
    """Lock the scope's row until the transaction ends. Every write to a scope or its group takes this lock first."""
    return db.session.get(Scope, scope_id, with_for_update={"key_share": True}, populate_existing=True)


def get_accessible_scope(user: User, scope_id: str) -> Scope:
    return _ensure_access(user, db.session.get(Scope, scope_id))


def lock_accessible_scope(user: User, scope_id: str) -> Scope:
    return _ensure_access(user, lock_scope(scope_id))


def ensure_owner(user: User, scope: Scope) -> None:
    if scope.owner_id != user.id:
        raise ApiError(403, "leader_only", "Only the owner of the scope may make this request")


def ensure_write_plan(user: User, scope: Scope) -> None:
    """Backup needs the pro plan; syncing in an active group does not."""
    group = db.session.get(Group, scope.id, populate_existing=True)
    if group is None or not group.is_active:
        ensure_pro_plan(user)


def _ensure_access(user: User, scope: Scope | None) -> Scope:
    if scope is None:
        raise create_not_member_error()
    if scope.owner_id != user.id:
        membership = db.session.get(Membership, (scope.id, user.id), populate_existing=True)
        if membership is None or not membership.is_active:
            raise create_not_member_error()
    if scope.epoch is None:
        raise ApiError(404, "scope_not_enrolled", "The cloud copy of this scope was deleted")
    return scope
