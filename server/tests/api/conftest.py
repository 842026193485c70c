import pytest

from tests.api.scenario import create_scenario


@pytest.fixture
async def scenario(runtime, campaign, create_client):
    return await create_scenario(runtime, campaign, create_client)
