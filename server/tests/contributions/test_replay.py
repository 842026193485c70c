import asyncio
from uuid import uuid4

from sqlalchemy import select

from stoopsweep.contributions.models import Contribution
from stoopsweep.media.models import Media
from tests.contributions.factories import (
    get_contribution_path,
    hide_contribution,
    log_contribution,
    post_contribution,
)
from tests.media.factories import post_media
from tests.stats.queries import fetch_balance, fetch_ledger
from tests.support.database import fetch_scalars, update_row
from tests.support.responses import get_status_and_code


async def test_retry_after_a_lost_response_saves_one_row_and_one_photo(runtime, client, campaign):
    media_id, contribution_id = uuid4(), uuid4()

    for _ in range(2):
        url = (await post_media(client, media_id=media_id)).json()["url"]
        await log_contribution(client, campaign, id=contribution_id, bags=3, photoUrls=[url])

    assert await fetch_scalars(runtime, select(Contribution.id)) == [contribution_id]
    assert await fetch_scalars(runtime, select(Media.id)) == [media_id]
    assert await fetch_balance(client) == 30


async def test_replay_with_other_values_returns_the_first_result(client, campaign, clock):
    contribution = await log_contribution(client, campaign, bags=50, pounds=1.5)
    clock.advance_time(hours=1)

    assert await log_contribution(client, campaign, id=contribution["id"], bags=9) == contribution


async def test_concurrent_replays_award_points_once(runtime, client, campaign):
    contribution_id = uuid4()

    await asyncio.gather(*(log_contribution(client, campaign, id=contribution_id, bags=3) for _ in range(10)))

    assert await fetch_ledger(runtime) == [("contribution", 30)]


async def test_replay_succeeds_after_the_campaign_ended(runtime, client, campaign, clock):
    contribution = await log_contribution(client, campaign)
    await update_row(runtime, campaign, ends_at=clock.now)
    clock.advance_time(days=5)

    assert (await post_contribution(client, campaign, id=contribution["id"])).status_code == 201


async def test_replay_of_a_deleted_id_creates_nothing(client, campaign):
    contribution = await log_contribution(client, campaign)
    await client.delete(get_contribution_path(contribution))

    replay = await log_contribution(client, campaign, id=contribution["id"])

    assert (replay["status"], await fetch_balance(client)) == ("deleted", 0)


async def test_replay_of_a_hidden_id_restores_nothing(runtime, client, campaign):
    contribution = await log_contribution(client, campaign, note="Flagged")
    await hide_contribution(runtime, contribution)

    replay = await log_contribution(client, campaign, id=contribution["id"])

    assert (replay["status"], replay["note"], await fetch_balance(client)) == ("hidden", None, 0)


async def test_id_of_another_user_is_a_conflict(client, other_client, campaign):
    contribution = await log_contribution(client, campaign)

    response = await post_contribution(other_client, campaign, id=contribution["id"])

    assert get_status_and_code(response) == (409, "id_conflict")


async def test_one_of_several_concurrent_users_gets_the_id(create_client, campaign):
    clients = [await create_client() for _ in range(4)]
    contribution_id = uuid4()

    responses = await asyncio.gather(
        *(post_contribution(client, campaign, id=contribution_id) for client in clients)
    )

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]
