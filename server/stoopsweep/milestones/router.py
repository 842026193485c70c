from fastapi import APIRouter

from stoopsweep.auth.dependencies import CurrentUser
from stoopsweep.campaigns.dependencies import QueriedCampaign
from stoopsweep.core.context import RequestContext
from stoopsweep.milestones import service
from stoopsweep.milestones.schemas import MilestoneLadderPage, MilestonePage

router = APIRouter(prefix="/milestones", tags=["milestones"])


@router.get("")
async def list_milestone_ladders(
    context: RequestContext, user: CurrentUser, campaign: QueriedCampaign
) -> MilestoneLadderPage:
    ladders = await service.list_ladders(context, user_id=user.id, campaign_id=campaign.id)
    return MilestoneLadderPage(items=ladders)


@router.post("/celebrations")
async def claim_milestone_celebrations(
    context: RequestContext, user: CurrentUser, campaign: QueriedCampaign
) -> MilestonePage:
    """Return the milestones to celebrate now. Each is returned once, to one device."""
    milestones = await service.claim_celebrations(context, user_id=user.id, campaign_id=campaign.id)
    return MilestonePage(items=milestones)
