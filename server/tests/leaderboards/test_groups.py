from tests.groups.factories import create_group
from tests.leaderboards.steps import create_scoring_group, get_leaderboard, list_entries
from tests.support.database import update_row


async def test_groups_of_the_viewer_are_marked(client, other_client, campaign, runtime):
    await create_scoring_group(runtime, client, campaign, name="Eco Club", bags=2)
    await create_scoring_group(runtime, other_client, campaign, name="Canal Keepers", bags=3)

    page = await get_leaderboard(client, campaign, subject="groups")

    assert [(entry["name"], entry["isMine"]) for entry in page["items"]] == [
        ("Canal Keepers", False),
        ("Eco Club", True),
    ]


async def test_hidden_group_is_omitted(client, campaign, runtime, clock):
    await create_scoring_group(runtime, client, campaign, name="Eco Club", bags=2)
    hidden_group = await create_scoring_group(runtime, client, campaign, name="Spam", bags=3)

    await update_row(runtime, hidden_group, hidden_at=clock.now)

    assert await list_entries(client, campaign, subject="groups") == [(1, "Eco Club", 20)]


async def test_hidden_group_does_not_affect_the_own_entry(client, campaign, runtime, clock):
    await create_scoring_group(runtime, client, campaign, name="Eco Club", bags=2)
    hidden_group = await create_scoring_group(runtime, client, campaign, name="Spam", bags=3)
    await update_row(runtime, hidden_group, hidden_at=clock.now)

    page = await get_leaderboard(client, campaign, subject="groups")

    assert page["ownEntry"]["standing"] == {"points": 20, "rank": 1, "gap": None}


async def test_own_entry_is_the_highest_scoring_group_of_the_viewer(client, other_client, campaign, runtime):
    await create_group(runtime, campaign, organizer=client.user, name="Block Club")
    await create_scoring_group(runtime, client, campaign, name="Eco Club", bags=1)
    await create_scoring_group(runtime, client, campaign, name="Park Regulars", bags=2)
    await create_scoring_group(runtime, other_client, campaign, name="Canal Keepers", bags=3)

    page = await get_leaderboard(client, campaign, subject="groups")

    assert page["ownEntry"]["name"] == "Park Regulars"


async def test_own_entry_is_null_without_a_group(client, campaign):
    assert (await get_leaderboard(client, campaign, subject="groups"))["ownEntry"] is None


async def test_group_rank_is_for_the_current_week_in_the_home_borough(client, campaign, runtime, areas):
    group = await create_scoring_group(runtime, client, campaign, bags=2, home_area_id=areas.park_slope.id)
    await create_scoring_group(runtime, client, campaign, name="Canal Keepers", bags=3)

    body = (await client.get(f"/leaderboard/groups/{group.id}")).json()

    assert (body["standing"]["rank"], body["boroughName"], body["period"]) == (2, "Brooklyn", "week")


async def test_group_rank_is_all_time_in_a_week_without_points(client, campaign, runtime, areas, clock):
    group = await create_scoring_group(runtime, client, campaign, bags=2, home_area_id=areas.park_slope.id)
    clock.advance_time(weeks=1)

    body = (await client.get(f"/leaderboard/groups/{group.id}")).json()

    assert (body["standing"]["rank"], body["boroughName"], body["period"]) == (1, None, "all")


async def test_rank_of_a_hidden_group_is_not_found(client, campaign, runtime, clock):
    group = await create_group(runtime, campaign, hidden_at=clock.now)

    assert (await client.get(f"/leaderboard/groups/{group.id}")).status_code == 404
