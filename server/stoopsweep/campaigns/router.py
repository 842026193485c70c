from uuid import UUID

from fastapi import APIRouter, Depends

from stoopsweep.auth.dependencies import CurrentUser, get_current_user
from stoopsweep.campaigns import service
from stoopsweep.campaigns.schemas import CampaignPage, CampaignRead, build_campaign_read
from stoopsweep.core.context import RequestContext
from stoopsweep.users.schemas import UserRead

router = APIRouter(prefix="/campaigns", tags=["campaigns"], dependencies=[Depends(get_current_user)])


@router.get("")
async def list_campaigns(context: RequestContext) -> CampaignPage:
    """List every active campaign by name. The list is unpaged so that the device can sort it by distance."""
    campaigns = await service.list_active_campaigns(context)
    return CampaignPage(items=[build_campaign_read(campaign, context.now) for campaign in campaigns])


@router.get("/{campaign_id}")
async def get_campaign(context: RequestContext, campaign_id: UUID) -> CampaignRead:
    return build_campaign_read(await service.get_campaign(context, campaign_id=campaign_id), context.now)


@router.post("/{campaign_id}/join")
async def join_campaign(context: RequestContext, user: CurrentUser, campaign_id: UUID) -> UserRead:
    await service.join_campaign(context, user=user, campaign_id=campaign_id)
    return UserRead.model_validate(user)
