from datetime import date, timedelta
from decimal import Decimal
from uuid import UUID

from sqlalchemy import case, func, select

from stoopsweep.campaigns.models import Campaign
from stoopsweep.core.context import Context
from stoopsweep.geo.areas import get_area
from stoopsweep.geo.models import Area, AreaKind
from stoopsweep.stats.models import ScopeTotal, ScopeWeek
from stoopsweep.stats.periods import Period, get_local_date, get_period_key, get_week_start
from stoopsweep.stats.schemas import RankedAreaPage, StatsRead, WeekTotals

WEEK_COUNT = 12


async def get_stats(context: Context, *, campaign: Campaign, area_id: UUID | None) -> StatsRead:
    if area_id is not None:
        await get_area(context, campaign_id=campaign.id, area_id=area_id)
    scope_id = area_id or campaign.id
    total = await context.session.get(ScopeTotal, scope_id)
    weeks = await _fetch_weeks(context, scope_id=scope_id, week_starts=_list_week_starts(context, campaign))
    return StatsRead(
        area_id=area_id,
        bags=total.bags if total else 0,
        pounds=total.pounds if total else Decimal(0),
        contributions=total.contribution_count if total else 0,
        participants=total.participant_count if total else 0,
        weekly={get_period_key(Period.WEEK, week.week_start): week for week in weeks},
    )


def _list_week_starts(context: Context, campaign: Campaign) -> list[date]:
    """Return the Mondays up to the current week, or up to the final week of an ended campaign."""
    last_instant = context.now
    if campaign.ends_at is not None:
        # `ends_at` is exclusive.
        last_instant = min(last_instant, campaign.ends_at - timedelta.resolution)
    last_week_start = get_week_start(get_local_date(last_instant, campaign.time_zone))
    return [last_week_start - timedelta(weeks=offset) for offset in reversed(range(WEEK_COUNT))]


async def _fetch_weeks(context: Context, *, scope_id: UUID, week_starts: list[date]) -> list[WeekTotals]:
    rows = await context.session.execute(
        select(ScopeWeek.week_start, ScopeWeek.bags, ScopeWeek.pounds).where(
            ScopeWeek.scope_id == scope_id, ScopeWeek.week_start.between(week_starts[0], week_starts[-1])
        )
    )
    weeks = {start: WeekTotals(week_start=start, bags=0, pounds=Decimal(0)) for start in week_starts}
    weeks.update({row.week_start: WeekTotals.model_validate(row) for row in rows})
    return list(weeks.values())


async def list_ranked_areas(context: Context, *, campaign_id: UUID, kind: AreaKind) -> RankedAreaPage:
    """Rank areas by all-time bags, then pounds. Ties share a rank."""
    rank = func.rank().over(order_by=[ScopeTotal.bags.desc().nulls_last(), ScopeTotal.pounds.desc()])
    result = await context.session.execute(
        select(
            Area.id,
            Area.name,
            case((ScopeTotal.scope_id.is_not(None), rank)).label("rank"),
            func.coalesce(ScopeTotal.bags, 0).label("bags"),
            func.coalesce(ScopeTotal.pounds, 0).label("pounds"),
        )
        .outerjoin(ScopeTotal, (ScopeTotal.scope_id == Area.id) & (ScopeTotal.contribution_count > 0))
        .where(Area.campaign_id == campaign_id, Area.kind == kind, ~Area.is_retired)
        .order_by(rank, Area.name)
    )
    return RankedAreaPage.model_validate({"items": result.all()})
