from dataclasses import replace
from unittest.mock import AsyncMock
from uuid import uuid4

import pytest
from sqlalchemy import select

from stoopsweep.account_deletion.models import PendingErasure
from stoopsweep.contributions.models import Contribution
from stoopsweep.core.context import open_context
from stoopsweep.media.images import process_photo
from stoopsweep.media.models import Media
from stoopsweep.media.uploads import store_photo
from stoopsweep.media.urls import get_file_name, get_thumbnail_url
from tests.account_deletion.scans import (
    USER_REFERENCE_COLUMNS,
    dump_redis_keys,
    dump_tables,
    find_referencing_columns,
    find_stored_values,
    list_file_names,
)
from tests.account_deletion.scenario import DISPLAY_NAME, IDENTIFIER, NOTE, ROUTE_START, Scenario
from tests.account_deletion.steps import delete_account, run_final_erasure
from tests.media.factories import build_image_bytes
from tests.stats.queries import fetch_scope_total
from tests.support.database import fetch_scalars
from tests.totals.queries import find_mismatched_tables

ROUTE_START_LATITUDE = str(ROUTE_START["lat"])
PERSONAL_VALUES = [IDENTIFIER, DISPLAY_NAME, NOTE, ROUTE_START_LATITUDE]
# The columns that may still reference the emptied `users` row.
ANONYMOUS_REFERENCES = {
    "contributions.user_id",
    "reports.reporter_id",
    "rsvps.user_id",
    "scope_participants.user_id",
}
SHARED_ROLLUP_TABLES = ["scope_totals", "scope_weeks", "group_scores", "map_cells"]


@pytest.fixture
async def owner_client(runtime, campaign, areas, create_client, other_client):
    client = await create_client(identifier=IDENTIFIER)
    await Scenario(runtime, campaign, client, other_client).add_all_records()
    return client


async def fetch_photo_urls(runtime, user):
    urls = await fetch_scalars(runtime, select(Media.url).where(Media.user_id == user.id))
    return [*urls, *map(get_thumbnail_url, urls)]


async def fetch_map_line_latitudes(runtime):
    [map_line] = filter(None, await fetch_scalars(runtime, select(Contribution.map_line)))
    return [f"{lat}]" for segment in map_line for _, lat in segment]


async def fetch_shared_rollup_rows(runtime):
    contents = await dump_tables(runtime)
    return {name: sorted(contents[name].splitlines()) for name in SHARED_ROLLUP_TABLES}


async def test_scenario_covers_every_reference_to_users(runtime, owner_client):
    covered_columns = await find_referencing_columns(runtime, owner_client.user)

    assert set(map(str, USER_REFERENCE_COLUMNS)) - covered_columns == {"pending_erasures.user_id"}


async def test_scan_finds_the_personal_values_of_an_existing_account(runtime, owner_client):
    assert await find_stored_values(runtime, PERSONAL_VALUES) == {
        IDENTIFIER: ["sign_in_codes", "users"],
        DISPLAY_NAME: ["flags", "notifications", "users"],
        NOTE: ["contributions", "flags"],
        ROUTE_START_LATITUDE: ["route_tracks"],
    }


async def test_no_table_or_redis_key_holds_a_personal_value_after_deletion(runtime, owner_client):
    photo_urls = await fetch_photo_urls(runtime, owner_client.user)
    map_line_latitudes = await fetch_map_line_latitudes(runtime)

    await delete_account(owner_client)

    assert await find_stored_values(runtime, [*PERSONAL_VALUES, *photo_urls, *map_line_latitudes]) == {}


async def test_remaining_redis_keys_expire_within_a_day(runtime, owner_client):
    await delete_account(owner_client)

    lifetimes = [await runtime.redis.ttl(key) for key in await dump_redis_keys(runtime)]
    assert 0 < min(lifetimes) <= max(lifetimes) <= 86_400


async def test_only_other_users_media_files_remain(runtime, owner_client, other_client, media_directory):
    other_urls = await fetch_photo_urls(runtime, other_client.user)

    await delete_account(owner_client)

    assert len(other_urls) == 6
    assert list_file_names(media_directory) == set(map(get_file_name, other_urls))


async def test_only_anonymous_records_reference_the_account(runtime, owner_client):
    await delete_account(owner_client)

    columns = await find_referencing_columns(runtime, owner_client.user)
    assert columns == ANONYMOUS_REFERENCES | {"pending_erasures.user_id"}


async def test_area_and_group_totals_are_unchanged(runtime, owner_client, areas):
    expected_rows = await fetch_shared_rollup_rows(runtime)

    await delete_account(owner_client)
    await run_final_erasure(runtime)

    total = await fetch_scope_total(runtime, areas.brooklyn)
    assert (total.bags, total.contribution_count, total.participant_count) == (6, 4, 2)
    assert await fetch_shared_rollup_rows(runtime) == expected_rows
    assert await find_mismatched_tables(runtime) == []


async def test_photos_are_not_served_while_the_worker_is_down(app, runtime, owner_client, anonymous_client):
    photo_urls = await fetch_photo_urls(runtime, owner_client.user)
    app.state.runtime = replace(runtime, adapters=replace(runtime.adapters, job_queue=AsyncMock()))

    await delete_account(owner_client)

    assert {(await anonymous_client.get(url)).status_code for url in photo_urls} == {404}


async def test_job_erases_an_upload_that_committed_after_the_deletion(runtime, client, media_directory):
    await delete_account(client)
    async with open_context(runtime) as context:
        photo = process_photo(build_image_bytes())
        await store_photo(context, user_id=client.user.id, media_id=uuid4(), photo=photo)

    await run_final_erasure(runtime)

    assert list_file_names(media_directory) == set()


async def test_job_finishes_every_due_account(runtime, client, other_client):
    await delete_account(client)
    await delete_account(other_client)

    await run_final_erasure(runtime)

    assert await fetch_scalars(runtime, select(PendingErasure)) == []
