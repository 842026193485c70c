from datetime import date, datetime, timedelta
from enum import StrEnum, auto
from zoneinfo import ZoneInfo

ALL_TIME_KEY = "all"


class Period(StrEnum):
    WEEK = auto()
    MONTH = auto()
    ALL = auto()


def get_local_date(instant: datetime, time_zone: str) -> date:
    return instant.astimezone(ZoneInfo(time_zone)).date()


def get_week_start(local_date: date) -> date:
    return local_date - timedelta(days=local_date.weekday())


def get_period_key(period: Period, local_date: date) -> str:
    """Return the key of the period that contains `local_date`: "2026-W53", "2027-01" or "all"."""
    match period:
        case Period.WEEK:
            return f"{local_date:%G-W%V}"
        case Period.MONTH:
            return f"{local_date:%Y-%m}"
        case Period.ALL:
            return ALL_TIME_KEY
