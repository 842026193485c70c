import asyncio
from collections.abc import Mapping

import structlog
from celery import Celery
from kombu.exceptions import OperationalError

BROKER_TIMEOUT_SECONDS = 2
# Name of both the log field and the message header that carries it to the worker.
REQUEST_ID_KEY = "request_id"


def create_celery_app(*, redis_url: str, redis_namespace: str) -> Celery:
    celery_app = Celery("stoopsweep", broker=redis_url)
    celery_app.conf.update(
        broker_transport_options={"global_keyprefix": f"{redis_namespace}:"},
        broker_connection_max_retries=None,
        task_acks_late=True,
        task_ignore_result=True,
        task_reject_on_worker_lost=True,
        worker_enable_remote_control=False,
    )
    return celery_app


class CeleryJobQueue:
    def __init__(self, *, redis_url: str, redis_namespace: str) -> None:
        self._celery_app = create_celery_app(redis_url=redis_url, redis_namespace=redis_namespace)
        # A request must not wait for an unreachable broker.
        self._celery_app.conf.broker_transport_options.update(
            max_retries=0,
            socket_timeout=BROKER_TIMEOUT_SECONDS,
            socket_connect_timeout=BROKER_TIMEOUT_SECONDS,
        )

    async def enqueue_job(self, job_name: str, arguments: Mapping[str, object]) -> None:
        headers = {REQUEST_ID_KEY: structlog.contextvars.get_contextvars().get(REQUEST_ID_KEY)}
        try:
            # kwargsrepr keeps sign-in codes and addresses out of the worker's log.
            await asyncio.to_thread(
                self._celery_app.send_task,
                job_name,
                kwargs=dict(arguments),
                kwargsrepr="{...}",
                headers=headers,
                retry=False,
            )
        except OperationalError as error:
            raise ConnectionError(f"Broker is unreachable; job {job_name} was not enqueued") from error
