"""Prepares the development database and the map tiles: `python -m dev.prepare`."""

import asyncio
import subprocess
import sys
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from pathlib import Path
from typing import Annotated

import typer
from sqlalchemy.ext.asyncio import AsyncSession

from dev.completed_steps import read_step_state, write_step_state
from dev.databases import create_database, drop_database, get_database_name, get_database_url
from dev.environment import PROJECT_DIRECTORY, STATE_DIRECTORY, load_dev_settings
from dev.prerequisites import check_prerequisites
from dev.region import compute_region_fingerprint, find_region_directory
from dev.seed.campaigns import CITYWIDE_CAMPAIGN, EMPTY_CAMPAIGN, create_demo_campaign
from dev.seed.runner import seed_demo_data
from stoopsweep.core.database import create_database_engine
from stoopsweep.core.migrations import upgrade_database
from stoopsweep.core.settings import DatabaseSettings
from stoopsweep.geo.importing.region import import_region
from stoopsweep.production import ProductionSettings
from stoopsweep.tiles.tilesets import TILE_SCHEMA_VERSION

TILE_DIRECTORY = PROJECT_DIRECTORY / "native-assets" / "map" / "tiles"
TILE_FINGERPRINT_PATH = STATE_DIRECTORY / "tile-fingerprint"


@asynccontextmanager
async def open_transaction(settings: DatabaseSettings) -> AsyncIterator[AsyncSession]:
    engine = create_database_engine(settings)
    try:
        async with AsyncSession(engine) as session, session.begin():
            yield session
    finally:
        await engine.dispose()


async def prepare_database(settings: DatabaseSettings, region_directory: Path | None) -> None:
    """Create and migrate the database, import the region and create the two campaigns."""
    await create_database(str(settings.database_url))
    await asyncio.to_thread(upgrade_database, settings)
    fingerprint = compute_region_fingerprint(region_directory)
    async with open_transaction(settings) as session:
        imported_fingerprint = await read_step_state(session, "region")
        if imported_fingerprint == fingerprint:
            return
        typer.echo(f"Importing the region from {region_directory or 'the bundled boundaries'}")
        await import_region(session, directory=region_directory, report_progress=typer.echo)
        if imported_fingerprint is None:
            for definition in (CITYWIDE_CAMPAIGN, EMPTY_CAMPAIGN):
                await create_demo_campaign(session, definition)
        await write_step_state(session, "region", fingerprint)


async def reset_database(settings: DatabaseSettings, region_directory: Path | None) -> None:
    """Replace the database by a copy of a prepared template, which saves the import on later resets."""
    template_url = get_database_url("_template")
    await prepare_database(DatabaseSettings(database_url=template_url), region_directory)
    await drop_database(str(settings.database_url))
    await create_database(str(settings.database_url), template_name=get_database_name(template_url))


def prepare_tiles(region_directory: Path | None) -> None:
    fingerprint = f"{TILE_SCHEMA_VERSION}:{compute_region_fingerprint(region_directory)}"
    if (
        TILE_DIRECTORY.exists()
        and TILE_FINGERPRINT_PATH.exists()
        and TILE_FINGERPRINT_PATH.read_text() == fingerprint
    ):
        return
    subprocess.run([sys.executable, "-m", "dev.cli", "build-tiles"], check=True)
    TILE_FINGERPRINT_PATH.write_text(fingerprint)


async def prepare_demo_data(settings: ProductionSettings) -> None:
    async with open_transaction(settings) as session:
        state = await read_step_state(session, "demo_data")
        if state == "finished":
            return
        if state == "started":
            raise SystemExit("Seeding was interrupted; run `npm run dev:reset` to recreate the database")
        await write_step_state(session, "demo_data", "started")
    await seed_demo_data(settings)
    async with open_transaction(settings) as session:
        await write_step_state(session, "demo_data", "finished")


def prepare_environment(
    reset: Annotated[bool, typer.Option("--reset", help="Discard the database's data first.")] = False,
    demo_data: Annotated[bool, typer.Option(help="Fill the citywide campaign with activity.")] = True,
) -> None:
    """Prepare the database at DATABASE_URL and the map tiles, skipping the steps already done."""
    settings = load_dev_settings()
    region_directory = find_region_directory()
    STATE_DIRECTORY.mkdir(exist_ok=True)
    asyncio.run(check_prerequisites(settings))
    if reset:
        asyncio.run(reset_database(settings, region_directory))
    else:
        asyncio.run(prepare_database(settings, region_directory))
    prepare_tiles(region_directory)
    if demo_data:
        asyncio.run(prepare_demo_data(settings))


if __name__ == "__main__":
    typer.run(prepare_environment)
