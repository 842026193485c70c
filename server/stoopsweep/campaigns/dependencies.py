from typing import Annotated
from uuid import UUID

from fastapi import Depends, Query

from stoopsweep.auth.dependencies import CurrentUser
from stoopsweep.campaigns.models import Campaign
from stoopsweep.campaigns.service import get_campaign
from stoopsweep.core.context import RequestContext

CampaignIdQuery = Annotated[UUID, Query(alias="campaignId")]


async def get_queried_campaign(
    context: RequestContext, _: CurrentUser, campaign_id: CampaignIdQuery
) -> Campaign:
    return await get_campaign(context, campaign_id=campaign_id)


QueriedCampaign = Annotated[Campaign, Depends(get_queried_campaign)]
