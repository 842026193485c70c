from functools import partial
from pathlib import Path
from typing import Annotated

import typer

from stoopsweep.commands.execution import run_with_session
from stoopsweep.tiles import service

DEFAULT_TILE_DIRECTORY = Path(__file__).parents[3] / "native-assets" / "map" / "tiles"
PROGRESS_INTERVAL_TILES = 250

app = typer.Typer()


def print_progress(written_count: int, total_count: int) -> None:
    if written_count % PROGRESS_INTERVAL_TILES == 0:
        typer.echo(f"  {written_count} of {total_count} tiles")


@app.command("build-tiles")
def build_tiles(
    output_directory: Annotated[
        Path, typer.Option("--output", file_okay=False, resolve_path=True, help="Directory to replace.")
    ] = DEFAULT_TILE_DIRECTORY,
) -> None:
    """Write the vector tiles that the app bundles, from the imported region."""
    typer.echo("Building map tiles...")
    result = run_with_session(
        partial(service.build_tiles, output_directory=output_directory, report_progress=print_progress)
    )
    typer.echo(f"Wrote {result.tile_count} tiles ({result.byte_count / 1e6:.1f} MB) to {output_directory}")
