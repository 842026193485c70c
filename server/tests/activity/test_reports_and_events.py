from datetime import timedelta

import pytest

from tests.activity.steps import fetch_feed_values, fetch_map, fetch_marker_values, insert_report
from tests.contributions.factories import log_contribution
from tests.events.factories import create_event
from tests.groups.factories import create_group
from tests.users.factories import create_block


@pytest.fixture
async def group(runtime, campaign, other_client):
    return await create_group(runtime, campaign, organizer=other_client.user)


async def count_markers_and_feed_items(client):
    return len(await fetch_marker_values(client, "itemId")), len(await fetch_feed_values(client, "id"))


async def test_open_report_is_a_pin(client, runtime):
    report = await insert_report(runtime, client.user)

    (marker,) = (await fetch_map(client))["markers"]

    assert (marker["reportCount"], marker["claimedReportCount"], marker["itemId"]) == (1, 0, str(report.id))


@pytest.mark.parametrize(("elapsed_hours", "expected"), [(47, [1]), (48, [0])])
async def test_report_is_claimed_until_claim_lapses(client, runtime, clock, elapsed_hours, expected):
    claim_expires_at = clock.now + timedelta(hours=48)
    await insert_report(runtime, client.user, claimed_by=client.user.id, claim_expires_at=claim_expires_at)

    clock.advance_time(hours=elapsed_hours)

    assert await fetch_marker_values(client, "claimedReportCount") == expected


@pytest.mark.parametrize("column", ["cleaned_at", "hidden_at", "expires_at"])
async def test_resolved_report_is_omitted(client, runtime, clock, column):
    await insert_report(runtime, client.user, **{column: clock.now})

    assert await count_markers_and_feed_items(client) == (0, 0)


async def test_blocked_users_report_is_omitted(client, other_client, runtime):
    await insert_report(runtime, other_client.user)

    await create_block(runtime, blocker=client.user, blocked=other_client.user)

    assert await count_markers_and_feed_items(client) == (0, 0)


async def test_period_applies_to_reports_but_not_events(client, runtime, clock, group):
    await insert_report(runtime, client.user)
    event = await create_event(runtime, group, starts_at=clock.now + timedelta(days=10))

    clock.advance_time(hours=25)

    assert await fetch_marker_values(client, "itemId", period="24h") == [str(event.id)]


@pytest.mark.parametrize(
    ("start_offset_days", "expected"), [(-1, (0, 0)), (0, (1, 1)), (30, (1, 1)), (31, (0, 0))]
)
async def test_event_is_shown_from_30_days_ahead_until_its_end(
    client, runtime, clock, group, start_offset_days, expected
):
    await create_event(runtime, group, starts_at=clock.now + timedelta(days=start_offset_days))

    assert await count_markers_and_feed_items(client) == expected


@pytest.mark.parametrize("column", ["cancelled_at", "hidden_at"])
async def test_cancelled_or_hidden_event_is_omitted(client, runtime, clock, group, column):
    await create_event(runtime, group, **{column: clock.now})

    assert await count_markers_and_feed_items(client) == (0, 0)


async def test_private_groups_event_is_shown_only_to_members(client, other_client, runtime, campaign):
    private_group = await create_group(runtime, campaign, organizer=other_client.user, requires_approval=True)
    await create_event(runtime, private_group)

    assert await count_markers_and_feed_items(other_client) == (1, 1)
    assert await count_markers_and_feed_items(client) == (0, 0)


@pytest.mark.parametrize(
    ("excluded", "expected_counts", "expected_kinds"),
    [
        ([], [(1, 1, 1)], {"cleanup", "report", "event"}),
        (["includeCleanups"], [(0, 1, 1)], {"report", "event"}),
        (["includeReports", "includeEvents"], [(1, 0, 0)], {"cleanup"}),
        (["includeCleanups", "includeEvents"], [(0, 1, 0)], {"report"}),
        (["includeCleanups", "includeReports"], [(0, 0, 1)], {"event"}),
        (["includeCleanups", "includeReports", "includeEvents"], [], set()),
    ],
)
async def test_kind_filters_apply_to_map_and_feed(
    client, runtime, campaign, group, excluded, expected_counts, expected_kinds
):
    await log_contribution(client, campaign)
    await insert_report(runtime, client.user)
    await create_event(runtime, group)
    params = dict.fromkeys(excluded, False)

    markers = (await fetch_map(client, **params))["markers"]

    assert [
        (row["cleanupCount"], row["reportCount"], row["eventCount"]) for row in markers
    ] == expected_counts
    assert set(await fetch_feed_values(client, "kind", **params)) == expected_kinds
