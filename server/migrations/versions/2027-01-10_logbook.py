"""Logbook"""

import sqlalchemy as sa
from alembic import op

from nahbei.core import columns

revision = "logbook"
down_revision = "bookings"


def upgrade() -> None:
    op.create_table(
        "mutation_receipt",
        sa.Column("user_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("mutation_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("error_code", sa.String(80), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["user.id"], name=op.f("fk_mutation_receipt_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "mutation_id", name=op.f("pk_mutation_receipt")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_table(
        "log_entry",
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("profile_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("author_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("type", sa.String(40), nullable=False),
        sa.Column("occurred_at", columns.Timestamp(), nullable=False),
        sa.Column("text", columns.EncryptedText(), nullable=False),
        sa.Column("mood", columns.EncryptedJson(), nullable=True),
        sa.Column("health_kind", sa.String(40), nullable=True),
        sa.Column("health_value", columns.EncryptedText(), nullable=True),
        sa.Column("visitor", columns.EncryptedText(), nullable=True),
        sa.Column("due_at", columns.Timestamp(), nullable=True),
        sa.Column("assignee_id", sa.Uuid(native_uuid=False), nullable=True),
        sa.Column("criterion_number", columns.EncryptedText(), nullable=True),
        sa.Column("visibility", sa.String(40), nullable=False),
        sa.Column("done", sa.Boolean(), nullable=False),
        sa.Column("done_changed_at", columns.Timestamp(), nullable=True),
        sa.Column("done_changed_by_id", sa.Uuid(native_uuid=False), nullable=True),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.Column("is_conflict_note", sa.Boolean(), nullable=False),
        sa.Column("version", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("updated_at", columns.Timestamp(), nullable=False),
        sa.Column("updated_by_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("created_sequence", sa.BigInteger(), nullable=False),
        sa.Column("sync_sequence", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["assignee_id"], ["user.id"], name=op.f("fk_log_entry_assignee_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["author_id"], ["user.id"], name=op.f("fk_log_entry_author_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["done_changed_by_id"],
            ["user.id"],
            name=op.f("fk_log_entry_done_changed_by_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["profile_id"],
            ["care_profile.id"],
            name=op.f("fk_log_entry_profile_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["updated_by_id"],
            ["user.id"],
            name=op.f("fk_log_entry_updated_by_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_log_entry")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_index(op.f("ix_log_entry_assignee_id"), "log_entry", ["assignee_id"], unique=False)
    op.create_index(op.f("ix_log_entry_author_id"), "log_entry", ["author_id"], unique=False)
    op.create_index(
        op.f("ix_log_entry_done_changed_by_id"), "log_entry", ["done_changed_by_id"], unique=False
    )
    op.create_index(
        op.f("ix_log_entry_profile_id_occurred_at"),
        "log_entry",
        ["profile_id", "occurred_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_log_entry_profile_id_sync_sequence"),
        "log_entry",
        ["profile_id", "sync_sequence"],
        unique=False,
    )
    op.create_index(
        op.f("ix_log_entry_updated_by_id"), "log_entry", ["updated_by_id"], unique=False
    )
