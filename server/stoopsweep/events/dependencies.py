from typing import Annotated
from uuid import UUID

from fastapi import Depends
from limits import RateLimitItemPerHour

from stoopsweep.auth.dependencies import CurrentUser
from stoopsweep.core.context import RequestContext
from stoopsweep.core.rate_limits import enforce_rate_limit
from stoopsweep.events.access import get_event_view, require_event_organizer
from stoopsweep.events.summaries import EventView

# Creating or editing an event sends notifications, e-mail and SMS to other users.
EVENT_WRITE_LIMIT = RateLimitItemPerHour(60)


async def get_visible_event(context: RequestContext, user: CurrentUser, event_id: UUID) -> EventView:
    return await get_event_view(context, event_id=event_id, viewer_id=user.id)


VisibleEvent = Annotated[EventView, Depends(get_visible_event)]


async def get_organized_event(view: VisibleEvent) -> EventView:
    require_event_organizer(view)
    return view


OrganizedEvent = Annotated[EventView, Depends(get_organized_event)]


async def limit_event_writes(context: RequestContext, user: CurrentUser) -> None:
    await enforce_rate_limit(context, limit=EVENT_WRITE_LIMIT, scope="event-write", key=str(user.id))
