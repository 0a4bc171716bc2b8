from flask import Flask

from tests.phone import Phone, Report, build_delete, build_update, create_id, create_jpeg, get_error


def list_emails(members: list[dict[str, str]]) -> list[str]:
    return [member["email"] for member in members]


def test_starting_an_active_group_again_keeps_its_code(leader: Phone, report: Report) -> None:
    first_code = leader.start_group(report.id)
    assert leader.start_group(report.id) == first_code


def test_group_cannot_be_started_on_the_account_scope(leader: Phone) -> None:
    leader.client.post("/backup")
    assert get_error(leader.client.post("/groups", json={"reportId": leader.account.id})) == (403, "not_member")


def test_group_cannot_be_started_on_a_deleted_report(leader: Phone, report: Report) -> None:
    leader.push(report.id, build_delete("report", report.id))
    assert get_error(leader.client.post("/groups", json={"reportId": report.id})) == (409, "report_deleted")


def test_members_are_listed_after_the_leader(leader: Phone, member: Phone, report: Report) -> None:
    assert list_emails(member.get_group(report.id)["members"]) == [leader.account.email, member.account.email]


def test_join_code_is_hidden_from_members(member: Phone, report: Report) -> None:
    assert member.pull(report.id)["scope"]["group"]["joinCode"] is None


def test_joining_twice_adds_one_member(leader: Phone, member: Phone, report: Report) -> None:
    scope = member.join_group(leader.start_group(report.id)).get_json()
    assert (scope["role"], len(scope["group"]["members"])) == ("member", 2)


def test_leader_who_enters_their_own_code_stays_the_owner(leader: Phone, report: Report) -> None:
    assert leader.join_group(leader.start_group(report.id)).get_json()["role"] == "owner"


def test_join_attempts_are_rate_limited(app: Flask, leader: Phone, report: Report) -> None:
    app.config["MAX_JOIN_ATTEMPTS_PER_USER"] = 1
    phone = Phone(app)
    assert get_error(phone.join_group("0" * 12)) == (404, "invalid_join_code")
    assert get_error(phone.join_group(leader.start_group(report.id))) == (429, "rate_limited")


def test_full_group_refuses_another_member(app: Flask, leader: Phone, member: Phone, report: Report) -> None:
    app.config["MAX_GROUP_MEMBERS"] = 2
    assert get_error(Phone(app).join_group(leader.start_group(report.id))) == (409, "group_full")


def test_removing_a_member_invalidates_the_code(leader: Phone, member: Phone, report: Report) -> None:
    previous_code = leader.start_group(report.id)
    leader.remove_member(report.id, member)
    assert get_error(member.join_group(previous_code)) == (404, "invalid_join_code")


def test_removed_member_can_join_again_with_the_new_code(leader: Phone, member: Phone, report: Report) -> None:
    member.join_group(leader.remove_member(report.id, member).get_json()["joinCode"])
    assert member.push(report.id, build_update("photo", report.photo_id, {"name": "Front"})) == [None]


def test_leader_cannot_remove_themselves(leader: Phone, member: Phone, report: Report) -> None:
    assert get_error(leader.remove_member(report.id, leader)) == (404, "member_not_found")


def test_member_who_leaves_becomes_a_former_member(leader: Phone, member: Phone, report: Report) -> None:
    member.client.post(f"/groups/{report.id}/leave")
    assert get_error(member.send_pull(report.id)) == (403, "not_member")
    assert list_emails(leader.get_group(report.id)["formerMembers"]) == [member.account.email]


def test_leader_leaving_closes_the_group(leader: Phone, member: Phone, report: Report) -> None:
    join_code = leader.start_group(report.id)
    leader.client.post(f"/groups/{report.id}/leave")
    assert leader.get_group(report.id)["state"] == "closed"
    assert get_error(member.send_pull(report.id)) == (403, "not_member")
    assert get_error(member.join_group(join_code)) == (404, "invalid_join_code")


def test_deleting_the_report_closes_the_group(leader: Phone, member: Phone, report: Report) -> None:
    leader.push(report.id, build_delete("report", report.id))
    assert get_error(member.send_pull(report.id)) == (403, "not_member")


def test_reopened_group_starts_without_its_former_members(leader: Phone, member: Phone, report: Report) -> None:
    leader.client.post(f"/groups/{report.id}/leave")
    leader.start_group(report.id)
    group = leader.get_group(report.id)
    assert (group["state"], list_emails(group["members"])) == ("active", [leader.account.email])


def test_complete_pull_sets_the_last_sync_time(leader: Phone, member: Phone, report: Report) -> None:
    member.pull(report.id)
    assert [entry["lastSyncedAt"] is None for entry in leader.get_group(report.id)["members"]] == [True, False]


def test_missing_photos_are_counted_by_author(leader: Phone, member: Phone, report: Report) -> None:
    uploaded_id, deleted_id, *missing_ids = (create_id() for _ in range(4))
    events = [report.build_photo(photo_id, photo_id) for photo_id in (uploaded_id, deleted_id, *missing_ids)]
    member.push(report.id, *events, build_delete("photo", deleted_id))
    member.upload(uploaded_id, create_jpeg())
    assert [entry["missingPhotoCount"] for entry in leader.get_group(report.id)["members"]] == [1, 2]
