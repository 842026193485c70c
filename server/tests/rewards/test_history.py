from tests.contributions.factories import get_contribution_path, log_contribution
from tests.rewards.steps import redeem_offer


async def fetch_history(client, **params):
    return (await client.get("/me/points", params=params)).json()


async def test_history_lists_every_change_newest_first(client, redemption, clock):
    clock.advance_time(minutes=15)

    entries = (await fetch_history(client))["items"]

    assert [(entry["kind"], entry["amount"]) for entry in entries] == [
        ("refund", 150),
        ("redemption", -150),
        ("contribution", 200),
    ]


async def test_entries_describe_their_source(client, redemption):
    redemption_entry, contribution_entry = (await fetch_history(client))["items"]

    assert redemption_entry["redemption"] == {
        "id": redemption["id"],
        "offerTitle": "Any small coffee",
        "partnerName": "Corner Café",
        "status": "issued",
    }
    assert contribution_entry["contribution"]["bags"] == 20


async def test_correction_reports_that_the_cleanup_is_deleted(client, campaign):
    await client.delete(get_contribution_path(await log_contribution(client, campaign, bags=3)))

    entry = (await fetch_history(client))["items"][0]

    assert (entry["kind"], entry["amount"], entry["contribution"]["status"]) == ("correction", -30, "deleted")


async def test_history_is_paged(client, redemption):
    first_page = await fetch_history(client, limit=1)

    second_page = await fetch_history(client, limit=1, cursor=first_page["nextCursor"])

    assert ([entry["amount"] for entry in second_page["items"]], second_page["nextCursor"]) == ([200], None)


async def test_history_excludes_other_users(other_client, redemption):
    assert (await fetch_history(other_client))["items"] == []


async def test_redemption_with_the_id_of_a_contribution_does_not_reveal_it(
    funded_client, other_client, campaign, offer
):
    contribution = await log_contribution(other_client, campaign)
    await redeem_offer(funded_client, offer, id=contribution["id"])

    assert (await fetch_history(funded_client))["items"][0]["contribution"] is None
