from datetime import datetime, timedelta


class ManualClock:
    """A clock that moves only when told to, for seed data and tests."""

    def __init__(self, now: datetime) -> None:
        self.now = now

    def get_current_time(self) -> datetime:
        return self.now

    def advance_time(self, **duration: float) -> None:
        """Move forward by the keyword arguments of `timedelta`."""
        self.now += timedelta(**duration)
