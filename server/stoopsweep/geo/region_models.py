"""Region data, shared by all campaigns. Each import replaces all rows, so there are no foreign keys."""

from enum import StrEnum, auto

from geoalchemy2 import Geometry, WKBElement
from sqlalchemy import Double, Index, Integer, Text, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from stoopsweep.core.database import Base, UuidPrimaryKey


class FeatureKind(StrEnum):
    STREET = auto()
    PATH = auto()
    WATER = auto()
    # Land around the city.
    LAND = auto()
    STATION = auto()
    PARK = auto()
    BOROUGH = auto()
    NEIGHBORHOOD = auto()
    ZIP = auto()
    TRACT = auto()


# Predicates of partial indexes. A query must repeat them as literals for the planner to use the index.
IS_NAMED_STREET = text("street_id IS NOT NULL")
IS_PARK = text("kind = 'park'")


class MapFeature(Base):
    __tablename__ = "map_features"
    __table_args__ = (
        Index(
            "ix_map_features_streets", "geometry", postgresql_using="gist", postgresql_where=IS_NAMED_STREET
        ),
        Index("ix_map_features_parks", "geometry", postgresql_using="gist", postgresql_where=IS_PARK),
    )

    id: Mapped[int] = mapped_column(primary_key=True)
    kind: Mapped[FeatureKind]
    # Identifier of a borough, neighborhood or ZIP area in the source file.
    code: Mapped[str | None]
    name: Mapped[str | None]
    # The class of a street, the land use of a neighborhood or park, the routes of a station, or the
    # postal codes that a ZIP area combines.
    category: Mapped[str | None]
    street_id: Mapped[int | None]
    geometry: Mapped[WKBElement] = mapped_column(Geometry(srid=4326, spatial_index=False))


class Street(Base):
    """All segments and addresses that share a street name within one borough."""

    __tablename__ = "streets"

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    name: Mapped[str]
    borough_name: Mapped[str | None]
    # Number of segments and addresses. Ranks streets whose names match a query equally well.
    weight: Mapped[int]
    lat: Mapped[float]
    lng: Mapped[float]
    # Parallel arrays with one element per address, sorted by `house_keys`.
    house_keys: Mapped[list[int]] = mapped_column(ARRAY(Integer), default=list, deferred=True)
    house_numbers: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list, deferred=True)
    house_lats: Mapped[list[float]] = mapped_column(ARRAY(Double), default=list, deferred=True)
    house_lngs: Mapped[list[float]] = mapped_column(ARRAY(Double), default=list, deferred=True)


class Intersection(Base):
    """A point where two streets meet. It has one row for each order of the two streets."""

    __tablename__ = "intersections"

    street_id: Mapped[int] = mapped_column(primary_key=True)
    cross_street_id: Mapped[int] = mapped_column(primary_key=True)
    lat: Mapped[float] = mapped_column(primary_key=True)
    lng: Mapped[float] = mapped_column(primary_key=True)


class GeodataRevision(Base):
    """A single row that each import replaces, which invalidates the search indexes of API processes."""

    __tablename__ = "geodata_revisions"

    id: Mapped[UuidPrimaryKey]
