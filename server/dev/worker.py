"""Development worker: `celery --app dev.worker worker`."""

from dev.environment import load_dev_settings
from dev.senders import create_dev_adapters
from stoopsweep.core.runtime import create_runtime
from stoopsweep.core.worker import create_worker
from stoopsweep.jobs import JOB_INTERVALS

settings = load_dev_settings()
app = create_worker(create_runtime(settings, create_dev_adapters(settings)), JOB_INTERVALS)
