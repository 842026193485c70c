import json
from decimal import Decimal

import pytest

from dev.environment import PROJECT_DIRECTORY
from stoopsweep.points.formula import compute_points

# The app's tests check its points preview against the same file.
VECTORS = json.loads((PROJECT_DIRECTORY / "test/fixtures/pointsVectors.json").read_text())


@pytest.mark.parametrize("vector", VECTORS, ids=lambda vector: vector["name"])
def test_compute_points_matches_vector(vector):
    award = compute_points(
        bags=vector["bags"],
        pounds=Decimal(str(vector["pounds"])),
        distance_m=vector["distanceM"],
        is_report_cleanup=vector["isReportCleanup"],
        points_earned_today=vector["pointsEarnedToday"],
    )

    assert (award.points, award.cap) == (vector["expectedPoints"], vector["expectedCap"])


def test_daily_cap_lowers_the_bonus_before_the_base_points():
    award = compute_points(
        bags=3, pounds=Decimal(0), distance_m=0, is_report_cleanup=True, points_earned_today=965
    )

    assert (award.points, award.bonus_points) == (35, 5)
