import pytest

from tests.events.steps import fetch_event, list_group_field, post_cancellation, post_event, put_event


@pytest.fixture
async def weekly_ids(host_client, host_group):
    """The ids of a series on January 16, 23 and 30."""
    await post_event(host_client, host_group, repeat={"rule": "weekly", "count": 3})
    return await list_group_field(host_client, host_group, "id")


async def list_start_dates(client, group):
    return [starts_at[:10] for starts_at in await list_group_field(client, group, "startsAt")]


async def test_weekly_series_keeps_wall_clock_time_across_daylight_saving(host_client, host_group):
    await post_event(host_client, host_group, startDate="2027-03-07", repeat={"rule": "weekly", "count": 3})

    assert await list_group_field(host_client, host_group, "startsAt") == [
        "2027-03-07T10:00:00-05:00",
        "2027-03-14T10:00:00-04:00",
        "2027-03-21T10:00:00-04:00",
    ]


@pytest.mark.parametrize(
    ("rule", "expected_dates"),
    [
        pytest.param("monthly", ["2027-02-13", "2027-03-13", "2027-04-10"], id="second Saturday"),
        pytest.param("monthly", ["2027-03-27", "2027-04-24", "2027-05-22"], id="fourth Saturday"),
        pytest.param("monthly_last", ["2027-03-27", "2027-04-24", "2027-05-29"], id="last Saturday"),
        pytest.param("monthly", ["2027-01-30", "2027-02-27", "2027-03-27"], id="fifth Saturday means last"),
        pytest.param("monthly_last", ["2027-01-16", "2027-02-20", "2027-03-20"], id="date is not the last"),
    ],
)
async def test_monthly_series_repeats_on_ordinal_weekday(host_client, host_group, rule, expected_dates):
    await post_event(host_client, host_group, startDate=expected_dates[0], repeat={"rule": rule, "count": 3})

    assert await list_start_dates(host_client, host_group) == expected_dates


async def test_series_shares_series_id(host_client, weekly_ids):
    series_ids = {(await fetch_event(host_client, event_id))["seriesId"] for event_id in weekly_ids}

    assert series_ids == {weekly_ids[0]}


async def test_each_date_has_its_own_join_code(host_client, weekly_ids):
    assert len({(await fetch_event(host_client, event_id))["joinCode"] for event_id in weekly_ids}) == 3


async def test_later_date_count_omits_cancelled_date(host_client, weekly_ids):
    await post_cancellation(host_client, weekly_ids[2])

    assert (await fetch_event(host_client, weekly_ids[0]))["laterDateCount"] == 1


async def test_edit_of_single_date_leaves_other_dates(host_client, host_group, weekly_ids):
    await put_event(host_client, weekly_ids[1], startDate="2027-01-24")

    assert await list_start_dates(host_client, host_group) == ["2027-01-16", "2027-01-24", "2027-01-30"]


async def test_edit_of_following_dates_leaves_earlier_date(host_client, host_group, weekly_ids):
    await put_event(host_client, weekly_ids[1], startDate="2027-01-23", startTime="09:00", scope="following")

    assert await list_group_field(host_client, host_group, "startsAt") == [
        "2027-01-16T10:00:00-05:00",
        "2027-01-23T09:00:00-05:00",
        "2027-01-30T09:00:00-05:00",
    ]


async def test_edit_of_following_dates_keeps_their_own_changes(host_client, weekly_ids):
    await put_event(host_client, weekly_ids[2], startDate="2027-01-31", title="Season finale")

    await put_event(host_client, weekly_ids[0], capacity=20, scope="following")

    event = await fetch_event(host_client, weekly_ids[2])
    assert (event["title"], event["startsAt"][:10], event["capacity"]) == ("Season finale", "2027-01-31", 20)


async def test_edit_of_following_dates_sets_both_times(host_client, weekly_ids):
    await put_event(host_client, weekly_ids[2], startDate="2027-01-30", startTime="08:00", endTime="09:00")

    await put_event(host_client, weekly_ids[0], startTime="11:00", scope="following")

    assert (await fetch_event(host_client, weekly_ids[2]))["endsAt"] == "2027-01-30T12:00:00-05:00"


async def test_new_date_restarts_monthly_series(host_client, host_group):
    response = await post_event(
        host_client, host_group, startDate="2027-02-13", repeat={"rule": "monthly", "count": 3}
    )

    await put_event(host_client, response.json()["id"], startDate="2027-02-07", scope="following")

    assert await list_start_dates(host_client, host_group) == ["2027-02-07", "2027-03-07", "2027-04-04"]


async def test_new_date_keeps_gap_of_cancelled_date(host_client, host_group, weekly_ids):
    await post_cancellation(host_client, weekly_ids[1])

    await put_event(host_client, weekly_ids[0], startDate="2027-01-17", scope="following")

    assert await list_start_dates(host_client, host_group) == ["2027-01-17", "2027-01-23", "2027-01-31"]


@pytest.mark.parametrize(
    ("scope", "expected_statuses"),
    [
        ("single", ["scheduled", "cancelled", "scheduled"]),
        ("following", ["scheduled", "cancelled", "cancelled"]),
    ],
)
async def test_cancellation_applies_to_scope(host_client, host_group, weekly_ids, scope, expected_statuses):
    await post_cancellation(host_client, weekly_ids[1], scope=scope)

    assert await list_group_field(host_client, host_group, "status") == expected_statuses
