"""Routes under /dev, for tests and for trying faults by hand."""

from typing import Any

from flask import Blueprint, abort, request
from marshmallow import fields, validate
from webargs.flaskparser import use_kwargs

from dev_accounts import PASSWORD, create_user, set_plan
from fault_injection import FaultInjector, Faults
from lotmark.accounts.models import User
from lotmark.extensions import db
from lotmark.schemas import CamelCaseSchema
from smtp_sink import SmtpSink


class AccountSchema(CamelCaseSchema):
    plan = fields.String(load_default="free", validate=validate.OneOf(["free", "pro"]))
    email = fields.Email()


class FaultsSchema(CamelCaseSchema):
    delay_ms = fields.Integer(validate=validate.Range(min=0))
    drop = fields.String(allow_none=True, validate=validate.OneOf(["request", "response"]))
    refuse_status = fields.Integer(allow_none=True, validate=validate.Range(400, 599))
    is_disk_full = fields.Boolean()
    path_prefix = fields.String()


def create_dev_blueprint(smtp_sink: SmtpSink, fault_injector: FaultInjector) -> Blueprint:
    blueprint = Blueprint("dev", __name__, url_prefix="/dev")

    @blueprint.post("/accounts")
    @use_kwargs(AccountSchema)
    def create_account(plan: str, email: str | None = None) -> dict[str, str]:
        user = create_user(plan, email)
        return {"id": user.id, "email": user.email, "password": PASSWORD}

    @blueprint.put("/accounts/<user_id>/plan")
    @use_kwargs(AccountSchema(only=["plan"]))
    def update_plan(user_id: str, plan: str) -> dict[str, str]:
        user = db.session.get(User, user_id) or abort(404)
        set_plan(user, plan)
        return {"plan": user.plan}

    @blueprint.get("/mail")
    def get_latest_mail() -> dict[str, str | None]:
        return smtp_sink.latest_mail_by_recipient.get(request.args["to"]) or abort(404)

    @blueprint.put("/faults")
    @use_kwargs(FaultsSchema)
    def replace_faults(**switches: Any) -> Any:
        fault_injector.faults = Faults(**switches)
        return FaultsSchema().dump(fault_injector.faults)

    return blueprint
