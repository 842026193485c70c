from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from stoopsweep.auth.dependencies import CurrentUser, get_current_user
from stoopsweep.campaigns.dependencies import QueriedCampaign
from stoopsweep.core.context import RequestContext
from stoopsweep.core.pagination import PageQuery
from stoopsweep.leaderboards import service
from stoopsweep.leaderboards.schemas import (
    GroupRankRead,
    LeaderboardBoroughPage,
    LeaderboardPage,
    LeaderboardSubject,
    UserRankRead,
)
from stoopsweep.stats.periods import Period

router = APIRouter(prefix="/leaderboard", tags=["leaderboards"], dependencies=[Depends(get_current_user)])


@router.get("")
async def get_leaderboard(
    context: RequestContext,
    user: CurrentUser,
    campaign: QueriedCampaign,
    page: PageQuery,
    subject: LeaderboardSubject = LeaderboardSubject.INDIVIDUALS,
    period: Period = Period.ALL,
    borough_id: Annotated[UUID | None, Query(alias="boroughId")] = None,
) -> LeaderboardPage:
    """Rank users or groups by the points earned in the campaign or in one of its boroughs."""
    return await service.get_leaderboard(
        context,
        user=user,
        campaign=campaign,
        subject=subject,
        period=period,
        borough_id=borough_id,
        page=page,
    )


@router.get("/boroughs")
async def list_leaderboard_boroughs(
    context: RequestContext, user: CurrentUser, campaign: QueriedCampaign
) -> LeaderboardBoroughPage:
    """List the campaign's boroughs, starting with that of the user's latest contribution."""
    return await service.list_boroughs(context, user_id=user.id, campaign_id=campaign.id)


@router.get("/me")
async def get_my_rank(context: RequestContext, user: CurrentUser, campaign: QueriedCampaign) -> UserRankRead:
    """Return the user's all-time standing in the campaign."""
    return await service.get_user_rank(context, user_id=user.id, campaign_id=campaign.id)


@router.get("/groups/{group_id}")
async def get_group_rank(context: RequestContext, group_id: UUID) -> GroupRankRead:
    """Return this week's standing in the home borough or, without points there, the all-time standing."""
    return await service.get_group_rank(context, group_id=group_id)
