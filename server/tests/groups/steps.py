from uuid import uuid4

from stoopsweep.core.context import open_context
from stoopsweep.group_administration.service import remove_user_from_groups
from tests.support.responses import list_all_items


def build_group_payload(campaign, home_area, **values):
    defaults = {
        "id": str(uuid4()),
        "campaignId": str(campaign.id),
        "name": "Canal Keepers",
        "type": "org",
        "homeAreaId": str(home_area.id),
    }
    return defaults | values


async def update_group(client, group, **values):
    current_values = {
        "name": group.name,
        "type": group.type,
        "homeAreaId": str(group.home_area_id),
        "requiresApproval": group.requires_approval,
    }
    return await client.put(f"/groups/{group.id}", json=current_values | values)


async def get_group(client, group):
    return (await client.get(f"/groups/{group.id}")).json()


async def join_group(client, group):
    return await client.post(f"/groups/{group.id}/join")


async def leave_group(client, group):
    return await client.post(f"/groups/{group.id}/leave")


async def close_group(client, group):
    return await client.post(f"/groups/{group.id}/close")


async def delete_group_records(runtime, user):
    async with open_context(runtime) as context:
        await remove_user_from_groups(context, user_id=user.id)


async def answer_request(client, group, user, answer):
    return await client.post(f"/groups/{group.id}/join-requests/{user.id}/{answer}")


async def set_role(client, group, user, role):
    return await client.patch(f"/groups/{group.id}/members/{user.id}", json={"role": role})


async def remove_member(client, group, user):
    return await client.delete(f"/groups/{group.id}/members/{user.id}")


async def list_member_names(client, group, **params):
    response = await client.get(f"/groups/{group.id}/members", params=params)
    return [item["user"]["displayName"] for item in response.json()["items"]]


async def list_requester_names(client, group):
    response = await client.get(f"/groups/{group.id}/join-requests")
    return [item["user"]["displayName"] for item in response.json()["items"]]


async def list_group_names(client, path, **params):
    items = await list_all_items(client, path, campaignId=str(client.user.active_campaign_id), **params)
    return [item["name"] for item in items]
