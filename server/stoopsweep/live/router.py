import asyncio
from contextlib import suppress
from uuid import UUID

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError

from stoopsweep.auth.sessions import authenticate_token, get_session_id
from stoopsweep.campaigns.service import get_campaign
from stoopsweep.core.context import open_context
from stoopsweep.core.errors import ApiError
from stoopsweep.core.live_messages import LiveMessage, LiveMessageKind
from stoopsweep.live.hub import LiveHub, MessageQueue
from stoopsweep.live.schemas import LiveSubscription

SUBSCRIPTION_TIMEOUT_SECONDS = 10

router = APIRouter()


@router.websocket("/live")
async def stream_live_messages(websocket: WebSocket) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            session_id, topic_ids = await _receive_subscription(websocket)
        except (ApiError, TimeoutError, ValidationError):
            await websocket.close(status.WS_1008_POLICY_VIOLATION)
            return
        hub: LiveHub = websocket.app.state.live_hub
        with hub.subscribe_to_topics(topic_ids, session_id=session_id) as queue:
            queue.put_nowait(LiveMessage(kind=LiveMessageKind.READY).model_dump_json())
            sender_task = asyncio.create_task(_send_queued_messages(websocket, queue))
            try:
                await _wait_for_disconnect(websocket)
            finally:
                sender_task.cancel()


async def _receive_subscription(websocket: WebSocket) -> tuple[UUID, set[UUID]]:
    """Authenticate the first frame, and return its auth session id and topic ids."""
    async with asyncio.timeout(SUBSCRIPTION_TIMEOUT_SECONDS):
        frame = await websocket.receive()
    if frame["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    subscription = LiveSubscription.model_validate_json(frame.get("text") or "")
    async with open_context(websocket.app.state.runtime) as context:
        user = await authenticate_token(context, token=subscription.token)
        campaign = await get_campaign(context, campaign_id=subscription.campaign_id)
    return get_session_id(context, token=subscription.token), {user.id, campaign.id}


async def _send_queued_messages(websocket: WebSocket, queue: MessageQueue) -> None:
    with suppress(WebSocketDisconnect):
        while (payload := await queue.get()) is not None:
            await websocket.send_text(payload)
        await websocket.close(status.WS_1008_POLICY_VIOLATION)


async def _wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
