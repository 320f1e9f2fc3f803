"""The database role of the content editors, which reaches no personal table."""

import typer
from sqlalchemy import make_url

from nahbei.core.commands import load_settings
from nahbei.core.settings import DatabaseSettings

CONTENT_TABLE_NAMES = (
    "article",
    "assessment_criterion",
    "assessment_module",
    "assessment_rule_set",
    "benefit",
    "benefit_rate",
    "checklist_template",
    "glossary_term",
    "help_line",
    "legal_parameter",
    "letter_type",
    "offer",
    "postcode_centroid",
    "provider",
)


def print_editor_role(role: str = "nahbei_content_editor") -> None:
    """Print the SQL that creates the content editors' role, for an administrator to run."""
    database = str(make_url(load_settings(DatabaseSettings).database_url).database)
    for statement in build_role_statements(role=role, database=database):
        typer.echo(f"{statement};")


def build_role_statements(*, role: str, database: str) -> list[str]:
    role, database = _quote_identifier(role), _quote_identifier(database)
    grants = [
        f"GRANT SELECT, INSERT, UPDATE, DELETE ON {database}.`{table_name}` TO {role}"
        for table_name in CONTENT_TABLE_NAMES
    ]
    return [
        f"CREATE ROLE IF NOT EXISTS {role}",
        # Editors copy a row through a temporary table (docs/content.md).
        f"GRANT CREATE TEMPORARY TABLES ON {database}.* TO {role}",
        *grants,
    ]


def _quote_identifier(name: str) -> str:
    return "`" + name.replace("`", "``") + "`"
