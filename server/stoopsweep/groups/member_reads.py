"""Lists of a group's members and join requests."""

from uuid import UUID

from sqlalchemy import select

from stoopsweep.core.context import Context
from stoopsweep.core.pagination import PageRequest, SortColumn, fetch_page
from stoopsweep.core.search_keys import build_all_words_filter
from stoopsweep.groups.access import build_membership_filter, require_group_access, require_organizer
from stoopsweep.groups.models import JoinRequest, Membership, MembershipRole
from stoopsweep.groups.schemas import JoinRequestPage, JoinRequestRead, MemberPage, MemberRead
from stoopsweep.users.blocks import build_not_blocked_filter
from stoopsweep.users.models import User
from stoopsweep.users.schemas import UserSummary
from stoopsweep.users.summaries import USER_SUMMARY_COLUMNS, build_user_summary

# In descending order: organizers first, then the newest members.
MEMBER_SORT_COLUMNS: list[SortColumn] = [Membership.role, Membership.joined_at, Membership.user_id]
MEMBER_PREVIEW_SIZE = 4


async def list_members(
    context: Context, *, viewer_id: UUID, group_id: UUID, query: str, page: PageRequest
) -> MemberPage:
    group = await require_group_access(context, group_id=group_id, viewer_id=viewer_id)
    statement = (
        select(*USER_SUMMARY_COLUMNS, Membership.role, Membership.joined_at)
        .join_from(Membership, User)
        .where(
            Membership.group_id == group_id,
            build_all_words_filter(Membership.user_search_key, query),
            # An organizer must be able to find and remove a member whom they blocked.
            build_not_blocked_filter(Membership.user_id, viewer_id=viewer_id)
            | build_membership_filter(Membership.group_id, user_id=viewer_id, role=MembershipRole.ORGANIZER),
        )
    )
    rows, next_cursor = await fetch_page(
        context.session, statement, page=page, sort_columns=MEMBER_SORT_COLUMNS, descending=True
    )
    members = [
        MemberRead(
            user=build_user_summary(row),
            role=row.role,
            is_creator=row.id == group.creator_id,
            joined_at=row.joined_at,
        )
        for row in rows
    ]
    return MemberPage(items=members, next_cursor=next_cursor)


async def list_member_preview(context: Context, *, viewer_id: UUID, group_id: UUID) -> list[UserSummary]:
    """Return the first members. The caller checks that the viewer may see them."""
    rows = await context.session.execute(
        select(*USER_SUMMARY_COLUMNS)
        .join_from(Membership, User)
        .where(
            Membership.group_id == group_id, build_not_blocked_filter(Membership.user_id, viewer_id=viewer_id)
        )
        .order_by(*(column.desc() for column in MEMBER_SORT_COLUMNS))
        .limit(MEMBER_PREVIEW_SIZE)
    )
    return [build_user_summary(row) for row in rows]


async def list_join_requests(
    context: Context, *, viewer_id: UUID, group_id: UUID, page: PageRequest
) -> JoinRequestPage:
    await require_organizer(context, group_id=group_id, user_id=viewer_id)
    rows, next_cursor = await fetch_page(
        context.session,
        select(*USER_SUMMARY_COLUMNS, JoinRequest.requested_at)
        .join_from(JoinRequest, User)
        .where(JoinRequest.group_id == group_id),
        page=page,
        sort_columns=[JoinRequest.requested_at, JoinRequest.user_id],
        descending=False,
    )
    requests = [JoinRequestRead(user=build_user_summary(row), requested_at=row.requested_at) for row in rows]
    return JoinRequestPage(items=requests, next_cursor=next_cursor)
