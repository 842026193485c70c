"""Every background job. A job can run more than once, so each is idempotent or harmless to repeat."""

from datetime import timedelta

from stoopsweep.account_deletion.tasks import finish_account_erasure
from stoopsweep.activity.tasks import delete_stale_presences
from stoopsweep.area_assignment.tasks import assign_pending_contribution_areas, assign_pending_item_areas
from stoopsweep.auth.tasks import delete_expired_credentials
from stoopsweep.core.worker import Job
from stoopsweep.events.tasks import announce_new_events
from stoopsweep.media.tasks import purge_media
from stoopsweep.notifications.tasks import (
    delete_old_notifications,
    deliver_notifications,
    send_notification_message,
)
from stoopsweep.reports.tasks import send_claim_reminders
from stoopsweep.rewards.tasks import refund_expired_redemptions, refund_user_redemptions
from stoopsweep.users.tasks import send_account_message

# The value is the interval of a periodic job, or None for a job that a service enqueues.
JOB_INTERVALS: dict[Job, timedelta | None] = {
    announce_new_events: timedelta(minutes=1),
    assign_pending_item_areas: timedelta(minutes=10),
    delete_expired_credentials: timedelta(hours=1),
    delete_old_notifications: timedelta(hours=1),
    delete_stale_presences: timedelta(minutes=5),
    deliver_notifications: timedelta(minutes=1),
    finish_account_erasure: timedelta(minutes=10),
    refund_expired_redemptions: timedelta(minutes=1),
    refund_user_redemptions: None,
    send_account_message: None,
    send_notification_message: None,
    send_claim_reminders: timedelta(minutes=5),
    purge_media: timedelta(hours=1),
    assign_pending_contribution_areas: timedelta(minutes=5),
}
