"""Route decorators and accessors for the authenticated session."""

from collections.abc import Callable
from copy import deepcopy
from functools import wraps
from typing import ParamSpec, TypeVar, cast

from flask import g, request
from flask_jwt_extended import decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError

from lotmark.accounts.models import Session, User
from lotmark.accounts.sessions import load_active_session
from lotmark.errors import ApiError

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")


def authenticate_token(token: str) -> Session:
    """Return the active session that `token` references, or raise a 401 ApiError."""
    try:
        claims = decode_token(token)
    except (PyJWTError, JWTExtendedException) as error:
        raise ApiError(401, "unauthorized", "The bearer token is invalid") from error
    return load_active_session(claims["sid"], claims["sub"])


def require_session(view: Callable[Parameters, Result]) -> Callable[Parameters, Result]:
    """Refuse requests without an active session. Apply it directly under the route decorator."""

    @wraps(view)
    def authenticated_view(*args: Parameters.args, **kwargs: Parameters.kwargs) -> Result:
        authorization = request.authorization
        if authorization is None or authorization.type != "bearer" or not authorization.token:
            raise ApiError(401, "unauthorized", "The Authorization header must hold a bearer token")
        g.session = authenticate_token(authorization.token)
        return view(*args, **kwargs)

    # flask-smorest reads a view's OpenAPI operation from this attribute.
    api_doc = deepcopy(getattr(view, "_apidoc", {}))
    api_doc.setdefault("manual_doc", {})["security"] = [{"bearerAuth": []}]
    authenticated_view.__dict__["_apidoc"] = api_doc
    return authenticated_view


def require_pro(view: Callable[Parameters, Result]) -> Callable[Parameters, Result]:
    """Like require_session, and also refuses a free account."""

    @wraps(view)
    def pro_view(*args: Parameters.args, **kwargs: Parameters.kwargs) -> Result:
        ensure_pro_plan(get_current_user())
        return view(*args, **kwargs)

    return require_session(pro_view)


def ensure_pro_plan(user: User) -> None:
    if not user.is_pro:
        raise ApiError(403, "plan_required", "This request needs the pro plan")


def get_current_session() -> Session:
    return cast(Session, g.session)


def get_current_user() -> User:
    return get_current_session().user
