"""Builds GeoJSON documents and a miniature region directory."""

import json
from itertools import pairwise

from stoopsweep.core.context import open_context
from stoopsweep.geo.importing.campaign_areas import copy_region_areas
from stoopsweep.geo.importing.region import import_region

# Each is west, south, east, north.
BROOKLYN_BOX = (-74.0, 40.66, -73.96, 40.69)
MANHATTAN_BOX = (-74.01, 40.72, -73.97, 40.77)
QUEENS_BOX = (-73.94, 40.75, -73.9, 40.78)


def build_ring(west, south, east, north):
    return [[west, south], [east, south], [east, north], [west, north], [west, south]]


def build_feature(geometry_type, coordinates, **properties):
    return {
        "type": "Feature",
        "properties": properties,
        "geometry": {"type": geometry_type, "coordinates": coordinates},
    }


def build_box_feature(box, **properties):
    return build_feature("Polygon", [build_ring(*box)], **properties)


def build_collection(features, **members):
    return {"type": "FeatureCollection", "features": features, **members}


def write_features(path, features, **members):
    path.write_text(json.dumps(build_collection(features, **members)))
    return path


def build_segments(name, *positions, **properties):
    return [
        build_feature("MultiLineString", [line], street=name, **properties) for line in pairwise(positions)
    ]


def build_addresses(street_name, borough_code, positions_by_number):
    return [
        build_feature(
            "Point", position, house_number=number, full_street_name=street_name, boroughcode=borough_code
        )
        for number, position in positions_by_number.items()
    ]


def build_boundary_datasets():
    rows = [
        (BROOKLYN_BOX, "3", "Brooklyn", "BK0602", "Park Slope", "11215"),
        (MANHATTAN_BOX, "1", "Manhattan", "MN0502", "Midtown-Times Square", "10001"),
        (QUEENS_BOX, "4", "Queens", "QN0103", "Astoria (Central)", "11103"),
    ]
    datasets = {"boroughs": [], "nta2020": [], "modzcta": []}
    for box, borough_code, borough_name, code, name, zip_code in rows:
        datasets["boroughs"].append(build_box_feature(box, borocode=borough_code, boroname=borough_name))
        datasets["nta2020"].append(build_box_feature(box, NTA2020=code, NTAName=name, NTAType="0"))
        datasets["modzcta"].append(build_box_feature(box, modzcta=zip_code))
    datasets["modzcta"][1]["properties"]["label"] = "10001, 10118"
    return datasets


def build_streets():
    return [
        *build_segments(
            "5 AVENUE", [-73.9833, 40.665], [-73.9833, 40.6727], [-73.9833, 40.677], [-73.9833, 40.68]
        ),
        *build_segments("3 STREET", [-73.989, 40.6727], [-73.9833, 40.6727], [-73.975, 40.6727]),
        *build_segments("UNION STREET", [-73.989, 40.677], [-73.9833, 40.677]),
        *build_segments("AVENUE X", [-73.989, 40.665], [-73.9833, 40.665]),
        *build_segments("5 AVENUE", [-73.985, 40.74], [-73.985, 40.755]),
        *build_segments("WEST 42 STREET", [-73.995, 40.755], [-73.985, 40.755]),
    ]


def build_search_datasets():
    return {
        "address_points": [
            *build_addresses("5 AVE", "3", {"300": [-73.983, 40.674], "350": [-73.983, 40.672]}),
            *build_addresses("5 AVE", "1", {"350": [-73.985, 40.748], "1": [-73.985, 40.732]}),
            *build_addresses("W  42 ST", "1", {"200": [-73.987, 40.755]}),
            *build_addresses("E  42 ST", "1", {"200": [-73.974, 40.755]}),
            *build_addresses("AVE OF THE AMERICAS", "1", {"1221": [-73.982, 40.759]}),
            *build_addresses("MAC DOUGAL ST", "1", {"124": [-74.0, 40.73]}),
            *build_addresses("ST MARKS PL", "1", {"7": [-73.989, 40.729]}),
            *build_addresses("30 AVE", "4", {"40-11": [-73.915, 40.764]}),
            *build_addresses("STEINWAY ST", "4", {"25-74": [-73.912, 40.767]}),
        ],
        "parks": [build_box_feature((-73.974, 40.661, -73.962, 40.67), signname="Prospect Park")],
        "subway_stations": [
            build_feature(
                "Point", [-73.978, 40.684], stop_name="Atlantic Av-Barclays Ctr", daytime_routes="B Q"
            )
        ],
    }


def write_region(directory, **datasets):
    """Write three boroughs with a few streets. `datasets` adds or replaces files, by file stem."""
    for file_stem, features in (build_boundary_datasets() | {"streets": build_streets()} | datasets).items():
        write_features(directory / f"{file_stem}.geojson", features)
    return directory


async def import_campaign_region(runtime, campaign, directory, borough_names=None):
    async with open_context(runtime) as context:
        await import_region(context.session, directory=directory, report_progress=print)
        await copy_region_areas(context.session, campaign_id=campaign.id, borough_names=borough_names)
