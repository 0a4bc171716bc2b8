from concurrent.futures import ThreadPoolExecutor
from typing import Any

import pytest
from flask import Flask
from sqlalchemy import event

from lotmark.extensions import db
from lotmark.sync import changes
from tests.phone import Phone, Report, build_create, build_update, create_id, get_error


def test_pull_returns_rows_with_the_fields_that_the_server_sets(leader: Phone, member: Phone, report: Report) -> None:
    photo_id = create_id()
    member.push(report.id, report.build_photo(photo_id, "Top"))
    assert leader.get_fields(report.id, photo_id)["authorId"] == member.account.id
    assert member.get_fields(report.id, report.id)["ownerId"] == leader.account.id


def test_pull_at_the_current_cursor_is_empty(leader: Phone, report: Report) -> None:
    cursor = leader.pull(report.id)["cursor"]
    page = leader.pull(report.id, cursor)
    assert (page["rows"], page["cursor"], page["hasMore"]) == ([], cursor, False)


def test_pull_pages_in_revision_order(leader: Phone, report: Report, monkeypatch: pytest.MonkeyPatch) -> None:
    monkeypatch.setattr(changes, "PULL_PAGE_SIZE", 2)
    first_page = leader.pull(report.id)
    second_page = leader.pull(report.id, first_page["cursor"])
    assert [row["entity"] for row in first_page["rows"] + second_page["rows"]] == ["report", "item", "photo"]
    assert (first_page["hasMore"], second_page["hasMore"]) == (True, False)


def test_cursor_reaches_the_scope_revision_after_a_rejected_create(leader: Phone, report: Report) -> None:
    leader.push(report.id, build_create("item", create_id()))
    page = leader.pull(report.id)
    assert page["cursor"] == page["scope"]["revision"]


def test_repeated_event_is_acknowledged_and_not_applied(leader: Phone, report: Report) -> None:
    rename = build_update("photo", report.photo_id, {"name": "First"})
    leader.push(report.id, rename, build_update("photo", report.photo_id, {"name": "Second"}))
    assert leader.push(report.id, rename) == [None]
    assert leader.get_fields(report.id, report.photo_id)["name"] == "Second"


def test_event_repeated_within_a_batch_is_applied_once(leader: Phone, report: Report) -> None:
    rename = build_update("photo", report.photo_id, {"name": "First"})
    leader.push(report.id, rename, build_update("photo", report.photo_id, {"name": "Second"}), rename)
    assert leader.get_fields(report.id, report.photo_id)["name"] == "Second"


def test_create_for_an_existing_id_is_acknowledged_and_not_applied(leader: Phone, report: Report) -> None:
    assert leader.push(report.id, report.build_photo(report.photo_id, "Other")) == [None]
    assert leader.get_fields(report.id, report.photo_id)["name"] == "Side"


@pytest.mark.parametrize(
    "overrides",
    [
        *({"fields": {name: "x"}} for name in ("ownerId", "authorId", "cloudId", "originalPath", "syncState")),
        {"fields": {"purgedAt": 1}},
        {"fields": {"name": None}},
        {"fields": {"name": 5}},
        {"fields": {"kind": "audio"}},
        {"fields": {"position": 2**60}},
        {"fields": {"latitude": float("nan")}},
        {"fields": {"barcodes": [{"type": "qr"}]}},
        {"fields": {"editId": "../other"}},
        {"fields": []},
        {"operation": "merge"},
        {"changedAt": "yesterday"},
    ],
    ids=str,
)
def test_invalid_event_is_rejected_alone_and_raises_its_row(
    leader: Phone, report: Report, overrides: dict[str, Any]
) -> None:
    cursor = leader.pull(report.id)["cursor"]
    invalid_event = build_update("photo", report.photo_id, {}) | overrides
    codes = leader.push(report.id, invalid_event, build_update("item", report.item_id, {"name": "Box"}))
    assert codes == ["invalid_event", None]
    assert [row["id"] for row in leader.pull(report.id, cursor)["rows"]] == [report.photo_id, report.item_id]


@pytest.mark.parametrize("fields", [{"date": "2027-02-30"}, {"sampling": {"lotSize": 10}}], ids=str)
def test_report_value_that_other_phones_could_not_read_is_rejected(
    member: Phone, report: Report, fields: dict[str, Any]
) -> None:
    assert member.push(report.id, build_update("report", report.id, fields)) == ["invalid_event"]


@pytest.mark.parametrize("entity", ["note", "user"])
def test_entity_that_is_not_of_a_report_is_rejected(leader: Phone, report: Report, entity: str) -> None:
    assert leader.push(report.id, build_create(entity, create_id())) == ["invalid_event"]


def test_update_of_an_unknown_row_is_rejected(leader: Phone, report: Report) -> None:
    assert leader.push(report.id, build_update("item", create_id(), {"name": "Box"})) == ["unknown_entity"]


def test_row_of_another_scope_is_rejected_and_left_alone(app: Flask, leader: Phone, report: Report) -> None:
    stranger = Phone(app, is_pro=True)
    own_report = stranger.create_report()
    expected_rows = leader.pull(report.id)["rows"]
    events = [build_update("photo", report.photo_id, {"name": "x"}), build_create("report", create_id())]
    assert stranger.push(own_report.id, *events) == ["foreign_entity", "foreign_entity"]
    assert leader.pull(report.id)["rows"] == expected_rows


def test_reference_outside_the_scope_is_rejected(leader: Phone, report: Report) -> None:
    other_report = leader.create_report()
    defect_id = create_id()
    leader.push(other_report.id, build_create("defect", defect_id, reportId=other_report.id))
    changed_fields = [
        {"itemId": other_report.item_id},
        {"itemId": create_id()},
        {"reportId": other_report.id},
        {"defectId": defect_id},
    ]
    events = [build_update("photo", report.photo_id, fields) for fields in changed_fields]
    assert leader.push(report.id, *events) == ["invalid_parent"] * 4


def test_rejected_event_can_be_sent_again(leader: Phone, report: Report) -> None:
    item_id = create_id()
    photo = report.build_photo(create_id(), "Top", itemId=item_id)
    leader.push(report.id, photo)
    leader.push(report.id, build_create("item", item_id, reportId=report.id), photo)
    assert leader.get_fields(report.id, photo["entityId"])["itemId"] == item_id


@pytest.mark.parametrize(
    "fields",
    [{"deletedAt": 1}, {"confirmation": {"result": "pass"}}, {"inspectorSignature": {}}, {"factorySignature": None}],
    ids=str,
)
def test_only_the_leader_writes_deletion_result_and_signatures(
    leader: Phone, member: Phone, report: Report, fields: dict[str, Any]
) -> None:
    assert member.push(report.id, build_update("report", report.id, fields)) == ["leader_only"]
    assert leader.push(report.id, build_update("report", report.id, fields)) == [None]


@pytest.mark.parametrize("text", ["Thùng 'số' 1; --", "nul\x00byte", "cut emoji \ud83d"], ids=ascii)
def test_text_is_returned_unchanged(leader: Phone, report: Report, text: str) -> None:
    leader.push(report.id, build_update("photo", report.photo_id, {"name": text}))
    assert leader.get_fields(report.id, report.photo_id)["name"] == text


def test_batch_above_the_limit_is_refused(app: Flask, leader: Phone, report: Report) -> None:
    app.config["MAX_BATCH_EVENTS"] = 2
    events = [build_update("item", report.item_id, {"position": index}) for index in range(3)]
    assert get_error(leader.send_push(report.id, *events)) == (413, "batch_too_large")


@pytest.mark.parametrize("malformed_event", [{"entity": "item"}, "text", None])
def test_event_without_an_id_fails_the_request(leader: Phone, report: Report, malformed_event: Any) -> None:
    assert get_error(leader.send_push(report.id, malformed_event)) == (422, "invalid_request")


def test_query_count_does_not_grow_with_the_row_count(app: Flask, leader: Phone, report: Report) -> None:
    statements: list[str] = []

    def record_statement(statement: str, **_: Any) -> None:
        statements.append(statement)

    def count_queries(row_count: int) -> int:
        statements.clear()
        photo_ids = [create_id() for _ in range(row_count)]
        leader.push(report.id, *(report.build_photo(photo_id, "Side") for photo_id in photo_ids))
        leader.push(report.id, *(build_update("photo", photo_id, {"name": photo_id}) for photo_id in photo_ids))
        leader.pull(report.id)
        return len(statements)

    with app.app_context():
        engine = db.engine
    event.listen(engine, "before_cursor_execute", record_statement, named=True)
    try:
        assert count_queries(200) == count_queries(2)
    finally:
        event.remove(engine, "before_cursor_execute", record_statement)


def test_reader_misses_no_row_of_concurrent_writers(app: Flask, leader: Phone, report: Report) -> None:
    join_code = leader.start_group(report.id)
    writers = [Phone(app) for _ in range(4)]

    def add_photos(writer: Phone) -> None:
        writer.join_group(join_code)
        for _ in range(10):
            writer.push(report.id, report.build_photo(create_id(), "Top"))

    names: set[str] = set()
    cursor = leader.pull(report.id)["cursor"]
    with ThreadPoolExecutor() as executor:
        futures = [executor.submit(add_photos, writer) for writer in writers]
        is_finished = False
        while not is_finished:
            is_finished = all(future.done() for future in futures)
            page = leader.pull(report.id, cursor)
            cursor = page["cursor"]
            names.update(row["fields"]["name"] for row in page["rows"])
    assert len(names) == 40
