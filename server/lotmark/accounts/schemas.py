from typing import Any

from marshmallow import fields, validate

from lotmark.accounts.models import MAX_DEVICE_ID_LENGTH, MAX_EMAIL_LENGTH
from lotmark.schemas import CamelCaseSchema, Text

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128
LANGUAGES = ("en", "vi")

# app/domain/credentials.js holds the same pattern; its test compares both through openapi.json.
EMAIL_PATTERN = r"^[a-z0-9!#$%&'*+/=?^_`{|}~.-]+@[a-z0-9-]+(\.[a-z0-9-]+)+$"


def normalize_email(email: str) -> str:
    return email.strip().lower()


class EmailAddress(Text):
    """An address without surrounding spaces, in lower case."""

    def __init__(self) -> None:
        super().__init__(
            required=True, validate=[validate.Length(max=MAX_EMAIL_LENGTH), validate.Regexp(EMAIL_PATTERN)]
        )

    def _deserialize(self, *args: Any, **kwargs: Any) -> str:
        return normalize_email(super()._deserialize(*args, **kwargs))


class LanguageSchema(CamelCaseSchema):
    ui_language = fields.String(required=True, validate=validate.OneOf(LANGUAGES))


class CodeRequestSchema(LanguageSchema):
    email = EmailAddress()


class PasswordSchema(CamelCaseSchema):
    password = Text(required=True, validate=validate.Length(min=1, max=MAX_PASSWORD_LENGTH))


class CredentialsSchema(PasswordSchema):
    email = EmailAddress()
    device_id = Text(required=True, validate=validate.Length(min=1, max=MAX_DEVICE_ID_LENGTH))


class CodeConfirmationSchema(CredentialsSchema):
    password = Text(required=True, validate=validate.Length(min=MIN_PASSWORD_LENGTH, max=MAX_PASSWORD_LENGTH))
    code = Text(required=True, validate=validate.Regexp(r"^[0-9]{6}$"))


class UserSchema(LanguageSchema):
    id = fields.String(required=True)
    email = fields.String(required=True)
    plan = fields.String(required=True, validate=validate.OneOf(["free", "pro"]))
    pro_expires_at = fields.Integer(required=True, allow_none=True, metadata={"description": "Epoch milliseconds."})


class SignInSchema(CamelCaseSchema):
    token = fields.String(required=True)
    user = fields.Nested(UserSchema, required=True)
