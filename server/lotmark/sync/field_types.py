"""Field types of change events."""

import json
from typing import Any

from marshmallow import ValidationError, fields, validate

from lotmark.sync.models import MAX_ID_LENGTH

ID_PATTERN = f"[A-Za-z0-9_:.-]{{1,{MAX_ID_LENGTH}}}"
MAX_SAFE_INTEGER = 2**53 - 1
MAX_TEXT_LENGTH = 1_000_000


class Identifier(fields.String):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(validate=validate.Regexp(rf"^{ID_PATTERN}\Z"), **kwargs)


class SafeInteger(fields.Integer):
    """An integer that JavaScript represents exactly."""

    def __init__(self, minimum: int = -MAX_SAFE_INTEGER, **kwargs: Any) -> None:
        super().__init__(validate=validate.Range(minimum, MAX_SAFE_INTEGER), **kwargs)


class UserText(fields.String):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(validate=validate.Length(max=MAX_TEXT_LENGTH), **kwargs)


class Choice(fields.String):
    def __init__(self, *choices: str, **kwargs: Any) -> None:
        super().__init__(validate=validate.OneOf(choices), **kwargs)


class CalendarDate(fields.Date):
    """A valid date, kept as YYYY-MM-DD text."""

    def _deserialize(self, *args: Any, **kwargs: Any) -> Any:
        return super()._deserialize(*args, **kwargs).isoformat()


class JsonObject(fields.Dict):
    """A nullable object that the server stores without interpreting it."""

    def __init__(self) -> None:
        super().__init__(allow_none=True, validate=_validate_json)


def _validate_json(value: Any) -> None:
    try:
        text = json.dumps(value, allow_nan=False)
    except ValueError as error:
        raise ValidationError("Must not contain NaN or Infinity.") from error
    if len(text) > MAX_TEXT_LENGTH:
        raise ValidationError(f"Must not be longer than {MAX_TEXT_LENGTH} characters as JSON.")
