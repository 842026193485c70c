import json

import pytest
from geoalchemy2 import WKTElement

from stoopsweep.core.context import open_context
from stoopsweep.geo.region_models import FeatureKind, MapFeature
from stoopsweep.tiles.service import build_tiles
from stoopsweep.tiles.tilesets import find_tile
from tests.campaigns.factories import build_rectangle
from tests.geo.factories import PARK_SLOPE_POINT, create_park_slope_streets
from tests.support.database import insert_row

PARK_SLOPE_TILE = "region/14/4824/6162.pbf"


async def create_polygon_feature(runtime, kind, *, name=None, west=-73.99, east=-73.98):
    geometry = build_rectangle(west=west, south=40.67, east=east, north=40.675)
    await insert_row(runtime, MapFeature(kind=kind, name=name, geometry=geometry))


@pytest.fixture
async def borough(app, runtime):
    await create_polygon_feature(runtime, FeatureKind.BOROUGH, name="Brooklyn")


@pytest.fixture
async def tracts(borough, runtime):
    await create_polygon_feature(runtime, FeatureKind.TRACT, east=-73.985)
    await create_polygon_feature(runtime, FeatureKind.TRACT, west=-73.985)


@pytest.fixture
def output_directory(tmp_path):
    return tmp_path / "map" / "tiles"


def test_find_tile_returns_web_mercator_address():
    assert find_tile(**PARK_SLOPE_POINT, zoom=14) == (14, 4824, 6162)


async def test_tile_is_uncompressed_and_contains_street_name(borough, runtime, run_command, output_directory):
    await create_park_slope_streets(runtime)

    await run_command("build-tiles", "--output", output_directory)

    assert b"5th Ave" in (output_directory / PARK_SLOPE_TILE).read_bytes()


async def test_tile_contains_formatted_label(borough, runtime, run_command, output_directory):
    geometry = WKTElement("POINT(-73.9833 40.6727)", srid=4326)
    await insert_row(runtime, MapFeature(kind=FeatureKind.STATION, name="4 Av\u20139 St", geometry=geometry))

    await run_command("build-tiles", "--output", output_directory)

    assert b"4 Av-9 St" in (output_directory / PARK_SLOPE_TILE).read_bytes()


async def test_tilejson_points_to_bundled_assets(borough, run_command, output_directory):
    await run_command("build-tiles", "--output", output_directory)

    tilejson = json.loads((output_directory / "region.json").read_text())
    assert tilejson["tiles"] == ["asset://map/tiles/region/{z}/{x}/{y}.pbf"]


async def test_tile_with_sea_also_contains_land_of_region(borough, run_command, output_directory):
    await run_command("build-tiles", "--output", output_directory)

    content = (output_directory / "surroundings/10/301/385.pbf").read_bytes()
    assert b"sea" in content
    assert b"coarse_land" in content


async def test_tract_borders_are_drawn_without_streets(tracts, run_command, output_directory):
    await run_command("build-tiles", "--output", output_directory)

    assert b"tract" in (output_directory / PARK_SLOPE_TILE).read_bytes()


async def test_tract_grid_is_drawn_without_streets(tracts, run_command, output_directory):
    await run_command("build-tiles", "--output", output_directory)

    assert b"tract_grid" in (output_directory / PARK_SLOPE_TILE).read_bytes()


async def test_tract_borders_are_omitted_with_streets(tracts, runtime, run_command, output_directory):
    await create_park_slope_streets(runtime)

    await run_command("build-tiles", "--output", output_directory)

    assert b"tract" not in (output_directory / PARK_SLOPE_TILE).read_bytes()


async def test_build_replaces_earlier_build(borough, run_command, output_directory):
    (output_directory / "region" / "99").mkdir(parents=True)

    await run_command("build-tiles", "--output", output_directory)

    assert not (output_directory / "region" / "99").exists()


async def test_failed_build_keeps_earlier_build(borough, runtime, output_directory):
    output_directory.mkdir(parents=True)
    (output_directory / "region.json").write_text("earlier build")

    def raise_disk_error(*_):
        raise OSError("No space left on device")

    with pytest.raises(OSError, match="No space"):
        async with open_context(runtime) as context:
            await build_tiles(
                context.session, output_directory=output_directory, report_progress=raise_disk_error
            )

    assert (output_directory / "region.json").read_text() == "earlier build"


async def test_build_refuses_directory_with_other_files(borough, run_command, output_directory):
    output_directory.mkdir(parents=True)
    (output_directory / "notes.txt").touch()

    result = await run_command("build-tiles", "--output", output_directory)

    assert "contains notes.txt, which build-tiles would delete" in result.output


async def test_build_without_region_names_import_command(run_command, output_directory):
    result = await run_command("build-tiles", "--output", output_directory)

    assert "Run import-region first" in result.output
