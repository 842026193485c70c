from dataclasses import dataclass
from datetime import timedelta
from uuid import uuid4

from sqlalchemy import select

from dev.logins import DEMO_LOGINS, ORGANIZER_LOGIN, VOLUNTEER_LOGIN, DemoLogin
from dev.seed.state import SeedGroup, SeedState
from stoopsweep.geo.models import Area, AreaKind
from stoopsweep.groups.joining import approve_join_request, join_group
from stoopsweep.groups.models import Group, GroupType
from stoopsweep.groups.schemas import GroupCreate
from stoopsweep.groups.service import create_group
from stoopsweep.users.models import User

GROUP_AGE = timedelta(weeks=13)


@dataclass(frozen=True)
class DemoGroup:
    name: str
    type: GroupType
    # A part of the home neighborhood's name.
    area_name: str
    description: str
    # Members other than the organizer and `member_login`.
    neighbor_count: int
    organizer_login: DemoLogin | None = None
    member_login: DemoLogin | None = None
    pending_request_count: int = 0


DEMO_GROUPS = [
    DemoGroup(
        "3rd Street Block Club",
        GroupType.BLOCK,
        "Park Slope",
        "Neighbors between 4th and 7th Avenues. We bring the bags and the bagels.",
        neighbor_count=20,
        organizer_login=ORGANIZER_LOGIN,
        member_login=VOLUNTEER_LOGIN,
    ),
    DemoGroup("Canal Keepers", GroupType.ORG, "Gowanus", "We catch litter before the canal does.", 12),
    DemoGroup(
        "Eco Club",
        GroupType.SCHOOL,
        "Park Slope",
        "Students earning service hours, one litter walk at a time.",
        neighbor_count=7,
        organizer_login=ORGANIZER_LOGIN,
        pending_request_count=3,
    ),
    DemoGroup(
        "Park Regulars",
        GroupType.OTHER,
        "Windsor Terrace",
        "Runners, birders and dog walkers who pick up as they go.",
        neighbor_count=8,
        member_login=VOLUNTEER_LOGIN,
    ),
    DemoGroup("Vanderbilt Avenue Sweepers", GroupType.BLOCK, "Prospect Heights", "Sunday mornings.", 4),
    DemoGroup("Jardín Limpio", GroupType.ORG, "Sunset Park", "Vecinos cuidando el barrio.", 4),
    DemoGroup("Stoop Troop", GroupType.BLOCK, "Bedford-Stuyvesant", "Every stoop sweeps its share.", 3),
    DemoGroup("Village Tidy Society", GroupType.OTHER, "West Village", "Small streets, big bags.", 3),
    DemoGroup("Astoria Litter League", GroupType.ORG, "Astoria", "From Ditmars to the river.", 3),
    DemoGroup("Mott Haven Green Team", GroupType.SCHOOL, "Mott Haven", "Students, families and staff.", 2),
    DemoGroup("North Shore Crew", GroupType.OTHER, "St. George", "We meet by the ferry.", 2),
]


async def seed_groups(state: SeedState) -> None:
    neighbors = state.users[len(DEMO_LOGINS) :]
    for definition in DEMO_GROUPS:
        candidates = state.random.sample(neighbors, len(neighbors))
        organizer_login, member_login = definition.organizer_login, definition.member_login
        organizer = state.get_login_user(organizer_login) if organizer_login else candidates.pop()
        members = [candidates.pop() for _ in range(definition.neighbor_count)]
        if member_login:
            members.append(state.get_login_user(member_login))

        group = await _create_demo_group(state, definition, organizer, members)
        state.groups[group.name] = SeedGroup(group=group, organizer=organizer, members=[organizer, *members])
        for index in range(definition.pending_request_count, 0, -1):
            request_time = state.now - index * timedelta(minutes=50)
            async with state.open_user_context(candidates.pop(), request_time) as (context, user):
                await join_group(context, user=user, group_id=group.id)


async def _create_demo_group(
    state: SeedState, definition: DemoGroup, organizer: User, members: list[User]
) -> Group:
    async with state.open_user_context(organizer, state.now - GROUP_AGE) as (context, _):
        home_area_ids = await context.session.scalars(
            select(Area.id)
            .filter_by(campaign_id=state.campaign.id, kind=AreaKind.NEIGHBORHOOD)
            .where(Area.name.contains(definition.area_name))
            .order_by(Area.name)
            .limit(1)
        )
        body = GroupCreate(
            id=uuid4(),
            campaign_id=state.campaign.id,
            name=definition.name,
            type=definition.type,
            home_area_id=home_area_ids.one(),
            description=definition.description,
        )
        group = await create_group(context, user_id=organizer.id, body=body)
        for member in members:
            await join_group(context, user=member, group_id=group.id)
            if group.requires_approval:
                await approve_join_request(
                    context, organizer_id=organizer.id, group_id=group.id, user_id=member.id
                )
    return group
