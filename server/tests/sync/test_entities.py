"""The server's allowlist against the app's database schema, so that a new column cannot be forgotten here."""

import json
from pathlib import Path

import pytest

from lotmark.sync.entities import ENTITIES

SNAPSHOT_DIRECTORY = Path(__file__).parents[3] / "app" / "database" / "migrations" / "meta"
TABLE_NAMES = {"descriptionList": "description_lists", "accountSettings": "account_settings"}
SERVER_FIELDS = {"id", "ownerId", "authorId", "cloudId", "editedCloudId", "purgedAt"}
LOCAL_FIELDS = {"originalPath", "editedPath", "syncState", "nameKey", "descriptionKey", "searchText"}


def convert_to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.title() for word in other_words)


@pytest.mark.parametrize("entity", ENTITIES)
def test_writable_fields_match_the_columns_of_the_app(entity: str) -> None:
    snapshot = json.loads(max(SNAPSHOT_DIRECTORY.glob("*_snapshot.json")).read_text())
    columns = snapshot["tables"][TABLE_NAMES.get(entity, f"{entity}s")]["columns"].values()
    expected_fields = {
        convert_to_camel_case(column["name"]): column["notNull"] and "default" not in column for column in columns
    }
    for name in SERVER_FIELDS | LOCAL_FIELDS:
        expected_fields.pop(name, None)
    assert {name: field.required for name, field in ENTITIES[entity].schema.fields.items()} == expected_fields
