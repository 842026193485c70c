from typing import Any

from sqlalchemy import Row

from stoopsweep.users.models import User
from stoopsweep.users.schemas import UserSummary

USER_SUMMARY_COLUMNS = (User.id, User.display_name, User.avatar_url)


def build_user_summary(row: Row[*tuple[Any, ...]]) -> UserSummary:
    """`row` starts with `USER_SUMMARY_COLUMNS`. `model_validate(row)` would try each alias first, slowly."""
    user_id, display_name, avatar_url, *_ = row
    return UserSummary(id=user_id, display_name=display_name, avatar_url=avatar_url)
