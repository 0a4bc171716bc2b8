import io
import os

import pytest
from flask import Flask
from PIL import ExifTags, Image

from lotmark.media.storage import delete_orphaned_files
from tests.phone import VIDEO_CONTENT, Phone, Report, create_id, create_jpeg, get_error, get_md5, list_media_files


def download(phone: Phone, cloud_id: str, quality: str) -> bytes:
    return phone.client.get(f"/media/{cloud_id}?quality={quality}").data


@pytest.mark.parametrize(
    ("quality", "expected_size"), [("original", (3200, 1600)), ("high", (2048, 1024)), ("medium", (1280, 640))]
)
def test_download_has_the_size_of_its_quality_and_matches_its_metadata(
    leader: Phone, report: Report, quality: str, expected_size: tuple[int, int]
) -> None:
    cloud_id = leader.upload(report.photo_id, create_jpeg((3200, 1600)))
    metadata = leader.client.get(f"/media/{cloud_id}/metadata?quality={quality}").get_json()
    content = download(leader, cloud_id, quality)
    assert Image.open(io.BytesIO(content)).size == expected_size
    assert metadata == {
        "md5": get_md5(content),
        "byteSize": len(content),
        "mimeType": "image/jpeg",
        "isReduced": quality != "original",
    }


def test_reduced_copy_is_upright_and_has_no_exif(leader: Phone, report: Report) -> None:
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    cloud_id = leader.upload(report.photo_id, create_jpeg((3200, 1600), exif=exif))
    image = Image.open(io.BytesIO(download(leader, cloud_id, "medium")))
    assert (image.size, dict(image.getexif())) == ((640, 1280), {})


@pytest.mark.parametrize(
    ("kind", "content"), [("photo", create_jpeg()), ("video", VIDEO_CONTENT)], ids=["photo", "video"]
)
def test_small_photo_and_video_are_served_as_stored(leader: Phone, report: Report, kind: str, content: bytes) -> None:
    row_id = create_id()
    leader.push(report.id, report.build_photo(row_id, "Top", kind=kind))
    assert download(leader, leader.upload(row_id, content), "medium") == content


def test_unknown_cloud_id_is_not_found(leader: Phone) -> None:
    assert get_error(leader.client.get(f"/media/{create_id()}")) == (404, "media_not_found")


def test_reduced_copies_are_deleted_with_the_original(app: Flask, leader: Phone, report: Report) -> None:
    download(leader, leader.upload(report.photo_id, create_jpeg((3200, 1600))), "medium")
    leader.client.delete("/backup")
    assert list_media_files(app) == []


def test_job_removes_only_old_files_without_a_record(app: Flask, leader: Phone, report: Report) -> None:
    download(leader, leader.upload(report.photo_id, create_jpeg((3200, 1600))), "medium")
    stored_paths = list_media_files(app)
    directory = stored_paths[0].parent
    orphaned_paths = [directory / create_id(), directory.parent.parent / "temporary" / create_id()]
    recent_path = directory / create_id()
    for path in (*orphaned_paths, recent_path):
        path.touch()
    for path in (*orphaned_paths, *stored_paths):
        os.utime(path, (0, 0))
    with app.app_context():
        delete_orphaned_files()
    assert set(list_media_files(app)) == {*stored_paths, recent_path}
