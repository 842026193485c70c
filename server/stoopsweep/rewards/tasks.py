from uuid import UUID

from sqlalchemy import select

from stoopsweep.core.context import Context
from stoopsweep.rewards.expiry import build_refund_due_filter, settle_expired_redemptions
from stoopsweep.rewards.models import Redemption


async def refund_expired_redemptions(context: Context) -> None:
    """Enqueue one job per user, because a transaction that locks several users could deadlock."""
    statement = select(Redemption.user_id).where(build_refund_due_filter(context.now)).distinct()
    for user_id in await context.session.scalars(statement):
        context.enqueue_job(refund_user_redemptions, user_id=str(user_id))


async def refund_user_redemptions(context: Context, *, user_id: str) -> None:
    await settle_expired_redemptions(context, user_id=UUID(user_id))
