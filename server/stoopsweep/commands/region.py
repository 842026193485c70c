from functools import partial
from pathlib import Path
from typing import Annotated

import httpx
import typer

from stoopsweep.commands.execution import exit_with_error, run_with_session
from stoopsweep.core.errors import ApiError
from stoopsweep.geo.importing import download, region

app = typer.Typer()


@app.command("import-region")
def import_region(
    directory: Annotated[
        Path | None,
        typer.Argument(
            exists=True,
            file_okay=False,
            help="Region directory. Without it, only the packaged boundaries are imported.",
        ),
    ] = None,
) -> None:
    """Replace New York's boundaries, streets, addresses and parks. Campaign areas keep their totals."""
    typer.echo(f"Importing {directory or 'the packaged boundaries'}")
    run_with_session(partial(region.import_region, directory=directory, report_progress=typer.echo))
    typer.echo("The region is imported.")


@app.command("download-region")
def download_region(
    directory: Annotated[
        Path,
        typer.Argument(file_okay=False, help="Region directory to fill.", show_default="server/var/region"),
    ] = download.DEFAULT_DOWNLOAD_DIRECTORY,
    portal_url: Annotated[
        str, typer.Option(help="Address of NYC Open Data or of a mirror.")
    ] = download.DEFAULT_PORTAL_URL,
) -> None:
    """Download New York's boundaries, streets, addresses and parks from NYC Open Data."""
    try:
        download.download_region(directory=directory, portal_url=portal_url, report_progress=typer.echo)
    except (ApiError, OSError, httpx.InvalidURL) as error:
        exit_with_error(str(error))
    typer.echo(f"The region is downloaded. Next: stoopsweep import-region {directory}")
