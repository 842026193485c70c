import asyncio

from sqlalchemy import text

from tests.support.database import fetch_scalars

LOCK_WAIT_TIMEOUT_SECONDS = 60
SELECT_BLOCKED_CONNECTIONS = text(
    "SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


async def start_blocked_task(runtime, coroutine):
    """Start `coroutine` and return its task once it waits for a database lock."""
    task = asyncio.create_task(coroutine)
    async with asyncio.timeout(LOCK_WAIT_TIMEOUT_SECONDS):
        while not await fetch_scalars(runtime, SELECT_BLOCKED_CONNECTIONS):
            assert not task.done(), "The task finished without waiting for a lock"
    return task
