from datetime import datetime

from tests.campaigns.factories import create_campaign
from tests.contributions.factories import get_contribution_path, log_contribution


async def fetch_daily_points(client, campaign):
    return (await client.get("/me/daily-points", params={"campaignId": str(campaign.id)})).json()


async def fetch_points_by_id(client, campaign):
    return (await fetch_daily_points(client, campaign))["pointsByContributionId"]


async def test_daily_points_span_all_campaigns(client, runtime, campaign):
    first = await log_contribution(client, campaign, bags=3)
    second = await log_contribution(client, await create_campaign(runtime, name="Second campaign"), bags=50)

    assert await fetch_points_by_id(client, campaign) == {first["id"]: 30, second["id"]: 300}


async def test_daily_points_omit_other_users(client, other_client, campaign):
    await log_contribution(other_client, campaign)

    assert await fetch_points_by_id(client, campaign) == {}


async def test_daily_points_omit_deleted_contribution(client, campaign):
    await client.delete(get_contribution_path(await log_contribution(client, campaign)))

    assert await fetch_points_by_id(client, campaign) == {}


async def test_daily_points_reset_at_midnight_in_campaign_time_zone(client, campaign, clock):
    clock.now = datetime.fromisoformat("2027-01-13T23:50-05:00")
    await log_contribution(client, campaign)

    clock.advance_time(minutes=20)

    assert await fetch_points_by_id(client, campaign) == {}


async def test_day_bounds_follow_daylight_saving(client, campaign, clock):
    clock.now = datetime.fromisoformat("2027-03-14T12:00-04:00")

    day = await fetch_daily_points(client, campaign)

    assert (day["startsAt"], day["endsAt"]) == ("2027-03-14T00:00:00-05:00", "2027-03-15T00:00:00-04:00")
