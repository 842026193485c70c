from datetime import datetime
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from stoopsweep.contributions.schemas import ContributionRead
from stoopsweep.core.pagination import Page
from stoopsweep.core.schemas import Bounds
from stoopsweep.geo.schemas import LocatedRead
from stoopsweep.reports.models import ReportSize, ReportStatus
from stoopsweep.users.schemas import UserSummary

MAX_BOUNDS_SPAN_DEGREES = 0.2


class ReportBoundsQuery(Bounds):
    campaign_id: UUID

    @model_validator(mode="after")
    def check_bounds_span(self) -> Self:
        spans = (self.east - self.west, self.north - self.south)
        if not all(0 <= span <= MAX_BOUNDS_SPAN_DEGREES for span in spans):
            raise ValueError(f"east - west and north - south must be between 0 and {MAX_BOUNDS_SPAN_DEGREES}")
        return self


class ReportSummary(LocatedRead):
    id: UUID
    campaign_id: UUID
    size: ReportSize
    status: ReportStatus
    photo_url: str | None = Field(description="Null once the photo is hidden or its account is deleted.")
    thumbnail_url: str | None
    is_mine: bool
    is_claimed_by_me: bool
    created_at: datetime
    expires_at: datetime
    claim_expires_at: datetime | None = Field(description="Set while the status is claimed.")
    cleaned_at: datetime | None


class ReportRead(ReportSummary):
    reporter_id: UUID | None
    reporter: UserSummary | None = Field(description="Null for a deleted account.")
    claimed_by: UUID | None
    claimer: UserSummary | None = Field(description="Set while claimed, unless the viewer blocked that user.")
    claimed_at: datetime | None
    contribution_id: UUID | None
    cleanup: ContributionRead | None
    before_photo_url: str | None = Field(description="The claimer's newer photo of the trash.")
    after_photo_url: str | None


class ReportPage(Page[ReportSummary]):
    pass
