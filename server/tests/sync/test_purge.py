from datetime import UTC, datetime, timedelta

import pytest
import time_machine
from flask import Flask

from lotmark.sync.purge import purge_expired_rows
from tests.phone import (
    PDF_CONTENT,
    Phone,
    Report,
    build_create,
    build_delete,
    build_update,
    create_id,
    create_jpeg,
    get_error,
    list_media_files,
)


def purge(phone: Phone, scope_id: str, **body: list[str]) -> int:
    return int(phone.client.post("/sync/purge", json={"scope": scope_id, **body}).get_json()["purgedCount"])


@pytest.fixture(autouse=True)
def upload_photo(leader: Phone, report: Report) -> None:
    leader.upload(report.photo_id, create_jpeg())


def test_purge_removes_the_file_and_keeps_the_row(app: Flask, leader: Phone, report: Report) -> None:
    leader.push(report.id, build_delete("photo", report.photo_id))
    cursor = leader.pull(report.id)["cursor"]
    purge(leader, report.id)
    [row] = leader.pull(report.id, cursor)["rows"]
    assert row["fields"]["purgedAt"] is not None and row["fields"]["cloudId"] is None
    assert list_media_files(app) == []


def test_purge_of_an_item_keeps_its_non_deleted_photo(app: Flask, leader: Phone, report: Report) -> None:
    leader.push(report.id, build_delete("item", report.item_id))
    assert purge(leader, report.id) == 1
    assert len(list_media_files(app)) == 1


def test_purge_can_be_limited_to_some_rows(app: Flask, leader: Phone, report: Report) -> None:
    leader.push(report.id, build_delete("item", report.item_id), build_delete("photo", report.photo_id))
    assert purge(leader, report.id, entityIds=[report.item_id]) == 1
    assert len(list_media_files(app)) == 1


def test_purge_of_a_report_removes_the_files_of_its_photos(app: Flask, leader: Phone, report: Report) -> None:
    leader.push(report.id, build_delete("report", report.id))
    purge(leader, report.id)
    assert list_media_files(app) == []
    assert get_error(leader.send_upload(report.photo_id, create_jpeg())) == (409, "row_purged")


def test_purge_of_a_note_removes_only_its_attachments(leader: Phone) -> None:
    scope_id = leader.client.post("/backup").get_json()["id"]
    note_id, attachment_id, unrelated_id = create_id(), create_id(), create_id()
    attachments = [build_create("attachment", attachment_id, noteId=note_id), build_create("attachment", unrelated_id)]
    leader.push(scope_id, build_create("note", note_id), *attachments, build_delete("note", note_id))
    cloud_ids = [leader.upload(row_id, PDF_CONTENT) for row_id in (attachment_id, unrelated_id)]
    purge(leader, scope_id)
    assert [leader.client.get(f"/media/{cloud_id}").status_code for cloud_id in cloud_ids] == [404, 200]


def test_restore_after_a_purge_allows_a_new_upload(leader: Phone, report: Report) -> None:
    leader.push(report.id, build_delete("photo", report.photo_id))
    purge(leader, report.id)
    leader.push(report.id, build_update("photo", report.photo_id, {"deletedAt": None}))
    cloud_id = leader.upload(report.photo_id, create_jpeg())
    fields = leader.get_fields(report.id, report.photo_id)
    assert (fields["purgedAt"], fields["cloudId"]) == (None, cloud_id)


@pytest.mark.parametrize(("elapsed_days", "expected_file_count"), [(29, 1), (31, 0)])
def test_job_purges_30_days_after_receipt_whatever_the_phone_clock_says(
    app: Flask, leader: Phone, report: Report, elapsed_days: int, expected_file_count: int
) -> None:
    leader.push(report.id, build_update("photo", report.photo_id, {"deletedAt": 1}))
    with time_machine.travel(datetime.now(UTC) + timedelta(days=elapsed_days)), app.app_context():
        purge_expired_rows()
    assert len(list_media_files(app)) == expected_file_count
