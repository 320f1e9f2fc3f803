"""The base class of database models, and the key fields that all of them use."""

from typing import Any, Literal
from uuid import uuid4

from pydantic.alias_generators import to_snake
from sqlalchemy.orm import declared_attr
from sqlalchemy.schema import SchemaItem
from sqlmodel import Field, SQLModel

from nahbei.core.columns import UUID_TYPE

SQLModel.metadata.naming_convention = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
}


def create_table_args(*items: SchemaItem, comment: str | None = None) -> tuple[object, ...]:
    """Return `__table_args__` with the indexes and constraints `items`, in utf8mb4."""
    options = {
        "mysql_charset": "utf8mb4",
        "mysql_collate": "utf8mb4_unicode_ci",
        "comment": comment,
    }
    return (*items, options)


class TableModel(SQLModel):
    """A model whose table is named after the class: `CareProfile` is `care_profile`."""

    __table_args__ = create_table_args()

    @declared_attr.directive
    @classmethod
    def __tablename__(cls) -> str:
        return to_snake(cls.__name__)


def create_id_field() -> Any:
    """Return a UUID primary key with a random default."""
    return Field(default_factory=uuid4, primary_key=True, sa_type=UUID_TYPE)


def create_foreign_key_field(
    target: str, *, ondelete: Literal["CASCADE", "SET NULL", "RESTRICT"] = "CASCADE", **options: Any
) -> Any:
    """Return a reference to the UUID column `target`. `options` are passed to `Field`."""
    return Field(foreign_key=target, ondelete=ondelete, sa_type=UUID_TYPE, **options)
