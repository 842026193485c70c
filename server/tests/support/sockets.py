"""Fixtures for real WebSocket connections to the application."""

import asyncio
import json
import socket
from contextlib import AsyncExitStack

import pytest
import uvicorn
from websockets.asyncio.client import connect

RECEIVE_TIMEOUT_SECONDS = 20


async def receive_message(websocket):
    return json.loads(await asyncio.wait_for(websocket.recv(), RECEIVE_TIMEOUT_SECONDS))


async def wait_for_close_code(websocket):
    await asyncio.wait_for(websocket.wait_closed(), RECEIVE_TIMEOUT_SECONDS)
    return websocket.close_code


@pytest.fixture
def socket_app(app):
    """The application that serves the sockets."""
    return app


@pytest.fixture
async def open_socket(socket_app):
    """Return a function that connects to /live and sends a subscription."""
    server = uvicorn.Server(uvicorn.Config(socket_app, lifespan="off", log_config=None))
    listener = socket.create_server(("127.0.0.1", 0))
    url = f"ws://127.0.0.1:{listener.getsockname()[1]}/live"
    server_task = asyncio.create_task(server.serve([listener]))

    async with AsyncExitStack() as exit_stack:

        async def open_connection(*, token, campaign_id, is_text_frame=True):
            websocket = await exit_stack.enter_async_context(connect(url, proxy=None))
            subscription = json.dumps({"token": token, "campaignId": str(campaign_id)})
            await websocket.send(subscription, text=is_text_frame)
            return websocket

        yield open_connection
    server.should_exit = True
    await server_task


@pytest.fixture
def subscribe_client(open_socket):
    """Return a function that opens a client's socket and consumes its `ready` message."""

    async def open_ready_socket(client):
        websocket = await open_socket(token=client.token, campaign_id=client.user.active_campaign_id)
        await receive_message(websocket)
        return websocket

    return open_ready_socket
