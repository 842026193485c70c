import asyncio
from datetime import date
from decimal import Decimal

import pytest
from sqlalchemy import select

from stoopsweep.stats.models import GroupScore, ScopeTotal, ScopeWeek, UserScore
from stoopsweep.users.models import User
from tests.account_deletion.steps import delete_account
from tests.contributions.factories import (
    get_contribution_path,
    hide_contribution,
    log_contribution,
    restore_contribution,
)
from tests.geo.factories import GOWANUS_POINT
from tests.groups.factories import create_group
from tests.stats.queries import fetch_distinct_values, fetch_ledger, fetch_scope_total
from tests.support.database import fetch_scalars

BAG_COLUMNS = (User.total_bags, ScopeTotal.bags, ScopeWeek.bags, UserScore.bags, GroupScore.bags)
POUND_COLUMNS = (User.total_pounds, ScopeTotal.pounds, ScopeWeek.pounds, UserScore.pounds, GroupScore.pounds)
POINT_COLUMNS = (User.points, UserScore.points, GroupScore.points)


@pytest.fixture
async def log_for_group(runtime, client, campaign, areas):
    group = await create_group(runtime, campaign, members=[client.user])
    return lambda **values: log_contribution(client, campaign, groupId=group.id, **values)


async def fetch_bags_and_points(runtime):
    return await fetch_distinct_values(runtime, *BAG_COLUMNS), await fetch_distinct_values(
        runtime, *POINT_COLUMNS
    )


async def test_contribution_counts_for_the_campaign_and_its_three_areas(
    runtime, campaign, areas, log_for_group
):
    await log_for_group()

    expected_scope_ids = {campaign.id, areas.park_slope.id, areas.zip_11215.id, areas.brooklyn.id}
    assert await fetch_distinct_values(runtime, ScopeTotal.scope_id) == expected_scope_ids


@pytest.mark.parametrize("model", [UserScore, GroupScore])
async def test_scores_cover_each_period_of_the_campaign_and_the_borough(
    runtime, campaign, areas, log_for_group, model
):
    await log_for_group()

    assert {(score.scope_id, score.period_key) for score in await fetch_scalars(runtime, select(model))} == {
        (scope.id, period_key)
        for scope in (campaign, areas.brooklyn)
        for period_key in ("2027-W02", "2027-01", "all")
    }


async def test_56_concurrent_logs_reach_every_total(runtime, log_for_group):
    await asyncio.gather(*(log_for_group(bags=1) for _ in range(56)))

    assert await fetch_bags_and_points(runtime) == ({56}, {560})


async def test_pounds_add_up_exactly(runtime, log_for_group):
    for pounds in (0.1, 0.2):
        await log_for_group(pounds=pounds)

    assert await fetch_distinct_values(runtime, *POUND_COLUMNS) == {Decimal("0.3")}


async def test_edit_corrects_every_total(runtime, client, log_for_group):
    contribution = await log_for_group(bags=3)

    await client.patch(get_contribution_path(contribution), json={"bags": 7})

    assert await fetch_bags_and_points(runtime) == ({7}, {70})


async def test_delete_corrects_every_total(runtime, client, log_for_group):
    contribution = await log_for_group(bags=3)
    await log_for_group(bags=2)

    await client.delete(get_contribution_path(contribution))

    assert await fetch_bags_and_points(runtime) == ({2}, {20})


async def test_hide_corrects_every_total_once(runtime, log_for_group):
    contribution = await log_for_group(bags=3)
    await log_for_group(bags=2)

    await asyncio.gather(*(hide_contribution(runtime, contribution) for _ in range(3)))

    assert await fetch_bags_and_points(runtime) == ({2}, {20})


async def test_restore_corrects_every_total_once(runtime, log_for_group):
    contribution = await log_for_group(bags=3)
    await hide_contribution(runtime, contribution)

    await asyncio.gather(*(restore_contribution(runtime, contribution) for _ in range(3)))

    assert await fetch_bags_and_points(runtime) == ({3}, {30})


async def test_moved_pin_moves_its_bags_and_its_participant(runtime, client, areas, log_for_group):
    contribution = await log_for_group(bags=3)

    await client.patch(get_contribution_path(contribution), json=GOWANUS_POINT)

    totals = [
        await fetch_scope_total(runtime, area) for area in (areas.park_slope, areas.gowanus, areas.brooklyn)
    ]
    assert [(total.bags, total.participant_count) for total in totals] == [(0, 0), (3, 1), (3, 1)]


async def test_user_is_a_participant_until_their_last_contribution_is_deleted(
    runtime, client, other_client, campaign
):
    await log_contribution(other_client, campaign)
    contributions = [await log_contribution(client, campaign) for _ in range(2)]

    participant_counts = []
    for contribution in contributions:
        await client.delete(get_contribution_path(contribution))
        participant_counts.append((await fetch_scope_total(runtime, campaign)).participant_count)

    assert participant_counts == [2, 1]


async def test_days_around_new_year_share_one_iso_week(runtime, log_for_group):
    for logged_at in ("2026-12-31T12:00:00-05:00", "2027-01-01T12:00:00-05:00"):
        await log_for_group(loggedAt=logged_at)

    assert await fetch_distinct_values(runtime, ScopeWeek.week_start) == {date(2026, 12, 28)}
    assert await fetch_distinct_values(runtime, UserScore.period_key) == {
        "2026-W53",
        "2026-12",
        "2027-01",
        "all",
    }


async def test_week_follows_the_campaign_time_zone(runtime, log_for_group):
    sunday_night_in_new_york = "2027-01-11T04:30:00Z"

    await log_for_group(loggedAt=sunday_night_in_new_york)

    assert await fetch_distinct_values(runtime, ScopeWeek.week_start) == {date(2027, 1, 4)}


async def test_deleted_account_keeps_area_and_group_totals(runtime, client, log_for_group):
    await log_for_group(bags=3)

    await delete_account(client)

    assert await fetch_distinct_values(runtime, ScopeTotal.bags, GroupScore.bags) == {3}


async def test_hiding_a_deleted_accounts_contribution_writes_no_score_or_ledger_entry(
    runtime, client, log_for_group
):
    contribution = await log_for_group()
    await delete_account(client)

    await hide_contribution(runtime, contribution)

    assert await fetch_bags_and_points(runtime) == ({0}, {0})
    assert (await fetch_scalars(runtime, select(UserScore)), await fetch_ledger(runtime)) == ([], [])
