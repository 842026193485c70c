from dataclasses import dataclass


@dataclass(frozen=True)
class SentMessage:
    recipient: str
    body: str
    subject: str | None = None


class FakeEmailSender:
    def __init__(self):
        self.messages = []

    async def send_email(self, *, recipient, subject, body):
        self.messages.append(SentMessage(recipient=recipient, subject=subject, body=body))


class FakeSMSSender:
    def __init__(self):
        self.messages = []

    async def send_sms(self, *, recipient, body):
        self.messages.append(SentMessage(recipient=recipient, body=body))


class FakePushSender:
    def __init__(self):
        self.messages = []

    async def send_push(self, message):
        self.messages.append(message)


async def raise_connection_error(*_, **__):
    raise ConnectionError
