"""Decides which GPS fixes count. test/fixtures/routeVectors.json keeps this equal to the app's filter."""

from collections.abc import Iterator, Sequence

from stoopsweep.contributions.routes.geometry import compute_distance_m
from stoopsweep.contributions.routes.schemas import RouteFix

MAX_ACCURACY_M = 50
MAX_SPEED_M_PER_S = 8
JITTER_RADIUS_M = 10


def filter_route(segments: Sequence[Sequence[RouteFix]]) -> list[list[RouteFix]]:
    """Return the accepted fixes, in segments of at least two. Filtering the result changes nothing."""
    return [accepted for fixes in segments for accepted in _filter_segment(fixes) if len(accepted) > 1]


def _filter_segment(fixes: Sequence[RouteFix]) -> Iterator[list[RouteFix]]:
    accurate_fixes = [fix for fix in fixes if fix.accuracy_m <= MAX_ACCURACY_M]
    if not accurate_fixes:
        return
    accepted_fixes = accurate_fixes[:1]
    # The latest fix that was accepted or was jitter, which exposes a jump after standing still.
    plausible_fix = accurate_fixes[0]
    # The previous fix, when it was too fast.
    outlier_fix: RouteFix | None = None
    for fix in accurate_fixes[1:]:
        if compute_distance_m(accepted_fixes[-1], fix) > JITTER_RADIUS_M:
            if outlier_fix is not None and _is_reachable(outlier_fix, fix):
                # The device did move, as on a bus. The walk continues from here.
                yield accepted_fixes
                accepted_fixes = [fix]
            elif _is_reachable(accepted_fixes[-1], fix) and _is_reachable(plausible_fix, fix):
                accepted_fixes.append(fix)
            else:
                outlier_fix = fix
                continue
        plausible_fix, outlier_fix = fix, None
    yield accepted_fixes


def _is_reachable(origin: RouteFix, destination: RouteFix) -> bool:
    return compute_distance_m(origin, destination) <= MAX_SPEED_M_PER_S * (destination.t - origin.t) / 1000
