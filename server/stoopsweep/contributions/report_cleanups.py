from uuid import UUID

from stoopsweep.contributions.models import Contribution
from stoopsweep.contributions.schemas import ReportCleanupCreate
from stoopsweep.contributions.service import (
    build_contribution,
    find_replayed_contribution,
    require_photo,
    save_new_contribution,
)
from stoopsweep.core.context import Context
from stoopsweep.media.attachments import attach_media
from stoopsweep.media.models import MediaPurpose
from stoopsweep.reports.changes import lock_report
from stoopsweep.reports.notifications import notify_report_cleaned
from stoopsweep.reports.resolution import close_report
from stoopsweep.users.models import User
from stoopsweep.users.service import lock_author


async def create_report_cleanup(
    context: Context, *, user: User, report_id: UUID, body: ReportCleanupCreate
) -> Contribution:
    """Log a cleanup at the report's position. A replayed `body.id` returns the existing row.

    It closes the report and earns the bonus when the latest claim is the user's, even a lapsed one.
    Otherwise it is an ordinary contribution, so that queued work is never lost.
    """
    user = await lock_author(context, user_id=user.id)
    replayed_contribution = await find_replayed_contribution(context, user=user, contribution_id=body.id)
    if replayed_contribution is not None:
        return replayed_contribution
    require_photo(body.photo_urls)
    report = await lock_report(context, report_id=report_id)
    contribution = await build_contribution(
        context, user=user, contribution_id=body.id, campaign_id=report.campaign_id, logged_at=body.logged_at
    )
    contribution.set_location(report.get_location())
    if report.claimed_by == user.id:
        contribution.report_id = report.id
        close_report(context, report=report)
        await notify_report_cleaned(context, report=report, cleaner_id=user.id)
    if body.before_photo_url is not None:
        await attach_media(
            context,
            user_id=user.id,
            item_id=contribution.id,
            purpose=MediaPurpose.BEFORE_CLEANUP,
            urls=[body.before_photo_url],
            field="beforePhotoUrl",
        )
    await save_new_contribution(context, user=user, contribution=contribution, fields=body)
    return contribution
