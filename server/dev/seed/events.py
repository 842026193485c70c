"""A live event, upcoming events with RSVPs, and past events with attendees, cleanups and photos."""

from datetime import datetime, timedelta
from decimal import Decimal
from uuid import uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import select

from dev.logins import DEMO_LOGINS, VOLUNTEER_LOGIN
from dev.seed.event_definitions import DEMO_EVENTS, DemoEvent
from dev.seed.photos import PhotoScene, upload_demo_photo
from dev.seed.state import SeedState
from stoopsweep.attendance.check_ins import check_in_user
from stoopsweep.attendance.schemas import CodeCheckIn, GpsCheckIn
from stoopsweep.contributions.models import ContributionKind
from stoopsweep.contributions.schemas import ContributionCreate
from stoopsweep.contributions.service import create_contribution
from stoopsweep.events.models import Event
from stoopsweep.events.rsvps import save_rsvp
from stoopsweep.events.schemas import EventCreate
from stoopsweep.events.service import create_event
from stoopsweep.users.models import User

ANNOUNCEMENT_LEAD_TIME = timedelta(days=5)
EVENT_DURATION = timedelta(hours=2)
LIVE_EVENT_DURATION = timedelta(hours=5)
MAX_POSITION_OFFSET_DEGREES = 0.0004


async def seed_events(state: SeedState) -> None:
    for definition in DEMO_EVENTS:
        for event in await _create_series(state, definition):
            participants = _choose_participants(state, definition)
            await _save_rsvps(state, event, participants)
            if event.starts_at > state.now:
                # The later dates of a series have no RSVPs yet.
                break
            await _record_attendance(state, event, participants)


async def _create_series(state: SeedState, definition: DemoEvent) -> list[Event]:
    local_now = state.now.astimezone(ZoneInfo(state.campaign.time_zone))
    if definition.date_offset is None:
        start = (local_now - timedelta(minutes=45)).replace(minute=0, second=0, microsecond=0)
        end = start + LIVE_EVENT_DURATION
    else:
        start = datetime.combine(local_now + definition.date_offset, definition.start_time, local_now.tzinfo)
        end = start + EVENT_DURATION
    host = state.groups[definition.group_name]
    body = EventCreate(
        id=uuid4(),
        group_id=host.group.id,
        title=definition.title,
        description=definition.description,
        lat=definition.position[0],
        lng=definition.position[1],
        meeting_point=definition.meeting_point,
        capacity=definition.capacity,
        start_date=start.date(),
        start_time=start.time(),
        end_time=end.time(),
        repeat=definition.repeat,
    )
    created_at = min(start, state.now) - ANNOUNCEMENT_LEAD_TIME
    async with state.open_user_context(host.organizer, created_at) as (context, organizer):
        await create_event(context, user_id=organizer.id, body=body)
        statement = select(Event).where((Event.id == body.id) | (Event.series_id == body.id))
        return list(await context.session.scalars(statement.order_by(Event.starts_at)))


def _choose_participants(state: SeedState, definition: DemoEvent) -> list[User]:
    """Return the organizer, the volunteer's test login if included, other members, and then neighbors."""
    host = state.groups[definition.group_name]
    neighbors = state.users[len(DEMO_LOGINS) :]
    candidates = [host.organizer]
    if definition.includes_volunteer_login:
        candidates.append(state.get_login_user(VOLUNTEER_LOGIN))
    candidates += [member for member in host.members if member in neighbors]
    if not host.group.requires_approval:
        candidates += state.random.sample(neighbors, len(neighbors))
    return list(dict.fromkeys(candidates))[: definition.rsvp_count]


async def _save_rsvps(state: SeedState, event: Event, participants: list[User]) -> None:
    for index, user in enumerate(participants):
        async with state.open_user_context(user, event.created_at + timedelta(hours=index)) as (context, _):
            await save_rsvp(
                context, event_id=event.id, user_id=user.id, guest_count=1 if index % 4 == 3 else 0
            )


async def _record_attendance(state: SeedState, event: Event, participants: list[User]) -> None:
    attendees = participants[:-1]
    if event.ends_at > state.now:
        # Every third participant, the volunteer's test login among them, has yet to check in.
        attendees = [user for index, user in enumerate(participants) if index % 3 != 1]
    gps_proof = GpsCheckIn(method="gps", lat=event.lat, lng=event.lng, accuracy_m=10)
    code_proof = CodeCheckIn(method="code", code=event.join_code)
    for index, user in enumerate(attendees):
        checked_in_at = event.starts_at + timedelta(minutes=2 * index - 10)
        async with state.open_user_context(user, checked_in_at) as (context, _):
            await check_in_user(
                context, event_id=event.id, user_id=user.id, proof=gps_proof if index % 3 else code_proof
            )
        if index % 4 != 3:
            await _log_cleanup(state, event, user, photo_variant=index if index < 7 else None)


async def _log_cleanup(state: SeedState, event: Event, author: User, *, photo_variant: int | None) -> None:
    random = state.random
    elapsed_time = min(event.ends_at, state.now) - event.starts_at
    logged_at = event.starts_at + elapsed_time * random.uniform(0.6, 0.95)
    async with state.open_user_context(author, logged_at) as (context, user):
        photo_urls = []
        if photo_variant is not None:
            photo_urls.append(
                await upload_demo_photo(context, user=user, scene=PhotoScene.CLEANED, variant=photo_variant)
            )
        bags = random.randint(1, 4)
        body = ContributionCreate(
            id=uuid4(),
            campaign_id=event.campaign_id,
            kind=ContributionKind.PIN,
            lat=event.lat + random.uniform(-1, 1) * MAX_POSITION_OFFSET_DEGREES,
            lng=event.lng + random.uniform(-1, 1) * MAX_POSITION_OFFSET_DEGREES,
            bags=bags,
            pounds=Decimal(bags * random.randint(4, 9)),
            photo_urls=photo_urls,
        )
        await create_contribution(context, user=user, body=body)
