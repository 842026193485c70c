"""Twelve weeks of cleanups in all five boroughs, densest around Park Slope."""

import math
from collections import Counter
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from decimal import Decimal
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.logins import DEMO_LOGINS, ORGANIZER_LOGIN, VOLUNTEER_LOGIN
from dev.seed.photos import PhotoScene, upload_demo_photo
from dev.seed.positions import generate_positions
from dev.seed.state import SeedState
from dev.seed.street_grid import FIFTH_AVENUE_AND_THIRD_STREET, get_grid_position
from stoopsweep.contributions.models import ContributionKind
from stoopsweep.contributions.schemas import ContributionCreate
from stoopsweep.contributions.service import create_contribution
from stoopsweep.core.context import open_context
from stoopsweep.geo.models import Area, AreaKind
from stoopsweep.users.models import User

CLEANUP_COUNT = 400
HISTORY_DURATION = timedelta(weeks=12)
RECENT_DURATION = timedelta(days=6)
RECENT_CLEANUPS_PER_GROUP = 3
# Weights of a volunteer's own neighborhood and of the nearest ones.
NEIGHBORHOOD_WEIGHTS = [10, 3, 2, 2, 1, 1, 1, 1]
PHOTO_SHARE = 0.12
RECENT_PHOTO_SHARE = 0.5
# The map opens on the last seven days of Park Slope. Those cleanups have fixed (avenue, street)
# positions, so that their clusters do not absorb the pins of the reports and events.
DEFAULT_VIEW_CLEANUP_COUNTS = {
    (5, -4): 12,
    (5, 12.5): 7,
    (3, 7): 1,
    (4, 0): 1,
    (4, 12): 1,
    (6, 13): 1,
    (7, -2): 1,
}
DEFAULT_VIEW_GROUP_NAME = "3rd Street Block Club"
DEFAULT_VIEW_RADIUS_DEGREES = 0.012
LAST_WEEK_CLEANUP_COUNT = 15
NOTES = [
    "Cleared the tree pits on the whole block.",
    "Mostly coffee cups by the bus stop.",
    "The storm drain was blocked with leaves and wrappers. It drains again!",
    "Quick sweep before work.",
    "A neighbor saw us and came out with her own broom.",
    "Lots of broken glass by the playground. All gone now.",
    "Bags are at the corner for pickup.",
    "The kids counted 212 bottle caps.",
    "Windy night, busy morning.",
    "The deli gave us free coffee for this one.",
]


@dataclass(frozen=True)
class Volunteer:
    user: User
    group_id: UUID | None
    # The home neighborhood first, then the others by distance.
    neighborhood_ids: list[UUID]


@dataclass(frozen=True)
class DemoCleanup:
    author: Volunteer
    position: tuple[float, float]
    time: datetime


async def seed_cleanups(state: SeedState) -> None:
    async with open_context(state.runtime) as context:
        volunteers = await _load_volunteers(context.session, state)
        authors = state.random.choices(volunteers, _choose_activity_weights(state), k=CLEANUP_COUNT)
        max_ages = [HISTORY_DURATION] * CLEANUP_COUNT
        # Every group, and with it every borough, has cleanups in the map's default period.
        for member in {volunteer.group_id: volunteer for volunteer in volunteers}.values():
            authors += [member] * RECENT_CLEANUPS_PER_GROUP
            max_ages += [RECENT_DURATION] * RECENT_CLEANUPS_PER_GROUP
        area_ids = [
            state.random.choices(author.neighborhood_ids, NEIGHBORHOOD_WEIGHTS)[0] for author in authors
        ]
        positions_by_area = {
            area_id: await generate_positions(context.session, area_id=area_id, count=count)
            for area_id, count in Counter(area_ids).items()
        }
    random_cleanups = [
        DemoCleanup(author, positions_by_area[area_id].pop(), _choose_time(state, max_age=max_age))
        for author, area_id, max_age in zip(authors, area_ids, max_ages, strict=True)
    ]
    cleanups = [cleanup for cleanup in random_cleanups if not _is_in_default_view(state, cleanup)]
    group_id = state.groups[DEFAULT_VIEW_GROUP_NAME].group.id
    members = [volunteer for volunteer in volunteers if volunteer.group_id == group_id]
    cleanups += _build_default_view_cleanups(state, members) + _build_weekly_cleanups(state, members)
    for cleanup in sorted(cleanups, key=lambda cleanup: cleanup.time):
        await _log_cleanup(state, cleanup.author, position=cleanup.position, time=cleanup.time)


def _is_in_default_view(state: SeedState, cleanup: DemoCleanup) -> bool:
    distance_degrees = math.dist(cleanup.position, FIFTH_AVENUE_AND_THIRD_STREET)
    return distance_degrees < DEFAULT_VIEW_RADIUS_DEGREES and state.now - cleanup.time < timedelta(days=8)


def _build_weekly_cleanups(state: SeedState, members: list[Volunteer]) -> list[DemoCleanup]:
    """Return Park Slope's earlier weeks, with counts that rise toward that of the default view."""
    return [
        DemoCleanup(
            state.random.choice(members),
            get_grid_position(state.random.randint(5, 8), state.random.uniform(0, 8)),
            _choose_time(state, max_age=timedelta(weeks=week + 1), min_age=timedelta(weeks=week, days=1)),
        )
        for week in range(1, HISTORY_DURATION.days // 7)
        for _ in range(LAST_WEEK_CLEANUP_COUNT + 1 - week)
    ]


def _build_default_view_cleanups(state: SeedState, members: list[Volunteer]) -> list[DemoCleanup]:
    return [
        DemoCleanup(
            state.random.choice(members),
            get_grid_position(avenue, street + state.random.uniform(-0.5, 0.5)),
            _choose_time(state, max_age=RECENT_DURATION),
        )
        for (avenue, street), cleanup_count in DEFAULT_VIEW_CLEANUP_COUNTS.items()
        for _ in range(cleanup_count)
    ]


async def _load_volunteers(session: AsyncSession, state: SeedState) -> list[Volunteer]:
    """A volunteer cleans around the home area of a group, or around a random neighborhood."""
    area_statement = select(Area).filter_by(campaign_id=state.campaign.id).order_by(Area.name)
    areas_by_id = {area.id: area for area in await session.scalars(area_statement)}
    neighborhoods = [area for area in areas_by_id.values() if area.kind is AreaKind.NEIGHBORHOOD]

    volunteers: list[Volunteer] = []
    for index, user in enumerate(state.users):
        groups = [item.group for item in state.groups.values() if user in (item.organizer, *item.members)]
        # The test logins take their first group; the others the one with the fewest volunteers so far.
        if index >= len(DEMO_LOGINS):
            groups.sort(key=lambda group: sum(volunteer.group_id == group.id for volunteer in volunteers))
        home = areas_by_id[groups[0].home_area_id] if groups else state.random.choice(neighborhoods)
        volunteers.append(
            Volunteer(user, groups[0].id if groups else None, _list_nearest_ids(home, neighborhoods))
        )
    return volunteers


def _list_nearest_ids(home: Area, neighborhoods: list[Area]) -> list[UUID]:
    by_distance = sorted(
        neighborhoods, key=lambda area: math.dist((area.lat, area.lng), (home.lat, home.lng))
    )
    return [area.id for area in by_distance[: len(NEIGHBORHOOD_WEIGHTS)]]


def _choose_activity_weights(state: SeedState) -> list[float]:
    regulars = [state.get_login_user(login) for login in (VOLUNTEER_LOGIN, ORGANIZER_LOGIN)]
    return [3.5 if user in regulars else 0.5 + 3 * state.random.random() ** 2 for user in state.users]


def _choose_time(state: SeedState, *, max_age: timedelta, min_age: timedelta = timedelta()) -> datetime:
    """Return a time whose likelihood grows toward now, in the daytime unless it is within the last day."""
    age = min_age + (max_age - min_age) * math.pow(state.random.random(), 1.3)
    time = (state.now - age).astimezone(ZoneInfo(state.campaign.time_zone))
    if age > timedelta(days=1):
        time = time.replace(hour=state.random.randint(7, 17))
    return time.astimezone(UTC)


async def _log_cleanup(
    state: SeedState, author: Volunteer, *, position: tuple[float, float], time: datetime
) -> None:
    random = state.random
    bags = random.choices([1, 2, 3, 4, 5, 8], [6, 8, 6, 3, 2, 1])[0]
    photo_share = RECENT_PHOTO_SHARE if state.now - time < timedelta(days=3) else PHOTO_SHARE
    async with state.open_user_context(author.user, time) as (context, user):
        photo_urls = []
        if random.random() < photo_share:
            variant = random.randrange(CLEANUP_COUNT)
            photo_urls.append(
                await upload_demo_photo(context, user=user, scene=PhotoScene.CLEANED, variant=variant)
            )
        body = ContributionCreate(
            id=uuid4(),
            campaign_id=state.campaign.id,
            kind=ContributionKind.PIN,
            lat=position[0],
            lng=position[1],
            bags=bags,
            pounds=Decimal(bags * random.randint(30, 90)) / 10 if random.random() < 0.6 else None,
            note=random.choice(NOTES) if random.random() < 0.3 else None,
            photo_urls=photo_urls,
            group_id=author.group_id,
        )
        await create_contribution(context, user=user, body=body)
