"""Maintains, checks and rebuilds the `map_cells` rollup."""

from datetime import date
from uuid import UUID

from sqlalchemy import delete, text
from sqlalchemy.ext.asyncio import AsyncSession

from stoopsweep.stats.map_cell_models import ALL_TIME_DATE, MAX_DAILY_ZOOM, MapCell
from stoopsweep.stats.map_grid import GRID_ZOOMS, get_columns_per_degree, get_rows_per_degree

KEY_COLUMNS = "campaign_id, zoom, logged_date, y, x"

GRID_VALUES = ", ".join(
    f"({zoom}, {get_rows_per_degree(zoom)}, {get_columns_per_degree(zoom)})" for zoom in GRID_ZOOMS
)

# Aggregates a relation `pins (campaign_id, id, pin_date, lat, lng, count_delta)` to the cells of every zoom.
SELECT_CELLS_OF_PINS = f"""
    SELECT
        campaign_id,
        zoom,
        CASE WHEN is_daily THEN pin_date ELSE DATE '{ALL_TIME_DATE}' END AS logged_date,
        CAST(floor(lat * rows_per_degree) AS integer) AS y,
        CAST(floor(lng * columns_per_degree) AS integer) AS x,
        sum(count_delta) AS contribution_count,
        sum(lat * count_delta) AS lat_sum,
        sum(lng * count_delta) AS lng_sum,
        bit_xor(CAST('x' || encode(uuid_send(id), 'hex') AS bit(128))) AS id_xor
    FROM pins
    CROSS JOIN (VALUES {GRID_VALUES}) AS grid (zoom, rows_per_degree, columns_per_degree)
    JOIN (VALUES (false), (true)) AS periods (is_daily) ON NOT is_daily OR zoom <= {MAX_DAILY_ZOOM}
    GROUP BY {KEY_COLUMNS}
"""

SELECT_EXPECTED_CELLS = f"""
    WITH pins AS (
        SELECT campaign_id, id, logged_date AS pin_date, lat, lng, 1 AS count_delta
        FROM contributions WHERE status = 'active'
    )
    {SELECT_CELLS_OF_PINS}
"""

INSERT_CELLS = f"INSERT INTO map_cells ({KEY_COLUMNS}, contribution_count, lat_sum, lng_sum, id_xor)"

# The fixed order prevents deadlocks, and locks the largest, most contended cells last.
UPSERT_CELLS = text(f"""
    WITH pins AS (
        SELECT
            CAST(:campaign_id AS uuid) AS campaign_id,
            CAST(:contribution_id AS uuid) AS id,
            CAST(:logged_date AS date) AS pin_date,
            change.*
        FROM (
            VALUES
                (CAST(:old_lat AS float8), CAST(:old_lng AS float8), -1),
                (CAST(:new_lat AS float8), CAST(:new_lng AS float8), 1)
        ) AS change (lat, lng, count_delta)
        WHERE lat IS NOT NULL
    )
    {INSERT_CELLS}
    {SELECT_CELLS_OF_PINS}
    ORDER BY zoom DESC, logged_date, y, x
    ON CONFLICT ({KEY_COLUMNS}) DO UPDATE SET
        contribution_count = map_cells.contribution_count + excluded.contribution_count,
        lat_sum = map_cells.lat_sum + excluded.lat_sum,
        lng_sum = map_cells.lng_sum + excluded.lng_sum,
        id_xor = map_cells.id_xor # excluded.id_xor
""")

# Floating-point sums depend on the order of their terms, so they are compared with a tolerance
# that equals about 10 cm of the cluster's position.
COUNT_MISMATCHES = text(f"""
    SELECT count(*)
    FROM (SELECT * FROM map_cells WHERE contribution_count <> 0 OR bit_count(id_xor) > 0) AS stored
    FULL JOIN ({SELECT_EXPECTED_CELLS}) AS expected USING ({KEY_COLUMNS})
    WHERE stored.contribution_count IS DISTINCT FROM expected.contribution_count
        OR stored.id_xor <> expected.id_xor
        OR abs(stored.lat_sum - expected.lat_sum) > 1e-6 * expected.contribution_count
        OR abs(stored.lng_sum - expected.lng_sum) > 1e-6 * expected.contribution_count
""")


async def apply_map_cell_delta(
    session: AsyncSession,
    *,
    campaign_id: UUID,
    contribution_id: UUID,
    logged_date: date,
    old_position: tuple[float, float] | None,
    new_position: tuple[float, float] | None,
) -> None:
    """Add, move or remove a contribution. A position is `(lat, lng)`, or None while it is not active."""
    if old_position == new_position:
        return
    old_lat, old_lng = old_position or (None, None)
    new_lat, new_lng = new_position or (None, None)
    await session.execute(
        UPSERT_CELLS,
        {
            "campaign_id": campaign_id,
            "contribution_id": contribution_id,
            "logged_date": logged_date,
            "old_lat": old_lat,
            "old_lng": old_lng,
            "new_lat": new_lat,
            "new_lng": new_lng,
        },
    )


async def count_map_cell_mismatches(session: AsyncSession) -> int:
    """Return the number of cells that differ from a recomputation from the contributions."""
    mismatch_count: int = (await session.execute(COUNT_MISMATCHES)).scalar_one()
    return mismatch_count


async def rebuild_map_cells(session: AsyncSession) -> None:
    await session.execute(delete(MapCell))
    await session.execute(text(f"{INSERT_CELLS} {SELECT_EXPECTED_CELLS} ORDER BY {KEY_COLUMNS}"))
