from sqlalchemy.ext.asyncio import AsyncSession

from stoopsweep.campaigns.models import Campaign
from stoopsweep.core.schemas import ApiModel
from stoopsweep.geo.importing.campaign_areas import build_borough_region, copy_region_areas
from stoopsweep.milestones.administration import write_default_milestones


class DemoCampaign(ApiModel):
    name: str
    description: str
    # None covers all five boroughs.
    borough_names: list[str] | None
    rewards_enabled: bool


CITYWIDE_CAMPAIGN = DemoCampaign(
    name="Clean NYC",
    description="Five boroughs, one friendly competition. Every bag you fill moves your neighborhood up.",
    borough_names=None,
    rewards_enabled=True,
)
EMPTY_CAMPAIGN = DemoCampaign(
    name="Brooklyn Fresh Start",
    description="A brand-new campaign for Brooklyn's blocks. Be the first on the map.",
    borough_names=["Brooklyn"],
    rewards_enabled=False,
)


async def create_demo_campaign(session: AsyncSession, definition: DemoCampaign) -> Campaign:
    campaign = Campaign(
        name=definition.name,
        description=definition.description,
        region=await build_borough_region(session, borough_names=definition.borough_names),
        time_zone="America/New_York",
        rewards_enabled=definition.rewards_enabled,
    )
    session.add(campaign)
    await session.flush()
    await copy_region_areas(session, campaign_id=campaign.id, borough_names=definition.borough_names)
    await write_default_milestones(session, campaign_id=campaign.id)
    return campaign
