"""Lists of events, an event's detail and who is going."""

from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, func, or_, select

from stoopsweep.campaigns.models import Campaign
from stoopsweep.core.context import Context
from stoopsweep.core.id_filters import build_id_filter
from stoopsweep.core.pagination import PageRequest, fetch_page
from stoopsweep.events.access import get_event_view
from stoopsweep.events.models import Event, Rsvp, RsvpStatus
from stoopsweep.events.schemas import AttendeePage, AttendeeRead, EventList, EventPage, EventPeriod, EventRead
from stoopsweep.events.summaries import (
    VIEWER_RSVP_STATUS,
    EventSelect,
    build_event_summary,
    select_event_summaries,
    summarize_event_view,
)
from stoopsweep.events.visibility import build_later_dates_filter, build_upcoming_filter
from stoopsweep.geo.models import Area
from stoopsweep.groups.access import require_group_access
from stoopsweep.users.blocks import build_not_blocked_filter
from stoopsweep.users.models import User
from stoopsweep.users.summaries import USER_SUMMARY_COLUMNS, build_user_summary

GOING_PREVIEW_SIZE = 4


async def list_upcoming_events(context: Context, *, campaign: Campaign, viewer_id: UUID) -> EventList:
    """A cancelled event remains listed only for the users who had responded to it."""
    rows = await context.session.execute(
        select_event_summaries(viewer_id=viewer_id)
        .where(
            Event.campaign_id == campaign.id,
            build_upcoming_filter(context.now),
            or_(Event.cancelled_at.is_(None), VIEWER_RSVP_STATUS != RsvpStatus.CANCELLED),
        )
        .order_by(Event.starts_at, Event.id)
    )
    return EventList(
        items=[build_event_summary(row, context.now) for row in rows],
        today=context.now.astimezone(ZoneInfo(campaign.time_zone)).date(),
    )


async def list_group_events(
    context: Context, *, group_id: UUID, viewer_id: UUID, period: EventPeriod, page: PageRequest
) -> EventPage:
    await require_group_access(context, group_id=group_id, viewer_id=viewer_id)
    statement = select_event_summaries(viewer_id=viewer_id).where(Event.group_id == group_id)
    return await _fetch_event_page(context, statement, period=period, page=page)


async def list_user_events(
    context: Context, *, user_id: UUID, period: EventPeriod | None, page: PageRequest
) -> EventPage:
    event_ids = select(Rsvp.event_id).where(Rsvp.user_id == user_id, Rsvp.status != RsvpStatus.CANCELLED)
    if period is EventPeriod.UPCOMING:
        # IS TRUE makes PostgreSQL scan the upcoming events, instead of fetching the user's whole history.
        has_responded: ColumnElement[bool] = Event.id.in_(event_ids).is_(True)
    else:
        has_responded = build_id_filter(Event.id, event_ids)
    statement = select_event_summaries(viewer_id=user_id).where(has_responded)
    return await _fetch_event_page(context, statement, period=period, page=page)


async def get_event_read(context: Context, *, event_id: UUID, viewer_id: UUID) -> EventRead:
    view = await get_event_view(context, event_id=event_id, viewer_id=viewer_id)
    event, rsvp = view.event, view.rsvp
    details = await context.session.execute(
        select(
            select(Area.name).where(Area.id == event.neighborhood_id).scalar_subquery(),
            select(func.count(Event.id))
            .where(build_later_dates_filter(event, context.now))
            .scalar_subquery(),
        )
    )
    neighborhood_name, later_date_count = details.one()
    preview = await list_attendees(
        context, event=event, viewer_id=viewer_id, page=PageRequest(limit=GOING_PREVIEW_SIZE)
    )
    return EventRead(
        **dict(summarize_event_view(view, context.now)),
        campaign_id=event.campaign_id,
        creator_id=event.creator_id,
        description=event.description,
        meeting_point=event.meeting_point,
        neighborhood_name=neighborhood_name,
        radius_m=event.radius_m,
        capacity=event.capacity,
        waitlist_count=event.waitlist_count,
        series_id=event.series_id,
        repeat_rule=event.repeat_rule,
        later_date_count=later_date_count,
        group_type=view.group.type,
        group_member_count=view.group.member_count,
        is_members_only=view.group.requires_approval,
        is_organizer=view.is_organizer,
        join_code=event.join_code if view.is_organizer else None,
        guest_count=rsvp.guest_count if rsvp else 0,
        waitlist_position=await _get_waitlist_position(context, rsvp),
        check_in_method=rsvp.check_in_method if rsvp else None,
        going_preview=[attendee.user for attendee in preview.items],
    )


async def list_attendees(
    context: Context, *, event: Event, viewer_id: UUID, page: PageRequest
) -> AttendeePage:
    """List who is going or, once the event has ended, who checked in."""
    statement = (
        select(*USER_SUMMARY_COLUMNS, Rsvp.guest_count, Rsvp.checked_in_at)
        .join(Rsvp, Rsvp.user_id == User.id)
        .where(
            Rsvp.event_id == event.id,
            Rsvp.checked_in_at.is_not(None)
            if context.now > event.ends_at
            else Rsvp.status == RsvpStatus.GOING,
            User.deletion_requested_at.is_(None),
            build_not_blocked_filter(User.id, viewer_id=viewer_id),
        )
    )
    rows, next_cursor = await fetch_page(
        context.session,
        statement,
        page=page,
        sort_columns=[Rsvp.responded_at, Rsvp.user_id],
        descending=False,
    )
    attendees = [
        AttendeeRead(
            user=build_user_summary(row),
            guest_count=row.guest_count,
            is_checked_in=row.checked_in_at is not None,
        )
        for row in rows
    ]
    return AttendeePage(items=attendees, next_cursor=next_cursor)


async def _get_waitlist_position(context: Context, rsvp: Rsvp | None) -> int | None:
    if rsvp is None or rsvp.status is not RsvpStatus.WAITLISTED:
        return None
    return await context.session.scalar(
        select(func.count()).where(
            Rsvp.event_id == rsvp.event_id,
            Rsvp.status == RsvpStatus.WAITLISTED,
            Rsvp.waitlist_index <= rsvp.waitlist_index,
        )
    )


async def _fetch_event_page(
    context: Context, statement: EventSelect, *, period: EventPeriod | None, page: PageRequest
) -> EventPage:
    """Upcoming events are listed soonest first, and any other list latest first."""
    if period is EventPeriod.UPCOMING:
        statement = statement.where(Event.ends_at >= context.now)
    elif period is EventPeriod.PAST:
        statement = statement.where(Event.ends_at < context.now, Event.cancelled_at.is_(None))
    rows, next_cursor = await fetch_page(
        context.session,
        statement,
        page=page,
        sort_columns=[Event.starts_at, Event.id],
        descending=period is not EventPeriod.UPCOMING,
    )
    return EventPage(items=[build_event_summary(row, context.now) for row in rows], next_cursor=next_cursor)
