import aiosmtplib
import pytest

from stoopsweep.adapters.smtp_email_sender import SMTPEmailSender, SMTPSettings


async def send_email(mailbox, *, subject="Hello", body="Hello", security="none"):
    settings = SMTPSettings(
        smtp_host="127.0.0.1", smtp_port=mailbox.port, smtp_security=security, smtp_sender="hello@example.org"
    )
    await SMTPEmailSender(settings).send_email(recipient="ada@example.org", subject=subject, body=body)
    return mailbox.messages.get_nowait()


async def test_email_reaches_recipient_with_accented_body(mailbox):
    message = await send_email(mailbox, body="Meet at the café")

    assert (message["To"], message.get_content().strip()) == ("ada@example.org", "Meet at the café")


async def test_line_break_in_subject_stays_text(mailbox):
    message = await send_email(mailbox, subject="Sweep\r\nBcc: ben@example.org")

    assert (message["Subject"], message["Bcc"]) == ("Sweep Bcc: ben@example.org", None)


async def test_starttls_setting_refuses_plaintext_server(mailbox):
    with pytest.raises(aiosmtplib.SMTPException, match="STARTTLS"):
        await send_email(mailbox, security="starttls")
