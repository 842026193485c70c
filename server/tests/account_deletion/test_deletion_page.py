import pytest
from sqlalchemy import select

from stoopsweep.users.models import User
from tests.auth.steps import EMAIL, get_latest_code
from tests.support.database import fetch_scalars
from tests.users.factories import create_user


@pytest.fixture
def submit_form(anonymous_client):
    async def post_form(action, identifier=EMAIL, **fields):
        form = {"action": action, "identifier": identifier, **fields}
        return await anonymous_client.post("/delete-account", data=form)

    return post_form


@pytest.fixture
async def owner_client(create_client):
    return await create_client(identifier=EMAIL)


async def test_page_needs_no_sign_in(anonymous_client):
    assert "<h1>Delete your account</h1>" in (await anonymous_client.get("/delete-account")).text


async def test_emailed_code_deletes_the_account(runtime, owner_client, submit_form, email_sender):
    await submit_form("send_code", " Ada@Example.org ")

    response = await submit_form("delete", code=get_latest_code(email_sender))

    assert "<h1>Your account is deleted</h1>" in response.text
    assert await fetch_scalars(runtime, select(User.identifier)) == [None]


async def test_texted_code_deletes_a_suspended_account(runtime, submit_form, sms_sender, clock):
    await create_user(runtime, identifier="+12125550123", suspended_at=clock.now)
    await submit_form("send_code", "(212) 555-0123")

    await submit_form("delete", "+12125550123", code=get_latest_code(sms_sender))

    assert await fetch_scalars(runtime, select(User.identifier)) == [None]


async def test_incorrect_code_keeps_the_account(owner_client, submit_form):
    await submit_form("send_code")

    response = await submit_form("delete", code="12345")

    assert "Check it and try again." in response.text
    assert (await owner_client.get("/me")).status_code == 200


async def test_code_of_another_identifier_keeps_the_account(owner_client, submit_form, email_sender):
    await submit_form("send_code", "ben@example.org")

    await submit_form("delete", code=get_latest_code(email_sender))

    assert (await owner_client.get("/me")).status_code == 200


async def test_code_is_locked_after_five_incorrect_attempts(owner_client, submit_form, email_sender):
    await submit_form("send_code")
    for _ in range(5):
        await submit_form("delete", code="")

    response = await submit_form("delete", code=get_latest_code(email_sender))

    assert "Too many wrong tries. Send a new code." in response.text


async def test_sixth_code_in_an_hour_is_refused(submit_form):
    responses = [await submit_form("send_code") for _ in range(6)]

    assert "Too many codes were requested." in responses[-1].text


async def test_code_step_does_not_reveal_whether_the_account_exists(create_client, submit_form):
    expected_text = (await submit_form("send_code")).text
    await create_client(identifier=EMAIL)

    assert (await submit_form("send_code")).text == expected_text


async def test_unknown_identifier_creates_no_account(runtime, submit_form, email_sender):
    await submit_form("send_code")

    response = await submit_form("delete", code=get_latest_code(email_sender))

    assert "<h1>No account found</h1>" in response.text
    assert await fetch_scalars(runtime, select(User)) == []


async def test_invalid_identifier_is_kept_as_text(submit_form):
    response = await submit_form("send_code", '"><b>ada')

    assert 'value="&#34;&gt;&lt;b&gt;ada"' in response.text
    assert "Enter an email address like name@example.org." in response.text
