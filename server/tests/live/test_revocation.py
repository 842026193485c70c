"""A socket closes when its token stops being valid."""

import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import event

from stoopsweep.app import create_app
from stoopsweep.core.live_messages import get_live_channel
from stoopsweep.live import revalidation
from stoopsweep.live.hub import MAX_QUEUED_MESSAGES
from tests.live.steps import publish_message
from tests.support.clients import sign_in_device
from tests.support.fakes import raise_connection_error
from tests.support.sockets import RECEIVE_TIMEOUT_SECONDS, receive_message, wait_for_close_code


@pytest.fixture
def revalidation_interval_seconds():
    """By default only a Redis message can close a socket during a test."""
    return 3600


@pytest.fixture
async def socket_app(runtime, monkeypatch, revalidation_interval_seconds):
    """A second API instance. Only PostgreSQL and Redis connect it to the one that serves the requests."""
    monkeypatch.setattr(revalidation, "REVALIDATION_INTERVAL_SECONDS", revalidation_interval_seconds)
    second_app = create_app(runtime.settings, runtime.adapters)
    async with second_app.router.lifespan_context(second_app):
        await wait_for_subscriber_count(runtime, 2)
        yield second_app


async def wait_for_subscriber_count(runtime, expected_count):
    async with asyncio.timeout(RECEIVE_TIMEOUT_SECONDS):
        subscriber_count = 0
        while subscriber_count != expected_count:
            [(_, subscriber_count)] = await runtime.redis.pubsub_numsub(get_live_channel(runtime.settings))


async def test_sign_out_closes_socket(subscribe_client, client):
    websocket = await subscribe_client(client)

    await client.post("/auth/sign-out")

    assert await wait_for_close_code(websocket) == 1008


async def test_sign_out_leaves_socket_of_second_device_open(subscribe_client, client, app, runtime):
    websocket = await subscribe_client(await sign_in_device(app, client.user))

    await client.post("/auth/sign-out")
    await publish_message(runtime, client.user.id, kind="notification")

    assert (await receive_message(websocket))["kind"] == "notification"


async def test_account_deletion_closes_sockets_of_every_device(subscribe_client, client, app):
    websockets = [
        await subscribe_client(device) for device in (client, await sign_in_device(app, client.user))
    ]

    await client.delete("/me")

    assert [await wait_for_close_code(websocket) for websocket in websockets] == [1008, 1008]


async def test_suspension_closes_socket(subscribe_client, client, run_command):
    websocket = await subscribe_client(client)

    await run_command("suspend", client.user.id)

    assert await wait_for_close_code(websocket) == 1008


@pytest.mark.parametrize("revalidation_interval_seconds", [0.05])
async def test_revalidation_closes_socket_after_lost_redis_message(
    subscribe_client, client, runtime, monkeypatch
):
    websocket = await subscribe_client(client)
    monkeypatch.setattr(runtime.redis, "publish", raise_connection_error)

    await client.post("/auth/sign-out")

    assert await wait_for_close_code(websocket) == 1008


@pytest.mark.parametrize("revalidation_interval_seconds", [0.05])
async def test_revalidation_closes_socket_of_expired_token(subscribe_client, client, clock):
    websocket = await subscribe_client(client)

    clock.advance_time(days=90)

    assert await wait_for_close_code(websocket) == 1008


@pytest.mark.parametrize("revalidation_interval_seconds", [0.05])
async def test_revalidation_resumes_after_database_error(subscribe_client, client, clock, monkeypatch):
    websocket = await subscribe_client(client)
    query_failure = asyncio.Event()

    async def fail_query(*_, **__):
        query_failure.set()
        raise ConnectionError

    with monkeypatch.context() as outage:
        outage.setattr(revalidation, "find_invalid_session_ids", fail_query)
        await asyncio.wait_for(query_failure.wait(), RECEIVE_TIMEOUT_SECONDS)
    clock.advance_time(days=90)

    assert await wait_for_close_code(websocket) == 1008


async def test_revalidation_leaves_socket_of_valid_token_open(
    subscribe_client, client, socket_app, runtime, clock
):
    websocket = await subscribe_client(client)
    clock.advance_time(days=89)

    await revalidation.revalidate_sockets(runtime, socket_app.state.live_hub)
    await publish_message(runtime, client.user.id, kind="notification")

    assert (await receive_message(websocket))["kind"] == "notification"


async def test_revalidation_uses_one_query_for_all_sockets(subscribe_client, create_client, socket_app):
    for _ in range(3):
        await subscribe_client(await create_client())
    socket_runtime, executions = socket_app.state.runtime, []
    event.listen(
        socket_runtime.engine.sync_engine,
        "before_cursor_execute",
        lambda *arguments: executions.append(arguments),
    )

    await revalidation.revalidate_sockets(socket_runtime, socket_app.state.live_hub)

    assert len(executions) == 1


def test_close_sockets_discards_full_queue(app):
    hub, session_id = app.state.live_hub, uuid4()
    with hub.subscribe_to_topics({uuid4()}, session_id=session_id) as queue:
        for _ in range(MAX_QUEUED_MESSAGES):
            queue.put_nowait("{}")

        hub.close_sockets({session_id})

        assert queue.get_nowait() is None
