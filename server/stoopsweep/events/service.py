"""Creates, edits and cancels events."""

from datetime import date, datetime, timedelta
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import or_

from stoopsweep.campaigns.service import get_active_campaign
from stoopsweep.core.client_ids import build_id_conflict, insert_with_client_id
from stoopsweep.core.context import Context
from stoopsweep.core.error_codes import ErrorCode
from stoopsweep.core.errors import InvalidInputError
from stoopsweep.core.live_messages import LiveMessage, LiveMessageKind, publish_live_message
from stoopsweep.core.short_codes import generate_short_code
from stoopsweep.events import notifications, schedule
from stoopsweep.events.access import get_event_view, lock_events, require_event_organizer, require_unfinished
from stoopsweep.events.models import JOIN_CODE_LENGTH, Event
from stoopsweep.events.rsvps import reconcile_rsvps
from stoopsweep.events.schemas import MAX_SERIES_LENGTH, EventCreate, EventFields, EventUpdate, SeriesScope
from stoopsweep.events.summaries import EventView
from stoopsweep.events.tasks import announce_new_events
from stoopsweep.events.visibility import build_later_dates_filter
from stoopsweep.geo.locations import resolve_location
from stoopsweep.groups.access import require_organizer
from stoopsweep.groups.models import Group
from stoopsweep.users.service import lock_author

MAX_DURATION = timedelta(hours=12)
MAX_SCHEDULING_PERIOD = timedelta(days=730)

# Fields of `EventFields` that are stored in the column of the same name.
PLAIN_FIELDS = ("title", "description", "meeting_point", "radius_m", "capacity")
# A change to one of these fields is worth a notification, an e-mail or an SMS.
ANNOUNCED_FIELDS = {"start_date", "start_time", "end_time", "lat", "lng", "meeting_point"}
# A later date takes the fields of a group together, or none of them.
COUPLED_FIELD_GROUPS = ({"start_time", "end_time"}, {"lat", "lng", "meeting_point"})


async def create_event(context: Context, *, user_id: UUID, body: EventCreate) -> Event:
    """Create the event and its repeats, and return the first."""
    # The lock makes concurrent retries of one id run in turn.
    await lock_author(context, user_id=user_id)
    if existing_event := await context.session.get(Event, body.id):
        if existing_event.creator_id != user_id:
            raise build_id_conflict(Event, body.id)
        return existing_event

    group = await require_organizer(context, group_id=body.group_id, user_id=user_id)
    campaign = await get_active_campaign(context, campaign_id=group.campaign_id)
    time_zone = ZoneInfo(campaign.time_zone)
    _validate_schedule(context, fields=body, time_zone=time_zone)
    location = await resolve_location(context, campaign_id=campaign.id, lat=body.lat, lng=body.lng)

    repeat_rule, start_dates = None, [body.start_date]
    if body.repeat:
        repeat_rule = schedule.resolve_repeat_rule(body.repeat.rule, body.start_date)
        start_dates = schedule.list_repeat_dates(
            rule=repeat_rule, first_date=body.start_date, count=body.repeat.count
        )
    events = []
    for index, start_date in enumerate(start_dates):
        event = Event(
            id=uuid4() if index else body.id,
            campaign_id=campaign.id,
            group_id=group.id,
            creator_id=user_id,
            series_id=body.id if repeat_rule else None,
            series_index=index,
            repeat_rule=repeat_rule,
            join_code=generate_short_code(JOIN_CODE_LENGTH),
            is_announcement_pending=index == 0,
            created_at=context.now,
        )
        event.set_location(location)
        _write_fields(event, body.model_copy(update={"start_date": start_date}), time_zone)
        events.append(event)
    await insert_with_client_id(context, row=events[0], row_id=body.id)
    context.session.add_all(events[1:])

    context.enqueue_job(announce_new_events)
    _publish_change(context, event=events[0], group=group)
    return events[0]


async def update_event(context: Context, *, user_id: UUID, event_id: UUID, body: EventUpdate) -> None:
    view, events = await _lock_organized_events(context, user_id=user_id, event_id=event_id, scope=body.scope)
    first_event, time_zone = view.event, view.time_zone
    require_unfinished(first_event, context.now)
    await get_active_campaign(context, campaign_id=first_event.campaign_id)
    _validate_schedule(context, fields=body, time_zone=time_zone)

    changed_fields = _list_changed_fields(_read_fields(first_event, time_zone), body)
    if "start_date" in changed_fields and first_event.attendee_count:
        raise InvalidInputError(
            "startDate cannot change after a check-in", field="startDate", code=ErrorCode.EVENT_DATE_LOCKED
        )
    location = await resolve_location(
        context, campaign_id=first_event.campaign_id, lat=body.lat, lng=body.lng
    )
    changes = {name: getattr(body, name) for name in changed_fields}
    start_dates = _restart_series(events, body.start_date) if "start_date" in changed_fields else {}

    announced_events = []
    for event in events:
        old_fields = _read_fields(event, time_zone)
        start_date = start_dates.get(event.id, old_fields.start_date)
        new_fields = old_fields.model_copy(update=changes | {"start_date": start_date})
        _write_fields(event, new_fields, time_zone)
        if "lat" in changed_fields:
            event.set_location(location)
        if event_changes := _list_changed_fields(old_fields, new_fields):
            event.revision += 1
        if event_changes & ANNOUNCED_FIELDS:
            announced_events.append(event)
        if "capacity" in event_changes:
            await reconcile_rsvps(context, event=event)

    await notifications.notify_events_changed(
        context, view=view, events=announced_events, organizer_id=user_id
    )
    _publish_change(context, event=first_event, group=view.group)


async def cancel_event(context: Context, *, user_id: UUID, event_id: UUID, scope: SeriesScope) -> None:
    """Repeating the call changes nothing and notifies nobody."""
    view, events = await _lock_organized_events(context, user_id=user_id, event_id=event_id, scope=scope)
    events = [event for event in events if event.cancelled_at is None]
    for event in events:
        require_unfinished(event, context.now)
        event.cancelled_at = context.now
        event.revision += 1
    await notifications.notify_events_cancelled(context, view=view, events=events, organizer_id=user_id)
    _publish_change(context, event=view.event, group=view.group)


async def _lock_organized_events(
    context: Context, *, user_id: UUID, event_id: UUID, scope: SeriesScope
) -> tuple[EventView, list[Event]]:
    """Return the organizer's view of the event, and the locked events of `scope` in series order."""
    view = await get_event_view(context, event_id=event_id, viewer_id=user_id)
    require_event_organizer(view)
    condition = Event.id == event_id
    if scope is SeriesScope.FOLLOWING:
        condition = or_(condition, build_later_dates_filter(view.event, context.now))
    return view, sorted(await lock_events(context, condition), key=lambda event: event.series_index)


def _validate_schedule(context: Context, *, fields: EventFields, time_zone: ZoneInfo) -> None:
    if (
        not timedelta(0)
        < schedule.compute_wall_clock_duration(fields.start_time, fields.end_time)
        <= MAX_DURATION
    ):
        max_hours = MAX_DURATION // timedelta(hours=1)
        raise InvalidInputError(
            f"endTime must be after startTime by at most {max_hours} hours", field="endTime"
        )
    today = context.now.astimezone(time_zone).date()
    if fields.start_date > today + MAX_SCHEDULING_PERIOD:
        raise InvalidInputError(
            f"startDate must be at most {MAX_SCHEDULING_PERIOD.days} days ahead", field="startDate"
        )
    # The first comparison keeps dates that overflow the conversion away from it.
    if (
        fields.start_date < today - timedelta(days=1)
        or _convert_schedule(fields, time_zone)[1] <= context.now
    ):
        raise InvalidInputError(
            "startDate and endTime must give an end in the future",
            field="startDate",
            code=ErrorCode.EVENT_IN_PAST,
        )


def _convert_schedule(fields: EventFields, time_zone: ZoneInfo) -> tuple[datetime, datetime]:
    return schedule.convert_to_utc_interval(
        start_date=fields.start_date,
        start_time=fields.start_time,
        end_time=fields.end_time,
        time_zone=time_zone,
    )


def _read_fields(event: Event, time_zone: ZoneInfo) -> EventFields:
    start = event.starts_at.astimezone(time_zone)
    return EventFields.model_construct(
        **{name: getattr(event, name) for name in PLAIN_FIELDS},
        lat=event.lat,
        lng=event.lng,
        start_date=start.date(),
        start_time=start.time(),
        end_time=event.ends_at.astimezone(time_zone).time(),
    )


def _write_fields(event: Event, fields: EventFields, time_zone: ZoneInfo) -> None:
    """Store every field but the position."""
    for name in PLAIN_FIELDS:
        setattr(event, name, getattr(fields, name))
    event.starts_at, event.ends_at = _convert_schedule(fields, time_zone)


def _list_changed_fields(old_fields: EventFields, new_fields: EventFields) -> set[str]:
    names = {
        name for name in EventFields.model_fields if getattr(old_fields, name) != getattr(new_fields, name)
    }
    return names.union(*(group for group in COUPLED_FIELD_GROUPS if group & names))


def _restart_series(events: list[Event], first_date: date) -> dict[UUID, date]:
    """Return each event's date when the first moves to `first_date`. A cancelled date remains a gap."""
    first_event = events[0]
    if first_event.repeat_rule is None or len(events) == 1:
        return {first_event.id: first_date}
    rule = schedule.resolve_repeat_rule(first_event.repeat_rule, first_date)
    dates = schedule.list_repeat_dates(rule=rule, first_date=first_date, count=MAX_SERIES_LENGTH)
    return {event.id: dates[event.series_index - first_event.series_index] for event in events}


def _publish_change(context: Context, *, event: Event, group: Group) -> None:
    """The whole campaign receives the message, so it omits where a members-only event is."""
    message = LiveMessage(kind=LiveMessageKind.EVENT)
    if not group.requires_approval:
        message = LiveMessage(kind=LiveMessageKind.EVENT, id=event.id, lat=event.lat, lng=event.lng)
    publish_live_message(context, topic_id=event.campaign_id, message=message)
