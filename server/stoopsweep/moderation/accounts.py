"""An operator's actions on an account."""

from uuid import UUID

from sqlalchemy import delete

from stoopsweep.auth.models import SignInCode
from stoopsweep.auth.sessions import revoke_user_tokens
from stoopsweep.core.context import Context
from stoopsweep.core.errors import NotFoundError
from stoopsweep.events.rsvps import cancel_user_rsvps
from stoopsweep.media.avatars import set_avatar
from stoopsweep.moderation.flags import close_flags
from stoopsweep.moderation.models import TargetKind
from stoopsweep.moderation.targets import Target
from stoopsweep.notifications.models import Notification
from stoopsweep.reports.claims import release_user_claims
from stoopsweep.users.models import DEFAULT_DISPLAY_NAME, User


async def suspend_user(context: Context, *, user_id: UUID) -> None:
    """Sign the user out everywhere, refuse further sign-ins, and free their claims and event spots."""
    user = await _lock_existing_user(context, user_id)
    user.suspended_at = user.suspended_at or context.now
    # A sign-in in progress holds this row's lock, so its token is committed before the revocation.
    await context.session.execute(delete(SignInCode).where(SignInCode.identifier == user.identifier))
    await revoke_user_tokens(context, user_id=user_id)
    await cancel_user_rsvps(context, user_id=user_id)
    await release_user_claims(context, user_id=user_id)
    await close_flags(context, target=Target(TargetKind.USER, user_id))


async def reinstate_user(context: Context, *, user_id: UUID) -> None:
    user = await _lock_existing_user(context, user_id)
    user.suspended_at = None


async def reset_profile(context: Context, *, user_id: UUID) -> None:
    """Replace the display name with the default, and delete the avatar."""
    user = await _lock_existing_user(context, user_id)
    await set_avatar(context, user=user, photo_url=None)
    await context.session.execute(delete(Notification).where(Notification.mentioned_user_id == user_id))
    await close_flags(context, target=Target(TargetKind.USER, user_id))
    # Last, because a rename blocks every insert that references the user until the commit.
    user.display_name = DEFAULT_DISPLAY_NAME


async def _lock_existing_user(context: Context, user_id: UUID) -> User:
    user = await context.session.get(User, user_id, with_for_update={"key_share": True})
    if user is None or user.deletion_requested_at is not None:
        raise NotFoundError(f"User {user_id} does not exist")
    return user
