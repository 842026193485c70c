"""Decides which event and which group a contribution counts for."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from stoopsweep.contributions.changes import record_changes, take_snapshot
from stoopsweep.contributions.models import Contribution, ContributionStatus
from stoopsweep.core.context import Context
from stoopsweep.events.models import EVENT_WINDOW_LEAD_TIME, Event, Rsvp
from stoopsweep.groups.models import Group, Membership
from stoopsweep.users.service import lock_user


async def find_checked_in_event(
    context: Context, *, user_id: UUID, campaign_id: UUID, instant: datetime
) -> Event | None:
    """Return the event that a contribution logged at `instant` belongs to. The latest check-in wins."""
    return await context.session.scalar(
        select(Event)
        .join(Rsvp, Rsvp.event_id == Event.id)
        .join(Group, Group.id == Event.group_id)
        .where(
            Rsvp.user_id == user_id,
            Rsvp.checked_in_at.is_not(None),
            Event.campaign_id == campaign_id,
            Event.starts_at <= instant + EVENT_WINDOW_LEAD_TIME,
            Event.ends_at >= instant,
            Event.cancelled_at.is_(None),
            Event.hidden_at.is_(None),
            Group.hidden_at.is_(None),
        )
        .order_by(Rsvp.checked_in_at.desc(), Event.id)
        .limit(1)
    )


async def find_valid_group_id(
    context: Context, *, user_id: UUID, campaign_id: UUID, group_id: UUID | None
) -> UUID | None:
    """Return `group_id` if it is a visible group of the campaign with the user as a member, else None."""
    if group_id is None:
        return None
    return await context.session.scalar(
        select(Group.id)
        .join(Membership, Membership.group_id == Group.id)
        .where(
            Group.id == group_id,
            Group.campaign_id == campaign_id,
            Group.hidden_at.is_(None),
            Membership.user_id == user_id,
        )
    )


async def assign_event_and_group(context: Context, *, contribution: Contribution) -> None:
    event = await find_checked_in_event(
        context,
        user_id=contribution.user_id,
        campaign_id=contribution.campaign_id,
        instant=contribution.logged_at,
    )
    contribution.event_id = event.id if event else None
    contribution.group_id = event.group_id if event else contribution.chosen_group_id


async def attribute_contributions_to_event(context: Context, *, user_id: UUID, event: Event) -> None:
    """Recompute the event and group of the user's contributions in the window of `event`.

    Call it after a check-in to `event` is added or removed.
    """
    user = await lock_user(context, user_id=user_id)
    contributions = await context.session.scalars(
        select(Contribution)
        .where(
            Contribution.user_id == user_id,
            Contribution.campaign_id == event.campaign_id,
            Contribution.logged_at.between(event.starts_at - EVENT_WINDOW_LEAD_TIME, event.ends_at),
            Contribution.status != ContributionStatus.DELETED,
        )
        .execution_options(populate_existing=True)
    )
    old_snapshots = {contribution: take_snapshot(contribution) for contribution in contributions}
    for contribution in old_snapshots:
        await assign_event_and_group(context, contribution=contribution)
    await record_changes(context, user=user, old_snapshots=old_snapshots)
