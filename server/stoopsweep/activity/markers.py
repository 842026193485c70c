"""The SQL that clusters the items of a viewport: one marker per occupied grid cell."""

from typing import Any

from pydantic.alias_generators import to_camel
from sqlalchemy import (
    ColumnElement,
    Date,
    Double,
    Integer,
    SQLColumnExpression,
    Text,
    Uuid,
    any_,
    bindparam,
    case,
    cast,
    func,
    null,
    select,
    union_all,
)
from sqlalchemy.dialects.postgresql import ARRAY, BIT

from stoopsweep.activity.cells import build_cell_indexes, build_cell_key, build_cell_range_filter
from stoopsweep.activity.schemas import ActivityKind
from stoopsweep.activity.sources import ACTIVITY_SOURCES, AnySelect
from stoopsweep.contributions.models import Contribution
from stoopsweep.contributions.reads import IS_CONTRIBUTION_ACTIVE
from stoopsweep.core.parameters import CAMPAIGN_ID, NOW, VIEWER_ID
from stoopsweep.geo.spatial import inline_constant
from stoopsweep.groups.access import build_restricted_group_filter
from stoopsweep.reports.visibility import build_active_claim_filter
from stoopsweep.stats.map_cell_models import UUID_BIT_COUNT, MapCell
from stoopsweep.users.models import UserBlock

COUNT_COLUMN_NAMES = ("cleanup_count", "report_count", "claimed_report_count", "event_count")
NO_ID_XOR = cast(null(), BIT(UUID_BIT_COUNT)).label("id_xor")


def select_markers(kinds: tuple[ActivityKind, ...], *, is_all_time: bool) -> AnySelect:
    """Select the JSON fields of `MapMarker`.

    A marker is the sum of its cell's terms. Cleanups logged from `rollup_start` on are read from the
    rollup, and every other item is a term of its own.
    """
    branches: list[AnySelect] = []
    for kind in kinds:
        if kind is not ActivityKind.CLEANUP:
            branches.append(_select_item_terms(kind))
            continue
        branches += [_select_rollup_terms(), _select_blocked_terms()]
        if not is_all_time:
            branches.append(
                _select_item_terms(kind).where(
                    Contribution.logged_date == any_(bindparam("direct_dates", type_=ARRAY(Date)))
                )
            )
    terms = union_all(*branches).subquery().c
    cells = (
        select(
            terms.y,
            terms.x,
            *(func.sum(terms[name]).label(name) for name in (*COUNT_COLUMN_NAMES, "lat_sum", "lng_sum")),
            func.bit_xor(terms.id_xor).label("id_xor"),
            func.array_agg(terms.id).label("ids"),
        )
        .group_by(terms.y, terms.x)
        .subquery()
        .c
    )
    item_count = cells.cleanup_count + cells.report_count + cells.event_count
    return (
        select(
            build_cell_key(cells.y, cells.x).label("cell"),
            _round_coordinate(cells.lat_sum / cast(item_count, Double)).label("lat"),
            _round_coordinate(cells.lng_sum / cast(item_count, Double)).label("lng"),
            *(cells[name].label(to_camel(name)) for name in COUNT_COLUMN_NAMES),
            case((item_count == 1, _build_single_item_id(cells.id_xor, cells.ids))).label("itemId"),
        )
        .where(item_count > 0)
        .order_by(cells.y, cells.x)
    )


def _select_item_terms(kind: ActivityKind) -> AnySelect:
    source = ACTIVITY_SOURCES[kind]
    model = source.model
    counts: dict[str, SQLColumnExpression[Any]] = {f"{kind}_count": inline_constant(1)}
    if kind is ActivityKind.REPORT:
        counts["claimed_report_count"] = build_active_claim_filter(NOW)
    return source.visible_rows.add_columns(
        *build_cell_indexes(model),
        *_list_count_columns(**counts),
        model.lat.label("lat_sum"),
        model.lng.label("lng_sum"),
        NO_ID_XOR,
        model.id,
    ).where(build_cell_range_filter(model))


def _select_rollup_terms() -> AnySelect:
    return select(
        MapCell.y,
        MapCell.x,
        *_list_count_columns(cleanup_count=MapCell.contribution_count),
        MapCell.lat_sum,
        MapCell.lng_sum,
        MapCell.id_xor,
        cast(null(), Uuid).label("id"),
    ).where(
        MapCell.campaign_id == CAMPAIGN_ID,
        MapCell.zoom == bindparam("zoom"),
        MapCell.logged_date == any_(bindparam("rollup_dates", type_=ARRAY(Date))),
        # A list of rows, unlike a range, lets the index scan skip to `min_x` in each row.
        MapCell.y == any_(bindparam("y_values", type_=ARRAY(Integer))),
        MapCell.x.between(bindparam("min_x"), bindparam("max_x")),
    )


def _select_blocked_terms() -> AnySelect:
    """Select negative terms that cancel, in the rollup, the cleanups of users whom the viewer blocked."""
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
    return blocked_rows.add_columns(
        *build_cell_indexes(Contribution),
        *_list_count_columns(cleanup_count=inline_constant(-1)),
        -Contribution.lat,
        -Contribution.lng,
        NO_ID_XOR,
        Contribution.id,
    ).where(build_cell_range_filter(Contribution))


def _build_single_item_id(
    rollup_xor: ColumnElement[Any], direct_ids: ColumnElement[Any]
) -> ColumnElement[Any]:
    """The id of a blocked cleanup is in both arguments, so the XOR of both removes it."""
    direct_id = func.unnest(direct_ids).column_valued()
    direct_xor = select(func.bit_xor(_convert_to_bits(direct_id))).scalar_subquery()
    return _convert_to_uuid(func.coalesce(rollup_xor.bitwise_xor(direct_xor), rollup_xor, direct_xor))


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
