import json

import pytest

from tests.geo.factories import PARK_SLOPE_POINT
from tests.geo.geojson_files import (
    BROOKLYN_BOX,
    MANHATTAN_BOX,
    build_box_feature,
    build_collection,
    build_feature,
    build_ring,
)
from tests.geo.steps import list_area_names, list_areas, reverse_geocode, search_addresses

RING = build_ring(*BROOKLYN_BOX)
FEATURE = build_box_feature(BROOKLYN_BOX, name="Café Row")
# BROOKLYN_BOX in EPSG:3857.
PROJECTED_FEATURE = build_box_feature((-8237642.3, 4962320.5, -8233189.5, 4966723.8), name="Café Row")
PROJECTED_CRS = {"type": "name", "properties": {"name": "urn:ogc:def:crs:EPSG::3857"}}


def encode_features(*features, encoding="utf-8", **members):
    text = json.dumps(build_collection(features, **members), indent=1, ensure_ascii=False)
    return text.replace("\n", "\r\n").encode(encoding)


def encode_geometry(geometry_type, coordinates):
    return encode_features(build_feature(geometry_type, coordinates, name="Café Row"))


EQUIVALENT_FILES = {
    "byte order mark": encode_features(FEATURE, encoding="utf-8-sig"),
    "UTF-16": encode_features(FEATURE, encoding="utf-16"),
    "attribute case and padding": encode_features(build_box_feature(BROOKLYN_BOX, NAME=" Cafe\u0301  Row ")),
    "single feature": json.dumps(FEATURE).encode(),
    "Z coordinates": encode_geometry("Polygon", [[[*position, 12.5] for position in RING]]),
    "unclosed ring": encode_geometry("Polygon", [RING[:-1]]),
    "self-intersecting ring": encode_geometry("Polygon", [[RING[index] for index in (0, 2, 1, 3, 0)]]),
    "overlapping parts": encode_geometry("MultiPolygon", [[RING], [RING[::-1]]]),
    "geometry collection": encode_features(
        FEATURE | {"geometry": {"type": "GeometryCollection", "geometries": [FEATURE["geometry"]]}}
    ),
    "crs member": encode_features(PROJECTED_FEATURE, crs=PROJECTED_CRS),
    "empty row": encode_features(FEATURE, {"type": "Feature", "properties": None, "geometry": None}),
    "feature outside the region": encode_features(FEATURE, build_box_feature((0, 0, 1, 1), name="Far")),
    "split over features": encode_features(
        build_box_feature((-74.0, 40.66, -73.98, 40.69), name="Café Row"),
        build_box_feature((-73.98, 40.66, -73.96, 40.69), name="CAFÉ ROW"),
    ),
}

INVALID_FILES = {
    "is not valid JSON: Expecting": encode_features(FEATURE)[:-4],
    "is not UTF-8 text": encode_features(FEATURE, encoding="cp1252"),
    "is not a GeoJSON FeatureCollection": b"[]",
    "is Esri JSON or TopoJSON": b'{"features": [{"attributes": {}}]}',
    "contains no features": encode_features(),
    "feature 2: attribute 'name' is missing or empty (attributes: title)": encode_features(
        FEATURE, build_box_feature(MANHATTAN_BOX, title="Chelsea")
    ),
    "feature 1: geometry type is Point, expected Polygon": encode_geometry("Point", RING[0]),
    "feature 1: invalid Polygon coordinates": encode_geometry("Polygon", [[*RING, [None, 1]]]),
    "has no usable polygon": encode_geometry("Polygon", [[RING[0], RING[1], RING[0]]]),
    "coordinates are out of range for EPSG:4326": encode_features(PROJECTED_FEATURE),
    "coordinate system EPSG:999999 is unknown": encode_features(FEATURE, crs="EPSG:999999"),
    "has no area in the region of Clean NYC": encode_geometry(
        "Polygon", [[position[::-1] for position in RING]]
    ),
}


@pytest.fixture
def import_areas(run_command, campaign, tmp_path):
    async def import_content(content, *options, kind="neighborhood"):
        path = tmp_path / "areas.geojson"
        path.write_bytes(content)
        return await run_command("import-areas", campaign.name, path, "--kind", kind, *options)

    return import_content


@pytest.mark.parametrize("variant", EQUIVALENT_FILES)
async def test_import_areas_reads_same_area_from_each_variant(client, campaign, import_areas, variant):
    await import_areas(EQUIVALENT_FILES[variant])

    [area] = await list_areas(client, campaign)
    assert area["name"] == "Café Row"
    assert area["bounds"] == pytest.approx({"west": -74.0, "south": 40.66, "east": -73.96, "north": 40.69})


@pytest.mark.parametrize("expected_cause", INVALID_FILES)
async def test_import_areas_names_cause_and_changes_nothing(client, campaign, import_areas, expected_cause):
    await import_areas(encode_features(build_box_feature(BROOKLYN_BOX, name="Previous")))

    result = await import_areas(INVALID_FILES[expected_cause])

    assert expected_cause in result.stderr
    assert await list_area_names(client, campaign) == ["Previous"]


async def test_import_areas_reprojects_with_crs_option(client, campaign, import_areas):
    await import_areas(encode_features(PROJECTED_FEATURE), "--crs", "epsg:3857")

    result = await reverse_geocode(client, campaign, **PARK_SLOPE_POINT)
    assert result["areaNames"]["neighborhood"] == "Café Row"


@pytest.mark.parametrize("value", ["02134", 2134, 2134.0, "2134.0"])
async def test_import_areas_restores_leading_zero_of_numeric_zip(client, campaign, import_areas, value):
    content = encode_features(build_box_feature(BROOKLYN_BOX, ZIP5=value))

    await import_areas(content, "--name-attribute", "zip5", kind="ZIP")

    assert await list_area_names(client, campaign) == ["02134"]


async def test_import_areas_separates_equal_names_by_code(client, campaign, import_areas):
    features = [
        build_box_feature(box, name="Chelsea", id=index)
        for index, box in enumerate([BROOKLYN_BOX, MANHATTAN_BOX])
    ]

    await import_areas(encode_features(*features), "--code-attribute", "id")

    assert await list_area_names(client, campaign) == ["Chelsea", "Chelsea"]


async def test_import_areas_skips_unnamed_feature_on_request(client, campaign, import_areas):
    await import_areas(encode_features(FEATURE, build_box_feature(MANHATTAN_BOX, name=" ")), "--skip-unnamed")

    assert await list_area_names(client, campaign) == ["Café Row"]


async def test_import_areas_links_neighborhood_to_borough_imported_later(client, campaign, import_areas):
    await import_areas(encode_features(FEATURE))

    await import_areas(encode_features(build_box_feature(BROOKLYN_BOX, name="South Side")), kind="borough")

    [area] = await list_areas(client, campaign, kind="neighborhood")
    assert area["boroughName"] == "South Side"


async def test_second_import_keeps_area_id(client, campaign, import_areas):
    await import_areas(encode_features(FEATURE))
    [previous_area] = await list_areas(client, campaign)

    await import_areas(encode_features(build_box_feature(MANHATTAN_BOX, name="Café Row")))

    [area] = await list_areas(client, campaign)
    assert (area["id"], area["bounds"]["north"]) == (previous_area["id"], 40.77)


async def test_import_areas_retires_absent_areas(client, campaign, areas, import_areas):
    result = await import_areas(encode_features(FEATURE))

    assert result.stdout.endswith("Areas: 1 added, 0 updated, 3 retired\n")
    assert await search_addresses(client, campaign, "park slope") == []
