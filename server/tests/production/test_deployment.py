"""These tests share one deployment, so each uses e-mail addresses of its own."""

import re
from uuid import uuid4

import asyncpg
import pytest
from redis.asyncio import Redis
from websockets.asyncio.client import connect

from tests.geo.factories import PARK_SLOPE_POINT
from tests.media.factories import build_image_bytes

pytestmark = pytest.mark.xdist_group("deployment")

COORDINATES = ["40.6727", "73.9833"]


def build_pin(campaign_id, **values):
    return {"id": str(uuid4()), "campaignId": campaign_id, "kind": "pin", **PARK_SLOPE_POINT, **values}


def find_logged_values(deployment, values):
    """Digits that are part of a timestamp or of an id are no match."""
    output = deployment.read_output("uvicorn") + deployment.read_output("celery")
    return [value for value in values if re.search(rf"\b{re.escape(value)}\b", output)]


def list_exception_types(record):
    return [exception["type"] for exception in record["exceptions"]]


async def test_volunteer_signs_in_logs_and_redeems_and_staff_validates(deployment):
    volunteer = await deployment.sign_in("ada@example.org")
    campaign_id = await volunteer.join_campaign()
    cleanup = await volunteer.call_api("POST", "/contributions", json=build_pin(campaign_id, bags=20))
    [offer] = (await volunteer.call_api("GET", f"/offers?campaignId={campaign_id}"))["items"]
    redemption = await volunteer.call_api(
        "POST", "/redemptions", json={"id": str(uuid4()), "offerId": offer["id"]}
    )

    staff = await deployment.sign_in("theo@example.org")
    match = await staff.call_api("POST", "/staff/redemptions/lookup", json={"code": redemption["code"]})
    await staff.call_api("POST", f"/staff/redemptions/{match['id']}/use", json={"requestId": str(uuid4())})

    assert (cleanup["points"], cleanup["areaNames"]["neighborhood"]) == (200, "Park Slope")
    assert (await volunteer.call_api("GET", f"/redemptions/{redemption['id']}"))["status"] == "used"
    assert (await volunteer.call_api("GET", "/me"))["points"] == 50
    assert (await volunteer.call_api("GET", f"/offers?campaignId={campaign_id}"))["items"][0]["stock"] == 19
    assert find_logged_values(deployment, [redemption["code"], *COORDINATES]) == []


async def test_request_id_links_the_api_log_to_the_worker_log(deployment):
    account = await deployment.sign_in("ben@example.org")

    request_record = await deployment.wait_for_log_record("uvicorn", request_id=account.request_id)
    job_record = await deployment.wait_for_log_record("celery", request_id=account.request_id)

    assert (request_record["route"], request_record["status"]) == ("/auth/request", 204)
    assert (job_record["event"], job_record["job"]) == ("job_finished", "send_account_message")


@pytest.mark.parametrize(("received_id", "is_kept"), [("ab" * 16, True), ("cleo@example.org", False)])
async def test_only_a_uuid_is_accepted_as_request_id(deployment, received_id, is_kept):
    response = await deployment.client.get("/health", headers={"X-Request-ID": received_id})

    assert (response.headers["X-Request-ID"] == received_id) is is_kept


async def test_logs_omit_credentials(deployment):
    account = await deployment.sign_in("dana@example.org")
    response = await account.send_request("GET", "/me")

    await deployment.wait_for_log_record("uvicorn", request_id=response.headers["X-Request-ID"])
    await deployment.wait_for_log_record("celery", request_id=account.request_id)
    assert find_logged_values(deployment, ["dana", account.code, account.token]) == []


async def test_logs_omit_paths_and_query_strings(deployment):
    account = await deployment.sign_in("eli@example.org")
    query = f"campaignId={await account.join_campaign()}&query=Garfield&lat=40.6727"
    photo = await account.call_api(
        "POST", "/media", data={"id": str(uuid4())}, files={"file": build_image_bytes()}
    )

    for path in [f"/geocode?{query}", photo["url"], "/unknown/Garfield"]:
        await account.send_request("GET", path)
    async with connect(f"ws://{deployment.client.base_url.netloc.decode()}/live?{query}", proxy=None):
        pass

    for route in ["/geocode", "/media/{file_name}", None, "/live"]:
        await deployment.wait_for_log_record("uvicorn", route=route)
    assert find_logged_values(deployment, ["Garfield", photo["url"].lstrip("/"), *COORDINATES]) == []


async def test_database_error_is_logged_without_the_failing_row(deployment):
    account = await deployment.sign_in("fay@example.org")
    connection = await asyncpg.connect(deployment.environment["DATABASE_URL"])
    await connection.execute("ALTER TABLE contributions ADD CHECK (bags <> 13)")
    await connection.close()
    pin = build_pin(await account.join_campaign(), bags=13, note="Outside my door")

    response = await account.send_request("POST", "/contributions", json=pin)

    request_id = response.headers["X-Request-ID"]
    record = await deployment.wait_for_log_record("uvicorn", request_id=request_id, level="error")
    assert "asyncpg.exceptions.CheckViolationError" in list_exception_types(record)
    assert find_logged_values(deployment, ["Outside my door", *COORDINATES]) == []


async def test_refused_email_is_retried_and_logged_without_its_recipient(deployment):
    deployment.mailbox.refused_recipients.add("gus@example.org")

    response = await deployment.client.post("/auth/request", json={"identifier": "gus@example.org"})

    request_id = response.headers["X-Request-ID"]
    record = await deployment.wait_for_log_record("celery", request_id=request_id, attempt=2)
    assert "aiosmtplib.errors.SMTPDataError" in list_exception_types(record)
    assert find_logged_values(deployment, ["gus"]) == []


async def test_rate_limit_counts_the_address_that_the_proxy_forwards(deployment):
    deployment.mailbox.refused_recipients.add("hal@example.org")

    await deployment.client.post(
        "/auth/request", json={"identifier": "hal@example.org"}, headers={"X-Forwarded-For": "203.0.113.7"}
    )

    async with Redis.from_url(deployment.environment["REDIS_URL"]) as redis:
        keys = await redis.keys(f"{deployment.environment['REDIS_NAMESPACE']}:*client-address/203.0.113.7/*")
    assert len(keys) == 1
