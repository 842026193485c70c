from http import HTTPStatus

from fastapi import APIRouter

from stoopsweep.account_deletion.service import delete_account
from stoopsweep.auth.dependencies import CurrentUser
from stoopsweep.core.context import RequestContext

router = APIRouter(tags=["account-deletion"])


@router.delete("/me", status_code=HTTPStatus.NO_CONTENT)
async def delete_me(context: RequestContext, user: CurrentUser) -> None:
    """Delete the account and revoke its tokens. Its amounts stay, anonymized, in area and group totals."""
    await delete_account(context, user_id=user.id)
