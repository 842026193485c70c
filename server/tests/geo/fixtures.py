import pytest

from tests.geo.factories import create_areas


@pytest.fixture
async def areas(runtime, campaign):
    return await create_areas(runtime, campaign)
