from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Query, Response

from stoopsweep.activity import feed, presence, viewport
from stoopsweep.activity.schemas import (
    ActivityPage,
    FeedQuery,
    MapActivity,
    MapQuery,
    PresencePage,
    PresenceQuery,
    PresenceReport,
    StackQuery,
)
from stoopsweep.auth.dependencies import CurrentUser
from stoopsweep.core.context import RequestContext

router = APIRouter(tags=["activity"])


@router.get("/map", response_model=MapActivity)
async def get_map_activity(
    context: RequestContext, user: CurrentUser, query: Annotated[MapQuery, Query()]
) -> Response:
    """Return at most 500 markers and route lines that together cover every item in the bounds."""
    activity_json = await viewport.fetch_map_json(context, viewer_id=user.id, query=query)
    return Response(activity_json, media_type="application/json")


@router.get("/map/items")
async def list_stacked_items(
    context: RequestContext, user: CurrentUser, query: Annotated[StackQuery, Query()]
) -> ActivityPage:
    """List the items of one marker, or of adjacent markers, newest first."""
    return await feed.fetch_stack_page(context, viewer_id=user.id, query=query)


@router.get("/feed")
async def list_feed(
    context: RequestContext, user: CurrentUser, query: Annotated[FeedQuery, Query()]
) -> ActivityPage:
    """List the campaign's cleanups, unresolved reports and upcoming events, newest first."""
    return await feed.fetch_feed_page(context, viewer_id=user.id, query=query)


@router.get("/presences")
async def list_presences(
    context: RequestContext, user: CurrentUser, query: Annotated[PresenceQuery, Query()]
) -> PresencePage:
    """List up to 20 users who are out cleaning, those near the bounds first."""
    return PresencePage(items=await presence.list_presences(context, viewer_id=user.id, query=query))


@router.put("/me/presence", status_code=HTTPStatus.NO_CONTENT)
async def report_presence(context: RequestContext, user: CurrentUser, report: PresenceReport) -> None:
    """Show the user as out cleaning for 60 minutes. Requires `locationShare` to be `nearby`."""
    await presence.report_presence(context, user=user, report=report)
