"""Checks the services that an API process needs to answer requests."""

import asyncio
import os

import structlog
from redis import RedisError
from sqlalchemy.exc import SQLAlchemyError

from stoopsweep.core.errors import ServiceUnavailableError
from stoopsweep.core.migrations import has_pending_migrations
from stoopsweep.core.runtime import Runtime

logger = structlog.get_logger()

DATABASE_TIMEOUT_SECONDS = 5


async def require_readiness(runtime: Runtime) -> None:
    """Raise ServiceUnavailableError, naming every failed check."""
    results = await asyncio.gather(
        _find_database_failure(runtime), _find_redis_failure(runtime), _find_media_failure(runtime)
    )
    if failures := [failure for failure in results if failure]:
        logger.warning("readiness_check_failed", failures=failures)
        raise ServiceUnavailableError("; ".join(failures))


async def _find_database_failure(runtime: Runtime) -> str | None:
    try:
        async with asyncio.timeout(DATABASE_TIMEOUT_SECONDS), runtime.engine.connect() as connection:
            is_outdated = await connection.run_sync(has_pending_migrations)
    except (OSError, SQLAlchemyError):
        return "PostgreSQL is unreachable"
    return "The database has pending migrations" if is_outdated else None


async def _find_redis_failure(runtime: Runtime) -> str | None:
    try:
        await runtime.redis.ping()
    except RedisError:
        return "Redis is unreachable"
    return None


async def _find_media_failure(runtime: Runtime) -> str | None:
    is_writable = await asyncio.to_thread(os.access, runtime.settings.media_directory, os.W_OK)
    return None if is_writable else "MEDIA_DIRECTORY is missing or read-only"
