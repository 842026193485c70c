from starlette.datastructures import Headers
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Receive, Scope, Send

from stoopsweep.core.error_handlers import build_error_response
from stoopsweep.core.errors import PayloadTooLargeError

BYTES_PER_MEGABYTE = 1024 * 1024
MAX_JSON_BYTES = 2 * BYTES_PER_MEGABYTE
MAX_UPLOAD_BYTES = 8 * BYTES_PER_MEGABYTE
MULTIPART_OVERHEAD_BYTES = 16 * 1024
UPLOAD_PATH = "/media"


class BodyLimitMiddleware:
    """Refuses an oversized request body before it is parsed or authenticated."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return
        if scope["path"].endswith(UPLOAD_PATH):
            max_bytes = MAX_UPLOAD_BYTES + MULTIPART_OVERHEAD_BYTES
            message = f"file exceeds the limit of {MAX_UPLOAD_BYTES // BYTES_PER_MEGABYTE} MB"
        else:
            max_bytes = MAX_JSON_BYTES
            message = f"body exceeds the limit of {MAX_JSON_BYTES // BYTES_PER_MEGABYTE} MB"
        # Starlette's middleware covers chunked bodies, but answers a declared length in plain text.
        if int(Headers(scope=scope).get("content-length", 0)) > max_bytes:
            await build_error_response(PayloadTooLargeError(message))(scope, receive, send)
        else:
            await RequestBodyLimitMiddleware(self._app, max_bytes)(scope, receive, send)
