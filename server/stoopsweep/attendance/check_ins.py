"""Checks users in to an event: by GPS, by its join code, or by an organizer."""

from datetime import datetime
from uuid import UUID

from limits import RateLimitItemPerHour
from sqlalchemy import func, literal, select

from stoopsweep.attendance.schemas import CodeCheckIn, GpsCheckIn
from stoopsweep.contributions.attribution import attribute_contributions_to_event, find_checked_in_event
from stoopsweep.core.context import Context
from stoopsweep.core.error_codes import ErrorCode
from stoopsweep.core.errors import ConflictError, InvalidInputError
from stoopsweep.core.rate_limits import enforce_rate_limit
from stoopsweep.core.short_codes import normalize_short_code
from stoopsweep.events.access import lock_event_view, require_not_checked_in, require_unfinished
from stoopsweep.events.models import JOIN_CODE_LENGTH, CheckInMethod, Event, Rsvp, RsvpStatus
from stoopsweep.events.rsvps import build_empty_rsvp, reconcile_rsvps
from stoopsweep.events.schemas import EventSummary
from stoopsweep.events.summaries import build_event_summary, select_event_summaries
from stoopsweep.groups.access import build_restricted_group_filter
from stoopsweep.users.service import lock_author

MAX_ACCURACY_M = 100
CODE_ATTEMPT_LIMIT = RateLimitItemPerHour(5)


async def check_in_user(
    context: Context, *, event_id: UUID, user_id: UUID, proof: GpsCheckIn | CodeCheckIn
) -> None:
    await lock_author(context, user_id=user_id)
    view = await lock_event_view(context, event_id=event_id, viewer_id=user_id)
    require_unfinished(view.event, context.now)
    require_not_checked_in(view)
    require_window_opened(view.event, context.now)
    if isinstance(proof, GpsCheckIn):
        await _verify_position(context, event=view.event, position=proof)
    else:
        await _verify_code(context, event=view.event, user_id=user_id, code=proof.code)
    rsvp = view.rsvp or build_empty_rsvp(context, event_id=event_id, user_id=user_id)
    await record_check_in(context, event=view.event, rsvp=rsvp, method=CheckInMethod(proof.method))


async def record_check_in(context: Context, *, event: Event, rsvp: Rsvp, method: CheckInMethod) -> None:
    """The user and `event` must be locked. Whoever is on site is going, even beyond the capacity."""
    rsvp.status_before_check_in = rsvp.status
    rsvp.status = RsvpStatus.GOING
    rsvp.checked_in_at = context.now
    rsvp.check_in_method = method
    context.session.add(rsvp)
    await _apply_attendance_change(context, event=event, user_id=rsvp.user_id)


async def erase_check_in(context: Context, *, event: Event, rsvp: Rsvp) -> None:
    """The user and `event` must be locked. A former member gets no spot at a members-only event back."""
    is_event_restricted = await context.session.scalar(
        select(build_restricted_group_filter(literal(event.group_id), viewer_id=rsvp.user_id))
    )
    rsvp.status = RsvpStatus.CANCELLED if is_event_restricted else rsvp.status_before_check_in or rsvp.status
    if rsvp.status is RsvpStatus.CANCELLED:
        rsvp.guest_count = 0
    rsvp.status_before_check_in = None
    rsvp.checked_in_at = None
    rsvp.check_in_method = None
    await _apply_attendance_change(context, event=event, user_id=rsvp.user_id)


async def find_current_check_in(context: Context, *, user_id: UUID, campaign_id: UUID) -> EventSummary | None:
    event = await find_checked_in_event(
        context, user_id=user_id, campaign_id=campaign_id, instant=context.now
    )
    if event is None:
        return None
    rows = await context.session.execute(
        select_event_summaries(viewer_id=user_id).where(Event.id == event.id)
    )
    row = rows.first()
    return build_event_summary(row, context.now) if row else None


def require_window_opened(event: Event, now: datetime) -> None:
    if now < event.window_opens_at:
        raise ConflictError(
            f"Check-in opens at {event.window_opens_at.isoformat()}", code=ErrorCode.CHECK_IN_TOO_EARLY
        )


async def _apply_attendance_change(context: Context, *, event: Event, user_id: UUID) -> None:
    await reconcile_rsvps(context, event=event)
    await attribute_contributions_to_event(context, user_id=user_id, event=event)


async def _verify_position(context: Context, *, event: Event, position: GpsCheckIn) -> None:
    if position.accuracy_m > MAX_ACCURACY_M:
        raise InvalidInputError(
            f"accuracyM must be at most {MAX_ACCURACY_M}",
            field="accuracyM",
            code=ErrorCode.CHECK_IN_POOR_ACCURACY,
        )
    distance_m = func.ST_DistanceSphere(
        func.ST_MakePoint(event.lng, event.lat), func.ST_MakePoint(position.lng, position.lat)
    )
    if await context.session.scalar(select(distance_m > event.radius_m)):
        raise InvalidInputError(
            f"lat and lng must be within {event.radius_m} m of the event",
            field="lat",
            code=ErrorCode.CHECK_IN_TOO_FAR,
        )


async def _verify_code(context: Context, *, event: Event, user_id: UUID, code: str) -> None:
    normalized_code = normalize_short_code(code)
    if len(normalized_code) != JOIN_CODE_LENGTH:
        raise InvalidInputError(f"code must have {JOIN_CODE_LENGTH} characters", field="code")
    await enforce_rate_limit(
        context,
        limit=CODE_ATTEMPT_LIMIT,
        scope="join-code",
        key=f"{event.id}:{user_id}",
        code=ErrorCode.CHECK_IN_CODE_LOCKED,
    )
    if normalized_code != event.join_code:
        raise InvalidInputError(
            "code is not the join code of this event", field="code", code=ErrorCode.CHECK_IN_CODE_INCORRECT
        )
