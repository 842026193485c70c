from enum import StrEnum, auto
from uuid import UUID

from geoalchemy2 import Geometry, WKBElement
from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from stoopsweep.core.database import Base, UuidPrimaryKey


class AreaKind(StrEnum):
    NEIGHBORHOOD = auto()
    ZIP = auto()
    BOROUGH = auto()


class Area(Base):
    __tablename__ = "areas"

    id: Mapped[UuidPrimaryKey]
    campaign_id: Mapped[UUID] = mapped_column(ForeignKey("campaigns.id"), index=True)
    kind: Mapped[AreaKind]
    name: Mapped[str]
    # The borough that contains a neighborhood or ZIP area.
    borough_id: Mapped[UUID | None] = mapped_column(ForeignKey("areas.id"))
    boundary: Mapped[WKBElement] = mapped_column(
        Geometry("MULTIPOLYGON", srid=4326, spatial_index=False), deferred=True
    )


class LocatedMixin:
    """Columns of an item on the map. The area ids are null while area assignment is pending."""

    lat: Mapped[float]
    lng: Mapped[float]
    # Nearest intersection, street or park, such as "5th Ave & 3rd St".
    location_label: Mapped[str | None]
    neighborhood_id: Mapped[UUID | None] = mapped_column(ForeignKey("areas.id"))
    zip_id: Mapped[UUID | None] = mapped_column(ForeignKey("areas.id"))
    borough_id: Mapped[UUID | None] = mapped_column(ForeignKey("areas.id"))
