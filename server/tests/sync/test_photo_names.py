import unicodedata

from hypothesis import given
from hypothesis import strategies as st

from lotmark.sync.photo_names import hash_name_stem
from tests.phone import Phone, Report, build_delete, build_update, create_id


def add_photos(phone: Phone, report: Report, *names: str) -> list[str]:
    """Create photos in one push, and return the names that they received."""
    photo_ids = [create_id() for _ in names]
    phone.push(report.id, *map(report.build_photo, photo_ids, names))
    return [phone.get_fields(report.id, photo_id)["name"] for photo_id in photo_ids]


@given(st.text(alphabet="aΣ -12\t"), st.integers(2, 99))
def test_suffixed_name_has_the_stem_of_its_base(name: str, number: int) -> None:
    assert hash_name_stem(f"{name}-{number}") == hash_name_stem(name)


def test_colliding_names_get_increasing_suffixes(leader: Phone, report: Report) -> None:
    assert add_photos(leader, report, "Side", "Side") == ["Side-2", "Side-3"]


def test_suffix_skips_one_taken_in_an_earlier_push(leader: Phone, report: Report) -> None:
    add_photos(leader, report, "Side-2")
    assert add_photos(leader, report, "Side") == ["Side-3"]


def test_names_collide_across_case_and_composition(leader: Phone, report: Report) -> None:
    decomposed_name = unicodedata.normalize("NFD", "THÙNG")
    assert add_photos(leader, report, "Thùng", decomposed_name) == ["Thùng", f"{decomposed_name}-2"]


def test_name_of_a_deleted_photo_is_free(leader: Phone, report: Report) -> None:
    leader.push(report.id, build_delete("photo", report.photo_id))
    assert add_photos(leader, report, "Side") == ["Side"]


def test_restored_photo_gets_a_suffix_when_its_name_was_taken(leader: Phone, report: Report) -> None:
    leader.push(report.id, build_delete("photo", report.photo_id), report.build_photo(create_id(), "Side"))
    leader.push(report.id, build_update("photo", report.photo_id, {"deletedAt": None}))
    assert leader.get_fields(report.id, report.photo_id)["name"] == "Side-2"


def test_photo_does_not_collide_with_itself(leader: Phone, report: Report) -> None:
    leader.push(report.id, build_update("photo", report.photo_id, {"name": "SIDE"}))
    assert leader.get_fields(report.id, report.photo_id)["name"] == "SIDE"


def test_reports_have_separate_names(leader: Phone, report: Report) -> None:
    other_report = leader.create_report()
    assert leader.get_fields(other_report.id, other_report.photo_id)["name"] == "Side"


def test_suffix_does_not_count_as_a_write(leader: Phone, member: Phone, report: Report) -> None:
    cursor = member.pull(report.id)["cursor"]
    leader.push(report.id, build_delete("photo", report.photo_id), report.build_photo(create_id(), "Side"))
    leader.push(report.id, build_update("photo", report.photo_id, {"deletedAt": None}))
    member.push(report.id, build_update("photo", report.photo_id, {"name": "Front"}, changedAt=1, baseRevision=cursor))
    assert leader.get_fields(report.id, report.photo_id)["name"] == "Front"
