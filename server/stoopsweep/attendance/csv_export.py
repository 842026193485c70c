"""Attendance as CSV: one row per check-in, with its volunteer hours."""

import calendar
import csv
import io
import re
from collections.abc import Iterable, Sequence
from datetime import datetime, time, timedelta
from decimal import Decimal
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, and_, func, select

from stoopsweep.attendance.schemas import ExportRange
from stoopsweep.campaigns.service import get_campaign
from stoopsweep.contributions.models import Contribution, ContributionStatus
from stoopsweep.core.context import Context
from stoopsweep.core.errors import InvalidInputError
from stoopsweep.events.models import CheckInMethod, Event, Rsvp
from stoopsweep.events.summaries import EventView
from stoopsweep.groups.access import require_organizer
from stoopsweep.users.models import DEFAULT_DISPLAY_NAME, User

MAX_EXPORT_PERIOD = timedelta(days=731)

COLUMN_TITLES = (
    "Date",
    "Event",
    "Start",
    "End",
    "Name",
    "Volunteer hours",
    "Checked in",
    "Check-in method",
    "Guests",
    "Bags",
    "Pounds",
    "Volunteer ID",
)
METHOD_LABELS = {
    CheckInMethod.GPS: "Location",
    CheckInMethod.CODE: "Code",
    CheckInMethod.ORGANIZER: "Organizer",
}
DELETED_ACCOUNT_NAME = "Deleted account"

# A spreadsheet evaluates a cell that starts with one of these, or with its full-width form.
FORMULA_PREFIXES = tuple("=+-@\t\r\n\uff1d\uff0b\uff0d\uff20")
MONTH_NAMES = "|".join({*calendar.month_name[1:], *calendar.month_abbr[1:], "Sept"})
# A spreadsheet converts such a cell to a boolean, a number or a date, even in quotes: "007" becomes 7.
# An "e" must follow a number. Otherwise "June" matches in two ways, and backtracking is exponential.
CONVERTIBLE_TEXT_PATTERN = re.compile(
    rf"true|false|(?=.*\d)([\d .,:/%$()+-]|(?<=[\d.])e|{MONTH_NAMES})+", re.IGNORECASE
)


async def export_event_attendance(context: Context, *, view: EventView) -> bytes:
    return await _export_attendance(context, Event.id == view.event.id, time_zone=view.time_zone)


async def export_group_attendance(
    context: Context, *, group_id: UUID, user_id: UUID, date_range: ExportRange
) -> bytes:
    """Export the events that start within `date_range`."""
    group = await require_organizer(context, group_id=group_id, user_id=user_id)
    if not timedelta(0) <= date_range.end_date - date_range.start_date <= MAX_EXPORT_PERIOD:
        raise InvalidInputError(
            f"endDate must be 0 to {MAX_EXPORT_PERIOD.days} days after startDate", field="endDate"
        )
    campaign = await get_campaign(context, campaign_id=group.campaign_id)
    time_zone = ZoneInfo(campaign.time_zone)
    condition = and_(
        Event.group_id == group.id,
        Event.starts_at >= datetime.combine(date_range.start_date, time.min, time_zone),
        Event.starts_at <= datetime.combine(date_range.end_date, time.max, time_zone),
    )
    return await _export_attendance(context, condition, time_zone=time_zone)


def escape_formula(text: str) -> str:
    return f"'{text}" if text.startswith(FORMULA_PREFIXES) else text


def _escape_text(text: str) -> str:
    return f"'{text}" if CONVERTIBLE_TEXT_PATTERN.fullmatch(text) else escape_formula(text)


async def _export_attendance(
    context: Context, condition: ColumnElement[bool], *, time_zone: ZoneInfo
) -> bytes:
    events = await context.session.scalars(
        select(Event).where(condition, Event.cancelled_at.is_(None), Event.hidden_at.is_(None))
    )
    events_by_id = {event.id: event for event in events}
    event_cells = {event.id: _format_event_cells(event, time_zone) for event in events_by_id.values()}
    amounts = await _sum_logged_amounts(context, list(events_by_id))
    check_ins = await context.session.execute(
        select(User, Rsvp.event_id, Rsvp.checked_in_at, Rsvp.check_in_method, Rsvp.guest_count)
        .join(Rsvp, Rsvp.user_id == User.id)
        .join(Event, Event.id == Rsvp.event_id)
        .where(Rsvp.event_id.in_(events_by_id), Rsvp.checked_in_at.is_not(None))
        .order_by(Event.starts_at, Event.id, func.lower(func.unaccent(User.display_name)), User.id)
    )
    return _encode_csv(
        (
            *event_cells[row.event_id],
            _escape_text(_get_attendee_name(row.User)),
            round(events_by_id[row.event_id].duration_hours, 2),
            f"{row.checked_in_at.astimezone(time_zone):%Y-%m-%d %H:%M}",
            METHOD_LABELS[row.check_in_method],
            row.guest_count,
            *amounts.get((row.event_id, row.User.id), (0, 0)),
            "" if row.User.deletion_requested_at else str(row.User.id),
        )
        for row in check_ins
    )


def _format_event_cells(event: Event, time_zone: ZoneInfo) -> tuple[str, str, str, str]:
    start, end = event.starts_at.astimezone(time_zone), event.ends_at.astimezone(time_zone)
    return f"{start:%Y-%m-%d}", _escape_text(event.title), f"{start:%H:%M}", f"{end:%H:%M}"


async def _sum_logged_amounts(
    context: Context, event_ids: Sequence[UUID]
) -> dict[tuple[UUID | None, UUID], tuple[int, Decimal]]:
    """Return the bags and pounds by event id and user id."""
    keys = (Contribution.event_id, Contribution.user_id)
    rows = await context.session.execute(
        select(*keys, func.sum(Contribution.bags), func.sum(Contribution.pounds))
        .where(Contribution.event_id.in_(event_ids), Contribution.status == ContributionStatus.ACTIVE)
        .group_by(*keys)
    )
    return {(event_id, user_id): (bags, pounds) for event_id, user_id, bags, pounds in rows}


def _get_attendee_name(user: User) -> str:
    if user.deletion_requested_at is not None:
        return DELETED_ACCOUNT_NAME
    return user.display_name or DEFAULT_DISPLAY_NAME


def _encode_csv(rows: Iterable[Sequence[object]]) -> bytes:
    output = io.StringIO()
    # Quotes keep a semicolon or tab inside its cell in spreadsheets that also split on those.
    writer = csv.writer(output, quoting=csv.QUOTE_NONNUMERIC)
    writer.writerow(COLUMN_TITLES)
    writer.writerows(rows)
    # Excel reads a file without a byte order mark in the system's legacy encoding.
    return output.getvalue().encode("utf-8-sig")
