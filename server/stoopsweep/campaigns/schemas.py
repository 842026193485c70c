from datetime import datetime
from uuid import UUID

from stoopsweep.campaigns.models import Campaign, CampaignStatus
from stoopsweep.core.pagination import Page
from stoopsweep.core.schemas import ApiModel, Bounds


class CampaignRead(ApiModel):
    id: UUID
    name: str
    description: str
    region: Bounds
    time_zone: str
    starts_at: datetime | None
    ends_at: datetime | None
    rewards_enabled: bool
    status: CampaignStatus


class CampaignPage(Page[CampaignRead]):
    pass


def build_campaign_read(campaign: Campaign, now: datetime) -> CampaignRead:
    return CampaignRead(
        id=campaign.id,
        name=campaign.name,
        description=campaign.description,
        region=Bounds.model_validate(campaign),
        time_zone=campaign.time_zone,
        starts_at=campaign.starts_at,
        ends_at=campaign.ends_at,
        rewards_enabled=campaign.rewards_enabled,
        status=campaign.get_status(now),
    )
