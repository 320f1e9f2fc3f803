"""Letters"""

import sqlalchemy as sa
from alembic import op

from nahbei.core import columns

revision = "letters"
down_revision = "benefits"


def upgrade() -> None:
    op.create_table(
        "letter_type",
        sa.Column("code", sa.String(80), nullable=False),
        sa.Column("definition", sa.JSON(), nullable=False),
        sa.PrimaryKeyConstraint("code", name=op.f("pk_letter_type")),
        comment="Questions, guidance and template of each letter.",
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_table(
        "letter",
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("profile_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("letter_type", sa.String(80), nullable=False),
        sa.Column("values", columns.EncryptedJson(), nullable=False),
        sa.Column("document", columns.EncryptedJson(), nullable=False),
        sa.Column("has_health_details", sa.Boolean(), nullable=False),
        sa.Column("arrive_by", sa.Date(), nullable=True),
        sa.Column("sent_on", sa.Date(), nullable=True),
        sa.Column("created_at", columns.Timestamp(), nullable=False),
        sa.Column("updated_at", columns.Timestamp(), nullable=False),
        sa.ForeignKeyConstraint(
            ["profile_id"],
            ["care_profile.id"],
            name=op.f("fk_letter_profile_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_letter")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    op.create_index(op.f("ix_letter_profile_id"), "letter", ["profile_id"], unique=False)
    op.create_table(
        "letter_details",
        sa.Column("profile_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("values", columns.EncryptedJson(), nullable=False),
        sa.ForeignKeyConstraint(
            ["profile_id"],
            ["care_profile.id"],
            name=op.f("fk_letter_details_profile_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("profile_id", name=op.f("pk_letter_details")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
