"""An organizer's roster: the users who responded to an event, and the members of its group."""

from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Row, Select, Uuid, bindparam, exists, select, union_all

from stoopsweep.attendance.check_ins import erase_check_in, record_check_in, require_window_opened
from stoopsweep.attendance.schemas import RosterEntry, RosterPage
from stoopsweep.core.context import Context
from stoopsweep.core.error_codes import ErrorCode
from stoopsweep.core.errors import ConflictError, NotFoundError
from stoopsweep.core.live_messages import LiveMessage, LiveMessageKind, publish_live_message
from stoopsweep.core.pagination import PageRequest, fetch_page
from stoopsweep.core.search_keys import build_all_words_filter
from stoopsweep.events.access import lock_events, require_not_cancelled
from stoopsweep.events.models import CheckInMethod, Event, Rsvp, RsvpStatus
from stoopsweep.events.rsvps import build_empty_rsvp
from stoopsweep.events.summaries import EventView
from stoopsweep.groups.models import Membership
from stoopsweep.users.models import User
from stoopsweep.users.service import lock_user
from stoopsweep.users.summaries import USER_SUMMARY_COLUMNS, build_user_summary

GROUP_ID = bindparam("group_id", type_=Uuid())
IS_EVENT_RSVP = Rsvp.event_id == bindparam("event_id")

# The members' branch has no WHERE clause, which would keep PostgreSQL from reading it in index order.
ROSTER_KEYS = union_all(
    select(Membership.group_id, Membership.user_search_key, Membership.user_id),
    select(GROUP_ID, User.search_key, User.id)
    .join_from(Rsvp, User)
    .where(
        IS_EVENT_RSVP,
        Rsvp.status != RsvpStatus.CANCELLED,
        ~exists().where(Membership.group_id == GROUP_ID, Membership.user_id == Rsvp.user_id),
    ),
).subquery()

# Unlike a join, these subqueries run only for the users on the page.
RSVP_COLUMNS = [
    select(column).where(IS_EVENT_RSVP, Rsvp.user_id == User.id).label(column.key)
    for column in (Rsvp.status, Rsvp.guest_count, Rsvp.checked_in_at, Rsvp.check_in_method)
]

SELECT_ROSTER = (
    select(*USER_SUMMARY_COLUMNS, *RSVP_COLUMNS)
    .join(ROSTER_KEYS, ROSTER_KEYS.c.user_id == User.id)
    .where(ROSTER_KEYS.c.group_id == GROUP_ID, User.deletion_requested_at.is_(None))
)


async def list_roster(context: Context, *, view: EventView, query: str, page: PageRequest) -> RosterPage:
    """List by name. `query` matches any part of a name, ignoring case and accents."""
    keys = ROSTER_KEYS.c
    statement = _select_roster(view.event).where(build_all_words_filter(keys.user_search_key, query))
    rows, next_cursor = await fetch_page(
        context.session,
        statement,
        page=page,
        sort_columns=[keys.user_search_key, keys.user_id],
        descending=False,
    )
    return RosterPage(items=[_build_entry(row, view.time_zone) for row in rows], next_cursor=next_cursor)


async def check_in_attendee(context: Context, *, event: Event, user_id: UUID) -> None:
    """An existing check-in keeps its time and method."""
    rsvp = await _lock_roster_entry(context, event=event, user_id=user_id)
    if rsvp.checked_in_at is None:
        await record_check_in(context, event=event, rsvp=rsvp, method=CheckInMethod.ORGANIZER)
        _publish_to_attendee(context, rsvp)


async def undo_check_in(context: Context, *, event: Event, user_id: UUID) -> None:
    rsvp = await _lock_roster_entry(context, event=event, user_id=user_id)
    if rsvp.checked_in_at is not None:
        await erase_check_in(context, event=event, rsvp=rsvp)
        _publish_to_attendee(context, rsvp)


def _build_entry(row: Row[*tuple[Any, ...]], time_zone: ZoneInfo) -> RosterEntry:
    return RosterEntry(
        user=build_user_summary(row),
        rsvp_status=row.status,
        guest_count=row.guest_count or 0,
        checked_in_at=row.checked_in_at and row.checked_in_at.astimezone(time_zone),
        check_in_method=row.check_in_method,
    )


def _select_roster(event: Event) -> Select[*tuple[Any, ...]]:
    return SELECT_ROSTER.params(event_id=event.id, group_id=event.group_id)


async def _lock_roster_entry(context: Context, *, event: Event, user_id: UUID) -> Rsvp:
    if not await context.session.scalar(_select_roster(event).where(User.id == user_id)):
        raise NotFoundError(f"User {user_id} is not on the roster of event {event.id}")
    await lock_user(context, user_id=user_id)
    await lock_events(context, Event.id == event.id)
    require_not_cancelled(event)
    require_window_opened(event, context.now)
    if context.now > event.roster_closes_at:
        raise ConflictError(
            f"The roster closed at {event.roster_closes_at.isoformat()}", code=ErrorCode.ROSTER_CLOSED
        )
    rsvp = await context.session.get(Rsvp, (event.id, user_id), populate_existing=True)
    return rsvp or build_empty_rsvp(context, event_id=event.id, user_id=user_id)


def _publish_to_attendee(context: Context, rsvp: Rsvp) -> None:
    message = LiveMessage(kind=LiveMessageKind.EVENT, id=rsvp.event_id)
    publish_live_message(context, topic_id=rsvp.user_id, message=message)
