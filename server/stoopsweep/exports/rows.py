"""A campaign's cleanups without anything that identifies a person or links two rows."""

from collections.abc import AsyncIterator
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from stoopsweep.contributions.models import Contribution
from stoopsweep.contributions.reads import IS_CONTRIBUTION_ACTIVE
from stoopsweep.geo.models import Area

BATCH_SIZE = 20_000
# About 100 m: a block, not a front door.
COORDINATE_DECIMALS = 3


class CleanupRow(NamedTuple):
    """Has no id, because the API resolves an id to its author."""

    date: str
    kind: str
    bags: int
    pounds: float
    distance_m: int | None
    latitude: float
    longitude: float
    neighborhood: str | None
    zip: str | None
    borough: str | None
    at_event: bool
    from_report: bool


async def count_cleanups(session: AsyncSession, *, campaign_id: UUID) -> int:
    result = await session.execute(select(func.count()).where(_build_campaign_filter(campaign_id)))
    return result.scalar_one()


async def stream_cleanup_batches(
    session: AsyncSession, *, campaign_id: UUID
) -> AsyncIterator[list[CleanupRow]]:
    areas = await session.execute(select(Area.id, Area.name).where(Area.campaign_id == campaign_id))
    area_names = {area.id: area.name for area in areas}
    result = await session.stream(
        select(
            Contribution.logged_date,
            Contribution.kind,
            Contribution.bags,
            Contribution.pounds,
            Contribution.distance_m,
            Contribution.lat,
            Contribution.lng,
            Contribution.neighborhood_id,
            Contribution.zip_id,
            Contribution.borough_id,
            Contribution.event_id,
            Contribution.report_id,
        )
        .where(_build_campaign_filter(campaign_id))
        # Chronological order within a day would reveal the time of day.
        .order_by(Contribution.logged_date, Contribution.lat, Contribution.lng)
        .execution_options(yield_per=BATCH_SIZE)
    )
    async for rows in result.partitions():
        yield [
            CleanupRow(
                date=row.logged_date.isoformat(),
                kind=row.kind.value,
                bags=row.bags,
                pounds=float(row.pounds),
                distance_m=None if row.distance_m is None else round(row.distance_m),
                latitude=round(row.lat, COORDINATE_DECIMALS),
                longitude=round(row.lng, COORDINATE_DECIMALS),
                neighborhood=area_names.get(row.neighborhood_id),
                zip=area_names.get(row.zip_id),
                borough=area_names.get(row.borough_id),
                at_event=row.event_id is not None,
                from_report=row.report_id is not None,
            )
            for row in rows
        ]


def _build_campaign_filter(campaign_id: UUID) -> ColumnElement[bool]:
    return and_(Contribution.campaign_id == campaign_id, IS_CONTRIBUTION_ACTIVE)
