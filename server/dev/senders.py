"""Fake senders: they log each message instead of contacting a mail server or an SMS gateway."""

from dataclasses import replace
from datetime import timedelta

import structlog

from stoopsweep.adapters.interfaces import Adapters, PushMessage, PushSender
from stoopsweep.core.runtime import create_redis_client
from stoopsweep.core.settings import Settings
from stoopsweep.production import ProductionSettings, create_production_adapters

logger = structlog.get_logger()

OUTBOX_RETENTION = timedelta(hours=1)


def get_outbox_key(settings: Settings, recipient: str) -> str:
    return f"{settings.redis_namespace}:outbox:{recipient}"


class OutboxSender:
    """Keeps each recipient's latest e-mail or SMS in Redis, where the API process can read it."""

    def __init__(self, settings: Settings) -> None:
        self._settings = settings
        self._redis = create_redis_client(settings)

    async def send_email(self, *, recipient: str, subject: str, body: str) -> None:
        logger.info("email", recipient=recipient, subject=subject, body=body)
        await self._store_message(recipient, body)

    async def send_sms(self, *, recipient: str, body: str) -> None:
        logger.info("sms", recipient=recipient, body=body)
        await self._store_message(recipient, body)

    async def _store_message(self, recipient: str, body: str) -> None:
        await self._redis.set(get_outbox_key(self._settings, recipient), body, ex=OUTBOX_RETENTION)


class LoggingPushSender:
    def __init__(self, delegate: PushSender) -> None:
        self._delegate = delegate

    async def send_push(self, message: PushMessage) -> None:
        logger.info("push", user_id=str(message.user_id), title=message.title, body=message.body)
        await self._delegate.send_push(message)


def create_dev_adapters(settings: ProductionSettings) -> Adapters:
    adapters = create_production_adapters(settings)
    outbox_sender = OutboxSender(settings)
    return replace(
        adapters,
        email_sender=outbox_sender,
        sms_sender=outbox_sender,
        push_sender=LoggingPushSender(adapters.push_sender),
    )
