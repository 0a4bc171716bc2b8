"""Keeps the names of a report's non-deleted photos unique."""

import hashlib
import itertools
import unicodedata
from collections.abc import Iterable

from sqlalchemy import select

from lotmark.extensions import db
from lotmark.sync.models import SyncRow


def create_comparison_key(name: str) -> str:
    """Mirror of createComparisonKey in app/utils/text.js."""
    return " ".join(unicodedata.normalize("NFC", name).split()).lower()


def hash_name_stem(name: str) -> str:
    """Return a hash that `name` shares with all of its suffixed forms ("-2", "-3"), for an indexed lookup."""
    words = create_comparison_key(name).split("-")
    while len(words) > 1 and words[-1].strip().isdecimal():
        words.pop()
    stem = "-".join(words).strip()
    return hashlib.md5(stem.encode(errors="surrogatepass"), usedforsecurity=False).hexdigest()


class PhotoNameRegistry:
    """The names in use that can collide with `candidate_names`, loaded in one query."""

    def __init__(self, scope_id: str, candidate_names: Iterable[str]) -> None:
        statement = select(SyncRow).where(
            SyncRow.scope_id == scope_id, SyncRow.name_stem_hash.in_({hash_name_stem(name) for name in candidate_names})
        )
        self._keys = {create_comparison_key(photo.field_values["name"]) for photo in db.session.scalars(statement)}

    def release_name(self, photo: SyncRow) -> None:
        if photo.name_stem_hash is not None:
            self._keys.remove(create_comparison_key(photo.field_values["name"]))
            photo.name_stem_hash = None

    def claim_name(self, photo: SyncRow) -> None:
        """Reserve the name of `photo`, with a suffix if it is taken. The suffix leaves the field's version alone."""
        name = photo.field_values["name"]
        candidates = itertools.chain([name], (f"{name}-{number}" for number in itertools.count(2)))
        unique_name = next(candidate for candidate in candidates if create_comparison_key(candidate) not in self._keys)
        self._keys.add(create_comparison_key(unique_name))
        photo.field_values = {**photo.field_values, "name": unique_name}
        photo.name_stem_hash = hash_name_stem(unique_name)
