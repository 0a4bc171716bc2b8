from typing import Any

from flask_smorest import Blueprint

from lotmark.accounts.authentication import get_current_session, get_current_user, require_pro, require_session
from lotmark.sync import changes, purge, schemas, scopes
from lotmark.sync.descriptions import describe_scope, describe_scopes

blueprint = Blueprint("sync", __name__, description="Backup, restore and change exchange")


@blueprint.post("/reports")
@require_pro
@blueprint.arguments(schemas.EnrolReportRequestSchema)
@blueprint.response(200, schemas.ScopeSchema)
def enrol_report(body: dict[str, Any]) -> dict[str, Any]:
    """Enrol a report for backup or group capture."""
    user = get_current_user()
    return describe_scope(user, scopes.enrol_scope(user, body["id"], "report"))


@blueprint.get("/reports")
@require_session
@blueprint.response(200, schemas.ReportListSchema)
def list_reports() -> dict[str, Any]:
    """List the scopes that the account can reach, each with its current revision."""
    user = get_current_user()
    descriptions = describe_scopes(user, scopes.list_scopes(user))
    return {
        "reports": [scope for scope in descriptions if scope["kind"] == "report"],
        "account_scope": next((scope for scope in descriptions if scope["kind"] == "account"), None),
    }


@blueprint.post("/backup")
@require_pro
@blueprint.response(200, schemas.ScopeSchema)
def enrol_account() -> dict[str, Any]:
    """Enrol the account's description lists, notes and settings."""
    user = get_current_user()
    return describe_scope(user, scopes.enrol_scope(user, user.id, "account"))


@blueprint.post("/backup/restore")
@require_session
@blueprint.response(200, schemas.ScopeListSchema)
def list_restorable_scopes() -> dict[str, Any]:
    """List the scopes to pull for a restore."""
    user = get_current_user()
    return {"scopes": describe_scopes(user, scopes.list_scopes(user))}


@blueprint.delete("/backup")
@require_session
@blueprint.response(200, schemas.DeletedBackupSchema)
def delete_backup() -> dict[str, Any]:
    """Delete the cloud copy of everything except reports with an active group."""
    return {"deleted_scope_ids": scopes.delete_cloud_copy(get_current_user())}


@blueprint.post("/sync/changes")
@require_session
@blueprint.arguments(schemas.PushRequestSchema, as_kwargs=True)
@blueprint.response(200, schemas.PushResponseSchema)
def push_changes(**body: Any) -> dict[str, Any]:
    """Apply one scope's change events in order."""
    return changes.push_change_events(get_current_session(), **body)


@blueprint.get("/sync/changes")
@require_session
@blueprint.arguments(schemas.PullQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, schemas.PullResponseSchema)
def pull_changes(scope_id: str, since: int) -> dict[str, Any]:
    """Return one page of the merged rows whose revision is above `since`."""
    return changes.pull_rows(get_current_user(), scope_id, since)


@blueprint.post("/sync/purge")
@require_session
@blueprint.arguments(schemas.PurgeRequestSchema, as_kwargs=True)
@blueprint.response(200, schemas.PurgeResponseSchema)
def purge_deleted_rows(scope_id: str, entity_ids: list[str] | None = None) -> dict[str, Any]:
    """Empty Recently deleted in a scope that the account owns."""
    return {"purged_count": purge.empty_recently_deleted(get_current_user(), scope_id, entity_ids)}
