"""Invite verification"""

import sqlalchemy as sa
from alembic import op

revision = "invite_verification"
down_revision = "privacy"


def upgrade() -> None:
    op.add_column(
        "circle_member",
        sa.Column(
            "requires_verified_email", sa.Boolean(), nullable=False, server_default=sa.false()
        ),
    )
