"""Extend the indexes that the map reads."""

from collections.abc import Sequence

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"

HAS_ROUTE_LINE = sa.text("status = 'active' AND map_line IS NOT NULL")
IS_REPORT_UNRESOLVED = sa.text("hidden_at IS NULL AND cleaned_at IS NULL")
AUTHOR_COLUMNS = ("user_id", "logged_at", "id")
REPORT_COLUMNS = ("campaign_id", sa.text("greatest(expires_at, claim_expires_at)"), "lat", "lng")
EVENT_COLUMNS = ("ends_at", "campaign_id", "starts_at", "lat", "lng")


def replace_index(
    name: str,
    table_name: str,
    columns: Sequence[str | sa.TextClause],
    *,
    using: str = "btree",
    include: Sequence[str] = (),
    where: sa.TextClause | None = None,
) -> None:
    op.drop_index(name)
    op.create_index(
        name, table_name, columns, postgresql_using=using, postgresql_include=include, postgresql_where=where
    )


def upgrade() -> None:
    replace_index(
        "ix_contributions_map_line",
        "contributions",
        [sa.text("point(lng, lat)"), "logged_at", "campaign_id"],
        using="gist",
        where=HAS_ROUTE_LINE,
    )
    replace_index(
        "ix_contributions_user_id_logged_at_id",
        "contributions",
        AUTHOR_COLUMNS,
        include=["campaign_id", "lat", "lng", "group_id", "status"],
    )
    replace_index(
        "ix_reports_unresolved",
        "reports",
        REPORT_COLUMNS,
        include=["id", "reporter_id", "created_at", "expires_at", "claim_expires_at"],
        where=IS_REPORT_UNRESOLVED,
    )
    replace_index(
        "ix_events_upcoming",
        "events",
        EVENT_COLUMNS,
        include=["id", "group_id", "creator_id", "cancelled_at", "hidden_at"],
    )


def downgrade() -> None:
    replace_index(
        "ix_contributions_map_line",
        "contributions",
        ["campaign_id", "logged_at", "lat", "lng"],
        where=HAS_ROUTE_LINE,
    )
    replace_index("ix_contributions_user_id_logged_at_id", "contributions", AUTHOR_COLUMNS)
    replace_index("ix_reports_unresolved", "reports", REPORT_COLUMNS, where=IS_REPORT_UNRESOLVED)
    replace_index("ix_events_upcoming", "events", EVENT_COLUMNS)
