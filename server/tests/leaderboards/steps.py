from tests.contributions.factories import log_contribution
from tests.groups.factories import create_group


async def request_leaderboard(client, campaign, **params):
    return await client.get("/leaderboard", params={"campaignId": campaign.id, **params})


async def get_leaderboard(client, campaign, **params):
    response = await request_leaderboard(client, campaign, **params)
    return response.raise_for_status().json()


async def list_entries(client, campaign, **params):
    page = await get_leaderboard(client, campaign, **params)
    return [(entry["rank"], entry["name"], entry["points"]) for entry in page["items"]]


async def create_competitors(create_client, campaign, bag_counts):
    for bags in bag_counts:
        await log_contribution(await create_client(), campaign, bags=bags)


async def create_scoring_group(runtime, client, campaign, *, bags, **values):
    group = await create_group(runtime, campaign, organizer=client.user, **values)
    await log_contribution(client, campaign, bags=bags, groupId=str(group.id))
    return group
