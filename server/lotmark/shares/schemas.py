from marshmallow import fields, validate

from lotmark.media.schemas import ChecksumQuerySchema
from lotmark.schemas import CamelCaseSchema, Text
from lotmark.shares.models import MAX_FILE_NAME_LENGTH


class ShareQuerySchema(ChecksumQuerySchema):
    file_name = Text(
        required=True,
        validate=[
            validate.Length(1, MAX_FILE_NAME_LENGTH),
            validate.ContainsNoneOf(
                ["/", "\\", *map(chr, range(32)), "\x7f"], error="Must not contain slashes or control characters."
            ),
        ],
    )


class ShareLinkSchema(CamelCaseSchema):
    id = fields.String(required=True)
    url = fields.String(required=True)
    expires_at = fields.Integer(required=True)
