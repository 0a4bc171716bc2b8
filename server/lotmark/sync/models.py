from typing import Any, Literal

from sqlalchemy import JSON, BigInteger, ForeignKey, Index, String, text
from sqlalchemy.orm import Mapped, mapped_column

from lotmark.extensions import Base

MAX_ID_LENGTH = 100

ScopeKind = Literal["report", "account"]


def _create_partial_index(name: str, column_name: str, condition: str) -> Index:
    return Index(name, column_name, postgresql_where=text(condition), sqlite_where=text(condition))


class Scope(Base):
    """One report with its rows, or one account's lists, notes and settings.

    Deleting the cloud copy keeps this row with a null `epoch`, so that nobody else can claim its id.
    """

    __tablename__ = "scopes"

    id: Mapped[str] = mapped_column(String(MAX_ID_LENGTH), primary_key=True)
    kind: Mapped[ScopeKind] = mapped_column(String(16))
    owner_id: Mapped[str] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    epoch: Mapped[str | None] = mapped_column(String(36))
    revision: Mapped[int] = mapped_column(BigInteger)
    created_at: Mapped[int] = mapped_column(BigInteger)

    def increment_revision(self) -> int:
        """Return the next revision. The caller holds the row lock, so revisions commit in order."""
        self.revision += 1
        return self.revision


class SyncRow(Base):
    """The merged state of one row of a phone's database."""

    __tablename__ = "sync_rows"
    __table_args__ = (
        Index(None, "scope_id", "revision"),
        Index(None, "scope_id", "name_stem_hash"),
        _create_partial_index(
            "ix_sync_rows_unpurged", "scope_id", "delete_received_at IS NOT NULL AND purged_at IS NULL"
        ),
        _create_partial_index(
            "ix_sync_rows_missing_photos",
            "scope_id",
            "entity = 'photo' AND cloud_id IS NULL AND delete_received_at IS NULL",
        ),
    )

    id: Mapped[str] = mapped_column(String(MAX_ID_LENGTH), primary_key=True)
    entity: Mapped[str] = mapped_column(String(32), primary_key=True)
    scope_id: Mapped[str] = mapped_column(ForeignKey("scopes.id", ondelete="CASCADE"))
    revision: Mapped[int] = mapped_column(BigInteger)
    # No foreign key: a photo stays in the leader's report after its author deletes their account.
    author_id: Mapped[str] = mapped_column(String(36))
    # JSON, not JSONB, which rejects NUL and lone surrogates in users' text.
    field_values: Mapped[dict[str, Any]] = mapped_column(JSON)
    field_versions: Mapped[dict[str, Any]] = mapped_column(JSON)
    name_stem_hash: Mapped[str | None] = mapped_column(String(32))
    cloud_id: Mapped[str | None] = mapped_column(String(36))
    edited_cloud_id: Mapped[str | None] = mapped_column(String(36))
    delete_received_at: Mapped[int | None] = mapped_column(BigInteger)
    purged_at: Mapped[int | None] = mapped_column(BigInteger)

    @property
    def is_deleted(self) -> bool:
        return self.field_values.get("deletedAt") is not None


class ChangeEvent(Base):
    """An accepted event, recorded so that a repeated delivery is not applied again."""

    __tablename__ = "change_events"

    id: Mapped[str] = mapped_column(String(MAX_ID_LENGTH), primary_key=True)
    scope_id: Mapped[str] = mapped_column(ForeignKey("scopes.id", ondelete="CASCADE"), primary_key=True, index=True)
    author_id: Mapped[str] = mapped_column(String(36))
    entity: Mapped[str] = mapped_column(String(32))
    entity_id: Mapped[str] = mapped_column(String(MAX_ID_LENGTH))
    operation: Mapped[str] = mapped_column(String(16))
    changed_at: Mapped[int] = mapped_column(BigInteger)
