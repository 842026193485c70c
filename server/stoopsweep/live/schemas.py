from uuid import UUID

from stoopsweep.core.schemas import ApiModel


class LiveSubscription(ApiModel):
    """The first frame that a client sends. The token is not in the URL, which proxies log."""

    token: str
    campaign_id: UUID
