from datetime import timedelta

from sqlalchemy import select

from dev.seed.state import SeedState
from stoopsweep.contributions.models import Contribution
from stoopsweep.moderation.flags import create_flag
from stoopsweep.moderation.models import FlagReason, TargetKind
from stoopsweep.moderation.schemas import FlagCreate


async def seed_flags(state: SeedState) -> None:
    """Flag the largest cleanup, so that `list-flags` has something to review."""
    async with state.open_user_context(state.users[-1], state.now - timedelta(minutes=1)) as (context, user):
        cleanup_id = await context.session.scalar(
            select(Contribution.id).where(Contribution.user_id != user.id).order_by(Contribution.bags.desc())
        )
        flag = FlagCreate(
            target_kind=TargetKind.CLEANUP,
            target_id=cleanup_id,
            reason=FlagReason.FAKE,
            note="I walked past right after and saw one bag.",
        )
        await create_flag(context, user_id=user.id, body=flag)
