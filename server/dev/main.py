"""Development API: `uvicorn dev.main:app`."""

from fastapi.middleware.cors import CORSMiddleware

from dev.environment import load_dev_settings
from dev.fixture_router import router as fixture_router
from dev.login_router import router as login_router
from dev.senders import create_dev_adapters
from stoopsweep.app import create_app

settings = load_dev_settings()
api = create_app(settings, create_dev_adapters(settings))
api.include_router(fixture_router)
api.include_router(login_router)

# The browser preview is served from another port.
app = CORSMiddleware(
    api,
    allow_origin_regex=r"http://(localhost|127\.0\.0\.1)(:\d+)?",
    allow_methods=["*"],
    allow_headers=["*"],
    expose_headers=["*"],
)
