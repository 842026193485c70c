"""Each concurrent request runs in its own transaction, on a pooled PostgreSQL connection."""

import asyncio
from collections import Counter
from uuid import UUID, uuid4

from stoopsweep.core.context import open_context
from stoopsweep.rewards.expiry import settle_expired_redemptions
from stoopsweep.rewards.validation import mark_redemption_used
from tests.rewards.factories import create_offer
from tests.rewards.steps import (
    fetch_account,
    fetch_status,
    fetch_stored_stock,
    post_redemption,
    post_use,
    redeem_offer,
    run_refund_job,
)
from tests.stats.queries import fetch_balance, fetch_ledger
from tests.support.locks import start_blocked_task
from tests.totals.queries import find_mismatched_tables


def count_outcomes(responses):
    return Counter("success" if response.is_success else response.json()["code"] for response in responses)


async def test_50_users_compete_for_1_item(runtime, create_client, partner):
    offer = await create_offer(runtime, partner, stock=1)
    clients = [await create_client(points=200) for _ in range(50)]

    responses = await asyncio.gather(*(post_redemption(client, offer) for client in clients))

    assert count_outcomes(responses) == {"success": 1, "offer_sold_out": 49}
    assert await fetch_stored_stock(runtime, offer) == 0
    assert await fetch_ledger(runtime) == [("redemption", -150)]


async def test_10_requests_with_points_for_one_issue_one_code(runtime, funded_client, offer):
    responses = await asyncio.gather(*(post_redemption(funded_client, offer) for _ in range(10)))

    assert count_outcomes(responses) == {"success": 1, "insufficient_points": 9}
    assert await fetch_balance(funded_client) == 50
    assert await fetch_stored_stock(runtime, offer) == 4


async def test_requests_for_10_different_offers_spend_the_balance_once(runtime, funded_client, partner):
    offers = [await create_offer(runtime, partner, title=f"Offer {index}") for index in range(10)]

    responses = await asyncio.gather(*(post_redemption(funded_client, offer) for offer in offers))

    assert count_outcomes(responses) == {"success": 1, "insufficient_points": 9}
    assert await find_mismatched_tables(runtime) == []


async def test_concurrent_replays_return_one_code(runtime, funded_client, partner):
    offer = await create_offer(runtime, partner, cost_points=10)
    redemption_id = str(uuid4())

    results = await asyncio.gather(*(redeem_offer(funded_client, offer, id=redemption_id) for _ in range(10)))

    assert len({result["code"] for result in results}) == 1
    assert await fetch_balance(funded_client) == 190
    assert await fetch_stored_stock(runtime, offer) == 4


async def test_concurrent_validations_use_the_code_once(staff_client, redemption):
    responses = await asyncio.gather(*(post_use(staff_client, redemption) for _ in range(10)))

    assert count_outcomes(responses) == {"success": 1, "redemption_used": 9}


async def test_concurrent_reads_and_jobs_refund_once(runtime, client, offer, redemption, clock):
    clock.advance_time(minutes=15)

    await asyncio.gather(
        *(fetch_account(client) for _ in range(4)), *(run_refund_job(runtime) for _ in range(4))
    )

    assert await fetch_balance(client) == 200
    assert await fetch_stored_stock(runtime, offer) == 5


async def test_validation_that_locks_before_expiry_prevents_the_refund(
    runtime, client, staff_client, offer, redemption, clock
):
    clock.advance_time(minutes=14, seconds=59)
    async with open_context(runtime) as context:
        await mark_redemption_used(
            context, staff_id=staff_client.user.id, redemption_id=UUID(redemption["id"]), request_id=uuid4()
        )
        clock.advance_time(seconds=1)
        refund_task = await start_blocked_task(runtime, run_refund_job(runtime))
    await refund_task

    assert await fetch_status(client, redemption) == "used"
    assert await fetch_balance(client) == 50
    assert await fetch_stored_stock(runtime, offer) == 4


async def test_expiry_that_locks_before_validation_prevents_the_use(
    runtime, client, staff_client, offer, redemption, clock
):
    clock.advance_time(minutes=15)
    async with open_context(runtime) as context:
        await settle_expired_redemptions(context, user_id=client.user.id)
        # The staff request reads the clock before the expiry and reaches the row after it.
        clock.advance_time(seconds=-1)
        use_task = await start_blocked_task(runtime, post_use(staff_client, redemption))

    assert (await use_task).json()["code"] == "redemption_expired"
    assert await fetch_balance(client) == 200
    assert await fetch_stored_stock(runtime, offer) == 5


async def test_users_who_swap_offers_after_expiry_do_not_deadlock(runtime, create_client, partner, clock):
    offers = [await create_offer(runtime, partner, title=title, stock=4) for title in ("Tea", "Coffee")]
    clients = [await create_client(points=150) for _ in range(8)]
    for index, client in enumerate(clients):
        await redeem_offer(client, offers[index % 2])
    clock.advance_time(minutes=15)

    responses = await asyncio.gather(
        *(post_redemption(client, offers[1 - index % 2]) for index, client in enumerate(clients))
    )

    assert count_outcomes(responses) == {"success": 8}
