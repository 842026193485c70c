"""Decides which reports a viewer sees, and which of their fields."""

from datetime import datetime
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, and_, select
from sqlalchemy.orm import aliased

from stoopsweep.campaigns.service import get_campaign
from stoopsweep.contributions.models import Contribution
from stoopsweep.contributions.reads import build_contribution_read, select_visible_contributions
from stoopsweep.contributions.schemas import ContributionRead
from stoopsweep.core.context import Context
from stoopsweep.core.pagination import PageRequest, fetch_page
from stoopsweep.geo.areas import select_area_name
from stoopsweep.geo.schemas import AreaNames, build_area_ids
from stoopsweep.media.attachments import select_photo_urls
from stoopsweep.media.models import MediaPurpose
from stoopsweep.media.urls import get_thumbnail_url
from stoopsweep.report_api.schemas import ReportBoundsQuery, ReportPage, ReportRead, ReportSummary
from stoopsweep.reports.changes import build_not_found_error
from stoopsweep.reports.models import CLAIM_DURATION, Report, ReportStatus
from stoopsweep.reports.visibility import build_active_claim_filter, build_unresolved_filter
from stoopsweep.users.blocks import build_not_blocked_filter
from stoopsweep.users.models import User

MAX_UNRESOLVED_REPORT_COUNT = 500

ReportSelect = Select[*tuple[Any, ...]]

REPORTER = aliased(User, name="reporter")
CLAIMER = aliased(User, name="claimer")


async def get_report_read(
    context: Context, *, viewer_id: UUID, report_id: UUID, include_hidden: bool = False
) -> ReportRead:
    """`include_hidden` is for the response to the reporter's replayed request."""
    is_visible_claimer = and_(
        CLAIMER.id == Report.claimed_by,
        build_active_claim_filter(context.now),
        build_not_blocked_filter(Report.claimed_by, viewer_id=viewer_id),
    )
    statement = (
        (_select_reports() if include_hidden else _select_visible_reports(viewer_id))
        .add_columns(REPORTER, CLAIMER)
        .outerjoin(
            REPORTER, and_(REPORTER.id == Report.reporter_id, REPORTER.deletion_requested_at.is_(None))
        )
        .outerjoin(CLAIMER, is_visible_claimer)
        .where(Report.id == report_id)
    )
    row = (await context.session.execute(statement)).one_or_none()
    if row is None:
        raise build_not_found_error(report_id)
    summary = _build_summary(row, viewer_id, context.now)
    cleanup, before_photo_url = None, None
    if summary.status is ReportStatus.CLEANED:
        cleanup, before_photo_url = await _find_cleanup(context, viewer_id, report_id)
    return ReportRead(
        **dict(summary),
        reporter_id=row.reporter.id if row.reporter else None,
        reporter=row.reporter,
        claimed_by=row.claimer.id if row.claimer else None,
        claimer=row.claimer,
        claimed_at=summary.claim_expires_at - CLAIM_DURATION if summary.claim_expires_at else None,
        contribution_id=cleanup.id if cleanup else None,
        cleanup=cleanup,
        before_photo_url=before_photo_url,
        after_photo_url=next(iter(cleanup.photo_urls), None) if cleanup else None,
    )


async def list_user_reports(
    context: Context, *, user_id: UUID, campaign_id: UUID | None, page: PageRequest
) -> ReportPage:
    statement = _select_visible_reports(user_id).where(Report.reporter_id == user_id)
    if campaign_id is not None:
        statement = statement.where(Report.campaign_id == campaign_id)
    rows, next_cursor = await fetch_page(
        context.session, statement, page=page, sort_columns=[Report.created_at, Report.id], descending=True
    )
    items = [_build_summary(row, user_id, context.now) for row in rows]
    return ReportPage(items=items, next_cursor=next_cursor)


async def list_user_claims(context: Context, *, user_id: UUID) -> ReportPage:
    statement = (
        _select_visible_reports(user_id)
        .where(Report.claimed_by == user_id, build_active_claim_filter(context.now))
        .order_by(Report.claim_expires_at, Report.id)
    )
    return await _fetch_unpaged_list(context, statement, user_id)


async def list_unresolved_reports(
    context: Context, *, viewer_id: UUID, query: ReportBoundsQuery
) -> ReportPage:
    campaign = await get_campaign(context, campaign_id=query.campaign_id)
    statement = (
        _select_visible_reports(viewer_id)
        .where(
            Report.campaign_id == campaign.id,
            build_unresolved_filter(context.now),
            Report.lat.between(query.south, query.north),
            Report.lng.between(query.west, query.east),
        )
        .order_by(Report.expires_at.desc(), Report.id)
        .limit(MAX_UNRESOLVED_REPORT_COUNT)
    )
    return await _fetch_unpaged_list(context, statement, viewer_id)


async def _fetch_unpaged_list(context: Context, statement: ReportSelect, viewer_id: UUID) -> ReportPage:
    rows = await context.session.execute(statement)
    return ReportPage(items=[_build_summary(row, viewer_id, context.now) for row in rows])


async def _find_cleanup(
    context: Context, viewer_id: UUID, report_id: UUID
) -> tuple[ContributionRead | None, str | None]:
    """Return the report's cleanup and the URL of its before photo, as far as the viewer may see them."""
    statement = (
        select_visible_contributions(viewer_id)
        .add_columns(select_photo_urls(Contribution.id, MediaPurpose.BEFORE_CLEANUP).label("before_urls"))
        .where(Contribution.report_id == report_id)
    )
    row = (await context.session.execute(statement)).one_or_none()
    if row is None:
        return None, None
    cleanup = build_contribution_read(row)
    return cleanup, None if cleanup.anonymity_reason else next(iter(row.before_urls), None)


def _build_summary(row: Row[*tuple[Any, ...]], viewer_id: UUID, now: datetime) -> ReportSummary:
    report: Report = row.Report
    status = report.get_status(now)
    photo_url = next(iter(row.photo_urls), None)
    return ReportSummary(
        id=report.id,
        campaign_id=report.campaign_id,
        lat=report.lat,
        lng=report.lng,
        location_label=report.location_label,
        area_ids=build_area_ids(report.get_location()),
        area_names=AreaNames(neighborhood=row.neighborhood_name, zip=row.zip_name, borough=row.borough_name),
        size=report.size,
        status=status,
        photo_url=photo_url,
        thumbnail_url=get_thumbnail_url(photo_url) if photo_url else None,
        is_mine=report.reporter_id == viewer_id,
        is_claimed_by_me=report.is_claimed_by(viewer_id, now),
        created_at=report.created_at,
        expires_at=report.expires_at,
        claim_expires_at=report.claim_expires_at if status is ReportStatus.CLAIMED else None,
        cleaned_at=report.cleaned_at,
    )


def _select_visible_reports(viewer_id: UUID) -> ReportSelect:
    return _select_reports().where(
        Report.hidden_at.is_(None), build_not_blocked_filter(Report.reporter_id, viewer_id=viewer_id)
    )


@cache
def _select_reports() -> ReportSelect:
    return select(
        Report,
        select_area_name(Report.neighborhood_id).label("neighborhood_name"),
        select_area_name(Report.zip_id).label("zip_name"),
        select_area_name(Report.borough_id).label("borough_name"),
        select_photo_urls(Report.id, MediaPurpose.REPORT).label("photo_urls"),
    ).select_from(Report)
