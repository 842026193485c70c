"""Production API: `uvicorn stoopsweep.main:app`."""

import structlog

from stoopsweep.app import create_app
from stoopsweep.core.logs import configure_logging
from stoopsweep.core.request_logs import RequestLogMiddleware
from stoopsweep.core.settings import load_settings
from stoopsweep.production import ProductionSettings, create_production_adapters

settings = load_settings(ProductionSettings)
configure_logging(settings.log_level)
app = RequestLogMiddleware(create_app(settings, create_production_adapters(settings)))
structlog.get_logger().info("api_started", sms_enabled=settings.sms_gateway_url is not None)
