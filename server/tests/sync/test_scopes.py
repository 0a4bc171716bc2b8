from flask import Flask
from sqlalchemy import func, select

from lotmark.extensions import db
from tests.factories import PASSWORD
from tests.phone import Phone, Report, build_create, create_id, create_jpeg, get_error, list_media_files


def list_report_ids(phone: Phone) -> list[str]:
    return [scope["id"] for scope in phone.client.get("/reports").get_json()["reports"]]


def test_enrolling_again_changes_nothing(leader: Phone, report: Report) -> None:
    expected_scope = leader.pull(report.id)["scope"]
    assert leader.client.post("/reports", json={"id": report.id}).get_json() == expected_scope


def test_report_cannot_take_the_id_of_an_account(app: Flask, leader: Phone) -> None:
    assert get_error(leader.client.post("/reports", json={"id": Phone(app).account.id})) == (403, "not_member")


def test_report_list_holds_own_and_joined_reports_only(leader: Phone, member: Phone, report: Report) -> None:
    private_report = leader.create_report()
    assert list_report_ids(leader) == [private_report.id, report.id]
    assert list_report_ids(member) == [report.id]


def test_account_scope_stores_the_settings(leader: Phone) -> None:
    account_id = leader.client.post("/backup").get_json()["id"]
    leader.push(account_id, build_create("accountSettings", account_id, companyName="Oak QC"))
    assert leader.get_fields(leader.account.id, leader.account.id)["companyName"] == "Oak QC"


def test_restore_lists_the_account_scope_first_after_pro_has_lapsed(leader: Phone, report: Report) -> None:
    leader.client.post("/backup")
    leader.expire_plan()
    scopes = leader.client.post("/backup/restore").get_json()["scopes"]
    assert [scope["id"] for scope in scopes] == [leader.account.id, report.id]


def test_backup_can_be_downloaded_after_pro_has_lapsed(leader: Phone, report: Report) -> None:
    leader.upload(report.photo_id, create_jpeg())
    leader.expire_plan()
    cloud_id = leader.get_fields(report.id, report.photo_id)["cloudId"]
    assert leader.client.get(f"/media/{cloud_id}").data == create_jpeg()


def test_deleting_the_cloud_copy_removes_its_files_and_unenrols(app: Flask, leader: Phone, report: Report) -> None:
    leader.upload(report.photo_id, create_jpeg())
    assert leader.client.delete("/backup").get_json() == {"deletedScopeIds": [report.id]}
    assert list_media_files(app) == []
    assert get_error(leader.send_pull(report.id)) == (404, "scope_not_enrolled")


def test_deleting_the_cloud_copy_keeps_an_active_group(leader: Phone, member: Phone, report: Report) -> None:
    leader.client.delete("/backup")
    assert len(member.pull(report.id)["rows"]) == 3


def test_scope_enrolled_again_is_empty_and_has_a_new_epoch(leader: Phone, report: Report) -> None:
    previous_epoch = leader.pull(report.id)["scope"]["epoch"]
    leader.client.delete("/backup")
    assert leader.client.post("/reports", json={"id": report.id}).get_json()["epoch"] != previous_epoch
    assert leader.pull(report.id)["rows"] == []


def test_id_of_a_deleted_cloud_copy_stays_reserved(app: Flask, leader: Phone, report: Report) -> None:
    leader.client.delete("/backup")
    assert get_error(Phone(app, is_pro=True).client.post("/reports", json={"id": report.id})) == (403, "not_member")


def test_deleting_the_account_removes_all_its_data(app: Flask, leader: Phone, member: Phone, report: Report) -> None:
    leader.upload(report.photo_id, create_jpeg())
    leader.share_file(create_id())
    leader.client.post("/account/delete", json={"password": PASSWORD})
    table_names = ("scopes", "sync_rows", "change_events", "groups", "memberships", "stored_files", "share_links")
    with app.app_context():
        row_counts = {db.session.scalar(select(func.count()).select_from(db.metadata.tables[n])) for n in table_names}
    assert row_counts == {0}
    assert list_media_files(app) == []


def test_photos_of_a_deleted_member_stay_in_the_report(leader: Phone, member: Phone, report: Report) -> None:
    photo_id = create_id()
    member.push(report.id, report.build_photo(photo_id, "Top"))
    cloud_id = member.upload(photo_id, create_jpeg())
    assert member.client.post("/account/delete", json={"password": PASSWORD}).status_code == 204
    assert leader.client.get(f"/media/{cloud_id}").data == create_jpeg()
