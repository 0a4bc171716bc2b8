"""Every error response has the shape {code, message}."""

import json

from flask.typing import ResponseReturnValue
from flask_smorest import Api
from werkzeug.exceptions import HTTPException

from lotmark.schemas import ErrorSchema

_CODES_BY_STATUS = {
    400: "invalid_request",
    404: "not_found",
    405: "method_not_allowed",
    413: "request_too_large",
    422: "invalid_request",
}


class ApiError(HTTPException):
    """A refusal with an HTTP `status` and an `error_code` that the app translates."""

    def __init__(self, status: int, error_code: str, message: str, headers: dict[str, str] | None = None) -> None:
        super().__init__(description=message)
        self.code = status
        self.error_code = error_code
        self.headers = headers or {}


class LotmarkApi(Api):  # type: ignore[misc]
    """flask-smorest's Api with this service's error shape."""

    ERROR_SCHEMA = ErrorSchema

    def handle_http_exception(self, error: HTTPException) -> ResponseReturnValue:
        status = error.code or 500
        if isinstance(error, ApiError):
            return {"code": error.error_code, "message": error.description}, status, error.headers
        validation_messages = getattr(error, "data", {}).get("messages")
        message = json.dumps(validation_messages) if validation_messages else error.description
        default_code = "server_error" if status >= 500 else "invalid_request"
        return {"code": _CODES_BY_STATUS.get(status, default_code), "message": message}, status
