"""The public page on which someone without the app deletes their account with a sign-in code."""

from collections.abc import Mapping
from http import HTTPStatus
from typing import Annotated, Literal

from fastapi import APIRouter, Form
from fastapi.responses import HTMLResponse
from sqlalchemy import select

from stoopsweep.account_deletion.service import delete_account
from stoopsweep.auth.sign_in_codes import consume_sign_in_code, issue_sign_in_code
from stoopsweep.core.client_address import ClientAddress
from stoopsweep.core.context import Context, RequestContext
from stoopsweep.core.error_codes import ErrorCode
from stoopsweep.core.errors import ApiError
from stoopsweep.public_pages.rendering import render_page
from stoopsweep.users.identifiers import normalize_identifier
from stoopsweep.users.models import User

PAGE_PATH = "/delete-account"

ERROR_MESSAGES: Mapping[ErrorCode, str] = {
    ErrorCode.INVALID_EMAIL: "Enter an email address like name@example.org.",
    ErrorCode.INVALID_PHONE: "Enter your email address, or your mobile number with its area code.",
    ErrorCode.SMS_UNAVAILABLE: "We can't send text messages right now. Write to us at the address below.",
    ErrorCode.RATE_LIMITED: "Too many codes were requested. Try again in an hour.",
    ErrorCode.SIGN_IN_CODE_INCORRECT: "That code isn't right. Check it and try again.",
    ErrorCode.SIGN_IN_CODE_EXPIRED: "That code has expired or was already used. Send a new one.",
    ErrorCode.SIGN_IN_CODE_LOCKED: "Too many wrong tries. Send a new code.",
}

router = APIRouter(include_in_schema=False)


@router.get(PAGE_PATH)
async def get_deletion_page(context: RequestContext) -> HTMLResponse:
    return _render_step(context, "identifier", identifier="")


@router.post(PAGE_PATH)
async def submit_deletion_form(
    context: RequestContext,
    client_address: ClientAddress,
    action: Annotated[Literal["send_code", "delete"], Form()],
    identifier: Annotated[str, Form(max_length=254)] = "",
    code: Annotated[str, Form(max_length=20)] = "",
) -> HTMLResponse:
    try:
        identifier = normalize_identifier(identifier)
        if action == "send_code":
            await issue_sign_in_code(context, identifier=identifier, client_address=client_address)
            return _render_step(context, "code", identifier=identifier)
    except ApiError as error:
        return _render_step(context, "identifier", identifier=identifier, error=error)
    return await _verify_code_and_delete(context, identifier, code)


async def _verify_code_and_delete(context: Context, identifier: str, code: str) -> HTMLResponse:
    """Only someone who has the code learns whether `identifier` has an account."""
    try:
        await consume_sign_in_code(context, identifier=identifier, code=code)
    except ApiError as error:
        return _render_step(context, "code", identifier=identifier, error=error)
    user_id = await context.session.scalar(select(User.id).where(User.identifier == identifier))
    if user_id is None:
        return _render_step(context, "no_account", identifier=identifier)
    await delete_account(context, user_id=user_id)
    return _render_step(context, "deleted", identifier=identifier)


def _render_step(
    context: Context, step: str, *, identifier: str, error: ApiError | None = None
) -> HTMLResponse:
    return render_page(
        context.settings,
        f"account_deletion/{step}.html",
        status_code=error.status_code if error else HTTPStatus.OK,
        identifier=identifier,
        error_message=ERROR_MESSAGES[error.code] if error else None,
        contact_email=context.settings.contact_email,
        sms_enabled=context.adapters.sms_sender is not None,
    )
