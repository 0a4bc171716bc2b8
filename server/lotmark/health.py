from flask_smorest import Blueprint
from marshmallow import Schema, fields
from sqlalchemy import select
from sqlalchemy.exc import OperationalError

from lotmark.errors import ApiError
from lotmark.extensions import db

blueprint = Blueprint("health", __name__, description="Liveness for load balancers and monitors")


class HealthSchema(Schema):
    status = fields.String(required=True)


@blueprint.get("/health")
@blueprint.response(200, HealthSchema)
def get_health() -> dict[str, str]:
    """Check that the server can query its database."""
    try:
        db.session.execute(select(1))
    except OperationalError as error:
        raise ApiError(503, "server_error", "The database is unreachable") from error
    return {"status": "ok"}
