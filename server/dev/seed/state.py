from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from datetime import datetime
from random import Random

from dev.clock import ManualClock
from dev.logins import DemoLogin
from stoopsweep.campaigns.models import Campaign
from stoopsweep.core.context import Context, open_context
from stoopsweep.core.runtime import Runtime
from stoopsweep.groups.models import Group
from stoopsweep.users.models import User


@dataclass(frozen=True)
class SeedGroup:
    group: Group
    organizer: User
    # Includes the organizer.
    members: list[User]


@dataclass
class SeedState:
    """What the seed steps share."""

    runtime: Runtime
    clock: ManualClock
    # The real time at which seeding began.
    now: datetime
    campaign: Campaign
    random: Random = field(default_factory=lambda: Random(1))
    # The test logins first, then the other volunteers.
    users: list[User] = field(default_factory=list)
    # By group name.
    groups: dict[str, SeedGroup] = field(default_factory=dict)

    def get_login_user(self, login: DemoLogin) -> User:
        return next(user for user in self.users if user.identifier == login.identifier)

    @asynccontextmanager
    async def open_user_context(self, user: User, time: datetime) -> AsyncIterator[tuple[Context, User]]:
        """Open the transaction of a request that `user` makes at `time`."""
        self.clock.now = time
        async with open_context(self.runtime) as context:
            yield context, await context.session.get_one(User, user.id)
