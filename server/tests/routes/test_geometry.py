import json
import math

import pytest

from dev.environment import PROJECT_DIRECTORY
from stoopsweep.contributions.routes.filtering import filter_route
from stoopsweep.contributions.routes.geometry import Position, compute_length_m
from stoopsweep.contributions.routes.outline import build_outline
from stoopsweep.contributions.routes.schemas import RouteFix

VECTORS = json.loads((PROJECT_DIRECTORY / "test/fixtures/routeVectors.json").read_text())


def filter_vector(vector):
    return filter_route([[RouteFix(**fix) for fix in segment] for segment in vector["segments"]])


@pytest.mark.parametrize("vector", VECTORS, ids=lambda vector: vector["name"])
def test_filter_matches_the_shared_vector(vector):
    segments = filter_vector(vector)

    assert round(compute_length_m(segments)) == vector["expectedDistanceM"]
    assert [len(segment) for segment in segments] == vector["expectedFixCounts"]


@pytest.mark.parametrize("vector", VECTORS, ids=lambda vector: vector["name"])
def test_filter_keeps_a_route_that_the_device_has_filtered(vector):
    segments = filter_vector(vector)

    assert filter_route(segments) == segments


def test_outline_keeps_the_corners_of_a_closed_loop():
    loop = [(0, 0), (0, 0.001), (0, 0.002), (0.001, 0.002), (0.002, 0.002), (0.002, 0), (0, 0)]

    assert build_outline([[Position(*point) for point in loop]]) == [
        [[0, 0], [0.002, 0], [0.002, 0.002], [0, 0.002], [0, 0]]
    ]


@pytest.mark.parametrize("segment_count", [1, 50])
def test_outline_has_at_most_40_vertices(segment_count):
    segment = [Position(index / 1000, math.sin(index) / 1000) for index in range(200)]

    assert sum(map(len, build_outline([segment] * segment_count))) == 40
