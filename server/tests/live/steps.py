from stoopsweep.core.context import open_context
from stoopsweep.core.live_messages import LiveMessage, publish_live_message


async def publish_message(runtime, topic_id, **values):
    async with open_context(runtime) as context:
        publish_live_message(context, topic_id=topic_id, message=LiveMessage(**values))
