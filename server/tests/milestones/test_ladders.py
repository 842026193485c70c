import asyncio
from uuid import uuid4

import pytest

from stoopsweep.core.context import open_context
from stoopsweep.points.ledger import add_ledger_entry
from stoopsweep.points.models import LedgerEntryKind
from stoopsweep.users.service import lock_user
from tests.campaigns.factories import create_campaign
from tests.contributions.factories import get_contribution_path, log_contribution
from tests.milestones.steps import claim_celebrations, create_default_milestones, fetch_ladders


@pytest.fixture(autouse=True)
async def default_milestones(runtime, campaign):
    await create_default_milestones(runtime, campaign)


async def fetch_totals(client, campaign):
    return {metric: ladder["total"] for metric, ladder in (await fetch_ladders(client, campaign)).items()}


async def fetch_labels(client, campaign, flag):
    ladders = (await fetch_ladders(client, campaign)).values()
    return [milestone["label"] for ladder in ladders for milestone in ladder["milestones"] if milestone[flag]]


async def test_totals_are_the_users_own_in_the_campaign(runtime, client, other_client, campaign):
    await log_contribution(client, campaign, bags=3, pounds=12.4)
    await log_contribution(client, await create_campaign(runtime, name="Bronx"), bags=7)
    await log_contribution(other_client, campaign, bags=9)

    assert await fetch_totals(client, campaign) == {"bags": 3, "pounds": 12.4, "points": 54}


async def test_new_user_starts_every_ladder_at_zero(client, campaign):
    assert await fetch_totals(client, campaign) == {"bags": 0, "pounds": 0, "points": 0}


@pytest.mark.parametrize(("pounds", "expected"), [(24.9, []), (25, ["Warmed Up"])])
async def test_milestone_is_reached_at_its_threshold(client, campaign, pounds, expected):
    await log_contribution(client, campaign, bags=0, pounds=pounds)

    assert await fetch_labels(client, campaign, "isReached") == expected


async def test_spending_points_keeps_the_points_total(runtime, client, campaign):
    await log_contribution(client, campaign, bags=20)
    async with open_context(runtime) as context:
        user = await lock_user(context, user_id=client.user.id)
        add_ledger_entry(context, user=user, kind=LedgerEntryKind.REDEMPTION, amount=-150, source_id=uuid4())

    assert (await fetch_totals(client, campaign))["points"] == 200


async def test_deleting_a_contribution_takes_back_its_milestone(client, campaign):
    contribution = await log_contribution(client, campaign, bags=5)

    await client.delete(get_contribution_path(contribution))

    assert await fetch_labels(client, campaign, "isReached") == []


async def test_only_the_highest_crossed_milestone_of_each_ladder_is_celebrated(client, campaign):
    await log_contribution(client, campaign, bags=20)

    assert await claim_celebrations(client, campaign) == ["Sidewalk Star", "Good Neighbor"]
    assert await fetch_labels(client, campaign, "isCelebrationDue") == []


async def test_next_milestone_of_a_ladder_is_celebrated_too(client, campaign):
    await log_contribution(client, campaign, bags=10)
    await claim_celebrations(client, campaign)
    await log_contribution(client, campaign, bags=10)

    assert [await claim_celebrations(client, campaign) for _ in range(2)] == [["Sidewalk Star"], []]


async def test_one_of_several_concurrent_devices_celebrates(client, campaign):
    await log_contribution(client, campaign, bags=5)

    results = await asyncio.gather(*(claim_celebrations(client, campaign) for _ in range(3)))

    assert sorted(results) == [[], [], ["Stoop Sweeper"]]


async def test_crossing_a_milestone_again_is_not_celebrated(client, campaign):
    contribution = await log_contribution(client, campaign, bags=5)
    await claim_celebrations(client, campaign)
    await client.delete(get_contribution_path(contribution))
    await log_contribution(client, campaign, bags=5)

    assert await claim_celebrations(client, campaign) == []


async def test_replacing_the_ladders_repeats_no_celebration(runtime, client, campaign):
    await log_contribution(client, campaign, bags=5)
    await claim_celebrations(client, campaign)

    await create_default_milestones(runtime, campaign)

    assert await claim_celebrations(client, campaign) == []


async def test_ladders_require_a_token(anonymous_client, campaign):
    response = await anonymous_client.get("/milestones", params={"campaignId": str(campaign.id)})

    assert response.status_code == 401
