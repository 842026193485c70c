from pathlib import Path

from alembic import command
from alembic.config import Config

from stoopsweep.core.settings import DatabaseSettings

ALEMBIC_CONFIG_PATH = Path(__file__).parents[2] / "alembic.ini"


def build_alembic_config(settings: DatabaseSettings) -> Config:
    return Config(ALEMBIC_CONFIG_PATH, attributes={"settings": settings})


def upgrade_database(settings: DatabaseSettings) -> None:
    """Apply all pending migrations. Must not be called from a running event loop."""
    command.upgrade(build_alembic_config(settings), "head")
