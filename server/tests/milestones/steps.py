from stoopsweep.core.context import open_context
from stoopsweep.milestones.administration import write_default_milestones


async def create_default_milestones(runtime, campaign):
    async with open_context(runtime) as context:
        await write_default_milestones(context.session, campaign_id=campaign.id)


async def fetch_ladders(client, campaign):
    response = await client.get("/milestones", params={"campaignId": str(campaign.id)})
    return {ladder["metric"]: ladder for ladder in response.raise_for_status().json()["items"]}


async def claim_celebrations(client, campaign):
    """Return the labels of the claimed milestones."""
    response = await client.post("/milestones/celebrations", params={"campaignId": str(campaign.id)})
    return [milestone["label"] for milestone in response.raise_for_status().json()["items"]]
