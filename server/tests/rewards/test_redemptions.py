from datetime import timedelta
from uuid import uuid4

import pytest

from tests.campaigns.factories import create_campaign
from tests.contributions.factories import log_contribution
from tests.rewards.factories import create_offer, create_partner
from tests.rewards.steps import (
    fetch_account,
    fetch_stored_stock,
    list_offers,
    post_redemption,
    redeem_offer,
)
from tests.stats.queries import fetch_balance
from tests.support.database import update_row
from tests.support.responses import get_status_and_code


async def test_offers_are_listed_by_cost_including_sold_out_ones(runtime, client, campaign, partner, offer):
    await create_offer(runtime, partner, title="A cookie", cost_points=80, stock=0)

    offers = await list_offers(client, campaign)

    assert [(item["title"], item["stock"]) for item in offers] == [("A cookie", 0), ("Any small coffee", 5)]


async def test_expired_and_foreign_offers_are_not_listed(runtime, client, campaign, partner, clock):
    await create_offer(runtime, partner, expires_at=clock.now)
    await create_offer(runtime, await create_partner(runtime, await create_campaign(runtime, name="Other")))

    assert await list_offers(client, campaign) == []


async def test_campaign_without_rewards_lists_no_offers(runtime, client, campaign, offer):
    await update_row(runtime, campaign, rewards_enabled=False)

    assert await list_offers(client, campaign) == []


async def test_redemption_deducts_the_points_and_one_item(runtime, client, offer, redemption):
    assert await fetch_balance(client) == 50
    assert await fetch_stored_stock(runtime, offer) == 4


async def test_code_has_8_characters_and_lasts_15_minutes(redemption):
    assert len(redemption["code"]) == 8
    assert (redemption["serverTime"], redemption["expiresAt"]) == (
        "2027-01-13T15:00:00Z",
        "2027-01-13T15:15:00Z",
    )


async def test_code_that_is_already_taken_is_generated_again(runtime, funded_client, partner, monkeypatch):
    codes = iter(["AAAA2222", "AAAA2222", "BBBB3333"])
    monkeypatch.setattr("stoopsweep.rewards.service.generate_short_code", lambda _: next(codes))
    offer = await create_offer(runtime, partner, cost_points=10)
    await redeem_offer(funded_client, offer)

    assert (await redeem_offer(funded_client, offer))["code"] == "BBBB3333"


async def test_exact_balance_is_sufficient(client, campaign, offer):
    await log_contribution(client, campaign, bags=15)

    await redeem_offer(client, offer)

    assert await fetch_balance(client) == 0


@pytest.mark.parametrize(
    ("offer_values", "request_values", "expected_code"),
    [
        ({"cost_points": 201}, {}, "insufficient_points"),
        ({"stock": 0}, {}, "offer_sold_out"),
        ({"cost_points": 180}, {"costPoints": 150}, "offer_cost_changed"),
        ({}, {"offerId": "00000000-0000-4000-8000-000000000001"}, "not_found"),
    ],
)
async def test_refused_redemption_deducts_nothing(
    runtime, funded_client, partner, offer_values, request_values, expected_code
):
    offer = await create_offer(runtime, partner, **offer_values)

    response = await post_redemption(funded_client, offer, **request_values)

    assert response.json()["code"] == expected_code
    assert await fetch_balance(funded_client) == 200
    assert await fetch_stored_stock(runtime, offer) == offer.stock


async def test_expired_offer_cannot_be_redeemed(runtime, funded_client, partner, clock):
    offer = await create_offer(runtime, partner, expires_at=clock.now + timedelta(hours=1))
    clock.advance_time(hours=1)

    assert (await post_redemption(funded_client, offer)).json()["code"] == "offer_expired"


async def test_redemption_requires_rewards_to_be_enabled(runtime, funded_client, campaign, offer):
    await update_row(runtime, campaign, rewards_enabled=False)

    assert (await post_redemption(funded_client, offer)).json()["code"] == "rewards_disabled"


async def test_ended_campaign_issues_no_code(runtime, funded_client, campaign, offer, clock):
    await update_row(runtime, campaign, ends_at=clock.now)

    assert (await post_redemption(funded_client, offer)).json()["code"] == "campaign_ended"


async def test_replay_returns_the_first_code_after_the_offer_sold_out(runtime, funded_client, partner):
    offer = await create_offer(runtime, partner, stock=1)
    redemption = await redeem_offer(funded_client, offer)

    assert await redeem_offer(funded_client, offer, id=redemption["id"]) == redemption
    assert await fetch_balance(funded_client) == 50


async def test_id_of_another_user_is_a_conflict(other_client, offer, redemption):
    response = await post_redemption(other_client, offer, id=redemption["id"])

    assert get_status_and_code(response) == (409, "id_conflict")


async def test_id_of_another_offer_is_a_conflict(client, offer, redemption):
    response = await post_redemption(client, offer, id=redemption["id"], offerId=str(uuid4()))

    assert response.json()["code"] == "id_conflict"


async def test_account_lists_the_open_code(client, redemption):
    assert await fetch_account(client) == {
        "balance": 50,
        "openRedemptions": [redemption],
        "staffPartners": [],
    }


async def test_code_is_hidden_from_other_users(other_client, redemption):
    assert (await other_client.get(f"/redemptions/{redemption['id']}")).status_code == 404
    assert (await fetch_account(other_client))["openRedemptions"] == []
