"""Decides which event and which group a contribution counts for."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import DateTime, bindparam, select

from stoopsweep.contributions.changes import record_changes, take_snapshot
from stoopsweep.contributions.models import Contribution, ContributionStatus
from stoopsweep.core.context import Context
from stoopsweep.core.parameters import CAMPAIGN_ID
from stoopsweep.events.models import EVENT_WINDOW_LEAD_TIME, Event, Rsvp
from stoopsweep.events.visibility import IS_EVENT_NOT_HIDDEN
from stoopsweep.groups.models import Group, Membership
from stoopsweep.users.service import lock_user

# An event lasts at most 12 hours and keeps its start date after a check-in, so an older check-in belongs
# to an event that has ended. The bound keeps the lookup independent of the length of the user's history.
MAX_CHECK_IN_AGE = timedelta(days=2)

INSTANT = bindparam("instant", type_=DateTime(timezone=True))

SELECT_CHECKED_IN_EVENT = (
    select(Event)
    .join(Rsvp, Rsvp.event_id == Event.id)
    .where(
        Rsvp.user_id == bindparam("user_id"),
        Rsvp.checked_in_at >= INSTANT - MAX_CHECK_IN_AGE,
        Event.campaign_id == CAMPAIGN_ID,
        Event.starts_at <= INSTANT + EVENT_WINDOW_LEAD_TIME,
        Event.ends_at >= INSTANT,
        Event.cancelled_at.is_(None),
        IS_EVENT_NOT_HIDDEN,
    )
    .order_by(Rsvp.checked_in_at.desc(), Event.id)
    .limit(1)
)

SELECT_VALID_GROUP_ID = (
    select(Group.id)
    .join(Membership, Membership.group_id == Group.id)
    .where(
        Group.id == bindparam("group_id"),
        Group.campaign_id == CAMPAIGN_ID,
        Group.hidden_at.is_(None),
        Membership.user_id == bindparam("user_id"),
    )
)


async def find_checked_in_event(
    context: Context, *, user_id: UUID, campaign_id: UUID, instant: datetime
) -> Event | None:
    """Return the event that a contribution logged at `instant` belongs to. The latest check-in wins."""
    return await context.session.scalar(
        SELECT_CHECKED_IN_EVENT, {"user_id": user_id, "campaign_id": campaign_id, "instant": instant}
    )


async def find_valid_group_id(
    context: Context, *, user_id: UUID, campaign_id: UUID, group_id: UUID | None
) -> UUID | None:
    """Return `group_id` if it is a visible group of the campaign with the user as a member, else None."""
    if group_id is None:
        return None
    return await context.session.scalar(
        SELECT_VALID_GROUP_ID, {"user_id": user_id, "campaign_id": campaign_id, "group_id": group_id}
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
