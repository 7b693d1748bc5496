from datetime import UTC, datetime, timedelta


class SettableClock:
    """Runs at the system's rate, `offset` ahead of it."""

    def __init__(self) -> None:
        self.offset = timedelta()

    def get_time(self) -> datetime:
        return datetime.now(UTC) + self.offset
