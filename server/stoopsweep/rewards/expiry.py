"""Returns the stock and the points of unused codes.

The stock returns under the offer's lock and the points under the owner's lock. The steps are separate
so that a request can free the item of another user's expired code without locking that user.
The lock order is the user, then offers by id, then redemptions.
"""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select, update

from stoopsweep.core.context import Context
from stoopsweep.core.live_messages import LiveMessage, LiveMessageKind, publish_live_message
from stoopsweep.notifications.models import NotificationKind
from stoopsweep.notifications.service import notify_users
from stoopsweep.points.ledger import add_ledger_entry
from stoopsweep.points.models import LedgerEntryKind
from stoopsweep.rewards.models import Offer, Redemption, RedemptionStatus
from stoopsweep.users.models import User
from stoopsweep.users.service import lock_user

IS_UNSETTLED = and_(Redemption.used_at.is_(None), Redemption.refunded_at.is_(None))


def build_refund_due_filter(now: datetime) -> ColumnElement[bool]:
    return and_(IS_UNSETTLED, Redemption.expires_at <= now)


def publish_redemption_change(context: Context, *, redemption: Redemption) -> None:
    if redemption.user_id is not None:
        message = LiveMessage(kind=LiveMessageKind.REDEMPTION, id=redemption.id)
        publish_live_message(context, topic_id=redemption.user_id, message=message)


async def settle_expired_redemptions(context: Context, *, user_id: UUID) -> None:
    """Refund the user's expired codes. Takes no lock when there are none, so that every read can call it."""
    if await _list_offer_ids(context, user_id, build_refund_due_filter(context.now)):
        await restock_and_refund(context, user=await lock_user(context, user_id=user_id))


async def restock_and_refund(context: Context, *, user: User, extra_offer_ids: Collection[UUID] = ()) -> None:
    """Refund the expired codes of a locked `user`. Also locks and restocks `extra_offer_ids`."""
    is_due = build_refund_due_filter(context.now)
    due_offer_ids = await _list_offer_ids(context, user.id, is_due)
    await _expire_redemptions(context, {*due_offer_ids, *extra_offer_ids}, is_due)
    if due_offer_ids:
        for redemption in await _mark_refunded(context, user.id):
            await _refund_points(context, user, redemption)


async def cancel_open_redemptions(context: Context, *, user: User) -> None:
    """Expire every unused code of a locked `user` whose balance is being erased, and return the stock."""
    offer_ids = await _list_offer_ids(context, user.id, IS_UNSETTLED)
    await _expire_redemptions(context, offer_ids, Redemption.user_id == user.id)
    await _mark_refunded(context, user.id)


async def _list_offer_ids(context: Context, user_id: UUID, condition: ColumnElement[bool]) -> list[UUID]:
    statement = select(Redemption.offer_id).where(Redemption.user_id == user_id, condition)
    return list(await context.session.scalars(statement))


async def _expire_redemptions(
    context: Context, offer_ids: Collection[UUID], condition: ColumnElement[bool]
) -> None:
    """Lock the offers, expire their issued codes that match `condition`, and return those items to stock."""
    offers = await context.session.scalars(
        select(Offer)
        .where(Offer.id.in_(offer_ids))
        .order_by(Offer.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    offers_by_id = {offer.id: offer for offer in offers}
    # A concurrent validation holds the row's lock. The update waits for it and then skips a used code.
    restocked_offer_ids = await context.session.scalars(
        update(Redemption)
        .where(Redemption.offer_id.in_(offer_ids), Redemption.status == RedemptionStatus.ISSUED, condition)
        .values(status=RedemptionStatus.EXPIRED, expires_at=func.least(Redemption.expires_at, context.now))
        .returning(Redemption.offer_id)
    )
    for offer_id in restocked_offer_ids:
        offers_by_id[offer_id].stock += 1


async def _mark_refunded(context: Context, user_id: UUID) -> list[Redemption]:
    redemptions = await context.session.scalars(
        update(Redemption)
        .where(Redemption.user_id == user_id, Redemption.status == RedemptionStatus.EXPIRED, IS_UNSETTLED)
        .values(refunded_at=context.now)
        .returning(Redemption)
    )
    return list(redemptions)


async def _refund_points(context: Context, user: User, redemption: Redemption) -> None:
    cost_points = redemption.cost_points
    add_ledger_entry(
        context, user=user, kind=LedgerEntryKind.REFUND, amount=cost_points, source_id=redemption.id
    )
    publish_redemption_change(context, redemption=redemption)
    await notify_users(
        context,
        user_ids=[user.id],
        kind=NotificationKind.REDEMPTION_REFUNDED,
        title=f"{cost_points:,} {'point' if cost_points == 1 else 'points'} refunded",
        body=f"Your code for “{redemption.offer_title}” expired before it was used.",
        target_id=redemption.id,
    )
