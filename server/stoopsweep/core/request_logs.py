import re
import time
from uuid import uuid4

import structlog
from starlette.datastructures import Headers, MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

logger = structlog.get_logger()

REQUEST_ID_HEADER = "X-Request-ID"
# A UUID with or without hyphens, as proxies generate it. Any other value is replaced.
REQUEST_ID_PATTERN = re.compile(r"[0-9a-fA-F-]{32,36}")


class RequestLogMiddleware:
    """Gives each request an id and logs one line for it. Wrap the whole application, to include 500s."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "lifespan":
            await self._app(scope, receive, send)
            return
        request_id = _get_request_id(scope)
        # The binding lasts as long as the request's task, in which uvicorn logs an unhandled exception.
        structlog.contextvars.bind_contextvars(request_id=request_id)
        status_code = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                MutableHeaders(scope=message)[REQUEST_ID_HEADER] = request_id
            await send(message)

        start_time = time.perf_counter()
        try:
            await self._app(scope, receive, send_with_request_id)
        finally:
            logger.info(
                "request_finished",
                method=scope.get("method", "WEBSOCKET"),
                # The template, because the path of a photo is the permission to read it.
                route=getattr(scope.get("route"), "path", None),
                status=status_code,
                duration_ms=round((time.perf_counter() - start_time) * 1000),
            )


def _get_request_id(scope: Scope) -> str:
    received_id = Headers(scope=scope).get(REQUEST_ID_HEADER, "")
    return received_id if REQUEST_ID_PATTERN.fullmatch(received_id) else uuid4().hex
