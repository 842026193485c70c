"""Steps shared by every write to a report."""

from uuid import UUID

from stoopsweep.core.context import Context
from stoopsweep.core.errors import NotFoundError
from stoopsweep.core.live_messages import LiveMessage, LiveMessageKind, publish_live_message
from stoopsweep.reports.models import Report


async def lock_report(context: Context, *, report_id: UUID) -> Report:
    """Lock the report, whatever its status. A caller that also locks a user does that first."""
    report = await context.session.get(
        Report, report_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if report is None:
        raise build_not_found_error(report_id)
    return report


def build_not_found_error(report_id: UUID) -> NotFoundError:
    return NotFoundError(f"Report {report_id} does not exist")


def publish_report_change(context: Context, *, report: Report) -> None:
    message = LiveMessage(kind=LiveMessageKind.REPORT, id=report.id, lat=report.lat, lng=report.lng)
    publish_live_message(context, topic_id=report.campaign_id, message=message)
