"""Lengths and sections of a line that consists of several segments."""

import math
from collections.abc import Sequence
from itertools import pairwise
from typing import NamedTuple, Protocol

MEAN_EARTH_RADIUS_M = 6_371_008.8
TRIM_LENGTH_M = 100
MAX_TRIM_FRACTION = 0.25


class Located(Protocol):
    @property
    def lat(self) -> float: ...

    @property
    def lng(self) -> float: ...


class Position(NamedTuple):
    lat: float
    lng: float


Line = Sequence[Sequence[Located]]


def compute_distance_m(origin: Located, destination: Located) -> float:
    """Return the great-circle distance by the haversine formula."""
    haversine = (
        math.sin(math.radians(destination.lat - origin.lat) / 2) ** 2
        + math.cos(math.radians(origin.lat))
        * math.cos(math.radians(destination.lat))
        * math.sin(math.radians(destination.lng - origin.lng) / 2) ** 2
    )
    return 2 * MEAN_EARTH_RADIUS_M * math.asin(min(1, math.sqrt(haversine)))


def compute_length_m(line: Line) -> float:
    """The gaps between segments have no length."""
    return sum(compute_distance_m(start, end) for segment in line for start, end in pairwise(segment))


def trim_line(line: Line, *, length_m: float) -> list[list[Position]]:
    """Cut off both ends, which are often the author's home."""
    trim_m = min(TRIM_LENGTH_M, length_m * MAX_TRIM_FRACTION)
    return _slice_line(line, start_m=trim_m, end_m=length_m - trim_m)


def find_midpoint(line: Line, *, length_m: float) -> Position:
    return _slice_line(line, start_m=0, end_m=length_m / 2)[-1][-1]


def _slice_line(line: Line, *, start_m: float, end_m: float) -> list[list[Position]]:
    """Return the section between two distances along `line`. Adjacent points must be distinct."""
    sections = []
    offset_m = 0.0
    for segment in line:
        section: list[Position] = []
        for start, end in pairwise(segment):
            if offset_m >= end_m:
                break
            edge_m = compute_distance_m(start, end)
            if offset_m + edge_m > start_m:
                if not section:
                    section.append(_interpolate_position(start, end, max(0, (start_m - offset_m) / edge_m)))
                section.append(_interpolate_position(start, end, min(1, (end_m - offset_m) / edge_m)))
            offset_m += edge_m
        if section:
            sections.append(section)
    return sections


def _interpolate_position(start: Located, end: Located, fraction: float) -> Position:
    return Position(
        start.lat + (end.lat - start.lat) * fraction, start.lng + (end.lng - start.lng) * fraction
    )
