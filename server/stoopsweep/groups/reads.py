"""Group lists and the group page, as one viewer sees them."""

import math
from decimal import Decimal
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Integer, Row, Select, bindparam, case, cast, exists, func, or_, select

from stoopsweep.core.context import Context
from stoopsweep.core.errors import NotFoundError
from stoopsweep.core.pagination import PageRequest, SortColumn, fetch_page
from stoopsweep.core.parameters import VIEWER_ID
from stoopsweep.core.search_keys import build_all_words_filter, build_substring_filter
from stoopsweep.geo.areas import get_area, select_area_name
from stoopsweep.geo.models import Area
from stoopsweep.groups.member_reads import list_member_preview
from stoopsweep.groups.memberships import select_active_organizer_ids, select_user_group_ids
from stoopsweep.groups.models import Group, JoinRequest, MemberRemoval, Membership, MembershipRole
from stoopsweep.groups.schemas import GroupPage, GroupRead, GroupSummary, HomeArea
from stoopsweep.stats.models import GroupScore
from stoopsweep.stats.periods import ALL_TIME_KEY
from stoopsweep.users.blocks import build_not_blocked_filter

METERS_PER_DEGREE = 111_320

IS_DISCOVERABLE = (Group.member_count > 0) & build_not_blocked_filter(Group.creator_id, viewer_id=VIEWER_ID)

SummarySelect = Select[*tuple[Any, ...]]


async def list_my_groups(context: Context, *, viewer_id: UUID, campaign_id: UUID) -> GroupPage:
    rows = await context.session.execute(
        _select_summaries(viewer_id)
        .where(Group.campaign_id == campaign_id, Group.id.in_(select_user_group_ids(viewer_id)))
        .order_by(Group.search_key, Group.id)
    )
    return GroupPage(items=[_build_summary(row) for row in rows])


async def search_groups(
    context: Context, *, viewer_id: UUID, campaign_id: UUID, query: str, page: PageRequest
) -> GroupPage:
    matching_area_ids = select(Area.id).where(
        Area.campaign_id == campaign_id, build_substring_filter(Area.search_key, query)
    )
    statement = _select_discoverable_summaries(viewer_id, campaign_id).where(
        or_(
            build_all_words_filter(Group.search_key, query),
            Group.home_area_id.in_(matching_area_ids.correlate(None)),
        )
    )
    return await _fetch_group_page(context, statement, page, [Group.member_count, Group.id])


async def list_suggested_groups(
    context: Context, *, viewer_id: UUID, campaign_id: UUID, area_id: UUID | None, page: PageRequest
) -> GroupPage:
    statement = _select_discoverable_summaries(viewer_id, campaign_id).where(
        Group.id.not_in(select_user_group_ids(viewer_id))
    )
    sort_columns: list[SortColumn] = [Group.member_count, Group.id]
    if area_id is not None:
        origin = await get_area(context, campaign_id=campaign_id, area_id=area_id)
        sort_columns.insert(0, -_get_home_area_distance_m())
        statement = statement.params(
            origin_id=origin.id,
            origin_lat=origin.lat,
            origin_lng=origin.lng,
            lng_scale=math.cos(math.radians(origin.lat)),
        )
    return await _fetch_group_page(context, statement, page, sort_columns)


async def get_group_read(context: Context, *, viewer_id: UUID, group_id: UUID) -> GroupRead:
    is_removed = exists().where(MemberRemoval.group_id == Group.id, MemberRemoval.user_id == viewer_id)
    request_count = select(func.count()).where(JoinRequest.group_id == Group.id)
    organizer_count = select_active_organizer_ids(group_id).with_only_columns(func.count(Membership.user_id))
    result = await context.session.execute(
        _select_summaries(viewer_id)
        .add_columns(
            Group.campaign_id,
            Group.description,
            GroupScore.bags,
            GroupScore.pounds,
            GroupScore.points,
            is_removed.label("is_removed"),
            request_count.label("request_count"),
            organizer_count.label("organizer_count"),
        )
        .outerjoin(
            GroupScore,
            (GroupScore.scope_id == Group.campaign_id)
            & (GroupScore.period_key == ALL_TIME_KEY)
            & (GroupScore.group_id == Group.id),
        )
        .where(Group.id == group_id)
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError(f"Group {group_id} does not exist")
    is_organizer = row.my_role is MembershipRole.ORGANIZER
    can_view_content = row.my_role is not None or not row.requires_approval
    return GroupRead(
        **dict(_build_summary(row)),
        campaign_id=row.campaign_id,
        home_area_id=row.home_area_id,
        description=row.description,
        total_bags=row.bags or 0,
        total_pounds=row.pounds or Decimal(0),
        points=row.points or 0,
        is_closed=row.member_count == 0,
        is_last_organizer=is_organizer and row.organizer_count == 1,
        can_view_content=can_view_content,
        join_requires_approval=row.requires_approval or row.is_removed,
        member_preview=(
            await list_member_preview(context, viewer_id=viewer_id, group_id=group_id)
            if can_view_content
            else []
        ),
        pending_request_count=row.request_count if is_organizer else None,
    )


def _select_summaries(viewer_id: UUID) -> SummarySelect:
    return _get_summary_statement().params(viewer_id=viewer_id)


@cache
def _get_summary_statement() -> SummarySelect:
    my_role = select(Membership.role).where(Membership.group_id == Group.id, Membership.user_id == VIEWER_ID)
    has_pending_request = exists().where(JoinRequest.group_id == Group.id, JoinRequest.user_id == VIEWER_ID)
    return (
        select(
            Group.id,
            Group.name,
            Group.type,
            Group.requires_approval,
            Group.member_count,
            Group.home_area_id,
            Area.kind.label("area_kind"),
            Area.name.label("area_name"),
            select_area_name(Area.borough_id).label("borough_name"),
            my_role.label("my_role"),
            has_pending_request.label("has_pending_request"),
        )
        .join_from(Group, Area, Area.id == Group.home_area_id)
        .where(Group.hidden_at.is_(None))
    )


def _select_discoverable_summaries(viewer_id: UUID, campaign_id: UUID) -> SummarySelect:
    return _select_summaries(viewer_id).where(Group.campaign_id == campaign_id, IS_DISCOVERABLE)


@cache
def _get_home_area_distance_m() -> ColumnElement[int]:
    """Return the distance between the interior points of the areas, or 0 when the origin is the borough."""
    north_offset = Area.lat - bindparam("origin_lat")
    east_offset = (Area.lng - bindparam("origin_lng")) * bindparam("lng_scale")
    distance_m = func.sqrt(north_offset * north_offset + east_offset * east_offset) * METERS_PER_DEGREE
    return cast(case((Area.borough_id == bindparam("origin_id"), 0), else_=distance_m), Integer)


async def _fetch_group_page(
    context: Context, statement: SummarySelect, page: PageRequest, sort_columns: list[SortColumn]
) -> GroupPage:
    rows, next_cursor = await fetch_page(
        context.session, statement, page=page, sort_columns=sort_columns, descending=True
    )
    return GroupPage(items=[_build_summary(row) for row in rows], next_cursor=next_cursor)


def _build_summary(row: Row[*tuple[Any, ...]]) -> GroupSummary:
    return GroupSummary(
        id=row.id,
        name=row.name,
        type=row.type,
        home_area=HomeArea(
            id=row.home_area_id, kind=row.area_kind, name=row.area_name, borough_name=row.borough_name
        ),
        requires_approval=row.requires_approval,
        member_count=row.member_count,
        my_role=row.my_role,
        has_pending_request=row.has_pending_request,
    )
