"""Runs asynchronous job functions as Celery tasks, each in its own transaction."""

import asyncio
from collections.abc import Awaitable, Callable, Mapping
from contextvars import copy_context
from datetime import timedelta

from celery import Celery

from stoopsweep.adapters.celery_job_queue import create_celery_app
from stoopsweep.core.context import open_context
from stoopsweep.core.runtime import Runtime

MAX_JOB_RETRIES = 8

Job = Callable[..., Awaitable[None]]


async def run_job(runtime: Runtime, job: Job, arguments: Mapping[str, object]) -> None:
    async with open_context(runtime) as context:
        await job(context, **arguments)


def create_worker(runtime: Runtime, job_intervals: Mapping[Job, timedelta | None]) -> Celery:
    settings = runtime.settings
    celery_app = create_celery_app(
        redis_url=str(settings.redis_url), redis_namespace=settings.redis_namespace
    )
    # The event loop and the connections are created on first use, after the worker process forks.
    runner = asyncio.Runner()

    def register_job(job: Job) -> None:
        @celery_app.task(
            name=job.__name__, autoretry_for=(Exception,), retry_backoff=True, max_retries=MAX_JOB_RETRIES
        )
        def run_task(**arguments: object) -> None:
            # The runner's own context would keep the log fields of the first job.
            runner.run(run_job(runtime, job, arguments), context=copy_context())

    for job in job_intervals:
        register_job(job)
    celery_app.conf.beat_schedule = {
        job.__name__: {"task": job.__name__, "schedule": interval}
        for job, interval in job_intervals.items()
        if interval is not None
    }
    return celery_app
