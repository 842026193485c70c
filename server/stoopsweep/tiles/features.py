"""Converts the imported region to `tile_features`, a temporary table of what the map draws.

Geometries are in Web Mercator (EPSG:3857). Lengths and areas here are in its units, which are
0.76 m at New York's latitude.
"""

import gzip
from pathlib import Path

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from stoopsweep.core.errors import NotFoundError
from stoopsweep.tiles.labels import format_label

SURROUNDING_LAND_PATH = Path(__file__).parent / "data" / "surrounding_land.geojson.gz"

CREATE_SOURCE_FEATURES = """
    CREATE TEMPORARY TABLE source_features ON COMMIT DROP AS
    SELECT
        CASE
            WHEN kind = 'street' AND category IN ('highway', 'major') THEN category
            WHEN kind = 'street' THEN 'local'
            WHEN kind = 'land' THEN 'surrounding_land'
            WHEN kind = 'neighborhood' AND category = 'airport' THEN 'airport'
            ELSE kind
        END AS kind,
        name,
        ST_Transform(geometry, 3857) AS geometry
    FROM map_features
    WHERE kind <> 'neighborhood' OR category IN ('residential', 'airport')
"""

CREATE_TILE_FEATURES = """
    CREATE TEMPORARY TABLE tile_features (
        layer text, kind text, name text, min_zoom integer, geometry geometry
    ) ON COMMIT DROP
"""

# Subdivided polygons let a tile clip only the parts that it overlaps.
INSERT_LAND = """
    INSERT INTO tile_features
    SELECT 'surface', 'land', NULL, 0, ST_Subdivide(ST_MakeValid(geometry), 1024)
    FROM source_features WHERE kind = 'borough'
"""

# Parks extend over water, so they are clipped to the land.
INSERT_SURFACES = """
    INSERT INTO tile_features
    SELECT
        'surface', source.kind, NULL,
        CASE WHEN area > 500000 THEN 0 WHEN area > 30000 THEN 11 ELSE 13 END,
        ST_CollectionExtract(ST_Intersection(source.geometry, land.geometry), 3)
    FROM (
        SELECT kind, ST_MakeValid(geometry) AS geometry, ST_Area(geometry) AS area
        FROM source_features WHERE kind IN ('park', 'airport', 'water')
    ) AS source
    JOIN tile_features AS land ON land.kind = 'land' AND ST_Intersects(source.geometry, land.geometry)
"""

# Lines with one name are merged, so that they are long enough to carry a label.
INSERT_STREETS = """
    INSERT INTO tile_features
    SELECT
        'street', kind, name,
        CASE kind WHEN 'highway' THEN 0 WHEN 'major' THEN 10 WHEN 'local' THEN 12 ELSE 13 END,
        (ST_Dump(ST_LineMerge(ST_Collect(part.geom)))).geom
    FROM source_features, ST_Dump(geometry) AS part
    WHERE kind IN ('highway', 'major', 'local', 'path')
    GROUP BY kind, name
"""

# Census tract borders follow streets, so the shared ones stand in for a missing street network.
INSERT_TRACT_BORDERS = """
    INSERT INTO tile_features
    SELECT 'street', 'tract', NULL, 10, (ST_Dump(ST_LineMerge(ST_Collect(segment)))).geom
    FROM (
        SELECT ST_Normalize(part.geom) AS segment
        FROM source_features, ST_DumpSegments(geometry) AS part
        WHERE kind = 'tract' AND NOT EXISTS (SELECT FROM source_features WHERE kind = 'local')
        GROUP BY segment HAVING count(*) > 1
    ) AS shared_segments
"""

# A square grid, turned to the tract's own direction, gives a close view texture and a sense of scale.
INSERT_TRACT_GRIDS = """
    INSERT INTO tile_features
    SELECT 'street', 'tract_grid', NULL, 14, ST_CollectionExtract(ST_Intersection(outline, lines), 2)
    FROM (
        SELECT ST_MakeValid(ST_SimplifyPreserveTopology(geometry, 3)) AS outline
        FROM source_features WHERE kind = 'tract' AND EXISTS (SELECT FROM tile_features WHERE kind = 'tract')
    ) AS tract,
    ST_ExteriorRing(ST_OrientedEnvelope(outline)) AS box,
    ST_MinimumBoundingRadius(box) AS circle,
    unnest(ARRAY[0, pi() / 2]) AS turn,
    LATERAL (
        SELECT ST_Translate(
            ST_Rotate(
                ST_Collect(ST_MakeLine(ST_Point(x, -radius, 3857), ST_Point(x, radius, 3857))),
                turn - ST_Azimuth(ST_PointN(box, 1), ST_PointN(box, 2))
            ),
            ST_X(center), ST_Y(center)
        ) AS lines
        FROM generate_series(-CAST(radius AS integer), CAST(radius AS integer), 80) AS x
    ) AS grid
"""

# Without street names, each tract repeats its neighborhood's name so that a close view has a label.
INSERT_TRACT_LABELS = """
    INSERT INTO tile_features
    SELECT 'label', 'tract', neighborhood.name, 14, tract.center
    FROM source_features AS neighborhood
    JOIN (
        SELECT DISTINCT ST_PointOnSurface(geometry) AS center FROM source_features WHERE kind = 'tract'
    ) AS tract
        ON neighborhood.geometry && tract.center AND ST_Contains(neighborhood.geometry, tract.center)
    WHERE neighborhood.kind = 'neighborhood' AND EXISTS (SELECT FROM tile_features WHERE kind = 'tract')
"""

# Adjacent polygons with one name, such as the halves of a neighborhood, share one label.
INSERT_AREA_LABELS = """
    INSERT INTO tile_features
    SELECT
        'label',
        CASE WHEN kind = 'park' AND ST_Area(geometry) < 60000 THEN 'small_park' ELSE kind END,
        name,
        CASE
            WHEN kind = 'borough' THEN 0
            WHEN length(name) > 26 THEN 13
            WHEN kind <> 'park' OR ST_Area(geometry) > 3000000 THEN 11
            WHEN ST_Area(geometry) > 300000 THEN 13
            ELSE 14
        END,
        (ST_MaximumInscribedCircle(geometry)).center
    FROM (
        SELECT kind, name, ST_Union(ST_Buffer(ST_SimplifyPreserveTopology(geometry, 10), 20, 1)) AS geometry
        FROM (
            SELECT *, ST_ClusterDBSCAN(geometry, 200, 1) OVER (PARTITION BY kind, name) AS cluster_id
            FROM source_features
            WHERE kind IN ('borough', 'neighborhood', 'park', 'airport') AND name IS NOT NULL
        ) AS clustered
        GROUP BY kind, name, cluster_id
    ) AS merged
"""

INSERT_STATIONS = """
    INSERT INTO tile_features
    SELECT 'label', kind, name, 13, geometry FROM source_features WHERE kind = 'station'
"""

# The imported shoreline, where there is one, replaces the coarser bundled one near the region.
# The buffer closes the gaps that rounding to the tile grid would leave along the region's border.
INSERT_SURROUNDING_LAND = """
    WITH imported AS (
        SELECT ST_Subdivide(ST_MakeValid(geometry)) AS geometry
        FROM source_features WHERE kind = 'surrounding_land'
    ), detail_box AS (
        SELECT coalesce(ST_Expand(ST_Envelope(ST_Collect(geometry)), 8000), 'SRID=3857;POLYGON EMPTY') AS box
        FROM source_features WHERE kind = 'borough' AND EXISTS (SELECT FROM imported)
    ), parts AS (
        SELECT ST_Intersection(geometry, box) AS geometry FROM imported, detail_box WHERE geometry && box
        UNION ALL
        SELECT ST_Subdivide(ST_Difference(ST_Transform(bundled, 3857), box))
        FROM detail_box, ST_GeomFromGeoJSON(CAST(:geojson AS text)) AS bundled
    )
    INSERT INTO tile_features
    SELECT 'surroundings', 'surrounding_land', NULL, 0, ST_Buffer(geometry, 20, 1) FROM parts
"""

# The sea is a feature rather than the style's background, and its tiles also hold a coarse copy of the
# region's land. Land is therefore never drawn as water while a tile is loading.
INSERT_SEA = """
    INSERT INTO tile_features
    SELECT 'surroundings', 'sea', NULL, 0, ST_SetSRID(ST_Extent(geometry), 3857)
    FROM tile_features WHERE kind = 'surrounding_land'
"""

# The negative buffer keeps the coarse shoreline inside the exact one.
INSERT_COARSE_LAND = """
    INSERT INTO tile_features
    SELECT
        'surroundings', 'coarse_land', NULL, 0,
        ST_Buffer(ST_MakeValid(ST_SimplifyPreserveTopology(geometry, 10)), -30, 1)
    FROM source_features WHERE kind = 'borough'
"""


async def prepare_tile_features(session: AsyncSession) -> None:
    """Create `tile_features`, which lasts until the transaction ends."""
    await session.execute(text(CREATE_SOURCE_FEATURES))
    if not await session.scalar(text("SELECT EXISTS (SELECT FROM source_features WHERE kind = 'borough')")):
        raise NotFoundError("The database contains no region. Run import-region first.")
    await _format_names(session)
    for statement in (
        "ANALYZE source_features",
        CREATE_TILE_FEATURES,
        INSERT_LAND,
        INSERT_SURFACES,
        INSERT_STREETS,
        INSERT_TRACT_BORDERS,
        INSERT_TRACT_GRIDS,
        INSERT_TRACT_LABELS,
        INSERT_AREA_LABELS,
        INSERT_STATIONS,
        INSERT_COARSE_LAND,
    ):
        await session.execute(text(statement))
    bundled_land = gzip.decompress(SURROUNDING_LAND_PATH.read_bytes()).decode()
    await session.execute(text(INSERT_SURROUNDING_LAND), {"geojson": bundled_land})
    await session.execute(text(INSERT_SEA))
    await session.execute(text("CREATE INDEX ON tile_features USING gist (geometry)"))
    await session.execute(text("ANALYZE tile_features"))


async def _format_names(session: AsyncSession) -> None:
    names = list(await session.scalars(text("SELECT DISTINCT name FROM source_features WHERE name <> ''")))
    changed_names = [name for name in names if format_label(name) != name]
    await session.execute(
        text("""
            UPDATE source_features SET name = nullif(label, '')
            FROM unnest(CAST(:names AS text[]), CAST(:labels AS text[])) AS labels (original_name, label)
            WHERE name = original_name
        """),
        {"names": changed_names, "labels": [format_label(name) for name in changed_names]},
    )
