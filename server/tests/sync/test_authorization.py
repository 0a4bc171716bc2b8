"""Every sync, group, media and share route against every kind of caller that it must refuse."""

from collections.abc import Callable

import pytest
from flask import Flask
from werkzeug.test import TestResponse

from tests.phone import Phone, Report, build_update, create_id, create_jpeg, get_error

SendRequest = Callable[[Phone, str], TestResponse]

SCOPE_ENDPOINTS = [
    "sync.enrol_report",
    "sync.push_changes",
    "sync.pull_changes",
    "sync.purge_deleted_rows",
    "groups.start_group",
    "groups.get_group",
    "groups.leave_group",
    "groups.remove_member",
    "groups.request_member_sync",
    "media.upload_media",
    "media.download_media",
    "media.get_media_metadata",
]
ACCOUNT_ENDPOINTS = [
    "sync.list_reports",
    "sync.enrol_account",
    "sync.list_restorable_scopes",
    "sync.delete_backup",
    "groups.join_group",
    "shares.create_share_link",
    "shares.revoke_share_link",
]
LEADER_ENDPOINTS = [
    "sync.purge_deleted_rows",
    "groups.start_group",
    "groups.remove_member",
    "groups.request_member_sync",
]
PRO_ENDPOINTS = [
    "sync.enrol_report",
    "sync.enrol_account",
    "sync.push_changes",
    "groups.start_group",
    "media.upload_media",
    "shares.create_share_link",
]


@pytest.fixture
def send_request(leader: Phone, report: Report) -> SendRequest:
    """Sends a well-formed request about `report` to an endpoint."""
    cloud_id = leader.upload(report.photo_id, create_jpeg())
    requests: dict[str, Callable[[Phone], TestResponse]] = {
        "sync.enrol_report": lambda phone: phone.client.post("/reports", json={"id": report.id}),
        "sync.list_reports": lambda phone: phone.client.get("/reports"),
        "sync.enrol_account": lambda phone: phone.client.post("/backup"),
        "sync.list_restorable_scopes": lambda phone: phone.client.post("/backup/restore"),
        "sync.delete_backup": lambda phone: phone.client.delete("/backup"),
        "sync.push_changes": lambda phone: phone.send_push(report.id, build_update("report", report.id, {"po": "1"})),
        "sync.pull_changes": lambda phone: phone.send_pull(report.id),
        "sync.purge_deleted_rows": lambda phone: phone.client.post("/sync/purge", json={"scope": report.id}),
        "groups.start_group": lambda phone: phone.client.post("/groups", json={"reportId": report.id}),
        "groups.join_group": lambda phone: phone.join_group("0" * 12),
        "groups.get_group": lambda phone: phone.client.get(f"/groups/{report.id}"),
        "groups.leave_group": lambda phone: phone.client.post(f"/groups/{report.id}/leave"),
        "groups.remove_member": lambda phone: phone.remove_member(report.id, leader),
        "groups.request_member_sync": lambda phone: phone.client.post(f"/groups/{report.id}/sync-requests"),
        "media.upload_media": lambda phone: phone.send_upload(report.photo_id, create_jpeg()),
        "media.download_media": lambda phone: phone.client.get(f"/media/{cloud_id}"),
        "media.get_media_metadata": lambda phone: phone.client.get(f"/media/{cloud_id}/metadata"),
        "shares.create_share_link": lambda phone: phone.share_file(create_id()),
        "shares.revoke_share_link": lambda phone: phone.client.delete(f"/shares/{create_id()}"),
    }
    return lambda phone, endpoint: requests[endpoint](phone)


def test_every_endpoint_except_the_public_download_is_covered(app: Flask) -> None:
    endpoints = {name for name in app.view_functions if name.split(".")[0] in ("sync", "groups", "media", "shares")}
    assert endpoints - {*SCOPE_ENDPOINTS, *ACCOUNT_ENDPOINTS} == {"shares.download_shared_file"}


@pytest.mark.parametrize("endpoint", SCOPE_ENDPOINTS + ACCOUNT_ENDPOINTS)
def test_missing_session_is_refused(leader: Phone, send_request: SendRequest, endpoint: str) -> None:
    del leader.client.environ_base["HTTP_AUTHORIZATION"]
    assert get_error(send_request(leader, endpoint)) == (401, "unauthorized")


@pytest.mark.parametrize("endpoint", SCOPE_ENDPOINTS + ACCOUNT_ENDPOINTS)
def test_revoked_session_is_refused(leader: Phone, send_request: SendRequest, endpoint: str) -> None:
    leader.revoke_session()
    assert get_error(send_request(leader, endpoint)) == (401, "session_replaced")


@pytest.mark.usefixtures("member")
@pytest.mark.parametrize("endpoint", SCOPE_ENDPOINTS)
def test_another_account_is_refused(app: Flask, send_request: SendRequest, endpoint: str) -> None:
    assert get_error(send_request(Phone(app, is_pro=True), endpoint)) == (403, "not_member")


@pytest.mark.parametrize("endpoint", SCOPE_ENDPOINTS)
def test_removed_member_is_refused(
    app: Flask, leader: Phone, report: Report, send_request: SendRequest, endpoint: str
) -> None:
    member = Phone(app, is_pro=True)
    member.join_group(leader.start_group(report.id))
    assert leader.remove_member(report.id, member).status_code == 200
    assert get_error(send_request(member, endpoint)) == (403, "not_member")


@pytest.mark.parametrize("endpoint", LEADER_ENDPOINTS)
def test_member_is_refused_where_the_leader_is_needed(
    app: Flask, leader: Phone, report: Report, send_request: SendRequest, endpoint: str
) -> None:
    member = Phone(app, is_pro=True)
    member.join_group(leader.start_group(report.id))
    assert get_error(send_request(member, endpoint)) == (403, "leader_only")


@pytest.mark.parametrize("endpoint", PRO_ENDPOINTS)
def test_free_account_is_refused_where_pro_is_needed(leader: Phone, send_request: SendRequest, endpoint: str) -> None:
    leader.expire_plan()
    assert get_error(send_request(leader, endpoint)) == (403, "plan_required")


@pytest.mark.parametrize("endpoint", ["sync.push_changes", "media.upload_media"])
def test_active_group_goes_on_after_pro_has_lapsed(
    leader: Phone, member: Phone, send_request: SendRequest, endpoint: str
) -> None:
    leader.expire_plan()
    assert [send_request(phone, endpoint).status_code for phone in (leader, member)] == [200, 200]
