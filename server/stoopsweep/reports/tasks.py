from datetime import timedelta

from sqlalchemy import select

from stoopsweep.core.context import Context
from stoopsweep.reports.models import Report
from stoopsweep.reports.notifications import notify_claim_expiring

REMINDER_LEAD_TIME = timedelta(hours=24)
REMINDER_BATCH_SIZE = 500


async def send_claim_reminders(context: Context) -> None:
    """Remind each claimer once, `REMINDER_LEAD_TIME` before the claim lapses.

    A whole day of lead time puts the reminder at the time of day of the claim, when the user is awake.
    """
    result = await context.session.execute(
        select(Report, Report.claimed_by, Report.claim_expires_at)
        .where(
            Report.claim_expires_at > context.now,
            Report.claim_expires_at <= context.now + REMINDER_LEAD_TIME,
            Report.claim_reminded_at.is_(None),
        )
        .limit(REMINDER_BATCH_SIZE)
        .with_for_update(key_share=True, skip_locked=True)
    )
    rows = result.all()
    for row in rows:
        row.Report.claim_reminded_at = context.now
        await notify_claim_expiring(
            context, report=row.Report, claimer_id=row.claimed_by, expires_at=row.claim_expires_at
        )
    if len(rows) == REMINDER_BATCH_SIZE:
        context.enqueue_job(send_claim_reminders)
