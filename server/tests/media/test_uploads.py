import errno
import io
import os
import tracemalloc
from pathlib import Path
from typing import Any

import pytest
from flask import Flask

from lotmark.media import service
from tests.phone import (
    PDF_CONTENT,
    VIDEO_CONTENT,
    Phone,
    Report,
    build_update,
    create_id,
    create_jpeg,
    get_error,
    get_md5,
    list_media_files,
)


@pytest.fixture
def video_id(leader: Phone, report: Report) -> str:
    row_id = create_id()
    leader.push(report.id, report.build_photo(row_id, "Drop test", kind="video"))
    return row_id


def set_edit_id(phone: Phone, report: Report, edit_id: str | None) -> None:
    phone.push(report.id, build_update("photo", report.photo_id, {"editId": edit_id}))


def test_upload_sets_the_cloud_id_at_a_new_revision(leader: Phone, report: Report) -> None:
    cursor = leader.pull(report.id)["cursor"]
    cloud_id = leader.upload(report.photo_id, create_jpeg())
    assert [row["fields"]["cloudId"] for row in leader.pull(report.id, cursor)["rows"]] == [cloud_id]


def test_repeated_upload_makes_one_file(app: Flask, leader: Phone, report: Report) -> None:
    cloud_ids = {leader.upload(report.photo_id, create_jpeg()) for _ in range(2)}
    assert (len(cloud_ids), len(list_media_files(app))) == (1, 1)


def test_first_stored_original_is_final(leader: Phone, member: Phone, report: Report) -> None:
    leader.upload(report.photo_id, create_jpeg(color="red"))
    cloud_id = member.upload(report.photo_id, create_jpeg(color="blue"))
    assert leader.client.get(f"/media/{cloud_id}").data == create_jpeg(color="red")


@pytest.mark.parametrize("is_input_terminated", [True, False], ids=["gunicorn", "werkzeug"])
def test_cut_off_upload_stores_nothing(
    app: Flask, leader: Phone, report: Report, video_id: str, is_input_terminated: bool
) -> None:
    environ: dict[str, Any] = {"CONTENT_LENGTH": str(len(VIDEO_CONTENT))}
    if is_input_terminated:
        environ["wsgi.input_terminated"] = True
    url = f"/media/{video_id}?md5={get_md5(VIDEO_CONTENT)}"
    response = leader.client.put(url, input_stream=io.BytesIO(VIDEO_CONTENT[:400]), environ_overrides=environ)
    assert get_error(response) == (400, "checksum_mismatch")
    assert (leader.get_fields(report.id, video_id)["cloudId"], list_media_files(app)) == (None, [])


def test_wrong_checksum_is_refused(leader: Phone, report: Report) -> None:
    assert get_error(leader.send_upload(report.photo_id, create_jpeg(), md5="0" * 32)) == (400, "checksum_mismatch")


@pytest.mark.parametrize(
    "content",
    [b"", b"<html>", b"\xff\xd8\xffjunk", PDF_CONTENT, VIDEO_CONTENT, create_jpeg((800, 600))[:2000]],
    ids=["empty", "html", "invalid header", "pdf", "video", "truncated jpeg"],
)
def test_photo_that_is_not_a_complete_image_is_refused(leader: Phone, report: Report, content: bytes) -> None:
    assert get_error(leader.send_upload(report.photo_id, content)) == (415, "unsupported_media_type")


def test_image_above_the_pixel_limit_is_refused(app: Flask, leader: Phone, report: Report) -> None:
    app.config["MAX_IMAGE_PIXELS"] = 100
    assert get_error(leader.send_upload(report.photo_id, create_jpeg((11, 10)))) == (413, "image_too_large")


def test_oversized_video_fails_alone(app: Flask, leader: Phone, report: Report, video_id: str) -> None:
    app.config["MAX_FILE_BYTES"] = len(VIDEO_CONTENT) - 1
    assert get_error(leader.send_upload(video_id, VIDEO_CONTENT)) == (413, "file_too_large")
    assert leader.send_upload(report.photo_id, create_jpeg()).status_code == 200


def test_upload_of_a_member_counts_toward_the_leader_quota(
    app: Flask, leader: Phone, member: Phone, report: Report, video_id: str
) -> None:
    app.config["MAX_ACCOUNT_BYTES"] = len(VIDEO_CONTENT)
    leader.upload(video_id, VIDEO_CONTENT)
    assert get_error(member.send_upload(report.photo_id, create_jpeg())) == (413, "storage_quota_exceeded")


def test_full_disk_fails_that_upload_alone(
    app: Flask, leader: Phone, report: Report, monkeypatch: pytest.MonkeyPatch
) -> None:
    def raise_disk_full(_descriptor: int) -> None:
        raise OSError(errno.ENOSPC, "No space left on device")

    with monkeypatch.context() as patch:
        patch.setattr(os, "fsync", raise_disk_full)
        assert get_error(leader.send_upload(report.photo_id, create_jpeg())) == (507, "server_storage_full")
    assert list_media_files(app) == []
    assert leader.send_upload(report.photo_id, create_jpeg()).status_code == 200


def test_upload_before_its_row_is_refused(leader: Phone) -> None:
    assert get_error(leader.send_upload(create_id(), create_jpeg())) == (404, "unknown_entity")


def test_member_removed_during_the_transfer_stores_nothing(
    app: Flask, leader: Phone, member: Phone, report: Report, monkeypatch: pytest.MonkeyPatch
) -> None:
    def remove_member_concurrently(_path: Path) -> int:
        with app.app_context():
            leader.remove_member(report.id, member)
        return 64

    monkeypatch.setattr(service, "validate_image", remove_member_concurrently)
    assert get_error(member.send_upload(report.photo_id, create_jpeg())) == (403, "not_member")
    assert list_media_files(app) == []


def test_edited_copy_is_stored_beside_the_original(leader: Phone, report: Report) -> None:
    set_edit_id(leader, report, "edit-1")
    cloud_id = leader.upload(report.photo_id, create_jpeg())
    edited_cloud_id = leader.upload(report.photo_id, create_jpeg(color="blue"), variant="edited", editId="edit-1")
    fields = leader.get_fields(report.id, report.photo_id)
    assert (fields["cloudId"], fields["editedCloudId"]) == (cloud_id, edited_cloud_id)


def test_copy_of_a_superseded_edit_is_refused(leader: Phone, report: Report) -> None:
    set_edit_id(leader, report, "edit-2")
    response = leader.send_upload(report.photo_id, create_jpeg(), variant="edited", editId="edit-1")
    assert get_error(response) == (409, "stale_edit")


def test_edited_variant_needs_an_edit_id(leader: Phone, report: Report) -> None:
    assert get_error(leader.send_upload(report.photo_id, create_jpeg(), variant="edited")) == (422, "invalid_request")


@pytest.mark.parametrize("next_edit_id", ["edit-2", None])
def test_new_edit_or_revert_removes_the_edited_copy(
    app: Flask, leader: Phone, report: Report, next_edit_id: str | None
) -> None:
    set_edit_id(leader, report, "edit-1")
    leader.upload(report.photo_id, create_jpeg(), variant="edited", editId="edit-1")
    set_edit_id(leader, report, next_edit_id)
    assert (leader.get_fields(report.id, report.photo_id)["editedCloudId"], list_media_files(app)) == (None, [])


def test_upload_is_not_held_in_memory(leader: Phone, video_id: str, tmp_path: Path) -> None:
    content = VIDEO_CONTENT + bytes(32 * 1024**2)
    (tmp_path / "video.mp4").write_bytes(content)
    with (tmp_path / "video.mp4").open("rb") as stream:
        tracemalloc.start()
        response = leader.client.put(f"/media/{video_id}?md5={get_md5(content)}", input_stream=stream)
        peak_bytes = tracemalloc.get_traced_memory()[1]
        tracemalloc.stop()
    assert response.status_code == 200
    assert peak_bytes < len(content) / 8
