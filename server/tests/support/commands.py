"""Fixtures for the operator CLI."""

import asyncio

import pytest
from typer.testing import CliRunner

from stoopsweep.cli import app as cli_app


@pytest.fixture
def production_environment(app, settings, media_directory):
    return {
        "DATABASE_URL": str(settings.database_url),
        "REDIS_URL": str(settings.redis_url),
        "REDIS_NAMESPACE": settings.redis_namespace,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "PUBLIC_URL": str(settings.public_url),
        "CONTACT_EMAIL": settings.contact_email,
        "MEDIA_DIRECTORY": str(media_directory),
        "SMTP_HOST": settings.smtp_host,
        "SMTP_SENDER": settings.smtp_sender,
    }


@pytest.fixture
def run_command(production_environment):
    """Return a function that runs `stoopsweep` on the test database, with the system clock."""

    async def invoke_cli(*arguments):
        return await asyncio.to_thread(
            CliRunner().invoke,
            cli_app,
            [str(argument) for argument in arguments],
            env=production_environment,
            catch_exceptions=False,
        )

    return invoke_cli
