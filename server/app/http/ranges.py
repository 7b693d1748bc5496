import re

from app.errors import ApiError, ErrorCode

SINGLE_RANGE_PATTERN = re.compile(r"bytes=([0-9]*)-([0-9]*)", re.IGNORECASE)


def parse_range_header(header: str | None, size: int) -> range | None:
    """Returns the requested byte offsets, or None where RFC 9110 lets the header be ignored."""
    match = SINGLE_RANGE_PATTERN.fullmatch(header or "")
    if match is None or not any(match.groups()):
        return None
    first, last = match.groups()
    if first:
        offsets = range(int(first), min(int(last) + 1, size) if last else size)
    else:
        offsets = range(max(size - int(last), 0), size)
    if not offsets:
        raise ApiError(
            ErrorCode.RANGE_NOT_SATISFIABLE,
            f"Range selects none of the {size} bytes",
            headers={"Content-Range": f"bytes */{size}"},
        )
    return offsets
