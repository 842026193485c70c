"""The wording and recipients of each notification about a group."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Select

from stoopsweep.core.context import Context
from stoopsweep.groups.access import select_member_ids
from stoopsweep.groups.models import Group, MembershipRole
from stoopsweep.notifications.models import NotificationKind
from stoopsweep.notifications.service import notify_users
from stoopsweep.users.models import DEFAULT_DISPLAY_NAME, User

# The 1.0.0 app rejects a whole inbox page that contains an unknown kind, so a revoked membership,
# role or RSVP reuses the kind of a declined request, which has the same target, icon and setting.
ACCESS_REVOKED_KIND = NotificationKind.JOIN_DECLINED


async def notify_join_requested(context: Context, *, group: Group, user: User) -> None:
    await _notify_about_group(
        context,
        group,
        user_ids=select_member_ids(group.id, role=MembershipRole.ORGANIZER),
        kind=NotificationKind.JOIN_REQUESTED,
        title=f"{user.display_name or DEFAULT_DISPLAY_NAME} asked to join",
        body=f"Approve or decline their request for {group.name}.",
        mentioned_user_id=user.id,
    )


async def notify_join_approved(context: Context, *, group: Group, user_ids: Collection[UUID]) -> None:
    await _notify_about_group(
        context,
        group,
        user_ids=user_ids,
        kind=NotificationKind.JOIN_APPROVED,
        title=f"Welcome to {group.name}",
        body="Your request to join was approved.",
    )


async def notify_join_declined(context: Context, *, group: Group, user_ids: Collection[UUID]) -> None:
    await _notify_about_group(
        context,
        group,
        user_ids=user_ids,
        kind=NotificationKind.JOIN_DECLINED,
        title="Your request wasn't approved",
        body=f"{group.name} didn't add you this time.",
    )


async def notify_organizer_assigned(context: Context, *, group: Group, user_id: UUID) -> None:
    await _notify_about_group(
        context,
        group,
        user_ids=[user_id],
        kind=NotificationKind.ORGANIZER_ASSIGNED,
        title="You're now an organizer",
        body=f"You can host events and manage members for {group.name}.",
    )


async def notify_organizer_demoted(context: Context, *, group: Group, user_id: UUID) -> None:
    await _notify_about_group(
        context,
        group,
        user_ids=[user_id],
        kind=ACCESS_REVOKED_KIND,
        title="You're no longer an organizer",
        body=f"You're still a member of {group.name}.",
    )


async def notify_member_removed(context: Context, *, group: Group, user_id: UUID) -> None:
    rsvp_notice = "Any RSVPs to its events are cancelled. " if group.requires_approval else ""
    await _notify_about_group(
        context,
        group,
        user_ids=[user_id],
        kind=ACCESS_REVOKED_KIND,
        title=f"You were removed from {group.name}",
        body=f"{rsvp_notice}You keep your cleanups and points.",
    )


async def notify_non_member_rsvps_cancelled(
    context: Context, *, group: Group, user_ids: Collection[UUID]
) -> None:
    await _notify_about_group(
        context,
        group,
        user_ids=user_ids,
        kind=ACCESS_REVOKED_KIND,
        title=f"{group.name} is now members only",
        body="Your RSVPs to its events are cancelled. Ask to join, then RSVP again.",
    )


async def _notify_about_group(
    context: Context,
    group: Group,
    *,
    user_ids: Collection[UUID] | Select[UUID],
    kind: NotificationKind,
    title: str,
    body: str,
    mentioned_user_id: UUID | None = None,
) -> None:
    """Sends nothing for a hidden group, whose members can still change when an account is deleted."""
    if group.hidden_at is None:
        await notify_users(
            context,
            user_ids=user_ids,
            kind=kind,
            title=title,
            body=body,
            target_id=group.id,
            mentioned_user_id=mentioned_user_id,
        )
