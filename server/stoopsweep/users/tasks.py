from stoopsweep.core.context import Context
from stoopsweep.users.identifiers import is_email


async def send_account_message(context: Context, *, identifier: str, subject: str, body: str) -> None:
    """Send by e-mail or, where a gateway is configured, by SMS. An SMS omits `subject`."""
    adapters = context.adapters
    if is_email(identifier):
        await adapters.email_sender.send_email(recipient=identifier, subject=subject, body=body)
    elif adapters.sms_sender is not None:
        await adapters.sms_sender.send_sms(recipient=identifier, body=body)
