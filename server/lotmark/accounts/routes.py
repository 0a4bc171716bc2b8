from flask import current_app, request
from flask_smorest import Blueprint

from lotmark.accounts import service
from lotmark.accounts.authentication import get_current_session, get_current_user, require_session
from lotmark.accounts.codes import request_code
from lotmark.accounts.models import User
from lotmark.accounts.schemas import (
    CodeConfirmationSchema,
    CodeRequestSchema,
    CredentialsSchema,
    LanguageSchema,
    PasswordSchema,
    SignInSchema,
    UserSchema,
)
from lotmark.accounts.sessions import end_session
from lotmark.clock import HOUR_MS
from lotmark.rate_limits import enforce_rate_limit

blueprint = Blueprint("accounts", __name__, description="Sign-up, sign-in and the signed-in account")


@blueprint.post("/auth/signup")
@blueprint.arguments(CodeRequestSchema, as_kwargs=True)
@blueprint.response(204)
def request_sign_up(email: str, ui_language: str) -> None:
    """Mail a sign-up code. The response is the same for an address that already has an account."""
    _enforce_mail_limits(email)
    request_code(email, "signup", ui_language)


@blueprint.post("/auth/signup/confirm")
@blueprint.arguments(CodeConfirmationSchema)
@blueprint.response(201, SignInSchema)
def confirm_sign_up(confirmation: dict[str, str]) -> service.SignIn:
    """Create the account with the mailed code and a password, and sign in."""
    _enforce_attempt_limit()
    return service.confirm_sign_up(**confirmation)


@blueprint.post("/auth/login")
@blueprint.arguments(CredentialsSchema)
@blueprint.response(200, SignInSchema)
def sign_in(credentials: dict[str, str]) -> service.SignIn:
    """Sign in. Answers 409 active_elsewhere while another device holds the session."""
    _enforce_attempt_limit()
    return service.sign_in(**credentials, is_takeover=False)


@blueprint.post("/auth/takeover")
@blueprint.arguments(CredentialsSchema)
@blueprint.response(200, SignInSchema)
def take_over_session(credentials: dict[str, str]) -> service.SignIn:
    """Sign in, and revoke the other device's session."""
    _enforce_attempt_limit()
    return service.sign_in(**credentials, is_takeover=True)


@blueprint.post("/auth/reset")
@blueprint.arguments(CodeRequestSchema, as_kwargs=True)
@blueprint.response(204)
def request_password_reset(email: str, ui_language: str) -> None:
    """Mail a password reset code. The response is the same for an address without an account."""
    _enforce_mail_limits(email)
    request_code(email, "reset", ui_language)


@blueprint.post("/auth/reset/confirm")
@blueprint.arguments(CodeConfirmationSchema)
@blueprint.response(200, SignInSchema)
def confirm_password_reset(confirmation: dict[str, str]) -> service.SignIn:
    """Set a new password with the mailed code, revoke the current session, and sign in."""
    _enforce_attempt_limit()
    return service.confirm_password_reset(**confirmation)


@blueprint.post("/auth/logout")
@require_session
@blueprint.response(204)
def sign_out() -> None:
    """End the session."""
    end_session(get_current_session())


@blueprint.get("/account")
@require_session
@blueprint.response(200, UserSchema)
def get_account() -> User:
    """Return the signed-in user and the current plan."""
    return get_current_user()


@blueprint.patch("/account")
@require_session
@blueprint.arguments(LanguageSchema, as_kwargs=True)
@blueprint.response(200, UserSchema)
def update_account(ui_language: str) -> User:
    """Store the user's interface language."""
    service.update_language(get_current_user(), ui_language)
    return get_current_user()


@blueprint.post("/account/delete")
@require_session
@blueprint.arguments(PasswordSchema, as_kwargs=True)
@blueprint.response(204)
def delete_account(password: str) -> None:
    """Delete the account and everything that the server holds for it."""
    service.delete_account(get_current_user().email, password)


def _enforce_attempt_limit() -> None:
    max_count = current_app.config["MAX_AUTH_ATTEMPTS_PER_IP"]
    enforce_rate_limit(f"auth-ip:{request.remote_addr}", max_count=max_count, window_ms=service.ATTEMPT_WINDOW_MS)


def _enforce_mail_limits(email: str) -> None:
    config = current_app.config
    enforce_rate_limit(f"mail-ip:{request.remote_addr}", max_count=config["MAX_MAILS_PER_IP"], window_ms=HOUR_MS)
    enforce_rate_limit(f"mail:{email}", max_count=config["MAX_MAILS_PER_EMAIL"], window_ms=HOUR_MS)
