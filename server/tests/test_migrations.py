"""Upgrades of a database that holds content from before loads were recorded."""

import json

import pytest
from alembic import command
from sqlalchemy import text

from dev.database import load_content
from nahbei.core.database import create_session
from nahbei.core.engine import create_database_engine
from nahbei.core.migrations import apply_migrations, open_alembic_config
from nahbei.guidance.models import HelpLine

SHIPPED_DESCRIPTION = {
    "de": "Rat vom Familienministerium für Angehörige, auch in einer Krise.",
    "en": "Advice for relatives from the family ministry, also in a crisis.",
}
EDITED_TEXT = {"de": "Geändert", "en": "Edited"}


@pytest.fixture
def old_engine(empty_database_url):
    engine = create_database_engine(empty_database_url)
    with open_alembic_config(engine) as config:
        command.upgrade(config, "privacy")
    yield engine
    engine.dispose()


def upgrade_help_line(engine, *, description):
    """Store the help line with `description` and an edited name, upgrade, and return the row."""
    with create_session(engine) as session, session.begin():
        fields = {"code": "care_phone", "group": "advice", "position": 1, "phone_number": "030"}
        session.add(HelpLine(**fields, name=EDITED_TEXT, description=description))
    apply_migrations(engine)
    load_content(engine)
    with create_session(engine) as session:
        return session.get_one(HelpLine, "care_phone")


def test_upgrade_replaces_only_the_unedited_column(old_engine):
    row = upgrade_help_line(old_engine, description=SHIPPED_DESCRIPTION)

    assert row.description != SHIPPED_DESCRIPTION
    assert row.name == EDITED_TEXT


def test_upgrade_keeps_an_edit_that_the_release_has_changed_too(old_engine):
    assert upgrade_help_line(old_engine, description=EDITED_TEXT).description == EDITED_TEXT


def test_upgrade_resumes_once_a_refused_row_is_corrected(old_engine, engine):
    with old_engine.begin() as connection:
        copy_statement = f"INSERT INTO benefit SELECT * FROM `{engine.url.database}`.benefit"
        connection.execute(text(copy_statement))
        connection.execute(text("UPDATE benefit SET name = :name"), {"name": '{"de": "Geld"}'})
    with pytest.raises(SystemExit, match="benefit that fail name_has_de_and_en"):
        apply_migrations(old_engine)

    with old_engine.begin() as connection:
        connection.execute(
            text("UPDATE benefit SET name = :name"), {"name": json.dumps(EDITED_TEXT)}
        )

    apply_migrations(old_engine)
