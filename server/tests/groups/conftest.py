import pytest

from stoopsweep.groups.models import GroupType
from tests.groups.factories import create_group


@pytest.fixture
async def open_group(runtime, campaign, client):
    """Organized by `client`."""
    return await create_group(runtime, campaign, organizer=client.user, creator_id=client.user.id)


@pytest.fixture
async def school_group(runtime, campaign, client):
    """Organized by `client`; requires approval."""
    return await create_group(
        runtime,
        campaign,
        organizer=client.user,
        name="Eco Club",
        type=GroupType.SCHOOL,
        requires_approval=True,
    )
