"""A user is told when an organizer revokes their membership, role or RSVP."""

import pytest

from tests.events.factories import create_event
from tests.events.steps import delete_rsvp, post_rsvp
from tests.groups.factories import add_member
from tests.groups.steps import leave_group, remove_member, set_role, update_group
from tests.notifications.steps import list_notification_titles, list_notifications


@pytest.fixture
async def member(other_client, runtime, open_group):
    await add_member(runtime, open_group, other_client.user)
    return other_client


@pytest.fixture
async def second_organizer(other_client, runtime, open_group):
    await add_member(runtime, open_group, other_client.user, role="organizer")
    return other_client


async def test_repeated_removal_notifies_member_once(client, member, open_group, push_sender):
    await remove_member(client, open_group, member.user)
    await remove_member(client, open_group, member.user)

    assert [(message.user_id, message.title) for message in push_sender.messages] == [
        (member.user.id, "You were removed from 3rd Street Block Club")
    ]


async def test_removal_uses_kind_that_release_1_0_0_accepts(client, member, open_group):
    await remove_member(client, open_group, member.user)

    (notification,) = await list_notifications(member)
    assert (notification["kind"], notification["targetId"]) == ("join_declined", str(open_group.id))


async def test_removal_from_approval_group_mentions_rsvps(client, other_client, runtime, school_group):
    await add_member(runtime, school_group, other_client.user)

    await remove_member(client, school_group, other_client.user)

    (notification,) = await list_notifications(other_client)
    assert notification["body"] == "Any RSVPs to its events are cancelled. You keep your cleanups and points."


async def test_demotion_notifies_organizer(client, second_organizer, open_group):
    await set_role(client, open_group, second_organizer.user, "member")

    assert await list_notification_titles(second_organizer) == ["You're no longer an organizer"]


async def test_self_demotion_notifies_nobody(second_organizer, open_group, push_sender):
    (await set_role(second_organizer, open_group, second_organizer.user, "member")).raise_for_status()

    assert push_sender.messages == []


async def test_self_removal_notifies_nobody(second_organizer, open_group, push_sender):
    (await remove_member(second_organizer, open_group, second_organizer.user)).raise_for_status()

    assert push_sender.messages == []


async def test_leaving_notifies_nobody(member, open_group, push_sender):
    (await leave_group(member, open_group)).raise_for_status()

    assert push_sender.messages == []


async def test_requiring_approval_notifies_non_member_once_for_all_rsvps(
    client, other_client, runtime, open_group
):
    for _ in range(2):
        await post_rsvp(other_client, (await create_event(runtime, open_group)).id)

    await update_group(client, open_group, requiresApproval=True)

    assert await list_notification_titles(other_client) == ["3rd Street Block Club is now members only"]


async def test_requiring_approval_skips_non_member_who_had_cancelled(
    client, other_client, runtime, open_group
):
    event = await create_event(runtime, open_group)
    await post_rsvp(other_client, event.id)
    await delete_rsvp(other_client, event.id)

    (await update_group(client, open_group, requiresApproval=True)).raise_for_status()

    assert await list_notification_titles(other_client) == []
