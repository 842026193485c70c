"""Fixtures for HTTP clients and their users."""

import pytest
from httpx import ASGITransport, AsyncClient

from stoopsweep.auth.sessions import issue_token
from stoopsweep.core.context import open_context
from tests.campaigns.factories import create_campaign
from tests.users.factories import create_user


class ApiClient(AsyncClient):
    def __init__(self, app, *, user=None, token=None):
        headers = {"Authorization": f"Bearer {token}"} if token else {}
        super().__init__(transport=ASGITransport(app), base_url="http://api", headers=headers)
        self.user = user
        self.token = token


async def sign_in_device(app, user):
    """Return a client with a new token of `user`."""
    async with open_context(app.state.runtime) as context:
        token = await issue_token(context, user=user)
    return ApiClient(app, user=user, token=token)


@pytest.fixture
async def campaign(runtime):
    return await create_campaign(runtime)


@pytest.fixture
def anonymous_client(app):
    return ApiClient(app)


@pytest.fixture
def create_client(app, runtime, campaign):
    """Return a function that creates a user in `campaign` and a client signed in as that user."""

    async def create_signed_in_client(**user_values):
        user = await create_user(runtime, **{"active_campaign_id": campaign.id, **user_values})
        return await sign_in_device(app, user)

    return create_signed_in_client


@pytest.fixture
async def client(create_client):
    return await create_client(display_name="Ada")


@pytest.fixture
async def other_client(create_client):
    return await create_client(display_name="Ben")
