import pytest

from stoopsweep.core.pagination import encode_cursor
from tests.contributions.factories import log_contribution
from tests.leaderboards.steps import create_competitors, get_leaderboard, list_entries, request_leaderboard
from tests.support.database import update_row
from tests.users.factories import create_block


async def test_users_are_ordered_by_points(client, other_client, campaign):
    await log_contribution(client, campaign, bags=2)
    await log_contribution(other_client, campaign, bags=3)

    assert await list_entries(client, campaign) == [(1, "Ben", 30), (2, "Ada", 20)]


@pytest.mark.parametrize("limit", [1, 2, 3, 30])
async def test_ties_share_a_rank_across_pages(client, create_client, campaign, limit):
    await create_competitors(create_client, campaign, [9, 5, 5, 5, 2, 2, 1])

    pages = [await get_leaderboard(client, campaign, limit=limit)]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(await get_leaderboard(client, campaign, limit=limit, cursor=cursor))

    assert [entry["rank"] for page in pages for entry in page["items"]] == [1, 2, 2, 2, 5, 5, 7]


@pytest.mark.parametrize(
    ("bags", "expected_standing"),
    [
        (9, {"points": 90, "rank": 1, "gap": None}),
        (5, {"points": 50, "rank": 2, "gap": {"rank": 1, "points": 40}}),
        (2, {"points": 20, "rank": 4, "gap": {"rank": 2, "points": 30}}),
    ],
)
async def test_own_entry_has_the_gap_to_the_next_rank(
    client, create_client, campaign, bags, expected_standing
):
    await create_competitors(create_client, campaign, [9, 5, 5])
    await log_contribution(client, campaign, bags=bags)

    page = await get_leaderboard(client, campaign, limit=1)

    assert page["ownEntry"]["standing"] == expected_standing


async def test_gap_skips_a_score_that_nobody_holds_any_more(client, other_client, campaign):
    await log_contribution(client, campaign, bags=1)
    await log_contribution(other_client, campaign, bags=2)
    await log_contribution(other_client, campaign, bags=3)

    page = await get_leaderboard(client, campaign)

    assert page["ownEntry"]["standing"] == {"points": 10, "rank": 2, "gap": {"rank": 1, "points": 40}}


async def test_user_without_points_is_unranked(client, campaign):
    await log_contribution(client, campaign, bags=0, pounds=0.4)

    page = await get_leaderboard(client, campaign)

    assert (page["items"], page["ownEntry"]["standing"]["rank"]) == ([], None)


@pytest.mark.parametrize(("period", "expected_points"), [("week", 10), ("month", 30), ("all", 70)])
async def test_period_limits_the_points(client, campaign, clock, period, expected_points):
    await log_contribution(client, campaign, bags=4)
    clock.advance_time(weeks=3)
    await log_contribution(client, campaign, bags=2)
    clock.advance_time(weeks=1)
    await log_contribution(client, campaign, bags=1)

    assert await list_entries(client, campaign, period=period) == [(1, "Ada", expected_points)]


async def test_score_is_independent_of_the_balance(client, campaign, runtime):
    await log_contribution(client, campaign, bags=3)

    await update_row(runtime, client.user, points=5)

    assert await list_entries(client, campaign) == [(1, "Ada", 30)]


async def test_blocked_user_is_omitted_without_changing_ranks(client, other_client, campaign, runtime):
    await log_contribution(client, campaign, bags=2)
    await log_contribution(other_client, campaign, bags=3)

    await create_block(runtime, blocker=client.user, blocked=other_client.user)

    assert await list_entries(client, campaign) == [(2, "Ada", 20)]


async def test_suspended_user_is_omitted(client, other_client, campaign, runtime, clock):
    await log_contribution(other_client, campaign, bags=3)

    await update_row(runtime, other_client.user, suspended_at=clock.now)

    assert await list_entries(client, campaign) == []


async def test_user_without_display_name_gets_the_default_name(client, create_client, campaign):
    await log_contribution(await create_client(display_name=None), campaign, bags=3)

    assert await list_entries(client, campaign) == [(1, "Volunteer", 30)]


async def test_my_rank_includes_the_number_of_ranked_users(client, create_client, campaign):
    await create_competitors(create_client, campaign, [9, 1])
    await log_contribution(client, campaign, bags=2)

    body = (await client.get("/leaderboard/me", params={"campaignId": campaign.id})).json()

    assert (body["standing"]["rank"], body["rankedCount"]) == (2, 3)


async def test_cursor_with_out_of_range_points_is_refused(client, campaign):
    response = await request_leaderboard(client, campaign, cursor=encode_cursor([10**30, client.user.id]))

    assert response.status_code == 422


async def test_leaderboard_requires_authentication(anonymous_client, campaign):
    assert (await request_leaderboard(anonymous_client, campaign)).status_code == 401
