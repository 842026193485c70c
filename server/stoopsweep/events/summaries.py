"""The row that every read of an event selects, and its list representation."""

from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Row, Select, and_, select

from stoopsweep.campaigns.models import Campaign
from stoopsweep.events.models import Event, Rsvp
from stoopsweep.events.schemas import EventSummary
from stoopsweep.events.visibility import build_event_visibility_filter
from stoopsweep.groups.models import Group, Membership, MembershipRole

EventViewSelect = Select[Event, Group, Rsvp, MembershipRole, str]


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


def select_event_views(*, viewer_id: UUID) -> EventViewSelect:
    """Select the columns of `EventView`, without a visibility filter."""
    return (
        select(Event, Group, Rsvp, Membership.role, Campaign.time_zone)
        .join(Group, Group.id == Event.group_id)
        .join(Campaign, Campaign.id == Event.campaign_id)
        .outerjoin(Rsvp, and_(Rsvp.event_id == Event.id, Rsvp.user_id == viewer_id))
        .outerjoin(Membership, and_(Membership.group_id == Event.group_id, Membership.user_id == viewer_id))
    )


def select_event_summaries(*, viewer_id: UUID) -> EventViewSelect:
    return select_event_views(viewer_id=viewer_id).where(build_event_visibility_filter(viewer_id=viewer_id))


def build_event_view(row: Row[*tuple[Any, ...]]) -> EventView:
    event, group, rsvp, role, time_zone_name, *_ = row
    return EventView(event=event, group=group, rsvp=rsvp, role=role, time_zone=ZoneInfo(time_zone_name))


def build_event_summary(row: Row[*tuple[Any, ...]], now: datetime) -> EventSummary:
    return summarize_event_view(build_event_view(row), now)


def summarize_event_view(view: EventView, now: datetime) -> EventSummary:
    event = view.event
    return EventSummary(
        id=event.id,
        group_id=event.group_id,
        group_name=view.group.name,
        title=event.title,
        lat=event.lat,
        lng=event.lng,
        location_label=event.meeting_point_label,
        starts_at=event.starts_at.astimezone(view.time_zone),
        ends_at=event.ends_at.astimezone(view.time_zone),
        status=event.get_status(now),
        going_count=event.going_count,
        attendee_count=event.attendee_count,
        spots_left=event.spots_left,
        rsvp_status=view.rsvp.status if view.rsvp else None,
        is_checked_in=view.is_checked_in,
        is_member=view.role is not None,
    )
