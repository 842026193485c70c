"""Publishes change messages to the sockets of every API process, through Redis.

A message carries no content: it tells a device what to refetch, and the HTTP API decides what
that device may see.
"""

from enum import StrEnum, auto
from functools import partial
from uuid import UUID

from redis.asyncio import Redis

from stoopsweep.core.context import Context
from stoopsweep.core.schemas import ApiModel
from stoopsweep.core.settings import Settings

# The payload that closes the sockets of an auth session. It is never sent to a device.
REVOCATION_PAYLOAD = "revoked"


class LiveMessageKind(StrEnum):
    READY = auto()
    CONTRIBUTION = auto()
    REPORT = auto()
    EVENT = auto()
    PRESENCE = auto()
    NOTIFICATION = auto()
    REDEMPTION = auto()


class LiveMessage(ApiModel):
    kind: LiveMessageKind
    id: UUID | None = None
    lat: float | None = None
    lng: float | None = None


def get_live_channel(settings: Settings) -> str:
    return f"{settings.redis_namespace}:live"


async def publish_to_redis(redis: Redis, settings: Settings, *, topic_id: UUID, message: LiveMessage) -> None:
    await redis.publish(get_live_channel(settings), f"{topic_id} {message.model_dump_json()}")


def publish_live_message(context: Context, *, topic_id: UUID, message: LiveMessage) -> None:
    """After the commit, send `message` to the subscribers of `topic_id`: a campaign's or a user's id."""
    context.run_after_commit(
        partial(publish_to_redis, context.runtime.redis, context.settings, topic_id=topic_id, message=message)
    )


def publish_revocation(context: Context, *, session_id: UUID) -> None:
    """After the commit, close the sockets that were opened with the token of `session_id`."""
    channel = get_live_channel(context.settings)
    context.run_after_commit(
        partial(context.runtime.redis.publish, channel, f"{session_id} {REVOCATION_PAYLOAD}")
    )
