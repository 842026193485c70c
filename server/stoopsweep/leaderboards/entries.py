"""The rows of a leaderboard as one viewer sees them."""

from typing import Any
from uuid import UUID

from sqlalchemy import Select, null, select, true

from stoopsweep.core.context import Context
from stoopsweep.core.pagination import PageRequest, fetch_page
from stoopsweep.geo.areas import select_area_name
from stoopsweep.groups.access import build_membership_filter
from stoopsweep.groups.models import Group
from stoopsweep.leaderboards.ranks import Leaderboard, fetch_page_ranks, fetch_standing
from stoopsweep.leaderboards.schemas import LeaderboardEntry, LeaderboardPage, OwnEntry
from stoopsweep.stats.models import GroupScore, UserScore
from stoopsweep.users.blocks import build_not_blocked_filter
from stoopsweep.users.models import DEFAULT_DISPLAY_NAME, User


def _select_users(viewer_id: UUID) -> Select[*tuple[Any, ...]]:
    is_visible = User.suspended_at.is_(None) & build_not_blocked_filter(User.id, viewer_id=viewer_id)
    return select(
        User.id,
        User.display_name.label("name"),
        User.avatar_url,
        null().label("home_area_name"),
        (User.id == viewer_id).label("is_mine"),
        is_visible.label("is_visible"),
    ).join_from(UserScore, User)


def _select_groups(viewer_id: UUID) -> Select[*tuple[Any, ...]]:
    return select(
        Group.id,
        Group.name,
        null().label("avatar_url"),
        select_area_name(Group.home_area_id).label("home_area_name"),
        build_membership_filter(Group.id, user_id=viewer_id).label("is_mine"),
        true().label("is_visible"),
    ).join_from(GroupScore, Group)


async def fetch_entry_page(
    context: Context, *, leaderboard: Leaderboard, viewer_id: UUID, page: PageRequest
) -> LeaderboardPage:
    """Blocked and suspended users are omitted after ranking, so ranks are the same for every viewer."""
    model = leaderboard.model
    statement = _select_users(viewer_id) if model is UserScore else _select_groups(viewer_id)
    rows, next_cursor = await fetch_page(
        context.session,
        statement.add_columns(model.points, model.bags, model.pounds).where(leaderboard.build_filter()),
        page=page,
        sort_columns=[model.points, leaderboard.get_id_column()],
        descending=True,
    )
    ranks = await fetch_page_ranks(
        context,
        leaderboard=leaderboard,
        page_points=[row.points for row in rows],
        is_first_page=not page.cursor,
    )
    entries = [
        LeaderboardEntry.model_validate({**row._asdict(), "rank": rank})
        for row, rank in zip(rows, ranks, strict=True)
        if row.is_visible
    ]
    return LeaderboardPage(items=entries, next_cursor=next_cursor)


async def fetch_own_user_entry(context: Context, *, leaderboard: Leaderboard, user: User) -> OwnEntry:
    return OwnEntry(
        id=user.id,
        name=user.display_name or DEFAULT_DISPLAY_NAME,
        avatar_url=user.avatar_url,
        standing=await fetch_standing(context, leaderboard=leaderboard, competitor_id=user.id),
    )


async def find_own_group_entry(
    context: Context, *, leaderboard: Leaderboard, user_id: UUID, campaign_id: UUID
) -> OwnEntry | None:
    """Return the entry of the user's highest-scoring group, or None when the user has no group."""
    result = await context.session.execute(
        select(Group.id, Group.name)
        .outerjoin(GroupScore, (GroupScore.group_id == Group.id) & leaderboard.build_filter())
        .where(
            Group.campaign_id == campaign_id,
            Group.hidden_at.is_(None),
            build_membership_filter(Group.id, user_id=user_id),
        )
        .order_by(GroupScore.points.desc().nulls_last(), Group.name)
        .limit(1)
    )
    group = result.first()
    if group is None:
        return None
    standing = await fetch_standing(context, leaderboard=leaderboard, competitor_id=group.id)
    return OwnEntry(id=group.id, name=group.name, avatar_url=None, standing=standing)
