"""Propagates a change of a contribution to the ledger, the rollups and the live sockets.

Every write has the same steps: lock the author, `take_snapshot`, change the row, `record_changes`.
The author's lock serializes all writes to that user's contributions, balance and daily cap.
"""

from collections.abc import Mapping
from uuid import UUID

from sqlalchemy import select

from stoopsweep.contributions.models import Contribution, ContributionStatus
from stoopsweep.core.context import Context
from stoopsweep.core.errors import NotFoundError
from stoopsweep.core.live_messages import LiveMessage, LiveMessageKind, publish_live_message
from stoopsweep.points.ledger import add_ledger_entry
from stoopsweep.points.models import LedgerEntryKind
from stoopsweep.stats.rollups import ContributionChange, ContributionSnapshot, apply_contribution_delta
from stoopsweep.users.models import User
from stoopsweep.users.service import lock_user


async def lock_contribution(context: Context, *, contribution_id: UUID) -> tuple[User, Contribution]:
    """Lock the author, and return the author and the current values of the contribution."""
    user_id = await context.session.scalar(
        select(Contribution.user_id).where(Contribution.id == contribution_id)
    )
    if user_id is None:
        raise NotFoundError(f"Contribution {contribution_id} does not exist")
    user = await lock_user(context, user_id=user_id)
    return user, await context.session.get_one(Contribution, contribution_id, populate_existing=True)


def take_snapshot(contribution: Contribution) -> ContributionSnapshot | None:
    if contribution.status is not ContributionStatus.ACTIVE:
        return None
    return ContributionSnapshot(
        group_id=contribution.group_id,
        location=contribution.get_location(),
        logged_date=contribution.logged_date,
        bags=contribution.bags,
        pounds=contribution.pounds,
        points=contribution.points,
        bonus_points=contribution.bonus_points,
    )


async def record_changes(
    context: Context,
    *,
    user: User,
    old_snapshots: Mapping[Contribution, ContributionSnapshot | None],
    ledger_kind: LedgerEntryKind = LedgerEntryKind.CORRECTION,
) -> None:
    """Record the difference between each contribution's old snapshot and its current values."""
    changes = [
        ContributionChange(
            contribution.id, contribution.campaign_id, old=old, new=take_snapshot(contribution)
        )
        for contribution, old in old_snapshots.items()
    ]
    for change in changes:
        if user.deletion_requested_at is None:
            _add_ledger_entries(context, user=user, change=change, ledger_kind=ledger_kind)
        _publish_change(context, change)
    await apply_contribution_delta(context, user=user, changes=changes)


def _add_ledger_entries(
    context: Context, *, user: User, change: ContributionChange, ledger_kind: LedgerEntryKind
) -> None:
    signed_snapshots = change.list_signed_snapshots()
    points = sum(sign * snapshot.points for sign, snapshot in signed_snapshots)
    bonus_points = sum(sign * snapshot.bonus_points for sign, snapshot in signed_snapshots)
    for kind, amount in ((ledger_kind, points - bonus_points), (LedgerEntryKind.REPORT_BONUS, bonus_points)):
        add_ledger_entry(context, user=user, kind=kind, amount=amount, source_id=change.contribution_id)


def _publish_change(context: Context, change: ContributionChange) -> None:
    """Notify the devices that show the old position and those that show the new one."""
    locations = [snapshot.location for _, snapshot in change.list_signed_snapshots()]
    for lat, lng in dict.fromkeys((location.lat, location.lng) for location in locations):
        message = LiveMessage(kind=LiveMessageKind.CONTRIBUTION, id=change.contribution_id, lat=lat, lng=lng)
        publish_live_message(context, topic_id=change.campaign_id, message=message)
