"""Converts the features of each dataset other than streets and addresses to map features."""

from collections.abc import Callable, Iterator
from dataclasses import dataclass

from stoopsweep.geo.importing import datasets
from stoopsweep.geo.importing.geojson import Feature
from stoopsweep.geo.importing.geometries import (
    encode_lines,
    encode_point,
    encode_polygons,
    read_lines,
    read_polygons,
    read_positions,
)
from stoopsweep.geo.importing.staging import StagedFeature
from stoopsweep.geo.region_models import FeatureKind

# Covers parks and other land without a ZIP code.
PLACEHOLDER_ZIP = "99999"
LAND_USE_BY_NTA_TYPE = {"0": "residential", "7": "cemetery", "8": "airport", "9": "park"}
GENERIC_PARK_NAMES = {"Garden", "Lot", "Park", "Playground", "Sitting Area", "Strip", "Triangle"}
# These run along a road for kilometers, so an intersection locates a point better than their name.
LINEAR_PARK_TYPES = {"Mall", "Parkway", "Strip"}

FeatureConverter = Callable[[Feature], Iterator[StagedFeature]]


def convert_polygons(
    feature: Feature, *, code: str | None = None, name: str | None = None, category: str | None = None
) -> Iterator[StagedFeature]:
    if polygons := read_polygons(feature):
        yield StagedFeature(encode_polygons(polygons), code, name, category)


def _convert_borough(feature: Feature) -> Iterator[StagedFeature]:
    return convert_polygons(
        feature, code=feature.get_required_text("borocode"), name=feature.get_required_text("boroname")
    )


def _convert_neighborhood(feature: Feature) -> Iterator[StagedFeature]:
    return convert_polygons(
        feature,
        code=feature.get_required_text("nta2020"),
        name=feature.get_required_text("ntaname"),
        category=LAND_USE_BY_NTA_TYPE.get(feature.get_text("ntatype") or "0", "other"),
    )


def _convert_zip_area(feature: Feature) -> Iterator[StagedFeature]:
    code = feature.get_required_text("modzcta")
    if code != PLACEHOLDER_ZIP:
        postal_codes = ", ".join(filter(None, [feature.get_text("label"), feature.get_text("zcta")]))
        yield from convert_polygons(feature, code=code, name=code, category=postal_codes)


def _convert_park(feature: Feature) -> Iterator[StagedFeature]:
    name, park_type = feature.get_text("signname"), feature.get_text("typecategory")
    return convert_polygons(
        feature,
        name=None if name in GENERIC_PARK_NAMES or park_type in LINEAR_PARK_TYPES else name,
        category="cemetery" if park_type == "Cemetery" else None,
    )


def _convert_station(feature: Feature) -> Iterator[StagedFeature]:
    for position in read_positions(feature):
        name = feature.get_required_text("stop_name")
        yield StagedFeature(encode_point(position), name=name, category=feature.get_text("daytime_routes"))


def _convert_path(feature: Feature) -> Iterator[StagedFeature]:
    if lines := read_lines(feature):
        yield StagedFeature(encode_lines(lines))


@dataclass(frozen=True)
class Layer:
    description: str
    kind: FeatureKind
    dataset: datasets.Dataset
    convert_feature: FeatureConverter


LAYERS = [
    Layer("boroughs", FeatureKind.BOROUGH, datasets.BOROUGHS, _convert_borough),
    Layer("neighborhoods", FeatureKind.NEIGHBORHOOD, datasets.NEIGHBORHOODS, _convert_neighborhood),
    Layer("ZIP areas", FeatureKind.ZIP, datasets.ZIP_AREAS, _convert_zip_area),
    Layer("parks", FeatureKind.PARK, datasets.PARKS, _convert_park),
    Layer("stations", FeatureKind.STATION, datasets.STATIONS, _convert_station),
    Layer("bodies of water", FeatureKind.WATER, datasets.WATER, convert_polygons),
    Layer("polygons of surrounding land", FeatureKind.LAND, datasets.SURROUNDING_LAND, convert_polygons),
    Layer("paths", FeatureKind.PATH, datasets.PATHS, _convert_path),
]
