from uuid import uuid4

from sqlalchemy import select

from stoopsweep.moderation.models import Flag
from tests.account_deletion.steps import delete_account
from tests.contributions.factories import get_contribution_path, hide_contribution
from tests.moderation.steps import flag_target, post_flag
from tests.reports.factories import submit_report
from tests.support.database import fetch_scalars


async def test_every_kind_can_be_flagged(runtime, campaign, client, other_client, cleanup, live_event):
    report = await submit_report(other_client, campaign)

    await flag_target(client, "cleanup", cleanup["id"])
    await flag_target(client, "report", report["id"])
    await flag_target(client, "photo", photoUrl=cleanup["thumbnailUrls"][0])
    await flag_target(client, "group", live_event.group_id)
    await flag_target(client, "event", live_event.id)
    await flag_target(client, "user", other_client.user.id)

    kinds = await fetch_scalars(runtime, select(Flag.target_kind))
    assert sorted(kinds) == ["cleanup", "event", "group", "photo", "report", "user"]


async def test_flag_does_not_hide_its_target(client, cleanup):
    await flag_target(client, "cleanup", cleanup["id"])

    assert (await client.get(get_contribution_path(cleanup))).status_code == 200


async def test_repeated_flag_replaces_the_earlier_one(runtime, client, cleanup):
    await flag_target(client, "cleanup", cleanup["id"], reason="spam")
    await flag_target(client, "cleanup", cleanup["id"], reason="fake", note=" No bags there ")

    [flag] = await fetch_scalars(runtime, select(Flag))
    assert (flag.reason, flag.note) == ("fake", "No bags there")


async def test_operator_gets_one_email_per_target(client, host_client, cleanup, email_sender):
    await flag_target(client, "cleanup", cleanup["id"])
    await flag_target(host_client, "cleanup", cleanup["id"])

    [message] = email_sender.messages
    assert (message.recipient, message.subject) == ("hello@example.org", "Stoopsweep: cleanup flagged")


async def test_unknown_target_is_not_found(client):
    assert (await post_flag(client, "group", uuid4())).status_code == 404


async def test_hidden_target_is_not_found(runtime, client, cleanup):
    await hide_contribution(runtime, cleanup)

    assert (await post_flag(client, "cleanup", cleanup["id"])).status_code == 404


async def test_missing_target_id_is_named(client):
    response = await post_flag(client, "cleanup")

    assert response.json()["fields"] == {"targetId": "targetId is required, or photoUrl for a photo"}


async def test_flag_requires_sign_in(anonymous_client, cleanup):
    assert (await post_flag(anonymous_client, "cleanup", cleanup["id"])).status_code == 401


async def test_31st_flag_in_an_hour_is_refused(client, cleanup):
    status_codes = [(await post_flag(client, "cleanup", cleanup["id"])).status_code for _ in range(31)]

    assert status_codes[-2:] == [204, 429]


async def test_flag_stays_open_without_its_deleted_author(runtime, client, cleanup):
    await flag_target(client, "cleanup", cleanup["id"], note="That is my house")

    await delete_account(client)

    [flag] = await fetch_scalars(runtime, select(Flag))
    assert (flag.reason, flag.flagger_id, flag.note) == ("spam", None, None)


async def test_flags_on_a_profile_are_deleted_with_the_account(runtime, client, other_client):
    await flag_target(client, "user", other_client.user.id)

    await delete_account(other_client)

    assert await fetch_scalars(runtime, select(Flag)) == []
