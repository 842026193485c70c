"""Production worker and scheduler: `celery --app stoopsweep.worker worker --beat`."""

from stoopsweep.core.job_logs import configure_job_logging
from stoopsweep.core.runtime import create_runtime
from stoopsweep.core.settings import load_settings
from stoopsweep.core.worker import create_worker
from stoopsweep.jobs import JOB_INTERVALS
from stoopsweep.production import ProductionSettings, create_production_adapters

settings = load_settings(ProductionSettings)
configure_job_logging(settings.log_level)
app = create_worker(create_runtime(settings, create_production_adapters(settings)), JOB_INTERVALS)
