from uuid import UUID

from pydantic import AwareDatetime, Field

from stoopsweep.core.schemas import ApiModel, Latitude, Longitude
from stoopsweep.media.schemas import PhotoUrl
from stoopsweep.reports.models import ReportSize


class ReportCreate(ApiModel):
    id: UUID
    campaign_id: UUID
    lat: Latitude
    lng: Longitude
    photo_url: PhotoUrl
    size: ReportSize
    logged_at: AwareDatetime | None = Field(default=None, description="Time of Save on the device.")
