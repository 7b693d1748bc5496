from argparse import ArgumentTypeError

from pydantic import ByteSize, TypeAdapter, ValidationError

from app.wire import MAX_SAFE_INTEGER


def parse_size(text: str) -> int:
    """Accepts bytes, or a number with a unit such as `500GB` or `1.5 TiB`."""
    try:
        size = int(TypeAdapter(ByteSize).validate_python(text))
    except ValidationError as error:
        raise ArgumentTypeError(f"{text!r} is not a size such as 500GB") from error
    # pydantic stops at the first character that it does not know, so it reads "1,5TB" as 1.
    if "," in text or not 0 <= size <= MAX_SAFE_INTEGER:
        raise ArgumentTypeError(f"{text!r} is not a size from 0 to 9PB with a decimal point")
    return size


def format_size(size: int) -> str:
    return ByteSize(size).human_readable(decimal=True, separator=" ")
