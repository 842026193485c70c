import jwt
from sqlalchemy import delete, select

from stoopsweep.auth.models import AuthSession, SignInCode
from stoopsweep.auth.sessions import authenticate_token
from stoopsweep.auth.tasks import delete_expired_credentials
from stoopsweep.core.context import open_context
from stoopsweep.core.worker import run_job
from stoopsweep.users.models import User
from tests.auth.steps import request_code, sign_in
from tests.support.clients import ApiClient
from tests.support.database import fetch_scalars
from tests.support.responses import get_status_and_code


def sign_with_another_key(token):
    claims = jwt.decode(token, options={"verify_signature": False})
    return jwt.encode(claims, jwt.Key.load("another-deployment-secret-key-of-32-bytes", "HS256"))


async def test_request_without_token_is_unauthorized(anonymous_client):
    response = await anonymous_client.get("/me")

    assert get_status_and_code(response) == (401, "unauthorized")


async def test_token_signed_with_another_key_is_unauthorized(app, client):
    token = sign_with_another_key(client.token)

    assert (await ApiClient(app, token=token).get("/me")).status_code == 401


async def test_sign_out_revokes_token(client):
    await client.post("/auth/sign-out")

    assert (await client.get("/me")).status_code == 401


async def test_sign_out_keeps_other_device_signed_in(app, client, anonymous_client, email_sender):
    second_token = (await sign_in(anonymous_client, email_sender, client.user.identifier))["token"]

    await client.post("/auth/sign-out")

    assert (await ApiClient(app, token=second_token).get("/me")).status_code == 200


async def test_session_expires_after_ninety_idle_days(client, clock):
    clock.advance_time(days=90)

    assert (await client.get("/me")).status_code == 401


async def test_active_user_stays_signed_in(client, clock):
    clock.advance_time(days=80)
    await client.get("/me")
    clock.advance_time(days=80)

    assert (await client.get("/me")).status_code == 200


async def test_cleanup_job_deletes_only_idle_sessions(client, create_client, runtime, clock):
    clock.advance_time(days=90)
    active_client = await create_client()

    await run_job(runtime, delete_expired_credentials, {})

    assert await fetch_scalars(runtime, select(AuthSession.user_id)) == [active_client.user.id]


async def test_cleanup_job_deletes_expired_codes(anonymous_client, email_sender, runtime, clock):
    await request_code(anonymous_client, email_sender)
    clock.advance_time(minutes=10)

    await run_job(runtime, delete_expired_credentials, {})

    assert await fetch_scalars(runtime, select(SignInCode)) == []


async def test_session_of_a_deleted_account_is_unauthorized(create_client, clock):
    client = await create_client(identifier=None, deletion_requested_at=clock.now)

    assert (await client.get("/me")).status_code == 401


async def test_signed_out_token_does_not_report_a_deletion(client):
    await client.post("/auth/sign-out")

    assert (await client.get("/me")).json()["code"] == "unauthorized"


async def test_token_of_an_unknown_user_does_not_report_a_deletion(runtime, create_client):
    client = await create_client()
    async with open_context(runtime) as context:
        await context.session.execute(delete(AuthSession))
        await context.session.execute(delete(User))

    assert (await client.get("/me")).json()["code"] == "unauthorized"


async def test_token_signed_with_another_key_does_not_report_a_deletion(app, create_client, clock):
    client = await create_client(identifier=None, deletion_requested_at=clock.now)

    response = await ApiClient(app, token=sign_with_another_key(client.token)).get("/me")

    assert response.json()["code"] == "unauthorized"


async def test_renewed_session_is_not_locked_for_the_rest_of_the_request(runtime, client, clock):
    clock.advance_time(days=2)

    async with open_context(runtime) as context:
        await authenticate_token(context, token=client.token)
        unlocked_ids = await fetch_scalars(runtime, select(AuthSession.id).with_for_update(skip_locked=True))

    assert len(unlocked_ids) == 1
