from stoopsweep.area_assignment.tasks import assign_pending_contribution_areas
from stoopsweep.core.runtime import create_runtime
from stoopsweep.core.worker import run_job
from stoopsweep.stats.models import ScopeTotal, ScopeWeek, UserScore
from tests.contributions.factories import get_contribution_path, log_contribution
from tests.geo.factories import PENDING_POINT, create_areas
from tests.stats.queries import fetch_distinct_values, fetch_scope_total


async def test_contribution_far_from_every_area_is_pending_and_counts_for_the_campaign(
    runtime, client, campaign, areas
):
    contribution = await log_contribution(client, campaign, bags=3, **PENDING_POINT)

    assert contribution["isAreaPending"] is True
    assert (await fetch_scope_total(runtime, campaign)).bags == 3


async def test_job_assigns_areas_that_were_imported_later(runtime, client, campaign):
    path = get_contribution_path(await log_contribution(client, campaign))
    await create_areas(runtime, campaign)

    await run_job(runtime, assign_pending_contribution_areas, {})

    assert (await client.get(path)).json()["areaNames"]["neighborhood"] == "Park Slope"


async def test_repeated_job_counts_the_contribution_once_in_every_total(runtime, client, campaign):
    await log_contribution(client, campaign, bags=3)
    areas = await create_areas(runtime, campaign)

    for _ in range(2):
        await run_job(runtime, assign_pending_contribution_areas, {})

    assert (await fetch_scope_total(runtime, areas.park_slope)).bags == 3
    assert await fetch_distinct_values(runtime, ScopeTotal.bags, ScopeWeek.bags, UserScore.bags) == {3}


async def test_job_needs_only_one_database_connection(runtime, client, campaign):
    path = get_contribution_path(await log_contribution(client, campaign))
    await create_areas(runtime, campaign)
    worker_runtime = create_runtime(
        runtime.settings.model_copy(update={"database_pool_size": 1}), runtime.adapters
    )

    try:
        await run_job(worker_runtime, assign_pending_contribution_areas, {})
    finally:
        await worker_runtime.close_connections()

    assert (await client.get(path)).json()["isAreaPending"] is False
