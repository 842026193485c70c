"""Park Slope's numbered avenues and streets form a regular grid, so positions need no street data."""

from stoopsweep.contributions.routes.geometry import Position

FIFTH_AVENUE_AND_THIRD_STREET = Position(40.6728, -73.98328)
AVENUE_STEP = Position(-0.001142, 0.00236)
STREET_STEP = Position(-0.000603, -0.000503)


def get_grid_position(avenue: float, street: float) -> Position:
    origin = FIFTH_AVENUE_AND_THIRD_STREET
    return Position(
        origin.lat + (avenue - 5) * AVENUE_STEP.lat + (street - 3) * STREET_STEP.lat,
        origin.lng + (avenue - 5) * AVENUE_STEP.lng + (street - 3) * STREET_STEP.lng,
    )
