from uuid import UUID

from sqlalchemy import delete, exists, select, update
from sqlalchemy.dialects.postgresql import insert

from stoopsweep.campaigns.service import get_active_campaign
from stoopsweep.core.context import Context
from stoopsweep.core.error_codes import ErrorCode
from stoopsweep.core.errors import ConflictError, NotFoundError
from stoopsweep.core.short_codes import generate_short_code
from stoopsweep.points.ledger import add_ledger_entry
from stoopsweep.points.models import LedgerEntryKind
from stoopsweep.rewards.expiry import cancel_open_redemptions, publish_redemption_change, restock_and_refund
from stoopsweep.rewards.models import (
    CODE_LENGTH,
    CODE_LIFETIME,
    Offer,
    Partner,
    Redemption,
    RedemptionStatus,
    StaffRole,
)
from stoopsweep.rewards.schemas import RedemptionCreate
from stoopsweep.users.models import User
from stoopsweep.users.service import lock_author


async def create_redemption(context: Context, *, user_id: UUID, body: RedemptionCreate) -> Redemption:
    """Deduct the points and one item of stock, and issue a code. A replayed id changes nothing."""
    user = await lock_author(context, user_id=user_id)
    await restock_and_refund(context, user=user, extra_offer_ids=[body.offer_id])
    if existing := await context.session.get(Redemption, body.id):
        if (existing.user_id, existing.offer_id) != (user_id, body.offer_id):
            raise _build_id_conflict(body.id)
        return existing

    offer = await _get_available_offer(context, body)
    if user.points < offer.cost_points:
        raise ConflictError(
            f"Balance {user.points} is less than costPoints {offer.cost_points}",
            code=ErrorCode.INSUFFICIENT_POINTS,
        )
    redemption = await _insert_redemption(context, redemption_id=body.id, user=user, offer=offer)
    offer.stock -= 1
    add_ledger_entry(
        context, user=user, kind=LedgerEntryKind.REDEMPTION, amount=-offer.cost_points, source_id=body.id
    )
    publish_redemption_change(context, redemption=redemption)
    return redemption


async def erase_user_rewards(context: Context, *, user: User) -> None:
    """Remove a locked user's staff roles, expire their open codes and anonymize their redemptions."""
    await context.session.execute(delete(StaffRole).where(StaffRole.user_id == user.id))
    await cancel_open_redemptions(context, user=user)
    await context.session.execute(update(Redemption).filter_by(user_id=user.id).values(user_id=None))


async def _get_available_offer(context: Context, body: RedemptionCreate) -> Offer:
    result = await context.session.execute(
        select(Offer, Partner.campaign_id).join(Partner).where(Offer.id == body.offer_id)
    )
    if (row := result.one_or_none()) is None:
        raise NotFoundError(f"Offer {body.offer_id} does not exist")
    offer, campaign_id = row
    campaign = await get_active_campaign(context, campaign_id=campaign_id)
    if not campaign.rewards_enabled:
        raise ConflictError(f"Campaign {campaign.id} has rewards disabled", code=ErrorCode.REWARDS_DISABLED)
    if context.now >= offer.expires_at:
        raise ConflictError(f"Offer {offer.id} has expired", code=ErrorCode.OFFER_EXPIRED)
    if offer.stock == 0:
        raise ConflictError(f"Offer {offer.id} has no stock", code=ErrorCode.OFFER_SOLD_OUT)
    if body.cost_points not in (None, offer.cost_points):
        raise ConflictError(
            f"costPoints {body.cost_points} differs from the current cost {offer.cost_points}",
            code=ErrorCode.OFFER_COST_CHANGED,
        )
    return offer


async def _insert_redemption(
    context: Context, *, redemption_id: UUID, user: User, offer: Offer
) -> Redemption:
    redemption = await context.session.scalar(
        insert(Redemption)
        .values(
            id=redemption_id,
            offer_id=offer.id,
            user_id=user.id,
            code=await _generate_unique_code(context),
            offer_title=offer.title,
            offer_description=offer.description,
            cost_points=offer.cost_points,
            status=RedemptionStatus.ISSUED,
            issued_at=context.now,
            expires_at=context.now + CODE_LIFETIME,
        )
        .on_conflict_do_nothing(index_elements=[Redemption.id])
        .returning(Redemption)
    )
    if redemption is None:
        raise _build_id_conflict(redemption_id)
    return redemption


async def _generate_unique_code(context: Context) -> str:
    while True:
        code = generate_short_code(CODE_LENGTH)
        if not await context.session.scalar(select(exists().where(Redemption.code == code))):
            return code


def _build_id_conflict(redemption_id: UUID) -> ConflictError:
    return ConflictError(f"Redemption id {redemption_id} belongs to another user or offer")
