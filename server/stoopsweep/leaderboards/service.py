from uuid import UUID

from sqlalchemy import select

from stoopsweep.campaigns.models import Campaign
from stoopsweep.campaigns.service import get_campaign
from stoopsweep.contributions.models import Contribution, ContributionStatus
from stoopsweep.core.context import Context
from stoopsweep.core.errors import InvalidInputError
from stoopsweep.core.pagination import PageRequest
from stoopsweep.geo.areas import get_area
from stoopsweep.geo.models import Area, AreaKind
from stoopsweep.groups.access import get_group
from stoopsweep.leaderboards.entries import fetch_entry_page, fetch_own_user_entry, find_own_group_entry
from stoopsweep.leaderboards.ranks import Leaderboard, count_ranked_competitors, fetch_standing
from stoopsweep.leaderboards.schemas import (
    GroupRankRead,
    LeaderboardBoroughPage,
    LeaderboardPage,
    LeaderboardSubject,
    UserRankRead,
)
from stoopsweep.stats.models import GroupScore, UserScore
from stoopsweep.stats.periods import ALL_TIME_KEY, Period, get_local_date, get_period_key
from stoopsweep.users.models import User


def _get_current_period_key(context: Context, campaign: Campaign, period: Period) -> str:
    return get_period_key(period, get_local_date(context.now, campaign.time_zone))


async def get_leaderboard(
    context: Context,
    *,
    user: User,
    campaign: Campaign,
    subject: LeaderboardSubject,
    period: Period,
    borough_id: UUID | None,
    page: PageRequest,
) -> LeaderboardPage:
    if borough_id is not None:
        area = await get_area(context, campaign_id=campaign.id, area_id=borough_id)
        if area.kind is not AreaKind.BOROUGH:
            raise InvalidInputError(f"boroughId refers to an area of kind {area.kind}", field="boroughId")
    leaderboard = Leaderboard(
        model=UserScore if subject is LeaderboardSubject.INDIVIDUALS else GroupScore,
        scope_id=borough_id or campaign.id,
        period_key=_get_current_period_key(context, campaign, period),
    )
    entry_page = await fetch_entry_page(context, leaderboard=leaderboard, viewer_id=user.id, page=page)
    if page.cursor:
        return entry_page
    if subject is LeaderboardSubject.INDIVIDUALS:
        entry_page.own_entry = await fetch_own_user_entry(context, leaderboard=leaderboard, user=user)
    else:
        entry_page.own_entry = await find_own_group_entry(
            context, leaderboard=leaderboard, user_id=user.id, campaign_id=campaign.id
        )
    return entry_page


async def get_user_rank(context: Context, *, user_id: UUID, campaign_id: UUID) -> UserRankRead:
    leaderboard = Leaderboard(model=UserScore, scope_id=campaign_id, period_key=ALL_TIME_KEY)
    standing = await fetch_standing(context, leaderboard=leaderboard, competitor_id=user_id)
    ranked_count = await count_ranked_competitors(context, leaderboard=leaderboard)
    return UserRankRead(standing=standing, ranked_count=ranked_count)


async def get_group_rank(context: Context, *, group_id: UUID) -> GroupRankRead:
    group = await get_group(context, group_id=group_id)
    campaign = await get_campaign(context, campaign_id=group.campaign_id)
    borough = await _find_borough(context, campaign_id=campaign.id, area_id=group.home_area_id)
    if borough is not None:
        week_key = _get_current_period_key(context, campaign, Period.WEEK)
        leaderboard = Leaderboard(model=GroupScore, scope_id=borough.id, period_key=week_key)
        standing = await fetch_standing(context, leaderboard=leaderboard, competitor_id=group_id)
        if standing.rank is not None:
            return GroupRankRead(
                standing=standing, period=Period.WEEK, borough_id=borough.id, borough_name=borough.name
            )

    leaderboard = Leaderboard(model=GroupScore, scope_id=campaign.id, period_key=ALL_TIME_KEY)
    standing = await fetch_standing(context, leaderboard=leaderboard, competitor_id=group_id)
    return GroupRankRead(standing=standing, period=Period.ALL, borough_id=None, borough_name=None)


async def _find_borough(context: Context, *, campaign_id: UUID, area_id: UUID) -> Area | None:
    area = await get_area(context, campaign_id=campaign_id, area_id=area_id)
    if area.kind is AreaKind.BOROUGH:
        return area
    return await context.session.get(Area, area.borough_id) if area.borough_id else None


async def list_boroughs(context: Context, *, user_id: UUID, campaign_id: UUID) -> LeaderboardBoroughPage:
    own_borough_id = (
        select(Contribution.borough_id)
        .where(
            Contribution.user_id == user_id,
            Contribution.campaign_id == campaign_id,
            Contribution.status == ContributionStatus.ACTIVE,
            Contribution.borough_id.is_not(None),
        )
        .order_by(Contribution.logged_at.desc())
        .limit(1)
        .scalar_subquery()
    )
    is_mine = Area.id.is_not_distinct_from(own_borough_id).label("is_mine")
    result = await context.session.execute(
        select(Area.id, Area.name, is_mine)
        .where(Area.campaign_id == campaign_id, Area.kind == AreaKind.BOROUGH, ~Area.is_retired)
        .order_by(is_mine.desc(), Area.name)
    )
    return LeaderboardBoroughPage.model_validate({"items": result.all()})
