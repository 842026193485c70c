from typing import Annotated

import typer
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from stoopsweep.adapters.system_clock import SystemClock
from stoopsweep.campaigns.administration import find_campaign
from stoopsweep.commands.arguments import CampaignArgument, PartnerArgument, parse_location
from stoopsweep.commands.execution import run_with_session
from stoopsweep.commands.output import format_record
from stoopsweep.rewards.administration import (
    add_staff_role,
    find_partner,
    list_staff_identifiers,
    remove_staff_role,
    save_partner,
)
from stoopsweep.rewards.models import Partner, PartnerCategory

LOCATION_OPTION = typer.Option(metavar="LAT,LNG", help="Degrees, such as 40.6727,-73.9833.")
CATEGORY_OPTION = typer.Option(case_sensitive=False, help="Selects the icon of the partner's offers.")

AddressOption = Annotated[str | None, typer.Option(help="Street address shown with the partner's offers.")]
IdentifierArgument = Annotated[
    str, typer.Argument(help="E-mail address or phone number with which the staff member signs in.")
]

app = typer.Typer()
clock = SystemClock()


@app.command("create-partner")
def create_partner(
    campaign_reference: CampaignArgument,
    name: Annotated[str, typer.Argument(help="Name shown in the app.")],
    location: Annotated[str, LOCATION_OPTION],
    address: AddressOption = None,
    category: Annotated[PartnerCategory, CATEGORY_OPTION] = PartnerCategory.OTHER,
) -> None:
    """Create a partner business. The app shows it once it has an offer."""

    async def insert_partner(session: AsyncSession) -> str:
        campaign = await find_campaign(session, reference=campaign_reference)
        partner = Partner(campaign_id=campaign.id, name=name, address=address, category=category)
        partner.lat, partner.lng = parse_location(location)
        await save_partner(session, campaign=campaign, partner=partner)
        return await _describe_partner(session, partner)

    typer.echo(f"Created {run_with_session(insert_partner)}")


@app.command("edit-partner")
def edit_partner(
    campaign_reference: CampaignArgument,
    partner_reference: PartnerArgument,
    name: Annotated[str | None, typer.Option(help="New name.")] = None,
    location: Annotated[str | None, LOCATION_OPTION] = None,
    address: AddressOption = None,
    category: Annotated[PartnerCategory | None, CATEGORY_OPTION] = None,
) -> None:
    """Change the given values of a partner, and keep the others."""

    async def update_partner(session: AsyncSession) -> str:
        campaign = await find_campaign(session, reference=campaign_reference)
        partner = await find_partner(session, campaign=campaign, reference=partner_reference)
        if name is not None:
            partner.name = name
        if location is not None:
            partner.lat, partner.lng = parse_location(location)
        if address is not None:
            partner.address = address
        if category is not None:
            partner.category = category
        await save_partner(session, campaign=campaign, partner=partner)
        return await _describe_partner(session, partner)

    typer.echo(f"Updated {run_with_session(update_partner)}")


@app.command("list-partners")
def list_partners(campaign_reference: CampaignArgument) -> None:
    """List a campaign's partners and their staff."""

    async def describe_partners(session: AsyncSession) -> list[str]:
        campaign = await find_campaign(session, reference=campaign_reference)
        statement = select(Partner).filter_by(campaign_id=campaign.id).order_by(Partner.name)
        return [await _describe_partner(session, partner) for partner in await session.scalars(statement)]

    typer.echo(
        "\n\n".join(run_with_session(describe_partners)) or "There are no partners. Run create-partner."
    )


@app.command("add-staff")
def add_staff(
    campaign_reference: CampaignArgument, partner_reference: PartnerArgument, identifier: IdentifierArgument
) -> None:
    """Allow a user to validate the partner's codes in the app. The user need not have signed in yet."""

    async def insert_role(session: AsyncSession) -> str:
        campaign = await find_campaign(session, reference=campaign_reference)
        partner = await find_partner(session, campaign=campaign, reference=partner_reference)
        await add_staff_role(session, partner=partner, identifier=identifier, now=clock.get_current_time())
        return await _describe_partner(session, partner)

    typer.echo(f"Updated {run_with_session(insert_role)}")


@app.command("remove-staff")
def remove_staff(
    campaign_reference: CampaignArgument, partner_reference: PartnerArgument, identifier: IdentifierArgument
) -> None:
    """Revoke a user's staff role at a partner. The account remains."""

    async def delete_role(session: AsyncSession) -> str:
        campaign = await find_campaign(session, reference=campaign_reference)
        partner = await find_partner(session, campaign=campaign, reference=partner_reference)
        await remove_staff_role(session, partner=partner, identifier=identifier)
        return await _describe_partner(session, partner)

    typer.echo(f"Updated {run_with_session(delete_role)}")


async def _describe_partner(session: AsyncSession, partner: Partner) -> str:
    fields = {
        "id": partner.id,
        "category": partner.category,
        "address": partner.address or "none",
        "location": f"{partner.lat},{partner.lng}",
        "staff": ", ".join(await list_staff_identifiers(session, partner=partner))
        or "none; codes cannot be validated until add-staff is run",
    }
    return format_record(partner.name, fields)
