from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from stoopsweep.campaigns.dependencies import QueriedCampaign
from stoopsweep.core.context import RequestContext
from stoopsweep.geo.models import AreaKind
from stoopsweep.stats import service
from stoopsweep.stats.schemas import RankedAreaPage, StatsRead

router = APIRouter(prefix="/stats", tags=["stats"])


@router.get("")
async def get_stats(
    context: RequestContext,
    campaign: QueriedCampaign,
    area_id: Annotated[UUID | None, Query(alias="areaId")] = None,
) -> StatsRead:
    """Return the all-time totals and the last 12 weeks of an area or, without `areaId`, of the campaign."""
    return await service.get_stats(context, campaign=campaign, area_id=area_id)


@router.get("/areas")
async def list_ranked_areas(
    context: RequestContext, campaign: QueriedCampaign, kind: AreaKind
) -> RankedAreaPage:
    """List every area of one kind by rank. The list is unpaged because it shades a map."""
    return await service.list_ranked_areas(context, campaign_id=campaign.id, kind=kind)
