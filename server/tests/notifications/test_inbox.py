from dataclasses import replace

from stoopsweep.core.context import open_context
from stoopsweep.core.worker import run_job
from stoopsweep.notifications.service import delete_user_notifications
from stoopsweep.notifications.socket_push_sender import SocketPushSender
from stoopsweep.notifications.tasks import delete_old_notifications
from tests.notifications.steps import list_notification_titles, list_notifications, send_notification
from tests.support.sockets import receive_message


async def send_titles(runtime, user, titles):
    for title in titles:
        await send_notification(runtime, user, title=title)


async def list_unread_titles(client):
    response = await client.get("/notifications/unread")
    return [item["title"] for item in response.json()["latest"]]


async def test_inbox_pages_from_newest_to_oldest(client, runtime):
    await send_titles(runtime, client.user, ["First", "Second", "Third"])

    first_page = (await client.get("/notifications", params={"limit": 2})).json()

    assert [item["title"] for item in first_page["items"]] == ["Third", "Second"]
    assert await list_notification_titles(client, cursor=first_page["nextCursor"]) == ["First"]


async def test_inbox_omits_notifications_of_other_users(client, other_client, runtime):
    await send_notification(runtime, other_client.user)

    assert await list_notification_titles(client) == []


async def test_unread_count_is_not_limited_to_the_latest(client, runtime):
    await send_titles(runtime, client.user, ["New event"] * 21)

    unread = (await client.get("/notifications/unread")).json()

    assert (unread["count"], len(unread["latest"])) == (21, 20)


async def test_marking_one_notification_leaves_the_others_unread(client, runtime):
    await send_titles(runtime, client.user, ["First", "Second"])
    newest, _ = await list_notifications(client)

    await client.post(f"/notifications/{newest['id']}/read")

    assert await list_unread_titles(client) == ["First"]


async def test_marking_all_leaves_a_later_notification_unread(client, runtime):
    await send_titles(runtime, client.user, ["First", "Second"])
    newest, _ = await list_notifications(client)
    await send_notification(runtime, client.user, title="Third")

    await client.post("/notifications/read", json={"maxSequenceNumber": newest["sequenceNumber"]})

    assert await list_unread_titles(client) == ["Third"]


async def test_user_cannot_mark_another_users_notification(client, other_client, runtime):
    await send_notification(runtime, client.user)
    [notification] = await list_notifications(client)

    await other_client.post(f"/notifications/{notification['id']}/read")
    await other_client.post("/notifications/read", json={"maxSequenceNumber": notification["sequenceNumber"]})

    assert await list_unread_titles(client) == ["New event"]


async def test_notifications_are_deleted_after_90_days(client, runtime, clock):
    clock.advance_time(days=-90)
    await send_notification(runtime, client.user, title="Old")
    clock.advance_time(days=90)
    await send_notification(runtime, client.user, title="Recent")

    await run_job(runtime, delete_old_notifications, {})

    assert await list_notification_titles(client) == ["Recent"]


async def test_account_deletion_removes_notifications_that_name_the_user(client, other_client, runtime):
    await send_notification(runtime, client.user, title="Ben asked", mentioned_user_id=other_client.user.id)
    await send_notification(runtime, client.user, title="Unrelated")

    async with open_context(runtime) as context:
        await delete_user_notifications(context, user_id=other_client.user.id)

    assert await list_notification_titles(client) == ["Unrelated"]


async def test_socket_push_sender_reaches_the_recipients_socket(app, client, runtime, subscribe_client):
    websocket = await subscribe_client(client)
    adapters = replace(runtime.adapters, push_sender=SocketPushSender(runtime.settings))
    app.state.runtime = replace(runtime, adapters=adapters)

    await send_notification(runtime, client.user)

    [notification] = await list_notifications(client)
    message = await receive_message(websocket)
    assert (message["kind"], message["id"]) == ("notification", notification["id"])
