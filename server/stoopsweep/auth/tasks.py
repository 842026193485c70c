from sqlalchemy import delete

from stoopsweep.auth.models import AuthSession, SignInCode
from stoopsweep.auth.sessions import SESSION_IDLE_TIMEOUT
from stoopsweep.core.context import Context


async def delete_expired_credentials(context: Context) -> None:
    await context.session.execute(delete(SignInCode).where(SignInCode.expires_at <= context.now))
    await context.session.execute(
        delete(AuthSession).where(AuthSession.last_used_at <= context.now - SESSION_IDLE_TIMEOUT)
    )
