"""Walked routes in Park Slope, the first two by the volunteer login."""

from datetime import datetime, timedelta
from uuid import uuid4

from dev.logins import DEMO_LOGINS, VOLUNTEER_LOGIN
from dev.seed.photos import PhotoScene, upload_demo_photo
from dev.seed.state import SeedState
from dev.seed.street_grid import get_grid_position
from stoopsweep.contributions.models import ContributionKind
from stoopsweep.contributions.routes.schemas import RouteFix
from stoopsweep.contributions.schemas import ContributionCreate
from stoopsweep.contributions.service import create_contribution

TIME_BETWEEN_CORNERS = timedelta(minutes=6)
# The age in hours, and the corners as (avenue, street).
WALKS = [
    (26, [(5, 7), (6, 7), (6, 9), (7, 9), (7, 12)]),
    (220, [(6, 1), (8, 1), (8, 5), (6, 5), (6, 1)]),
    (3, [(5, -2), (5, 1), (7, 1), (7, 2)]),
    (250, [(5, 10), (7, 10), (7, 12), (5, 12)]),
    (410, [(5, 2), (4, 2), (4, 8), (5, 8)]),
]


async def seed_routes(state: SeedState) -> None:
    authors = [state.get_login_user(VOLUNTEER_LOGIN)] * 2 + state.users[len(DEMO_LOGINS) :]
    for index, (age_hours, corners) in enumerate(WALKS):
        end_time = state.now - timedelta(hours=age_hours)
        async with state.open_user_context(authors[index], end_time) as (context, user):
            photo_url = await upload_demo_photo(context, user=user, scene=PhotoScene.CLEANED, variant=index)
            body = ContributionCreate(
                id=uuid4(),
                campaign_id=state.campaign.id,
                kind=ContributionKind.ROUTE,
                route=[_build_fixes(corners, end_time)],
                bags=1 + index % 3,
                photo_urls=[photo_url],
            )
            await create_contribution(context, user=user, body=body)


def _build_fixes(corners: list[tuple[int, int]], end_time: datetime) -> list[RouteFix]:
    fixes = []
    for index, corner in enumerate(corners):
        lat, lng = get_grid_position(*corner)
        time = end_time - TIME_BETWEEN_CORNERS * (len(corners) - index)
        fixes.append(RouteFix(lat=lat, lng=lng, t=round(time.timestamp() * 1000)))
    return fixes
