from collections import defaultdict
from uuid import UUID

from limits import RateLimitItemPerHour
from sqlalchemy import ColumnElement, and_, delete, exists, select, update
from sqlalchemy.dialects.postgresql import insert

from stoopsweep.core.context import Context
from stoopsweep.core.errors import InvalidInputError, NotFoundError
from stoopsweep.core.rate_limits import enforce_rate_limit
from stoopsweep.moderation.models import Flag, TargetKind
from stoopsweep.moderation.schemas import FlagCreate
from stoopsweep.moderation.targets import Target, TargetStatus, find_photo_target, get_target_details
from stoopsweep.users.tasks import send_account_message

FLAG_RATE_LIMIT = RateLimitItemPerHour(30)


async def create_flag(context: Context, *, user_id: UUID, body: FlagCreate) -> None:
    """Store the flag, replacing the user's earlier one. A target's first flag is e-mailed to the operator."""
    await enforce_rate_limit(context, limit=FLAG_RATE_LIMIT, scope="flags", key=str(user_id))
    target = await _resolve_target(context, body)
    if (await get_target_details(context, target=target)).status is not TargetStatus.VISIBLE:
        raise NotFoundError(f"Target {target} does not exist")
    if not await context.session.scalar(select(exists().where(_build_target_filter(target)))):
        context.enqueue_job(
            send_account_message,
            identifier=context.settings.contact_email,
            subject=f"Stoopsweep: {target.kind} flagged",
            body=f"Flagged as {body.reason}: {target}\nReview it with `stoopsweep list-flags`.",
        )
    values = {"reason": body.reason, "note": body.note or None}
    key = {"target_kind": target.kind, "target_id": target.id, "flagger_id": user_id}
    await context.session.execute(
        insert(Flag)
        .values(**key, **values, created_at=context.now)
        .on_conflict_do_update(index_elements=list(key), set_=values)
    )


async def list_flags_by_target(context: Context) -> dict[Target, list[Flag]]:
    """The target that has waited longest comes first."""
    flags_by_target = defaultdict(list)
    for flag in await context.session.scalars(select(Flag).order_by(Flag.created_at, Flag.id)):
        flags_by_target[Target(flag.target_kind, flag.target_id)].append(flag)
    return flags_by_target


async def close_flags(context: Context, *, target: Target) -> int:
    """Delete the flags on `target` and return their count."""
    flag_ids = await context.session.scalars(
        delete(Flag).where(_build_target_filter(target)).returning(Flag.id)
    )
    return len(flag_ids.all())


async def anonymize_user_flags(context: Context, *, user_id: UUID) -> None:
    """The flags that a deleted account raised stay open, because their targets still need a review."""
    await close_flags(context, target=Target(TargetKind.USER, user_id))
    await context.session.execute(
        update(Flag).where(Flag.flagger_id == user_id).values(flagger_id=None, note=None)
    )


async def _resolve_target(context: Context, body: FlagCreate) -> Target:
    if body.target_kind is TargetKind.PHOTO and body.photo_url is not None:
        return await find_photo_target(context, url=body.photo_url)
    if body.target_id is None:
        raise InvalidInputError("targetId is required, or photoUrl for a photo", field="targetId")
    return Target(body.target_kind, body.target_id)


def _build_target_filter(target: Target) -> ColumnElement[bool]:
    return and_(Flag.target_kind == target.kind, Flag.target_id == target.id)
