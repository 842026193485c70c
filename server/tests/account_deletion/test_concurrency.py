import asyncio
from itertools import permutations

from tests.events.factories import create_event
from tests.events.steps import post_rsvp
from tests.groups.factories import create_group


async def test_hosts_who_attend_each_others_events_are_deleted_concurrently(runtime, campaign, create_client):
    clients = [await create_client() for _ in range(4)]
    events = {
        client: await create_event(runtime, await create_group(runtime, campaign, organizer=client.user))
        for client in clients
    }
    for guest, host in permutations(clients, 2):
        (await post_rsvp(guest, events[host].id)).raise_for_status()

    responses = await asyncio.gather(*(client.delete("/me") for client in clients))

    assert [response.status_code for response in responses] == [204, 204, 204, 204]
