import json
from pathlib import Path
from typing import Annotated

import typer

from stoopsweep.app import build_openapi_document
from stoopsweep.core.migrations import upgrade_database
from stoopsweep.core.settings import DatabaseSettings, load_settings

DEFAULT_OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"

app = typer.Typer()


@app.command("migrate")
def migrate_database() -> None:
    """Apply pending migrations to the database at DATABASE_URL."""
    upgrade_database(load_settings(DatabaseSettings))
    typer.echo("The database schema is up to date.")


@app.command("export-openapi")
def export_openapi(
    output_path: Annotated[Path, typer.Option("--output", help="File to write.")] = DEFAULT_OPENAPI_PATH,
) -> None:
    """Write the API's OpenAPI document."""
    output_path.write_text(json.dumps(build_openapi_document(), indent=2) + "\n")
