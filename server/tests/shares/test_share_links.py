from datetime import UTC, datetime, timedelta

import pytest
import time_machine
from flask import Flask
from flask.testing import FlaskClient
from werkzeug.http import parse_options_header

from lotmark.shares.service import delete_expired_share_links
from tests.phone import PDF_CONTENT, Phone, get_error, list_media_files

LINK_ID = "link-1"


@pytest.fixture
def url(leader: Phone) -> str:
    return str(leader.share_file(LINK_ID).get_json()["url"])


def test_link_serves_the_file_without_an_account(client: FlaskClient, url: str) -> None:
    response = client.get(url)
    assert (response.data, response.mimetype) == (PDF_CONTENT, "application/pdf")


def test_file_is_a_download_with_its_vietnamese_name(client: FlaskClient, leader: Phone) -> None:
    file_name = 'Ghế "sồi"; lô 1.docx'
    response = client.get(leader.share_file(LINK_ID, b"PK\x03\x04", file_name).get_json()["url"])
    assert parse_options_header(response.headers["Content-Disposition"]) == ("attachment", {"filename": file_name})


def test_repeated_upload_returns_the_same_link(app: Flask, leader: Phone, url: str) -> None:
    assert leader.share_file(LINK_ID).get_json()["url"] == url
    assert len(list_media_files(app)) == 1


def test_another_account_gets_its_own_link_for_the_same_id(app: Flask, url: str) -> None:
    assert Phone(app, is_pro=True).share_file(LINK_ID).get_json()["url"] != url


@pytest.mark.parametrize(("elapsed_hours", "expected_status"), [(7 * 24 - 1, 200), (7 * 24 + 1, 404)])
def test_link_expires_after_seven_days(client: FlaskClient, url: str, elapsed_hours: int, expected_status: int) -> None:
    with time_machine.travel(datetime.now(UTC) + timedelta(hours=elapsed_hours)):
        assert client.get(url).status_code == expected_status


@pytest.mark.usefixtures("url")
@pytest.mark.parametrize(("elapsed_days", "expected_file_count"), [(6, 1), (8, 0)])
def test_job_removes_the_files_of_expired_links(app: Flask, elapsed_days: int, expected_file_count: int) -> None:
    with time_machine.travel(datetime.now(UTC) + timedelta(days=elapsed_days)), app.app_context():
        delete_expired_share_links()
    assert len(list_media_files(app)) == expected_file_count


def test_revoked_link_shows_a_page_and_has_no_file(app: Flask, client: FlaskClient, leader: Phone, url: str) -> None:
    leader.expire_plan()
    leader.client.delete(f"/shares/{LINK_ID}")
    assert "This link is no longer available" in client.get(url).text
    assert list_media_files(app) == []


@pytest.mark.usefixtures("url")
def test_another_account_cannot_revoke_a_link(app: Flask) -> None:
    assert get_error(Phone(app, is_pro=True).client.delete(f"/shares/{LINK_ID}")) == (404, "share_not_found")


@pytest.mark.parametrize("file_name", ["page.html", "report.docx"])
def test_file_that_is_not_an_export_is_refused(leader: Phone, file_name: str) -> None:
    assert get_error(leader.share_file(LINK_ID, b"<html>", file_name)) == (415, "unsupported_media_type")


@pytest.mark.parametrize("file_name", ["a\r\nb.pdf", "../a.pdf", ""])
def test_unsafe_file_name_is_refused(leader: Phone, file_name: str) -> None:
    assert get_error(leader.share_file(LINK_ID, file_name=file_name)) == (422, "invalid_request")
