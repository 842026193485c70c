import asyncio
from datetime import datetime, timedelta

import pytest

from tests.campaigns.factories import create_campaign
from tests.contributions.factories import (
    get_contribution_path,
    hide_contribution,
    log_contribution,
    restore_contribution,
)
from tests.stats.queries import fetch_balance, fetch_scope_total


async def reach_daily_cap(client, campaign):
    return [await log_contribution(client, campaign, bags=30) for _ in range(4)]


@pytest.mark.parametrize(
    ("bags", "pounds", "expected_points"), [(3, None, 30), (None, 12.4, 24), (0, 12.5, 26), (0, 0.4, 0)]
)
async def test_contribution_adds_its_points_to_the_balance(client, campaign, bags, pounds, expected_points):
    contribution = await log_contribution(client, campaign, bags=bags, pounds=pounds)

    assert (contribution["points"], contribution["pointsCap"]) == (expected_points, None)
    assert await fetch_balance(client) == expected_points


async def test_contribution_is_capped_at_300_points(client, campaign):
    contribution = await log_contribution(client, campaign, bags=50)

    assert (contribution["points"], contribution["pointsCap"]) == (300, "contribution")


async def test_capped_contribution_counts_its_full_amounts(runtime, client, campaign):
    await log_contribution(client, campaign, bags=50, pounds=500)

    total = await fetch_scope_total(runtime, campaign)
    assert (total.bags, total.pounds) == (50, 500)


async def test_day_is_capped_at_1000_points(client, campaign):
    contributions = await reach_daily_cap(client, campaign)

    assert [item["points"] for item in contributions] == [300, 300, 300, 100]
    assert [item["pointsCap"] for item in contributions] == [None, None, None, "daily"]


async def test_concurrent_logs_do_not_exceed_the_daily_cap(client, campaign):
    await asyncio.gather(*(log_contribution(client, campaign, bags=30) for _ in range(8)))

    assert await fetch_balance(client) == 1000


@pytest.mark.parametrize(
    ("cap_time", "expected_points"), [("2027-01-13T23:50-05:00", 30), ("2027-01-13T23:50+00:00", 0)]
)
async def test_daily_cap_resets_at_midnight_in_the_campaign_time_zone(
    client, campaign, clock, cap_time, expected_points
):
    clock.now = datetime.fromisoformat(cap_time)
    await reach_daily_cap(client, campaign)
    clock.advance_time(minutes=20)

    assert (await log_contribution(client, campaign, bags=3))["points"] == expected_points


async def test_daily_cap_spans_campaigns(runtime, client, campaign):
    await reach_daily_cap(client, campaign)
    other_campaign = await create_campaign(runtime, name="Shoreline")

    assert (await log_contribution(client, other_campaign))["points"] == 0


async def test_daily_cap_is_per_user(client, other_client, campaign):
    await reach_daily_cap(client, campaign)

    assert (await log_contribution(other_client, campaign, bags=3))["points"] == 30


@pytest.mark.parametrize(("delay_hours", "expected_points"), [(48, 30), (49, 0)])
async def test_item_older_than_48_hours_counts_against_its_arrival_day(
    client, campaign, clock, delay_hours, expected_points
):
    await reach_daily_cap(client, campaign)
    logged_at = clock.now - timedelta(hours=delay_hours)

    contribution = await log_contribution(client, campaign, bags=3, loggedAt=logged_at.isoformat())

    assert contribution["points"] == expected_points


async def test_edit_reapplies_the_daily_cap_of_the_original_day(client, campaign, clock):
    contribution = await log_contribution(client, campaign, bags=5)
    await reach_daily_cap(client, campaign)
    clock.advance_time(days=5)

    response = await client.patch(get_contribution_path(contribution), json={"bags": 20})

    assert (response.json()["points"], response.json()["pointsCap"]) == (50, "daily")


async def test_edit_leaves_the_points_of_other_contributions(client, campaign):
    contributions = await reach_daily_cap(client, campaign)

    await client.patch(get_contribution_path(contributions[0]), json={"bags": 1})

    assert await fetch_balance(client) == 710


async def test_deleted_contribution_frees_its_share_of_the_daily_cap(client, campaign):
    contributions = await reach_daily_cap(client, campaign)
    await client.delete(get_contribution_path(contributions[0]))

    assert (await log_contribution(client, campaign, bags=3))["points"] == 30


async def test_restore_does_not_exceed_the_daily_cap(runtime, client, campaign):
    contribution = await log_contribution(client, campaign, bags=30)
    await hide_contribution(runtime, contribution)
    await reach_daily_cap(client, campaign)

    await restore_contribution(runtime, contribution)

    assert await fetch_balance(client) == 1000
