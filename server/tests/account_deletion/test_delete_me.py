import asyncio
from datetime import timedelta

from tests.account_deletion.scans import find_stored_values
from tests.account_deletion.steps import delete_account, run_final_erasure
from tests.auth.steps import sign_in
from tests.contributions.factories import get_contribution_path, log_contribution, post_contribution
from tests.events.factories import create_event
from tests.events.steps import fetch_rsvp_status, post_rsvp
from tests.groups.factories import add_member
from tests.groups.steps import get_group
from tests.reports.factories import claim_report, fetch_report, submit_report
from tests.routes.factories import get_route_path, log_route
from tests.support.clients import ApiClient
from tests.totals.queries import find_mismatched_tables


async def test_deletion_requires_a_token(anonymous_client):
    assert (await anonymous_client.delete("/me")).status_code == 401


async def test_deletion_revokes_only_the_accounts_tokens(app, client, other_client, email_sender):
    result = await sign_in(client, email_sender, client.user.identifier)
    second_device = ApiClient(app, token=result["token"])

    await delete_account(client)

    statuses = [(await device.get("/me")).status_code for device in (client, second_device, other_client)]
    assert statuses == [401, 401, 200]


async def test_second_device_is_told_that_the_account_is_deleted(app, runtime, client, email_sender):
    result = await sign_in(client, email_sender, client.user.identifier)
    await delete_account(client)
    await run_final_erasure(runtime)

    response = await ApiClient(app, token=result["token"]).get("/me")

    assert (response.status_code, response.json()["code"]) == (401, "account_deleted")


async def test_next_sign_in_starts_an_empty_profile(client, anonymous_client, campaign, email_sender):
    await log_contribution(client, campaign)
    await delete_account(client)

    user = (await sign_in(anonymous_client, email_sender, client.user.identifier))["user"]

    assert user["id"] != str(client.user.id)
    assert (user["displayName"], user["activeCampaignId"], user["points"]) == (None, None, 0)


async def test_job_leaves_a_new_account_with_the_same_identifier(app, runtime, client, email_sender):
    await delete_account(client)
    result = await sign_in(client, email_sender, client.user.identifier)

    await run_final_erasure(runtime)

    assert (await ApiClient(app, token=result["token"]).get("/me")).status_code == 200


async def test_contribution_keeps_only_its_amounts(client, other_client, campaign):
    route = await log_route(client, campaign, bags=2, note="By my stoop")

    await delete_account(client)

    body = (await other_client.get(get_contribution_path(route))).json()
    assert (body["bags"], body["anonymityReason"], body["photoUrls"]) == (2, "deleted_account", [])
    assert [body[field] for field in ("userId", "author", "note", "routeOutline")] == [None] * 4
    assert (await other_client.get(get_route_path(route))).status_code == 404


async def test_claim_is_released(client, other_client, campaign):
    report = await submit_report(other_client, campaign)
    await claim_report(client, report)

    await delete_account(client)

    assert (await fetch_report(other_client, report))["status"] == "open"


async def test_rsvp_is_cancelled_and_the_waitlist_promoted(runtime, client, other_client, host_group, clock):
    event = await create_event(runtime, host_group, capacity=1, starts_at=clock.now + timedelta(days=1))
    await post_rsvp(client, event.id)
    await post_rsvp(other_client, event.id)

    await delete_account(client)

    assert await fetch_rsvp_status(other_client, event.id) == "going"


async def test_longest_standing_member_succeeds_a_sole_organizer(
    runtime, host_client, host_group, client, other_client, clock
):
    await add_member(runtime, host_group, other_client.user)
    clock.advance_time(minutes=1)
    await add_member(runtime, host_group, client.user)

    await delete_account(host_client)

    roles = [(await get_group(member, host_group))["myRole"] for member in (other_client, client)]
    assert roles == ["organizer", "member"]


async def test_concurrent_writes_leave_no_name_or_note(runtime, client, campaign):
    responses = await asyncio.gather(
        client.delete("/me"),
        client.delete("/me"),
        client.patch("/me", json={"displayName": "Zelda"}),
        *(post_contribution(client, campaign, note="By my stoop") for _ in range(4)),
    )

    assert {response.status_code for response in responses} <= {200, 201, 204, 401}
    assert await find_stored_values(runtime, ["Zelda", "By my stoop"]) == {}
    assert await find_mismatched_tables(runtime) == []
