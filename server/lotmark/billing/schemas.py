from marshmallow import fields, validate

from lotmark.schemas import CamelCaseSchema, Text

MAX_RECEIPT_LENGTH = 20_000


class ReceiptSchema(CamelCaseSchema):
    store = fields.String(required=True, validate=validate.OneOf(["app_store", "google_play"]))
    receipt = Text(
        required=True,
        validate=validate.Length(min=1, max=MAX_RECEIPT_LENGTH),
        metadata={"description": "An App Store signed transaction or a Google Play purchase token."},
    )
