from stoopsweep.core.context import open_context
from stoopsweep.stats.rollups import erase_user_totals
from stoopsweep.users.service import lock_user


async def mark_account_deleted(runtime, user):
    """Run the part of an account deletion that concerns totals."""
    async with open_context(runtime) as context:
        locked_user = await lock_user(context, user_id=user.id)
        locked_user.deletion_requested_at = context.now
        await erase_user_totals(context, user=locked_user)
