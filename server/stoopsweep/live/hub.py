"""Distributes the messages of one Redis subscription to this process's sockets."""

import asyncio
from collections import defaultdict
from collections.abc import Iterator, Set
from contextlib import contextmanager, suppress
from uuid import UUID

import structlog
from redis import RedisError
from redis.asyncio import Redis

logger = structlog.get_logger()

MAX_QUEUED_MESSAGES = 100
READ_TIMEOUT_SECONDS = 30
RECONNECT_DELAY_SECONDS = 1


class LiveHub:
    def __init__(self, redis: Redis, channel: str) -> None:
        self._redis = redis
        self._channel = channel
        self._queues_by_topic: defaultdict[UUID, set[asyncio.Queue[str]]] = defaultdict(set)

    @contextmanager
    def subscribe_to_topics(self, topic_ids: Set[UUID]) -> Iterator[asyncio.Queue[str]]:
        queue: asyncio.Queue[str] = asyncio.Queue(MAX_QUEUED_MESSAGES)
        for topic_id in topic_ids:
            self._queues_by_topic[topic_id].add(queue)
        try:
            yield queue
        finally:
            for topic_id in topic_ids:
                self._queues_by_topic[topic_id].remove(queue)
                if not self._queues_by_topic[topic_id]:
                    del self._queues_by_topic[topic_id]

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
                    self._dispatch_message(UUID(topic_id), payload)

    def _dispatch_message(self, topic_id: UUID, payload: str) -> None:
        for queue in self._queues_by_topic.get(topic_id, ()):
            # A slow socket loses the message; its device catches up at the next poll.
            with suppress(asyncio.QueueFull):
                queue.put_nowait(payload)
