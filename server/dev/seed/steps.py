from collections.abc import Awaitable, Callable

from dev.seed.cleanups import seed_cleanups
from dev.seed.events import seed_events
from dev.seed.flags import seed_flags
from dev.seed.groups import seed_groups
from dev.seed.milestones import seed_celebrations
from dev.seed.presences import seed_presences
from dev.seed.reports import seed_reports
from dev.seed.rewards import seed_rewards
from dev.seed.routes import seed_routes
from dev.seed.state import SeedState
from dev.seed.users import seed_users

# The steps run in this order, each under its progress label.
SEED_STEPS: dict[str, Callable[[SeedState], Awaitable[None]]] = {
    "users": seed_users,
    "groups": seed_groups,
    "presences": seed_presences,
    "cleanups": seed_cleanups,
    "events": seed_events,
    "reports": seed_reports,
    "routes": seed_routes,
    "rewards": seed_rewards,
    "flags": seed_flags,
    "milestones": seed_celebrations,
}
