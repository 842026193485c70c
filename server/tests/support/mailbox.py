import asyncio
import email
import email.policy
from contextlib import asynccontextmanager

import pytest
from aiosmtpd.smtp import SMTP


class Mailbox:
    def __init__(self):
        self.port = None
        self.messages = asyncio.Queue()
        self.refused_recipients = set()
        # aiosmtpd looks its hooks up by upper-case command name.
        self.handle_DATA = self.store_message

    async def store_message(self, server, session, envelope):
        [recipient] = envelope.rcpt_tos
        if recipient in self.refused_recipients:
            return f"550 <{recipient}>: mailbox unavailable"
        self.messages.put_nowait(email.message_from_bytes(envelope.content, policy=email.policy.default))
        return "250 OK"


@asynccontextmanager
async def serve_mailbox():
    """Run an SMTP server that collects the messages it receives."""
    mailbox = Mailbox()
    loop = asyncio.get_running_loop()
    async with await loop.create_server(
        lambda: SMTP(mailbox, hostname="localhost"), "127.0.0.1", 0
    ) as server:
        mailbox.port = server.sockets[0].getsockname()[1]
        yield mailbox


@pytest.fixture
async def mailbox():
    async with serve_mailbox() as mailbox:
        yield mailbox
