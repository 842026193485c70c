import pytest
from limits import RateLimitItemPerHour
from sqlalchemy import select

from stoopsweep.auth import sign_in_codes
from stoopsweep.auth.models import SignInCode
from tests.auth.steps import EMAIL, request_code
from tests.support.database import fetch_scalars
from tests.support.responses import get_status_and_code


async def test_email_is_trimmed_and_lower_cased(anonymous_client, email_sender):
    await request_code(anonymous_client, email_sender, "  Ada@Example.ORG ")

    assert email_sender.messages[0].recipient == "ada@example.org"


@pytest.mark.parametrize(
    "identifier",
    [
        "o\u2019neil@example.org",
        "\uff4f'neil\uff20example.org",
        "\u202ao'neil@example.org\u202c",
        "mailto:o'neil@example.org",
        "Ada O'Neil <o'neil@example.org>",
    ],
)
async def test_pasted_email_is_normalized(anonymous_client, email_sender, identifier):
    await request_code(anonymous_client, email_sender, identifier)

    assert email_sender.messages[0].recipient == "o'neil@example.org"


@pytest.mark.parametrize(
    "phone_number", ["(718) 555-0142", "718.555.0142", "1 718 555 0142", "+17185550142", "tel:+17185550142"]
)
async def test_phone_number_is_normalized_to_e164(anonymous_client, sms_sender, phone_number):
    await request_code(anonymous_client, sms_sender, phone_number)

    assert sms_sender.messages[0].recipient == "+17185550142"


@pytest.mark.parametrize(
    ("identifier", "expected_code"),
    [
        ("ada@", "invalid_email"),
        ("ada", "invalid_email"),
        ("555-0142", "invalid_phone"),
        ("+", "invalid_phone"),
    ],
)
async def test_malformed_identifier_is_refused(anonymous_client, identifier, expected_code):
    response = await anonymous_client.post("/auth/request", json={"identifier": identifier})

    assert get_status_and_code(response) == (422, expected_code)


async def test_response_is_identical_for_known_and_unknown_identifiers(anonymous_client, client):
    responses = [
        await anonymous_client.post("/auth/request", json={"identifier": identifier})
        for identifier in (client.user.identifier, "unknown@example.org")
    ]

    assert [(response.status_code, response.content) for response in responses] == [(204, b""), (204, b"")]


async def test_code_is_stored_hashed(anonymous_client, email_sender, runtime):
    await request_code(anonymous_client, email_sender)

    [code_hash] = await fetch_scalars(runtime, select(SignInCode.code_hash))
    assert code_hash.startswith("$pbkdf2-sha256$")


async def test_sixth_code_for_identifier_is_rate_limited(anonymous_client):
    responses = [await anonymous_client.post("/auth/request", json={"identifier": EMAIL}) for _ in range(6)]

    assert [response.status_code for response in responses] == [204, 204, 204, 204, 204, 429]


async def test_client_address_limit_spans_identifiers(anonymous_client, monkeypatch):
    monkeypatch.setattr(sign_in_codes, "CODES_PER_CLIENT_ADDRESS", RateLimitItemPerHour(2))

    responses = [
        await anonymous_client.post("/auth/request", json={"identifier": f"student{index}@example.org"})
        for index in range(3)
    ]

    assert [response.status_code for response in responses] == [204, 204, 429]


@pytest.mark.parametrize("sms_sender", [None])
async def test_phone_number_is_refused_without_sms_gateway(anonymous_client):
    response = await anonymous_client.post("/auth/request", json={"identifier": "718 555 0142"})

    assert response.json()["code"] == "sms_unavailable"


@pytest.mark.parametrize("sms_sender", [None])
async def test_config_reports_missing_sms_gateway(anonymous_client):
    response = await anonymous_client.get("/config")

    assert response.json()["smsEnabled"] is False
