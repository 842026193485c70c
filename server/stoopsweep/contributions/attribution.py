"""Decides which event and which group a contribution counts for."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import DateTime, Uuid, and_, bindparam, or_, select

from stoopsweep.contributions.changes import record_changes, take_snapshot
from stoopsweep.contributions.models import Contribution, ContributionStatus
from stoopsweep.core.context import Context
from stoopsweep.core.parameters import CAMPAIGN_ID
from stoopsweep.events.models import EVENT_WINDOW_LEAD_TIME, CheckInMethod, Event, Rsvp
from stoopsweep.events.visibility import IS_EVENT_NOT_HIDDEN
from stoopsweep.groups.access import APPROVAL_GROUP_IDS, build_restricted_group_filter
from stoopsweep.groups.models import Group, Membership
from stoopsweep.users.service import lock_user

# An event lasts at most 12 hours and keeps its start date after a check-in, so an older check-in belongs
# to an event that has ended. The bound keeps the lookup independent of the length of the user's history.
MAX_CHECK_IN_AGE = timedelta(days=2)

INSTANT = bindparam("instant", type_=DateTime(timezone=True))
USER_ID = bindparam("user_id", type_=Uuid())
CHOSEN_GROUP_ID = bindparam("chosen_group_id", None, type_=Uuid())
CURRENT_EVENT_ID = bindparam("current_event_id", None, type_=Uuid())

# An organizer's later check-in would move the contribution out of the group that keeps it anonymous.
REVEALS_AUTHOR = and_(
    Rsvp.check_in_method == CheckInMethod.ORGANIZER,
    Rsvp.checked_in_at > INSTANT,
    Event.group_id != CHOSEN_GROUP_ID,
    APPROVAL_GROUP_IDS.where(Group.id == CHOSEN_GROUP_ID).exists(),
)

# A former member's contributions stay with a members-only event, but no new one joins them.
ACCEPTS_CONTRIBUTION = or_(
    ~build_restricted_group_filter(Event.group_id, viewer_id=USER_ID), Event.id == CURRENT_EVENT_ID
)

SELECT_CHECKED_IN_EVENT = (
    select(Event)
    .join(Rsvp, Rsvp.event_id == Event.id)
    .where(
        Rsvp.user_id == USER_ID,
        Rsvp.checked_in_at >= INSTANT - MAX_CHECK_IN_AGE,
        Event.campaign_id == CAMPAIGN_ID,
        Event.starts_at <= INSTANT + EVENT_WINDOW_LEAD_TIME,
        Event.ends_at >= INSTANT,
        or_(Event.cancelled_at.is_(None), Event.cancelled_at > INSTANT),
        IS_EVENT_NOT_HIDDEN,
        ACCEPTS_CONTRIBUTION,
        ~REVEALS_AUTHOR,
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
        Membership.user_id == USER_ID,
    )
)


async def find_checked_in_event(
    context: Context, *, user_id: UUID, campaign_id: UUID, instant: datetime
) -> Event | None:
    """Return the event with the user's check-in whose window contains `instant`. The latest check-in wins."""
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


async def attribute_new_contribution(context: Context, *, contribution: Contribution) -> None:
    await _assign_event_and_group(context, contribution)
    if contribution.event_id is not None:
        host_group = await context.session.get_one(Group, contribution.group_id)
        if host_group.requires_approval:
            # The contribution must stay anonymous if an organizer undoes the check-in.
            contribution.chosen_group_id = host_group.id


async def attribute_contributions_to_event(context: Context, *, user_id: UUID, event: Event) -> None:
    """Recompute the event and group of the user's contributions that belong or could belong to `event`.

    Call it after a check-in to `event` is added or removed.
    """
    user = await lock_user(context, user_id=user_id)
    contributions = await context.session.scalars(
        select(Contribution)
        .where(
            Contribution.user_id == user_id,
            Contribution.campaign_id == event.campaign_id,
            # An edit of the event's times can leave its contributions outside its window.
            or_(
                Contribution.logged_at.between(event.window_opens_at, event.ends_at),
                Contribution.event_id == event.id,
            ),
            Contribution.status != ContributionStatus.DELETED,
        )
        .execution_options(populate_existing=True)
    )
    old_snapshots = {contribution: take_snapshot(contribution) for contribution in contributions}
    for contribution in old_snapshots:
        await _assign_event_and_group(context, contribution)
    await record_changes(context, user=user, old_snapshots=old_snapshots)


async def _assign_event_and_group(context: Context, contribution: Contribution) -> None:
    event = await context.session.scalar(
        SELECT_CHECKED_IN_EVENT,
        {
            "user_id": contribution.user_id,
            "campaign_id": contribution.campaign_id,
            "instant": contribution.logged_at,
            "chosen_group_id": contribution.chosen_group_id,
            "current_event_id": contribution.event_id,
        },
    )
    contribution.event_id = event.id if event else None
    contribution.group_id = event.group_id if event else contribution.chosen_group_id
