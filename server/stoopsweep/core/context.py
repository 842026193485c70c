"""One database transaction with its clock reading and its after-commit effects."""

from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from datetime import datetime
from functools import partial
from typing import Annotated, Concatenate, ParamSpec

import structlog
from fastapi import Depends, Request
from redis import RedisError
from sqlalchemy.ext.asyncio import AsyncSession

from stoopsweep.adapters.interfaces import Adapters
from stoopsweep.core.runtime import Runtime
from stoopsweep.core.settings import Settings

logger = structlog.get_logger()

JobParameters = ParamSpec("JobParameters")


@dataclass(frozen=True)
class Context:
    """The first argument of every service function and job."""

    runtime: Runtime
    session: AsyncSession
    now: datetime
    after_commit_callbacks: list[Callable[[], Awaitable[object]]] = field(default_factory=list)

    @property
    def settings(self) -> Settings:
        return self.runtime.settings

    @property
    def adapters(self) -> Adapters:
        return self.runtime.adapters

    def run_after_commit(self, callback: Callable[[], Awaitable[object]]) -> None:
        self.after_commit_callbacks.append(callback)

    def enqueue_job(
        self,
        job: Callable[Concatenate["Context", JobParameters], Awaitable[None]],
        *_: JobParameters.args,
        **arguments: JobParameters.kwargs,
    ) -> None:
        """Run `job` on the worker after the commit. `arguments` must be JSON-serializable keywords."""
        self.run_after_commit(partial(self.adapters.job_queue.enqueue_job, job.__name__, arguments))


@asynccontextmanager
async def open_context(runtime: Runtime) -> AsyncIterator[Context]:
    """Commit when the block ends and then run the after-commit callbacks; roll back when it raises."""
    async with AsyncSession(runtime.engine, expire_on_commit=False) as session:
        context = Context(runtime=runtime, session=session, now=runtime.adapters.clock.get_current_time())
        yield context
        await session.commit()
    for callback in context.after_commit_callbacks:
        try:
            await callback()
        except (RedisError, ConnectionError) as error:
            # The transaction is committed, so the caller must still receive its result.
            logger.warning("after_commit_callback_failed", error=str(error))


async def open_request_context(request: Request) -> AsyncIterator[Context]:
    async with open_context(request.app.state.runtime) as context:
        yield context


# The function scope commits before the response is sent, so a failed commit is never a 200.
RequestContext = Annotated[Context, Depends(open_request_context, scope="function")]
