from uuid import uuid4

import pytest

from tests.contributions.factories import (
    get_contribution_path,
    hide_contribution,
    log_contribution,
    restore_contribution,
)
from tests.geo.factories import OUTSIDE_POINT, WEST_VILLAGE_POINT
from tests.media.factories import upload_photo
from tests.stats.queries import fetch_balance
from tests.support.database import update_row
from tests.support.sockets import receive_message


@pytest.fixture
async def contribution(client, campaign):
    return await log_contribution(client, campaign, bags=3, note="By the park")


@pytest.fixture
def path(contribution):
    return get_contribution_path(contribution)


async def test_edit_keeps_omitted_fields_and_logged_at(client, campaign, clock):
    contribution = await log_contribution(
        client, campaign, pounds=2, note="Glass", photoUrls=[await upload_photo(client)]
    )
    clock.advance_time(days=3)

    response = await client.patch(get_contribution_path(contribution), json={"bags": 5})

    assert response.json() == contribution | {"bags": 5, "points": 54}


async def test_null_clears_a_field(client, path):
    edited = (await client.patch(path, json={"bags": None, "pounds": 12.4, "note": None})).json()

    assert (edited["bags"], edited["note"], edited["points"]) == (0, None, 24)


async def test_repeated_edit_changes_the_balance_once(client, path):
    for _ in range(2):
        await client.patch(path, json={"bags": 5})

    assert await fetch_balance(client) == 50


@pytest.mark.parametrize(
    ("body", "expected_code"),
    [
        ({"bags": 0}, "amount_required"),
        ({"bags": 9, **OUTSIDE_POINT}, "outside_region"),
        ({"lat": 40.7}, "invalid_input"),
    ],
)
async def test_refused_edit_changes_nothing(client, contribution, path, body, expected_code):
    response = await client.patch(path, json=body)

    assert response.json()["code"] == expected_code
    assert (await client.get(path)).json() == contribution


async def test_edit_is_refused_after_the_campaign_ended(runtime, client, campaign, clock, path):
    await update_row(runtime, campaign, ends_at=clock.now)

    assert (await client.patch(path, json={"bags": 5})).json()["code"] == "campaign_ended"


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
async def test_only_the_author_can_change_a_contribution(other_client, path, method):
    assert (await other_client.request(method, path, json={"bags": 5})).status_code == 403


@pytest.mark.parametrize("method", ["GET", "PATCH", "DELETE"])
async def test_unknown_id_is_not_found(client, method):
    assert (await client.request(method, f"/contributions/{uuid4()}", json={})).status_code == 404


@pytest.mark.parametrize("method", ["GET", "PATCH"])
async def test_deleted_contribution_is_not_found(client, path, method):
    await client.delete(path)

    assert (await client.request(method, path, json={"bags": 5})).status_code == 404


@pytest.mark.parametrize("method", ["GET", "PATCH"])
async def test_hidden_contribution_is_not_found(runtime, client, contribution, path, method):
    await hide_contribution(runtime, contribution)

    assert (await client.request(method, path, json={"bags": 5})).status_code == 404


async def test_repeated_delete_succeeds_and_subtracts_once(client, path):
    await client.delete(path)

    response = await client.delete(path)

    assert (response.status_code, await fetch_balance(client)) == (204, 0)


async def test_restore_does_not_undo_a_delete(runtime, client, contribution, path):
    await hide_contribution(runtime, contribution)
    await client.delete(path)

    await restore_contribution(runtime, contribution)

    assert ((await client.get(path)).status_code, await fetch_balance(client)) == (404, 0)


async def test_moved_pin_sends_a_live_message_for_each_position(client, campaign, subscribe_client):
    websocket = await subscribe_client(client)
    contribution = await log_contribution(client, campaign)
    await receive_message(websocket)

    await client.patch(get_contribution_path(contribution), json=WEST_VILLAGE_POINT)

    assert [(await receive_message(websocket))["lat"] for _ in range(2)] == [40.6727, 40.735]


async def test_delete_sends_a_live_message(client, campaign, subscribe_client):
    websocket = await subscribe_client(client)
    contribution = await log_contribution(client, campaign)
    await receive_message(websocket)

    await client.delete(get_contribution_path(contribution))

    assert (await receive_message(websocket))["id"] == contribution["id"]
