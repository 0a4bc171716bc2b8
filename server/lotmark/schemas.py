"""Base schema and fields shared by every feature."""

import re
from typing import Any

from marshmallow import Schema, ValidationError, fields

_UNSTORABLE_CHARACTER = re.compile("[\x00\ud800-\udfff]")


def is_storable_text(text: str) -> bool:
    """Return False if `text` holds NUL or a lone surrogate, which PostgreSQL rejects."""
    return _UNSTORABLE_CHARACTER.search(text) is None


class Text(fields.String):
    """A string that PostgreSQL can store."""

    def _deserialize(self, *args: Any, **kwargs: Any) -> str:
        text = super()._deserialize(*args, **kwargs)
        if not is_storable_text(text):
            raise ValidationError("Must not contain NUL or a lone surrogate.")
        return text


class CamelCaseSchema(Schema):
    """Exposes snake_case attributes as camelCase JSON keys."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        first_word, *other_words = (field_obj.data_key or field_name).split("_")
        field_obj.data_key = first_word + "".join(word.title() for word in other_words)


class ErrorSchema(Schema):
    code = fields.String(required=True, metadata={"description": "Stable identifier that the app translates."})
    message = fields.String(required=True, metadata={"description": "Technical description in English."})
