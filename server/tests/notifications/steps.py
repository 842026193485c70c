from uuid import UUID

from stoopsweep.core.context import open_context
from stoopsweep.notifications.models import NotificationKind
from stoopsweep.notifications.service import notify_users

TARGET_ID = UUID("00000000-0000-4000-8000-000000000001")


async def send_notification(runtime, *users, **values):
    defaults = {
        "user_ids": [user.id for user in users],
        "kind": NotificationKind.EVENT_CREATED,
        "title": "New event",
        "body": "Park sweep on Saturday",
        "target_id": TARGET_ID,
    }
    async with open_context(runtime) as context:
        await notify_users(context, **defaults | values)


async def list_notifications(client, **params):
    response = await client.get("/notifications", params=params)
    return response.json()["items"]


async def list_notification_titles(client, **params):
    return [item["title"] for item in await list_notifications(client, **params)]
