from tests.contributions.factories import log_contribution
from tests.geo.factories import PARK_SLOPE_POINT, WEST_VILLAGE_POINT
from tests.leaderboards.steps import list_entries, request_leaderboard


async def list_boroughs(client, campaign):
    response = await client.get("/leaderboard/boroughs", params={"campaignId": campaign.id})
    return [(borough["name"], borough["isMine"]) for borough in response.json()["items"]]


async def test_borough_leaderboard_counts_only_points_earned_there(client, campaign, areas):
    await log_contribution(client, campaign, bags=2, **PARK_SLOPE_POINT)
    await log_contribution(client, campaign, bags=5, **WEST_VILLAGE_POINT)

    assert await list_entries(client, campaign, boroughId=areas.brooklyn.id) == [(1, "Ada", 20)]


async def test_neighborhood_id_is_refused_as_borough_id(client, campaign, areas):
    response = await request_leaderboard(client, campaign, boroughId=areas.gowanus.id)

    assert response.json()["fields"] == {"boroughId": "boroughId refers to an area of kind neighborhood"}


async def test_own_borough_is_that_of_the_latest_contribution(client, campaign, areas, clock):
    await log_contribution(client, campaign, bags=9, **PARK_SLOPE_POINT)
    clock.advance_time(hours=1)
    await log_contribution(client, campaign, bags=1, **WEST_VILLAGE_POINT)

    assert await list_boroughs(client, campaign) == [("Manhattan", True), ("Brooklyn", False)]


async def test_deleted_contribution_does_not_set_the_own_borough(client, campaign, areas):
    contribution = await log_contribution(client, campaign, **WEST_VILLAGE_POINT)

    await client.delete(f"/contributions/{contribution['id']}")

    assert await list_boroughs(client, campaign) == [("Brooklyn", False), ("Manhattan", False)]
