from collections.abc import Callable, Mapping

from kombu.utils import json

from stoopsweep.core.runtime import Runtime
from stoopsweep.core.worker import run_job
from stoopsweep.jobs import JOB_INTERVALS


class InlineJobQueue:
    """Runs each job at once in the calling process, for seed data and tests."""

    def __init__(self, get_runtime: Callable[[], Runtime]) -> None:
        self._get_runtime = get_runtime
        self._jobs_by_name = {job.__name__: job for job in JOB_INTERVALS}

    async def enqueue_job(self, job_name: str, arguments: Mapping[str, object]) -> None:
        # The round trip gives the job the same argument types as the broker does.
        decoded_arguments = json.loads(json.dumps(arguments))
        await run_job(self._get_runtime(), self._jobs_by_name[job_name], decoded_arguments)
