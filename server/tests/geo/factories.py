from functools import partial
from types import SimpleNamespace

from geoalchemy2 import WKTElement

from stoopsweep.core.context import open_context
from stoopsweep.geo.areas import rebuild_area_parts
from stoopsweep.geo.models import Area, AreaKind
from stoopsweep.geo.region_models import FeatureKind, Intersection, MapFeature, Street
from tests.campaigns.factories import build_rectangle

PARK_SLOPE_POINT = {"lat": 40.6727, "lng": -73.9833}
GOWANUS_POINT = {"lat": 40.675, "lng": -73.995}
WEST_VILLAGE_POINT = {"lat": 40.735, "lng": -74.005}
# Inside the region of the `campaign` fixture, and more than 2 km from every area of `create_areas`.
PENDING_POINT = {"lat": 40.79, "lng": -73.91}
OUTSIDE_POINT = {"lat": 40.744, "lng": -74.0324}


async def create_area(runtime, campaign, *, kind, name, borough_id=None, **bounds):
    area = Area(
        campaign_id=campaign.id,
        kind=kind,
        code=name,
        name=name,
        borough_id=borough_id,
        boundary=build_rectangle(**bounds),
    )
    async with open_context(runtime) as context:
        context.session.add(area)
        await context.session.flush()
        await rebuild_area_parts(context.session, campaign_id=campaign.id)
    return area


async def create_areas(runtime, campaign):
    """Create two boroughs with three rectangular neighborhoods, each of which is also a ZIP area."""
    create_borough = partial(create_area, runtime, campaign, kind=AreaKind.BOROUGH)
    brooklyn = await create_borough(name="Brooklyn", west=-74.0, south=40.66, east=-73.97, north=40.69)
    manhattan = await create_borough(name="Manhattan", west=-74.01, south=40.72, east=-73.99, north=40.75)
    areas = {"brooklyn": brooklyn, "manhattan": manhattan}
    for name, zip_code, borough, west, east in [
        ("Park Slope", "11215", brooklyn, -73.99, -73.97),
        ("Gowanus", "11217", brooklyn, -74.0, -73.99),
        ("West Village", "10014", manhattan, -74.01, -73.99),
    ]:
        bounds = {"west": west, "south": borough.south, "east": east, "north": borough.north}
        create_child = partial(create_area, runtime, campaign, borough_id=borough.id, **bounds)
        areas[name.lower().replace(" ", "_")] = await create_child(kind=AreaKind.NEIGHBORHOOD, name=name)
        areas[f"zip_{zip_code}"] = await create_child(kind=AreaKind.ZIP, name=zip_code)
    return SimpleNamespace(**areas)


async def create_park_slope_streets(runtime):
    """Create 5th Ave (north to south) and 3rd St (east to west), which cross at PARK_SLOPE_POINT."""
    async with open_context(runtime) as context:
        for street_id, cross_street_id, name, weight, line in [
            (1, 2, "5th Ave", 100, "LINESTRING(-73.9833 40.665, -73.9833 40.68)"),
            (2, 1, "3rd St", 10, "LINESTRING(-73.989 40.6727, -73.975 40.6727)"),
        ]:
            geometry = WKTElement(line, srid=4326)
            context.session.add_all(
                [
                    Street(
                        id=street_id, name=name, borough_name="Brooklyn", weight=weight, **PARK_SLOPE_POINT
                    ),
                    MapFeature(
                        kind=FeatureKind.STREET,
                        name=name,
                        category="local",
                        street_id=street_id,
                        geometry=geometry,
                    ),
                    Intersection(street_id=street_id, cross_street_id=cross_street_id, **PARK_SLOPE_POINT),
                ]
            )
