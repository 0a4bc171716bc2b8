"""Create sync, group, media and share tables"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "scopes",
        sa.Column("id", sa.String(length=100), nullable=False),
        sa.Column("kind", sa.String(length=16), nullable=False),
        sa.Column("owner_id", sa.String(length=36), nullable=False),
        sa.Column("epoch", sa.String(length=36), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_scopes_owner_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_scopes")),
    )
    op.create_index(op.f("ix_scopes_owner_id"), "scopes", ["owner_id"], unique=False)
    op.create_table(
        "change_events",
        sa.Column("id", sa.String(length=100), nullable=False),
        sa.Column("scope_id", sa.String(length=100), nullable=False),
        sa.Column("author_id", sa.String(length=36), nullable=False),
        sa.Column("entity", sa.String(length=32), nullable=False),
        sa.Column("entity_id", sa.String(length=100), nullable=False),
        sa.Column("operation", sa.String(length=16), nullable=False),
        sa.Column("changed_at", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["scope_id"], ["scopes.id"], name=op.f("fk_change_events_scope_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", "scope_id", name=op.f("pk_change_events")),
    )
    op.create_index(op.f("ix_change_events_scope_id"), "change_events", ["scope_id"], unique=False)
    op.create_table(
        "groups",
        sa.Column("id", sa.String(length=100), nullable=False),
        sa.Column("join_code", sa.String(length=12), nullable=True),
        sa.ForeignKeyConstraint(["id"], ["scopes.id"], name=op.f("fk_groups_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_groups")),
        sa.UniqueConstraint("join_code", name=op.f("uq_groups_join_code")),
    )
    op.create_table(
        "stored_files",
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.Column("owner_id", sa.String(length=36), nullable=False),
        sa.Column("scope_id", sa.String(length=100), nullable=True),
        sa.Column("md5", sa.String(length=32), nullable=False),
        sa.Column("byte_size", sa.BigInteger(), nullable=False),
        sa.Column("mime_type", sa.String(length=100), nullable=False),
        sa.Column("max_dimension", sa.Integer(), nullable=True),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_stored_files_owner_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["scope_id"], ["scopes.id"], name=op.f("fk_stored_files_scope_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stored_files")),
    )
    op.create_index(op.f("ix_stored_files_owner_id_byte_size"), "stored_files", ["owner_id", "byte_size"], unique=False)
    op.create_index(op.f("ix_stored_files_scope_id"), "stored_files", ["scope_id"], unique=False)
    op.create_table(
        "sync_rows",
        sa.Column("id", sa.String(length=100), nullable=False),
        sa.Column("entity", sa.String(length=32), nullable=False),
        sa.Column("scope_id", sa.String(length=100), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("author_id", sa.String(length=36), nullable=False),
        sa.Column("field_values", sa.JSON(), nullable=False),
        sa.Column("field_versions", sa.JSON(), nullable=False),
        sa.Column("name_stem_hash", sa.String(length=32), nullable=True),
        sa.Column("cloud_id", sa.String(length=36), nullable=True),
        sa.Column("edited_cloud_id", sa.String(length=36), nullable=True),
        sa.Column("delete_received_at", sa.BigInteger(), nullable=True),
        sa.Column("purged_at", sa.BigInteger(), nullable=True),
        sa.ForeignKeyConstraint(["scope_id"], ["scopes.id"], name=op.f("fk_sync_rows_scope_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", "entity", name=op.f("pk_sync_rows")),
    )
    op.create_index(
        "ix_sync_rows_missing_photos",
        "sync_rows",
        ["scope_id"],
        unique=False,
        postgresql_where=sa.text("entity = 'photo' AND cloud_id IS NULL AND delete_received_at IS NULL"),
        sqlite_where=sa.text("entity = 'photo' AND cloud_id IS NULL AND delete_received_at IS NULL"),
    )
    op.create_index(
        op.f("ix_sync_rows_scope_id_name_stem_hash"), "sync_rows", ["scope_id", "name_stem_hash"], unique=False
    )
    op.create_index(op.f("ix_sync_rows_scope_id_revision"), "sync_rows", ["scope_id", "revision"], unique=False)
    op.create_index(
        "ix_sync_rows_unpurged",
        "sync_rows",
        ["scope_id"],
        unique=False,
        postgresql_where=sa.text("delete_received_at IS NOT NULL AND purged_at IS NULL"),
        sqlite_where=sa.text("delete_received_at IS NOT NULL AND purged_at IS NULL"),
    )
    op.create_table(
        "memberships",
        sa.Column("group_id", sa.String(length=100), nullable=False),
        sa.Column("user_id", sa.String(length=36), nullable=False),
        sa.Column("joined_at", sa.BigInteger(), nullable=False),
        sa.Column("left_at", sa.BigInteger(), nullable=True),
        sa.Column("last_synced_at", sa.BigInteger(), nullable=True),
        sa.ForeignKeyConstraint(["group_id"], ["groups.id"], name=op.f("fk_memberships_group_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_memberships_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("group_id", "user_id", name=op.f("pk_memberships")),
    )
    op.create_index(op.f("ix_memberships_user_id"), "memberships", ["user_id"], unique=False)
    op.create_table(
        "share_links",
        sa.Column("owner_id", sa.String(length=36), nullable=False),
        sa.Column("id", sa.String(length=100), nullable=False),
        sa.Column("token", sa.String(length=64), nullable=False),
        sa.Column("file_id", sa.String(length=36), nullable=False),
        sa.Column("file_name", sa.String(length=255), nullable=False),
        sa.Column("expires_at", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["file_id"], ["stored_files.id"], name=op.f("fk_share_links_file_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_share_links_owner_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("owner_id", "id", name=op.f("pk_share_links")),
        sa.UniqueConstraint("token", name=op.f("uq_share_links_token")),
    )
    op.create_index(op.f("ix_share_links_file_id"), "share_links", ["file_id"], unique=False)


def downgrade() -> None:
    op.drop_table("share_links")
    op.drop_table("memberships")
    op.drop_table("sync_rows")
    op.drop_table("stored_files")
    op.drop_table("groups")
    op.drop_table("change_events")
    op.drop_table("scopes")
