import asyncio
from uuid import uuid4

from tests.events.steps import post_event
from tests.groups.factories import create_group, create_home_area
from tests.groups.steps import build_group_payload


async def test_one_of_several_concurrent_users_gets_a_group_id(runtime, campaign, create_client):
    home_area = await create_home_area(runtime, campaign)
    clients = [await create_client() for _ in range(5)]
    payload = build_group_payload(campaign, home_area)

    responses = await asyncio.gather(*(client.post("/groups", json=payload) for client in clients))

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409, 409]


async def test_one_of_several_concurrent_users_gets_an_event_id(runtime, campaign, create_client):
    clients = [await create_client() for _ in range(5)]
    groups = {client: await create_group(runtime, campaign, organizer=client.user) for client in clients}
    values = {"id": str(uuid4()), "repeat": {"rule": "weekly", "count": 2}}

    responses = await asyncio.gather(*(post_event(client, groups[client], **values) for client in clients))

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409, 409]
