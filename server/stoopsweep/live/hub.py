"""Distributes the messages of one Redis subscription to this process's sockets."""

import asyncio
from collections import defaultdict
from collections.abc import Iterator, Set
from contextlib import contextmanager, suppress
from uuid import UUID

import structlog
from redis import RedisError
from redis.asyncio import Redis

from stoopsweep.core.live_messages import REVOCATION_PAYLOAD

logger = structlog.get_logger()

MAX_QUEUED_MESSAGES = 100
READ_TIMEOUT_SECONDS = 30
RECONNECT_DELAY_SECONDS = 1

# The frames to send to one socket. None closes the socket.
MessageQueue = asyncio.Queue[str | None]


class LiveHub:
    def __init__(self, redis: Redis, channel: str) -> None:
        self._redis = redis
        self._channel = channel
        self._queues_by_topic: defaultdict[UUID, set[MessageQueue]] = defaultdict(set)
        self._session_id_by_queue: dict[MessageQueue, UUID] = {}

    @contextmanager
    def subscribe_to_topics(self, topic_ids: Set[UUID], *, session_id: UUID) -> Iterator[MessageQueue]:
        queue = MessageQueue(MAX_QUEUED_MESSAGES)
        self._session_id_by_queue[queue] = session_id
        for topic_id in topic_ids:
            self._queues_by_topic[topic_id].add(queue)
        try:
            yield queue
        finally:
            del self._session_id_by_queue[queue]
            for topic_id in topic_ids:
                self._queues_by_topic[topic_id].remove(queue)
                if not self._queues_by_topic[topic_id]:
                    del self._queues_by_topic[topic_id]

    def get_session_ids(self) -> set[UUID]:
        return set(self._session_id_by_queue.values())

    def close_sockets(self, session_ids: Set[UUID]) -> None:
        """Close the sockets of `session_ids`, discarding their unsent messages."""
        for queue, session_id in self._session_id_by_queue.items():
            if session_id in session_ids:
                while not queue.empty():
                    queue.get_nowait()
                queue.put_nowait(None)

    async def relay_messages(self) -> None:
        """Run until cancelled, resubscribing whenever the Redis connection is lost."""
        while True:
            try:
                await self._read_channel()
            except RedisError as error:
                logger.warning("live_subscription_lost", error=str(error))
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _read_channel(self) -> None:
        async with self._redis.pubsub() as subscription:
            await subscription.subscribe(self._channel)
            while True:
                redis_message = await subscription.get_message(timeout=READ_TIMEOUT_SECONDS)
                if redis_message is None:
                    # A write reveals a connection that was dropped without notice.
                    await subscription.ping()
                elif redis_message["type"] == "message":
                    topic_id, _, payload = redis_message["data"].decode().partition(" ")
                    if payload == REVOCATION_PAYLOAD:
                        self.close_sockets({UUID(topic_id)})
                    else:
                        self._dispatch_message(UUID(topic_id), payload)

    def _dispatch_message(self, topic_id: UUID, payload: str) -> None:
        for queue in self._queues_by_topic.get(topic_id, ()):
            # A slow socket loses the message; its device catches up at the next poll.
            with suppress(asyncio.QueueFull):
                queue.put_nowait(payload)
