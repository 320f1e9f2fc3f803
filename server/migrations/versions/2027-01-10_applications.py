"""Applications"""

import sqlalchemy as sa
from alembic import op

from nahbei.core import columns

revision = "applications"
down_revision = "accounts_and_profiles"


def upgrade() -> None:
    op.create_table(
        "advice_visit_status",
        sa.Column("profile_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("last_visit_on", sa.Date(), nullable=True),
        sa.Column("receives_care_allowance", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["profile_id"],
            ["care_profile.id"],
            name=op.f("fk_advice_visit_status_profile_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("profile_id", name=op.f("pk_advice_visit_status")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_table(
        "care_application",
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("profile_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("kind", sa.String(40), nullable=False),
        sa.Column("previous_care_level", sa.Integer(), nullable=False),
        sa.Column("sent_on", sa.Date(), nullable=True),
        sa.Column("received_on", sa.Date(), nullable=True),
        sa.Column("need_started_on", sa.Date(), nullable=True),
        sa.Column("is_urgent", sa.Boolean(), nullable=False),
        sa.Column("short_limit_reason", columns.EncryptedText(), nullable=False),
        sa.Column("visit_on", sa.Date(), nullable=True),
        sa.Column("notice_on", sa.Date(), nullable=True),
        sa.Column("notice_received_on", sa.Date(), nullable=True),
        sa.Column("has_remedy_instruction", sa.Boolean(), nullable=False),
        sa.Column("decided_care_level", sa.Integer(), nullable=True),
        sa.Column("decided_points", sa.Double(), nullable=True),
        sa.Column("level_starts_on", sa.Date(), nullable=True),
        sa.Column("level_ends_on", sa.Date(), nullable=True),
        sa.Column("objection_sent_on", sa.Date(), nullable=True),
        sa.Column("objection_reasons_sent_on", sa.Date(), nullable=True),
        sa.Column("answer_on", sa.Date(), nullable=True),
        sa.Column("answered_care_level", sa.Integer(), nullable=True),
        sa.Column("is_accepted", sa.Boolean(), nullable=False),
        sa.Column("created_at", columns.Timestamp(), nullable=False),
        sa.ForeignKeyConstraint(
            ["profile_id"],
            ["care_profile.id"],
            name=op.f("fk_care_application_profile_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_care_application")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_index(
        op.f("ix_care_application_profile_id"), "care_application", ["profile_id"], unique=False
    )
