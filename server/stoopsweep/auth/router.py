from http import HTTPStatus

from fastapi import APIRouter, Request

from stoopsweep.auth.dependencies import BearerToken, CurrentUser
from stoopsweep.auth.schemas import ServerConfig, SignInCodeRequest, SignInCodeVerification, SignInResult
from stoopsweep.auth.sessions import issue_token, revoke_token
from stoopsweep.auth.sign_in_codes import consume_sign_in_code, issue_sign_in_code
from stoopsweep.core.context import RequestContext
from stoopsweep.users.identifiers import normalize_identifier
from stoopsweep.users.schemas import UserRead, UserUpdate
from stoopsweep.users.service import get_or_create_user, lock_author, update_user

router = APIRouter(tags=["account"])


@router.get("/config")
async def get_server_config(context: RequestContext) -> ServerConfig:
    return ServerConfig(
        sms_enabled=context.adapters.sms_sender is not None,
        contact_email=context.settings.contact_email,
        public_url=str(context.settings.public_url).rstrip("/"),
    )


@router.post("/auth/request", status_code=HTTPStatus.NO_CONTENT)
async def request_sign_in_code(context: RequestContext, request: Request, body: SignInCodeRequest) -> None:
    await issue_sign_in_code(
        context,
        identifier=normalize_identifier(body.identifier),
        client_address=request.client.host if request.client else "unknown",
    )


@router.post("/auth/verify")
async def verify_sign_in_code(context: RequestContext, body: SignInCodeVerification) -> SignInResult:
    identifier = normalize_identifier(body.identifier)
    await consume_sign_in_code(context, identifier=identifier, code=body.code)
    user = await get_or_create_user(context, identifier=identifier)
    return SignInResult(token=await issue_token(context, user=user), user=UserRead.model_validate(user))


@router.post("/auth/sign-out", status_code=HTTPStatus.NO_CONTENT)
async def sign_out(context: RequestContext, token: BearerToken) -> None:
    await revoke_token(context, token=token)


@router.get("/me")
async def get_me(user: CurrentUser) -> UserRead:
    return UserRead.model_validate(user)


@router.patch("/me")
async def update_me(context: RequestContext, user: CurrentUser, body: UserUpdate) -> UserRead:
    update_user(user=await lock_author(context, user_id=user.id), update=body)
    return UserRead.model_validate(user)
