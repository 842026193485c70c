from datetime import timedelta
from uuid import uuid4

from stoopsweep.users.models import User
from tests.support.database import insert_row


async def create_user(runtime, **values):
    defaults = {
        "identifier": f"{uuid4().hex}@example.org",
        "display_name": "Casey",
        "created_at": runtime.adapters.clock.get_current_time() - timedelta(days=60),
    }
    return await insert_row(runtime, User(**defaults | values))
