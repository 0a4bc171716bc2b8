import pytest
from hypothesis import given
from hypothesis import strategies as st

from lotmark.clock import DAY_MS, HOUR_MS, MINUTE_MS, get_current_time_ms
from lotmark.sync.conflicts import FieldVersion, correct_changed_at, resolve_write
from tests.phone import Phone, Report, build_delete, build_update, create_id

YEAR_MS = 365 * DAY_MS


def build_remarks(report: Report, remarks: str, age_ms: int, **overrides: int) -> dict[str, object]:
    return build_update(
        "report", report.id, {"remarks": remarks}, changedAt=get_current_time_ms() - age_ms, **overrides
    )


@given(st.permutations(range(5)))
def test_concurrent_writes_resolve_to_the_latest_in_any_arrival_order(arrival_order: list[int]) -> None:
    stored = None
    for revision, changed_at in enumerate(arrival_order, start=1):
        stored = resolve_write(stored, FieldVersion(changed_at, revision, f"device-{changed_at}"), 0) or stored
    assert stored is not None and stored.device_id == "device-4"


def test_stored_changed_at_never_decreases() -> None:
    assert resolve_write(FieldVersion(900, 1, "a"), FieldVersion(100, 2, "b"), 1) == FieldVersion(900, 2, "b")


def test_changed_at_is_capped_at_the_time_of_receipt() -> None:
    assert correct_changed_at(5000, sent_at=1000, received_at=2000) == 2000


def test_earlier_concurrent_edit_loses_although_it_arrives_last(leader: Phone, member: Phone, report: Report) -> None:
    leader.push(report.id, build_remarks(report, "later", MINUTE_MS))
    assert member.push(report.id, build_remarks(report, "earlier", HOUR_MS)) == [None]
    assert member.get_fields(report.id, report.id)["remarks"] == "later"


def test_losing_event_raises_the_revision_of_its_row(leader: Phone, member: Phone, report: Report) -> None:
    leader.push(report.id, build_remarks(report, "later", MINUTE_MS))
    cursor = member.pull(report.id)["cursor"]
    member.push(report.id, build_remarks(report, "earlier", HOUR_MS))
    assert [row["id"] for row in member.pull(report.id, cursor)["rows"]] == [report.id]


def test_edit_made_after_seeing_a_value_wins_whatever_its_time(leader: Phone, member: Phone, report: Report) -> None:
    leader.push(report.id, build_remarks(report, "seen", 0))
    member.push(report.id, build_remarks(report, "reply", YEAR_MS, baseRevision=member.pull(report.id)["cursor"]))
    assert leader.get_fields(report.id, report.id)["remarks"] == "reply"


def test_edits_from_one_device_apply_in_order_when_its_clock_goes_back(leader: Phone, report: Report) -> None:
    leader.push(report.id, build_remarks(report, "first", 0), build_remarks(report, "second", HOUR_MS))
    assert leader.get_fields(report.id, report.id)["remarks"] == "second"


@pytest.mark.parametrize("offset_ms", [HOUR_MS, -HOUR_MS, YEAR_MS, -YEAR_MS])
@pytest.mark.parametrize(("member_age_ms", "expected"), [(MINUTE_MS, "member"), (3 * MINUTE_MS, "leader")])
def test_constant_clock_error_does_not_change_the_winner(
    leader: Phone, member: Phone, report: Report, offset_ms: int, member_age_ms: int, expected: str
) -> None:
    leader.push(report.id, build_remarks(report, "leader", 2 * MINUTE_MS))
    member.push(report.id, build_remarks(report, "member", member_age_ms - offset_ms), clock_offset_ms=offset_ms)
    assert leader.get_fields(report.id, report.id)["remarks"] == expected


def test_concurrent_edits_of_different_fields_are_both_kept(leader: Phone, member: Phone, report: Report) -> None:
    leader.push(report.id, build_update("photo", report.photo_id, {"name": "Front"}))
    member.push(report.id, build_update("photo", report.photo_id, {"position": 7}, operation="move"))
    fields = leader.get_fields(report.id, report.photo_id)
    assert (fields["name"], fields["position"]) == ("Front", 7)


def test_delete_beats_a_later_concurrent_edit(leader: Phone, member: Phone, report: Report) -> None:
    leader.push(report.id, build_delete("photo", report.photo_id))
    member.push(report.id, build_update("photo", report.photo_id, {"name": "Front"}))
    assert member.get_fields(report.id, report.photo_id)["deletedAt"] is not None


def test_photo_taken_into_an_item_that_was_deleted_meanwhile_is_kept(
    leader: Phone, member: Phone, report: Report
) -> None:
    photo_id = create_id()
    leader.push(report.id, build_delete("item", report.item_id))
    member.push(report.id, report.build_photo(photo_id, "Offline"))
    assert leader.get_fields(report.id, photo_id).get("deletedAt") is None
