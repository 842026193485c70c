from collections.abc import Callable
from datetime import datetime
from typing import Annotated

import typer
from sqlalchemy import ColumnElement, ScalarSelect, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from stoopsweep.adapters.system_clock import SystemClock
from stoopsweep.campaigns.administration import find_campaign
from stoopsweep.campaigns.models import Campaign, CampaignStatus
from stoopsweep.commands.arguments import (
    CampaignArgument,
    PartnerArgument,
    parse_date_time,
    parse_whole_number,
)
from stoopsweep.commands.execution import exit_with_error, run_with_session
from stoopsweep.commands.output import format_local_time, format_record
from stoopsweep.core.errors import InvalidInputError
from stoopsweep.rewards.administration import find_partner, lock_offer, save_offer
from stoopsweep.rewards.models import Offer, Redemption, RedemptionStatus
from stoopsweep.rewards.reads import select_offers

COST_OPTION = typer.Option(metavar="POINTS", help="Points that one code costs.")
STOCK_OPTION = typer.Option(metavar="COUNT", help="Items available, not counting those of open codes.")
EXPIRY_OPTION = typer.Option(help="Local date or time, such as 2027-06-30. A date includes that whole day.")

OfferArgument = Annotated[str, typer.Argument(metavar="OFFER", help="Title or id of the offer.")]
DescriptionOption = Annotated[str | None, typer.Option(help="Conditions, shown to the user and to staff.")]

app = typer.Typer()
clock = SystemClock()


@app.command("create-offer")
def create_offer(
    campaign_reference: CampaignArgument,
    partner_reference: PartnerArgument,
    title: Annotated[str, typer.Argument(help="The reward, such as 'Any small coffee'.")],
    cost: Annotated[str, COST_OPTION],
    stock: Annotated[str, STOCK_OPTION],
    expires_at: Annotated[str, EXPIRY_OPTION],
    description: DescriptionOption = None,
) -> None:
    """Publish an offer of a partner."""

    async def insert_offer(session: AsyncSession) -> str:
        campaign = await find_campaign(session, reference=campaign_reference)
        partner = await find_partner(session, campaign=campaign, reference=partner_reference)
        offer = Offer(
            partner_id=partner.id,
            title=title,
            description=description,
            cost_points=parse_whole_number(cost, name="--cost"),
            stock=parse_whole_number(stock, name="--stock"),
            expires_at=_parse_expiry(expires_at, campaign),
        )
        await save_offer(session, offer=offer)
        return await _describe_offers(session, campaign, Offer.id == offer.id)

    typer.echo(f"Created {run_with_session(insert_offer)}")


@app.command("edit-offer")
def edit_offer(
    campaign_reference: CampaignArgument,
    partner_reference: PartnerArgument,
    offer_reference: OfferArgument,
    title: Annotated[str | None, typer.Option(help="New title.")] = None,
    cost: Annotated[str | None, COST_OPTION] = None,
    stock: Annotated[str | None, STOCK_OPTION] = None,
    add_stock: Annotated[str | None, typer.Option(metavar="COUNT", help="Items to add to the stock.")] = None,
    expires_at: Annotated[str | None, EXPIRY_OPTION] = None,
    description: DescriptionOption = None,
) -> None:
    """Change the given values of an offer, and keep the others. Issued codes keep their terms."""
    if stock is not None and add_stock is not None:
        exit_with_error("--stock and --add-stock are mutually exclusive")

    def apply_options(campaign: Campaign, offer: Offer) -> None:
        if title is not None:
            offer.title = title
        if description is not None:
            offer.description = description
        if cost is not None:
            offer.cost_points = parse_whole_number(cost, name="--cost")
        if stock is not None:
            offer.stock = parse_whole_number(stock, name="--stock")
        if add_stock is not None:
            offer.stock += parse_whole_number(add_stock, name="--add-stock")
        if expires_at is not None:
            offer.expires_at = _parse_expiry(expires_at, campaign)

    summary = _change_offer(campaign_reference, partner_reference, offer_reference, apply_options)
    typer.echo(f"Updated {summary}")


@app.command("end-offer")
def end_offer(
    campaign_reference: CampaignArgument, partner_reference: PartnerArgument, offer_reference: OfferArgument
) -> None:
    """Remove an offer from the app now. Open codes stay valid. To reopen it: edit-offer --expires-at."""

    def expire_offer(_: Campaign, offer: Offer) -> None:
        offer.expires_at = min(offer.expires_at, clock.get_current_time())

    typer.echo(f"Ended {_change_offer(campaign_reference, partner_reference, offer_reference, expire_offer)}")


@app.command("list-offers")
def list_offers(campaign_reference: CampaignArgument) -> None:
    """List a campaign's offers, including expired ones, with their stock and code counts."""

    async def describe_offers(session: AsyncSession) -> str:
        return await _describe_offers(session, await find_campaign(session, reference=campaign_reference))

    typer.echo(run_with_session(describe_offers) or "There are no offers. Run create-offer.")


def _change_offer(
    campaign_reference: str,
    partner_reference: str,
    offer_reference: str,
    apply_change: Callable[[Campaign, Offer], None],
) -> str:
    async def update_offer(session: AsyncSession) -> str:
        campaign = await find_campaign(session, reference=campaign_reference)
        partner = await find_partner(session, campaign=campaign, reference=partner_reference)
        offer = await lock_offer(session, partner=partner, reference=offer_reference)
        apply_change(campaign, offer)
        await save_offer(session, offer=offer)
        return await _describe_offers(session, campaign, Offer.id == offer.id)

    return run_with_session(update_offer)


def _parse_expiry(text: str, campaign: Campaign) -> datetime:
    now = clock.get_current_time()
    expires_at = parse_date_time(
        text, option="--expires-at", time_zone=campaign.time_zone, now=now, is_end=True
    )
    if expires_at <= now:
        raise InvalidInputError(f"--expires-at '{text}' is not in the future", field="--expires-at")
    return expires_at


async def _describe_offers(
    session: AsyncSession, campaign: Campaign, *conditions: ColumnElement[bool]
) -> str:
    now = clock.get_current_time()
    statement = select_offers(campaign_id=campaign.id, now=now).add_columns(
        _select_code_count(Redemption.status == RedemptionStatus.ISSUED, Redemption.expires_at > now),
        _select_code_count(Redemption.status == RedemptionStatus.USED),
    )
    records = []
    for offer, partner, stock, open_count, used_count in await session.execute(statement.where(*conditions)):
        fields = {
            "id": offer.id,
            "partner": partner.name,
            "status": _describe_status(campaign, offer, now),
            "description": offer.description or "none",
            "cost": f"{offer.cost_points:,}",
            "stock": f"{stock:,}",
            "codes": f"{open_count:,} open, {used_count:,} used",
            "expires": format_local_time(offer.expires_at, campaign.time_zone),
        }
        records.append(format_record(offer.title, fields))
    return "\n\n".join(records)


def _select_code_count(*conditions: ColumnElement[bool]) -> ScalarSelect[int]:
    return select(func.count()).where(Redemption.offer_id == Offer.id, *conditions).scalar_subquery()


def _describe_status(campaign: Campaign, offer: Offer, now: datetime) -> str:
    if offer.expires_at <= now:
        return "expired"
    if not campaign.rewards_enabled:
        return "hidden until edit-campaign --rewards is run"
    if (campaign_status := campaign.get_status(now)) is not CampaignStatus.ACTIVE:
        return f"hidden while the campaign's status is {campaign_status}"
    return "published"
