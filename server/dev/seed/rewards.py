"""Fictional partners and their offers, and one used and one refunded code of the volunteer login."""

from dataclasses import asdict, dataclass
from datetime import timedelta
from uuid import UUID, uuid4

from dev.logins import STAFF_LOGIN, VOLUNTEER_LOGIN
from dev.seed.state import SeedState
from stoopsweep.campaigns.models import Campaign
from stoopsweep.core.context import Context
from stoopsweep.rewards.administration import save_offer, save_partner
from stoopsweep.rewards.models import Offer, Partner, PartnerCategory, StaffRole
from stoopsweep.rewards.schemas import RedemptionCreate
from stoopsweep.rewards.service import create_redemption
from stoopsweep.rewards.validation import mark_redemption_used

OFFER_DURATION = timedelta(days=120)


@dataclass(frozen=True)
class DemoPartner:
    name: str
    category: PartnerCategory
    address: str
    lat: float
    lng: float


@dataclass(frozen=True)
class DemoOffer:
    title: str
    cost_points: int
    stock: int
    description: str | None = None


CAFE = DemoPartner("Corner Stoop Café", PartnerCategory.CAFE, "5th Ave at Carroll St", 40.6754, -73.9812)
COFFEE_OFFER = DemoOffer("Any small coffee", 150, 15, "Hot or iced, with any milk.")
OFFERS_BY_PARTNER = {
    CAFE: [COFFEE_OFFER, DemoOffer("Reusable cup", 600, 0)],
    DemoPartner("Third Rail Slices", PartnerCategory.RESTAURANT, "5th Ave at 9th St", 40.6692, -73.9863): [
        DemoOffer("A plain slice", 250, 6, "Toppings are extra.")
    ],
    DemoPartner("Canal Cycle Co-op", PartnerCategory.BIKES, "3rd Ave at Union St", 40.6783, -73.9853): [
        DemoOffer("Bike tune-up", 4000, 3, "Brakes, gears and tires. Parts are not included.")
    ],
    DemoPartner("Dog-Ear Books", PartnerCategory.BOOKS, "7th Ave at Berkeley Pl", 40.6753, -73.9747): [
        DemoOffer("Any used paperback", 400, 20)
    ],
    DemoPartner("Tree Pit Plants", PartnerCategory.PLANTS, "Smith St at 3rd St", 40.6785, -73.9957): [
        DemoOffer("A potted herb", 300, 12, "Basil, mint or thyme.")
    ],
    DemoPartner("Lantern Cinema", PartnerCategory.ENTERTAINMENT, "2nd Ave at E 7th St", 40.7280, -73.9879): [
        DemoOffer("Weekday matinee ticket", 900, 8, "Monday to Friday, before 5 PM.")
    ],
    DemoPartner("Elevated Greens", PartnerCategory.GROCERY, "30th Ave at 31st St", 40.7668, -73.9214): [
        DemoOffer("$5 of fresh produce", 500, 40)
    ],
}


async def create_demo_partner(
    context: Context, *, campaign: Campaign, definition: DemoPartner, staff_id: UUID | None
) -> Partner:
    partner = Partner(campaign_id=campaign.id, **asdict(definition))
    await save_partner(context.session, campaign=campaign, partner=partner)
    if staff_id is not None:
        context.session.add(StaffRole(user_id=staff_id, partner_id=partner.id))
    return partner


async def create_demo_offer(context: Context, *, partner: Partner, definition: DemoOffer) -> UUID:
    offer = Offer(partner_id=partner.id, expires_at=context.now + OFFER_DURATION, **asdict(definition))
    await save_offer(context.session, offer=offer)
    return offer.id


async def seed_rewards(state: SeedState) -> None:
    offer_ids: dict[DemoOffer, UUID] = {}
    async with state.open_user_context(state.get_login_user(STAFF_LOGIN), state.now) as (context, staff):
        for definition, offers in OFFERS_BY_PARTNER.items():
            staff_id = staff.id if definition is CAFE else None
            partner = await create_demo_partner(
                context, campaign=state.campaign, definition=definition, staff_id=staff_id
            )
            for offer in offers:
                offer_ids[offer] = await create_demo_offer(context, partner=partner, definition=offer)

    # The first code has expired when the second is issued, which refunds it.
    await _redeem_offer(state, offer_ids[COFFEE_OFFER], age=timedelta(minutes=20))
    redemption_id = await _redeem_offer(state, offer_ids[COFFEE_OFFER], age=timedelta(minutes=1))
    async with state.open_user_context(staff, state.now) as (context, _):
        await mark_redemption_used(
            context, staff_id=staff.id, redemption_id=redemption_id, request_id=uuid4()
        )


async def _redeem_offer(state: SeedState, offer_id: UUID, *, age: timedelta) -> UUID:
    body = RedemptionCreate(id=uuid4(), offer_id=offer_id)
    volunteer = state.get_login_user(VOLUNTEER_LOGIN)
    async with state.open_user_context(volunteer, state.now - age) as (context, user):
        await create_redemption(context, user_id=user.id, body=body)
    return body.id
