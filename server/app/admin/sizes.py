import re
from argparse import ArgumentTypeError

from pydantic import ByteSize, TypeAdapter

from app.wire import MAX_SAFE_INTEGER

# pydantic alone ignores what follows a prefix that it understands, so it reads "1,5TB" as 1.
SIZE_PATTERN = re.compile(r"\s*[0-9]+(\.[0-9]+)?\s*([kmgtp]i?b|b)?\s*", re.IGNORECASE)


def parse_size(text: str) -> int:
    """Accepts bytes, or a number with a unit such as `500GB` or `1.5 TiB`."""
    if not SIZE_PATTERN.fullmatch(text):
        raise ArgumentTypeError(f"{text!r} is not a size such as 500GB or 1.5TiB")
    size = int(TypeAdapter(ByteSize).validate_python(text))
    if size > MAX_SAFE_INTEGER:
        raise ArgumentTypeError(f"{text!r} exceeds the maximum of 9PB")
    return size


def format_size(size: int) -> str:
    return ByteSize(size).human_readable(decimal=True, separator=" ")
