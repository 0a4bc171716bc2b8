from lotmark.schemas import CamelCaseSchema, Text
from lotmark.sync.field_types import Identifier


class StartGroupRequestSchema(CamelCaseSchema):
    report_id = Identifier(required=True)


class JoinGroupRequestSchema(CamelCaseSchema):
    join_code = Text(required=True, metadata={"description": "Twelve upper-case characters, without separators."})
