import pytest

from tests.contributions.factories import log_contribution
from tests.geo.factories import GOWANUS_POINT, PARK_SLOPE_POINT, WEST_VILLAGE_POINT
from tests.support.database import update_row

pytestmark = pytest.mark.usefixtures("areas")


async def list_ranks(client, campaign, kind="neighborhood"):
    response = await client.get("/stats/areas", params={"campaignId": campaign.id, "kind": kind})
    return [(area["rank"], area["name"]) for area in response.json()["items"]]


async def test_tied_areas_share_a_rank(client, campaign):
    await log_contribution(client, campaign, bags=3, **PARK_SLOPE_POINT)
    await log_contribution(client, campaign, bags=3, **GOWANUS_POINT)
    await log_contribution(client, campaign, bags=1, **WEST_VILLAGE_POINT)

    assert await list_ranks(client, campaign) == [(1, "Gowanus"), (1, "Park Slope"), (3, "West Village")]


async def test_pounds_order_areas_with_equal_bags(client, campaign):
    await log_contribution(client, campaign, bags=3, **PARK_SLOPE_POINT)
    await log_contribution(client, campaign, bags=3, pounds=5, **WEST_VILLAGE_POINT)

    assert await list_ranks(client, campaign, "borough") == [(1, "Manhattan"), (2, "Brooklyn")]


async def test_area_without_contributions_is_unranked(client, campaign):
    await log_contribution(client, campaign, **WEST_VILLAGE_POINT)

    assert await list_ranks(client, campaign, "borough") == [(1, "Manhattan"), (None, "Brooklyn")]


async def test_area_is_unranked_after_its_only_contribution_is_deleted(client, campaign):
    contribution = await log_contribution(client, campaign, **WEST_VILLAGE_POINT)

    await client.delete(f"/contributions/{contribution['id']}")

    assert await list_ranks(client, campaign, "borough") == [(None, "Brooklyn"), (None, "Manhattan")]


async def test_retired_area_is_omitted(client, campaign, areas, runtime):
    await update_row(runtime, areas.manhattan, is_retired=True)

    assert await list_ranks(client, campaign, "borough") == [(None, "Brooklyn")]
