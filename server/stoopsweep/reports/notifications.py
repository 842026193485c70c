import math
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete

from stoopsweep.core.context import Context
from stoopsweep.notifications.models import Notification, NotificationKind
from stoopsweep.notifications.service import notify_users
from stoopsweep.reports.models import Report


async def notify_report_cleaned(context: Context, *, report: Report, cleaner_id: UUID) -> None:
    """The text does not name the cleaner, whose cleanup can be anonymous to the reporter."""
    await notify_users(
        context,
        user_ids=[report.reporter_id],
        kind=NotificationKind.REPORT_CLEANED,
        title="Your report was cleaned up",
        body=f"The {_describe_report(report)} is gone. Thanks for reporting it!",
        target_id=report.id,
        excluded_user_id=cleaner_id,
    )


async def delete_cleaned_notification(context: Context, *, report: Report) -> None:
    await context.session.execute(
        delete(Notification).where(
            Notification.target_id == report.id, Notification.kind == NotificationKind.REPORT_CLEANED
        )
    )


async def notify_claim_expiring(
    context: Context, *, report: Report, claimer_id: UUID, expires_at: datetime
) -> None:
    hour_count = math.ceil((expires_at - context.now) / timedelta(hours=1))
    await notify_users(
        context,
        user_ids=[claimer_id],
        kind=NotificationKind.CLAIM_EXPIRING,
        title=f"Your claim ends {'within an hour' if hour_count == 1 else f'in {hour_count} hours'}",
        body=f"Clean up the {_describe_report(report)}, or release it for a neighbor.",
        target_id=report.id,
    )


def _describe_report(report: Report) -> str:
    return f"{report.size} pile" + (f" at {report.location_label}" if report.location_label else "")
