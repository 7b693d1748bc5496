"""Serializes rows in PostgreSQL by concatenation, which is much cheaper than its JSON functions.

Nothing is escaped. Every string must be a UUID, an enum member, a time, or hex or Base64 text
that the request's schema has validated.
"""

from collections.abc import Mapping
from types import NoneType
from typing import Any, get_args

from pydantic.fields import FieldInfo
from sqlalchemy import Boolean, ColumnElement, DateTime, Integer, Text, cast, func, literal_column

from app.wire import WireModel

ISO_8601_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.US"Z"'


def to_sql_constant(text: str) -> ColumnElement[str]:
    """For text without an apostrophe. A bound parameter would be processed on every execution."""
    return literal_column(f"'{text}'", Text)


QUOTE = to_sql_constant('"')


def format_value(column: ColumnElement[Any], field: FieldInfo) -> tuple[ColumnElement[Any], str]:
    """Returns the value's text, and the quotation mark that it still needs, if any."""
    if isinstance(column.type, Boolean):
        return cast(column, Text), ""
    if isinstance(column.type, Integer):
        return column, ""
    if isinstance(column.type, DateTime):
        utc_time = func.timezone(to_sql_constant("UTC"), column)
        column = func.to_char(utc_time, to_sql_constant(ISO_8601_FORMAT))
    if NoneType in get_args(field.annotation):
        return func.coalesce(QUOTE + cast(column, Text) + QUOTE, to_sql_constant("null")), ""
    return column, '"'


def format_json_object(
    schema: type[WireModel], columns: Mapping[str, ColumnElement[Any]]
) -> ColumnElement[bytes]:
    """Returns UTF-8. `columns` has an entry for each field of `schema`."""
    arguments = []
    prefix, quote = "{", ""
    for name, field in schema.model_fields.items():
        value, quote = format_value(columns[name], field)
        arguments += [to_sql_constant(f'{prefix}"{field.alias}":{quote}'), value]
        prefix = f"{quote},"
    return func.textsend(func.concat(*arguments, to_sql_constant(quote + "}")))
