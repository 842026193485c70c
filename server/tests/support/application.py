"""Fixtures for the application, on a database and a Redis namespace of this test process."""

import asyncio
import secrets
from dataclasses import replace
from datetime import UTC, datetime

import pytest

from dev.clock import ManualClock
from dev.databases import create_database, drop_database, get_database_name
from dev.environment import get_redis_url
from dev.inline_job_queue import InlineJobQueue
from stoopsweep.adapters.file_media_storage import FileMediaStorage
from stoopsweep.adapters.interfaces import Adapters
from stoopsweep.app import create_app
from stoopsweep.core.migrations import upgrade_database
from stoopsweep.production import ProductionSettings, create_production_adapters
from tests.support.database import build_test_database_url, delete_all_rows
from tests.support.fakes import FakeEmailSender, FakePushSender, FakeSMSSender

# A Wednesday, 10:00 in New York.
START_TIME = datetime(2027, 1, 13, 15, 0, tzinfo=UTC)


@pytest.fixture(scope="session")
async def settings(tmp_path_factory):
    database_url = build_test_database_url()
    settings = ProductionSettings(
        database_url=database_url,
        database_pool_size=8,
        redis_url=get_redis_url(),
        redis_namespace=get_database_name(database_url),
        secret_key=secrets.token_hex(32),
        public_url="https://stoopsweep.example.org",
        contact_email="hello@example.org",
        media_directory=tmp_path_factory.mktemp("media"),
        smtp_host="127.0.0.1",
        smtp_sender="Stoopsweep <hello@example.org>",
    )
    await create_database(database_url)
    try:
        await asyncio.to_thread(upgrade_database, settings)
        yield settings
    finally:
        await drop_database(database_url)


@pytest.fixture(scope="session")
async def shared_app(settings):
    app = create_app(settings, create_production_adapters(settings))
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
def clock():
    return ManualClock(START_TIME)


@pytest.fixture
def email_sender():
    return FakeEmailSender()


@pytest.fixture
def sms_sender():
    return FakeSMSSender()


@pytest.fixture
def push_sender():
    return FakePushSender()


@pytest.fixture
def media_directory(tmp_path):
    return tmp_path / "media"


@pytest.fixture
async def app(shared_app, settings, clock, email_sender, sms_sender, push_sender, media_directory):
    """The application with an empty database and new fakes. Jobs run inline after each commit."""
    adapters = Adapters(
        clock=clock,
        email_sender=email_sender,
        sms_sender=sms_sender,
        push_sender=push_sender,
        media_storage=FileMediaStorage(media_directory),
        job_queue=InlineJobQueue(lambda: shared_app.state.runtime),
    )
    shared_runtime = shared_app.state.runtime
    shared_app.state.runtime = replace(shared_runtime, adapters=adapters)
    yield shared_app
    shared_app.state.runtime = shared_runtime
    await delete_all_rows(shared_runtime.engine)
    async for key in shared_runtime.redis.scan_iter(f"{settings.redis_namespace}:*", count=1000):
        await shared_runtime.redis.delete(key)


@pytest.fixture
def runtime(app):
    return app.state.runtime
