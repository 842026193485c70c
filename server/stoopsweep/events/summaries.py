"""The rows that reads of events select, and an event's list representation."""

from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Row, Select, and_, bindparam, exists, select

from stoopsweep.campaigns.models import Campaign
from stoopsweep.core.context import Context
from stoopsweep.core.parameters import VIEWER_ID
from stoopsweep.events.models import Event, Rsvp, RsvpStatus
from stoopsweep.events.schemas import EventSummary
from stoopsweep.events.visibility import IS_EVENT_NOT_HIDDEN, build_event_visibility_filter
from stoopsweep.groups.models import Group, Membership, MembershipRole

EventSelect = Select[*tuple[Any, ...]]

IS_VIEWER_RSVP = and_(Rsvp.event_id == Event.id, Rsvp.user_id == VIEWER_ID)
IS_VIEWER_MEMBERSHIP = and_(Membership.group_id == Event.group_id, Membership.user_id == VIEWER_ID)

SELECT_EVENT_VIEW = (
    select(Event, Group, Rsvp, Membership.role, Campaign.time_zone)
    .join(Group, Group.id == Event.group_id)
    .join(Campaign, Campaign.id == Event.campaign_id)
    .outerjoin(Rsvp, IS_VIEWER_RSVP)
    .outerjoin(Membership, IS_VIEWER_MEMBERSHIP)
    .where(Event.id == bindparam("event_id"), IS_EVENT_NOT_HIDDEN)
    .execution_options(populate_existing=True)
)

# Lists use subqueries, which unlike joins run only for the rows that remain after the sort and the limit.
HOST_GROUP_NAME = select(Group.name).where(Group.id == Event.group_id).scalar_subquery()
VIEWER_RSVP_STATUS = select(Rsvp.status).where(IS_VIEWER_RSVP).scalar_subquery()
SELECT_EVENT_SUMMARIES = select(
    Event,
    select(Campaign.time_zone).where(Campaign.id == Event.campaign_id).scalar_subquery(),
    HOST_GROUP_NAME,
    VIEWER_RSVP_STATUS,
    select(Rsvp.checked_in_at).where(IS_VIEWER_RSVP).scalar_subquery().is_not(None),
    exists().where(IS_VIEWER_MEMBERSHIP),
).where(build_event_visibility_filter(viewer_id=VIEWER_ID))


@dataclass(frozen=True)
class EventView:
    """An event with its host and one viewer's relation to both."""

    event: Event
    group: Group
    rsvp: Rsvp | None
    role: MembershipRole | None
    time_zone: ZoneInfo

    @property
    def is_organizer(self) -> bool:
        return self.role is MembershipRole.ORGANIZER

    @property
    def is_checked_in(self) -> bool:
        return self.rsvp is not None and self.rsvp.checked_in_at is not None


async def find_event_view(context: Context, *, event_id: UUID, viewer_id: UUID) -> EventView | None:
    """Return None for a missing or hidden event. The caller checks the viewer's access."""
    result = await context.session.execute(SELECT_EVENT_VIEW, {"event_id": event_id, "viewer_id": viewer_id})
    if (row := result.first()) is None:
        return None
    event, group, rsvp, role, time_zone_name = row
    return EventView(event=event, group=group, rsvp=rsvp, role=role, time_zone=ZoneInfo(time_zone_name))


def select_event_summaries(*, viewer_id: UUID) -> EventSelect:
    """Select the visible events, as rows for `build_event_summary`."""
    return SELECT_EVENT_SUMMARIES.params(viewer_id=viewer_id)


def build_event_summary(row: Row[*tuple[Any, ...]], now: datetime) -> EventSummary:
    event, time_zone_name, group_name, rsvp_status, is_checked_in, is_member, *_ = row
    return _build_summary(
        event,
        now,
        ZoneInfo(time_zone_name),
        group_name=group_name,
        rsvp_status=rsvp_status,
        is_checked_in=is_checked_in,
        is_member=is_member,
    )


def summarize_event_view(view: EventView, now: datetime) -> EventSummary:
    return _build_summary(
        view.event,
        now,
        view.time_zone,
        group_name=view.group.name,
        rsvp_status=view.rsvp.status if view.rsvp else None,
        is_checked_in=view.is_checked_in,
        is_member=view.role is not None,
    )


def _build_summary(
    event: Event,
    now: datetime,
    time_zone: ZoneInfo,
    *,
    group_name: str,
    rsvp_status: RsvpStatus | None,
    is_checked_in: bool,
    is_member: bool,
) -> EventSummary:
    return EventSummary(
        id=event.id,
        group_id=event.group_id,
        group_name=group_name,
        title=event.title,
        lat=event.lat,
        lng=event.lng,
        location_label=event.meeting_point_label,
        starts_at=event.starts_at.astimezone(time_zone),
        ends_at=event.ends_at.astimezone(time_zone),
        status=event.get_status(now),
        going_count=event.going_count,
        attendee_count=event.attendee_count,
        spots_left=event.spots_left,
        rsvp_status=rsvp_status,
        is_checked_in=is_checked_in,
        is_member=is_member,
    )
