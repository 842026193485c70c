from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, func, select

from stoopsweep.campaigns.models import Campaign, CampaignStatus
from stoopsweep.core.context import Context
from stoopsweep.core.errors import NotFoundError
from stoopsweep.rewards.expiry import IS_UNSETTLED, build_refund_due_filter
from stoopsweep.rewards.models import Offer, Partner, Redemption, RedemptionStatus, StaffRole
from stoopsweep.rewards.schemas import OfferPage, OfferRead, PartnerRead, RedemptionRead, RewardsAccountRead
from stoopsweep.users.models import User


def select_redemptions() -> Select[Redemption, Partner]:
    return select(Redemption, Partner).select_from(Redemption).join(Offer).join(Partner)


def select_offers(*, campaign_id: UUID, now: datetime) -> Select[Offer, Partner, int]:
    """Select each offer, its partner, and its stock including expired codes that are not yet restocked."""
    overdue_counts = (
        select(Redemption.offer_id, func.count().label("code_count"))
        .where(build_refund_due_filter(now), Redemption.status == RedemptionStatus.ISSUED)
        .group_by(Redemption.offer_id)
        .subquery()
    )
    return (
        select(Offer, Partner, Offer.stock + func.coalesce(overdue_counts.c.code_count, 0))
        .join_from(Offer, Partner)
        .outerjoin(overdue_counts, overdue_counts.c.offer_id == Offer.id)
        .where(Partner.campaign_id == campaign_id)
        .order_by(Offer.cost_points, Offer.title, Offer.id)
    )


def build_redemption_read(context: Context, redemption: Redemption, partner: Partner) -> RedemptionRead:
    return RedemptionRead(
        id=redemption.id,
        offer_id=redemption.offer_id,
        offer_title=redemption.offer_title,
        offer_description=redemption.offer_description,
        partner=PartnerRead.model_validate(partner),
        code=redemption.code,
        cost_points=redemption.cost_points,
        status=redemption.get_status(context.now),
        issued_at=redemption.issued_at,
        expires_at=redemption.expires_at,
        used_at=redemption.used_at,
        server_time=context.now,
    )


async def list_offers(context: Context, *, campaign: Campaign) -> OfferPage:
    if not campaign.rewards_enabled or campaign.get_status(context.now) is CampaignStatus.ENDED:
        return OfferPage(items=[])
    rows = await context.session.execute(
        select_offers(campaign_id=campaign.id, now=context.now).where(Offer.expires_at > context.now)
    )
    return OfferPage(items=[_build_offer_read(*row) for row in rows])


async def get_redemption_read(context: Context, *, user_id: UUID, redemption_id: UUID) -> RedemptionRead:
    result = await context.session.execute(
        select_redemptions().where(Redemption.id == redemption_id, Redemption.user_id == user_id)
    )
    if (row := result.one_or_none()) is None:
        raise NotFoundError(f"Redemption {redemption_id} does not exist")
    return build_redemption_read(context, *row)


async def get_rewards_account(context: Context, *, user: User) -> RewardsAccountRead:
    redemption_rows = await context.session.execute(
        select_redemptions()
        .where(Redemption.user_id == user.id, IS_UNSETTLED)
        .order_by(Redemption.expires_at, Redemption.id)
    )
    staff_partners = await context.session.scalars(
        select(Partner).join(StaffRole).where(StaffRole.user_id == user.id).order_by(Partner.name)
    )
    return RewardsAccountRead(
        balance=user.points,
        open_redemptions=[build_redemption_read(context, *row) for row in redemption_rows],
        staff_partners=[PartnerRead.model_validate(partner) for partner in staff_partners],
    )


def _build_offer_read(offer: Offer, partner: Partner, stock: int) -> OfferRead:
    return OfferRead(
        id=offer.id,
        partner=PartnerRead.model_validate(partner),
        title=offer.title,
        description=offer.description,
        cost_points=offer.cost_points,
        stock=stock,
        expires_at=offer.expires_at,
    )
