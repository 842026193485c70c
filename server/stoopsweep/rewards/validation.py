"""Staff mode: a partner's staff look up a code and mark it used."""

from uuid import UUID

from limits import RateLimitItemPerMinute
from sqlalchemy import Select, select

from stoopsweep.core.context import Context
from stoopsweep.core.error_codes import ErrorCode
from stoopsweep.core.errors import ConflictError, ForbiddenError, InvalidInputError, NotFoundError
from stoopsweep.core.rate_limits import enforce_rate_limit
from stoopsweep.core.short_codes import normalize_short_code
from stoopsweep.rewards.expiry import publish_redemption_change
from stoopsweep.rewards.models import CODE_LENGTH, Partner, Redemption, RedemptionStatus, StaffRole
from stoopsweep.rewards.reads import build_redemption_read, select_redemptions
from stoopsweep.rewards.schemas import RedemptionRead

CODE_LOOKUP_LIMIT = RateLimitItemPerMinute(15)


async def look_up_code(context: Context, *, staff_id: UUID, code: str) -> RedemptionRead:
    """Another partner's code gets the same answer as a code that does not exist."""
    statement = await _select_partner_redemptions(context, staff_id)
    normalized_code = normalize_short_code(code)
    if len(normalized_code) != CODE_LENGTH or not normalized_code.isalnum():
        raise InvalidInputError(f"code must have {CODE_LENGTH} letters or digits", field="code")
    await enforce_rate_limit(
        context,
        limit=CODE_LOOKUP_LIMIT,
        scope="redemption-code",
        key=str(staff_id),
        code=ErrorCode.REDEMPTION_LOOKUP_LOCKED,
    )
    result = await context.session.execute(statement.where(Redemption.code == normalized_code))
    if (row := result.one_or_none()) is None:
        raise _build_unknown_code_error()
    return build_redemption_read(context, *row)


async def mark_redemption_used(
    context: Context, *, staff_id: UUID, redemption_id: UUID, request_id: UUID
) -> RedemptionRead:
    """Succeeds for one `request_id` only, however often that request is replayed."""
    statement = await _select_partner_redemptions(context, staff_id)
    result = await context.session.execute(
        statement.where(Redemption.id == redemption_id).with_for_update(key_share=True, of=Redemption)
    )
    if (row := result.one_or_none()) is None:
        raise _build_unknown_code_error()
    redemption, partner = row
    if redemption.use_request_id != request_id:
        _require_issued_status(context, redemption)
        redemption.status = RedemptionStatus.USED
        redemption.used_at = context.now
        redemption.use_request_id = request_id
        publish_redemption_change(context, redemption=redemption)
    return build_redemption_read(context, redemption, partner)


async def _select_partner_redemptions(context: Context, staff_id: UUID) -> Select[Redemption, Partner]:
    partner_ids = list(
        await context.session.scalars(select(StaffRole.partner_id).filter_by(user_id=staff_id))
    )
    if not partner_ids:
        raise ForbiddenError(f"User {staff_id} has no staff role", code=ErrorCode.STAFF_REQUIRED)
    return select_redemptions().where(Partner.id.in_(partner_ids))


def _require_issued_status(context: Context, redemption: Redemption) -> None:
    status = redemption.get_status(context.now)
    if status is RedemptionStatus.USED:
        raise ConflictError(f"Redemption {redemption.id} is already used", code=ErrorCode.REDEMPTION_USED)
    if status is RedemptionStatus.EXPIRED:
        raise ConflictError(f"Redemption {redemption.id} has expired", code=ErrorCode.REDEMPTION_EXPIRED)


def _build_unknown_code_error() -> NotFoundError:
    return NotFoundError(
        "The user's partners have no such redemption", code=ErrorCode.REDEMPTION_CODE_UNKNOWN
    )
