from enum import StrEnum, auto
from uuid import UUID

from stoopsweep.core.pagination import Page
from stoopsweep.core.schemas import ApiModel, Bounds, Latitude, Longitude
from stoopsweep.geo.models import Area, AreaKind, Location


class AreaIds(ApiModel):
    neighborhood: UUID | None = None
    zip: UUID | None = None
    borough: UUID | None = None


class AreaNames(ApiModel):
    neighborhood: str | None = None
    zip: str | None = None
    borough: str | None = None


class LocatedRead(ApiModel):
    """Base class of the response for an item on the map."""

    lat: float
    lng: float
    location_label: str | None
    area_ids: AreaIds
    area_names: AreaNames


class AreaSummary(ApiModel):
    id: UUID
    kind: AreaKind
    name: str


class AreaRead(AreaSummary):
    borough_name: str | None
    lat: float
    lng: float
    bounds: Bounds


class AreaPage(Page[AreaRead]):
    pass


class AreaOutline(ApiModel):
    id: UUID
    name: str
    # Coordinates of a GeoJSON MultiPolygon.
    coordinates: list[list[list[list[float]]]]


class AreaOutlinePage(Page[AreaOutline]):
    pass


class ReverseGeocodeRequest(ApiModel):
    campaign_id: UUID
    lat: Latitude
    lng: Longitude


class ReverseGeocodeRead(ApiModel):
    is_inside_region: bool
    label: str | None
    area_ids: AreaIds
    area_names: AreaNames


class GeocodeKind(StrEnum):
    ADDRESS = auto()
    INTERSECTION = auto()
    STREET = auto()
    PARK = auto()
    STATION = auto()
    NEIGHBORHOOD = auto()
    ZIP = auto()
    BOROUGH = auto()


class GeocodeResult(ApiModel):
    kind: GeocodeKind
    label: str
    # Second line of the result, such as "Park Slope, Brooklyn".
    detail: str | None
    lat: float
    lng: float


class GeocodePage(Page[GeocodeResult]):
    pass


def build_area_ids(location: Location) -> AreaIds:
    return AreaIds(neighborhood=location.neighborhood_id, zip=location.zip_id, borough=location.borough_id)


def build_area_read(area: Area, borough_name: str | None) -> AreaRead:
    return AreaRead(
        id=area.id,
        kind=area.kind,
        name=area.name,
        borough_name=borough_name,
        lat=area.lat,
        lng=area.lng,
        bounds=Bounds.model_validate(area),
    )
