"""Assigns areas to the items that were saved before those areas existed."""

from uuid import UUID

from sqlalchemy import select

from stoopsweep.contributions.changes import lock_contribution, record_changes, take_snapshot
from stoopsweep.contributions.models import Contribution, ContributionStatus
from stoopsweep.core.context import Context, open_context
from stoopsweep.events.models import Event
from stoopsweep.geo.locations import build_assignable_filter, fill_pending_areas
from stoopsweep.geo.models import LocatedMixin
from stoopsweep.reports.models import Report

ASSIGNMENT_BATCH_SIZE = 500


async def assign_pending_contribution_areas(context: Context) -> None:
    """Assign the areas that were missing when a contribution was saved, and add it to their totals."""
    result = await context.session.scalars(
        select(Contribution.id)
        .where(Contribution.status == ContributionStatus.ACTIVE, build_assignable_filter(Contribution))
        .limit(ASSIGNMENT_BATCH_SIZE)
    )
    contribution_ids = result.all()
    # The commit returns the connection to the pool, which may have only one.
    await context.session.commit()
    for contribution_id in contribution_ids:
        # One transaction each: locking an author while holding rollup rows could deadlock.
        async with open_context(context.runtime) as item_context:
            await _assign_contribution_areas(item_context, contribution_id)
    if len(contribution_ids) == ASSIGNMENT_BATCH_SIZE:
        context.enqueue_job(assign_pending_contribution_areas)


async def assign_pending_item_areas(context: Context) -> None:
    """Assign the missing areas of events and reports, which count for no totals."""
    await _assign_model_areas(context, Event)
    await _assign_model_areas(context, Report)


async def _assign_model_areas(context: Context, model: type[LocatedMixin]) -> None:
    items = await context.session.scalars(
        select(model)
        .where(build_assignable_filter(model))
        .limit(ASSIGNMENT_BATCH_SIZE)
        .with_for_update(of=model, key_share=True, skip_locked=True)
    )
    for item in items.all():
        await fill_pending_areas(context, item=item)


async def _assign_contribution_areas(context: Context, contribution_id: UUID) -> None:
    user, contribution = await lock_contribution(context, contribution_id=contribution_id)
    old_snapshot = take_snapshot(contribution)
    await fill_pending_areas(context, item=contribution)
    await record_changes(context, user=user, old_snapshots={contribution: old_snapshot})
