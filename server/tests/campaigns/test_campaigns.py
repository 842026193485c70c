from datetime import timedelta

from tests.campaigns.factories import create_campaign
from tests.support.responses import get_status_and_code


async def list_campaign_names(client):
    response = await client.get("/campaigns")
    return [item["name"] for item in response.json()["items"]]


async def test_list_campaigns_sorts_by_name(client, runtime):
    await create_campaign(runtime, name="Bronx River Days")

    assert await list_campaign_names(client) == ["Bronx River Days", "Clean NYC"]


async def test_list_campaigns_omits_unpublished_campaign(client, runtime):
    await create_campaign(runtime, name="Draft", is_published=False)

    assert await list_campaign_names(client) == ["Clean NYC"]


async def test_list_campaigns_omits_campaign_before_its_start(client, runtime, clock):
    await create_campaign(runtime, name="Spring", starts_at=clock.now + timedelta(days=1))

    assert await list_campaign_names(client) == ["Clean NYC"]


async def test_list_campaigns_omits_ended_campaign(client, runtime, clock):
    await create_campaign(runtime, name="Autumn", ends_at=clock.now)

    assert await list_campaign_names(client) == ["Clean NYC"]


async def test_get_campaign_returns_region_bounds(client, campaign):
    response = await client.get(f"/campaigns/{campaign.id}")

    assert response.json()["region"] == {"west": -74.02, "south": 40.6, "east": -73.9, "north": 40.8}


async def test_get_campaign_reports_ended_status(client, runtime, clock):
    ended_campaign = await create_campaign(runtime, name="Autumn", ends_at=clock.now)

    response = await client.get(f"/campaigns/{ended_campaign.id}")

    assert response.json()["status"] == "ended"


async def test_join_campaign_sets_active_campaign(create_client, campaign):
    client = await create_client(active_campaign_id=None)

    await client.post(f"/campaigns/{campaign.id}/join")

    assert (await client.get("/me")).json()["activeCampaignId"] == str(campaign.id)


async def test_join_campaign_refuses_ended_campaign(client, runtime, clock):
    ended_campaign = await create_campaign(runtime, name="Autumn", ends_at=clock.now)

    response = await client.post(f"/campaigns/{ended_campaign.id}/join")

    assert get_status_and_code(response) == (409, "campaign_ended")
