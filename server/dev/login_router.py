import asyncio
import re

from fastapi import APIRouter

from dev.logins import DEMO_LOGINS, DemoLogin
from dev.senders import get_outbox_key
from stoopsweep.auth.models import SignInCode
from stoopsweep.auth.sign_in_codes import is_matching_code
from stoopsweep.core.context import RequestContext
from stoopsweep.core.errors import NotFoundError
from stoopsweep.core.pagination import Page
from stoopsweep.users.identifiers import normalize_identifier

POLL_INTERVAL_SECONDS = 0.05
MAX_POLL_COUNT = 400

router = APIRouter(prefix="/dev", include_in_schema=False)


@router.get("/test-logins")
async def list_test_logins() -> Page[DemoLogin]:
    return Page(items=DEMO_LOGINS)


@router.get("/sign-in-code")
async def get_sign_in_code(context: RequestContext, identifier: str) -> dict[str, str]:
    """Return the current code of `identifier`, waiting until the worker has sent it."""
    recipient = normalize_identifier(identifier)
    stored_code = await context.session.get(SignInCode, recipient)
    if stored_code is None:
        raise NotFoundError(f"No sign-in code was requested for {recipient}")
    for _ in range(MAX_POLL_COUNT):
        message_body = await context.runtime.redis.get(get_outbox_key(context.settings, recipient))
        code_match = re.search(r"\d{6}", str(message_body))
        if code_match and await is_matching_code(stored_code, code_match.group()):
            return {"code": code_match.group()}
        await asyncio.sleep(POLL_INTERVAL_SECONDS)
    raise NotFoundError(f"The worker has not sent the sign-in code for {recipient}")
