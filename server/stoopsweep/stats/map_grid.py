"""The grid that clusters map items.

At each zoom a cell is about 60 points wide on screen, and consists of four cells of the next zoom.
The ratio of 3 columns to 4 rows makes cells square at New York's latitude.
"""

import math
from dataclasses import dataclass
from typing import NamedTuple

from stoopsweep.core.schemas import Bounds

MIN_GRID_ZOOM = 9
MAX_GRID_ZOOM = 17
GRID_ZOOMS = range(MIN_GRID_ZOOM, MAX_GRID_ZOOM + 1)


class GridCell(NamedTuple):
    zoom: int
    y: int
    x: int


class CellBounds(NamedTuple):
    west: float
    south: float
    east: float
    north: float


@dataclass(frozen=True)
class CellRange:
    """The rectangle of cells between two corners, both included."""

    south_west: GridCell
    north_east: GridCell

    @property
    def cell_count(self) -> int:
        return (self.north_east.y - self.south_west.y + 1) * (self.north_east.x - self.south_west.x + 1)

    @property
    def bounds(self) -> CellBounds:
        rows_per_degree = get_rows_per_degree(self.south_west.zoom)
        columns_per_degree = get_columns_per_degree(self.south_west.zoom)
        return CellBounds(
            west=self.south_west.x / columns_per_degree,
            south=self.south_west.y / rows_per_degree,
            east=(self.north_east.x + 1) / columns_per_degree,
            north=(self.north_east.y + 1) / rows_per_degree,
        )


def get_rows_per_degree(zoom: int) -> int:
    return 16 << (zoom - MIN_GRID_ZOOM)


def get_columns_per_degree(zoom: int) -> int:
    return 12 << (zoom - MIN_GRID_ZOOM)


def find_cell(lat: float, lng: float, *, zoom: int) -> GridCell:
    return GridCell(
        zoom, y=math.floor(lat * get_rows_per_degree(zoom)), x=math.floor(lng * get_columns_per_degree(zoom))
    )


def find_cell_range(bounds: Bounds, *, zoom: int) -> CellRange:
    return CellRange(
        south_west=find_cell(bounds.south, bounds.west, zoom=zoom),
        north_east=find_cell(bounds.north, bounds.east, zoom=zoom),
    )
