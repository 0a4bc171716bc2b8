from typing import Any

from flask_smorest import Blueprint

from lotmark.accounts.authentication import get_current_user, require_pro, require_session
from lotmark.groups import service
from lotmark.groups.descriptions import describe_groups
from lotmark.groups.schemas import JoinGroupRequestSchema, StartGroupRequestSchema
from lotmark.sync.descriptions import describe_scope
from lotmark.sync.schemas import GroupSchema, ScopeSchema

blueprint = Blueprint("groups", __name__, description="Group capture")


@blueprint.post("/groups")
@require_pro
@blueprint.arguments(StartGroupRequestSchema, as_kwargs=True)
@blueprint.response(200, ScopeSchema)
def start_group(report_id: str) -> dict[str, Any]:
    """Start or reopen the group of an enrolled report."""
    user = get_current_user()
    return describe_scope(user, service.start_group(user, report_id))


@blueprint.post("/groups/join")
@require_session
@blueprint.arguments(JoinGroupRequestSchema, as_kwargs=True)
@blueprint.response(200, ScopeSchema)
def join_group(join_code: str) -> dict[str, Any]:
    """Join the active group that has this code."""
    user = get_current_user()
    return describe_scope(user, service.join_group(user, join_code))


@blueprint.get("/groups/<identifier:group_id>")
@require_session
@blueprint.response(200, GroupSchema)
def get_group(group_id: str) -> dict[str, Any]:
    """Describe the group, with each member's last sync time and missing photos."""
    user = get_current_user()
    return describe_groups(user, [service.get_group_scope(user, group_id)])[group_id]


@blueprint.post("/groups/<identifier:group_id>/leave")
@require_session
@blueprint.response(204)
def leave_group(group_id: str) -> None:
    """Leave the group. The leader leaving closes it."""
    service.leave_group(get_current_user(), group_id)


@blueprint.delete("/groups/<identifier:group_id>/members/<identifier:user_id>")
@require_session
@blueprint.response(200, GroupSchema)
def remove_member(group_id: str, user_id: str) -> dict[str, Any]:
    """Remove a member and replace the join code."""
    user = get_current_user()
    return describe_groups(user, [service.remove_member(user, group_id, user_id)])[group_id]


@blueprint.post("/groups/<identifier:group_id>/sync-requests")
@require_session
@blueprint.response(204)
def request_member_sync(group_id: str) -> None:
    """Ask the connected members to sync now."""
    service.request_member_sync(get_current_user(), group_id)
