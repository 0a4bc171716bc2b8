from typing import Any

import pytest
from flask import Flask
from flask_socketio import ConnectionRefusedError, SocketIOTestClient

from lotmark.extensions import socketio
from lotmark.sync.socket import authenticate_socket
from tests.factories import PASSWORD
from tests.phone import Phone, Report, build_update, create_jpeg


def connect_socket(phone: Phone) -> SocketIOTestClient:
    return socketio.test_client(phone.app, auth={"token": phone.account.token})


def get_messages(socket: SocketIOTestClient) -> list[tuple[str, Any]]:
    return [(message["name"], *message["args"]) for message in socket.get_received()]


def rename_photo(phone: Phone, report: Report) -> None:
    phone.push(report.id, build_update("photo", report.photo_id, {"name": "Front"}))


@pytest.mark.parametrize(
    "auth", [None, "token", {}, {"token": 5}, {"token": "invalid"}, {"token": "\ud800"}], ids=ascii
)
def test_socket_without_a_valid_token_is_refused(app: Flask, auth: Any) -> None:
    assert not socketio.test_client(app, auth=auth).is_connected()


def test_revoked_session_is_refused_with_its_code(app: Flask, leader: Phone) -> None:
    leader.revoke_session()
    with app.app_context(), pytest.raises(ConnectionRefusedError) as refusal:
        authenticate_socket({"token": leader.account.token})
    assert refusal.value.error_args["data"] == {"code": "session_replaced"}


def test_push_notifies_the_other_members_only(app: Flask, leader: Phone, member: Phone, report: Report) -> None:
    sockets = [connect_socket(phone) for phone in (leader, member, Phone(app))]
    rename_photo(member, report)
    assert [get_messages(socket) for socket in sockets] == [[("scopeChanged", {"scopeId": report.id})], [], []]


def test_push_outside_a_group_notifies_nobody(app: Flask, leader: Phone, report: Report) -> None:
    socket = connect_socket(Phone(app))
    rename_photo(leader, report)
    assert get_messages(socket) == []


def test_upload_notifies_the_other_members(leader: Phone, member: Phone, report: Report) -> None:
    socket = connect_socket(member)
    leader.upload(report.photo_id, create_jpeg())
    assert len(get_messages(socket)) == 1


def test_joining_notifies_the_leader(app: Flask, leader: Phone, report: Report) -> None:
    socket = connect_socket(leader)
    Phone(app).join_group(leader.start_group(report.id))
    assert len(get_messages(socket)) == 1


def test_sync_request_notifies_the_members(leader: Phone, member: Phone, report: Report) -> None:
    socket = connect_socket(member)
    leader.client.post(f"/groups/{report.id}/sync-requests")
    assert len(get_messages(socket)) == 1


def test_deleting_the_leader_account_notifies_the_members(leader: Phone, member: Phone) -> None:
    socket = connect_socket(member)
    leader.client.post("/account/delete", json={"password": PASSWORD})
    assert len(get_messages(socket)) == 1


def test_removed_member_is_notified_once_and_never_again(leader: Phone, member: Phone, report: Report) -> None:
    socket = connect_socket(member)
    leader.remove_member(report.id, member)
    rename_photo(leader, report)
    assert len(get_messages(socket)) == 1


def test_open_socket_of_a_revoked_session_receives_nothing(leader: Phone, member: Phone, report: Report) -> None:
    socket = connect_socket(member)
    member.revoke_session()
    rename_photo(leader, report)
    assert get_messages(socket) == []
