import asyncio
import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version
from typing import Any

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from pydantic.alias_generators import to_camel
from pydantic.json_schema import models_json_schema

from stoopsweep.adapters.interfaces import Adapters
from stoopsweep.core.body_limit import BodyLimitMiddleware
from stoopsweep.core.cache_control import NoStoreMiddleware
from stoopsweep.core.error_handlers import ErrorBody, add_error_handlers
from stoopsweep.core.live_messages import LiveMessage, get_live_channel
from stoopsweep.core.runtime import create_runtime
from stoopsweep.core.settings import Settings
from stoopsweep.geo.search.preloading import preload_search_index
from stoopsweep.live.hub import LiveHub
from stoopsweep.live.revalidation import revalidate_sockets_periodically
from stoopsweep.live.schemas import LiveSubscription
from stoopsweep.routers import ROUTERS


def create_app(settings: Settings, adapters: Adapters) -> FastAPI:
    app = _create_routed_app()
    app.state.runtime = create_runtime(settings, adapters)
    app.state.live_hub = LiveHub(app.state.runtime.redis, get_live_channel(settings))
    add_error_handlers(app)
    app.add_middleware(GZipMiddleware, minimum_size=1000, compresslevel=3)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(NoStoreMiddleware)
    return app


def build_openapi_document() -> dict[str, Any]:
    """Return the OpenAPI document, with the WebSocket's frames added to its schemas."""
    document = _create_routed_app().openapi()
    _, socket_schema = models_json_schema(
        [(LiveMessage, "serialization"), (LiveSubscription, "validation")],
        ref_template="#/components/schemas/{model}",
    )
    document["components"]["schemas"].update(socket_schema["$defs"])
    return document


@asynccontextmanager
async def _manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    # Otherwise every full collection stops the process to traverse all modules, routes and mappers.
    gc.freeze()
    tasks = [
        asyncio.create_task(app.state.live_hub.relay_messages()),
        asyncio.create_task(revalidate_sockets_periodically(app)),
        asyncio.create_task(preload_search_index(app.state.runtime)),
    ]
    yield
    for task in tasks:
        task.cancel()
    await asyncio.wait(tasks)
    await app.state.runtime.close_connections()


def _create_routed_app() -> FastAPI:
    app = FastAPI(
        title="Stoopsweep",
        version=version("stoopsweep"),
        lifespan=_manage_lifespan,
        generate_unique_id_function=lambda route: to_camel(route.name),
        responses={"4XX": {"model": ErrorBody}, "5XX": {"model": ErrorBody}},
        # The interactive pages load their scripts from a third-party host.
        docs_url=None,
        redoc_url=None,
    )
    for router in ROUTERS:
        app.include_router(router)
    return app
