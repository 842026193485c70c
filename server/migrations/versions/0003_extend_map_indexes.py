"""Extend the indexes that the map reads for route lines and for the cleanups of blocked users."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"

ROUTE_INDEX_NAME = "ix_contributions_map_line"
HAS_ROUTE_LINE = sa.text("status = 'active' AND map_line IS NOT NULL")
AUTHOR_INDEX_NAME = "ix_contributions_user_id_logged_at_id"
AUTHOR_INDEX_COLUMNS = ["user_id", "logged_at", "id"]


def upgrade() -> None:
    op.drop_index(ROUTE_INDEX_NAME)
    op.create_index(
        ROUTE_INDEX_NAME,
        "contributions",
        [sa.text("point(lng, lat)"), "logged_at", "campaign_id"],
        postgresql_using="gist",
        postgresql_where=HAS_ROUTE_LINE,
    )
    op.drop_index(AUTHOR_INDEX_NAME)
    op.create_index(
        AUTHOR_INDEX_NAME,
        "contributions",
        AUTHOR_INDEX_COLUMNS,
        postgresql_include=["campaign_id", "lat", "lng", "group_id", "status"],
    )


def downgrade() -> None:
    op.drop_index(ROUTE_INDEX_NAME)
    op.create_index(
        ROUTE_INDEX_NAME,
        "contributions",
        ["campaign_id", "logged_at", "lat", "lng"],
        postgresql_where=HAS_ROUTE_LINE,
    )
    op.drop_index(AUTHOR_INDEX_NAME)
    op.create_index(AUTHOR_INDEX_NAME, "contributions", AUTHOR_INDEX_COLUMNS)
