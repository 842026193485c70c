"""An organizer, Maya, with an open group and a school group that requires approval."""

from datetime import timedelta

import pytest

from stoopsweep.groups.models import GroupType
from tests.events.factories import create_event
from tests.groups.factories import create_group


@pytest.fixture
async def host_client(create_client):
    return await create_client(display_name="Maya")


@pytest.fixture
async def host_group(runtime, campaign, host_client):
    return await create_group(runtime, campaign, organizer=host_client.user)


@pytest.fixture
async def members_only_group(runtime, campaign, host_client):
    return await create_group(
        runtime,
        campaign,
        organizer=host_client.user,
        name="Eco Club",
        type=GroupType.SCHOOL,
        requires_approval=True,
    )


@pytest.fixture
async def live_event(runtime, host_group):
    """Wednesday, January 13, 10:00 to 12:00 in New York."""
    return await create_event(runtime, host_group)


@pytest.fixture
async def scheduled_event(runtime, host_group, clock):
    """Saturday, January 16, 10:00 to 12:00 in New York."""
    return await create_event(runtime, host_group, starts_at=clock.now + timedelta(days=3))


@pytest.fixture
async def members_only_event(runtime, members_only_group):
    return await create_event(runtime, members_only_group, title="After-school litter walk")
