"""Reduces a route to the few vertices that the shared map and list rows draw."""

import heapq
import math
from collections.abc import Sequence

from stoopsweep.contributions.routes.geometry import Position

MAX_VERTEX_COUNT = 40
MAX_SEGMENT_COUNT = 12
COORDINATE_DECIMALS = 5
# About 2 m. A vertex that deviates less from its chord is not worth keeping.
MIN_DEVIATION_DEGREES = 0.00002


def build_outline(line: Sequence[Sequence[Position]]) -> list[list[list[float]]]:
    """Return GeoJSON MultiLineString coordinates, by Douglas-Peucker with the largest deviation first."""
    longest_indexes = heapq.nlargest(MAX_SEGMENT_COUNT, range(len(line)), key=lambda index: len(line[index]))
    segments = [line[index] for index in sorted(longest_indexes)]
    kept_indexes = [[0, len(segment) - 1] for segment in segments]
    candidates: list[tuple[float, int, int, int, int]] = []

    def add_candidate(segment_index: int, start_index: int, end_index: int) -> None:
        deviation, vertex_index = _find_farthest_vertex(segments[segment_index], start_index, end_index)
        if deviation >= MIN_DEVIATION_DEGREES:
            heapq.heappush(candidates, (-deviation, segment_index, start_index, vertex_index, end_index))

    for segment_index, (start_index, end_index) in enumerate(kept_indexes):
        add_candidate(segment_index, start_index, end_index)
    while candidates and sum(map(len, kept_indexes)) < MAX_VERTEX_COUNT:
        _, segment_index, start_index, vertex_index, end_index = heapq.heappop(candidates)
        kept_indexes[segment_index].append(vertex_index)
        add_candidate(segment_index, start_index, vertex_index)
        add_candidate(segment_index, vertex_index, end_index)
    return [
        [_build_coordinates(segment[index]) for index in sorted(indexes)]
        for segment, indexes in zip(segments, kept_indexes, strict=True)
    ]


def _find_farthest_vertex(segment: Sequence[Position], start_index: int, end_index: int) -> tuple[float, int]:
    """Return the distance from the chord, in degrees of latitude, and the index of the farthest vertex."""
    start, end = segment[start_index], segment[end_index]
    lng_scale = math.cos(math.radians(start.lat))
    chord_x, chord_y = (end.lng - start.lng) * lng_scale, end.lat - start.lat
    # The chord of a closed loop is a point.
    squared_length = chord_x**2 + chord_y**2 or math.inf

    def compute_deviation(vertex: Position) -> float:
        x, y = (vertex.lng - start.lng) * lng_scale, vertex.lat - start.lat
        fraction = min(1, max(0, (x * chord_x + y * chord_y) / squared_length))
        return math.hypot(x - fraction * chord_x, y - fraction * chord_y)

    deviations = ((compute_deviation(segment[index]), index) for index in range(start_index + 1, end_index))
    return max(deviations, default=(0, start_index))


def _build_coordinates(position: Position) -> list[float]:
    return [round(position.lng, COORDINATE_DECIMALS), round(position.lat, COORDINATE_DECIMALS)]
