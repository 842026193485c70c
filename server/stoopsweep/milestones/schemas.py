from uuid import UUID

from pydantic import Field

from stoopsweep.core.pagination import Page
from stoopsweep.core.schemas import ApiModel, DecimalNumber
from stoopsweep.milestones.models import MilestoneMetric


class MilestoneRead(ApiModel):
    id: UUID
    campaign_id: UUID
    metric: MilestoneMetric
    threshold: int
    label: str
    level: int = Field(description="Position in the ladder, from 1.")
    is_reached: bool
    is_celebration_due: bool = Field(description="Reached, and not yet celebrated on any device.")


class MilestoneLadder(ApiModel):
    metric: MilestoneMetric
    total: DecimalNumber = Field(description="Earned in the campaign. Spending points does not lower it.")
    milestones: list[MilestoneRead] = Field(description="By ascending threshold.")


class MilestoneLadderPage(Page[MilestoneLadder]):
    pass


class MilestonePage(Page[MilestoneRead]):
    pass
