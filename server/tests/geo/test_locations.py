import pytest

from stoopsweep.core.context import open_context
from stoopsweep.core.errors import InvalidInputError
from stoopsweep.geo.locations import resolve_location
from stoopsweep.geo.models import AreaKind
from stoopsweep.geo.region_models import FeatureKind, MapFeature
from tests.campaigns.factories import build_rectangle, create_campaign
from tests.geo.factories import OUTSIDE_POINT, PARK_SLOPE_POINT, create_area, create_park_slope_streets
from tests.geo.steps import reverse_geocode
from tests.support.database import insert_row

NO_AREAS = {"neighborhood": None, "zip": None, "borough": None}


async def test_resolve_location_refuses_point_outside_region(runtime, campaign):
    with pytest.raises(InvalidInputError, match="Outside this campaign's area"):
        async with open_context(runtime) as context:
            await resolve_location(context, campaign_id=campaign.id, **OUTSIDE_POINT)


async def test_reverse_geocode_names_containing_areas(client, campaign, areas):
    result = await reverse_geocode(client, campaign, **PARK_SLOPE_POINT)

    assert result["areaNames"] == {"neighborhood": "Park Slope", "zip": "11215", "borough": "Brooklyn"}


@pytest.mark.parametrize(
    ("lat", "expected_name"), [(40.6425, "Park Slope"), (40.6415, None)], ids=["1950m", "2060m"]
)
async def test_reverse_geocode_takes_nearest_area_within_2_km(client, campaign, areas, lat, expected_name):
    result = await reverse_geocode(client, campaign, lat=lat, lng=-73.98)

    assert result["areaNames"]["neighborhood"] == expected_name


async def test_reverse_geocode_compares_distances_in_meters(client, runtime, campaign):
    kind = AreaKind.NEIGHBORHOOD
    await create_area(
        runtime, campaign, kind=kind, name="840 m east", west=-73.94, south=40.69, east=-73.93, north=40.71
    )
    await create_area(
        runtime, campaign, kind=kind, name="1 km north", west=-73.96, south=40.709, east=-73.945, north=40.72
    )

    result = await reverse_geocode(client, campaign, lat=40.7, lng=-73.95)

    assert result["areaNames"]["neighborhood"] == "840 m east"


async def test_reverse_geocode_ignores_areas_of_other_campaign(client, runtime, areas):
    other_campaign = await create_campaign(runtime, name="Other")

    result = await reverse_geocode(client, other_campaign, **PARK_SLOPE_POINT)

    assert result["areaIds"] == NO_AREAS


async def test_reverse_geocode_reports_point_outside_region(client, campaign, areas):
    result = await reverse_geocode(client, campaign, **OUTSIDE_POINT)

    assert result == {"isInsideRegion": False, "label": None, "areaIds": NO_AREAS, "areaNames": NO_AREAS}


async def test_reverse_geocode_requires_token(anonymous_client, campaign):
    response = await anonymous_client.post(
        "/geocode/reverse", json={"campaignId": str(campaign.id), **PARK_SLOPE_POINT}
    )

    assert response.status_code == 401


@pytest.mark.parametrize(
    ("lat", "lng", "expected_label"),
    [
        pytest.param(40.6727, -73.9831, "5th Ave & 3rd St", id="corner names the larger street first"),
        pytest.param(40.6728, -73.982, "3rd St & 5th Ave", id="mid-block names the nearer street first"),
        pytest.param(40.678, -73.9832, "5th Ave", id="no intersection within 200 m"),
        pytest.param(40.678, -73.978, None, id="no street within 150 m"),
    ],
)
async def test_reverse_geocode_labels_point_by_streets(client, runtime, campaign, lat, lng, expected_label):
    await create_park_slope_streets(runtime)

    assert (await reverse_geocode(client, campaign, lat=lat, lng=lng))["label"] == expected_label


async def test_reverse_geocode_labels_point_in_park_by_park_name(client, runtime, campaign):
    await create_park_slope_streets(runtime)
    boundary = build_rectangle(west=-73.985, south=40.672, east=-73.9835, north=40.6726)
    await insert_row(runtime, MapFeature(kind=FeatureKind.PARK, name="Washington Park", geometry=boundary))

    assert (await reverse_geocode(client, campaign, lat=40.6723, lng=-73.984))["label"] == "Washington Park"
