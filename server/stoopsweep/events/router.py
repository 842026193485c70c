from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Depends, Response

from stoopsweep.auth.dependencies import CurrentUser
from stoopsweep.campaigns.dependencies import QueriedCampaign
from stoopsweep.core.context import RequestContext
from stoopsweep.core.pagination import PageQuery
from stoopsweep.events import reads, rsvps, service
from stoopsweep.events.calendar_export import build_calendar_file
from stoopsweep.events.dependencies import VisibleEvent, limit_event_writes
from stoopsweep.events.schemas import (
    AttendeePage,
    EventCancellation,
    EventCreate,
    EventList,
    EventPage,
    EventPeriod,
    EventRead,
    EventUpdate,
    RsvpUpdate,
)

router = APIRouter(tags=["events"])


class CalendarResponse(Response):
    media_type = "text/calendar"


@router.get("/events")
async def list_events(context: RequestContext, user: CurrentUser, campaign: QueriedCampaign) -> EventList:
    """List the events of the next 30 days by date, unpaged so that the device can sort them by distance."""
    return await reads.list_upcoming_events(context, campaign=campaign, viewer_id=user.id)


@router.get("/groups/{group_id}/events")
async def list_group_events(
    context: RequestContext, user: CurrentUser, group_id: UUID, period: EventPeriod, page: PageQuery
) -> EventPage:
    return await reads.list_group_events(
        context, group_id=group_id, viewer_id=user.id, period=period, page=page
    )


@router.get("/me/events")
async def list_my_events(
    context: RequestContext, user: CurrentUser, page: PageQuery, period: EventPeriod | None = None
) -> EventPage:
    """List the events, in every campaign, that the user responded to or attended."""
    return await reads.list_user_events(context, user_id=user.id, period=period, page=page)


@router.post("/events", status_code=HTTPStatus.CREATED, dependencies=[Depends(limit_event_writes)])
async def create_event(context: RequestContext, user: CurrentUser, body: EventCreate) -> EventRead:
    event = await service.create_event(context, user_id=user.id, body=body)
    return await reads.get_event_read(context, event_id=event.id, viewer_id=user.id)


@router.get("/events/{event_id}")
async def get_event(context: RequestContext, user: CurrentUser, event_id: UUID) -> EventRead:
    return await reads.get_event_read(context, event_id=event_id, viewer_id=user.id)


@router.put("/events/{event_id}", dependencies=[Depends(limit_event_writes)])
async def update_event(
    context: RequestContext, user: CurrentUser, event_id: UUID, body: EventUpdate
) -> EventRead:
    await service.update_event(context, user_id=user.id, event_id=event_id, body=body)
    return await reads.get_event_read(context, event_id=event_id, viewer_id=user.id)


@router.post("/events/{event_id}/cancel")
async def cancel_event(
    context: RequestContext, user: CurrentUser, event_id: UUID, body: EventCancellation
) -> EventRead:
    await service.cancel_event(context, user_id=user.id, event_id=event_id, scope=body.scope)
    return await reads.get_event_read(context, event_id=event_id, viewer_id=user.id)


@router.post("/events/{event_id}/rsvp")
async def save_rsvp(
    context: RequestContext, user: CurrentUser, event_id: UUID, body: RsvpUpdate
) -> EventRead:
    await rsvps.save_rsvp(context, event_id=event_id, user_id=user.id, guest_count=body.guest_count)
    return await reads.get_event_read(context, event_id=event_id, viewer_id=user.id)


@router.delete("/events/{event_id}/rsvp")
async def cancel_rsvp(context: RequestContext, user: CurrentUser, event_id: UUID) -> EventRead:
    await rsvps.cancel_rsvp(context, event_id=event_id, user_id=user.id)
    return await reads.get_event_read(context, event_id=event_id, viewer_id=user.id)


@router.get("/events/{event_id}/attendees")
async def list_event_attendees(
    context: RequestContext, user: CurrentUser, view: VisibleEvent, page: PageQuery
) -> AttendeePage:
    """List who is going or, once the event has ended, who checked in."""
    return await reads.list_attendees(context, event=view.event, viewer_id=user.id, page=page)


@router.get("/events/{event_id}/calendar.ics", response_class=CalendarResponse)
async def export_event_calendar(context: RequestContext, view: VisibleEvent) -> CalendarResponse:
    return CalendarResponse(build_calendar_file(context, view=view))
