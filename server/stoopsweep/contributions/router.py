from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from stoopsweep.auth.dependencies import CurrentUser
from stoopsweep.campaigns.dependencies import QueriedCampaign
from stoopsweep.contributions import daily_points, reads, service
from stoopsweep.contributions.models import Contribution
from stoopsweep.contributions.routes.schemas import RouteRead
from stoopsweep.contributions.routes.service import get_route_read
from stoopsweep.contributions.schemas import (
    ContributionCreate,
    ContributionPage,
    ContributionRead,
    ContributionUpdate,
    DailyPoints,
)
from stoopsweep.core.context import RequestContext
from stoopsweep.core.pagination import PageQuery

router = APIRouter(tags=["contributions"])


@router.post("/contributions", status_code=HTTPStatus.CREATED)
async def create_contribution(
    context: RequestContext, user: CurrentUser, body: ContributionCreate
) -> ContributionRead:
    """Log a cleanup. A replayed `id` returns the existing contribution, even a hidden or deleted one."""
    contribution = await service.create_contribution(context, user=user, body=body)
    return await reads.get_author_read(context, contribution=contribution)


@router.get("/contributions/{contribution_id}")
async def get_contribution(
    context: RequestContext, user: CurrentUser, contribution_id: UUID
) -> ContributionRead:
    return await reads.get_contribution_read(context, viewer_id=user.id, contribution_id=contribution_id)


@router.get("/contributions/{contribution_id}/route")
async def get_route(context: RequestContext, user: CurrentUser, contribution_id: UUID) -> RouteRead:
    return await get_route_read(context, viewer_id=user.id, contribution_id=contribution_id)


@router.patch("/contributions/{contribution_id}")
async def update_contribution(
    context: RequestContext, user: CurrentUser, contribution_id: UUID, body: ContributionUpdate
) -> ContributionRead:
    contribution = await service.update_contribution(
        context, user=user, contribution_id=contribution_id, body=body
    )
    return await reads.get_author_read(context, contribution=contribution)


@router.delete("/contributions/{contribution_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_contribution(context: RequestContext, user: CurrentUser, contribution_id: UUID) -> None:
    await service.delete_contribution(context, user=user, contribution_id=contribution_id)


@router.get("/me/contributions")
async def list_my_contributions(
    context: RequestContext,
    user: CurrentUser,
    page: PageQuery,
    campaign_id: Annotated[UUID | None, Query(alias="campaignId")] = None,
) -> ContributionPage:
    statement = reads.select_visible_contributions(user.id).where(Contribution.user_id == user.id)
    if campaign_id is not None:
        statement = statement.where(Contribution.campaign_id == campaign_id)
    return await reads.fetch_contribution_page(context, statement, page=page)


@router.get("/me/daily-points")
async def get_daily_points(
    context: RequestContext, user: CurrentUser, campaign: QueriedCampaign
) -> DailyPoints:
    """Return what the app needs to apply the daily cap to its points preview."""
    return await daily_points.get_daily_points(context, user_id=user.id, campaign=campaign)
