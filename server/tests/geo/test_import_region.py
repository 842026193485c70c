import codecs
import gzip

import pytest
from sqlalchemy import select

from stoopsweep.core.context import open_context
from stoopsweep.geo.importing.region import import_region
from stoopsweep.geo.region_models import FeatureKind, MapFeature, Street
from tests.geo.factories import PARK_SLOPE_POINT
from tests.geo.geojson_files import (
    build_addresses,
    build_boundary_datasets,
    build_search_datasets,
    build_segments,
    import_campaign_region,
    write_region,
)
from tests.geo.steps import list_area_names, reverse_geocode
from tests.support.database import fetch_scalars

LINE = ([-73.99, 40.67], [-73.98, 40.67])


@pytest.fixture
def directory(tmp_path):
    return write_region(tmp_path)


async def test_import_region_reports_each_dataset(run_command, directory):
    result = await run_command("import-region", write_region(directory, **build_search_datasets()))

    assert result.stdout.splitlines()[1:] == [
        "Loaded boroughs: 3",
        "Loaded neighborhoods: 3",
        "Loaded ZIP areas: 3",
        "Loaded parks: 1",
        "Loaded stations: 1",
        "Loaded street segments: 9",
        "Loaded addresses: 11",
        "The region is imported.",
    ]


async def test_import_region_derives_intersections(client, campaign, run_command, directory):
    await run_command("import-region", directory)

    assert (await reverse_geocode(client, campaign, **PARK_SLOPE_POINT))["label"] == "5th Ave & 3rd St"


async def test_import_region_derives_borough_of_street(runtime, run_command, directory):
    await run_command("import-region", directory)

    statement = select(Street.borough_name).where(Street.name == "5th Ave").order_by(Street.borough_name)
    assert await fetch_scalars(runtime, statement) == ["Brooklyn", "Manhattan"]


async def test_import_region_derives_missing_street_class(runtime, run_command, directory):
    streets = [
        *build_segments("BELT PARKWAY", *LINE, postvz_sl="50"),
        *build_segments("FLATBUSH AVENUE", *LINE, postvz_sl=25, x_class="major"),
        *build_segments("LINDEN BOULEVARD", *LINE, postvz_sl=25),
        *build_segments("MAPLE STREET", *LINE),
    ]

    await run_command("import-region", write_region(directory, streets=streets))

    statement = (
        select(MapFeature.category).where(MapFeature.kind == FeatureKind.STREET).order_by(MapFeature.name)
    )
    assert await fetch_scalars(runtime, statement) == ["highway", "major", "major", "local"]


async def test_import_region_leaves_ramps_and_connectors_unnamed(runtime, run_command, directory):
    names = ["MAPLE STREET", "CONNECTOR", "BELT PARKWAY EB EN 4 AVE"]
    streets = [segment for name in names for segment in build_segments(name, *LINE)]

    await run_command("import-region", write_region(directory, streets=streets))

    assert await fetch_scalars(runtime, select(Street.name)) == ["Maple St"]


async def test_import_region_reads_gzip_with_byte_order_mark(run_command, directory):
    path = directory / "streets.geojson"
    path.with_suffix(".geojson.gz").write_bytes(gzip.compress(codecs.BOM_UTF8 + path.read_bytes()))
    path.unlink()

    assert "Loaded street segments: 9" in (await run_command("import-region", directory)).stdout


async def test_copy_region_areas_limits_areas_to_named_boroughs(client, runtime, campaign, directory):
    await import_campaign_region(runtime, campaign, directory, borough_names=[" brooklyn"])

    assert await list_area_names(client, campaign) == ["11215", "Brooklyn", "Park Slope"]


async def test_second_import_keeps_id_of_renamed_area(client, runtime, campaign, run_command, directory):
    await import_campaign_region(runtime, campaign, directory)
    previous_result = await reverse_geocode(client, campaign, **PARK_SLOPE_POINT)
    neighborhoods = build_boundary_datasets()["nta2020"]
    neighborhoods[0]["properties"]["NTAName"] = "The Slope"

    await run_command("import-region", write_region(directory, nta2020=neighborhoods))

    result = await reverse_geocode(client, campaign, **PARK_SLOPE_POINT)
    assert (result["areaNames"]["neighborhood"], result["areaIds"]) == (
        "The Slope",
        previous_result["areaIds"],
    )


async def test_running_import_does_not_affect_lookups(client, runtime, campaign, directory):
    await import_campaign_region(runtime, campaign, directory)
    write_region(directory, streets=build_segments("MAPLE STREET", *LINE))

    async with open_context(runtime) as context:
        await import_region(context.session, directory=directory, report_progress=print)
        result = await reverse_geocode(client, campaign, **PARK_SLOPE_POINT)

    assert result["label"] == "5th Ave & 3rd St"


async def test_failed_import_keeps_previous_data(client, runtime, campaign, run_command, directory):
    await import_campaign_region(runtime, campaign, directory)
    (directory / "streets.geojson").write_text('{"features": [')

    result = await run_command("import-region", directory)

    assert result.exit_code == 1
    assert (await reverse_geocode(client, campaign, **PARK_SLOPE_POINT))["label"] == "5th Ave & 3rd St"


async def test_import_region_names_missing_boundary_file(run_command, directory):
    (directory / "modzcta.geojson").unlink()

    assert (
        "has no modzcta.geojson or modzcta.geojson.gz"
        in (await run_command("import-region", directory)).stderr
    )


async def test_import_region_names_truncated_gzip_file(run_command, directory):
    (directory / "parks.geojson.gz").write_bytes(gzip.compress(b'{"features": []}')[:-9])

    assert (
        "parks.geojson.gz is not a complete gzip file"
        in (await run_command("import-region", directory)).stderr
    )


async def test_import_region_names_address_with_projected_position(run_command, directory):
    write_region(directory, address_points=build_addresses("5 AVE", "3", {"300": [988000, 184000]}))

    result = await run_command("import-region", directory)

    assert "address_points.geojson, feature 1: position [988000.0, 184000.0] is not a WGS84" in result.stderr
