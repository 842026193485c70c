from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Body, Query, Response

from stoopsweep.attendance import check_ins, csv_export, recap, roster
from stoopsweep.attendance.schemas import (
    CodeCheckIn,
    CurrentCheckIn,
    EventPhotoPage,
    EventRecap,
    ExportRange,
    GpsCheckIn,
    RosterPage,
)
from stoopsweep.auth.dependencies import CurrentUser
from stoopsweep.campaigns.dependencies import CampaignIdQuery
from stoopsweep.contributions.schemas import ContributionPage
from stoopsweep.core.context import RequestContext
from stoopsweep.core.pagination import PageQuery
from stoopsweep.events.dependencies import OrganizedEvent, VisibleEvent
from stoopsweep.events.reads import get_event_read
from stoopsweep.events.schemas import EventRead

router = APIRouter(tags=["events"])


class CsvResponse(Response):
    media_type = "text/csv"


@router.post("/events/{event_id}/checkin")
async def check_in_to_event(
    context: RequestContext,
    user: CurrentUser,
    event_id: UUID,
    proof: Annotated[GpsCheckIn | CodeCheckIn, Body(discriminator="method")],
) -> EventRead:
    await check_ins.check_in_user(context, event_id=event_id, user_id=user.id, proof=proof)
    return await get_event_read(context, event_id=event_id, viewer_id=user.id)


@router.get("/me/checkin")
async def get_current_check_in(
    context: RequestContext, user: CurrentUser, campaign_id: CampaignIdQuery
) -> CurrentCheckIn:
    event = await check_ins.find_current_check_in(context, user_id=user.id, campaign_id=campaign_id)
    return CurrentCheckIn(event=event)


@router.get("/events/{event_id}/roster")
async def list_event_roster(
    context: RequestContext,
    view: OrganizedEvent,
    page: PageQuery,
    query: Annotated[str, Query(max_length=200)] = "",
) -> RosterPage:
    return await roster.list_roster(context, view=view, query=query, page=page)


@router.put("/events/{event_id}/roster/{user_id}/checkin", status_code=HTTPStatus.NO_CONTENT)
async def check_in_attendee(context: RequestContext, view: OrganizedEvent, user_id: UUID) -> None:
    await roster.check_in_attendee(context, event=view.event, user_id=user_id)


@router.delete("/events/{event_id}/roster/{user_id}/checkin", status_code=HTTPStatus.NO_CONTENT)
async def undo_check_in(context: RequestContext, view: OrganizedEvent, user_id: UUID) -> None:
    await roster.undo_check_in(context, event=view.event, user_id=user_id)


@router.get("/events/{event_id}/recap")
async def get_event_recap(context: RequestContext, user: CurrentUser, view: VisibleEvent) -> EventRecap:
    return await recap.get_recap(context, event=view.event, viewer_id=user.id)


@router.get("/events/{event_id}/contributions")
async def list_event_contributions(
    context: RequestContext, user: CurrentUser, view: VisibleEvent, page: PageQuery
) -> ContributionPage:
    return await recap.list_contributions(context, event=view.event, viewer_id=user.id, page=page)


@router.get("/events/{event_id}/photos")
async def list_event_photos(
    context: RequestContext, user: CurrentUser, view: VisibleEvent, page: PageQuery
) -> EventPhotoPage:
    return await recap.list_photos(context, event=view.event, viewer_id=user.id, page=page)


@router.get("/events/{event_id}/attendance.csv", response_class=CsvResponse)
async def export_event_attendance(context: RequestContext, view: OrganizedEvent) -> CsvResponse:
    return CsvResponse(await csv_export.export_event_attendance(context, view=view))


@router.get("/groups/{group_id}/attendance.csv", response_class=CsvResponse)
async def export_group_attendance(
    context: RequestContext, user: CurrentUser, group_id: UUID, date_range: Annotated[ExportRange, Query()]
) -> CsvResponse:
    content = await csv_export.export_group_attendance(
        context, group_id=group_id, user_id=user.id, date_range=date_range
    )
    return CsvResponse(content)
