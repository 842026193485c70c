"""Locates a house number on a street, exactly or from its neighbors."""

from collections.abc import Sequence
from math import log10
from statistics import median
from typing import NamedTuple

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from stoopsweep.geo.search.entries import Point

MAX_INTERPOLATION_DISTANCE_M = 500
# A number that differs by more than this from every known one is not offered as an address.
MAX_ESTIMATED_KEY_DIFFERENCE = 20
ESTIMATE_COST = 0.2
# Cost of a tenfold difference between the typed number and the nearest known one.
KEY_DIFFERENCE_COST = 0.25
UNKNOWN_NUMBER_COST = 0.5

# width_bucket is a binary search. The slices are the 12 addresses on each side of the key.
SELECT_NEIGHBORS = text("""
    SELECT
        house_keys[first:last] AS keys, house_numbers[first:last] AS numbers,
        house_lats[first:last] AS lats, house_lngs[first:last] AS lngs
    FROM unnest(CAST(:street_ids AS integer[]), CAST(:house_keys AS integer[]))
        WITH ORDINALITY AS lookup (street_id, house_key, index)
    LEFT JOIN streets ON streets.id = lookup.street_id,
        width_bucket(house_key, house_keys) AS bucket,
        LATERAL (SELECT bucket - 11 AS first, bucket + 12 AS last) AS slice
    ORDER BY index
""")


class House(NamedTuple):
    key: int
    number: str
    lat: float
    lng: float

    @property
    def point(self) -> Point:
        return Point(self.lat, self.lng)


class HouseMatch(NamedTuple):
    cost: float
    number: str
    point: Point


async def locate_houses(
    session: AsyncSession, *, street_ids: Sequence[int], house_keys: Sequence[int]
) -> list[HouseMatch | None]:
    """Return a match for each pair of street id and house key, or None where the street has no addresses."""
    rows = await session.execute(SELECT_NEIGHBORS, {"street_ids": street_ids, "house_keys": house_keys})
    return [
        _locate_house(house_key, list(map(House, keys, numbers, lats, lngs))) if keys else None
        for house_key, (keys, numbers, lats, lngs) in zip(house_keys, rows, strict=True)
    ]


def _locate_house(key: int, neighbors: list[House]) -> HouseMatch:
    if exact_houses := [house for house in neighbors if house.key == key]:
        # Of several points with one number, a misplaced one is far from the neighbors.
        center = Point(median(house.lat for house in neighbors), median(house.lng for house in neighbors))
        house = min(exact_houses, key=lambda house: center.get_distance_m(house.point))
        return HouseMatch(0.0, house.number, house.point)

    same_side = [house for house in neighbors if house.key % 2 == key % 2]
    nearest = min(neighbors, key=lambda house: abs(house.key - key) + (0 if house in same_side else 10))
    difference = abs(nearest.key - key)
    cost = ESTIMATE_COST + KEY_DIFFERENCE_COST * log10(difference)
    point = _interpolate_point(key, same_side) or _interpolate_point(key, neighbors)
    if point is None and difference > MAX_ESTIMATED_KEY_DIFFERENCE:
        return HouseMatch(cost + UNKNOWN_NUMBER_COST, nearest.number, nearest.point)
    number = f"{key // 100}-{key % 100:02}" if "-" in nearest.number else str(key)
    return HouseMatch(cost, number, point or nearest.point)


def _interpolate_point(key: int, houses: list[House]) -> Point | None:
    lower = max((house for house in houses if house.key < key), default=None)
    upper = min((house for house in houses if house.key > key), default=None)
    if (
        lower is None
        or upper is None
        or lower.point.get_distance_m(upper.point) > MAX_INTERPOLATION_DISTANCE_M
    ):
        return None
    fraction = (key - lower.key) / (upper.key - lower.key)
    return Point(
        lower.lat + fraction * (upper.lat - lower.lat), lower.lng + fraction * (upper.lng - lower.lng)
    )
