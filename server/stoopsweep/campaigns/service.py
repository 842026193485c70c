from uuid import UUID

from sqlalchemy import select

from stoopsweep.campaigns.models import Campaign, CampaignStatus
from stoopsweep.core.context import Context
from stoopsweep.core.error_codes import ErrorCode
from stoopsweep.core.errors import ConflictError, NotFoundError
from stoopsweep.users.models import User


async def list_active_campaigns(context: Context) -> list[Campaign]:
    campaigns = await context.session.scalars(select(Campaign).order_by(Campaign.name))
    return [campaign for campaign in campaigns if campaign.get_status(context.now) is CampaignStatus.ACTIVE]


async def get_campaign(context: Context, *, campaign_id: UUID) -> Campaign:
    """Return an active or ended campaign, for reading."""
    campaign = await context.session.get(Campaign, campaign_id)
    if campaign is None or campaign.get_status(context.now) is CampaignStatus.DRAFT:
        raise NotFoundError(f"Campaign {campaign_id} does not exist")
    return campaign


async def get_active_campaign(context: Context, *, campaign_id: UUID) -> Campaign:
    """Return a campaign that accepts writes."""
    campaign = await get_campaign(context, campaign_id=campaign_id)
    if campaign.get_status(context.now) is CampaignStatus.ENDED:
        raise ConflictError(f"Campaign {campaign_id} has ended", code=ErrorCode.CAMPAIGN_ENDED)
    return campaign


async def join_campaign(context: Context, *, user: User, campaign_id: UUID) -> None:
    campaign = await get_active_campaign(context, campaign_id=campaign_id)
    user.active_campaign_id = campaign.id
