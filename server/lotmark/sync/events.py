"""Parsing of the change events in a push."""

from dataclasses import dataclass
from typing import Any

from marshmallow import EXCLUDE, ValidationError, fields, post_load

from lotmark.schemas import CamelCaseSchema
from lotmark.sync.entities import ENTITIES
from lotmark.sync.field_types import Choice, Identifier, SafeInteger


@dataclass(frozen=True)
class Event:
    id: str
    entity: str
    entity_id: str
    operation: str
    field_values: dict[str, Any]
    changed_at: int
    base_revision: int


@dataclass(frozen=True)
class InvalidEvent:
    """The readable part of an event that failed validation."""

    id: str
    entity: str | None
    entity_id: str | None


class ChangeEventSchema(CamelCaseSchema):
    class Meta:
        unknown = EXCLUDE

    id = Identifier(required=True)
    entity = Choice(*ENTITIES, required=True)
    entity_id = Identifier(required=True)
    operation = Choice("create", "update", "move", "delete", required=True)
    field_values = fields.Dict(required=True, data_key="fields", metadata={"description": "The changed fields."})
    changed_at = SafeInteger(required=True)
    base_revision = SafeInteger(0, required=True)

    @post_load
    def create_event(self, event: dict[str, Any], **_: Any) -> Event:
        schema = ENTITIES[event["entity"]].schema
        # Naming the optional fields keeps nested values strict, which partial=True would not.
        optional_fields = () if event["operation"] == "create" else tuple(schema.fields)
        event["field_values"] = schema.load(event["field_values"], partial=optional_fields)
        return Event(**event)


class ChangeEventField(fields.Nested):
    """Loads an Event, or an InvalidEvent, so that one invalid event does not fail its batch."""

    def __init__(self) -> None:
        super().__init__(ChangeEventSchema)

    def _deserialize(self, *args: Any, **kwargs: Any) -> Event | InvalidEvent:
        try:
            event: Event = super()._deserialize(*args, **kwargs)
        except ValidationError as error:
            valid_data = error.valid_data
            if not isinstance(valid_data, dict) or "id" not in valid_data:
                raise
            return InvalidEvent(valid_data["id"], valid_data.get("entity"), valid_data.get("entity_id"))
        return event
