"""A notification never quotes what its recipient may not read."""

import pytest

from tests.account_deletion.steps import delete_account
from tests.events.factories import create_event
from tests.events.steps import post_code_check_in, post_rsvp, put_event
from tests.groups.factories import add_member
from tests.groups.steps import remove_member
from tests.notifications.steps import list_notification_titles
from tests.support.database import update_row


async def test_removed_attendee_is_not_told_the_new_meeting_point(
    runtime, client, host_client, members_only_group, members_only_event
):
    await add_member(runtime, members_only_group, client.user)
    (await post_code_check_in(client, members_only_event.id)).raise_for_status()
    (await remove_member(host_client, members_only_group, client.user)).raise_for_status()

    changes = {"startDate": "2027-01-13", "meetingPoint": "Side gate"}
    (await put_event(host_client, members_only_event.id, **changes)).raise_for_status()

    assert await list_notification_titles(client) == ["You were removed from Eco Club"]


@pytest.mark.parametrize("hidden_kind", ["event", "group"])
async def test_promotion_at_a_hidden_event_is_not_announced(
    runtime, clock, client, other_client, host_group, hidden_kind
):
    event = await create_event(runtime, host_group, capacity=1)
    (await post_rsvp(client, event.id)).raise_for_status()
    (await post_rsvp(other_client, event.id)).raise_for_status()
    await update_row(runtime, {"event": event, "group": host_group}[hidden_kind], hidden_at=clock.now)

    await delete_account(client)

    assert await list_notification_titles(other_client) == []


async def test_succession_in_a_hidden_group_is_not_announced(runtime, clock, client, host_client, host_group):
    await add_member(runtime, host_group, client.user)
    await update_row(runtime, host_group, hidden_at=clock.now)

    await delete_account(host_client)

    assert await list_notification_titles(client) == []
