from datetime import timedelta

import pytest

from stoopsweep.core.context import open_context
from stoopsweep.reports.service import delete_user_reports
from tests.activity.steps import PARK_SLOPE_BOUNDS, get_activity, list_campaign_items
from tests.contributions.factories import get_contribution_path, log_contribution
from tests.geo.factories import OUTSIDE_POINT, WEST_VILLAGE_POINT
from tests.media.factories import upload_photo
from tests.reports.factories import (
    claim_report,
    clean_report,
    fetch_report,
    get_report_path,
    hide_report,
    post_report,
    restore_report,
    submit_report,
)
from tests.support.database import update_row
from tests.support.sockets import receive_message
from tests.users.factories import create_block


async def test_new_report_is_open_and_has_its_reporter_and_area(client, other_client, campaign, areas):
    report = await fetch_report(other_client, await submit_report(client, campaign))

    assert (report["status"], report["reporter"]["displayName"], report["areaNames"]["neighborhood"]) == (
        "open",
        "Ada",
        "Park Slope",
    )


@pytest.mark.parametrize(("values", "field"), [({"photoUrl": None}, "photoUrl"), ({"size": "huge"}, "size")])
async def test_invalid_report_names_the_field(client, campaign, values, field):
    assert list((await post_report(client, campaign, **values)).json()["fields"]) == [field]


async def test_report_outside_the_region_is_refused(client, campaign):
    response = await post_report(client, campaign, **OUTSIDE_POINT)

    assert response.json()["message"] == "Outside this campaign's area"


async def test_report_cannot_use_the_photo_of_another_user(client, other_client, campaign):
    response = await post_report(client, campaign, photoUrl=await upload_photo(other_client))

    assert response.json()["code"] == "photo_not_found"


async def test_replayed_id_returns_the_first_report(client, campaign, report):
    assert (await submit_report(client, campaign, id=report["id"], size="large"))["size"] == "medium"


async def test_id_of_another_user_is_a_conflict(other_client, campaign, report):
    assert (await post_report(other_client, campaign, id=report["id"])).status_code == 409


async def test_replay_of_a_deleted_report_creates_nothing(client, campaign, report):
    await client.delete(get_report_path(report))

    assert (await submit_report(client, campaign, id=report["id"]))["status"] == "hidden"


async def test_report_saved_before_the_campaign_ended_is_accepted(runtime, client, campaign, clock):
    saved_at = clock.now
    await update_row(runtime, campaign, ends_at=saved_at + timedelta(hours=1))
    clock.advance_time(hours=5)

    report = await submit_report(client, campaign, loggedAt=saved_at.isoformat())

    assert report["createdAt"] == "2027-01-13T15:00:00Z"


async def test_new_report_sends_a_live_message(client, other_client, campaign, subscribe_client):
    websocket = await subscribe_client(other_client)

    await submit_report(client, campaign)

    assert (await receive_message(websocket))["kind"] == "report"


@pytest.mark.parametrize(("elapsed_hours", "expected"), [(719, "open"), (720, "expired")])
async def test_unclaimed_report_expires_after_30_days(client, clock, report, elapsed_hours, expected):
    clock.advance_time(hours=elapsed_hours)

    assert (await fetch_report(client, report))["status"] == expected


async def test_report_of_a_blocked_user_is_not_found(runtime, client, other_client, report):
    await create_block(runtime, blocker=other_client.user, blocked=client.user)

    assert (await other_client.get(get_report_path(report))).status_code == 404


async def fetch_status_codes(client, report):
    return [(await client.get(path)).status_code for path in (get_report_path(report), report["photoUrl"])]


async def test_hidden_report_and_its_photo_are_not_found(runtime, client, report):
    await hide_report(runtime, report)

    assert await fetch_status_codes(client, report) == [404, 404]


async def test_restored_report_has_its_photo(runtime, client, report):
    await hide_report(runtime, report)
    await restore_report(runtime, report)

    assert await fetch_status_codes(client, report) == [200, 200]


async def test_deleted_report_cannot_be_restored(runtime, client, report):
    await client.delete(get_report_path(report))
    await restore_report(runtime, report)

    assert await fetch_status_codes(client, report) == [404, 404]


async def test_only_the_reporter_deletes_a_report(other_client, report):
    assert (await other_client.delete(get_report_path(report))).status_code == 403


@pytest.mark.parametrize(
    ("change_report", "expected"), [(claim_report, "report_claimed"), (clean_report, "report_cleaned")]
)
async def test_claimed_or_cleaned_report_cannot_be_deleted(
    client, other_client, report, change_report, expected
):
    await change_report(other_client, report)

    assert (await client.delete(get_report_path(report))).json()["code"] == expected


async def test_deleting_a_contribution_with_the_same_id_keeps_the_photo(
    client, other_client, campaign, report
):
    contribution = await log_contribution(other_client, campaign, id=report["id"])

    await other_client.delete(get_contribution_path(contribution))

    assert await fetch_status_codes(client, report) == [200, 200]


async def test_delete_user_reports_keeps_only_claimed_and_cleaned_ones(
    runtime, client, other_client, campaign
):
    reports = [await submit_report(client, campaign) for _ in range(3)]
    await claim_report(other_client, reports[1])
    await clean_report(other_client, reports[2])

    async with open_context(runtime) as context:
        await delete_user_reports(context, user_id=client.user.id)

    assert [(await other_client.get(get_report_path(item))).status_code for item in reports] == [
        404,
        200,
        200,
    ]


async def test_deleted_account_is_not_named_as_the_reporter(runtime, client, other_client, clock, report):
    await update_row(runtime, client.user, identifier=None, deletion_requested_at=clock.now)

    anonymous_report = await fetch_report(other_client, report)

    assert (anonymous_report["reporter"], anonymous_report["reporterId"]) == (None, None)


async def test_my_reports_are_paged_newest_first(client, other_client, campaign, clock):
    await submit_report(other_client, campaign)
    for size in ("small", "medium", "large"):
        clock.advance_time(minutes=1)
        await submit_report(client, campaign, size=size)

    items = await list_campaign_items(client, "/me/reports", limit=2)

    assert [item["size"] for item in items] == ["large", "medium", "small"]


async def test_bounds_list_has_only_unresolved_reports_inside_them(client, campaign):
    await submit_report(client, campaign, size="small")
    await submit_report(client, campaign, size="medium", **WEST_VILLAGE_POINT)
    await clean_report(client, await submit_report(client, campaign, size="large"))

    items = await list_campaign_items(client, "/reports", **PARK_SLOPE_BOUNDS)

    assert [item["size"] for item in items] == ["small"]


async def test_oversized_bounds_are_refused(client):
    response = await get_activity(client, "/reports", **PARK_SLOPE_BOUNDS | {"north": 41})

    assert response.status_code == 422
