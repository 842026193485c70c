"""The statement that builds the JSON of a `MapActivity`.

PostgreSQL writes the JSON, because turning 500 rows into Python objects takes as long as the query.
"""

from functools import cache
from typing import Any

from sqlalchemy import (
    ColumnElement,
    SmallInteger,
    Subquery,
    Text,
    bindparam,
    cast,
    func,
    literal_column,
    select,
)

from stoopsweep.activity.cells import build_box_filter
from stoopsweep.activity.markers import select_markers
from stoopsweep.activity.schemas import ActivityKind
from stoopsweep.activity.sources import ACTIVITY_SOURCES, AnySelect
from stoopsweep.contributions.models import Contribution
from stoopsweep.core.parameters import NOW
from stoopsweep.geo.spatial import inline_constant
from stoopsweep.users.models import User

MAX_FEATURE_COUNT = 500
MAX_ROUTE_COUNT = 20
MAX_MARKER_COUNT = MAX_FEATURE_COUNT - MAX_ROUTE_COUNT

EMPTY_JSON_ARRAY: ColumnElement[Any] = literal_column("json '[]'")


@cache
def get_map_statement(kinds: tuple[ActivityKind, ...], *, is_all_time: bool, has_routes: bool) -> AnySelect:
    """Return a statement with one row: `activity_json`, and `item_counts`, which has a count per marker."""
    markers = (
        select_markers(kinds, is_all_time=is_all_time).limit(inline_constant(MAX_MARKER_COUNT)).subquery()
    )
    activity_json = func.json_build_object(
        *("gridZoom", bindparam("zoom", type_=SmallInteger)),
        *("markers", _build_json_array(markers)),
        *("routes", _select_route_array().scalar_subquery() if has_routes else EMPTY_JSON_ARRAY),
    )
    item_count = markers.c.cleanupCount + markers.c.reportCount + markers.c.eventCount
    return select(
        cast(activity_json, Text).label("activity_json"), func.array_agg(item_count).label("item_counts")
    )


def _select_route_array() -> AnySelect:
    routes = (
        ACTIVITY_SOURCES[ActivityKind.CLEANUP]
        .visible_rows.add_columns(Contribution.id, Contribution.map_line.label("segments"))
        .join(User, User.id == Contribution.user_id)
        .where(
            Contribution.map_line.is_not(None),
            User.deletion_requested_at.is_(None),
            build_box_filter(Contribution),
        )
        # Newest first. A GiST index can order rows only by distance.
        .order_by(Contribution.logged_at.op("<->")(NOW))
        .limit(inline_constant(MAX_ROUTE_COUNT))
    )
    return select(_build_json_array(routes.subquery()))


def _build_json_array(rows: Subquery) -> ColumnElement[Any]:
    return func.coalesce(func.json_agg(rows.table_valued()), EMPTY_JSON_ARRAY)
