"""Writes and lists blocks. Reads apply them with `users.blocks.build_not_blocked_filter`."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from stoopsweep.core.context import Context
from stoopsweep.core.errors import InvalidInputError, NotFoundError
from stoopsweep.core.pagination import PageRequest, fetch_page
from stoopsweep.moderation.schemas import BlockPage, BlockRead
from stoopsweep.notifications.models import Notification
from stoopsweep.reports.claims import release_claim
from stoopsweep.reports.models import Report
from stoopsweep.users.models import User, UserBlock
from stoopsweep.users.service import lock_author
from stoopsweep.users.summaries import USER_SUMMARY_COLUMNS, build_user_summary


async def block_user(context: Context, *, blocker_id: UUID, blocked_id: UUID) -> None:
    if blocked_id == blocker_id:
        raise InvalidInputError("userId must not be the signed-in user", field="userId")
    await lock_author(context, user_id=blocker_id)
    blocked_user = await context.session.get(User, blocked_id)
    if blocked_user is None or blocked_user.deletion_requested_at is not None:
        raise NotFoundError(f"User {blocked_id} does not exist")
    await context.session.execute(
        insert(UserBlock)
        .values(blocker_id=blocker_id, blocked_id=blocked_id, created_at=context.now)
        .on_conflict_do_nothing()
    )
    # The blocker can no longer open these reports to clean or release them.
    claimed_report_ids = await context.session.scalars(
        select(Report.id).filter_by(claimed_by=blocker_id, reporter_id=blocked_id).order_by(Report.id)
    )
    for report_id in claimed_report_ids:
        await release_claim(context, user_id=blocker_id, report_id=report_id)
    await context.session.execute(
        delete(Notification).filter_by(user_id=blocker_id, mentioned_user_id=blocked_id)
    )


async def unblock_user(context: Context, *, blocker_id: UUID, blocked_id: UUID) -> None:
    await context.session.execute(delete(UserBlock).filter_by(blocker_id=blocker_id, blocked_id=blocked_id))


async def list_blocks(context: Context, *, blocker_id: UUID, page: PageRequest) -> BlockPage:
    rows, next_cursor = await fetch_page(
        context.session,
        select(*USER_SUMMARY_COLUMNS, UserBlock.created_at)
        .join(UserBlock, UserBlock.blocked_id == User.id)
        .where(UserBlock.blocker_id == blocker_id),
        page=page,
        sort_columns=[UserBlock.created_at, UserBlock.blocked_id],
        descending=True,
    )
    blocks = [BlockRead(user=build_user_summary(row), created_at=row.created_at) for row in rows]
    return BlockPage(items=blocks, next_cursor=next_cursor)
