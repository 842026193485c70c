from stoopsweep.notifications.models import NotificationKind
from tests.notifications.steps import list_notifications, send_notification


async def set_muted(client, *kinds, is_muted=True):
    await client.patch("/notifications/preferences", json={"kinds": kinds, "isMuted": is_muted})


async def list_muted_kinds(client):
    return (await client.get("/notifications/preferences")).json()["mutedKinds"]


async def test_muting_twice_stores_the_kind_once(client):
    await set_muted(client, "event_created")
    await set_muted(client, "event_created", "join_approved")

    assert await list_muted_kinds(client) == ["event_created", "join_approved"]


async def test_unmuting_keeps_the_other_muted_kinds(client):
    await set_muted(client, "event_created", "join_approved")

    await set_muted(client, "event_created", is_muted=False)

    assert await list_muted_kinds(client) == ["join_approved"]


async def test_muted_kind_is_neither_pushed_nor_mailed(client, runtime, push_sender, email_sender):
    await set_muted(client, "event_changed")

    await send_notification(runtime, client.user, kind=NotificationKind.EVENT_CHANGED)

    assert (push_sender.messages, email_sender.messages) == ([], [])


async def test_muted_kind_still_reaches_the_inbox(client, runtime):
    await set_muted(client, "event_created")

    await send_notification(runtime, client.user)

    assert [item["isMuted"] for item in await list_notifications(client)] == [True]


async def test_muting_affects_only_that_user_and_kind(client, other_client, runtime, push_sender):
    await set_muted(client, "event_created")
    await set_muted(other_client, "event_changed")

    await send_notification(runtime, client.user, other_client.user)

    assert [message.user_id for message in push_sender.messages] == [other_client.user.id]
