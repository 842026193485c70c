from stoopsweep.adapters.interfaces import PushMessage
from stoopsweep.core.live_messages import LiveMessage, LiveMessageKind, publish_to_redis
from stoopsweep.core.runtime import create_redis_client
from stoopsweep.core.settings import Settings


class SocketPushSender:
    """Tells the recipient's connected devices to fetch and display a notification."""

    def __init__(self, settings: Settings) -> None:
        self._settings = settings
        self._redis = create_redis_client(settings)

    async def send_push(self, message: PushMessage) -> None:
        live_message = LiveMessage(kind=LiveMessageKind.NOTIFICATION, id=message.notification_id)
        await publish_to_redis(self._redis, self._settings, topic_id=message.user_id, message=live_message)
