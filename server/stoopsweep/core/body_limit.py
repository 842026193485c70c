from starlette.datastructures import Headers
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Receive, Scope, Send

from stoopsweep.core.body_sizes import build_size_error, get_max_body_bytes
from stoopsweep.core.error_handlers import build_error_response


class BodyLimitMiddleware:
    """Refuses an oversized request body before it is parsed or authenticated."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return
        max_bytes = get_max_body_bytes(scope["path"])
        # Starlette's middleware covers chunked bodies, but answers a declared length in plain text.
        if int(Headers(scope=scope).get("content-length", 0)) > max_bytes:
            await build_error_response(build_size_error(scope["path"]))(scope, receive, send)
        else:
            await RequestBodyLimitMiddleware(self._app, max_bytes)(scope, receive, send)
