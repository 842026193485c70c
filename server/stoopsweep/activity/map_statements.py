"""The SQL statements of the map's viewport: markers, one per occupied grid cell, and route lines."""

from functools import cache
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Date,
    Double,
    Integer,
    SQLColumnExpression,
    Text,
    Uuid,
    and_,
    any_,
    bindparam,
    case,
    cast,
    func,
    select,
    union_all,
)
from sqlalchemy.dialects.postgresql import ARRAY, BIT

from stoopsweep.activity.schemas import ActivityKind
from stoopsweep.activity.sources import ACTIVITY_SOURCES, AnySelect
from stoopsweep.contributions.models import Contribution
from stoopsweep.contributions.reads import IS_CONTRIBUTION_ACTIVE
from stoopsweep.core.parameters import CAMPAIGN_ID, NOW, VIEWER_ID
from stoopsweep.geo.models import LocatedMixin
from stoopsweep.geo.spatial import inline_constant
from stoopsweep.groups.access import build_restricted_group_filter
from stoopsweep.reports.visibility import build_active_claim_filter
from stoopsweep.stats.map_cell_models import UUID_BIT_COUNT, MapCell
from stoopsweep.stats.map_grid import CellRange, get_columns_per_degree, get_rows_per_degree
from stoopsweep.users.models import User, UserBlock

MAX_FEATURE_COUNT = 500
MAX_ROUTE_COUNT = 20
MAX_MARKER_COUNT = MAX_FEATURE_COUNT - MAX_ROUTE_COUNT

COUNT_COLUMN_NAMES = ("cleanup_count", "report_count", "claimed_report_count", "event_count")


def build_cell_range_parameters(cell_range: CellRange) -> dict[str, object]:
    first, last = cell_range.south_west, cell_range.north_east
    return {
        **cell_range.bounds._asdict(),
        "zoom": first.zoom,
        "rows_per_degree": get_rows_per_degree(first.zoom),
        "columns_per_degree": get_columns_per_degree(first.zoom),
        "y_values": list(range(first.y, last.y + 1)),
        "min_x": first.x,
        "max_x": last.x,
    }


def build_cell_indexes(model: type[LocatedMixin]) -> tuple[ColumnElement[int], ColumnElement[int]]:
    y = func.floor(model.lat * bindparam("rows_per_degree", type_=Double))
    x = func.floor(model.lng * bindparam("columns_per_degree", type_=Double))
    return cast(y, Integer).label("y"), cast(x, Integer).label("x")


def build_cell_key(y: ColumnElement[int], x: ColumnElement[int]) -> ColumnElement[str]:
    return func.concat(y, inline_constant("_"), x)


@cache
def get_marker_statement(kinds: tuple[ActivityKind, ...], *, is_all_time: bool) -> AnySelect:
    """Return a statement whose rows have the fields of `MapMarker`, in order.

    Cleanups logged from `rollup_start` on are read from the rollup, and all other items directly.
    """
    branches: list[AnySelect] = []
    for kind in kinds:
        if kind is not ActivityKind.CLEANUP:
            branches.append(_select_item_cells(kind))
            continue
        branches += [_select_rollup_cells(), _select_blocked_cells()]
        if not is_all_time:
            branches.append(
                _select_item_cells(kind).where(
                    Contribution.logged_date == any_(bindparam("direct_dates", type_=ARRAY(Date)))
                )
            )
    cells = union_all(*branches).subquery().c
    item_count = func.sum(cells.cleanup_count + cells.report_count + cells.event_count)
    return (
        select(
            build_cell_key(cells.y, cells.x).label("cell"),
            _round_coordinate(func.sum(cells.lat_sum) / cast(item_count, Double)).label("lat"),
            _round_coordinate(func.sum(cells.lng_sum) / cast(item_count, Double)).label("lng"),
            *(func.sum(cells[name]).label(name) for name in COUNT_COLUMN_NAMES),
            case((item_count == 1, _convert_to_uuid(func.bit_xor(cells.id_xor)))).label("item_id"),
        )
        .group_by(cells.y, cells.x)
        .having(item_count > 0)
        .order_by(cells.y, cells.x)
        .limit(inline_constant(MAX_MARKER_COUNT))
    )


@cache
def get_route_statement() -> AnySelect:
    """Return a statement whose rows have the fields of `MapRoute`."""
    return (
        ACTIVITY_SOURCES[ActivityKind.CLEANUP]
        .visible_rows.add_columns(Contribution.id, Contribution.map_line.label("segments"))
        .join(User, User.id == Contribution.user_id)
        .where(
            Contribution.map_line.is_not(None),
            User.deletion_requested_at.is_(None),
            _build_bounds_filter(Contribution),
        )
        .order_by(Contribution.logged_at.desc())
        .limit(inline_constant(MAX_ROUTE_COUNT))
    )


def _select_item_cells(kind: ActivityKind) -> AnySelect:
    source = ACTIVITY_SOURCES[kind]
    model = source.model
    counts: dict[str, SQLColumnExpression[int]] = {f"{kind}_count": func.count()}
    if kind is ActivityKind.REPORT:
        counts["claimed_report_count"] = func.count().filter(build_active_claim_filter(NOW))
    # PostgreSQL has no min(uuid).
    any_id = func.array_agg(model.id)[inline_constant(1)]
    return _group_by_cell(source.visible_rows, model).add_columns(
        *_list_count_columns(**counts),
        func.sum(model.lat).label("lat_sum"),
        func.sum(model.lng).label("lng_sum"),
        # The id of a cell with several items is never used, so it is not computed.
        case((func.count() == 1, _convert_to_bits(any_id))).label("id_xor"),
    )


def _select_rollup_cells() -> AnySelect:
    return select(
        MapCell.y,
        MapCell.x,
        *_list_count_columns(cleanup_count=MapCell.contribution_count),
        MapCell.lat_sum,
        MapCell.lng_sum,
        MapCell.id_xor,
    ).where(
        MapCell.campaign_id == CAMPAIGN_ID,
        MapCell.zoom == bindparam("zoom"),
        MapCell.logged_date == any_(bindparam("rollup_dates", type_=ARRAY(Date))),
        # A list of rows, unlike a range, lets the index scan skip to `min_x` in each row.
        MapCell.y == any_(bindparam("y_values", type_=ARRAY(Integer))),
        MapCell.x.between(bindparam("min_x"), bindparam("max_x")),
    )


def _select_blocked_cells() -> AnySelect:
    """Select negative totals that cancel, in the rollup, the cleanups of users whom the viewer blocked."""
    blocked_rows = (
        select()
        .select_from(UserBlock)
        .join(Contribution, Contribution.user_id == UserBlock.blocked_id)
        .where(
            UserBlock.blocker_id == VIEWER_ID,
            Contribution.logged_at >= bindparam("rollup_start"),
            Contribution.campaign_id == CAMPAIGN_ID,
            IS_CONTRIBUTION_ACTIVE,
            ~build_restricted_group_filter(Contribution.group_id, viewer_id=VIEWER_ID),
        )
    )
    return _group_by_cell(blocked_rows, Contribution).add_columns(
        *_list_count_columns(cleanup_count=-func.count()),
        -func.sum(Contribution.lat),
        -func.sum(Contribution.lng),
        func.bit_xor(_convert_to_bits(Contribution.id)),
    )


def _group_by_cell(rows: AnySelect, model: type[LocatedMixin]) -> AnySelect:
    y, x = build_cell_indexes(model)
    return rows.add_columns(y, x).where(_build_bounds_filter(model)).group_by(y, x)


def _build_bounds_filter(model: type[LocatedMixin]) -> ColumnElement[bool]:
    return and_(
        model.lat >= bindparam("south"),
        model.lat < bindparam("north"),
        model.lng >= bindparam("west"),
        model.lng < bindparam("east"),
    )


def _list_count_columns(**counts: SQLColumnExpression[int]) -> list[ColumnElement[int]]:
    return [cast(counts.get(name, inline_constant(0)), Integer).label(name) for name in COUNT_COLUMN_NAMES]


def _round_coordinate(coordinate: ColumnElement[Any]) -> ColumnElement[Any]:
    return func.round(coordinate * 1e6, type_=Double) / 1e6


def _convert_to_bits(uuid: SQLColumnExpression[Any]) -> ColumnElement[Any]:
    hex_digits = func.encode(func.uuid_send(uuid), "hex", type_=Text)
    return cast("x" + hex_digits, BIT(UUID_BIT_COUNT))


def _convert_to_uuid(bits: ColumnElement[Any]) -> ColumnElement[Any]:
    # The binary form of a bit string starts with its 4-byte length.
    return cast(func.encode(func.substr(func.bit_send(bits), 5), "hex"), Uuid)
