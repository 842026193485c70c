"""Creates, deletes, hides and restores reports."""

from uuid import UUID

from sqlalchemy import select

from stoopsweep.campaigns.service import clamp_save_time, get_campaign_for_queued_item
from stoopsweep.core.client_ids import build_id_conflict, insert_with_client_id
from stoopsweep.core.context import Context
from stoopsweep.core.error_codes import ErrorCode
from stoopsweep.core.errors import ConflictError, ForbiddenError
from stoopsweep.geo.locations import resolve_location
from stoopsweep.media.attachments import attach_media, delete_item_media, set_item_media_hidden
from stoopsweep.media.models import MediaPurpose
from stoopsweep.reports.changes import lock_report, publish_report_change
from stoopsweep.reports.models import OPEN_DURATION, Report, ReportStatus
from stoopsweep.reports.schemas import ReportCreate
from stoopsweep.reports.visibility import build_active_claim_filter
from stoopsweep.users.service import lock_author


async def create_report(context: Context, *, user_id: UUID, body: ReportCreate) -> Report:
    """Create an open report. A replayed `body.id` returns the existing row, whatever its status."""
    user = await lock_author(context, user_id=user_id)
    replayed_report = await context.session.get(Report, body.id)
    if replayed_report is not None:
        if replayed_report.reporter_id != user_id:
            raise build_id_conflict(Report, body.id)
        return replayed_report
    saved_at = clamp_save_time(context, user=user, saved_at=body.logged_at)
    campaign = await get_campaign_for_queued_item(context, campaign_id=body.campaign_id, saved_at=saved_at)
    report = Report(
        id=body.id,
        campaign_id=campaign.id,
        reporter_id=user_id,
        size=body.size,
        created_at=saved_at,
        expires_at=context.now + OPEN_DURATION,
    )
    report.set_location(await resolve_location(context, campaign_id=campaign.id, lat=body.lat, lng=body.lng))
    await insert_with_client_id(context, row=report, row_id=report.id)
    await attach_media(
        context,
        user_id=user_id,
        item_id=report.id,
        purpose=MediaPurpose.REPORT,
        urls=[body.photo_url],
        field="photoUrl",
    )
    publish_report_change(context, report=report)
    return report


async def delete_report(context: Context, *, user_id: UUID, report_id: UUID) -> None:
    """Withdraw the user's own report, unless it is cleaned or another user holds its claim."""
    report = await lock_report(context, report_id=report_id)
    if report.reporter_id != user_id:
        raise ForbiddenError(f"Report {report_id} belongs to another user")
    status = report.get_status(context.now)
    if status is ReportStatus.CLEANED:
        raise ConflictError(f"Report {report_id} is cleaned", code=ErrorCode.REPORT_CLEANED)
    if status is ReportStatus.CLAIMED and report.claimed_by != user_id:
        raise ConflictError(f"Report {report_id} is claimed", code=ErrorCode.REPORT_CLAIMED)
    _mark_deleted(context, report)
    await delete_item_media(context, user_id=user_id, item_id=report.id)


async def delete_user_reports(context: Context, *, user_id: UUID) -> None:
    """Withdraw the user's reports that are neither claimed nor cleaned. The caller deletes the photos."""
    reports = await context.session.scalars(
        select(Report)
        .where(
            Report.reporter_id == user_id,
            Report.deleted_at.is_(None),
            Report.cleaned_at.is_(None),
            ~build_active_claim_filter(context.now),
        )
        .order_by(Report.id)
        .with_for_update(key_share=True)
    )
    for report in reports:
        _mark_deleted(context, report)


async def hide_report(context: Context, *, report_id: UUID) -> Report:
    """Remove a report from every read and release its claim. Its cleanup keeps the bonus."""
    report = await lock_report(context, report_id=report_id)
    if report.hidden_at is None:
        _mark_hidden(context, report)
        await set_item_media_hidden(context, user_id=report.reporter_id, item_id=report.id, is_hidden=True)
    return report


async def restore_report(context: Context, *, report_id: UUID) -> Report:
    """Undo `hide_report`. A report that its reporter deleted stays deleted."""
    report = await lock_report(context, report_id=report_id)
    if report.hidden_at is not None and report.deleted_at is None:
        report.hidden_at = None
        await set_item_media_hidden(context, user_id=report.reporter_id, item_id=report.id, is_hidden=False)
        publish_report_change(context, report=report)
    return report


def _mark_hidden(context: Context, report: Report) -> None:
    report.hidden_at = context.now
    report.clear_claim()
    publish_report_change(context, report=report)


def _mark_deleted(context: Context, report: Report) -> None:
    report.deleted_at = context.now
    _mark_hidden(context, report)
