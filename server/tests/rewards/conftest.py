import pytest

from tests.contributions.factories import log_contribution
from tests.rewards.factories import create_offer, create_partner, create_staff_role
from tests.rewards.steps import redeem_offer


@pytest.fixture
async def partner(runtime, campaign):
    return await create_partner(runtime, campaign)


@pytest.fixture
async def offer(runtime, partner):
    """Costs 150 points and has 5 in stock."""
    return await create_offer(runtime, partner)


@pytest.fixture
async def funded_client(client, campaign):
    """Has earned 200 points."""
    await log_contribution(client, campaign, bags=20)
    return client


@pytest.fixture
async def redemption(funded_client, offer):
    return await redeem_offer(funded_client, offer)


@pytest.fixture
async def staff_client(runtime, create_client, partner):
    client = await create_client(display_name="Theo")
    await create_staff_role(runtime, partner, client.user)
    return client
