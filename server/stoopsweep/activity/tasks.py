from sqlalchemy import delete, or_

from stoopsweep.activity.models import Presence
from stoopsweep.activity.presence import PRESENCE_DURATION
from stoopsweep.core.context import Context
from stoopsweep.users.models import LocationShare, User


async def delete_stale_presences(context: Context) -> None:
    """Delete the presences that have expired or whose user has stopped sharing."""
    await context.session.execute(
        delete(Presence).where(
            User.id == Presence.user_id,
            or_(
                Presence.reported_at <= context.now - PRESENCE_DURATION,
                User.location_share != LocationShare.NEARBY,
                User.deletion_requested_at.is_not(None),
            ),
        )
    )
