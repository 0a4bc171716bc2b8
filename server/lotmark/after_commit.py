"""Side effects that must happen only if the current transaction commits."""

from collections.abc import Callable

from sqlalchemy import event
from sqlalchemy.orm import Session

from lotmark.extensions import db

_INFO_KEY = "after_commit_callbacks"


def run_after_commit(callback: Callable[[], object]) -> None:
    """Call `callback` once the current transaction has committed. It must not query the database."""
    db.session.info.setdefault(_INFO_KEY, []).append(callback)


@event.listens_for(db.session, "after_commit")
def _run_callbacks(session: Session) -> None:
    for callback in session.info.pop(_INFO_KEY, []):
        callback()


@event.listens_for(db.session, "after_rollback")
def _discard_callbacks(session: Session) -> None:
    session.info.pop(_INFO_KEY, None)
