import asyncio
from collections import Counter

from tests.auth.steps import EMAIL, request_code, sign_in, verify_code
from tests.support.responses import get_status_and_code
from tests.users.factories import create_user


def build_incorrect_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


async def test_first_sign_in_creates_empty_profile(anonymous_client, email_sender):
    user = (await sign_in(anonymous_client, email_sender))["user"]

    assert (user["displayName"], user["activeCampaignId"], user["points"]) == (None, None, 0)


async def test_later_sign_in_returns_existing_account(anonymous_client, email_sender, runtime):
    await create_user(runtime, identifier=EMAIL, display_name="Ada")

    result = await sign_in(anonymous_client, email_sender, "ADA@example.org")

    assert result["user"]["displayName"] == "Ada"


async def test_code_ignores_spaces_and_hyphens(anonymous_client, email_sender):
    code = await request_code(anonymous_client, email_sender)

    response = await verify_code(anonymous_client, f" {code[:3]} - {code[3:]} ")

    assert response.status_code == 200


async def test_incorrect_code_is_refused(anonymous_client, email_sender):
    code = await request_code(anonymous_client, email_sender)

    response = await verify_code(anonymous_client, build_incorrect_code(code))

    assert get_status_and_code(response) == (422, "sign_in_code_incorrect")


async def test_code_expires_after_ten_minutes(anonymous_client, email_sender, clock):
    code = await request_code(anonymous_client, email_sender)
    clock.advance_time(minutes=10)

    response = await verify_code(anonymous_client, code)

    assert response.json()["code"] == "sign_in_code_expired"


async def test_code_works_once_under_concurrent_requests(anonymous_client, email_sender):
    code = await request_code(anonymous_client, email_sender)

    responses = await asyncio.gather(*(verify_code(anonymous_client, code) for _ in range(5)))

    assert sorted(response.status_code for response in responses) == [200, 422, 422, 422, 422]


async def test_new_code_voids_previous_code(anonymous_client, email_sender, monkeypatch):
    random_numbers = iter([111_111, 222_222])
    monkeypatch.setattr("secrets.randbelow", lambda _: next(random_numbers))
    previous_code = await request_code(anonymous_client, email_sender)
    await request_code(anonymous_client, email_sender)

    response = await verify_code(anonymous_client, previous_code)

    assert response.json()["code"] == "sign_in_code_incorrect"


async def test_correct_code_is_locked_after_five_failed_attempts(anonymous_client, email_sender):
    code = await request_code(anonymous_client, email_sender)
    for _ in range(5):
        await verify_code(anonymous_client, build_incorrect_code(code))

    response = await verify_code(anonymous_client, code)

    assert get_status_and_code(response) == (429, "sign_in_code_locked")


async def test_concurrent_failed_attempts_are_all_counted(anonymous_client, email_sender):
    incorrect_code = build_incorrect_code(await request_code(anonymous_client, email_sender))

    responses = await asyncio.gather(*(verify_code(anonymous_client, incorrect_code) for _ in range(20)))

    error_counts = Counter(response.json()["code"] for response in responses)
    assert error_counts == {"sign_in_code_incorrect": 5, "sign_in_code_locked": 15}


async def test_suspended_user_cannot_sign_in(anonymous_client, email_sender, runtime, clock):
    await create_user(runtime, identifier=EMAIL, suspended_at=clock.now)

    result = await sign_in(anonymous_client, email_sender)

    assert result["code"] == "account_suspended"
