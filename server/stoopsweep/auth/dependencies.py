from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from stoopsweep.auth.sessions import authenticate_token
from stoopsweep.core.context import RequestContext
from stoopsweep.core.errors import UnauthorizedError
from stoopsweep.users.models import User

bearer_scheme = HTTPBearer(auto_error=False)


async def get_bearer_token(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> str:
    if credentials is None:
        raise UnauthorizedError("Authorization header with a bearer token is required")
    return credentials.credentials


BearerToken = Annotated[str, Depends(get_bearer_token)]


async def get_current_user(context: RequestContext, token: BearerToken) -> User:
    return await authenticate_token(context, token=token)


CurrentUser = Annotated[User, Depends(get_current_user)]
