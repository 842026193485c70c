"""The notifications that events send, with their wording."""

from collections.abc import Callable, Collection, Sequence
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select

from stoopsweep.campaigns.models import Campaign
from stoopsweep.core.context import Context
from stoopsweep.events.models import Event, Rsvp, RsvpStatus
from stoopsweep.events.summaries import EventView
from stoopsweep.groups.access import select_member_ids
from stoopsweep.groups.models import Group
from stoopsweep.notifications.models import NotificationKind
from stoopsweep.notifications.service import notify_users


def format_event_time(event: Event, time_zone: ZoneInfo) -> str:
    """Return text such as "Sat, Jan 16, 10:00 AM to 12:00 PM"."""
    start, end = event.starts_at.astimezone(time_zone), event.ends_at.astimezone(time_zone)
    return f"{start:%a, %b %-d, %-I:%M %p} to {end:%-I:%M %p}"


async def notify_event_created(context: Context, *, event: Event, group: Group, time_zone: ZoneInfo) -> None:
    await notify_users(
        context,
        user_ids=select_member_ids(group.id),
        kind=NotificationKind.EVENT_CREATED,
        title=f"New event from {group.name}",
        body=f"{event.title}: {format_event_time(event, time_zone)}.",
        target_id=event.id,
        excluded_user_id=event.creator_id,
    )


async def notify_events_changed(
    context: Context, *, view: EventView, events: Sequence[Event], organizer_id: UUID
) -> None:
    def build_text(event: Event) -> tuple[str, str]:
        location = f" Meet at {event.meeting_point_label}." if event.meeting_point_label else ""
        body = f"{event.title} is now {format_event_time(event, view.time_zone)}.{location}"
        return f"Event changed: {event.title}", body

    await _notify_respondents(
        context, view.group, events, NotificationKind.EVENT_CHANGED, organizer_id, build_text
    )


async def notify_events_cancelled(
    context: Context, *, view: EventView, events: Sequence[Event], organizer_id: UUID
) -> None:
    def build_text(event: Event) -> tuple[str, str]:
        later_dates = "" if event is events[-1] else " All later dates are cancelled too."
        event_time = format_event_time(event, view.time_zone)
        body = f"{view.group.name} cancelled {event.title} on {event_time}.{later_dates}"
        return f"Cancelled: {event.title}", body

    await _notify_respondents(
        context, view.group, events, NotificationKind.EVENT_CANCELLED, organizer_id, build_text
    )


async def notify_waitlist_promoted(context: Context, *, event: Event, user_ids: Collection[UUID]) -> None:
    """Sends nothing for a hidden event or group, because the text quotes the title."""
    group = await context.session.get_one(Group, event.group_id)
    if event.hidden_at is not None or group.hidden_at is not None:
        return
    campaign = await context.session.get_one(Campaign, event.campaign_id)
    await notify_users(
        context,
        user_ids=user_ids,
        kind=NotificationKind.WAITLIST_PROMOTED,
        title="A spot opened up",
        body=f"You're going to {event.title}: {format_event_time(event, ZoneInfo(campaign.time_zone))}.",
        target_id=event.id,
    )


async def _notify_respondents(
    context: Context,
    group: Group,
    events: Sequence[Event],
    kind: NotificationKind,
    organizer_id: UUID,
    build_text: Callable[[Event], tuple[str, str]],
) -> None:
    """Notify each user who is going or waitlisted once, about their first event in `events`."""
    respondents = select(Rsvp.user_id).where(Rsvp.status != RsvpStatus.CANCELLED)
    if group.requires_approval:
        # A member who checked in and was then removed keeps their RSVP.
        respondents = respondents.where(Rsvp.user_id.in_(select_member_ids(group.id)))
    notified_user_ids = {organizer_id}
    for event in events:
        respondent_ids = await context.session.scalars(respondents.where(Rsvp.event_id == event.id))
        if user_ids := set(respondent_ids) - notified_user_ids:
            title, body = build_text(event)
            await notify_users(
                context, user_ids=user_ids, kind=kind, title=title, body=body, target_id=event.id
            )
            notified_user_ids |= user_ids
