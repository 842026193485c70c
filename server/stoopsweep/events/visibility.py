"""SQL conditions on `Event` that every list of events applies."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import BindParameter, ColumnElement, and_, exists, or_

from stoopsweep.events.models import Event
from stoopsweep.groups.models import Group, Membership
from stoopsweep.users.blocks import build_not_blocked_filter

DISCOVERY_PERIOD = timedelta(days=30)


def build_not_hidden_filter() -> ColumnElement[bool]:
    """The statement must join `Group`."""
    return and_(Event.hidden_at.is_(None), Group.hidden_at.is_(None))


def build_event_visibility_filter(*, viewer_id: UUID | BindParameter[UUID]) -> ColumnElement[bool]:
    """Match the events of the viewer's groups, and those of open groups unless their creator is blocked.

    The statement must join `Group`.
    """
    is_member = (
        exists()
        .where(Membership.group_id == Event.group_id, Membership.user_id == viewer_id)
        .correlate(Event)
    )
    is_public = and_(
        ~Group.requires_approval, build_not_blocked_filter(Event.creator_id, viewer_id=viewer_id)
    )
    return and_(build_not_hidden_filter(), or_(is_public, is_member))


def build_upcoming_filter(now: datetime | BindParameter[datetime]) -> ColumnElement[bool]:
    """Match the events that have not ended and start within `DISCOVERY_PERIOD`, cancelled or not."""
    return and_(Event.ends_at >= now, Event.starts_at <= now + DISCOVERY_PERIOD)
