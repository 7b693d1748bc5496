"""Column declarations that the models share."""

from typing import Any

from sqlalchemy import BigInteger, DateTime, ForeignKeyConstraint, Text
from sqlmodel import Field, SQLModel

SQLModel.metadata.naming_convention = {
    "pk": "%(table_name)s_pkey",
    "fk": "%(table_name)s_%(column_0_N_name)s_fkey",
    "uq": "%(table_name)s_%(column_0_N_name)s_key",
    "ix": "%(table_name)s_%(column_0_N_name)s_idx",
}


def declare_timestamp(**options: Any) -> Any:
    return Field(sa_type=DateTime(timezone=True), **options)


def declare_big_integer(**options: Any) -> Any:
    return Field(sa_type=BigInteger, **options)


def declare_enum(**options: Any) -> Any:
    """Stores the member's value as text, so that a new member needs no migration."""
    return Field(sa_type=Text, **options)


def declare_account_id(**options: Any) -> Any:
    return Field(foreign_key="accounts.id", ondelete="CASCADE", **options)


def declare_reference(
    column_name: str, table_name: str, ondelete: str | None = None
) -> ForeignKeyConstraint:
    """Client-generated ids are unique per account, so a reference includes the account id."""
    return ForeignKeyConstraint(
        ["account_id", column_name],
        [f"{table_name}.account_id", f"{table_name}.id"],
        ondelete=ondelete,
    )
