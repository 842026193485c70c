from datetime import datetime
from typing import Annotated

import typer
from sqlalchemy import exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from stoopsweep.adapters.system_clock import SystemClock
from stoopsweep.campaigns.administration import (
    find_campaign,
    list_all_campaigns,
    parse_time_zone,
    save_campaign,
)
from stoopsweep.campaigns.models import Campaign, CampaignStatus
from stoopsweep.commands.arguments import CampaignArgument, parse_date_time
from stoopsweep.commands.campaign_regions import (
    BoroughsOption,
    BoundsOption,
    BufferOption,
    CrsOption,
    NycOption,
    RegionFileOption,
    RegionOptions,
)
from stoopsweep.commands.execution import exit_with_error, run_with_session
from stoopsweep.commands.output import format_local_time, format_record
from stoopsweep.contributions.models import Contribution
from stoopsweep.core.errors import ConflictError
from stoopsweep.events.models import Event
from stoopsweep.geo.areas import replace_geodata_revision
from stoopsweep.geo.importing.campaign_areas import copy_region_areas
from stoopsweep.geo.importing.staging import lock_imports
from stoopsweep.geo.models import Area, AreaKind
from stoopsweep.milestones.administration import write_default_milestones

NEW_YORK_TIME_ZONE = "America/New_York"

DescriptionOption = Annotated[str | None, typer.Option(help="Shown in the app's campaign picker.")]
TimeZoneOption = Annotated[str | None, typer.Option(help="IANA name, such as America/Chicago.")]
StartOption = Annotated[
    str | None, typer.Option(help="Local date or time, such as 2027-06-01 or 'June 1 2027 9am', or 'none'.")
]
EndOption = Annotated[str | None, typer.Option(help="As --starts-at. A date alone includes that whole day.")]
RewardsOption = Annotated[
    bool | None, typer.Option("--rewards/--no-rewards", help="Whether points can be redeemed for offers.")
]
DraftOption = Annotated[
    bool | None, typer.Option("--draft/--publish", help="A draft is hidden from the app.")
]

app = typer.Typer()
clock = SystemClock()


@app.command("create-campaign")
def create_campaign(
    name: Annotated[str, typer.Argument(help="Name shown in the app.")],
    description: DescriptionOption = None,
    time_zone: TimeZoneOption = None,
    starts_at: StartOption = None,
    ends_at: EndOption = None,
    rewards_enabled: RewardsOption = False,
    is_draft: DraftOption = False,
    is_citywide: NycOption = False,
    borough_names: BoroughsOption = None,
    bounds_text: BoundsOption = None,
    region_path: RegionFileOption = None,
    buffer_m: BufferOption = None,
    crs: CrsOption = None,
) -> None:
    """Create a campaign. It needs one region option and, outside New York, --time-zone."""
    region_options = RegionOptions(is_citywide, borough_names, bounds_text, region_path, buffer_m, crs)
    if time_zone is None and (bounds_text or region_path):
        exit_with_error("--time-zone is required with --bounds and --region-file")

    async def insert_campaign(session: AsyncSession) -> str:
        campaign = Campaign(
            name=name,
            description=description or "",
            time_zone=NEW_YORK_TIME_ZONE if time_zone is None else parse_time_zone(time_zone),
            rewards_enabled=bool(rewards_enabled),
            is_published=not is_draft,
        )
        _apply_dates(campaign, starts_at, ends_at)
        await _save_with_region(session, campaign, region_options)
        await write_default_milestones(session, campaign_id=campaign.id)
        return await _describe_campaign(session, campaign)

    typer.echo(f"Created {run_with_session(insert_campaign)}")


@app.command("edit-campaign")
def edit_campaign(
    reference: CampaignArgument,
    name: Annotated[str | None, typer.Option(help="New name.")] = None,
    description: DescriptionOption = None,
    time_zone: TimeZoneOption = None,
    starts_at: StartOption = None,
    ends_at: EndOption = None,
    rewards_enabled: RewardsOption = None,
    is_draft: DraftOption = None,
    is_citywide: NycOption = False,
    borough_names: BoroughsOption = None,
    bounds_text: BoundsOption = None,
    region_path: RegionFileOption = None,
    buffer_m: BufferOption = None,
    crs: CrsOption = None,
) -> None:
    """Change the given values of a campaign, and keep the others."""
    region_options = RegionOptions(is_citywide, borough_names, bounds_text, region_path, buffer_m, crs)

    async def update_campaign(session: AsyncSession) -> str:
        campaign = await find_campaign(session, reference=reference)
        if time_zone is not None:
            await _change_time_zone(session, campaign, parse_time_zone(time_zone))
        if name is not None:
            campaign.name = name
        if description is not None:
            campaign.description = description
        if rewards_enabled is not None:
            campaign.rewards_enabled = rewards_enabled
        if is_draft is not None:
            campaign.is_published = not is_draft
        _apply_dates(campaign, starts_at, ends_at)
        await save_campaign(session, campaign=campaign)
        if not region_options.is_empty:
            await _save_with_region(session, campaign, region_options)
        return await _describe_campaign(session, campaign)

    typer.echo(f"Updated {run_with_session(update_campaign)}")


@app.command("end-campaign")
def end_campaign(reference: CampaignArgument) -> None:
    """End an active campaign now, which makes it read-only. To reopen it: edit-campaign --ends-at none."""

    async def update_campaign(session: AsyncSession) -> str:
        campaign = await find_campaign(session, reference=reference)
        now = clock.get_current_time()
        if (status := campaign.get_status(now)) is not CampaignStatus.ACTIVE:
            raise ConflictError(f"Campaign '{campaign.name}' is not active; its status is {status}")
        campaign.ends_at = now
        await save_campaign(session, campaign=campaign)
        return await _describe_campaign(session, campaign)

    typer.echo(f"Ended {run_with_session(update_campaign)}")


@app.command("list-campaigns")
def list_campaigns() -> None:
    """List all campaigns, including draft and ended ones."""

    async def describe_campaigns(session: AsyncSession) -> list[str]:
        return [await _describe_campaign(session, campaign) for campaign in await list_all_campaigns(session)]

    typer.echo(
        "\n\n".join(run_with_session(describe_campaigns)) or "There are no campaigns. Run create-campaign."
    )


def _apply_dates(campaign: Campaign, start_text: str | None, end_text: str | None) -> None:
    def parse_optional_date(text: str, option: str, *, is_end: bool) -> datetime | None:
        if text.strip().casefold() == "none":
            return None
        return parse_date_time(
            text, option=option, time_zone=campaign.time_zone, now=clock.get_current_time(), is_end=is_end
        )

    if start_text is not None:
        campaign.starts_at = parse_optional_date(start_text, "--starts-at", is_end=False)
    if end_text is not None:
        campaign.ends_at = parse_optional_date(end_text, "--ends-at", is_end=True)


async def _change_time_zone(session: AsyncSession, campaign: Campaign, time_zone: str) -> None:
    has_activity = exists().where(Contribution.campaign_id == campaign.id) | exists().where(
        Event.campaign_id == campaign.id
    )
    if time_zone != campaign.time_zone and await session.scalar(select(has_activity)):
        raise ConflictError(
            f"--time-zone cannot change: the campaign has weekly totals or events in {campaign.time_zone}"
        )
    campaign.time_zone = time_zone


async def _save_with_region(session: AsyncSession, campaign: Campaign, options: RegionOptions) -> None:
    await lock_imports(session)
    campaign.region = await options.build_region(session)
    await save_campaign(session, campaign=campaign)
    if options.is_new_york:
        typer.echo("Copying and indexing the areas")
        await copy_region_areas(session, campaign_id=campaign.id, borough_names=options.borough_names)
    await replace_geodata_revision(session)


async def _describe_campaign(session: AsyncSession, campaign: Campaign) -> str:
    rows = await session.execute(
        select(Area.kind, func.count().label("area_count"))
        .where(Area.campaign_id == campaign.id, ~Area.is_retired)
        .group_by(Area.kind)
    )
    area_counts = {row.kind: row.area_count for row in rows}
    fields = {
        "id": campaign.id,
        "status": campaign.get_status(clock.get_current_time()),
        "description": campaign.description or "none",
        "starts": format_local_time(campaign.starts_at, campaign.time_zone),
        "ends": format_local_time(campaign.ends_at, campaign.time_zone),
        "time zone": campaign.time_zone,
        "rewards": "enabled" if campaign.rewards_enabled else "disabled",
        "region": f"longitude {campaign.west:.4f} to {campaign.east:.4f}, "
        f"latitude {campaign.south:.4f} to {campaign.north:.4f}",
        "areas": ", ".join(f"{area_counts.get(kind, 0)} {kind}" for kind in AreaKind),
    }
    return format_record(campaign.name, fields)
