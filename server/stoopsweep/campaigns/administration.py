"""Campaign operations of the operator CLI, which also sees draft campaigns."""

from zoneinfo import available_timezones

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from stoopsweep.campaigns.models import Campaign
from stoopsweep.core.errors import ConflictError, InvalidInputError, NotFoundError
from stoopsweep.core.schemas import collapse_whitespace

MAX_NAME_LENGTH = 60
MAX_DESCRIPTION_LENGTH = 500


async def list_all_campaigns(session: AsyncSession) -> list[Campaign]:
    # An edited campaign must not be flushed before it is validated.
    with session.no_autoflush:
        return list(await session.scalars(select(Campaign).order_by(Campaign.name)))


async def find_campaign(session: AsyncSession, *, reference: str) -> Campaign:
    """Return the campaign whose id or name, in any case, is `reference`."""
    campaigns = await list_all_campaigns(session)
    for campaign in campaigns:
        if collapse_whitespace(reference).casefold() in (str(campaign.id), campaign.name.casefold()):
            return campaign
    names = ", ".join(campaign.name for campaign in campaigns) or "none"
    raise NotFoundError(f"Campaign '{reference}' does not exist (campaigns: {names})")


async def save_campaign(session: AsyncSession, *, campaign: Campaign) -> None:
    """Validate and store a new or edited campaign."""
    campaign.name = collapse_whitespace(campaign.name)
    campaign.description = campaign.description.strip()
    if not 1 <= len(campaign.name) <= MAX_NAME_LENGTH:
        raise InvalidInputError(f"name must have 1 to {MAX_NAME_LENGTH} characters", field="name")
    if len(campaign.description) > MAX_DESCRIPTION_LENGTH:
        raise InvalidInputError(
            f"description must have at most {MAX_DESCRIPTION_LENGTH} characters", field="description"
        )
    if campaign.starts_at and campaign.ends_at and campaign.ends_at <= campaign.starts_at:
        raise InvalidInputError("The campaign's end must be after its start", field="endsAt")
    for other in await list_all_campaigns(session):
        if other is not campaign and other.name.casefold() == campaign.name.casefold():
            raise ConflictError(f"Campaign '{other.name}' already exists")
    session.add(campaign)
    await session.flush()
    await session.refresh(campaign)


def parse_time_zone(text: str) -> str:
    """Return the IANA name for `text`, which may be in any case, or the zone's city alone."""
    key = "_".join(text.casefold().split())
    zone_names = sorted(available_timezones() - {"localtime"})
    matches = [name for name in zone_names if name.casefold() == key] or [
        name for name in zone_names if name.casefold().endswith(f"/{key}")
    ]
    # Zones such as "EST" have no daylight saving time, which an operator who types them does not intend.
    if len(matches) != 1 or ("/" not in matches[0] and matches[0] != "UTC"):
        examples = " or ".join(matches) if len(matches) > 1 else "America/Chicago"
        raise InvalidInputError(
            f"Time zone '{text}' must be an IANA name such as {examples}", field="timeZone"
        )
    return matches[0]
