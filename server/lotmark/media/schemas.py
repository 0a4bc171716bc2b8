from typing import Any

from marshmallow import ValidationError, fields, validate, validates_schema

from lotmark.media.storage import QUALITIES
from lotmark.schemas import CamelCaseSchema
from lotmark.sync.field_types import Choice, Identifier

# OpenAPI content of a raw request or response body.
BINARY_CONTENT = {"content": {"application/octet-stream": {"schema": {"type": "string", "format": "binary"}}}}


class ChecksumQuerySchema(CamelCaseSchema):
    md5 = fields.String(
        required=True,
        validate=validate.Regexp("^[0-9a-f]{32}$"),
        metadata={"description": "MD5 of the body, in lower-case hexadecimal."},
    )


class UploadQuerySchema(ChecksumQuerySchema):
    quality = Choice(*QUALITIES, metadata={"description": "The sender reduces the photo; it is stored as sent."})
    variant = Choice("original", "edited", load_default="original")
    edit_id = Identifier()

    @validates_schema
    def check_edit_id(self, query: dict[str, Any], **_: Any) -> None:
        if (query["variant"] == "edited") != ("edit_id" in query):
            raise ValidationError("Required for variant=edited, and not allowed otherwise.", "editId")


class UploadResponseSchema(CamelCaseSchema):
    cloud_id = fields.String(required=True)


class DownloadQuerySchema(CamelCaseSchema):
    quality = Choice(*QUALITIES, load_default="original")


class MediaMetadataSchema(CamelCaseSchema):
    md5 = fields.String(required=True)
    byte_size = fields.Integer(required=True)
    mime_type = fields.String(required=True)
    is_reduced = fields.Boolean(required=True, metadata={"description": "Whether the stored file is larger."})
