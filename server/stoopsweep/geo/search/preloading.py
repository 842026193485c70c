import structlog
from asyncpg import PostgresError
from sqlalchemy import func, select
from sqlalchemy.exc import SQLAlchemyError

from stoopsweep.campaigns.models import Campaign
from stoopsweep.core.context import open_context
from stoopsweep.core.runtime import Runtime
from stoopsweep.geo.search.index import get_search_index
from stoopsweep.users.models import User

logger = structlog.get_logger()

SELECT_LARGEST_CAMPAIGN_ID = (
    select(Campaign.id)
    .join(User, User.active_campaign_id == Campaign.id)
    .group_by(Campaign.id)
    .order_by(func.count().desc())
    .limit(1)
)


async def preload_search_index(runtime: Runtime) -> None:
    """Load the names of the campaign with the most users, so that its first search does not wait for them."""
    try:
        async with open_context(runtime) as context:
            if campaign_id := await context.session.scalar(SELECT_LARGEST_CAMPAIGN_ID):
                await get_search_index(context.session, campaign_id=campaign_id)
    except (OSError, PostgresError, SQLAlchemyError) as error:
        # The API also starts without its database. The first search then loads the names.
        logger.warning("search_index_not_preloaded", error_type=type(error).__name__)
