from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import select

from stoopsweep.campaigns.models import Campaign, CampaignStatus
from stoopsweep.core.context import Context
from stoopsweep.core.error_codes import ErrorCode
from stoopsweep.core.errors import ConflictError, NotFoundError
from stoopsweep.users.models import User

QUEUE_GRACE_PERIOD = timedelta(hours=48)


async def list_active_campaigns(context: Context) -> list[Campaign]:
    campaigns = await context.session.scalars(select(Campaign).order_by(Campaign.name))
    return [campaign for campaign in campaigns if campaign.get_status(context.now) is CampaignStatus.ACTIVE]


async def get_campaign(context: Context, *, campaign_id: UUID) -> Campaign:
    """Return an active or ended campaign, for reading."""
    campaign = await context.session.get(Campaign, campaign_id)
    return require_visible_campaign(context, campaign=campaign, campaign_id=campaign_id)


def require_visible_campaign(context: Context, *, campaign: Campaign | None, campaign_id: UUID) -> Campaign:
    if campaign is None or campaign.get_status(context.now) is CampaignStatus.DRAFT:
        raise NotFoundError(f"Campaign {campaign_id} does not exist")
    return campaign


async def get_active_campaign(context: Context, *, campaign_id: UUID) -> Campaign:
    """Return a campaign that accepts writes."""
    campaign = await get_campaign(context, campaign_id=campaign_id)
    if campaign.get_status(context.now) is CampaignStatus.ENDED:
        raise ConflictError(f"Campaign {campaign_id} has ended", code=ErrorCode.CAMPAIGN_ENDED)
    return campaign


def clamp_save_time(context: Context, *, user: User, saved_at: datetime | None) -> datetime:
    """Return the time of Save that a device reported, limited to the lifetime of the account."""
    return min(max(saved_at or context.now, user.created_at), context.now).astimezone(UTC)


async def get_campaign_for_queued_item(
    context: Context, *, campaign_id: UUID, saved_at: datetime
) -> Campaign:
    """Like `get_active_campaign`, but an item saved before the end is accepted for 48 more hours."""
    campaign = await get_campaign(context, campaign_id=campaign_id)
    ends_at = campaign.ends_at
    if ends_at is not None and (saved_at >= ends_at or context.now > ends_at + QUEUE_GRACE_PERIOD):
        raise ConflictError(f"Campaign {campaign_id} has ended", code=ErrorCode.CAMPAIGN_ENDED)
    return campaign


async def join_campaign(context: Context, *, user: User, campaign_id: UUID) -> None:
    campaign = await get_active_campaign(context, campaign_id=campaign_id)
    user.active_campaign_id = campaign.id
