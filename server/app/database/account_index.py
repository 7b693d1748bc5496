"""The index that lists all of one account's rows in a large table.

Until the next ANALYZE, the planner takes a new account to have one row. It would then use a plain
index on `account_id` for lookups by id too, which makes a first backup take quadratic time. So
other indexes of these tables start with another column, and this one is partial. Its predicate
holds for every row, but only queries that use `is_account_row` state it.
"""

from typing import Any

from sqlalchemy import ColumnElement, Index, Table, and_, literal_column, text


def declare_account_index(positive_column_name: str, *, unique: bool = False) -> Index:
    return Index(
        None,
        "account_id",
        positive_column_name,
        unique=unique,
        postgresql_where=text(f"{positive_column_name} > 0"),
    )


def is_account_row(table: Table, account_id: Any) -> ColumnElement[bool]:
    [index] = (index for index in table.indexes if index.columns[0].name == "account_id")
    return and_(table.c.account_id == account_id, index.columns[1] > literal_column("0"))


def has_account_id(table: Table, account_id: Any) -> ColumnElement[bool]:
    """Compares in a way that no index can serve, for a lookup by a list of hashes or ids.

    A plan that was cached while the table was small would otherwise scan the whole primary key,
    whose second column is `account_id`.
    """
    return table.c.account_id.is_not_distinct_from(account_id)
