"""The tile sets that the app's map style reads, and the tiles that each consists of."""

import math
from dataclasses import dataclass
from typing import NamedTuple

from stoopsweep.core.schemas import Bounds

# Raised whenever the app's map style needs a feature that earlier builds of the tiles lack.
TILE_SCHEMA_VERSION = 2


class TileAddress(NamedTuple):
    zoom: int
    x: int
    y: int


@dataclass(frozen=True)
class Tileset:
    name: str
    layers: tuple[str, ...]
    min_zoom: int
    # The renderer scales the tiles of this zoom for every higher one.
    max_zoom: int

    def list_tiles(self, bounds: Bounds) -> list[TileAddress]:
        tiles: list[TileAddress] = []
        for zoom in range(self.min_zoom, self.max_zoom + 1):
            first = find_tile(lat=bounds.north, lng=bounds.west, zoom=zoom)
            last = find_tile(lat=bounds.south, lng=bounds.east, zoom=zoom)
            for x in range(first.x, last.x + 1):
                tiles.extend(TileAddress(zoom, x, y) for y in range(first.y, last.y + 1))
        return tiles

    def build_tilejson(self, bounds: Bounds) -> dict[str, object]:
        return {
            "tilejson": "3.0.0",
            "tiles": [f"asset://map/tiles/{self.name}/{{z}}/{{x}}/{{y}}.pbf"],
            "minzoom": self.min_zoom,
            "maxzoom": self.max_zoom,
            "bounds": [bounds.west, bounds.south, bounds.east, bounds.north],
            "vector_layers": [
                {"id": layer, "fields": {"kind": "String", "name": "String"}} for layer in self.layers
            ],
        }


# The surroundings cover a far larger area than the region, so they stop at a lower zoom.
TILESETS = (
    Tileset(name="region", layers=("surface", "street", "label"), min_zoom=8, max_zoom=14),
    Tileset(name="surroundings", layers=("surroundings",), min_zoom=8, max_zoom=10),
)


def find_tile(*, lat: float, lng: float, zoom: int) -> TileAddress:
    x = (lng + 180) / 360
    y = (1 - math.asinh(math.tan(math.radians(lat))) / math.pi) / 2
    return TileAddress(zoom, math.floor(x * 2**zoom), math.floor(y * 2**zoom))
