"""Deletes an account. Its `users` row remains without personal data, so that totals keep its amounts."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, func, or_, select, update

from stoopsweep.account_deletion.models import PendingErasure
from stoopsweep.activity.presence import delete_user_presence
from stoopsweep.auth.models import SignInCode
from stoopsweep.auth.sessions import revoke_user_tokens
from stoopsweep.contributions.models import Contribution
from stoopsweep.contributions.routes.service import erase_user_routes
from stoopsweep.core.context import Context
from stoopsweep.events.models import Event
from stoopsweep.events.rsvps import cancel_user_rsvps
from stoopsweep.group_administration.service import remove_user_from_groups
from stoopsweep.groups.models import Group
from stoopsweep.media.attachments import delete_user_media
from stoopsweep.media.tasks import purge_media
from stoopsweep.milestones.service import delete_user_celebrations
from stoopsweep.moderation.flags import anonymize_user_flags
from stoopsweep.notifications.service import delete_user_notifications
from stoopsweep.reports.claims import release_user_claims
from stoopsweep.reports.service import delete_user_reports
from stoopsweep.rewards.service import erase_user_rewards
from stoopsweep.stats.rollups import erase_user_totals
from stoopsweep.users.models import LocationShare, User, UserBlock
from stoopsweep.users.service import lock_user

# Longer than any request that was authenticated before the deletion can take to commit.
FINAL_ERASURE_DELAY = timedelta(minutes=10)


async def delete_account(context: Context, *, user_id: UUID) -> None:
    """Does nothing for an account that is already deleted."""
    user = await lock_user_for_erasure(context, user_id=user_id)
    if user.deletion_requested_at is not None:
        return
    user.deletion_requested_at = context.now
    await context.session.execute(delete(SignInCode).where(SignInCode.identifier == user.identifier))
    await erase_personal_records(context, user=user)
    # Last, because updating a unique column blocks every insert that references the user until the commit.
    user.identifier = None
    context.session.add(PendingErasure(user_id=user_id, due_at=context.now + FINAL_ERASURE_DELAY))


async def lock_user_for_erasure(context: Context, *, user_id: UUID) -> User:
    """Erasures run one at a time: each locks events and reports in several steps, so two can deadlock."""
    await context.session.execute(select(func.pg_advisory_xact_lock(func.hashtext("account erasure"))))
    return await lock_user(context, user_id=user_id)


async def erase_personal_records(context: Context, *, user: User) -> None:
    """Erase what each feature stores about a locked `user`. Every step must be idempotent."""
    await revoke_user_tokens(context, user_id=user.id)
    await remove_user_from_groups(context, user_id=user.id)
    await cancel_user_rsvps(context, user_id=user.id)
    await _unlink_creator(context, user.id)
    await release_user_claims(context, user_id=user.id)
    await delete_user_reports(context, user_id=user.id)
    await erase_user_rewards(context, user=user)
    await erase_user_routes(context, user_id=user.id)
    await _erase_notes(context, user.id)
    await _delete_blocks(context, user.id)
    await anonymize_user_flags(context, user_id=user.id)
    await delete_user_presence(context, user_id=user.id)
    await delete_user_celebrations(context, user_id=user.id)
    await delete_user_notifications(context, user_id=user.id)
    await delete_user_media(context, user_id=user.id)
    await erase_user_totals(context, user=user)
    # Last, because a rename blocks every insert that references the user until the commit.
    _erase_profile(user)
    context.enqueue_job(purge_media)


async def _unlink_creator(context: Context, user_id: UUID) -> None:
    """Groups and events belong to their members, so they outlive their creator."""
    for model in (Group, Event):
        await context.session.execute(update(model).filter_by(creator_id=user_id).values(creator_id=None))


async def _erase_notes(context: Context, user_id: UUID) -> None:
    await context.session.execute(
        update(Contribution)
        .where(Contribution.user_id == user_id, Contribution.note.is_not(None))
        .values(note=None)
    )


async def _delete_blocks(context: Context, user_id: UUID) -> None:
    await context.session.execute(
        delete(UserBlock).where(or_(UserBlock.blocker_id == user_id, UserBlock.blocked_id == user_id))
    )


def _erase_profile(user: User) -> None:
    user.display_name = None
    user.avatar_url = None
    user.active_campaign_id = None
    user.location_share = LocationShare.OFF
