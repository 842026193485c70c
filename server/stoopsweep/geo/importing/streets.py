"""Stores streets with their lines, addresses and intersections."""

from collections import defaultdict
from collections.abc import Iterator, Mapping, Sequence
from itertools import permutations
from statistics import median

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from stoopsweep.geo.importing.addresses import StreetAddresses, StreetKey, build_street_key
from stoopsweep.geo.importing.geometries import Line, encode_lines
from stoopsweep.geo.importing.map_features import insert_map_features
from stoopsweep.geo.importing.segments import Segment
from stoopsweep.geo.importing.staging import StagedFeature, copy_records
from stoopsweep.geo.names import format_street_name
from stoopsweep.geo.region_models import FeatureKind, Intersection, MapFeature, Street

STREET_COLUMNS = ["id", "name", "borough_name", "weight", "lat", "lng", *StreetAddresses._fields[1:]]
INTERSECTION_COLUMNS = ["street_id", "cross_street_id", "lat", "lng"]


class ImportedStreet:
    def __init__(self, street_id: int, source_name: str) -> None:
        self.id = street_id
        self.name = format_street_name(source_name)
        self.lines: list[Line] = []
        self.addresses = StreetAddresses(source_name)

    def find_center(self) -> tuple[float, float]:
        """Return the latitude and longitude of the street's point nearest to its median position."""
        points = [(line[0][1], line[0][0]) for line in self.lines] or list(
            zip(self.addresses.house_lats, self.addresses.house_lngs, strict=True)
        )
        median_lat, median_lng = (median(values) for values in zip(*points, strict=True))
        return min(points, key=lambda point: abs(point[0] - median_lat) + abs(point[1] - median_lng))


StreetRegistry = dict[StreetKey, ImportedStreet]


def _register_street(streets: StreetRegistry, street_key: StreetKey, source_name: str) -> ImportedStreet:
    if street_key not in streets:
        streets[street_key] = ImportedStreet(len(streets) + 1, source_name)
    return streets[street_key]


async def store_segments(
    session: AsyncSession, segments: Sequence[Segment], *, file_name: str
) -> StreetRegistry:
    """Store the merged lines and the intersections of `segments`, and return their streets."""
    streets: StreetRegistry = {}
    line_groups: dict[tuple[ImportedStreet | None, str], list[Line]] = defaultdict(list)
    for segment in segments:
        street = None
        if segment.source_name:
            street_key = build_street_key(segment.source_name, segment.borough_code)
            street = _register_street(streets, street_key, segment.source_name)
            street.lines.append(segment.line)
        line_groups[street, segment.street_class].append(segment.line)
    features = [
        StagedFeature(
            encode_lines(lines),
            name=street.name if street else None,
            category=street_class,
            street_id=street.id if street else None,
        )
        for (street, street_class), lines in line_groups.items()
    ]
    await insert_map_features(session, FeatureKind.STREET, features, file_name=file_name)
    await copy_records(
        session, Intersection.__tablename__, INTERSECTION_COLUMNS, sorted(_find_intersections(streets))
    )
    return streets


def _find_intersections(streets: StreetRegistry) -> Iterator[tuple[int, int, float, float]]:
    """Segments are split where streets meet, so an intersection is an endpoint of several streets."""
    street_ids_by_endpoint: dict[tuple[float, float], set[int]] = defaultdict(set)
    for street in streets.values():
        for line in street.lines:
            for position in (line[0], line[-1]):
                street_ids_by_endpoint[round(position[1], 6), round(position[0], 6)].add(street.id)
    for (lat, lng), street_ids in street_ids_by_endpoint.items():
        for street_id, cross_street_id in permutations(street_ids, 2):
            yield street_id, cross_street_id, lat, lng


async def store_streets(
    session: AsyncSession, streets: StreetRegistry, addresses: Mapping[StreetKey, StreetAddresses]
) -> None:
    """Store `streets`, and those that occur only in `addresses`."""
    for street_key, street_addresses in addresses.items():
        _register_street(streets, street_key, street_addresses.source_name).addresses = street_addresses
    boroughs = await session.execute(
        select(MapFeature.code, MapFeature.name).where(MapFeature.kind == FeatureKind.BOROUGH)
    )
    borough_names = {borough.code: borough.name for borough in boroughs}
    records = (
        (
            street.id,
            street.name,
            borough_names.get(borough_code),
            len(street.lines) + len(street.addresses.house_keys),
            *street.find_center(),
            *street.addresses[1:],
        )
        for (_, borough_code), street in streets.items()
    )
    await copy_records(session, Street.__tablename__, STREET_COLUMNS, records)
