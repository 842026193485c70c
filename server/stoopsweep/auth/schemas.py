from typing import Annotated

from pydantic import Field

from stoopsweep.core.schemas import ApiModel
from stoopsweep.users.schemas import UserRead

Identifier = Annotated[str, Field(min_length=1, max_length=254, description="E-mail address or phone number")]


class SignInCodeRequest(ApiModel):
    identifier: Identifier


class SignInCodeVerification(ApiModel):
    identifier: Identifier
    code: str = Field(min_length=1, max_length=20)


class SignInResult(ApiModel):
    token: str
    user: UserRead


class ServerConfig(ApiModel):
    """What the app needs to know before sign-in."""

    sms_enabled: bool
    contact_email: str
    public_url: str
