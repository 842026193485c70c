from dataclasses import dataclass
from enum import StrEnum, auto
from typing import TYPE_CHECKING
from uuid import UUID

from geoalchemy2 import Geometry, WKBElement
from sqlalchemy import Computed, ForeignKey, Index, UniqueConstraint, column
from sqlalchemy.orm import Mapped, mapped_column

from stoopsweep.core.database import Base, UuidPrimaryKey
from stoopsweep.core.search_keys import build_search_key_column


class AreaKind(StrEnum):
    NEIGHBORHOOD = auto()
    ZIP = auto()
    BOROUGH = auto()

    @property
    def column_name(self) -> str:
        """Name of the LocatedMixin column that refers to an area of this kind."""
        return f"{self.value}_id"


class Area(Base):
    __tablename__ = "areas"
    __table_args__ = (UniqueConstraint("campaign_id", "kind", "code"),)

    id: Mapped[UuidPrimaryKey]
    campaign_id: Mapped[UUID] = mapped_column(ForeignKey("campaigns.id"))
    kind: Mapped[AreaKind]
    # Identifier in the source file. A later import of the same code updates this row.
    code: Mapped[str]
    name: Mapped[str]
    search_key: Mapped[str] = build_search_key_column(column("name"))
    # The borough that contains a neighborhood or ZIP area.
    borough_id: Mapped[UUID | None] = mapped_column(ForeignKey("areas.id"))
    # Absent from the latest import. The row remains for the items and totals that refer to it.
    is_retired: Mapped[bool] = mapped_column(default=False)
    # Copied from the region data, and therefore updated by each region import.
    is_from_region: Mapped[bool] = mapped_column(default=False)
    boundary: Mapped[WKBElement] = mapped_column(
        Geometry("MULTIPOLYGON", srid=4326, spatial_index=False), deferred=True
    )
    # GeoJSON of the boundary, simplified to about 30 m.
    outline: Mapped[str] = mapped_column(
        Computed("ST_AsGeoJSON(ST_Simplify(boundary, 0.0003, true), 4)", persisted=True), deferred=True
    )
    lat: Mapped[float] = mapped_column(Computed("ST_Y(ST_PointOnSurface(boundary))", persisted=True))
    lng: Mapped[float] = mapped_column(Computed("ST_X(ST_PointOnSurface(boundary))", persisted=True))
    west: Mapped[float] = mapped_column(Computed("ST_XMin(boundary)", persisted=True))
    south: Mapped[float] = mapped_column(Computed("ST_YMin(boundary)", persisted=True))
    east: Mapped[float] = mapped_column(Computed("ST_XMax(boundary)", persisted=True))
    north: Mapped[float] = mapped_column(Computed("ST_YMax(boundary)", persisted=True))


class AreaPart(Base):
    """A subdivision of an area's boundary with few vertices, so that a point lookup reads little data."""

    __tablename__ = "area_parts"
    __table_args__ = (Index(None, "campaign_id", "kind", "geometry", postgresql_using="gist"),)

    id: Mapped[int] = mapped_column(primary_key=True)
    area_id: Mapped[UUID] = mapped_column(ForeignKey("areas.id"), index=True)
    campaign_id: Mapped[UUID]
    kind: Mapped[AreaKind]
    geometry: Mapped[WKBElement] = mapped_column(Geometry(srid=4326, spatial_index=False))


@dataclass(frozen=True)
class Location:
    lat: float
    lng: float
    label: str | None
    neighborhood_id: UUID | None
    zip_id: UUID | None
    borough_id: UUID | None

    @property
    def area_ids(self) -> list[UUID]:
        return [area_id for area_id in (self.neighborhood_id, self.zip_id, self.borough_id) if area_id]


class LocatedMixin:
    """Columns of an item on the map. The area ids are null while area assignment is pending."""

    if TYPE_CHECKING:
        campaign_id: Mapped[UUID]

    lat: Mapped[float]
    lng: Mapped[float]
    # Nearest intersection, street or park, such as "5th Ave & 3rd St".
    location_label: Mapped[str | None]
    neighborhood_id: Mapped[UUID | None] = mapped_column(ForeignKey("areas.id"))
    zip_id: Mapped[UUID | None] = mapped_column(ForeignKey("areas.id"))
    borough_id: Mapped[UUID | None] = mapped_column(ForeignKey("areas.id"))

    def get_location(self) -> Location:
        return Location(
            self.lat, self.lng, self.location_label, self.neighborhood_id, self.zip_id, self.borough_id
        )

    def set_location(self, location: Location) -> None:
        self.lat = location.lat
        self.lng = location.lng
        self.location_label = location.label
        self.neighborhood_id = location.neighborhood_id
        self.zip_id = location.zip_id
        self.borough_id = location.borough_id
