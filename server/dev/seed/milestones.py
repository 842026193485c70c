from dev.logins import DEMO_LOGINS
from dev.seed.state import SeedState
from stoopsweep.milestones.service import claim_celebrations


async def seed_celebrations(state: SeedState) -> None:
    """Mark the milestones that the test logins reached in the seeded history as celebrated."""
    for login in DEMO_LOGINS:
        async with state.open_user_context(state.get_login_user(login), state.now) as (context, user):
            await claim_celebrations(context, user_id=user.id, campaign_id=state.campaign.id)
