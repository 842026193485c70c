import pytest

from stoopsweep.core.context import open_context
from stoopsweep.moderation.accounts import suspend_user
from tests.auth.steps import request_code, verify_code
from tests.contributions.factories import get_contribution_path
from tests.events.steps import fetch_event, list_field, post_rsvp
from tests.media.factories import put_avatar, upload_photo
from tests.moderation.steps import flag_target
from tests.reports.factories import claim_report, fetch_report, submit_report
from tests.totals.queries import find_mismatched_tables


async def post_sign_in(client, email_sender):
    identifier = client.user.identifier
    return await verify_code(client, await request_code(client, email_sender, identifier), identifier)


@pytest.mark.parametrize(
    ("identifier", "reference"), [("ben@example.org", " Ben@Example.org"), ("+12125550123", "(212) 555-0123")]
)
async def test_suspension_by_identifier_revokes_the_token(create_client, run_command, identifier, reference):
    client = await create_client(identifier=identifier)

    await run_command("suspend", reference)

    assert (await client.get("/me")).status_code == 401


async def test_suspended_user_cannot_sign_in(client, email_sender, run_command):
    await run_command("suspend", client.user.id)

    assert (await post_sign_in(client, email_sender)).json()["code"] == "account_suspended"


async def test_reinstated_user_can_sign_in(client, email_sender, run_command):
    await run_command("suspend", client.user.id)

    await run_command("reinstate", client.user.id)

    assert (await post_sign_in(client, email_sender)).json()["user"]["displayName"] == "Ada"


async def test_suspension_releases_claims(campaign, client, other_client, run_command):
    report = await submit_report(client, campaign)
    await claim_report(other_client, report)

    await run_command("suspend", other_client.user.id)

    assert (await fetch_report(client, report))["status"] == "open"


async def test_suspension_frees_event_spots(runtime, client, other_client, scheduled_event):
    await post_rsvp(other_client, scheduled_event.id, guest_count=5)

    async with open_context(runtime) as context:
        await suspend_user(context, user_id=other_client.user.id)

    assert (await fetch_event(client, scheduled_event.id))["goingCount"] == 0


async def test_suspension_alone_keeps_content_visible(client, other_client, cleanup, run_command):
    await run_command("suspend", other_client.user.id)

    assert (await client.get(get_contribution_path(cleanup))).status_code == 200


async def test_hide_content_option_hides_only_that_users_items(
    runtime, campaign, client, other_client, cleanup, run_command
):
    await submit_report(other_client, campaign)
    own_report = await submit_report(client, campaign)

    await run_command("suspend", other_client.user.id, "--hide-content")

    assert await list_field(client, "/feed", "id", campaignId=str(campaign.id)) == [own_report["id"]]
    assert await find_mismatched_tables(runtime) == []


async def test_list_hidden_shows_a_suspended_user(client, run_command):
    await run_command("suspend", client.user.id)

    lines = (await run_command("list-hidden")).stdout.splitlines()
    assert lines[:2] == [f"user {client.user.id}", "  Status:      suspended"]


async def test_reset_profile_removes_the_name_and_the_avatar(client, run_command):
    avatar_url = (await put_avatar(client, await upload_photo(client))).json()["avatarUrl"]

    await run_command("reset-profile", client.user.id)

    user = (await client.get("/me")).json()
    assert (user["displayName"], user["avatarUrl"]) == ("Volunteer", None)
    assert (await client.get(avatar_url)).status_code == 404


@pytest.mark.parametrize("command", ["suspend", "reset-profile"])
async def test_decision_closes_the_flags_on_the_profile(client, other_client, run_command, command):
    await flag_target(client, "user", other_client.user.id)

    await run_command(command, other_client.user.id)

    assert (await run_command("list-flags")).stdout == "No open flags.\n"
