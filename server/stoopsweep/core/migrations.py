from functools import cache
from pathlib import Path

from alembic import command
from alembic.config import Config
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import Connection

from stoopsweep.core.settings import DatabaseSettings

ALEMBIC_CONFIG_PATH = Path(__file__).parents[2] / "alembic.ini"


def build_alembic_config(settings: DatabaseSettings) -> Config:
    return Config(ALEMBIC_CONFIG_PATH, attributes={"settings": settings})


def upgrade_database(settings: DatabaseSettings) -> None:
    """Apply all pending migrations. Must not be called from a running event loop."""
    command.upgrade(build_alembic_config(settings), "head")


def has_pending_migrations(connection: Connection) -> bool:
    """An unknown revision is that of a later release, which a rolling upgrade applies first."""
    revision = MigrationContext.configure(connection).get_current_revision()
    return revision is None or revision in _list_superseded_revisions()


@cache
def _list_superseded_revisions() -> list[str]:
    scripts = ScriptDirectory.from_config(Config(ALEMBIC_CONFIG_PATH)).walk_revisions()
    return [script.revision for script in scripts if not script.is_head]
