"""Runs the asynchronous body of a CLI command in one transaction."""

import asyncio
from collections.abc import Awaitable, Callable, Coroutine
from typing import Any, NoReturn, TypeVar

import typer
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncSession

from stoopsweep.core.context import Context, open_context
from stoopsweep.core.database import create_database_engine
from stoopsweep.core.errors import ApiError
from stoopsweep.core.runtime import create_runtime
from stoopsweep.core.settings import DatabaseSettings, load_settings
from stoopsweep.production import ProductionSettings, create_production_adapters

Result = TypeVar("Result")


def exit_with_error(message: str) -> NoReturn:
    typer.echo(f"Error: {message}", err=True)
    raise typer.Exit(1)


def run_with_context(operation: Callable[[Context], Awaitable[Result]]) -> Result:
    """Run `operation` as a request would. Requires all production settings."""
    settings = load_settings(ProductionSettings)
    runtime = create_runtime(settings, create_production_adapters(settings))

    async def run_operation() -> Result:
        try:
            async with open_context(runtime) as context:
                return await operation(context)
        finally:
            await runtime.close_connections()

    return _run_coroutine(run_operation())


def run_with_session(operation: Callable[[AsyncSession], Awaitable[Result]]) -> Result:
    """Run `operation` on the database alone. Requires only DATABASE_URL."""
    engine = create_database_engine(load_settings(DatabaseSettings))

    async def run_operation() -> Result:
        try:
            async with AsyncSession(engine, expire_on_commit=False) as session, session.begin():
                return await operation(session)
        finally:
            await engine.dispose()

    return _run_coroutine(run_operation())


def _run_coroutine(coroutine: Coroutine[Any, Any, Result]) -> Result:
    try:
        return asyncio.run(coroutine)
    except (ApiError, OSError) as error:
        exit_with_error(str(error))
    except DBAPIError as error:
        exit_with_error(f"PostgreSQL: {error.orig}")
