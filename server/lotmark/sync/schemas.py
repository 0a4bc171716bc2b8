from typing import Any

from flask import current_app
from marshmallow import fields, pre_load, validate

from lotmark.errors import ApiError
from lotmark.schemas import CamelCaseSchema
from lotmark.sync.entities import ENTITIES
from lotmark.sync.events import ChangeEventField
from lotmark.sync.field_types import Choice, Identifier, SafeInteger

MAX_PURGE_ID_COUNT = 10_000
REJECTION_CODES = ("invalid_event", "unknown_entity", "foreign_entity", "invalid_parent", "leader_only")


class MemberSchema(CamelCaseSchema):
    user_id = fields.String(required=True)
    email = fields.String(required=True)
    joined_at = fields.Integer(required=True)
    last_synced_at = fields.Integer(required=True, allow_none=True)
    missing_photo_count = fields.Integer(required=True, metadata={"description": "Photo rows without a stored file."})


class GroupSchema(CamelCaseSchema):
    id = fields.String(required=True)
    report_id = fields.String(required=True)
    leader_id = fields.String(required=True)
    state = Choice("active", "closed", required=True)
    join_code = fields.String(required=True, allow_none=True, metadata={"description": "Shown only to the leader."})
    members = fields.List(fields.Nested(MemberSchema), required=True)
    former_members = fields.List(fields.Nested(MemberSchema), required=True)


class ScopeSchema(CamelCaseSchema):
    id = fields.String(required=True)
    kind = Choice("report", "account", required=True)
    role = Choice("owner", "member", required=True)
    epoch = fields.String(required=True, metadata={"description": "Changes when a deleted cloud copy is made again."})
    revision = fields.Integer(required=True)
    group = fields.Nested(GroupSchema, required=True, allow_none=True)


class EnrolReportRequestSchema(CamelCaseSchema):
    id = Identifier(required=True)


class ReportListSchema(CamelCaseSchema):
    reports = fields.List(fields.Nested(ScopeSchema), required=True)
    account_scope = fields.Nested(ScopeSchema, required=True, allow_none=True)


class ScopeListSchema(CamelCaseSchema):
    scopes = fields.List(fields.Nested(ScopeSchema), required=True)


class DeletedBackupSchema(CamelCaseSchema):
    deleted_scope_ids = fields.List(fields.String(), required=True)


class PushRequestSchema(CamelCaseSchema):
    scope_id = Identifier(required=True, data_key="scope")
    sent_at = SafeInteger(required=True, metadata={"description": "The sender's clock when it sent the request."})
    events = fields.List(ChangeEventField(), required=True)

    @pre_load
    def check_batch_size(self, body: Any, **_: Any) -> Any:
        """Refuse an oversized batch before the cost of validating its events."""
        max_count = current_app.config["MAX_BATCH_EVENTS"]
        events = body.get("events") if isinstance(body, dict) else None
        if isinstance(events, list) and len(events) > max_count:
            raise ApiError(413, "batch_too_large", f"events has {len(events)} entries; the limit is {max_count}")
        return body


class EventResultSchema(CamelCaseSchema):
    id = fields.String(required=True)
    status = Choice("accepted", "rejected", required=True)
    code = Choice(*REJECTION_CODES, required=True, allow_none=True)


class PushResponseSchema(CamelCaseSchema):
    results = fields.List(fields.Nested(EventResultSchema), required=True)
    revision = fields.Integer(required=True)


class PullQuerySchema(CamelCaseSchema):
    scope_id = Identifier(required=True, data_key="scope")
    since = SafeInteger(0, required=True)


class SyncRowSchema(CamelCaseSchema):
    entity = Choice(*ENTITIES, required=True)
    id = fields.String(required=True)
    revision = fields.Integer(required=True)
    field_values = fields.Dict(required=True, data_key="fields")


class PullResponseSchema(CamelCaseSchema):
    rows = fields.List(fields.Nested(SyncRowSchema), required=True)
    cursor = fields.Integer(required=True)
    has_more = fields.Boolean(required=True)
    scope = fields.Nested(ScopeSchema, required=True)


class PurgeRequestSchema(CamelCaseSchema):
    scope_id = Identifier(required=True, data_key="scope")
    entity_ids = fields.List(Identifier(), validate=validate.Length(max=MAX_PURGE_ID_COUNT))


class PurgeResponseSchema(CamelCaseSchema):
    purged_count = fields.Integer(required=True)
