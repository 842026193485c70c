from datetime import timedelta
from uuid import uuid4

from stoopsweep.users.models import User, UserBlock
from tests.support.database import insert_row


async def create_user(runtime, **values):
    defaults = {
        "identifier": f"{uuid4().hex}@example.org",
        "display_name": "Casey",
        "created_at": runtime.adapters.clock.get_current_time() - timedelta(days=60),
    }
    return await insert_row(runtime, User(**defaults | values))


async def create_block(runtime, *, blocker, blocked):
    now = runtime.adapters.clock.get_current_time()
    await insert_row(runtime, UserBlock(blocker_id=blocker.id, blocked_id=blocked.id, created_at=now))
