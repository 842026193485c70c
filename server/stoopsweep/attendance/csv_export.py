"""Attendance as CSV: one row per check-in, with its volunteer hours."""

import csv
import io
from collections.abc import Iterable, Sequence
from datetime import datetime, time, timedelta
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


async def _export_attendance(
    context: Context, condition: ColumnElement[bool], *, time_zone: ZoneInfo
) -> bytes:
    is_logged_at_event = and_(
        Contribution.event_id == Event.id,
        Contribution.user_id == User.id,
        Contribution.status == ContributionStatus.ACTIVE,
    )
    result = await context.session.execute(
        select(
            Event,
            User,
            Rsvp.checked_in_at,
            Rsvp.check_in_method,
            Rsvp.guest_count,
            func.coalesce(func.sum(Contribution.bags), 0).label("bags"),
            func.coalesce(func.sum(Contribution.pounds), 0).label("pounds"),
        )
        .join(Rsvp, Rsvp.event_id == Event.id)
        .join(User, User.id == Rsvp.user_id)
        .outerjoin(Contribution, is_logged_at_event)
        .where(
            condition,
            Event.cancelled_at.is_(None),
            Event.hidden_at.is_(None),
            Rsvp.checked_in_at.is_not(None),
        )
        .group_by(Event.id, User.id, Rsvp.event_id, Rsvp.user_id)
        .order_by(Event.starts_at, Event.id, func.lower(func.unaccent(User.display_name)), User.id)
    )
    return _encode_csv(
        (
            f"{row.Event.starts_at.astimezone(time_zone):%Y-%m-%d}",
            escape_formula(row.Event.title),
            f"{row.Event.starts_at.astimezone(time_zone):%H:%M}",
            f"{row.Event.ends_at.astimezone(time_zone):%H:%M}",
            escape_formula(_get_attendee_name(row.User)),
            round(row.Event.duration_hours, 2),
            f"{row.checked_in_at.astimezone(time_zone):%Y-%m-%d %H:%M}",
            METHOD_LABELS[row.check_in_method],
            row.guest_count,
            row.bags,
            row.pounds,
            "" if row.User.deletion_requested_at else str(row.User.id),
        )
        for row in result
    )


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
