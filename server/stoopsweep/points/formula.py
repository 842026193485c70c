from dataclasses import dataclass
from decimal import ROUND_HALF_UP, Decimal
from enum import StrEnum, auto

POINTS_PER_BAG = 10
POINTS_PER_POUND = 2
METERS_PER_POINT = 100
REPORT_BONUS_POINTS = 20
MAX_POINTS_PER_CONTRIBUTION = 300
MAX_POINTS_PER_DAY = 1000


class PointsCap(StrEnum):
    CONTRIBUTION = auto()
    DAILY = auto()


@dataclass(frozen=True)
class PointsAward:
    # Includes `bonus_points`.
    points: int
    bonus_points: int
    # The cap that lowered `points`; the daily cap when both did.
    cap: PointsCap | None


def compute_points(
    *, bags: int, pounds: Decimal, distance_m: float, is_report_cleanup: bool, points_earned_today: int
) -> PointsAward:
    """Apply the formula and both caps. The report bonus is subject to the daily cap only."""
    uncapped_points = (
        POINTS_PER_BAG * bags
        + POINTS_PER_POUND * int(pounds.to_integral_value(ROUND_HALF_UP))
        + int(distance_m // METERS_PER_POINT)
    )
    base_points = min(uncapped_points, MAX_POINTS_PER_CONTRIBUTION)
    points_with_bonus = base_points + (REPORT_BONUS_POINTS if is_report_cleanup else 0)
    points = min(points_with_bonus, max(0, MAX_POINTS_PER_DAY - points_earned_today))

    cap = None
    if points < points_with_bonus:
        cap = PointsCap.DAILY
    elif base_points < uncapped_points:
        cap = PointsCap.CONTRIBUTION
    return PointsAward(points=points, bonus_points=max(0, points - base_points), cap=cap)
