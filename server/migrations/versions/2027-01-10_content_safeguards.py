"""Content safeguards"""

import sqlalchemy as sa
from alembic import op

revision = "content_safeguards"
down_revision = "invite_verification"

TEXT_PATHS = {
    "name": "$",
    "summary": "$",
    "description": "$",
    "conditions": "$",
    "change_note": "$",
    "open_question": "$",
    "how_to": "$[0]",
}
AMOUNT_TABLE_NAMES = ("benefit", "benefit_rate")
CHECKS = [
    *((name, "amount_is_in_cents", "amount_cents >= 1000") for name in AMOUNT_TABLE_NAMES),
    *((name, "id_is_uuid", "LENGTH(id) = 32") for name in ("article", "benefit")),
    *(
        (
            "benefit",
            f"{column_name}_has_de_and_en",
            f"{column_name} IS NULL OR (JSON_EXTRACT({column_name}, '{path}.de') IS NOT NULL"
            f" AND JSON_EXTRACT({column_name}, '{path}.en') IS NOT NULL)",
        )
        for column_name, path in TEXT_PATHS.items()
    ),
]


def upgrade() -> None:
    # MySQL cannot roll back a schema change, so a refused row must be found before the first one.
    for table_name, name, condition in CHECKS:
        query = f"SELECT * FROM {table_name} WHERE NOT ({condition})"
        if op.get_bind().exec_driver_sql(query).first():
            raise SystemExit(f"Correct the rows of {table_name} that fail {name}: {query}")

    op.create_table(
        "loaded_content_key",
        sa.Column("table_name", sa.String(64), nullable=False),
        sa.Column("row_key", sa.String(255), nullable=False),
        sa.PrimaryKeyConstraint("table_name", "row_key", name=op.f("pk_loaded_content_key")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_ci",
    )
    for table_name, name, condition in CHECKS:
        op.create_check_constraint(op.f(f"ck_{table_name}_{name}"), table_name, condition)
    for table_name in AMOUNT_TABLE_NAMES:
        op.drop_constraint(op.f(f"ck_{table_name}_amount_cents"), table_name, type_="check")
