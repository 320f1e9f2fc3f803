"""Needs a DATABASE_URL whose user may create users and roles."""

import secrets

import pytest
from sqlalchemy import NullPool, create_engine
from sqlalchemy.exc import OperationalError
from sqlmodel import SQLModel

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


def test_editor_changes_content(editor_connection):
    assert editor_connection.exec_driver_sql("UPDATE article SET position = 99").rowcount > 0
