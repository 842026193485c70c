import asyncio
from itertools import permutations

from stoopsweep.auth.sessions import issue_token
from stoopsweep.auth.sign_in_codes import consume_sign_in_code
from stoopsweep.core.context import open_context
from tests.auth.steps import request_code
from tests.events.factories import create_event
from tests.events.steps import post_rsvp
from tests.groups.factories import create_group
from tests.support.locks import start_blocked_task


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


async def test_deletion_waits_for_a_sign_in(runtime, client, email_sender):
    identifier = client.user.identifier
    code = await request_code(client, email_sender, identifier)

    async with open_context(runtime) as context:
        await consume_sign_in_code(context, identifier=identifier, code=code)
        deletion_task = await start_blocked_task(runtime, client.delete("/me"))
        await issue_token(context, user=client.user)

    assert (await deletion_task).status_code == 204
