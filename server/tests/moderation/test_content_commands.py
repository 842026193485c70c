from uuid import UUID

import pytest

from tests.account_deletion.steps import delete_account
from tests.contributions.factories import get_contribution_path
from tests.events.steps import list_group_field, post_event
from tests.media.factories import put_avatar, upload_photo
from tests.moderation.steps import flag_target
from tests.support.sockets import receive_message

UNKNOWN_ID = UUID(int=1)


async def test_list_flags_shows_what_a_decision_needs(client, other_client, cleanup, run_command):
    await flag_target(client, "cleanup", cleanup["id"], note="An ad")

    assert (await run_command("list-flags")).stdout.splitlines() == [
        f"cleanup {cleanup['id']}",
        "  Status:      visible",
        "  Content:     '3 bags, 0.0 lb, 30 points' | 'Cheap watches'",
        f"  Author:      'Ben' (user {other_client.user.id})",
        f"  Photo 1:     https://stoopsweep.example.org{cleanup['photoUrls'][0]}",
        f"  Flag 1:      spam 'An ad', Wed 2027-01-13 15:00 UTC, by user {client.user.id}",
    ]


async def test_list_flags_escapes_control_characters(client, cleanup, run_command):
    await flag_target(client, "cleanup", cleanup["id"], note="Café\n\x1b[2J")

    assert r"spam 'Café\n\x1b[2J'" in (await run_command("list-flags")).stdout


async def test_list_flags_marks_an_erased_photo_as_deleted(client, other_client, cleanup, run_command):
    await flag_target(client, "photo", photoUrl=cleanup["photoUrls"][0])

    await delete_account(other_client)

    assert "Status:      deleted" in (await run_command("list-flags")).stdout


@pytest.mark.parametrize(("command", "expected_status_code"), [("hide", 404), ("dismiss", 200)])
async def test_decision_closes_the_flags(client, cleanup, run_command, command, expected_status_code):
    await flag_target(client, "cleanup", cleanup["id"])

    await run_command(command, "cleanup", cleanup["id"])

    assert (await run_command("list-flags")).stdout == "No open flags.\n"
    assert (await client.get(get_contribution_path(cleanup))).status_code == expected_status_code


async def test_list_hidden_shows_only_hidden_content(cleanup, host_group, run_command):
    await run_command("hide", "group", host_group.id)

    assert (await run_command("list-hidden")).stdout.splitlines() == [
        f"group {host_group.id}",
        "  Status:      hidden",
        "  Content:     '3rd Street Block Club'",
    ]


async def test_hide_accepts_a_pasted_share_link(host_group, run_command):
    link = f" https://stoopsweep.example.org/share/groups/{str(host_group.id).upper()} "

    assert (await run_command("hide", "Group", link)).stdout == f"[1/1] group {host_group.id} is hidden\n"


async def test_repeated_hide_deducts_the_points_once(other_client, cleanup, run_command):
    await run_command("hide", "cleanup", cleanup["id"], cleanup["id"])

    assert (await other_client.get("/me")).json()["points"] == 0


async def test_unknown_id_leaves_the_other_targets_visible(client, cleanup, run_command):
    result = await run_command("hide", "cleanup", cleanup["id"], UNKNOWN_ID)

    assert (result.exit_code, (await client.get(get_contribution_path(cleanup))).status_code) == (1, 200)


@pytest.mark.parametrize(("options", "expected_count"), [([], 2), (["--series"], 0)])
async def test_series_option_hides_every_date(host_client, host_group, run_command, options, expected_count):
    event = (await post_event(host_client, host_group, repeat={"rule": "weekly", "count": 3})).json()

    await run_command("hide", "event", event["id"], *options)

    assert len(await list_group_field(host_client, host_group, "id")) == expected_count


async def test_hiding_an_event_updates_open_maps(client, live_event, subscribe_client, run_command):
    websocket = await subscribe_client(client)

    await run_command("hide", "event", live_event.id)

    assert (await receive_message(websocket))["kind"] == "event"


async def test_restored_avatar_does_not_replace_a_newer_one(client, run_command):
    old_url = await upload_photo(client)
    await put_avatar(client, old_url)
    await run_command("hide", "photo", old_url)
    expected_url = (await put_avatar(client, await upload_photo(client))).json()["avatarUrl"]

    await run_command("restore", "photo", old_url)

    assert (await client.get("/me")).json()["avatarUrl"] == expected_url


@pytest.mark.parametrize(
    ("arguments", "expected_message"),
    [
        (["hide", "cleanup", "5b0c1f5e"], "'5b0c1f5e' is not the id or the link of a cleanup"),
        (["hide", "photo", "/media/abc.jpg"], "Photo /media/abc.jpg does not exist"),
        (["hide", "user", UNKNOWN_ID], "use suspend, reinstate or reset-profile"),
        (["restore", "report", UNKNOWN_ID], "does not exist or was deleted by its author"),
        (["dismiss", "event", UNKNOWN_ID], "has no open flags"),
        (["suspend", "Ben"], "'Ben' is not a user id, an e-mail address or a phone number"),
        (["suspend", "nobody@example.org"], "No account has the identifier nobody@example.org"),
        (["reinstate", UNKNOWN_ID], "User 00000000-0000-0000-0000-000000000001 does not exist"),
    ],
)
async def test_invalid_reference_names_the_cause(run_command, arguments, expected_message):
    result = await run_command(*arguments)

    assert result.exit_code == 1
    assert expected_message in result.stderr
