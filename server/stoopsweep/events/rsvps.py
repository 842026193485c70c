"""RSVPs, capacity and the waitlist."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, func, select, update

from stoopsweep.campaigns.service import get_active_campaign
from stoopsweep.core.context import Context
from stoopsweep.core.error_codes import ErrorCode
from stoopsweep.core.errors import ConflictError
from stoopsweep.events.access import lock_event_view, lock_events, require_not_checked_in, require_unfinished
from stoopsweep.events.models import Event, Rsvp, RsvpStatus
from stoopsweep.events.notifications import notify_waitlist_promoted
from stoopsweep.events.visibility import build_unfinished_filter
from stoopsweep.groups.access import select_member_ids
from stoopsweep.groups.models import Group


async def save_rsvp(context: Context, *, event_id: UUID, user_id: UUID, guest_count: int) -> None:
    """Create the user's RSVP, or change its guests without losing its spot or waitlist position."""
    view = await lock_event_view(context, event_id=event_id, viewer_id=user_id)
    event = view.event
    require_unfinished(event, context.now)
    await get_active_campaign(context, campaign_id=event.campaign_id)
    rsvp = view.rsvp or build_empty_rsvp(context, event_id=event_id, user_id=user_id)
    _require_room_for_guests(event, rsvp, guest_count)
    rsvp.guest_count = guest_count
    if rsvp.status is RsvpStatus.CANCELLED:
        rsvp.responded_at = context.now
        if event.spots_left is None or rsvp.party_size <= event.spots_left:
            rsvp.status = RsvpStatus.GOING
        else:
            rsvp.status = RsvpStatus.WAITLISTED
            rsvp.waitlist_index = await _get_next_waitlist_index(context, event_id=event_id)
    context.session.add(rsvp)
    await reconcile_rsvps(context, event=event)


async def cancel_rsvp(context: Context, *, event_id: UUID, user_id: UUID) -> None:
    view = await lock_event_view(context, event_id=event_id, viewer_id=user_id)
    require_unfinished(view.event, context.now)
    require_not_checked_in(view)
    await _cancel_rsvps(context, Rsvp.user_id == user_id, events=[view.event])


async def cancel_user_rsvps(context: Context, *, user_id: UUID) -> None:
    """Cancel the user's RSVPs to every unfinished event."""
    event_ids = select(Rsvp.event_id).where(Rsvp.user_id == user_id, Rsvp.status != RsvpStatus.CANCELLED)
    events = await lock_events(context, Event.id.in_(event_ids), build_unfinished_filter(context.now))
    await _cancel_rsvps(context, Rsvp.user_id == user_id, events=events)


async def cancel_non_member_rsvps(context: Context, *, group_id: UUID) -> set[UUID]:
    """If the group requires approval, cancel the RSVPs of non-members to its unfinished events.

    Return the ids of those users.
    """
    group = await context.session.get_one(Group, group_id)
    if not group.requires_approval:
        return set()
    events = await lock_events(context, Event.group_id == group_id, build_unfinished_filter(context.now))
    return await _cancel_rsvps(context, Rsvp.user_id.not_in(select_member_ids(group_id)), events=events)


def build_empty_rsvp(context: Context, *, event_id: UUID, user_id: UUID) -> Rsvp:
    """Return an unsaved row for a user who has not responded, which is equivalent to a cancelled one."""
    return Rsvp(
        event_id=event_id,
        user_id=user_id,
        status=RsvpStatus.CANCELLED,
        guest_count=0,
        responded_at=context.now,
    )


async def reconcile_rsvps(context: Context, *, event: Event) -> None:
    """Update the counts of a locked event, and promote waitlisted parties into its free spots."""
    await _recount_rsvps(context, event=event)
    if not event.waitlist_count or context.now > event.ends_at:
        return
    if promoted_user_ids := await _promote_waitlist(context, event=event):
        await notify_waitlist_promoted(context, event=event, user_ids=promoted_user_ids)


def _require_room_for_guests(event: Event, rsvp: Rsvp, guest_count: int) -> None:
    if event.capacity is None or event.spots_left is None:
        return
    is_going = rsvp.status is RsvpStatus.GOING
    max_guest_count = rsvp.guest_count + event.spots_left if is_going else event.capacity - 1
    if guest_count > max_guest_count:
        raise ConflictError(
            f"guestCount must be at most {max_guest_count} for event {event.id}", code=ErrorCode.EVENT_FULL
        )


async def _get_next_waitlist_index(context: Context, *, event_id: UUID) -> int:
    last_index = await context.session.scalar(
        select(func.max(Rsvp.waitlist_index)).where(Rsvp.event_id == event_id)
    )
    return 0 if last_index is None else last_index + 1


async def _cancel_rsvps(
    context: Context, condition: ColumnElement[bool], *, events: Sequence[Event]
) -> set[UUID]:
    """Return the affected user ids. A check-in is a record of attendance, so it is never cancelled."""
    events_by_id = {event.id: event for event in events}
    result = await context.session.execute(
        update(Rsvp)
        .where(
            Rsvp.event_id.in_(events_by_id),
            Rsvp.status != RsvpStatus.CANCELLED,
            Rsvp.checked_in_at.is_(None),
            condition,
        )
        .values(status=RsvpStatus.CANCELLED, guest_count=0)
        .returning(Rsvp.event_id, Rsvp.user_id)
    )
    rows = result.all()
    for event_id in {row.event_id for row in rows}:
        await reconcile_rsvps(context, event=events_by_id[event_id])
    return {row.user_id for row in rows}


async def _recount_rsvps(context: Context, *, event: Event) -> None:
    headcount = func.sum(1 + Rsvp.guest_count)
    counts = await context.session.execute(
        select(
            func.coalesce(headcount.filter(Rsvp.status == RsvpStatus.GOING), 0),
            func.coalesce(headcount.filter(Rsvp.status == RsvpStatus.WAITLISTED), 0),
            func.count(Rsvp.checked_in_at),
        ).where(Rsvp.event_id == event.id)
    )
    event.going_count, event.waitlist_count, event.attendee_count = counts.one()


async def _promote_waitlist(context: Context, *, event: Event) -> list[UUID]:
    """Promote whole parties in order, up to the first that does not fit, and return their user ids."""
    waitlist = await context.session.scalars(
        select(Rsvp)
        .where(Rsvp.event_id == event.id, Rsvp.status == RsvpStatus.WAITLISTED)
        .order_by(Rsvp.waitlist_index)
    )
    promoted_user_ids = []
    for rsvp in waitlist:
        if event.capacity is not None and event.going_count + rsvp.party_size > event.capacity:
            if rsvp.party_size > event.capacity:
                # The capacity was lowered below this party's size, so it would block the others forever.
                continue
            break
        rsvp.status = RsvpStatus.GOING
        event.going_count += rsvp.party_size
        event.waitlist_count -= rsvp.party_size
        promoted_user_ids.append(rsvp.user_id)
    return promoted_user_ids
