"""Paged lists of cleanups, reports and events, newest first: the campaign's feed and a stacked pin."""

from datetime import datetime
from functools import cache
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import (
    ColumnElement,
    DateTime,
    Integer,
    Text,
    Uuid,
    and_,
    any_,
    bindparam,
    cast,
    func,
    literal,
    null,
    or_,
    select,
    tuple_,
    union_all,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import InstrumentedAttribute

from stoopsweep.activity.cells import (
    build_box_filter,
    build_box_parameters,
    build_cell_indexes,
    build_cell_key,
    build_cell_range_parameters,
)
from stoopsweep.activity.schemas import ActivityKind, ActivityPage, FeedQuery, MapPeriod, StackQuery
from stoopsweep.activity.sources import (
    ACTIVITY_SOURCES,
    ALL_TIME_END,
    AnySelect,
    build_visibility_parameters,
)
from stoopsweep.campaigns.service import get_campaign
from stoopsweep.contributions.models import Contribution
from stoopsweep.core.context import Context
from stoopsweep.core.errors import InvalidInputError
from stoopsweep.core.pagination import decode_cursor, encode_cursor
from stoopsweep.core.parameters import NOW, VIEWER_ID
from stoopsweep.events.models import Event
from stoopsweep.events.summaries import HOST_GROUP_NAME
from stoopsweep.geo.areas import select_area_name
from stoopsweep.geo.models import LocatedMixin
from stoopsweep.groups.access import build_restricted_group_filter
from stoopsweep.reports.models import Report
from stoopsweep.reports.visibility import build_active_claim_filter
from stoopsweep.stats.map_grid import CellRange, GridCell
from stoopsweep.users.models import User

MAX_STACK_AREA_CELLS = 25
FIRST_PAGE_CURSOR = (ALL_TIME_END, UUID(int=0))

AUTHOR_NAME = (
    select(User.display_name)
    .where(
        User.id == Contribution.user_id,
        User.deletion_requested_at.is_(None),
        or_(User.id == VIEWER_ID, ~build_restricted_group_filter(Contribution.group_id, viewer_id=VIEWER_ID)),
    )
    .scalar_subquery()
)

# The fields that each kind adds to `ActivityItemBase`.
DETAIL_COLUMNS: dict[ActivityKind, dict[str, ColumnElement[Any] | InstrumentedAttribute[Any]]] = {
    ActivityKind.CLEANUP: {
        "author_name": AUTHOR_NAME,
        "bags": Contribution.bags,
        "pounds": Contribution.pounds,
        "distance_m": Contribution.distance_m,
        "route_outline": Contribution.map_line,
    },
    ActivityKind.REPORT: {"size": Report.size, "is_claimed": build_active_claim_filter(NOW)},
    ActivityKind.EVENT: {"title": Event.title, "group_name": HOST_GROUP_NAME, "starts_at": Event.starts_at},
}


async def fetch_feed_page(context: Context, *, viewer_id: UUID, query: FeedQuery) -> ActivityPage:
    return await _fetch_page(
        context, viewer_id=viewer_id, query=query, period=MapPeriod.ALL, cell_parameters={}
    )


async def fetch_stack_page(context: Context, *, viewer_id: UUID, query: StackQuery) -> ActivityPage:
    cell_keys = query.cells.split(",")
    y_values, x_values = zip(*(map(int, key.split("_")) for key in cell_keys), strict=True)
    cell_range = CellRange(
        south_west=GridCell(query.grid_zoom, y=min(y_values), x=min(x_values)),
        north_east=GridCell(query.grid_zoom, y=max(y_values), x=max(x_values)),
    )
    if cell_range.cell_count > MAX_STACK_AREA_CELLS:
        raise InvalidInputError(
            f"cells must lie in a rectangle of {MAX_STACK_AREA_CELLS} cells", field="cells"
        )
    cell_parameters = (
        build_cell_range_parameters(cell_range) | build_box_parameters(cell_range) | {"cell_keys": cell_keys}
    )
    return await _fetch_page(
        context, viewer_id=viewer_id, query=query, period=query.period, cell_parameters=cell_parameters
    )


async def _fetch_page(
    context: Context,
    *,
    viewer_id: UUID,
    query: FeedQuery,
    period: MapPeriod,
    cell_parameters: dict[str, object],
) -> ActivityPage:
    campaign = await get_campaign(context, campaign_id=query.campaign_id)
    if not query.kinds:
        return ActivityPage(items=[])
    cursor_time, cursor_id = (
        decode_cursor(query.cursor, (datetime, UUID)) if query.cursor else FIRST_PAGE_CURSOR
    )
    parameters = {
        **build_visibility_parameters(context, campaign_id=campaign.id, viewer_id=viewer_id, period=period),
        **cell_parameters,
        "cursor_time": cursor_time,
        "cursor_id": cursor_id,
        "row_limit": query.limit + 1,
    }
    statement = _get_page_statement(query.kinds, has_cell_filter=bool(cell_parameters))
    rows = await _fetch_dicts(context, statement, parameters)
    items = rows[: query.limit]
    for item in items:
        if item["starts_at"] is not None:
            item["starts_at"] = item["starts_at"].astimezone(ZoneInfo(campaign.time_zone))
    next_cursor = encode_cursor([items[-1]["occurred_at"], items[-1]["id"]]) if rows[query.limit :] else None
    return ActivityPage.model_validate({"items": items, "next_cursor": next_cursor})


async def _fetch_dicts(
    context: Context, statement: AnySelect, parameters: dict[str, object]
) -> list[dict[str, Any]]:
    """Return the rows as plain dictionaries, which pydantic validates fastest."""
    connection = await context.session.connection()
    result = await connection.execute(statement, parameters)
    column_names = list(map(str, result.keys()))
    return [dict(zip(column_names, row, strict=True)) for row in result.all()]


@cache
def _get_page_statement(kinds: tuple[ActivityKind, ...], *, has_cell_filter: bool) -> AnySelect:
    items = union_all(
        *(_select_kind_page(kind, has_cell_filter=has_cell_filter) for kind in kinds)
    ).subquery()
    return (
        select(items, select_area_name(items.c.neighborhood_id).label("neighborhood_name"))
        .order_by(items.c.occurred_at.desc(), items.c.id.desc())
        .limit(bindparam("row_limit", type_=Integer))
    )


def _select_kind_page(kind: ActivityKind, *, has_cell_filter: bool) -> AnySelect:
    """Select one page of one kind, so that the merge never reads more than a page of each."""
    source = ACTIVITY_SOURCES[kind]
    model = source.model
    detail_columns = [
        (column if column_kind is kind else cast(null(), column.type)).label(name)
        for column_kind, columns in DETAIL_COLUMNS.items()
        for name, column in columns.items()
    ]
    cursor = tuple_(
        bindparam("cursor_time", type_=DateTime(timezone=True)), bindparam("cursor_id", type_=Uuid())
    )
    rows = source.visible_rows
    sort_time: ColumnElement[datetime] = source.occurred_at.expression
    if has_cell_filter:
        rows = rows.where(_build_cell_filter(model))
        # No index has this expression's order, which keeps the planner from searching the
        # campaign's whole history, newest first, for the few items of these cells.
        sort_time = func.coalesce(sort_time, NOW)
    return (
        rows.add_columns(
            literal(kind.value).label("kind"),
            model.id,
            model.lat,
            model.lng,
            model.location_label,
            model.neighborhood_id,
            source.occurred_at.label("occurred_at"),
            *detail_columns,
        )
        .where(tuple_(sort_time, model.id) < cursor)
        .order_by(sort_time.desc(), model.id.desc())
        .limit(bindparam("row_limit", type_=Integer))
    )


def _build_cell_filter(model: type[LocatedMixin]) -> ColumnElement[bool]:
    """Match the cells in `cell_keys`. The redundant bounding box selects the spatial index."""
    return and_(
        build_box_filter(model),
        build_cell_key(*build_cell_indexes(model)) == any_(bindparam("cell_keys", type_=ARRAY(Text))),
    )
