"""Re-encrypts stored values with the active key, while the API keeps running."""

from typing import Any

import sqlalchemy as sa
import typer
from sqlmodel import SQLModel

from nahbei.core.columns import EncryptedColumn
from nahbei.core.commands import connect_database, load_settings
from nahbei.core.encryption import get_key_id, get_keyring
from nahbei.core.engine import enable_encryption
from nahbei.core.settings import Settings

BATCH_SIZE = 500


def rotate_key() -> None:
    """Re-encrypt every value that is not under ENCRYPTION_KEY_ID. It can be stopped and rerun."""
    settings = load_settings(Settings)
    engine = enable_encryption(connect_database(), settings)
    try:
        value_count = sum(reencrypt_column(engine, column) for column in list_encrypted_columns())
    except LookupError as error:
        raise SystemExit(str(error)) from None
    typer.echo(f"Re-encrypted {value_count} values with key {settings.encryption_key_id}.")


def list_encrypted_columns() -> list[sa.Column[Any]]:
    columns = [column for table in SQLModel.metadata.sorted_tables for column in table.columns]
    return [column for column in columns if isinstance(column.type, EncryptedColumn)]


def reencrypt_column(engine: sa.Engine, column: sa.Column[Any]) -> int:
    """Return the count of rewritten values. Each row is locked only for its own update."""
    keyring = get_keyring(engine.dialect)
    stored_column = sa.type_coerce(column, sa.LargeBinary)
    key_columns = sa.tuple_(*column.table.primary_key)
    statement = sa.select(stored_column, *column.table.primary_key).where(column.is_not(None))
    statement = statement.order_by(*column.table.primary_key).limit(BATCH_SIZE)
    value_count = 0
    with engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        rows = connection.execute(statement).all()
        while rows:
            for stored_value, *key in rows:
                if get_key_id(stored_value) == keyring.active_key_id:
                    continue
                new_value = keyring.encrypt(keyring.decrypt(stored_value))
                # Comparing the old value leaves a row alone that a request has changed meanwhile.
                value_count += connection.execute(
                    sa.update(column.table)
                    .where(key_columns == tuple(key), stored_column == stored_value)
                    .values({column: sa.type_coerce(new_value, sa.LargeBinary)})
                ).rowcount
            rows = connection.execute(statement.where(key_columns > tuple(rows[-1][1:]))).all()
    return value_count
