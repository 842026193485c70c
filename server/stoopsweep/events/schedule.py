"""Wall-clock times and repeat rules."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from dateutil import rrule

from stoopsweep.events.models import RepeatRule

DAYS_PER_WEEK = 7
# Every month has four of each weekday; only some months have a fifth.
MAX_WEEKDAY_ORDINAL = 4


def compute_wall_clock_duration(start_time: time, end_time: time) -> timedelta:
    """An `end_time` before `start_time` is on the next day."""
    difference = datetime.combine(date.min, end_time) - datetime.combine(date.min, start_time)
    return difference % timedelta(days=1)


def convert_to_utc_interval(
    *, start_date: date, start_time: time, end_time: time, time_zone: ZoneInfo
) -> tuple[datetime, datetime]:
    """Return the start and end instants. A time that daylight saving skips moves forward by the gap."""
    duration = compute_wall_clock_duration(start_time, end_time)
    local_start = datetime.combine(start_date, start_time, time_zone)
    starts_at = local_start.astimezone(UTC)
    ends_at = (local_start + duration).astimezone(UTC)
    # A skipped start can move past its end.
    return starts_at, ends_at if ends_at > starts_at else starts_at + duration


def get_weekday_ordinal(day: date) -> int:
    """Return 2 for the second Saturday of a month."""
    return (day.day - 1) // DAYS_PER_WEEK + 1


def resolve_repeat_rule(rule: RepeatRule, first_date: date) -> RepeatRule:
    """Return `rule`, or the other monthly rule when `first_date` only fits that one."""
    if rule is RepeatRule.WEEKLY:
        return rule
    if get_weekday_ordinal(first_date) > MAX_WEEKDAY_ORDINAL:
        return RepeatRule.MONTHLY_LAST
    is_last_of_month = (first_date + timedelta(weeks=1)).month != first_date.month
    return rule if is_last_of_month else RepeatRule.MONTHLY


def list_repeat_dates(*, rule: RepeatRule, first_date: date, count: int) -> list[date]:
    """Return `count` dates from `first_date` on. `rule` must be resolved for `first_date`."""
    if rule is RepeatRule.WEEKLY:
        occurrences = rrule.rrule(rrule.WEEKLY, dtstart=first_date, count=count)
    else:
        ordinal = -1 if rule is RepeatRule.MONTHLY_LAST else get_weekday_ordinal(first_date)
        weekday = rrule.weekday(first_date.weekday(), ordinal)
        occurrences = rrule.rrule(rrule.MONTHLY, dtstart=first_date, count=count, byweekday=weekday)
    return [occurrence.date() for occurrence in occurrences]
