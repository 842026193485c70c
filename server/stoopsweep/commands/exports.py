from pathlib import Path
from typing import Annotated

import typer
from sqlalchemy.ext.asyncio import AsyncSession

from stoopsweep.campaigns.administration import find_campaign
from stoopsweep.commands.arguments import CampaignArgument
from stoopsweep.commands.execution import run_with_session
from stoopsweep.exports import service

app = typer.Typer()


@app.command("export-cleanups")
def export_cleanups(
    reference: CampaignArgument,
    output_path: Annotated[
        Path, typer.Argument(metavar="FILE", dir_okay=False, help="A .csv or .geojson file to write.")
    ],
) -> None:
    """Export a campaign's cleanups without names, ids, notes, photos, times of day or exact positions."""

    async def write_export(session: AsyncSession) -> None:
        campaign = await find_campaign(session, reference=reference)
        await service.export_cleanups(
            session, campaign_id=campaign.id, output_path=output_path, report_progress=typer.echo
        )

    run_with_session(write_export)
    typer.echo(f"Wrote {output_path}")
