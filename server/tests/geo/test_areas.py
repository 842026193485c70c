import pytest

from stoopsweep.geo.models import AreaKind
from tests.campaigns.factories import create_campaign
from tests.geo.factories import create_area
from tests.geo.steps import list_area_names


async def test_list_areas_sorts_one_kind_by_name(client, campaign, areas):
    assert await list_area_names(client, campaign, kind="neighborhood") == [
        "Gowanus",
        "Park Slope",
        "West Village",
    ]


@pytest.mark.parametrize("query", ["hells", " HELL’S  kit", "kitchen hell's", "héll"])
async def test_list_areas_ignores_case_accents_and_punctuation(client, runtime, campaign, areas, query):
    bounds = {"west": -74.0, "south": 40.76, "east": -73.99, "north": 40.77}
    await create_area(runtime, campaign, kind=AreaKind.NEIGHBORHOOD, name="Hell's Kitchen", **bounds)

    assert await list_area_names(client, campaign, query=query) == ["Hell's Kitchen"]


async def test_list_areas_matches_borough_name(client, campaign, areas):
    assert await list_area_names(client, campaign, kind="zip", query="brooklyn") == ["11215", "11217"]


async def test_get_area_returns_borough_name_and_bounds(client, campaign, areas):
    response = await client.get(f"/areas/{areas.park_slope.id}", params={"campaignId": str(campaign.id)})

    assert response.json()["boroughName"] == "Brooklyn"
    assert response.json()["bounds"] == {"west": -73.99, "south": 40.66, "east": -73.97, "north": 40.69}


async def test_get_area_refuses_area_of_other_campaign(client, runtime, areas):
    other_campaign = await create_campaign(runtime, name="Other")

    response = await client.get(
        f"/areas/{areas.park_slope.id}", params={"campaignId": str(other_campaign.id)}
    )

    assert response.status_code == 404


async def test_list_area_outlines_returns_multipolygon_coordinates(client, campaign, areas):
    response = await client.get("/areas/outlines", params={"campaignId": str(campaign.id), "kind": "borough"})

    assert response.json()["items"][0]["coordinates"] == [
        [[[-74.0, 40.66], [-73.97, 40.66], [-73.97, 40.69], [-74.0, 40.69], [-74.0, 40.66]]]
    ]
