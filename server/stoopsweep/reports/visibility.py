"""SQL conditions on `Report` that correspond to `Report.get_status`."""

from datetime import datetime

from sqlalchemy import BindParameter, ColumnElement, and_, func

from stoopsweep.reports.models import Report


def build_unresolved_filter(now: datetime | BindParameter[datetime]) -> ColumnElement[bool]:
    """Match the reports that are open or claimed."""
    return and_(
        Report.hidden_at.is_(None),
        Report.cleaned_at.is_(None),
        func.greatest(Report.expires_at, Report.claim_expires_at) > now,
    )


def build_active_claim_filter(now: datetime | BindParameter[datetime]) -> ColumnElement[bool]:
    return (Report.claim_expires_at > now).is_(True)
