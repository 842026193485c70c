"""Logs each run of a job with the id of the request that enqueued it."""

from typing import Any

import structlog
from celery import Task, signals
from celery.exceptions import Retry

from stoopsweep.adapters.celery_job_queue import REQUEST_ID_KEY
from stoopsweep.core.logs import configure_logging

logger = structlog.get_logger()


def configure_job_logging(level: str) -> None:
    # Celery leaves the root logger alone only if this signal has a receiver.
    signals.setup_logging.connect(lambda **_: configure_logging(level), weak=False)
    signals.worker_ready.connect(_log_worker_start)
    signals.task_prerun.connect(_bind_job_fields)
    signals.task_retry.connect(_log_retry)
    signals.task_failure.connect(_log_failure)
    signals.task_success.connect(_log_success)
    signals.task_postrun.connect(_clear_job_fields)


def _log_worker_start(**_: object) -> None:
    logger.info("worker_started")


def _bind_job_fields(task: "Task[..., Any]", task_id: str, **_: object) -> None:
    """A periodic job has no request, so its task id becomes the request id of the jobs that it enqueues."""
    request_id = (task.request.headers or {}).get(REQUEST_ID_KEY) or task_id
    structlog.contextvars.bind_contextvars(
        request_id=request_id, job=task.name, attempt=task.request.retries + 1
    )


def _log_retry(reason: Retry, **_: object) -> None:
    logger.warning("job_retried", exc_info=reason.exc)


def _log_failure(exception: BaseException, **_: object) -> None:
    logger.error("job_failed", exc_info=exception)


def _log_success(**_: object) -> None:
    logger.info("job_finished")


def _clear_job_fields(**_: object) -> None:
    structlog.contextvars.clear_contextvars()
