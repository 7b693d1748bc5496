"""Statements over many rows that send one array per column, so their text never varies."""

from collections.abc import Iterable, Mapping, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Table, any_, func, literal, select, update
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlmodel import SQLModel

RowValues = Mapping[str, Any]


def get_table(model: type[SQLModel]) -> Table:
    return SQLModel.metadata.tables[str(model.__tablename__)]


def is_in(column: Any, values: Iterable[Any]) -> ColumnElement[bool]:
    condition: ColumnElement[bool] = column == any_(literal(list(values), ARRAY(column.type)))
    return condition


def select_values(table: Table, rows: Sequence[RowValues]) -> Select[*tuple[Any, ...]]:
    arrays = {
        name: literal([row[name] for row in rows], ARRAY(table.c[name].type, dimensions=1))
        for name in rows[0]
    }
    return select(*(func.unnest(array).label(name) for name, array in arrays.items()))


async def upsert_rows(
    session: AsyncSession, model: type[SQLModel], rows: Sequence[RowValues]
) -> None:
    if not rows:
        return
    table = get_table(model)
    statement = insert(table).from_select(list(rows[0]), select_values(table, rows))
    new_values = {
        name: statement.excluded[name] for name in rows[0] if not table.c[name].primary_key
    }
    await session.execute(
        statement.on_conflict_do_update(constraint=table.primary_key, set_=new_values)
    )


async def update_rows(
    session: AsyncSession, model: type[SQLModel], account_id: UUID, rows: Sequence[RowValues]
) -> None:
    """Sets the given columns of the account's rows, matched by `id`."""
    if not rows:
        return
    table = get_table(model)
    values = select_values(table, rows).subquery()
    await session.execute(
        update(table)
        .where(table.c.account_id == account_id, table.c.id == values.c.id)
        .values({name: values.c[name] for name in rows[0] if name != "id"})
    )
