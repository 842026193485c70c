from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from stoopsweep.auth.dependencies import get_current_user
from stoopsweep.campaigns.dependencies import QueriedCampaign
from stoopsweep.campaigns.service import get_campaign
from stoopsweep.core.context import RequestContext
from stoopsweep.core.pagination import PageQuery
from stoopsweep.geo import areas
from stoopsweep.geo.locations import find_location
from stoopsweep.geo.models import AreaKind
from stoopsweep.geo.schemas import (
    AreaIds,
    AreaNames,
    AreaOutlinePage,
    AreaPage,
    AreaRead,
    GeocodePage,
    ReverseGeocodeRead,
    ReverseGeocodeRequest,
    build_area_ids,
    build_area_read,
)
from stoopsweep.geo.search import service as search_service

SearchText = Annotated[str, Query(max_length=200)]

router = APIRouter(tags=["geo"], dependencies=[Depends(get_current_user)])


@router.get("/areas")
async def list_areas(
    context: RequestContext,
    campaign: QueriedCampaign,
    page: PageQuery,
    kind: AreaKind | None = None,
    query: SearchText = "",
) -> AreaPage:
    return await areas.list_areas(context, campaign_id=campaign.id, kind=kind, query=query, page=page)


@router.get("/areas/outlines")
async def list_area_outlines(
    context: RequestContext, campaign: QueriedCampaign, kind: AreaKind
) -> AreaOutlinePage:
    """List the simplified boundary of every area of one kind. The list is unpaged."""
    return AreaOutlinePage(items=await areas.list_area_outlines(context, campaign_id=campaign.id, kind=kind))


@router.get("/areas/{area_id}")
async def get_area(context: RequestContext, campaign: QueriedCampaign, area_id: UUID) -> AreaRead:
    area = await areas.get_area(context, campaign_id=campaign.id, area_id=area_id)
    if area.borough_id is None:
        return build_area_read(area, None)
    borough = await areas.get_area(context, campaign_id=campaign.id, area_id=area.borough_id)
    return build_area_read(area, borough.name)


@router.get("/geocode")
async def search_addresses(
    context: RequestContext, campaign: QueriedCampaign, query: SearchText
) -> GeocodePage:
    """Find addresses, intersections, streets, parks, stations and areas in the region, best match first."""
    return GeocodePage(
        items=await search_service.search_addresses(context, campaign_id=campaign.id, query=query)
    )


@router.post("/geocode/reverse")
async def reverse_geocode(context: RequestContext, body: ReverseGeocodeRequest) -> ReverseGeocodeRead:
    """Return the label and areas of a position, which is not stored. POST keeps it out of access logs."""
    campaign = await get_campaign(context, campaign_id=body.campaign_id)
    location = await find_location(context, campaign_id=campaign.id, lat=body.lat, lng=body.lng)
    if location is None:
        return ReverseGeocodeRead(
            is_inside_region=False, label=None, area_ids=AreaIds(), area_names=AreaNames()
        )
    return ReverseGeocodeRead(
        is_inside_region=True,
        label=location.label,
        area_ids=build_area_ids(location),
        area_names=await areas.fetch_area_names(context, location=location),
    )
