from contextlib import suppress
from uuid import uuid4

import pytest
from websockets.exceptions import ConnectionClosedError

from stoopsweep.core.context import open_context
from stoopsweep.core.live_messages import LiveMessage, publish_live_message
from tests.live.steps import publish_message
from tests.support.sockets import receive_message


async def test_socket_receives_campaign_message(subscribe_client, client, runtime, campaign):
    websocket = await subscribe_client(client)

    await publish_message(runtime, campaign.id, kind="report", lat=40.67, lng=-73.98)

    assert await receive_message(websocket) == {"kind": "report", "id": None, "lat": 40.67, "lng": -73.98}


async def test_socket_receives_only_its_own_topics(subscribe_client, client, runtime):
    websocket = await subscribe_client(client)

    await publish_message(runtime, uuid4(), kind="report")
    await publish_message(runtime, client.user.id, kind="notification")

    assert (await receive_message(websocket))["kind"] == "notification"


async def test_rolled_back_transaction_publishes_nothing(subscribe_client, client, runtime, campaign):
    websocket = await subscribe_client(client)

    with suppress(RuntimeError):
        async with open_context(runtime) as context:
            publish_live_message(context, topic_id=campaign.id, message=LiveMessage(kind="report"))
            raise RuntimeError
    await publish_message(runtime, campaign.id, kind="event")

    assert (await receive_message(websocket))["kind"] == "event"


async def test_socket_with_invalid_token_is_closed(open_socket, campaign):
    websocket = await open_socket(token="invalid", campaign_id=campaign.id)

    with pytest.raises(ConnectionClosedError, match="1008"):
        await receive_message(websocket)


async def test_socket_cannot_subscribe_to_another_user(open_socket, client, other_client):
    websocket = await open_socket(token=client.token, campaign_id=other_client.user.id)

    with pytest.raises(ConnectionClosedError, match="1008"):
        await receive_message(websocket)


async def test_socket_with_binary_subscription_is_closed(open_socket, client, campaign):
    websocket = await open_socket(token=client.token, campaign_id=campaign.id, is_text_frame=False)

    await websocket.wait_closed()

    assert websocket.close_code == 1008
