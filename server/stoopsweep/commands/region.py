from functools import partial
from pathlib import Path
from typing import Annotated

import httpx
import typer
from sqlalchemy.ext.asyncio import AsyncSession

from stoopsweep.campaigns.administration import find_campaign
from stoopsweep.commands.arguments import CampaignArgument
from stoopsweep.commands.campaign_regions import CrsOption
from stoopsweep.commands.execution import exit_with_error, run_with_session
from stoopsweep.core.errors import ApiError
from stoopsweep.geo.importing import download, region
from stoopsweep.geo.importing.area_files import AreaFileOptions, AreaImportSummary, import_area_file
from stoopsweep.geo.models import AreaKind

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


@app.command("import-areas")
def import_areas(
    reference: CampaignArgument,
    path: Annotated[
        Path, typer.Argument(metavar="FILE", exists=True, dir_okay=False, help="GeoJSON file of polygons.")
    ],
    kind: Annotated[AreaKind, typer.Option(case_sensitive=False, help="Kind of the file's areas.")],
    name_attribute: Annotated[str, typer.Option(help="Attribute with the name that the app shows.")] = "name",
    code_attribute: Annotated[
        str | None,
        typer.Option(
            help="Attribute that identifies an area across features and imports.", show_default="the name"
        ),
    ] = None,
    crs: CrsOption = None,
    skip_unnamed: Annotated[
        bool, typer.Option("--skip-unnamed", help="Skip features without a name instead of failing.")
    ] = False,
) -> None:
    """Replace a campaign's neighborhoods, ZIP areas or boroughs with those of a GeoJSON file."""
    options = AreaFileOptions(kind, name_attribute, code_attribute, crs, skip_unnamed)

    async def import_file(session: AsyncSession) -> AreaImportSummary:
        campaign = await find_campaign(session, reference=reference)
        return await import_area_file(
            session, campaign=campaign, path=path, options=options, report_progress=typer.echo
        )

    summary = run_with_session(import_file)
    typer.echo(
        f"Areas: {summary.added_count} added, {summary.updated_count} updated, "
        f"{summary.retired_count} retired"
    )
