from datetime import UTC, datetime, timedelta


class AdjustableClock:
    """Runs at normal speed from the instant that it was last set to."""

    def __init__(self) -> None:
        self._offset = timedelta()

    def get_now(self) -> datetime:
        return datetime.now(UTC) + self._offset

    def set_now(self, now: datetime) -> None:
        self._offset = now - datetime.now(UTC)
