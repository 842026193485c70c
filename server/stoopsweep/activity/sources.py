"""Which items a viewer sees on the map and in the feed.

The map is polled by every open app, and building one of its statements takes longer than running
it. So each is built once, on named parameters.
"""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import BindParameter, DateTime, Select, bindparam, select
from sqlalchemy.orm import InstrumentedAttribute

from stoopsweep.activity.schemas import ActivityKind, MapPeriod
from stoopsweep.contributions.models import Contribution
from stoopsweep.contributions.reads import build_visibility_filter
from stoopsweep.core.context import Context
from stoopsweep.core.parameters import CAMPAIGN_ID, NOW, VIEWER_ID
from stoopsweep.events.models import Event
from stoopsweep.events.visibility import build_event_visibility_filter, build_upcoming_filter
from stoopsweep.reports.models import Report
from stoopsweep.reports.visibility import build_unresolved_filter
from stoopsweep.users.blocks import build_not_blocked_filter

PERIOD_START: BindParameter[datetime] = bindparam("period_start", type_=DateTime(timezone=True))

PERIOD_DURATIONS = {MapPeriod.DAY: timedelta(hours=24), MapPeriod.WEEK: timedelta(days=7)}
ALL_TIME_START = datetime(1970, 1, 1, tzinfo=UTC)
ALL_TIME_END = datetime(9999, 1, 1, tzinfo=UTC)

AnySelect = Select[*tuple[Any, ...]]


@dataclass(frozen=True)
class ActivitySource:
    model: type[Contribution] | type[Report] | type[Event]
    occurred_at: InstrumentedAttribute[datetime]
    # Has the FROM and WHERE clauses, and no columns.
    visible_rows: AnySelect


ACTIVITY_SOURCES = {
    ActivityKind.CLEANUP: ActivitySource(
        Contribution,
        Contribution.logged_at,
        select()
        .select_from(Contribution)
        .where(
            Contribution.campaign_id == CAMPAIGN_ID,
            Contribution.logged_at >= PERIOD_START,
            build_visibility_filter(VIEWER_ID),
        ),
    ),
    ActivityKind.REPORT: ActivitySource(
        Report,
        Report.created_at,
        select()
        .select_from(Report)
        .where(
            Report.campaign_id == CAMPAIGN_ID,
            Report.created_at >= PERIOD_START,
            build_unresolved_filter(NOW),
            build_not_blocked_filter(Report.reporter_id, viewer_id=VIEWER_ID),
        ),
    ),
    ActivityKind.EVENT: ActivitySource(
        Event,
        Event.created_at,
        select()
        .select_from(Event)
        .where(
            Event.campaign_id == CAMPAIGN_ID,
            Event.cancelled_at.is_(None),
            build_upcoming_filter(NOW),
            build_event_visibility_filter(viewer_id=VIEWER_ID),
        ),
    ),
}


def build_visibility_parameters(
    context: Context, *, campaign_id: UUID, viewer_id: UUID, period: MapPeriod
) -> dict[str, object]:
    return {
        "campaign_id": campaign_id,
        "viewer_id": viewer_id,
        "now": context.now,
        "period_start": ALL_TIME_START if period is MapPeriod.ALL else context.now - PERIOD_DURATIONS[period],
    }
