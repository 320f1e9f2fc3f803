"""Assessments"""

import sqlalchemy as sa
from alembic import op

from nahbei.core import columns

revision = "assessments"
down_revision = "letters"


def upgrade() -> None:
    op.create_table(
        "assessment_criterion",
        sa.Column("number", sa.String(8), nullable=False),
        sa.Column("definition", sa.JSON(), nullable=False),
        sa.PrimaryKeyConstraint("number", name=op.f("pk_assessment_criterion")),
        comment="A criterion's question, answers, examples and points. 4.10 belongs to module 4.",
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_table(
        "assessment_module",
        sa.Column("number", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("definition", sa.JSON(), nullable=False),
        sa.PrimaryKeyConstraint("number", name=op.f("pk_assessment_module")),
        comment="The six modules of the assessment instrument.",
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_table(
        "assessment_rule_set",
        sa.Column("code", sa.String(40), nullable=False),
        sa.Column(
            "valid_from",
            sa.Date(),
            nullable=True,
            comment="First valid day. NULL covers all earlier applications.",
        ),
        sa.Column(
            "valid_to",
            sa.Date(),
            nullable=True,
            comment="First day that is no longer valid. NULL is open-ended.",
        ),
        sa.Column("source", sa.String(255), nullable=False),
        sa.Column("reviewed_on", sa.Date(), nullable=False),
        sa.Column(
            "minimum_age", sa.Integer(), nullable=False, comment="Younger children get no estimate."
        ),
        sa.Column("care_level_thresholds", sa.JSON(), nullable=False),
        sa.Column("module_scales", sa.JSON(), nullable=False),
        sa.Column("frequency_scales", sa.JSON(), nullable=False),
        sa.PrimaryKeyConstraint("code", name=op.f("pk_assessment_rule_set")),
        comment="Point tables of the care levels. The date of an application selects one row.",
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_table(
        "assessment",
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("profile_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("source", sa.String(40), nullable=False),
        sa.Column("application_id", sa.Uuid(native_uuid=False), nullable=True),
        sa.Column("content", columns.EncryptedJson(), nullable=False),
        sa.Column("created_at", columns.Timestamp(), nullable=False),
        sa.ForeignKeyConstraint(
            ["application_id"],
            ["care_application.id"],
            name=op.f("fk_assessment_application_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["profile_id"],
            ["care_profile.id"],
            name=op.f("fk_assessment_profile_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_assessment")),
        sa.UniqueConstraint("application_id", name=op.f("uq_assessment_application_id")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_index(op.f("ix_assessment_profile_id"), "assessment", ["profile_id"], unique=False)
