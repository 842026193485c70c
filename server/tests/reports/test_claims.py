import asyncio
from collections import Counter

import pytest

from stoopsweep.core.context import open_context
from stoopsweep.core.worker import run_job
from stoopsweep.reports.claims import release_user_claims
from stoopsweep.reports.tasks import send_claim_reminders
from tests.reports.factories import (
    claim_report,
    clean_report,
    fetch_report,
    hide_report,
    post_claim,
    release_claim,
    submit_report,
)
from tests.support.database import update_row
from tests.users.factories import create_block


async def test_claim_shows_the_claimer_to_others(client, other_client, report):
    await claim_report(other_client, report)

    result = await fetch_report(client, report)

    assert (result["status"], result["claimer"]["displayName"], result["isClaimedByMe"]) == (
        "claimed",
        "Ben",
        False,
    )


async def test_blocked_claimer_is_not_named(runtime, client, other_client, report):
    await claim_report(other_client, report)
    await create_block(runtime, blocker=client.user, blocked=other_client.user)

    assert (await fetch_report(client, report))["claimer"] is None


async def test_reporter_can_claim_their_own_report(client, report):
    assert (await claim_report(client, report))["isClaimedByMe"] is True


@pytest.mark.parametrize(
    ("change_report", "expected"), [(claim_report, "report_claimed"), (clean_report, "report_cleaned")]
)
async def test_claimed_or_cleaned_report_cannot_be_claimed(
    client, other_client, report, change_report, expected
):
    await change_report(other_client, report)

    assert (await post_claim(client, report)).json()["code"] == expected


async def test_expired_report_cannot_be_claimed(client, clock, report):
    clock.advance_time(days=30)

    assert (await post_claim(client, report)).json()["code"] == "report_expired"


async def test_hidden_report_cannot_be_claimed(runtime, client, report):
    await hide_report(runtime, report)

    assert (await post_claim(client, report)).status_code == 404


async def test_report_of_an_ended_campaign_cannot_be_claimed(runtime, client, campaign, clock, report):
    await update_row(runtime, campaign, ends_at=clock.now)

    assert (await post_claim(client, report)).json()["code"] == "campaign_ended"


@pytest.mark.parametrize(("elapsed_hours", "expected"), [(47.99, "claimed"), (48, "open")])
async def test_claim_lapses_after_48_hours(client, clock, report, elapsed_hours, expected):
    await claim_report(client, report)
    clock.advance_time(hours=elapsed_hours)

    assert (await fetch_report(client, report))["status"] == expected


async def test_claim_on_the_last_day_lapses_to_open(client, clock, report):
    clock.advance_time(days=29.5)
    await claim_report(client, report)
    clock.advance_time(hours=48)

    assert (await fetch_report(client, report))["status"] == "open"


async def test_repeated_claim_keeps_its_expiry(client, clock, report):
    await claim_report(client, report)
    clock.advance_time(hours=10)

    assert (await claim_report(client, report))["claimExpiresAt"] == "2027-01-15T15:00:00Z"


async def test_one_of_20_concurrent_claims_succeeds(create_client, report):
    clients = [await create_client() for _ in range(20)]

    responses = await asyncio.gather(*(post_claim(client, report) for client in clients))

    assert Counter(response.status_code for response in responses) == {200: 1, 409: 19}


async def test_user_holds_at_most_5_claims_under_concurrent_requests(client, campaign):
    reports = [await submit_report(client, campaign) for _ in range(7)]

    responses = await asyncio.gather(*(post_claim(client, report) for report in reports))

    assert Counter(response.json().get("code") for response in responses) == {
        None: 5,
        "claim_limit_reached": 2,
    }


async def test_lapsed_claims_do_not_count_toward_the_limit(client, campaign, clock, report):
    for _ in range(5):
        await claim_report(client, await submit_report(client, campaign))
    clock.advance_time(hours=48)

    assert (await post_claim(client, report)).status_code == 200


async def test_release_reopens_the_report(client, report):
    await claim_report(client, report)

    assert (await release_claim(client, report))["status"] == "open"


async def test_claim_of_another_user_cannot_be_released(client, other_client, report):
    await claim_report(other_client, report)

    assert (await release_claim(client, report))["status"] == "claimed"


async def test_release_user_claims_reopens_the_reports(runtime, client, other_client, report):
    await claim_report(other_client, report)

    async with open_context(runtime) as context:
        await release_user_claims(context, user_id=other_client.user.id)

    assert (await fetch_report(client, report))["status"] == "open"


async def test_my_claims_are_the_active_ones_by_expiry(client, other_client, campaign, clock, report):
    for size in ("small", "large", "medium"):
        clock.advance_time(hours=25)
        await claim_report(client, await submit_report(client, campaign, size=size))
    await claim_report(other_client, report)

    assert [item["size"] for item in (await client.get("/me/claims")).json()["items"]] == ["large", "medium"]


@pytest.mark.parametrize(
    ("elapsed_hours", "expected"),
    [(23, []), (24, ["Your claim ends in 24 hours"]), (47.5, ["Your claim ends within an hour"]), (48, [])],
)
async def test_claimer_is_reminded_once_on_the_last_day(
    runtime, client, clock, push_sender, report, elapsed_hours, expected
):
    await claim_report(client, report)
    clock.advance_time(hours=elapsed_hours)

    await run_job(runtime, send_claim_reminders, {})
    await run_job(runtime, send_claim_reminders, {})

    assert [message.title for message in push_sender.messages] == expected
