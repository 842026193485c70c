from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from stoopsweep.auth.dependencies import CurrentUser
from stoopsweep.contributions import report_cleanups
from stoopsweep.contributions.reads import get_author_read
from stoopsweep.contributions.schemas import ContributionRead, ReportCleanupCreate
from stoopsweep.core.context import RequestContext
from stoopsweep.core.pagination import PageQuery
from stoopsweep.report_api import reads
from stoopsweep.report_api.schemas import ReportBoundsQuery, ReportPage, ReportRead
from stoopsweep.reports import claims, service
from stoopsweep.reports.schemas import ReportCreate

router = APIRouter(tags=["reports"])


@router.post("/reports", status_code=HTTPStatus.CREATED)
async def create_report(context: RequestContext, user: CurrentUser, body: ReportCreate) -> ReportRead:
    """Report trash. A replayed `id` returns the existing report, even a hidden one."""
    await service.create_report(context, user_id=user.id, body=body)
    return await reads.get_report_read(context, viewer_id=user.id, report_id=body.id, include_hidden=True)


@router.get("/reports")
async def list_unresolved_reports(
    context: RequestContext, user: CurrentUser, query: Annotated[ReportBoundsQuery, Query()]
) -> ReportPage:
    """List up to 500 open and claimed reports in the bounds, unpaged, so that a device finds the nearest."""
    return await reads.list_unresolved_reports(context, viewer_id=user.id, query=query)


@router.get("/reports/{report_id}")
async def get_report(context: RequestContext, user: CurrentUser, report_id: UUID) -> ReportRead:
    return await reads.get_report_read(context, viewer_id=user.id, report_id=report_id)


@router.delete("/reports/{report_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_report(context: RequestContext, user: CurrentUser, report_id: UUID) -> None:
    await service.delete_report(context, user_id=user.id, report_id=report_id)


@router.post("/reports/{report_id}/claim")
async def claim_report(context: RequestContext, user: CurrentUser, report_id: UUID) -> ReportRead:
    await claims.claim_report(context, user_id=user.id, report_id=report_id)
    return await reads.get_report_read(context, viewer_id=user.id, report_id=report_id)


@router.delete("/reports/{report_id}/claim")
async def release_claim(context: RequestContext, user: CurrentUser, report_id: UUID) -> ReportRead:
    """Release the caller's claim. Another user's claim is left as it is."""
    await claims.release_claim(context, user_id=user.id, report_id=report_id)
    return await reads.get_report_read(context, viewer_id=user.id, report_id=report_id)


@router.post("/reports/{report_id}/cleanup", status_code=HTTPStatus.CREATED)
async def create_report_cleanup(
    context: RequestContext, user: CurrentUser, report_id: UUID, body: ReportCleanupCreate
) -> ContributionRead:
    """Log the cleanup. `reportId` of the result is null unless the latest claim was the caller's."""
    contribution = await report_cleanups.create_report_cleanup(
        context, user=user, report_id=report_id, body=body
    )
    return await get_author_read(context, contribution=contribution)


@router.get("/me/reports")
async def list_my_reports(
    context: RequestContext,
    user: CurrentUser,
    page: PageQuery,
    campaign_id: Annotated[UUID | None, Query(alias="campaignId")] = None,
) -> ReportPage:
    return await reads.list_user_reports(context, user_id=user.id, campaign_id=campaign_id, page=page)


@router.get("/me/claims")
async def list_my_claims(context: RequestContext, user: CurrentUser) -> ReportPage:
    """List the caller's claims in all campaigns, unpaged, the next to lapse first."""
    return await reads.list_user_claims(context, user_id=user.id)
