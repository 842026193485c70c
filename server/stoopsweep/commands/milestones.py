from collections.abc import Awaitable
from functools import partial
from typing import Annotated, Protocol
from uuid import UUID

import typer
from sqlalchemy.ext.asyncio import AsyncSession

from stoopsweep.campaigns.administration import find_campaign
from stoopsweep.commands.arguments import CampaignArgument, parse_whole_number
from stoopsweep.commands.execution import run_with_session
from stoopsweep.milestones import service
from stoopsweep.milestones.administration import delete_milestone, save_milestone, write_default_milestones
from stoopsweep.milestones.models import MilestoneMetric

MetricArgument = Annotated[MilestoneMetric, typer.Argument(case_sensitive=False, help="The ladder.")]
ThresholdArgument = Annotated[str, typer.Argument(help="A whole number, such as 50 or 2,500.")]

app = typer.Typer()


class LadderChange(Protocol):
    def __call__(self, session: AsyncSession, *, campaign_id: UUID) -> Awaitable[None]: ...


@app.command("list-milestones")
def list_milestones(reference: CampaignArgument) -> None:
    """List a campaign's milestone ladders."""
    typer.echo(run_with_session(partial(_describe_ladders, reference=reference)))


@app.command("set-milestone")
def set_milestone(
    reference: CampaignArgument,
    metric: MetricArgument,
    threshold: ThresholdArgument,
    label: Annotated[str, typer.Argument(help="Name of the badge, such as 'Block Captain'.")],
) -> None:
    """Add a milestone, or rename the one at that threshold."""
    change = partial(save_milestone, metric=metric, threshold=_parse_threshold(threshold), label=label)
    _apply_change(reference, change)


@app.command("remove-milestone")
def remove_milestone(
    reference: CampaignArgument, metric: MetricArgument, threshold: ThresholdArgument
) -> None:
    """Remove a milestone. The app omits a ladder that has none."""
    _apply_change(reference, partial(delete_milestone, metric=metric, threshold=_parse_threshold(threshold)))


@app.command("reset-milestones")
def reset_milestones(reference: CampaignArgument) -> None:
    """Replace all three ladders with the defaults of a new campaign."""
    _apply_change(reference, write_default_milestones)


def _parse_threshold(text: str) -> int:
    return parse_whole_number(text, name="threshold")


def _apply_change(reference: str, change: LadderChange) -> None:
    async def update_ladders(session: AsyncSession) -> str:
        campaign = await find_campaign(session, reference=reference)
        await change(session, campaign_id=campaign.id)
        return await _describe_ladders(session, reference=reference)

    typer.echo(run_with_session(update_ladders))


async def _describe_ladders(session: AsyncSession, *, reference: str) -> str:
    campaign = await find_campaign(session, reference=reference)
    milestones = await service.list_milestones(session, campaign_id=campaign.id)
    lines = [campaign.name]
    for metric in MilestoneMetric:
        rows = [f"{item.threshold:>14,}  {item.label}" for item in milestones if item.metric is metric]
        lines += [f"  {metric}:" if rows else f"  {metric}: none", *rows]
    return "\n".join(lines)
