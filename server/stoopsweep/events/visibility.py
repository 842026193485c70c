"""SQL conditions on `Event`."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import BindParameter, ColumnElement, and_, false, or_

from stoopsweep.events.models import Event
from stoopsweep.groups.access import APPROVAL_GROUP_IDS, HIDDEN_GROUP_IDS, build_membership_filter
from stoopsweep.users.blocks import build_not_blocked_filter

DISCOVERY_PERIOD = timedelta(days=30)

IS_EVENT_NOT_HIDDEN = and_(Event.hidden_at.is_(None), Event.group_id.not_in(HIDDEN_GROUP_IDS))


def build_event_visibility_filter(*, viewer_id: UUID | BindParameter[UUID]) -> ColumnElement[bool]:
    """Match the events of the viewer's groups, and those of open groups unless their creator is blocked."""
    is_public = and_(
        Event.group_id.not_in(APPROVAL_GROUP_IDS),
        build_not_blocked_filter(Event.creator_id, viewer_id=viewer_id),
    )
    is_member = build_membership_filter(Event.group_id, user_id=viewer_id)
    return and_(IS_EVENT_NOT_HIDDEN, or_(is_public, is_member))


def build_upcoming_filter(now: datetime | BindParameter[datetime]) -> ColumnElement[bool]:
    """Match the events that have not ended and start within `DISCOVERY_PERIOD`, cancelled or not."""
    return and_(Event.ends_at >= now, Event.starts_at <= now + DISCOVERY_PERIOD)


def build_unfinished_filter(now: datetime) -> ColumnElement[bool]:
    """Match the events that are scheduled or live."""
    return and_(Event.ends_at >= now, Event.cancelled_at.is_(None))


def build_later_dates_filter(event: Event, now: datetime) -> ColumnElement[bool]:
    """Match the unfinished events that follow `event` in its series."""
    if event.series_id is None:
        return false()
    return and_(
        Event.series_id == event.series_id,
        Event.series_index > event.series_index,
        Event.hidden_at.is_(None),
        build_unfinished_filter(now),
    )
