"""Production API: `uvicorn stoopsweep.main:app`."""

from stoopsweep.app import create_app
from stoopsweep.core.settings import load_settings
from stoopsweep.production import ProductionSettings, create_production_adapters

settings = load_settings(ProductionSettings)
app = create_app(settings, create_production_adapters(settings))
