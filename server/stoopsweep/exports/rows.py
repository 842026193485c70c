"""A campaign's cleanups without anything that identifies a person or links two rows."""

from collections.abc import AsyncIterator
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Double,
    Integer,
    Numeric,
    Select,
    SQLColumnExpression,
    Text,
    and_,
    cast,
    func,
    select,
)
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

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
    result = await session.stream(_select_cleanup_rows(campaign_id).execution_options(yield_per=BATCH_SIZE))
    async for rows in result.partitions():
        yield [CleanupRow(*row) for row in rows]


def _select_cleanup_rows(campaign_id: UUID) -> Select[*tuple[Any, ...]]:
    """Select the fields of `CleanupRow`, in its order."""
    neighborhood, zip_area, borough = aliased(Area), aliased(Area), aliased(Area)
    return (
        select(
            func.to_char(Contribution.logged_date, "YYYY-MM-DD"),
            cast(Contribution.kind, Text),
            Contribution.bags,
            cast(Contribution.pounds, Double),
            cast(Contribution.distance_m, Integer),
            _round_coordinate(Contribution.lat),
            _round_coordinate(Contribution.lng),
            neighborhood.name,
            zip_area.name,
            borough.name,
            Contribution.event_id.is_not(None),
            Contribution.report_id.is_not(None),
        )
        .outerjoin(neighborhood, neighborhood.id == Contribution.neighborhood_id)
        .outerjoin(zip_area, zip_area.id == Contribution.zip_id)
        .outerjoin(borough, borough.id == Contribution.borough_id)
        .where(_build_campaign_filter(campaign_id))
        # Chronological order within a day would reveal the time of day.
        .order_by(Contribution.logged_date, Contribution.lat, Contribution.lng)
    )


def _round_coordinate(degrees: SQLColumnExpression[float]) -> ColumnElement[float]:
    return cast(func.round(cast(degrees, Numeric), COORDINATE_DECIMALS), Double)


def _build_campaign_filter(campaign_id: UUID) -> ColumnElement[bool]:
    return and_(Contribution.campaign_id == campaign_id, IS_CONTRIBUTION_ACTIVE)
