from tests.account_deletion.steps import delete_account
from tests.contributions.factories import get_contribution_path
from tests.events.steps import list_display_names, list_field
from tests.groups.steps import join_group
from tests.moderation.steps import delete_block, put_block
from tests.reports.factories import claim_report, fetch_report, submit_report
from tests.support.responses import list_all_items


async def test_blocked_users_cleanup_is_not_found(client, other_client, cleanup):
    await put_block(client, other_client.user)

    assert (await client.get(get_contribution_path(cleanup))).status_code == 404


async def test_unblocked_users_cleanup_is_visible_again(client, other_client, cleanup):
    await put_block(client, other_client.user)

    await delete_block(client, other_client.user)

    assert (await client.get(get_contribution_path(cleanup))).status_code == 200


async def test_block_is_invisible_to_the_blocked_user(client, other_client, cleanup):
    await put_block(other_client, client.user)

    assert await list_display_names(client, "/me/blocks") == []
    assert (await client.get(get_contribution_path(cleanup))).status_code == 200


async def test_blocked_user_cannot_remove_the_block(client, other_client):
    await put_block(client, other_client.user)

    await delete_block(other_client, client.user)
    await delete_block(other_client, other_client.user)

    assert await list_display_names(client, "/me/blocks") == ["Ben"]


async def test_repeated_block_succeeds(client, other_client):
    await put_block(client, other_client.user)

    assert (await put_block(client, other_client.user)).status_code == 204


async def test_blocks_are_paged_newest_first(client, create_client, clock):
    for name in ["Ben", "Cleo", "Dev"]:
        await put_block(client, (await create_client(display_name=name)).user)
        clock.advance_time(minutes=1)

    blocks = await list_all_items(client, "/me/blocks")

    assert [block["user"]["displayName"] for block in blocks] == ["Dev", "Cleo", "Ben"]


async def test_blocking_oneself_is_refused(client):
    assert (await put_block(client, client.user)).status_code == 422


async def test_deleted_account_cannot_be_blocked(client, other_client):
    await delete_account(other_client)

    assert (await put_block(client, other_client.user)).status_code == 404


async def test_block_releases_claims_on_that_users_reports(campaign, client, other_client):
    report = await submit_report(other_client, campaign)
    await claim_report(client, report)

    await put_block(client, other_client.user)

    assert (await fetch_report(other_client, report))["status"] == "open"


async def test_block_deletes_notifications_that_name_the_user(host_client, other_client, members_only_group):
    await join_group(other_client, members_only_group)

    await put_block(host_client, other_client.user)

    assert await list_field(host_client, "/notifications", "title") == []
