from datetime import timedelta

from dev.seed.state import SeedState
from stoopsweep.activity.presence import report_presence
from stoopsweep.activity.schemas import PresenceReport
from stoopsweep.users.models import LocationShare
from stoopsweep.users.schemas import UserUpdate
from stoopsweep.users.service import update_user

# Park Slope and Fort Greene.
POSITIONS = [(40.6702, -73.9791), (40.6885, -73.9743)]


async def seed_presences(state: SeedState) -> None:
    for volunteer, (lat, lng) in zip(reversed(state.users), POSITIONS, strict=False):
        async with state.open_user_context(volunteer, state.now - timedelta(minutes=1)) as (context, user):
            update_user(user=user, update=UserUpdate(location_share=LocationShare.NEARBY))
            report = PresenceReport(campaign_id=state.campaign.id, lat=lat, lng=lng)
            await report_presence(context, user=user, report=report)
