from stoopsweep.core.context import open_context
from stoopsweep.geo.importing.campaign_areas import build_borough_region
from tests.geo.geojson_files import import_campaign_region
from tests.geo.steps import reverse_geocode
from tests.support.database import update_row

EXPECTED_AREA_NAMES = {
    "on land": (40.6727, -73.9833, ["Park Slope", "11215", "Brooklyn"]),
    "46 m offshore": (40.7345, -74.0125, ["West Village", "10014", "Manhattan"]),
    "in the placeholder ZIP area": (40.7718, -73.9748, ["Central Park", "10023", "Manhattan"]),
}
OUTSIDE_POINTS = {"Hoboken": (40.744, -74.0324), "0, 0": (0, 0)}


async def test_packaged_boundaries_locate_new_york_points(client, runtime, campaign, subtests):
    """The cases are subtests because they share one import of the whole city."""
    await import_campaign_region(runtime, campaign, directory=None)
    async with open_context(runtime) as context:
        region = await build_borough_region(context.session)
    await update_row(runtime, campaign, region=region)

    for description, (lat, lng, expected_names) in EXPECTED_AREA_NAMES.items():
        with subtests.test(f"point {description} has areas"):
            result = await reverse_geocode(client, campaign, lat=lat, lng=lng)
            assert list(result["areaNames"].values()) == expected_names
    for description, (lat, lng) in OUTSIDE_POINTS.items():
        with subtests.test(f"{description} is outside the region"):
            assert (await reverse_geocode(client, campaign, lat=lat, lng=lng))["isInsideRegion"] is False
    with subtests.test("point in a large park has its name as label"):
        assert (await reverse_geocode(client, campaign, lat=40.662, lng=-73.969))["label"] == "Prospect Park"
