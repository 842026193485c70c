from typing import Annotated

from fastapi import Depends, Request


async def get_client_address(request: Request) -> str:
    """uvicorn takes the address from X-Forwarded-For when the peer is in FORWARDED_ALLOW_IPS."""
    return request.client.host if request.client else "unknown"


ClientAddress = Annotated[str, Depends(get_client_address)]
