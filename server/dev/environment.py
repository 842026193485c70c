"""Local defaults for every production setting."""

import os
from pathlib import Path

from dev.databases import get_database_name, get_database_url
from stoopsweep.core.settings import load_settings
from stoopsweep.production import ProductionSettings

SERVER_DIRECTORY = Path(__file__).parents[1]
PROJECT_DIRECTORY = SERVER_DIRECTORY.parent
# Git-ignored directory for uploads and other files of a running development server.
STATE_DIRECTORY = SERVER_DIRECTORY / "var"
DEFAULT_API_PORT = "8000"


def get_redis_url() -> str:
    return os.environ.get("REDIS_URL", "redis://127.0.0.1:6379/0")


def apply_dev_defaults() -> None:
    # The browser tests set a suffix to get a database of their own on the same server.
    database_url = get_database_url(os.environ.pop("DATABASE_NAME_SUFFIX", ""))
    os.environ["DATABASE_URL"] = database_url
    database_name = get_database_name(database_url)
    defaults = {
        "REDIS_URL": get_redis_url(),
        "REDIS_NAMESPACE": database_name,
        "SECRET_KEY": "development-only-secret-key-never-for-production",
        "PUBLIC_URL": f"http://127.0.0.1:{os.environ.get('API_PORT', DEFAULT_API_PORT)}",
        "CONTACT_EMAIL": "hello@example.org",
        "MEDIA_DIRECTORY": str(STATE_DIRECTORY / "media" / database_name),
        "SMTP_HOST": "127.0.0.1",
        "SMTP_SENDER": "Stoopsweep <hello@example.org>",
    }
    for name, value in defaults.items():
        os.environ.setdefault(name, value)


def load_dev_settings() -> ProductionSettings:
    apply_dev_defaults()
    return load_settings(ProductionSettings)
