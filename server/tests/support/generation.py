"""Draws values for the subset of JSON Schema that the OpenAPI document uses."""

import copy
from typing import Any

from hypothesis import strategies as st

from tests.support.bodies import Json
from tests.support.operations import DOCUMENT

BROKEN_VALUES = st.one_of(
    st.sampled_from([None, True, -1, 0, 2**31, 2**63, 10**30, 0.5, "", "\x00", "\ud800", [], {}]),
    st.just("A" * 20_000),
    st.text(max_size=20),
)


class RequestGenerator:
    def __init__(self, data: st.DataObject, known_values: dict[str, list[Any]]) -> None:
        self._draw = data.draw
        self._known_values = known_values

    def draw_value(self, schema: Json, name: str = "") -> Any:
        if "$ref" in schema:
            schema = DOCUMENT["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
        if "anyOf" in schema:
            return self.draw_value(self._draw(st.sampled_from(schema["anyOf"])), name)
        if "enum" in schema or "const" in schema:
            return self._draw(st.sampled_from(schema.get("enum") or [schema["const"]]))
        match schema["type"]:
            case "object":
                return {
                    field_name: self.draw_value(field_schema, field_name)
                    for field_name, field_schema in schema["properties"].items()
                    if field_name in schema.get("required", []) or self._draw_chance(2)
                }
            case "array":
                length = self._draw(st.integers(schema.get("minItems", 0), 3))
                return [self.draw_value(schema["items"], name) for _ in range(length)]
            case "string":
                return self._draw_string(schema, name)
            case "integer":
                minimum = int(schema.get("minimum", 0))
                maximum = int(schema.get("maximum") or schema["exclusiveMaximum"] - 1)
                return self._draw(st.integers(minimum, minimum + 1) | st.integers(minimum, maximum))
            case "boolean":
                return self._draw(st.booleans())
            case _:
                return None

    def draw_bytes(self) -> bytes:
        return self._draw(st.binary(max_size=6))

    def draw_range_header(self) -> dict[str, str]:
        ranges = st.from_regex(r"bytes=[0-9]{0,3}-[0-9,x-]{0,3}", fullmatch=True)
        return {"Range": self._draw(ranges)} if self._draw_chance(2) else {}

    def maybe_break(self, value: Any) -> Any:
        """Returns `value`, or one time in three a copy with one of its members replaced."""
        return self._break(value) if self._draw_chance(3) else value

    def maybe_break_bytes(self, data: bytes) -> bytes:
        if not self._draw_chance(4):
            return data
        start = self._draw(st.integers(0, len(data)))
        end = self._draw(st.integers(start, len(data)))
        return data[:start] + self.draw_bytes() + data[end:]

    def _draw_chance(self, denominator: int) -> bool:
        return self._draw(st.integers(1, denominator)) == denominator

    def _draw_string(self, schema: Json, name: str) -> str:
        if name in self._known_values and not self._draw_chance(3):
            values = self._known_values[name]
            return values[self._draw(st.integers(0, len(values) - 1))]
        if schema.get("format") == "uuid":
            return str(self._draw(st.uuids()))
        if "pattern" in schema:
            return self._draw(st.from_regex(schema["pattern"], fullmatch=True))
        return self._draw(st.text(min_size=schema.get("minLength", 0)))

    def _break(self, value: Any) -> Any:
        if not value or not isinstance(value, dict | list) or self._draw_chance(5):
            return self._draw(BROKEN_VALUES)
        key = self._draw(
            st.sampled_from(list(value) if isinstance(value, dict) else range(len(value)))
        )
        broken_value = copy.copy(value)
        broken_value[key] = self._break(value[key])
        return broken_value
