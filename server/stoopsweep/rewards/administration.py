"""Partner, staff and offer operations of the operator CLI."""

import unicodedata
from collections.abc import Mapping
from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from stoopsweep.campaigns.models import Campaign
from stoopsweep.core.errors import ConflictError, InvalidInputError, NotFoundError
from stoopsweep.core.schemas import collapse_whitespace
from stoopsweep.rewards.models import Offer, Partner, StaffRole
from stoopsweep.rewards.schemas import MAX_COST_POINTS
from stoopsweep.users.identifiers import normalize_identifier
from stoopsweep.users.models import User

MAX_NAME_LENGTH = 60
MAX_ADDRESS_LENGTH = 120
MAX_DESCRIPTION_LENGTH = 200
MAX_STOCK = 1_000_000
# About 25 km. A partner may lie outside the region; farther away, the coordinates are probably swapped.
MAX_REGION_MARGIN_DEGREES = 0.25


async def find_partner(session: AsyncSession, *, campaign: Campaign, reference: str) -> Partner:
    """Return the campaign's partner whose id or name is `reference`."""
    names = await _fetch_names(session, _select_partner_names(campaign.id))
    return await session.get_one(Partner, _resolve_reference(reference, names, noun="partner"))


async def lock_offer(session: AsyncSession, *, partner: Partner, reference: str) -> Offer:
    """Lock and return the partner's offer whose id or title is `reference`."""
    titles = await _fetch_names(session, _select_offer_titles(partner.id))
    offer_id = _resolve_reference(reference, titles, noun="offer")
    return await session.get_one(Offer, offer_id, with_for_update={"key_share": True})


async def save_partner(session: AsyncSession, *, campaign: Campaign, partner: Partner) -> None:
    """Validate and store a new or edited partner."""
    partner.name = _normalize_name(partner.name, field="name")
    partner.address = _normalize_text(partner.address, field="address", max_length=MAX_ADDRESS_LENGTH)
    _require_location_near_region(campaign, partner)
    names = await _fetch_names(session, _select_partner_names(campaign.id).where(Partner.id != partner.id))
    _require_unique_name(partner.name, names, noun="partner")
    session.add(partner)
    await session.flush()


async def save_offer(session: AsyncSession, *, offer: Offer) -> None:
    """Validate and store a new or edited offer."""
    offer.title = _normalize_name(offer.title, field="title")
    offer.description = _normalize_text(
        offer.description, field="description", max_length=MAX_DESCRIPTION_LENGTH
    )
    if not 1 <= offer.cost_points <= MAX_COST_POINTS:
        raise InvalidInputError(f"cost must be 1 to {MAX_COST_POINTS:,} points", field="cost")
    if offer.stock > MAX_STOCK:
        raise InvalidInputError(f"stock must be at most {MAX_STOCK:,}", field="stock")
    titles = await _fetch_names(session, _select_offer_titles(offer.partner_id).where(Offer.id != offer.id))
    _require_unique_name(offer.title, titles, noun="offer")
    session.add(offer)
    await session.flush()


async def add_staff_role(session: AsyncSession, *, partner: Partner, identifier: str, now: datetime) -> None:
    """Creates the account if necessary, so that the role applies from the first sign-in."""
    identifier = normalize_identifier(identifier)
    await session.execute(insert(User).values(identifier=identifier, created_at=now).on_conflict_do_nothing())
    user_id = await session.scalar(select(User.id).filter_by(identifier=identifier))
    await session.execute(
        insert(StaffRole).values(user_id=user_id, partner_id=partner.id).on_conflict_do_nothing()
    )


async def remove_staff_role(session: AsyncSession, *, partner: Partner, identifier: str) -> None:
    identifier = normalize_identifier(identifier)
    user_id = select(User.id).filter_by(identifier=identifier).scalar_subquery()
    removed_user_id = await session.scalar(
        delete(StaffRole).filter_by(partner_id=partner.id, user_id=user_id).returning(StaffRole.user_id)
    )
    if removed_user_id is None:
        raise NotFoundError(f"{identifier} is not staff of partner '{partner.name}'")


async def list_staff_identifiers(session: AsyncSession, *, partner: Partner) -> list[str]:
    identifiers = await session.scalars(
        select(User.identifier).join(StaffRole).where(StaffRole.partner_id == partner.id)
    )
    return sorted(filter(None, identifiers))


def _select_partner_names(campaign_id: UUID) -> Select[UUID, str]:
    return select(Partner.id, Partner.name).where(Partner.campaign_id == campaign_id)


def _select_offer_titles(partner_id: UUID) -> Select[UUID, str]:
    return select(Offer.id, Offer.title).where(Offer.partner_id == partner_id)


async def _fetch_names(session: AsyncSession, statement: Select[UUID, str]) -> dict[UUID, str]:
    # An edited row must not be flushed before it is validated.
    with session.no_autoflush:
        return dict((await session.execute(statement)).all())


def _find_id(reference: str, names: Mapping[UUID, str]) -> UUID | None:
    key = _build_name_key(reference)
    matches = (row_id for row_id, name in names.items() if key in (str(row_id), _build_name_key(name)))
    return next(matches, None)


def _build_name_key(name: str) -> str:
    """Ignore case, spacing, accents and the style of apostrophes."""
    characters = unicodedata.normalize("NFKD", collapse_whitespace(name).casefold().replace("\u2019", "'"))
    return "".join(character for character in characters if not unicodedata.combining(character))


def _resolve_reference(reference: str, names: Mapping[UUID, str], *, noun: str) -> UUID:
    if row_id := _find_id(reference, names):
        return row_id
    known_names = ", ".join(sorted(names.values())) or "none"
    raise NotFoundError(f"{noun.capitalize()} '{reference}' does not exist ({noun}s: {known_names})")


def _require_unique_name(name: str, other_names: Mapping[UUID, str], *, noun: str) -> None:
    if row_id := _find_id(name, other_names):
        raise ConflictError(f"{noun.capitalize()} '{other_names[row_id]}' already exists; use edit-{noun}")


def _normalize_text(text: str | None, *, field: str, max_length: int) -> str | None:
    text = collapse_whitespace(text or "")
    if len(text) > max_length:
        raise InvalidInputError(f"{field} must have at most {max_length} characters", field=field)
    return text or None


def _normalize_name(text: str, *, field: str) -> str:
    if name := _normalize_text(text, field=field, max_length=MAX_NAME_LENGTH):
        return name
    raise InvalidInputError(f"{field} must not be empty", field=field)


def _require_location_near_region(campaign: Campaign, partner: Partner) -> None:
    margin = MAX_REGION_MARGIN_DEGREES
    is_near_region = (
        campaign.south - margin <= partner.lat <= campaign.north + margin
        and campaign.west - margin <= partner.lng <= campaign.east + margin
    )
    if not is_near_region:
        raise InvalidInputError(
            f"location {partner.lat},{partner.lng} is far from the campaign's region (latitude "
            f"{campaign.south:.2f} to {campaign.north:.2f}, longitude {campaign.west:.2f} to "
            f"{campaign.east:.2f}); the latitude comes first",
            field="location",
        )
