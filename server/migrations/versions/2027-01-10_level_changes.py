"""Pending level changes and outdated letters"""

import sqlalchemy as sa
from alembic import op

revision = "level_changes"
down_revision = "content_safeguards"


def upgrade() -> None:
    op.add_column(
        "care_application", sa.Column("is_level_start_pending", sa.Boolean(), nullable=False)
    )
    op.add_column(
        "care_application", sa.Column("is_level_end_pending", sa.Boolean(), nullable=False)
    )
    op.create_index(
        op.f("ix_care_application_is_level_end_pending"),
        "care_application",
        ["is_level_end_pending"],
        unique=False,
    )
    op.create_index(
        op.f("ix_care_application_is_level_start_pending"),
        "care_application",
        ["is_level_start_pending"],
        unique=False,
    )
    op.execute("UPDATE care_application SET is_level_end_pending = level_ends_on IS NOT NULL")
    op.add_column("letter", sa.Column("is_outdated", sa.Boolean(), nullable=False))
