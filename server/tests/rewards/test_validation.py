from uuid import uuid4

import pytest

from tests.rewards.factories import create_partner, create_staff_role
from tests.rewards.steps import fetch_account, fetch_status, post_lookup, post_use
from tests.support.database import update_row
from tests.support.responses import get_status_and_code
from tests.support.sockets import receive_message


async def test_account_lists_the_staff_partners(staff_client):
    account = await fetch_account(staff_client)

    assert [partner["name"] for partner in account["staffPartners"]] == ["Corner Café"]


@pytest.mark.parametrize("template", ["{}{}", " {} {} ", "{}-{}", "{}\u2013{}"])
async def test_lookup_ignores_case_spaces_and_hyphens(staff_client, redemption, template):
    code = redemption["code"].lower()

    body = (await post_lookup(staff_client, template.format(code[:4], code[4:]))).json()

    assert (body["status"], body["offerTitle"]) == ("issued", "Any small coffee")


async def test_lookup_shows_the_terms_at_issue(runtime, staff_client, offer, redemption):
    await update_row(runtime, offer, title="An espresso", description="Weekdays only")

    body = (await post_lookup(staff_client, redemption["code"])).json()

    assert (body["offerTitle"], body["offerDescription"]) == ("Any small coffee", None)


async def test_lookup_does_not_identify_the_owner(client, staff_client, redemption):
    response = (await post_lookup(staff_client, redemption["code"])).raise_for_status()

    assert [value for value in (str(client.user.id), "Ada", "@") if value in response.text] == []


async def test_lookup_does_not_use_the_code(client, staff_client, redemption):
    await post_lookup(staff_client, redemption["code"])

    assert await fetch_status(client, redemption) == "issued"


async def test_unknown_code_is_not_found(staff_client):
    response = await post_lookup(staff_client, "AAAA2222")

    assert get_status_and_code(response) == (404, "redemption_code_unknown")


@pytest.mark.parametrize("code", ["", "AAAA222", "AAAA22223", "AAAA222\x00"])
async def test_malformed_code_names_the_field(staff_client, code):
    response = await post_lookup(staff_client, code)

    assert response.json()["fields"] == {"code": "code must have 8 letters or digits"}


async def test_use_publishes_a_message_to_the_owner(client, staff_client, redemption, subscribe_client):
    websocket = await subscribe_client(client)

    await post_use(staff_client, redemption)

    assert (await receive_message(websocket))["kind"] == "redemption"
    assert await fetch_status(client, redemption) == "used"


async def test_code_works_once(staff_client, redemption):
    await post_use(staff_client, redemption)

    assert (await post_lookup(staff_client, redemption["code"])).json()["status"] == "used"
    assert (await post_use(staff_client, redemption)).json()["code"] == "redemption_used"


async def test_replayed_use_returns_the_first_result(staff_client, redemption, clock):
    request_id = uuid4()
    await post_use(staff_client, redemption, request_id)
    clock.advance_time(minutes=20)

    response = await post_use(staff_client, redemption, request_id)

    assert (response.status_code, response.json()["usedAt"]) == (200, "2027-01-13T15:00:00Z")


async def test_expired_code_is_refused_without_the_worker(staff_client, redemption, clock):
    clock.advance_time(minutes=15)

    assert (await post_lookup(staff_client, redemption["code"])).json()["status"] == "expired"
    assert (await post_use(staff_client, redemption)).json()["code"] == "redemption_expired"


async def test_user_without_a_staff_role_is_refused(client, redemption):
    assert (await post_lookup(client, redemption["code"])).json()["code"] == "staff_required"
    assert (await post_use(client, redemption)).json()["code"] == "staff_required"


async def test_code_of_another_partner_is_unknown(runtime, other_client, campaign, redemption):
    await create_staff_role(runtime, await create_partner(runtime, campaign, name="Deli"), other_client.user)

    assert (await post_lookup(other_client, redemption["code"])).json()["code"] == "redemption_code_unknown"
    assert (await post_use(other_client, redemption)).json()["code"] == "redemption_code_unknown"


async def test_lookup_past_the_rate_limit_is_refused_even_for_a_valid_code(staff_client, redemption):
    for _ in range(15):
        await post_lookup(staff_client, "AAAA2222")

    response = await post_lookup(staff_client, redemption["code"])

    assert get_status_and_code(response) == (429, "redemption_lookup_locked")
