from datetime import UTC, datetime

from tests.campaigns.factories import create_campaign
from tests.contributions.factories import log_contribution
from tests.geo.factories import GOWANUS_POINT, PARK_SLOPE_POINT, PENDING_POINT
from tests.support.database import update_row


async def get_stats(client, campaign, **params):
    return await client.get("/stats", params={"campaignId": campaign.id, **params})


async def test_campaign_totals_count_each_participant_once(client, other_client, campaign):
    await log_contribution(client, campaign, bags=3, pounds=0.1)
    await log_contribution(client, campaign, bags=2, pounds=0.2)
    await log_contribution(other_client, campaign, bags=1)

    stats = (await get_stats(client, campaign)).json()

    assert [stats[name] for name in ("bags", "pounds", "contributions", "participants")] == [6, 0.3, 3, 2]


async def test_area_totals_exclude_other_areas(client, campaign, areas):
    await log_contribution(client, campaign, bags=2, **PARK_SLOPE_POINT)
    await log_contribution(client, campaign, bags=5, **GOWANUS_POINT)

    response = await get_stats(client, campaign, areaId=areas.zip_11215.id)

    assert response.json()["bags"] == 2


async def test_contribution_with_pending_area_counts_for_the_campaign(client, campaign, areas):
    await log_contribution(client, campaign, bags=4, **PENDING_POINT)

    assert (await get_stats(client, campaign)).json()["bags"] == 4


async def test_area_without_contributions_has_zero_totals(client, campaign, areas):
    stats = (await get_stats(client, campaign, areaId=areas.gowanus.id)).json()

    assert [stats[name] for name in ("bags", "pounds", "contributions", "participants")] == [0, 0, 0, 0]


async def test_weekly_covers_the_last_12_weeks_including_empty_ones(client, campaign, clock):
    await log_contribution(client, campaign, bags=9)
    clock.advance_time(weeks=10)
    await log_contribution(client, campaign, bags=3)
    clock.advance_time(weeks=2)
    await log_contribution(client, campaign, bags=1)

    weekly = (await get_stats(client, campaign)).json()["weekly"]

    assert [week["bags"] for week in weekly.values()] == [0, 0, 0, 0, 0, 0, 0, 0, 0, 3, 0, 1]


async def test_iso_week_spans_the_year_boundary(create_client, campaign, clock):
    clock.now = datetime(2026, 12, 31, 17, tzinfo=UTC)
    client = await create_client()
    await log_contribution(client, campaign, bags=3)
    clock.advance_time(days=1)
    await log_contribution(client, campaign, bags=2)

    weekly = (await get_stats(client, campaign)).json()["weekly"]

    assert weekly["2026-W53"] == {"weekStart": "2026-12-28", "bags": 5, "pounds": 0}


async def test_current_week_follows_the_campaign_time_zone(client, campaign, clock):
    clock.now = datetime(2027, 1, 18, 4, 59, tzinfo=UTC)

    weekly = (await get_stats(client, campaign)).json()["weekly"]

    assert list(weekly)[-1] == "2027-W02"


async def test_weekly_stops_at_the_final_week_of_an_ended_campaign(client, campaign, clock, runtime):
    await update_row(runtime, campaign, ends_at=datetime(2027, 1, 18, 5, tzinfo=UTC))
    clock.advance_time(weeks=4)

    weekly = (await get_stats(client, campaign)).json()["weekly"]

    assert list(weekly)[-1] == "2027-W02"


async def test_area_of_another_campaign_is_not_found(client, areas, runtime):
    other_campaign = await create_campaign(runtime, name="Bronx River")

    response = await get_stats(client, other_campaign, areaId=areas.gowanus.id)

    assert response.status_code == 404


async def test_stats_require_authentication(anonymous_client, campaign):
    assert (await get_stats(anonymous_client, campaign)).status_code == 401
