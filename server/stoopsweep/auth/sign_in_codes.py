"""Issues and verifies the 6-digit sign-in codes."""

import asyncio
import hmac
import secrets
from datetime import timedelta

from limits import RateLimitItemPerHour
from passlib.hash import pbkdf2_sha256
from sqlalchemy.dialects.postgresql import insert

from stoopsweep.auth.models import SignInCode
from stoopsweep.core.context import Context
from stoopsweep.core.error_codes import ErrorCode
from stoopsweep.core.errors import InvalidInputError, RateLimitError
from stoopsweep.core.rate_limits import enforce_rate_limit
from stoopsweep.core.short_codes import normalize_short_code
from stoopsweep.users.identifiers import is_email
from stoopsweep.users.tasks import send_account_message

CODE_LIFETIME_MINUTES = 10
MAX_FAILED_ATTEMPTS = 5
CODES_PER_IDENTIFIER = RateLimitItemPerHour(5)
# High enough for several school classes behind one Wi-Fi address.
CODES_PER_CLIENT_ADDRESS = RateLimitItemPerHour(300)


async def issue_sign_in_code(context: Context, *, identifier: str, client_address: str) -> None:
    """Send a new code to a normalized `identifier`, replacing its previous code."""
    if not is_email(identifier) and context.adapters.sms_sender is None:
        raise InvalidInputError(
            "identifier must be an e-mail address: no SMS gateway is configured",
            field="identifier",
            code=ErrorCode.SMS_UNAVAILABLE,
        )
    # Keyed, because a plain hash of a phone number can be reversed by enumeration.
    secret_key = context.settings.secret_key.get_secret_value()
    identifier_digest = hmac.digest(secret_key.encode(), f"identifier:{identifier}".encode(), "sha256").hex()
    await enforce_rate_limit(
        context, limit=CODES_PER_CLIENT_ADDRESS, scope="client-address", key=client_address
    )
    await enforce_rate_limit(context, limit=CODES_PER_IDENTIFIER, scope="identifier", key=identifier_digest)

    code = f"{secrets.randbelow(1_000_000):06d}"
    values = {
        "code_hash": await asyncio.to_thread(pbkdf2_sha256.hash, code),
        "failed_attempt_count": 0,
        "expires_at": context.now + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    await context.session.execute(
        insert(SignInCode)
        .values(identifier=identifier, **values)
        .on_conflict_do_update(index_elements=[SignInCode.identifier], set_=values)
    )
    context.enqueue_job(
        send_account_message,
        identifier=identifier,
        subject="Your Stoopsweep sign-in code",
        body=f"{code} is your Stoopsweep code. It works for {CODE_LIFETIME_MINUTES} minutes. "
        "If you didn't ask for it, you can ignore this message.",
    )


async def consume_sign_in_code(context: Context, *, identifier: str, code: str) -> None:
    """Delete the current code of a normalized `identifier` if `code` matches it, or raise."""
    stored_code = await context.session.get(SignInCode, identifier, with_for_update=True)
    if stored_code is None or stored_code.expires_at <= context.now:
        raise InvalidInputError(
            "code is expired or already used", field="code", code=ErrorCode.SIGN_IN_CODE_EXPIRED
        )
    if stored_code.failed_attempt_count >= MAX_FAILED_ATTEMPTS:
        raise RateLimitError(
            f"code is locked after {MAX_FAILED_ATTEMPTS} failed attempts", code=ErrorCode.SIGN_IN_CODE_LOCKED
        )
    if not await is_matching_code(stored_code, code):
        stored_code.failed_attempt_count += 1
        # The error below rolls the request back, and the attempt must stay counted.
        await context.session.commit()
        raise InvalidInputError(
            f"code is incorrect (attempt {stored_code.failed_attempt_count} of {MAX_FAILED_ATTEMPTS})",
            field="code",
            code=ErrorCode.SIGN_IN_CODE_INCORRECT,
        )
    await context.session.delete(stored_code)


async def is_matching_code(stored_code: SignInCode, code: str) -> bool:
    digits = normalize_short_code(code)
    return digits.isdigit() and await asyncio.to_thread(pbkdf2_sha256.verify, digits, stored_code.code_hash)
