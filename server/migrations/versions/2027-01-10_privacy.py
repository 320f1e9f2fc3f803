"""Privacy"""

import sqlalchemy as sa
from alembic import op

from nahbei.core import columns

revision = "privacy"
down_revision = "logbook"


def upgrade() -> None:
    op.create_table(
        "deletion_request",
        sa.Column("user_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("status", sa.String(40), nullable=False),
        sa.Column("requested_at", columns.Timestamp(), nullable=False),
        sa.Column("completed_at", columns.Timestamp(), nullable=True),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_deletion_request")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_table(
        "export_link",
        sa.Column("user_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("token_hash", columns.ExactString(length=64), nullable=False),
        sa.Column("expires_at", columns.Timestamp(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["user.id"], name=op.f("fk_export_link_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_export_link")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_export_link_token_hash")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_index(op.f("ix_export_link_expires_at"), "export_link", ["expires_at"], unique=False)
    op.create_table(
        "access_event",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("profile_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("kind", sa.String(40), nullable=False),
        sa.Column("member_id", sa.Uuid(native_uuid=False), nullable=True),
        sa.Column("provider_id", sa.Uuid(native_uuid=False), nullable=True),
        sa.Column("role", sa.String(40), nullable=True),
        sa.Column("occurred_at", columns.Timestamp(), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"], ["user.id"], name=op.f("fk_access_event_member_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["profile_id"],
            ["care_profile.id"],
            name=op.f("fk_access_event_profile_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["provider_id"],
            ["provider.id"],
            name=op.f("fk_access_event_provider_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_access_event")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_index(
        op.f("ix_access_event_member_id_occurred_at"),
        "access_event",
        ["member_id", "occurred_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_access_event_occurred_at"), "access_event", ["occurred_at"], unique=False
    )
    op.create_index(
        op.f("ix_access_event_profile_id_id"), "access_event", ["profile_id", "id"], unique=False
    )
    op.create_index(
        op.f("ix_access_event_provider_id"), "access_event", ["provider_id"], unique=False
    )
    op.add_column(
        "care_profile", sa.Column("deletion_requested_at", columns.Timestamp(), nullable=True)
    )
    op.add_column("job", sa.Column("retry_until", columns.Timestamp(), nullable=True))
