from decimal import Decimal

import pytest

from stoopsweep.stats.models import GroupScore
from tests.campaigns.factories import create_campaign
from tests.groups.factories import create_group
from tests.groups.steps import get_group, join_group, list_group_names
from tests.support.database import insert_row, update_row
from tests.users.factories import create_block

SUGGESTIONS_PATH = "/me/suggested-groups"


@pytest.fixture
async def city_groups(runtime, campaign, areas):
    for name, area, member_count in [
        ("P.S. 321 Green Team", areas.park_slope, 5),
        ("Jardín Niños", areas.park_slope, 10),
        ("St. Mary’s Sweepers", areas.gowanus, 20),
        ("Łódź Club", areas.west_village, 30),
        ("华埠清洁队", areas.west_village, 40),
    ]:
        await create_group(runtime, campaign, name=name, home_area_id=area.id, member_count=member_count)


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("JARDIN ninos", ["Jardín Niños"]),
        ("gréen", ["P.S. 321 Green Team"]),
        (" team  ps321 ", ["P.S. 321 Green Team"]),
        ("mary's", ["St. Mary’s Sweepers"]),
        ("lodz", ["Łódź Club"]),
        ("清洁", ["华埠清洁队"]),
        ("park slope", ["Jardín Niños", "P.S. 321 Green Team"]),
        ("_", []),
        ("green sweepers", []),
    ],
)
async def test_search_ignores_case_accents_and_punctuation(client, city_groups, query, expected):
    assert await list_group_names(client, "/groups", query=query) == expected


async def test_suggestions_sort_by_distance_and_then_size(client, areas, city_groups):
    names = await list_group_names(client, SUGGESTIONS_PATH, areaId=str(areas.park_slope.id))

    assert names == ["Jardín Niños", "P.S. 321 Green Team", "St. Mary’s Sweepers", "华埠清洁队", "Łódź Club"]


async def test_suggestions_for_a_borough_start_with_its_largest_group(client, areas, city_groups):
    names = await list_group_names(client, SUGGESTIONS_PATH, areaId=str(areas.brooklyn.id))

    assert names[:3] == ["St. Mary’s Sweepers", "Jardín Niños", "P.S. 321 Green Team"]


async def test_suggestions_without_area_sort_by_size(client, city_groups):
    assert (await list_group_names(client, SUGGESTIONS_PATH))[:2] == ["华埠清洁队", "Łódź Club"]


async def test_suggestions_omit_joined_and_requested_groups(other_client, open_group, school_group):
    await join_group(other_client, open_group)
    await join_group(other_client, school_group)

    assert await list_group_names(other_client, SUGGESTIONS_PATH) == []


async def test_my_groups_include_pending_requests(other_client, open_group, school_group):
    await join_group(other_client, school_group)

    assert await list_group_names(other_client, "/me/groups") == ["Eco Club"]


@pytest.mark.parametrize("path", ["/groups", "/me/groups"])
async def test_lists_omit_hidden_group(client, runtime, clock, open_group, path):
    await update_row(runtime, open_group, hidden_at=clock.now)

    assert await list_group_names(client, path) == []


@pytest.mark.parametrize("path", ["/groups", "/me/groups"])
async def test_lists_omit_group_of_another_campaign(client, runtime, path):
    await create_group(runtime, await create_campaign(runtime, name="Bronx"), organizer=client.user)

    assert await list_group_names(client, path) == []


async def test_search_omits_group_of_blocked_creator(client, other_client, runtime, open_group):
    await create_block(runtime, blocker=other_client.user, blocked=client.user)

    assert await list_group_names(other_client, "/groups") == []


async def test_hidden_group_is_not_found(client, runtime, clock, open_group):
    await update_row(runtime, open_group, hidden_at=clock.now)

    assert (await client.get(f"/groups/{open_group.id}")).status_code == 404


async def test_totals_are_the_campaigns_all_time_score(client, runtime, campaign, open_group):
    for period_key, bags in [("all", 7), ("2027-01", 2)]:
        score = GroupScore(
            scope_id=campaign.id,
            period_key=period_key,
            group_id=open_group.id,
            bags=bags,
            pounds=Decimal("12.4"),
            points=94,
            contribution_count=3,
        )
        await insert_row(runtime, score)

    group = await get_group(client, open_group)

    assert (group["totalBags"], group["totalPounds"], group["points"]) == (7, 12.4, 94)
