"""The connections and adapters that one process shares between its transactions."""

from dataclasses import dataclass
from typing import Any

from limits.aio.storage import RedisStorage
from limits.aio.strategies import MovingWindowRateLimiter
from redis.asyncio import Redis
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff
from sqlalchemy.ext.asyncio import AsyncEngine

from stoopsweep.adapters.interfaces import Adapters
from stoopsweep.core.database import create_database_engine
from stoopsweep.core.settings import Settings

REDIS_TIMEOUT_SECONDS = 2


@dataclass(frozen=True)
class Runtime:
    settings: Settings
    adapters: Adapters
    engine: AsyncEngine
    redis: Redis
    rate_limiter: MovingWindowRateLimiter

    async def close_connections(self) -> None:
        await self.engine.dispose()
        await self.redis.aclose()


def create_redis_client(settings: Settings) -> Redis:
    # One immediate retry replaces a pooled connection that a Redis restart closed.
    return Redis.from_url(
        str(settings.redis_url),
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        retry=Retry(NoBackoff(), retries=1),
    )


def create_runtime(settings: Settings, adapters: Adapters) -> Runtime:
    """Create the runtime. Connections open on first use."""
    redis = create_redis_client(settings)
    # The pool has the timeouts. A request can hold row locks while it waits for the rate limiter.
    storage_options: dict[str, Any] = {"connection_pool": redis.connection_pool}
    rate_limit_storage = RedisStorage(
        f"async+{settings.redis_url}",
        implementation="redispy",
        key_prefix=f"{settings.redis_namespace}:rate-limit",
        **storage_options,
    )
    return Runtime(
        settings=settings,
        adapters=adapters,
        engine=create_database_engine(settings),
        redis=redis,
        rate_limiter=MovingWindowRateLimiter(rate_limit_storage),
    )
