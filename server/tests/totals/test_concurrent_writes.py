import asyncio

from tests.contributions.factories import check_in_user, get_contribution_path, log_contribution
from tests.events.factories import create_event
from tests.geo.factories import PARK_SLOPE_POINT, WEST_VILLAGE_POINT
from tests.groups.factories import create_group
from tests.stats.queries import fetch_balance, fetch_group_points, fetch_scope_total
from tests.totals.queries import find_mismatched_tables


async def test_opposite_moves_between_areas_and_groups_do_not_deadlock(
    runtime, create_client, campaign, areas
):
    clients = [await create_client() for _ in range(8)]
    users = [client.user for client in clients]
    destinations = [
        point | {"groupId": str((await create_group(runtime, campaign, name=name, members=users)).id)}
        for name, point in [("Slope", PARK_SLOPE_POINT), ("Village", WEST_VILLAGE_POINT)]
    ]

    async def log_move_and_delete(client, origin, destination):
        for _ in range(3):
            path = get_contribution_path(await log_contribution(client, campaign, bags=1, **origin))
            (await client.patch(path, json={"bags": 2, **destination})).raise_for_status()
        (await client.delete(path)).raise_for_status()

    await asyncio.gather(
        *(log_move_and_delete(client, *destinations) for client in clients[:4]),
        *(log_move_and_delete(client, *reversed(destinations)) for client in clients[4:]),
    )

    assert await find_mismatched_tables(runtime) == []
    assert (await fetch_scope_total(runtime, campaign)).bags == 32


async def test_edits_racing_deletes_leave_nothing(runtime, client, campaign):
    path = get_contribution_path(await log_contribution(client, campaign))

    await asyncio.gather(
        *(client.request(method, path, json={"bags": 9}) for method in ["PATCH", "DELETE"] * 4)
    )

    assert (await find_mismatched_tables(runtime), await fetch_balance(client)) == ([], 0)


async def test_logs_racing_a_check_in_all_count_for_the_host(runtime, client, campaign):
    group = await create_group(runtime, campaign)
    event = await create_event(runtime, group)

    await asyncio.gather(
        *(log_contribution(client, campaign, bags=1) for _ in range(9)),
        check_in_user(runtime, event, client.user),
        *(log_contribution(client, campaign, bags=1) for _ in range(9)),
    )

    assert await fetch_group_points(runtime, group) == 180
