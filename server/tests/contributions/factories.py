from uuid import UUID, uuid4

from stoopsweep.contributions import service
from stoopsweep.contributions.attribution import attribute_contributions_to_event
from stoopsweep.core.context import open_context
from tests.events.factories import create_check_in
from tests.geo.factories import PARK_SLOPE_POINT


def build_contribution_payload(campaign, **values):
    """Return the request body for 3 bags in Park Slope. `values` are camelCase fields."""
    defaults = {"id": uuid4(), "campaignId": campaign.id, "kind": "pin", **PARK_SLOPE_POINT, "bags": 3}
    return {
        name: str(value) if isinstance(value, UUID) else value for name, value in (defaults | values).items()
    }


async def post_contribution(client, campaign, **values):
    return await client.post("/contributions", json=build_contribution_payload(campaign, **values))


async def log_contribution(client, campaign, **values):
    return (await post_contribution(client, campaign, **values)).raise_for_status().json()


def get_contribution_path(contribution):
    return f"/contributions/{contribution['id']}"


async def hide_contribution(runtime, contribution):
    async with open_context(runtime) as context:
        await service.hide_contribution(context, contribution_id=UUID(contribution["id"]))


async def restore_contribution(runtime, contribution):
    async with open_context(runtime) as context:
        await service.restore_contribution(context, contribution_id=UUID(contribution["id"]))


async def reattribute_contributions(runtime, event, user):
    async with open_context(runtime) as context:
        await attribute_contributions_to_event(context, user_id=user.id, event=event)


async def check_in_user(runtime, event, user):
    rsvp = await create_check_in(runtime, event, user)
    await reattribute_contributions(runtime, event, user)
    return rsvp
