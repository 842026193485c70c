import pytest

from tests.contributions.factories import get_contribution_path, hide_contribution, restore_contribution
from tests.geo.factories import GOWANUS_POINT
from tests.groups.factories import create_group
from tests.media.factories import upload_photo
from tests.reports.factories import (
    claim_report,
    clean_report,
    fetch_report,
    hide_report,
    post_cleanup,
    submit_cleanup,
)
from tests.stats.queries import fetch_balance
from tests.totals.queries import find_mismatched_tables


async def fetch_status_and_balance(client, report):
    return (await fetch_report(client, report))["status"], await fetch_balance(client)


async def test_cleanup_of_12_4_pounds_cleans_the_report_for_44_points(other_client, report):
    await clean_report(other_client, report, pounds=12.4)

    assert await fetch_status_and_balance(other_client, report) == ("cleaned", 44)


async def test_bonus_comes_on_top_of_the_contribution_cap(client, report):
    assert (await clean_report(client, report, bags=50))["points"] == 320


async def test_cleaned_report_has_the_contribution_and_both_photos(client, other_client, report):
    before_url, after_url = await upload_photo(other_client), await upload_photo(other_client)
    contribution = await clean_report(other_client, report, beforePhotoUrl=before_url, photoUrls=[after_url])

    result = await fetch_report(client, report)

    assert (result["contributionId"], result["beforePhotoUrl"], result["afterPhotoUrl"]) == (
        contribution["id"],
        before_url,
        after_url,
    )


async def test_cleanup_of_a_private_group_is_anonymous(runtime, client, other_client, campaign, report):
    group = await create_group(runtime, campaign, members=[other_client.user], requires_approval=True)
    before_url = await upload_photo(other_client)
    await clean_report(other_client, report, groupId=str(group.id), beforePhotoUrl=before_url)

    result = await fetch_report(client, report)

    assert {
        result["cleanup"]["author"],
        result["claimedBy"],
        result["beforePhotoUrl"],
        result["afterPhotoUrl"],
    } == {None}


@pytest.mark.parametrize(
    ("values", "expected"), [({"photoUrls": []}, "photo_required"), ({"pounds": 0}, "amount_required")]
)
async def test_incomplete_cleanup_is_refused_and_keeps_the_claim(client, report, values, expected):
    await claim_report(client, report)

    response = await post_cleanup(client, report, **values)

    assert (response.json()["code"], (await fetch_report(client, report))["status"]) == (expected, "claimed")


async def test_replayed_cleanup_awards_nothing_more(client, report):
    contribution = await clean_report(client, report)

    await submit_cleanup(client, report, id=contribution["id"])

    assert await fetch_balance(client) == 44


async def test_cleanup_notifies_the_reporter(client, other_client, push_sender, report):
    await clean_report(other_client, report)

    assert [(message.user_id, message.title) for message in push_sender.messages] == [
        (client.user.id, "Your report was cleaned up")
    ]


async def test_cleanup_of_an_own_report_notifies_nobody(client, push_sender, report):
    await clean_report(client, report)

    assert push_sender.messages == []


async def test_cleanup_after_the_claim_lapsed_still_closes_the_report(client, clock, report):
    await claim_report(client, report)
    clock.advance_time(hours=60)

    await submit_cleanup(client, report)

    assert await fetch_status_and_balance(client, report) == ("cleaned", 44)


@pytest.mark.parametrize(
    ("change_report", "expected"), [(claim_report, "claimed"), (clean_report, "cleaned")]
)
async def test_late_cleanup_has_no_bonus_after_a_claim_by_another_user(
    client, other_client, clock, report, change_report, expected
):
    await claim_report(client, report)
    clock.advance_time(hours=60)
    await change_report(other_client, report)

    await submit_cleanup(client, report)

    assert await fetch_status_and_balance(client, report) == (expected, 24)


async def test_cleanup_without_a_claim_is_an_ordinary_contribution(client, report):
    await submit_cleanup(client, report)

    assert await fetch_status_and_balance(client, report) == ("open", 24)


async def test_cleanup_of_a_hidden_report_is_an_ordinary_contribution(runtime, client, report):
    await claim_report(client, report)
    await hide_report(runtime, report)

    assert (await submit_cleanup(client, report))["points"] == 24


async def test_deleting_the_cleanup_reverses_the_bonus_and_reopens_the_report(client, report):
    await client.delete(get_contribution_path(await clean_report(client, report)))

    assert await fetch_status_and_balance(client, report) == ("open", 0)


async def test_hiding_the_cleanup_reopens_even_an_old_report(runtime, client, clock, report):
    contribution = await clean_report(client, report)
    clock.advance_time(days=40)

    await hide_contribution(runtime, contribution)

    assert await fetch_status_and_balance(client, report) == ("open", 0)


async def test_reopening_removes_the_notification_of_the_reporter(runtime, client, other_client, report):
    await hide_contribution(runtime, await clean_report(other_client, report))

    assert (await client.get("/notifications")).json()["items"] == []


async def test_restoring_the_cleanup_closes_the_report_again(runtime, client, report):
    contribution = await clean_report(client, report)
    await hide_contribution(runtime, contribution)

    await restore_contribution(runtime, contribution)

    assert await fetch_status_and_balance(client, report) == ("cleaned", 44)


async def test_restored_cleanup_has_no_bonus_after_a_second_cleanup(runtime, client, other_client, report):
    contribution = await clean_report(client, report)
    await hide_contribution(runtime, contribution)
    await clean_report(other_client, report)

    await restore_contribution(runtime, contribution)

    assert (await fetch_balance(client), await find_mismatched_tables(runtime)) == (24, [])


async def test_deleting_a_hidden_cleanup_keeps_a_second_cleanup(runtime, client, other_client, report):
    contribution = await clean_report(client, report)
    await hide_contribution(runtime, contribution)
    await clean_report(other_client, report)

    await client.delete(get_contribution_path(contribution))

    assert await fetch_status_and_balance(other_client, report) == ("cleaned", 44)


@pytest.mark.parametrize(("changes", "field"), [(GOWANUS_POINT, "lat"), ({"photoUrls": []}, "photoUrls")])
async def test_edit_cannot_move_the_cleanup_or_remove_its_photo(client, report, changes, field):
    response = await client.patch(get_contribution_path(await clean_report(client, report)), json=changes)

    assert list(response.json()["fields"]) == [field]
