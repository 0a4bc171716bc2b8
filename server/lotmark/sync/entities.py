"""The writable fields of each synced entity. They mirror ENTITIES in app/database/entities.js."""

from dataclasses import dataclass, field
from typing import Any

from marshmallow import Schema
from marshmallow.fields import Boolean, Field, Float, List, Nested
from marshmallow.validate import Length

from lotmark.sync.field_types import CalendarDate, Choice, Identifier, JsonObject, SafeInteger, UserText
from lotmark.sync.models import ScopeKind

LEADER_ONLY_REPORT_FIELDS = frozenset({"deletedAt", "confirmation", "inspectorSignature", "factorySignature"})
MAX_LIST_LENGTH = 100_000

_LANGUAGES = ("en", "vi")
_DEFECT_CLASSES = ("critical", "major", "minor")
_INSPECTION_TYPES = ("preProduction", "duringProduction", "preShipment", "loading", "reinspection")


@dataclass(frozen=True)
class Entity:
    scope_kind: ScopeKind
    schema: Schema
    # Field name -> entity of the row that it references, which must be in the same scope.
    parents: dict[str, str] = field(default_factory=dict)
    # Like `parents`, but the referenced row may not have been sent yet.
    references: dict[str, str] = field(default_factory=dict)


def _create_schema(**entity_fields: Field[Any]) -> Schema:
    common_fields = {"createdAt": SafeInteger(required=True), "deletedAt": SafeInteger(allow_none=True)}
    return Schema.from_dict({**common_fields, **entity_fields})()


def _create_file_fields() -> dict[str, Field[Any]]:
    return {name: SafeInteger(allow_none=True) for name in ("byteSize", "width", "height")}


_SamplingSchema = Schema.from_dict(
    {
        "lotSize": SafeInteger(1, required=True),
        "level": Choice("I", "II", "III", "S1", "S2", "S3", "S4", required=True),
        "aql": Nested({name: Float(required=True) for name in _DEFECT_CLASSES}, required=True),
    }
)

_REPORT_SCHEMA = _create_schema(
    title=UserText(required=True),
    client=UserText(allow_none=True),
    po=UserText(allow_none=True),
    factory=UserText(allow_none=True),
    date=CalendarDate(required=True),
    language=Choice(*_LANGUAGES, required=True),
    industry=UserText(),
    inspectionType=Choice(*_INSPECTION_TYPES, allow_none=True),
    product=UserText(allow_none=True),
    inspector=UserText(allow_none=True),
    orderedQuantity=SafeInteger(allow_none=True),
    packedQuantity=SafeInteger(allow_none=True),
    cartonCount=SafeInteger(allow_none=True),
    openedCartons=UserText(allow_none=True),
    sampling=Nested(_SamplingSchema, allow_none=True),
    confirmation=JsonObject(),
    remarks=UserText(allow_none=True),
    inspectorSignature=JsonObject(),
    factorySignature=JsonObject(),
)

_ITEM_SCHEMA = _create_schema(
    reportId=Identifier(required=True),
    name=UserText(required=True),
    position=SafeInteger(required=True),
    requiredDescriptions=List(UserText(), validate=Length(max=MAX_LIST_LENGTH)),
)

_DEFECT_SCHEMA = _create_schema(
    reportId=Identifier(required=True),
    itemId=Identifier(allow_none=True),
    description=UserText(),
    defectClass=Choice(*_DEFECT_CLASSES, required=True),
    quantity=SafeInteger(0),
    countsTowardAql=Boolean(),
    isTally=Boolean(),
)

_MEASUREMENT_SCHEMA = _create_schema(
    reportId=Identifier(required=True),
    itemId=Identifier(required=True),
    seriesId=Identifier(required=True),
    position=SafeInteger(required=True),
    label=UserText(required=True),
    unit=UserText(),
    value=Float(allow_none=True),
    specifiedValue=Float(allow_none=True),
    lowerTolerance=Float(allow_none=True),
    upperTolerance=Float(allow_none=True),
)

_PHOTO_SCHEMA = _create_schema(
    **_create_file_fields(),
    reportId=Identifier(required=True),
    itemId=Identifier(required=True),
    kind=Choice("photo", "video", required=True),
    name=UserText(required=True),
    isNameTyped=Boolean(),
    description=UserText(required=True),
    sequenceNumber=SafeInteger(required=True),
    position=SafeInteger(required=True),
    takenAt=SafeInteger(allow_none=True),
    utcOffsetMinutes=SafeInteger(allow_none=True),
    latitude=Float(allow_none=True),
    longitude=Float(allow_none=True),
    durationMs=SafeInteger(allow_none=True),
    defectId=Identifier(allow_none=True),
    ocrText=UserText(allow_none=True),
    barcodes=List(Nested({"type": UserText(required=True), "data": UserText(required=True)}), allow_none=True),
    editId=Identifier(allow_none=True),
    editedWidth=SafeInteger(allow_none=True),
    editedHeight=SafeInteger(allow_none=True),
)

_DESCRIPTION_LIST_SCHEMA = _create_schema(
    name=UserText(required=True),
    language=Choice(*_LANGUAGES, required=True),
    industry=UserText(allow_none=True),
    isDefault=Boolean(),
    entries=List(UserText(), validate=Length(max=MAX_LIST_LENGTH)),
)

_NOTE_SCHEMA = _create_schema(title=UserText(), body=UserText(), updatedAt=SafeInteger(required=True))

_ATTACHMENT_SCHEMA = _create_schema(
    **_create_file_fields(),
    noteId=Identifier(allow_none=True),
    kind=Choice("photo", "pdf", required=True),
    name=UserText(required=True),
)

_ACCOUNT_SETTINGS_SCHEMA = _create_schema(
    companyName=UserText(allow_none=True),
    logoAttachmentId=Identifier(allow_none=True),
    inspectorName=UserText(allow_none=True),
    stampDate=Boolean(allow_none=True),
    stampTime=Boolean(allow_none=True),
    stampGps=Boolean(allow_none=True),
    cloudQuality=Choice("original", "high", "medium", allow_none=True),
    exportOptions=JsonObject(),
)

ENTITIES = {
    "report": Entity("report", _REPORT_SCHEMA),
    "item": Entity("report", _ITEM_SCHEMA, {"reportId": "report"}),
    "defect": Entity("report", _DEFECT_SCHEMA, {"reportId": "report", "itemId": "item"}),
    "measurement": Entity("report", _MEASUREMENT_SCHEMA, {"reportId": "report", "itemId": "item"}),
    "photo": Entity("report", _PHOTO_SCHEMA, {"reportId": "report", "itemId": "item"}, {"defectId": "defect"}),
    "descriptionList": Entity("account", _DESCRIPTION_LIST_SCHEMA),
    "note": Entity("account", _NOTE_SCHEMA),
    "attachment": Entity("account", _ATTACHMENT_SCHEMA, {"noteId": "note"}),
    "accountSettings": Entity("account", _ACCOUNT_SETTINGS_SCHEMA, references={"logoAttachmentId": "attachment"}),
}

# The entities that have one row per scope, whose id is the scope's id.
ROOT_ENTITIES = frozenset({"report", "accountSettings"})
# The entities whose rows own files.
FILE_ENTITIES = ("photo", "attachment")
