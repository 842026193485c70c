from uuid import UUID

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

# ST_GeneratePoints can return fewer points than requested for a multipolygon, hence the surplus.
SELECT_POSITIONS = text("""
    SELECT ST_Y(coalesce(on_street, points.geom)) AS lat, ST_X(coalesce(on_street, points.geom)) AS lng
    FROM areas
    CROSS JOIN ST_Dump(ST_GeneratePoints(boundary, 2 * CAST(:count AS integer) + 10, :seed)) AS points
    LEFT JOIN LATERAL (
        SELECT ST_ClosestPoint(geometry, points.geom) AS on_street
        FROM map_features
        WHERE street_id IS NOT NULL AND category <> 'highway' AND ST_DWithin(geometry, points.geom, 0.001)
        ORDER BY geometry <-> points.geom
        LIMIT 1
    ) AS streets ON true
    WHERE areas.id = :area_id
    ORDER BY md5(CAST(points.path AS text))
    LIMIT :count
""")


async def generate_positions(
    session: AsyncSession, *, area_id: UUID, count: int, seed: int = 1
) -> list[tuple[float, float]]:
    """Return random `(lat, lng)` positions in the area, each moved onto a street within about 100 m."""
    rows = await session.execute(SELECT_POSITIONS, {"area_id": area_id, "count": count, "seed": seed})
    return [(row.lat, row.lng) for row in rows]
