"""Closes and reopens reports. Each function takes a locked report."""

from stoopsweep.core.context import Context
from stoopsweep.reports.changes import publish_report_change
from stoopsweep.reports.models import OPEN_DURATION, Report


def close_report(context: Context, *, report: Report) -> None:
    report.clear_claim()
    report.cleaned_at = context.now
    publish_report_change(context, report=report)


def reopen_report(context: Context, *, report: Report) -> None:
    report.clear_claim()
    report.cleaned_at = None
    report.expires_at = context.now + OPEN_DURATION
    publish_report_change(context, report=report)
