"""Closes the sockets whose token has expired, or whose revocation message Redis did not deliver."""

import asyncio

import structlog
from fastapi import FastAPI

from stoopsweep.auth.sessions import find_invalid_session_ids
from stoopsweep.core.context import open_context
from stoopsweep.core.runtime import Runtime
from stoopsweep.live.hub import LiveHub

logger = structlog.get_logger()

REVALIDATION_INTERVAL_SECONDS = 30
REVALIDATION_TIMEOUT_SECONDS = 30


async def revalidate_sockets_periodically(app: FastAPI) -> None:
    """Run until cancelled. A failed run, as during a database outage, leaves the sockets open."""
    while True:
        await asyncio.sleep(REVALIDATION_INTERVAL_SECONDS)
        try:
            async with asyncio.timeout(REVALIDATION_TIMEOUT_SECONDS):
                await revalidate_sockets(app.state.runtime, app.state.live_hub)
        except Exception:
            logger.exception("socket_revalidation_failed")


async def revalidate_sockets(runtime: Runtime, hub: LiveHub) -> None:
    if session_ids := hub.get_session_ids():
        async with open_context(runtime) as context:
            hub.close_sockets(await find_invalid_session_ids(context, session_ids=session_ids))
