"""Content column hashes"""

import sqlalchemy as sa
from alembic import op

revision = "content_column_hashes"
down_revision = "level_changes"


def upgrade() -> None:
    op.add_column(
        "loaded_content_key", sa.Column("column_hashes", sa.JSON(none_as_null=True), nullable=True)
    )
