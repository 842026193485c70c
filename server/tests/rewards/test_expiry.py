from tests.account_deletion.steps import delete_account
from tests.contributions.factories import log_contribution
from tests.notifications.steps import list_notification_titles
from tests.rewards.factories import create_offer
from tests.rewards.steps import (
    fetch_account,
    fetch_status,
    fetch_stored_stock,
    list_offers,
    post_use,
    redeem_offer,
    run_refund_job,
)
from tests.stats.queries import fetch_balance, fetch_ledger
from tests.support.database import update_row
from tests.totals.queries import find_mismatched_tables


async def test_code_is_issued_until_its_last_second(runtime, client, redemption, clock):
    clock.advance_time(minutes=14, seconds=59)

    await run_refund_job(runtime)

    assert await fetch_status(client, redemption) == "issued"


async def test_job_refunds_the_points_and_the_stock_once(runtime, client, offer, redemption, clock):
    clock.advance_time(minutes=15)

    await run_refund_job(runtime)
    await run_refund_job(runtime)

    assert await fetch_ledger(runtime) == [("contribution", 200), ("redemption", -150), ("refund", 150)]
    assert await fetch_balance(client) == 200
    assert await fetch_stored_stock(runtime, offer) == 5


async def test_refund_notifies_the_owner(runtime, client, redemption, clock):
    clock.advance_time(minutes=15)

    await run_refund_job(runtime)

    assert await list_notification_titles(client) == ["150 points refunded"]


async def test_refund_is_the_cost_at_issue(runtime, client, offer, redemption, clock):
    await update_row(runtime, offer, cost_points=900)
    clock.advance_time(minutes=15)

    await run_refund_job(runtime)

    assert await fetch_balance(client) == 200


async def test_used_code_is_not_refunded(runtime, client, staff_client, redemption, clock):
    await post_use(staff_client, redemption)
    clock.advance_time(minutes=15)

    await run_refund_job(runtime)

    assert await fetch_status(client, redemption) == "used"
    assert await fetch_balance(client) == 50


async def test_reading_the_code_refunds_it_without_the_worker(client, redemption, clock):
    clock.advance_time(minutes=15)

    assert await fetch_status(client, redemption) == "expired"
    assert await fetch_balance(client) == 200


async def test_reading_the_account_refunds_without_the_worker(client, redemption, clock):
    clock.advance_time(minutes=15)

    assert await fetch_account(client) == {"balance": 200, "openRedemptions": [], "staffPartners": []}


async def test_refunded_points_are_spendable_without_the_worker(runtime, client, offer, redemption, clock):
    clock.advance_time(minutes=15)

    await redeem_offer(client, offer)

    assert await fetch_balance(client) == 50
    assert await fetch_stored_stock(runtime, offer) == 4


async def test_listed_stock_includes_expired_codes_without_the_worker(
    other_client, campaign, redemption, clock
):
    clock.advance_time(minutes=15)

    assert [item["stock"] for item in await list_offers(other_client, campaign)] == [5]


async def test_last_item_of_an_expired_code_can_be_redeemed_by_another_user_without_the_worker(
    runtime, funded_client, other_client, campaign, partner, clock
):
    offer = await create_offer(runtime, partner, stock=1)
    await redeem_offer(funded_client, offer)
    await log_contribution(other_client, campaign, bags=20)
    clock.advance_time(minutes=15)

    await redeem_offer(other_client, offer)

    assert (await fetch_account(funded_client))["balance"] == 200
    assert await fetch_stored_stock(runtime, offer) == 0


async def test_account_deletion_expires_open_codes(client, staff_client, redemption):
    await delete_account(client)

    assert (await post_use(staff_client, redemption)).json()["code"] == "redemption_expired"


async def test_account_deletion_returns_the_stock_once_and_no_points(
    runtime, client, offer, redemption, clock
):
    await delete_account(client)
    clock.advance_time(minutes=15)

    await run_refund_job(runtime)

    assert await fetch_stored_stock(runtime, offer) == 5
    assert await fetch_ledger(runtime) == []
    assert await find_mismatched_tables(runtime) == []
