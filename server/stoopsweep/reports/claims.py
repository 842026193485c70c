from uuid import UUID

from sqlalchemy import func, select

from stoopsweep.campaigns.service import get_active_campaign
from stoopsweep.core.context import Context
from stoopsweep.core.error_codes import ErrorCode
from stoopsweep.core.errors import ConflictError
from stoopsweep.reports.changes import build_not_found_error, lock_report, publish_report_change
from stoopsweep.reports.models import CLAIM_DURATION, OPEN_DURATION, Report, ReportStatus
from stoopsweep.reports.resolution import reopen_report
from stoopsweep.reports.visibility import build_active_claim_filter
from stoopsweep.users.service import lock_author

MAX_CLAIM_COUNT = 5

ERROR_CODE_BY_STATUS = {
    ReportStatus.CLAIMED: ErrorCode.REPORT_CLAIMED,
    ReportStatus.CLEANED: ErrorCode.REPORT_CLEANED,
    ReportStatus.EXPIRED: ErrorCode.REPORT_EXPIRED,
}


async def claim_report(context: Context, *, user_id: UUID, report_id: UUID) -> None:
    """Claim an open report. Repeating the request does not extend the claim."""
    await lock_author(context, user_id=user_id)
    report = await lock_report(context, report_id=report_id)
    status = report.get_status(context.now)
    if status is ReportStatus.HIDDEN:
        raise build_not_found_error(report_id)
    if report.is_claimed_by(user_id, context.now):
        return
    if status is not ReportStatus.OPEN:
        raise ConflictError(f"Report {report_id} is {status}", code=ERROR_CODE_BY_STATUS[status])
    await get_active_campaign(context, campaign_id=report.campaign_id)
    await _check_claim_limit(context, user_id)

    report.claimed_by = user_id
    report.claim_expires_at = context.now + CLAIM_DURATION
    report.claim_reminded_at = None
    report.expires_at = report.claim_expires_at + OPEN_DURATION
    publish_report_change(context, report=report)


async def release_claim(context: Context, *, user_id: UUID, report_id: UUID) -> None:
    """Does nothing unless the user holds the claim."""
    report = await lock_report(context, report_id=report_id)
    if report.is_claimed_by(user_id, context.now):
        reopen_report(context, report=report)


async def release_user_claims(context: Context, *, user_id: UUID) -> None:
    """Release the claims of a locked user, and unlink the user from lapsed ones."""
    reports = await context.session.scalars(
        select(Report).where(Report.claimed_by == user_id).order_by(Report.id).with_for_update(key_share=True)
    )
    for report in reports:
        if report.is_claimed_by(user_id, context.now):
            reopen_report(context, report=report)
        else:
            report.clear_claim()


async def _check_claim_limit(context: Context, user_id: UUID) -> None:
    result = await context.session.execute(
        select(func.count()).where(Report.claimed_by == user_id, build_active_claim_filter(context.now))
    )
    if result.scalar_one() >= MAX_CLAIM_COUNT:
        raise ConflictError(
            f"A user holds at most {MAX_CLAIM_COUNT} claims", code=ErrorCode.CLAIM_LIMIT_REACHED
        )
