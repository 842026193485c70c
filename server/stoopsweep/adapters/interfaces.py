"""Interfaces of the external systems that an entry point hands to the application."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from typing import Protocol
from uuid import UUID


class Clock(Protocol):
    def get_current_time(self) -> datetime:
        """Return the current time in UTC."""


class EmailSender(Protocol):
    async def send_email(self, *, recipient: str, subject: str, body: str) -> None: ...


class SMSSender(Protocol):
    async def send_sms(self, *, recipient: str, body: str) -> None: ...


@dataclass(frozen=True)
class PushMessage:
    user_id: UUID
    notification_id: UUID
    title: str
    body: str


class PushSender(Protocol):
    async def send_push(self, message: PushMessage) -> None: ...


class MediaStorage(Protocol):
    async def write_file(self, file_name: str, content: bytes) -> None: ...

    async def read_file(self, file_name: str) -> bytes:
        """Return the content, or raise FileNotFoundError."""

    async def delete_file(self, file_name: str) -> None:
        """Delete the file if it exists."""


class JobQueue(Protocol):
    async def enqueue_job(self, job_name: str, arguments: Mapping[str, object]) -> None:
        """Submit the job, or raise ConnectionError when the broker is unreachable."""


@dataclass(frozen=True)
class Adapters:
    clock: Clock
    email_sender: EmailSender
    sms_sender: SMSSender | None
    push_sender: PushSender
    media_storage: MediaStorage
    job_queue: JobQueue
