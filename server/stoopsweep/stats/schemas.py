from datetime import date
from uuid import UUID

from stoopsweep.core.pagination import Page
from stoopsweep.core.schemas import ApiModel, DecimalNumber


class WeekTotals(ApiModel):
    week_start: date
    bags: int
    pounds: DecimalNumber


class StatsRead(ApiModel):
    # Null for the whole campaign.
    area_id: UUID | None
    bags: int
    pounds: DecimalNumber
    contributions: int
    participants: int
    # Keyed by ISO week ("2026-W53"), oldest first, including weeks without contributions.
    weekly: dict[str, WeekTotals]


class RankedArea(ApiModel):
    id: UUID
    name: str
    # Null for an area without contributions.
    rank: int | None
    bags: int
    pounds: DecimalNumber


class RankedAreaPage(Page[RankedArea]):
    pass
