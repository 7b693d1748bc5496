"""Statements over many rows that send one array per column, so their text never varies."""

from collections.abc import Iterable, Mapping, Sequence
from functools import cache
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Insert,
    Select,
    Table,
    Update,
    any_,
    bindparam,
    func,
    literal,
    select,
    update,
)
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlmodel import SQLModel

RowValues = Mapping[str, Any]


def get_table(model: type[SQLModel]) -> Table:
    return SQLModel.metadata.tables[str(model.__tablename__)]


def is_in(column: Any, values: Iterable[Any]) -> ColumnElement[bool]:
    condition: ColumnElement[bool] = column == any_(literal(list(values), ARRAY(column.type)))
    return condition


def is_in_parameter(column: Any, parameter_name: str) -> ColumnElement[bool]:
    """Like `is_in`, for a statement that is built once."""
    parameter = bindparam(parameter_name, type_=ARRAY(column.type))
    condition: ColumnElement[bool] = column == any_(parameter)
    return condition


def to_array_parameters(rows: Sequence[RowValues]) -> dict[str, Any]:
    return {f"{name}_array": [row[name] for row in rows] for name in rows[0]}


def select_array_parameters(table: Table, names: tuple[str, ...]) -> Select[*tuple[Any, ...]]:
    arrays = {
        name: bindparam(f"{name}_array", type_=ARRAY(table.c[name].type, dimensions=1))
        for name in names
    }
    return select(*(func.unnest(array).label(name) for name, array in arrays.items()))


@cache
def build_upsert(table: Table, names: tuple[str, ...]) -> Insert:
    statement = insert(table).from_select(names, select_array_parameters(table, names))
    new_values = {name: statement.excluded[name] for name in names if not table.c[name].primary_key}
    if not new_values:
        return statement.on_conflict_do_nothing()
    return statement.on_conflict_do_update(constraint=table.primary_key, set_=new_values)


@cache
def build_update(table: Table, names: tuple[str, ...]) -> Update:
    values = select_array_parameters(table, names).subquery()
    # With a constant account id and stale statistics, the planner scans the arrays once per row.
    return (
        update(table)
        .where(*(column == values.c[column.name] for column in table.primary_key))
        .values({name: values.c[name] for name in names if not table.c[name].primary_key})
    )


async def upsert_rows(
    session: AsyncSession, model: type[SQLModel], rows: Sequence[RowValues]
) -> None:
    if rows:
        statement = build_upsert(get_table(model), tuple(rows[0]))
        await session.execute(statement, to_array_parameters(rows))


async def update_rows(
    session: AsyncSession, model: type[SQLModel], rows: Sequence[RowValues]
) -> None:
    """Each row holds its primary key and the columns to set."""
    if rows:
        statement = build_update(get_table(model), tuple(rows[0]))
        await session.execute(statement, to_array_parameters(rows))
