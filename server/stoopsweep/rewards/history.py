"""The user's ledger, with the cleanup or the redemption behind each entry."""

from typing import Any
from uuid import UUID

from sqlalchemy import Row, select

from stoopsweep.contributions.models import Contribution
from stoopsweep.core.context import Context
from stoopsweep.core.pagination import PageRequest, fetch_page
from stoopsweep.points.models import LedgerEntry, LedgerEntryKind
from stoopsweep.rewards.models import Offer, Partner, Redemption
from stoopsweep.rewards.schemas import HistoryRedemption, PointsEntryPage, PointsEntryRead


async def list_points_entries(context: Context, *, user_id: UUID, page: PageRequest) -> PointsEntryPage:
    # Devices choose both kinds of id, so a redemption's id can equal that of another user's contribution.
    is_reward = LedgerEntry.kind.in_([LedgerEntryKind.REDEMPTION, LedgerEntryKind.REFUND])
    partner_name = select(Partner.name).join(Offer).where(Offer.id == Redemption.offer_id)
    statement = (
        select(LedgerEntry, Contribution, Redemption, partner_name.label("partner_name"))
        .select_from(LedgerEntry)
        .outerjoin(Contribution, ~is_reward & (Contribution.id == LedgerEntry.source_id))
        .outerjoin(Redemption, is_reward & (Redemption.id == LedgerEntry.source_id))
        .where(LedgerEntry.user_id == user_id)
    )
    rows, next_cursor = await fetch_page(
        context.session,
        statement,
        page=page,
        sort_columns=[LedgerEntry.created_at, LedgerEntry.id],
        descending=True,
    )
    return PointsEntryPage(items=[_build_entry_read(context, row) for row in rows], next_cursor=next_cursor)


def _build_entry_read(context: Context, row: Row[*tuple[Any, ...]]) -> PointsEntryRead:
    entry: LedgerEntry = row.LedgerEntry
    return PointsEntryRead(
        id=entry.id,
        kind=entry.kind,
        amount=entry.amount,
        created_at=entry.created_at,
        contribution=row.Contribution,
        redemption=row.Redemption and _build_history_redemption(context, row.Redemption, row.partner_name),
    )


def _build_history_redemption(
    context: Context, redemption: Redemption, partner_name: str
) -> HistoryRedemption:
    return HistoryRedemption(
        id=redemption.id,
        offer_title=redemption.offer_title,
        partner_name=partner_name,
        status=redemption.get_status(context.now),
    )
