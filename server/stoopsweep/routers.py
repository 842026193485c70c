from stoopsweep.account_deletion.page_router import router as account_deletion_page_router
from stoopsweep.account_deletion.router import router as account_deletion_router
from stoopsweep.activity.router import router as activity_router
from stoopsweep.attendance.router import router as attendance_router
from stoopsweep.auth.router import router as auth_router
from stoopsweep.campaigns.router import router as campaigns_router
from stoopsweep.contributions.router import router as contributions_router
from stoopsweep.core.health_router import router as health_router
from stoopsweep.events.router import router as events_router
from stoopsweep.geo.router import router as geo_router
from stoopsweep.group_administration.router import router as group_administration_router
from stoopsweep.groups.router import router as groups_router
from stoopsweep.leaderboards.router import router as leaderboards_router
from stoopsweep.live.router import router as live_router
from stoopsweep.media.avatar_router import router as avatar_router
from stoopsweep.media.router import router as media_router
from stoopsweep.milestones.router import router as milestones_router
from stoopsweep.moderation.router import router as moderation_router
from stoopsweep.notifications.router import router as notifications_router
from stoopsweep.public_pages.router import router as public_pages_router
from stoopsweep.report_api.router import router as reports_router
from stoopsweep.rewards.router import router as rewards_router
from stoopsweep.stats.router import router as stats_router

ROUTERS = [
    account_deletion_page_router,
    account_deletion_router,
    activity_router,
    attendance_router,
    auth_router,
    avatar_router,
    campaigns_router,
    events_router,
    geo_router,
    group_administration_router,
    groups_router,
    leaderboards_router,
    health_router,
    live_router,
    milestones_router,
    moderation_router,
    notifications_router,
    public_pages_router,
    reports_router,
    rewards_router,
    media_router,
    stats_router,
    contributions_router,
]
