from datetime import UTC, datetime

from stoopsweep.rewards.models import Offer, Partner, PartnerCategory, StaffRole
from tests.geo.factories import PARK_SLOPE_POINT
from tests.support.database import insert_row


async def create_partner(runtime, campaign, **values):
    defaults = {"name": "Corner Café", "category": PartnerCategory.CAFE, **PARK_SLOPE_POINT}
    return await insert_row(runtime, Partner(campaign_id=campaign.id, **defaults | values))


async def create_offer(runtime, partner, **values):
    defaults = {
        "title": "Any small coffee",
        "cost_points": 150,
        "stock": 5,
        "expires_at": datetime(2099, 1, 1, tzinfo=UTC),
    }
    return await insert_row(runtime, Offer(partner_id=partner.id, **defaults | values))


async def create_staff_role(runtime, partner, user):
    return await insert_row(runtime, StaffRole(partner_id=partner.id, user_id=user.id))
