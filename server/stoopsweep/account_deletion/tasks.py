from sqlalchemy import select

from stoopsweep.account_deletion.models import PendingErasure
from stoopsweep.account_deletion.service import erase_personal_records, lock_user_for_erasure
from stoopsweep.core.context import Context


async def finish_account_erasure(context: Context) -> None:
    """Erase what requests that were in flight during a deletion stored after it, such as a photo upload.

    Each transaction locks one account, and enqueues the job again for the next.
    """
    erasure = await context.session.scalar(
        select(PendingErasure)
        .where(PendingErasure.due_at <= context.now)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    if erasure is None:
        return
    user = await lock_user_for_erasure(context, user_id=erasure.user_id)
    await erase_personal_records(context, user=user)
    await context.session.delete(erasure)
    context.enqueue_job(finish_account_erasure)
