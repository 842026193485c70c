"""Loads the names in a campaign's region into memory, once per process and import."""

import asyncio
import re
from collections import OrderedDict
from collections.abc import Sequence
from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

from sqlalchemy import Row, select, text
from sqlalchemy.ext.asyncio import AsyncSession

from stoopsweep.geo.region_models import GeodataRevision
from stoopsweep.geo.schemas import GeocodeKind
from stoopsweep.geo.search.entries import Entry, Point
from stoopsweep.geo.search.localities import LocalityIndex
from stoopsweep.geo.search.name_index import NameIndex

# About three citywide campaigns. Beyond it, the least recently used indexes are evicted.
MAX_CACHED_ENTRY_COUNT = 40_000

SELECT_REVISION = select(GeodataRevision.id).limit(1)

# Weights are on the scale of a street's: a park counts 1 for about 200 square meters.
SELECT_ENTRIES = text("""
    WITH region AS MATERIALIZED (SELECT region FROM campaigns WHERE id = :campaign_id)
    SELECT
        'street' AS kind, name, lat, lng, borough_name, CAST(weight AS float8) AS weight, id AS street_id,
        ARRAY(SELECT DISTINCT cross_street_id FROM intersections WHERE street_id = id) AS cross_street_ids,
        NULL AS category
    FROM streets, region
    WHERE ST_Intersects(region, ST_Point(lng, lat, 4326)) OR id IN (
        SELECT street_id FROM map_features, region
        WHERE street_id IS NOT NULL AND ST_Intersects(region, geometry)
    )
    UNION ALL
    SELECT
        kind, name, ST_Y(point), ST_X(point),
        (
            SELECT areas.name FROM area_parts AS part JOIN areas ON areas.id = part.area_id
            WHERE part.campaign_id = :campaign_id AND part.kind = 'borough'
                AND ST_Intersects(part.geometry, point)
            LIMIT 1
        ),
        CASE kind WHEN 'park' THEN ST_Area(geometry) * 5e7 ELSE 30 END, 0, '{}', category
    FROM map_features, region, ST_PointOnSurface(geometry) AS point
    WHERE kind IN ('park', 'station') AND name IS NOT NULL AND ST_Intersects(region, point)
    UNION ALL
    SELECT area.kind, area.name, area.lat, area.lng, borough.name, 3000, 0, '{}', zip.category
    FROM areas AS area
    LEFT JOIN areas AS borough ON borough.id = area.borough_id
    LEFT JOIN map_features AS zip ON zip.kind = 'zip' AND area.kind = 'zip' AND zip.code = area.code
    WHERE area.campaign_id = :campaign_id AND NOT area.is_retired
    ORDER BY kind, name, lat, lng
""")


class SearchIndex:
    def __init__(self, rows: Sequence[Row[Any]], revision_id: UUID | None) -> None:
        self.revision_id = revision_id
        entries = [_build_entry(row) for row in rows]
        localities = LocalityIndex(entries)
        self.entry_count = len(entries)
        self.streets_by_id = {entry.street_id: entry for entry in entries if entry.kind is GeocodeKind.STREET}
        self.street_names = NameIndex(self.streets_by_id.values(), localities)
        self.other_names = NameIndex(
            [entry for entry in entries if entry.kind is not GeocodeKind.STREET], localities
        )


@dataclass
class CachedIndex:
    revision_id: UUID | None
    lock: asyncio.Lock = field(default_factory=asyncio.Lock)
    index: SearchIndex | None = None


_cached_indexes: OrderedDict[UUID, CachedIndex] = OrderedDict()


async def get_search_index(session: AsyncSession, *, campaign_id: UUID) -> SearchIndex:
    revision_id = await session.scalar(SELECT_REVISION)
    cached = _cached_indexes.pop(campaign_id, None)
    if cached is None or cached.revision_id != revision_id:
        cached = CachedIndex(revision_id)
    _cached_indexes[campaign_id] = cached
    async with cached.lock:
        if cached.index is None:
            rows = (await session.execute(SELECT_ENTRIES, {"campaign_id": campaign_id})).all()
            cached.index = await asyncio.to_thread(SearchIndex, rows, revision_id)
            while len(_cached_indexes) > 1 and _count_cached_entries() > MAX_CACHED_ENTRY_COUNT:
                _cached_indexes.popitem(last=False)
    return cached.index


def _count_cached_entries() -> int:
    return sum(cached.index.entry_count for cached in _cached_indexes.values() if cached.index)


def _build_entry(row: Row[Any]) -> Entry:
    kind = GeocodeKind(row.kind)
    return Entry(
        kind=kind,
        name=row.name,
        point=Point(row.lat, row.lng),
        borough_name=row.borough_name,
        weight=row.weight,
        street_id=row.street_id,
        cross_street_ids=tuple(row.cross_street_ids),
        station_routes=row.category if kind is GeocodeKind.STATION else None,
        postal_codes=tuple(re.findall(r"\w+", row.category or "")) if kind is GeocodeKind.ZIP else (),
    )
