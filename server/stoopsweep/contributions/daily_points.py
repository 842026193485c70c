from datetime import datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select

from stoopsweep.campaigns.models import Campaign
from stoopsweep.contributions.models import Contribution, ContributionStatus
from stoopsweep.contributions.schemas import DailyPoints
from stoopsweep.core.context import Context
from stoopsweep.stats.periods import get_local_date


async def get_daily_points(context: Context, *, user_id: UUID, campaign: Campaign) -> DailyPoints:
    """`campaign` only determines the time zone of the day. The cap spans all campaigns."""
    today = get_local_date(context.now, campaign.time_zone)
    rows = await context.session.execute(
        select(Contribution.id, Contribution.points).where(
            Contribution.user_id == user_id,
            Contribution.cap_date == today,
            Contribution.status == ContributionStatus.ACTIVE,
        )
    )
    starts_at = datetime.combine(today, time.min, ZoneInfo(campaign.time_zone))
    return DailyPoints(
        starts_at=starts_at,
        ends_at=starts_at + timedelta(days=1),
        points_by_contribution_id={row.id: row.points for row in rows},
    )
