from uuid import UUID

from stoopsweep.core.context import Context
from stoopsweep.points.models import LedgerEntry, LedgerEntryKind
from stoopsweep.users.models import User


def add_ledger_entry(
    context: Context, *, user: User, kind: LedgerEntryKind, amount: int, source_id: UUID
) -> None:
    """Change the balance by the signed `amount`. `user` must come from `lock_user`."""
    if amount == 0:
        return
    user.points += amount
    context.session.add(
        LedgerEntry(user_id=user.id, kind=kind, amount=amount, source_id=source_id, created_at=context.now)
    )
