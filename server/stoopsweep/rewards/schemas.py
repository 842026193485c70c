from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from stoopsweep.contributions.models import ContributionKind, ContributionStatus
from stoopsweep.core.pagination import Page
from stoopsweep.core.schemas import ApiModel, DecimalNumber
from stoopsweep.points.models import LedgerEntryKind
from stoopsweep.rewards.models import PartnerCategory, RedemptionStatus

MAX_COST_POINTS = 1_000_000


class PartnerRead(ApiModel):
    id: UUID
    name: str
    category: PartnerCategory
    address: str | None
    lat: float
    lng: float


class OfferRead(ApiModel):
    id: UUID
    partner: PartnerRead
    title: str
    description: str | None
    cost_points: int
    stock: int
    expires_at: datetime


class OfferPage(Page[OfferRead]):
    pass


class RedemptionCreate(ApiModel):
    id: UUID
    offer_id: UUID
    cost_points: Annotated[int, Field(ge=1, le=MAX_COST_POINTS)] | None = Field(
        default=None, description="The cost that the user confirmed. Any other current cost is refused."
    )


class RedemptionRead(ApiModel):
    """Does not identify the user, because staff receive it too."""

    id: UUID
    offer_id: UUID
    offer_title: str
    offer_description: str | None
    partner: PartnerRead
    code: str
    cost_points: int
    status: RedemptionStatus
    issued_at: datetime
    expires_at: datetime
    used_at: datetime | None
    server_time: datetime = Field(description="Lets a device with a wrong clock count down to `expiresAt`.")


class RewardsAccountRead(ApiModel):
    balance: int
    open_redemptions: list[RedemptionRead]
    staff_partners: list[PartnerRead] = Field(description="The partners whose codes the user may validate.")


class CodeLookup(ApiModel):
    code: Annotated[str, Field(max_length=64)]


class RedemptionUse(ApiModel):
    request_id: UUID


class HistoryContribution(ApiModel):
    id: UUID
    kind: ContributionKind
    status: ContributionStatus
    bags: int
    pounds: DecimalNumber
    distance_m: float | None


class HistoryRedemption(ApiModel):
    id: UUID
    offer_title: str
    partner_name: str
    status: RedemptionStatus


class PointsEntryRead(ApiModel):
    id: int
    kind: LedgerEntryKind
    amount: int
    created_at: datetime
    contribution: HistoryContribution | None
    redemption: HistoryRedemption | None


class PointsEntryPage(Page[PointsEntryRead]):
    pass
