"""Needs a DATABASE_URL whose user may create users and roles."""

import re
import secrets
from datetime import date

import pytest
from sqlalchemy import NullPool, create_engine, text
from sqlalchemy.exc import OperationalError
from sqlmodel import SQLModel

from nahbei.benefits.catalogue import read_catalogue
from nahbei.core.settings import SERVER_DIRECTORY
from nahbei.features import find_content_problems
from nahbei.legal_parameters.service import get_legal_parameters
from nahbei.privacy.editor_role import CONTENT_TABLE_NAMES, build_role_statements


@pytest.fixture
def editor_connection(engine):
    name, password = f"nahbei_test_{secrets.token_hex(4)}", secrets.token_hex(16)
    role = f"{name}_role"
    with engine.connect() as admin:
        host = admin.exec_driver_sql("SELECT SUBSTRING_INDEX(USER(), '@', -1)").scalar()
        account = f"'{name}'@'{host}'"
        try:
            for statement in build_role_statements(role=role, database=engine.url.database):
                admin.exec_driver_sql(statement)
            admin.exec_driver_sql(f"CREATE USER {account} IDENTIFIED BY '{password}'")
            admin.exec_driver_sql(f"GRANT {role} TO {account}")
            url = engine.url.set(username=name, password=password, database="")
            with create_engine(url, poolclass=NullPool).connect() as connection:
                connection.exec_driver_sql(f"SET ROLE {role}")
                connection.exec_driver_sql(f"USE `{engine.url.database}`")
                yield connection
        finally:
            admin.exec_driver_sql(f"DROP USER IF EXISTS {account}")
            admin.exec_driver_sql(f"DROP ROLE IF EXISTS {role}")


def test_editor_reads_content_tables_only(editor_connection):
    def is_readable(table_name):
        try:
            editor_connection.exec_driver_sql(f"SELECT * FROM `{table_name}` LIMIT 1")
        except OperationalError:
            return False
        return True

    assert set(filter(is_readable, SQLModel.metadata.tables)) == set(CONTENT_TABLE_NAMES)


def test_editor_can_run_the_documented_statements(editor_connection, session):
    manual = (SERVER_DIRECTORY.parent / "docs" / "content.md").read_text(encoding="utf-8")
    instructions = manual.partition("## Next year's amounts")[2]

    for script in re.findall(r"```sql\n(.*?);\n```", instructions, re.DOTALL):
        for statement in script.split(";\n"):
            editor_connection.execute(text(statement.replace(":", r"\:")))
    editor_connection.commit()

    allowances = [row for row in read_catalogue(session).benefits if row.code == "care_allowance"]
    objection_row = get_legal_parameters(session).get_row("objection_months", on=date(2029, 1, 1))
    assert allowances[-1].valid_from == objection_row.valid_from == date(2029, 1, 1)
    # The example is shorter than a real article, and nothing else is wrong with it.
    problems = find_content_problems(session, today=date(2027, 1, 10))
    assert {re.sub(r"the .. body has \d+ words.*", "too short", line) for line in problems} == {
        "article 'hot-days': too short"
    }
