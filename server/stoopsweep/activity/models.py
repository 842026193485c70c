from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, func, text
from sqlalchemy.orm import Mapped, mapped_column

from stoopsweep.contributions.models import Contribution
from stoopsweep.core.database import Base
from stoopsweep.events.models import Event
from stoopsweep.reports.models import Report


class Presence(Base):
    """A user who is out cleaning. The position itself is never stored."""

    __tablename__ = "presences"
    __table_args__ = (Index(None, "campaign_id", "reported_at"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    campaign_id: Mapped[UUID] = mapped_column(ForeignKey("campaigns.id"))
    neighborhood_id: Mapped[UUID] = mapped_column(ForeignKey("areas.id"))
    reported_at: Mapped[datetime]


# Indexes on other features' tables that only the map and the feed use.

# The feed.
Index(
    "ix_contributions_recent",
    Contribution.campaign_id,
    Contribution.logged_at,
    Contribution.id,
    postgresql_where=text("status = 'active'"),
)
# The 24h and 7d periods: an index-only scan of one range of latitudes per date.
Index(
    "ix_contributions_daily_position",
    Contribution.campaign_id,
    Contribution.logged_date,
    Contribution.lat,
    Contribution.lng,
    Contribution.logged_at,
    postgresql_include=["id", "user_id", "group_id"],
    postgresql_where=text("status = 'active'"),
)
# The list of a stacked pin.
Index(
    "ix_contributions_position",
    func.point(Contribution.lng, Contribution.lat),
    postgresql_using="spgist",
    postgresql_where=text("status = 'active'"),
)
# The newest route lines in a viewport.
Index(
    "ix_contributions_map_line",
    func.point(Contribution.lng, Contribution.lat),
    Contribution.logged_at,
    Contribution.campaign_id,
    postgresql_using="gist",
    postgresql_where=text("status = 'active' AND map_line IS NOT NULL"),
)
Index(
    "ix_reports_unresolved",
    Report.campaign_id,
    func.greatest(Report.expires_at, Report.claim_expires_at),
    Report.lat,
    Report.lng,
    postgresql_include=["id", "reporter_id", "created_at", "expires_at", "claim_expires_at"],
    postgresql_where=text("hidden_at IS NULL AND cleaned_at IS NULL"),
)
Index(
    "ix_reports_recent",
    Report.campaign_id,
    Report.created_at,
    Report.id,
    postgresql_where=text("hidden_at IS NULL AND cleaned_at IS NULL"),
)
Index("ix_events_recent", Event.campaign_id, Event.created_at, Event.id)
