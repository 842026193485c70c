"""Responses while PostgreSQL or Redis cannot serve a request."""

import socket
from dataclasses import replace

import pytest
from sqlalchemy import text
from sqlalchemy.ext.asyncio import create_async_engine

from stoopsweep.campaigns import service as campaign_service
from stoopsweep.core import runtime as runtime_module
from tests.activity.steps import fetch_feed_values
from tests.contributions.factories import log_contribution
from tests.events.steps import post_code_check_in
from tests.support.responses import get_status_and_code


@pytest.fixture
async def unresponsive_redis(app, runtime, monkeypatch):
    """Connect the application to a socket that accepts connections and never answers."""
    monkeypatch.setattr(runtime_module, "REDIS_TIMEOUT_SECONDS", 0.05)
    with socket.create_server(("127.0.0.1", 0)) as listener:
        redis_url = f"redis://127.0.0.1:{listener.getsockname()[1]}/0"
        settings = runtime.settings.model_copy(update={"redis_url": redis_url})
        app.state.runtime = runtime_module.create_runtime(settings, runtime.adapters)
        yield
        await app.state.runtime.close_connections()


@pytest.mark.usefixtures("unresponsive_redis")
async def test_cleanup_reaches_the_feed_without_redis(client, other_client, campaign):
    await log_contribution(client, campaign, bags=3)

    assert await fetch_feed_values(other_client, "bags") == [3]


@pytest.mark.usefixtures("unresponsive_redis")
async def test_rate_limited_request_is_unavailable_without_redis(client, live_event):
    response = await post_code_check_in(client, live_event.id)

    assert get_status_and_code(response) == (503, "service_unavailable")


@pytest.mark.parametrize("condition", ["deadlock_detected", "too_many_connections", "cannot_connect_now"])
async def test_transient_database_error_is_unavailable(client, monkeypatch, condition):
    async def raise_condition(context):
        await context.session.execute(text(f"DO $$ BEGIN RAISE {condition}; END $$"))

    monkeypatch.setattr(campaign_service, "list_active_campaigns", raise_condition)

    assert get_status_and_code(await client.get("/campaigns")) == (503, "service_unavailable")


async def test_exhausted_connection_pool_is_unavailable(app, runtime, client):
    engine = create_async_engine(runtime.engine.url, pool_size=1, max_overflow=0, pool_timeout=0.01)
    app.state.runtime = replace(runtime, engine=engine)

    async with engine.connect():
        response = await client.get("/me")
    await engine.dispose()

    assert get_status_and_code(response) == (503, "service_unavailable")
