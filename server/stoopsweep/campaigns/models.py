from datetime import datetime
from enum import StrEnum, auto

from geoalchemy2 import Geometry, WKBElement
from sqlalchemy import Computed
from sqlalchemy.orm import Mapped, mapped_column

from stoopsweep.core.database import Base, UuidPrimaryKey


class CampaignStatus(StrEnum):
    DRAFT = auto()
    ACTIVE = auto()
    ENDED = auto()


class Campaign(Base):
    __tablename__ = "campaigns"

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str] = mapped_column(unique=True)
    description: Mapped[str]
    region: Mapped[WKBElement] = mapped_column(
        Geometry("MULTIPOLYGON", srid=4326, spatial_index=False), deferred=True
    )
    west: Mapped[float] = mapped_column(Computed("ST_XMin(region)", persisted=True))
    south: Mapped[float] = mapped_column(Computed("ST_YMin(region)", persisted=True))
    east: Mapped[float] = mapped_column(Computed("ST_XMax(region)", persisted=True))
    north: Mapped[float] = mapped_column(Computed("ST_YMax(region)", persisted=True))
    # IANA name. Days, weeks, months and event times are in this zone.
    time_zone: Mapped[str]
    is_published: Mapped[bool] = mapped_column(default=True)
    starts_at: Mapped[datetime | None]
    ends_at: Mapped[datetime | None]
    rewards_enabled: Mapped[bool]

    def get_status(self, now: datetime) -> CampaignStatus:
        if not self.is_published or (self.starts_at is not None and now < self.starts_at):
            return CampaignStatus.DRAFT
        if self.ends_at is not None and now >= self.ends_at:
            return CampaignStatus.ENDED
        return CampaignStatus.ACTIVE
