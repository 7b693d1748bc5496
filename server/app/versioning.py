"""The optimistic concurrency rules that items, folders and face clusters share."""

from app.errors import ApiError, ErrorCode


def check_base_version(stored_version: int | None, base_version: int) -> None:
    """`stored_version` is None for an unknown id."""
    if stored_version is None:
        if base_version != 0:
            raise ApiError(ErrorCode.NOT_FOUND, "id is unknown, so baseVersion must be 0")
    elif stored_version != base_version:
        raise ApiError(ErrorCode.VERSION_CONFLICT, f"The stored version is {stored_version}")


def check_not_removed(subject: str, *, is_deleted: bool, is_purged: bool) -> None:
    if is_purged:
        raise ApiError(ErrorCode.TARGET_PURGED, f"The {subject} was permanently removed")
    if is_deleted:
        raise ApiError(ErrorCode.TARGET_DELETED, f"The {subject} is deleted")
