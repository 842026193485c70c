from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Literal

import aiosmtplib
from pydantic import SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

SMTP_TIMEOUT_SECONDS = 20


class SMTPSettings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_sender: str


class SMTPEmailSender:
    def __init__(self, settings: SMTPSettings) -> None:
        self._settings = settings

    async def send_email(self, *, recipient: str, subject: str, body: str) -> None:
        settings = self._settings
        _, sender_address = parseaddr(settings.smtp_sender)
        message = EmailMessage()
        message["From"] = settings.smtp_sender
        message["To"] = recipient
        # A subject can contain user text, and a header cannot contain line breaks.
        message["Subject"] = " ".join(subject.split())
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=sender_address.rpartition("@")[2])
        message.set_content(body)
        await aiosmtplib.send(
            message,
            hostname=settings.smtp_host,
            port=settings.smtp_port,
            username=settings.smtp_username,
            password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
            use_tls=settings.smtp_security == "tls",
            start_tls=settings.smtp_security == "starttls",
            timeout=SMTP_TIMEOUT_SECONDS,
        )
