"""Writes the app's vector tiles. They are uncompressed, which MapLibre's `asset://` loader requires."""

import json
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from stoopsweep.core.errors import InvalidInputError
from stoopsweep.core.schemas import Bounds
from stoopsweep.tiles.features import prepare_tile_features
from stoopsweep.tiles.tilesets import TILESETS, TileAddress, Tileset

SELECT_BOUNDS = text("""
    SELECT ST_XMin(box) AS west, ST_YMin(box) AS south, ST_XMax(box) AS east, ST_YMax(box) AS north
    FROM (
        SELECT ST_Transform(ST_SetSRID(ST_Extent(geometry), 3857), 4326) AS box
        FROM tile_features WHERE layer = ANY(:layers)
    ) AS extent
""")

# Streets are labelled from zoom 13. Below it they lose their names and merge into one feature per kind.
SELECT_TILE = text("""
    WITH tile AS (
        SELECT ST_TileEnvelope(:zoom, :x, :y) AS envelope, 40075016.0 / 2 ^ :zoom / 4096 AS unit_length
    ), visible AS (
        SELECT * FROM tile_features
        WHERE layer = ANY(:layers) AND min_zoom <= :zoom
            AND geometry && ST_TileEnvelope(:zoom, :x, :y, margin => 64.0 / 4096)
    ), merged AS (
        SELECT layer, kind, name, geometry FROM visible WHERE layer <> 'street'
        UNION ALL
        SELECT
            layer, kind, CASE WHEN :zoom >= 13 THEN name END AS label,
            ST_Collect(ST_Simplify(geometry, unit_length, true))
        FROM visible, tile WHERE layer = 'street'
        GROUP BY layer, kind, label
    ), encoded AS (
        SELECT ST_AsMVT(feature, layer, 4096, 'geometry') AS content
        FROM merged, tile, LATERAL (
            SELECT kind, name, ST_AsMVTGeom(geometry, envelope, 4096, 64) AS geometry
        ) AS feature
        GROUP BY layer
    )
    SELECT coalesce(string_agg(content, ''), '') FROM encoded
""")


@dataclass(frozen=True)
class TileBuildResult:
    tile_count: int
    byte_count: int


async def build_tiles(
    session: AsyncSession, *, output_directory: Path, report_progress: Callable[[int, int], None]
) -> TileBuildResult:
    """Replace `output_directory` with the tiles of the imported region.

    `report_progress` receives the number of written tiles and their total.
    """
    _check_output_directory(output_directory)
    await prepare_tile_features(session)
    with _stage_directory(output_directory) as staging_directory:
        tiles: list[tuple[Tileset, TileAddress]] = []
        for tileset in TILESETS:
            bounds_row = (await session.execute(SELECT_BOUNDS, {"layers": tileset.layers})).one()
            bounds = Bounds.model_validate(bounds_row)
            tilejson = json.dumps(tileset.build_tilejson(bounds))
            _write_file(staging_directory / f"{tileset.name}.json", tilejson.encode())
            tiles.extend((tileset, address) for address in tileset.list_tiles(bounds))

        byte_count = 0
        for written_count, (tileset, (zoom, x, y)) in enumerate(tiles, start=1):
            parameters = {"layers": tileset.layers, "zoom": zoom, "x": x, "y": y}
            content: bytes = (await session.execute(SELECT_TILE, parameters)).scalar_one()
            _write_file(staging_directory / f"{tileset.name}/{zoom}/{x}/{y}.pbf", content)
            byte_count += len(content)
            report_progress(written_count, len(tiles))
    return TileBuildResult(tile_count=len(tiles), byte_count=byte_count)


def _check_output_directory(output_directory: Path) -> None:
    """Refuse to replace a directory that holds anything but an earlier build."""
    if not output_directory.exists():
        return
    expected_names = {tileset.name + suffix for tileset in TILESETS for suffix in ("", ".json")}
    for entry in output_directory.iterdir():
        if entry.name not in expected_names and entry.name != ".DS_Store":
            raise InvalidInputError(
                f"Output directory {output_directory} contains {entry.name}, which build-tiles would delete",
                field="output",
            )


@contextmanager
def _stage_directory(output_directory: Path) -> Iterator[Path]:
    """Yield a directory that replaces `output_directory` unless the block raises."""
    output_directory.parent.mkdir(parents=True, exist_ok=True)
    with TemporaryDirectory(prefix=".tiles-", dir=output_directory.parent) as temporary_directory:
        staging_directory = Path(temporary_directory, "new")
        yield staging_directory
        if output_directory.exists():
            output_directory.rename(Path(temporary_directory, "old"))
        staging_directory.rename(output_directory)


def _write_file(path: Path, content: bytes) -> None:
    path.parent.mkdir(parents=True, exist_ok=True)
    path.write_bytes(content)
