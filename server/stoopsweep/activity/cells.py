"""SQL expressions that locate items in a range of grid cells, and their parameters."""

from sqlalchemy import ColumnElement, Double, Integer, and_, bindparam, cast, func

from stoopsweep.geo.models import LocatedMixin
from stoopsweep.geo.spatial import inline_constant
from stoopsweep.stats.map_grid import CellRange, get_columns_per_degree, get_rows_per_degree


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


def build_cell_range_filter(model: type[LocatedMixin]) -> ColumnElement[bool]:
    return and_(
        model.lat >= bindparam("south"),
        model.lat < bindparam("north"),
        model.lng >= bindparam("west"),
        model.lng < bindparam("east"),
    )


def build_box_parameters(cell_range: CellRange) -> dict[str, object]:
    return {f"box_{side}": value for side, value in cell_range.bounds._asdict().items()}


def build_box_filter(model: type[LocatedMixin]) -> ColumnElement[bool]:
    """Unlike `build_cell_range_filter`, it includes all four edges and selects a spatial index."""
    south_west = func.point(bindparam("box_west"), bindparam("box_south"))
    north_east = func.point(bindparam("box_east"), bindparam("box_north"))
    return func.point(model.lng, model.lat).bool_op("<@")(func.box(south_west, north_east))
