"""Content baseline

Content that was loaded before `loaded_content_key` existed would count as edited, and never be
updated. The JSON file holds the hash that each column had then, if a release has changed it since.
"""

import json
from pathlib import Path

import sqlalchemy as sa
from alembic import op

revision = "content_baseline"
down_revision = "content_column_hashes"

# It equals no hash, so the loader keeps the stored value.
UNKNOWN_HASH = ""

records = sa.table(
    "loaded_content_key",
    sa.column("table_name"),
    sa.column("row_key"),
    sa.column("column_hashes", sa.JSON()),
)


def upgrade() -> None:
    connection = op.get_bind()
    baseline = json.loads(Path(__file__).with_suffix(".json").read_text())
    recorded_table_names = set(connection.scalars(sa.select(records.c.table_name)))
    for table_name, hashes_by_key in baseline.items():
        stored_rows = connection.exec_driver_sql(f"SELECT * FROM {table_name} LIMIT 1")
        unknown_hashes = dict.fromkeys(stored_rows.keys(), UNKNOWN_HASH)
        if stored_rows.first() is None or table_name in recorded_table_names:
            continue
        op.bulk_insert(
            records,
            [
                {"table_name": table_name, "row_key": key, "column_hashes": unknown_hashes | hashes}
                for key, hashes in hashes_by_key.items()
            ],
        )
