"""Create the initial schema."""

import sqlalchemy as sa
from alembic import op
from geoalchemy2 import Geometry
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    for extension in ("postgis", "pg_trgm", "btree_gist", "unaccent"):
        op.execute(f"CREATE EXTENSION IF NOT EXISTS {extension}")
    op.create_table(
        "campaigns",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column(
            "region",
            Geometry(
                geometry_type="MULTIPOLYGON",
                srid=4326,
                dimension=2,
                spatial_index=False,
                from_text="ST_GeomFromEWKT",
                name="geometry",
                nullable=False,
            ),
            nullable=False,
        ),
        sa.Column("west", sa.Double(), sa.Computed("ST_XMin(region)", persisted=True), nullable=False),
        sa.Column("south", sa.Double(), sa.Computed("ST_YMin(region)", persisted=True), nullable=False),
        sa.Column("east", sa.Double(), sa.Computed("ST_XMax(region)", persisted=True), nullable=False),
        sa.Column("north", sa.Double(), sa.Computed("ST_YMax(region)", persisted=True), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("is_published", sa.Boolean(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("rewards_enabled", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_campaigns")),
        sa.UniqueConstraint("name", name=op.f("uq_campaigns_name")),
    )
    op.create_table(
        "geodata_revisions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_geodata_revisions")),
    )
    op.create_table(
        "intersections",
        sa.Column("street_id", sa.Integer(), nullable=False),
        sa.Column("cross_street_id", sa.Integer(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.PrimaryKeyConstraint("street_id", "cross_street_id", "lat", "lng", name=op.f("pk_intersections")),
    )
    op.create_table(
        "map_cells",
        sa.Column("campaign_id", sa.Uuid(), nullable=False),
        sa.Column("zoom", sa.SmallInteger(), nullable=False),
        sa.Column("logged_date", sa.Date(), nullable=False),
        sa.Column("y", sa.Integer(), nullable=False),
        sa.Column("x", sa.Integer(), nullable=False),
        sa.Column("contribution_count", sa.Integer(), nullable=False),
        sa.Column("lat_sum", sa.Double(), nullable=False),
        sa.Column("lng_sum", sa.Double(), nullable=False),
        sa.Column("id_xor", postgresql.BIT(length=128), nullable=False),
        sa.PrimaryKeyConstraint("campaign_id", "zoom", "logged_date", "y", "x", name=op.f("pk_map_cells")),
    )
    op.create_table(
        "map_features",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "street",
                "path",
                "water",
                "land",
                "station",
                "park",
                "borough",
                "neighborhood",
                "zip",
                "tract",
                name="featurekind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("code", sa.Text(), nullable=True),
        sa.Column("name", sa.Text(), nullable=True),
        sa.Column("category", sa.Text(), nullable=True),
        sa.Column("street_id", sa.Integer(), nullable=True),
        sa.Column(
            "geometry",
            Geometry(
                srid=4326,
                dimension=2,
                spatial_index=False,
                from_text="ST_GeomFromEWKT",
                name="geometry",
                nullable=False,
            ),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_map_features")),
    )
    op.create_index(
        "ix_map_features_parks",
        "map_features",
        ["geometry"],
        unique=False,
        postgresql_using="gist",
        postgresql_where=sa.text("kind = 'park'"),
    )
    op.create_index(
        "ix_map_features_streets",
        "map_features",
        ["geometry"],
        unique=False,
        postgresql_using="gist",
        postgresql_where=sa.text("street_id IS NOT NULL"),
    )
    op.create_table(
        "scope_totals",
        sa.Column("scope_id", sa.Uuid(), nullable=False),
        sa.Column("participant_count", sa.Integer(), nullable=False),
        sa.Column("bags", sa.Integer(), nullable=False),
        sa.Column("pounds", sa.Numeric(precision=12, scale=1), nullable=False),
        sa.Column("contribution_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("scope_id", name=op.f("pk_scope_totals")),
    )
    op.create_table(
        "scope_weeks",
        sa.Column("scope_id", sa.Uuid(), nullable=False),
        sa.Column("week_start", sa.Date(), nullable=False),
        sa.Column("bags", sa.Integer(), nullable=False),
        sa.Column("pounds", sa.Numeric(precision=12, scale=1), nullable=False),
        sa.Column("contribution_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("scope_id", "week_start", name=op.f("pk_scope_weeks")),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("identifier", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("identifier", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "streets",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("borough_name", sa.Text(), nullable=True),
        sa.Column("weight", sa.Integer(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("house_keys", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.Column("house_numbers", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("house_lats", postgresql.ARRAY(sa.Double()), nullable=False),
        sa.Column("house_lngs", postgresql.ARRAY(sa.Double()), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_streets")),
    )
    op.create_table(
        "user_score_counts",
        sa.Column("scope_id", sa.Uuid(), nullable=False),
        sa.Column("period_key", sa.Text(collation="C"), nullable=False),
        sa.Column("points", sa.Integer(), nullable=False),
        sa.Column("score_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("scope_id", "period_key", "points", name=op.f("pk_user_score_counts")),
    )
    op.create_table(
        "areas",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("campaign_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("neighborhood", "zip", "borough", name="areakind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "search_key",
            sa.Text(),
            sa.Computed(
                "regexp_replace(translate(lower(normalize(name, NFKD)), 'øłđ', 'old'), '[̀-ͯ’– -/]', '', 'g')",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("borough_id", sa.Uuid(), nullable=True),
        sa.Column("is_retired", sa.Boolean(), nullable=False),
        sa.Column("is_from_region", sa.Boolean(), nullable=False),
        sa.Column(
            "boundary",
            Geometry(
                geometry_type="MULTIPOLYGON",
                srid=4326,
                dimension=2,
                spatial_index=False,
                from_text="ST_GeomFromEWKT",
                name="geometry",
                nullable=False,
            ),
            nullable=False,
        ),
        sa.Column(
            "outline",
            sa.Text(),
            sa.Computed("ST_AsGeoJSON(ST_Simplify(boundary, 0.0003, true), 4)", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "lat",
            sa.Double(),
            sa.Computed("ST_Y(ST_PointOnSurface(boundary))", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "lng",
            sa.Double(),
            sa.Computed("ST_X(ST_PointOnSurface(boundary))", persisted=True),
            nullable=False,
        ),
        sa.Column("west", sa.Double(), sa.Computed("ST_XMin(boundary)", persisted=True), nullable=False),
        sa.Column("south", sa.Double(), sa.Computed("ST_YMin(boundary)", persisted=True), nullable=False),
        sa.Column("east", sa.Double(), sa.Computed("ST_XMax(boundary)", persisted=True), nullable=False),
        sa.Column("north", sa.Double(), sa.Computed("ST_YMax(boundary)", persisted=True), nullable=False),
        sa.ForeignKeyConstraint(["borough_id"], ["areas.id"], name=op.f("fk_areas_borough_id")),
        sa.ForeignKeyConstraint(["campaign_id"], ["campaigns.id"], name=op.f("fk_areas_campaign_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_areas")),
        sa.UniqueConstraint("campaign_id", "kind", "code", name=op.f("uq_areas_campaign_id_kind_code")),
    )
    op.create_table(
        "milestones",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("campaign_id", sa.Uuid(), nullable=False),
        sa.Column(
            "metric",
            sa.Enum("bags", "pounds", "points", name="milestonemetric", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("threshold", sa.Integer(), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.CheckConstraint("threshold > 0", name=op.f("ck_milestones_threshold_positive")),
        sa.ForeignKeyConstraint(["campaign_id"], ["campaigns.id"], name=op.f("fk_milestones_campaign_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_milestones")),
        sa.UniqueConstraint(
            "campaign_id", "metric", "threshold", name=op.f("uq_milestones_campaign_id_metric_threshold")
        ),
    )
    op.create_table(
        "partners",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("campaign_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "cafe",
                "restaurant",
                "grocery",
                "bikes",
                "books",
                "plants",
                "entertainment",
                "other",
                name="partnercategory",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("address", sa.Text(), nullable=True),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.ForeignKeyConstraint(["campaign_id"], ["campaigns.id"], name=op.f("fk_partners_campaign_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_partners")),
        sa.UniqueConstraint("campaign_id", "name", name=op.f("uq_partners_campaign_id_name")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("identifier", sa.Text(), nullable=True),
        sa.Column("display_name", sa.Text(), nullable=True),
        sa.Column(
            "search_key",
            sa.Text(),
            sa.Computed(
                "regexp_replace(translate(lower(normalize(coalesce(display_name, 'Volunteer'), NFKD)), 'øłđ', 'old'), '[̀-ͯ’– -/]', '', 'g')",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("avatar_url", sa.Text(), nullable=True),
        sa.Column("active_campaign_id", sa.Uuid(), nullable=True),
        sa.Column("points", sa.Integer(), nullable=False),
        sa.Column("total_bags", sa.Integer(), nullable=False),
        sa.Column("total_pounds", sa.Numeric(precision=12, scale=1), nullable=False),
        sa.Column(
            "location_share",
            sa.Enum("off", "logging", "nearby", name="locationshare", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("suspended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deletion_requested_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["active_campaign_id"], ["campaigns.id"], name=op.f("fk_users_active_campaign_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("identifier", name=op.f("uq_users_identifier")),
    )
    op.create_table(
        "area_parts",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("area_id", sa.Uuid(), nullable=False),
        sa.Column("campaign_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("neighborhood", "zip", "borough", name="areakind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "geometry",
            Geometry(
                srid=4326,
                dimension=2,
                spatial_index=False,
                from_text="ST_GeomFromEWKT",
                name="geometry",
                nullable=False,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["area_id"], ["areas.id"], name=op.f("fk_area_parts_area_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_area_parts")),
    )
    op.create_index(op.f("ix_area_parts_area_id"), "area_parts", ["area_id"], unique=False)
    op.create_index(
        op.f("ix_area_parts_campaign_id_kind_geometry"),
        "area_parts",
        ["campaign_id", "kind", "geometry"],
        unique=False,
        postgresql_using="gist",
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "flags",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "target_kind",
            sa.Enum(
                "cleanup",
                "report",
                "photo",
                "group",
                "event",
                "user",
                name="targetkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("flagger_id", sa.Uuid(), nullable=True),
        sa.Column(
            "reason",
            sa.Enum(
                "fake",
                "offensive",
                "privacy",
                "spam",
                "other",
                name="flagreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["flagger_id"], ["users.id"], name=op.f("fk_flags_flagger_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_flags")),
        sa.UniqueConstraint(
            "target_kind", "target_id", "flagger_id", name=op.f("uq_flags_target_kind_target_id_flagger_id")
        ),
    )
    op.create_index(op.f("ix_flags_flagger_id"), "flags", ["flagger_id"], unique=False)
    op.create_table(
        "groups",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("campaign_id", sa.Uuid(), nullable=False),
        sa.Column("creator_id", sa.Uuid(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "search_key",
            sa.Text(),
            sa.Computed(
                "regexp_replace(translate(lower(normalize(name, NFKD)), 'øłđ', 'old'), '[̀-ͯ’– -/]', '', 'g')",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column(
            "type",
            sa.Enum("block", "school", "org", "other", name="grouptype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("home_area_id", sa.Uuid(), nullable=False),
        sa.Column("requires_approval", sa.Boolean(), nullable=False),
        sa.Column("member_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("hidden_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("member_count >= 0", name=op.f("ck_groups_member_count_not_negative")),
        sa.ForeignKeyConstraint(["campaign_id"], ["campaigns.id"], name=op.f("fk_groups_campaign_id")),
        sa.ForeignKeyConstraint(["creator_id"], ["users.id"], name=op.f("fk_groups_creator_id")),
        sa.ForeignKeyConstraint(["home_area_id"], ["areas.id"], name=op.f("fk_groups_home_area_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_groups")),
    )
    op.create_index(
        "ix_groups_approval_required",
        "groups",
        ["id"],
        unique=False,
        postgresql_where=sa.text("requires_approval"),
    )
    op.create_index(
        op.f("ix_groups_campaign_id_member_count_id"),
        "groups",
        ["campaign_id", "member_count", "id"],
        unique=False,
    )
    op.create_index(
        "ix_groups_hidden", "groups", ["id"], unique=False, postgresql_where=sa.text("hidden_at IS NOT NULL")
    )
    op.create_index(op.f("ix_groups_home_area_id"), "groups", ["home_area_id"], unique=False)
    op.create_table(
        "ledger_entries",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "contribution",
                "report_bonus",
                "correction",
                "redemption",
                "refund",
                name="ledgerentrykind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("amount", sa.Integer(), nullable=False),
        sa.Column("source_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("amount <> 0", name=op.f("ck_ledger_entries_nonzero_amount")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_ledger_entries_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ledger_entries")),
    )
    op.create_index(
        op.f("ix_ledger_entries_source_id_kind"),
        "ledger_entries",
        ["source_id", "kind"],
        unique=True,
        postgresql_where=sa.text("kind IN ('redemption', 'refund')"),
    )
    op.create_index(
        op.f("ix_ledger_entries_user_id_created_at_id"),
        "ledger_entries",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "media",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("url", sa.Text(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=True),
        sa.Column(
            "purpose",
            sa.Enum(
                "contribution",
                "report",
                "before_cleanup",
                "avatar",
                name="mediapurpose",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.Column("uploaded_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("has_files", sa.Boolean(), server_default="true", nullable=False),
        sa.Column("is_hidden", sa.Boolean(), nullable=False),
        sa.Column("is_item_hidden", sa.Boolean(), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("(item_id IS NULL) = (purpose IS NULL)", name=op.f("ck_media_item_has_purpose")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_media_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_media")),
        sa.UniqueConstraint("url", name=op.f("uq_media_url")),
    )
    op.create_index(op.f("ix_media_item_id"), "media", ["item_id"], unique=False)
    op.create_index(
        "ix_media_purgeable",
        "media",
        ["uploaded_at"],
        unique=False,
        postgresql_where=sa.text("item_id IS NULL OR deleted_at IS NOT NULL"),
    )
    op.create_index(op.f("ix_media_user_id"), "media", ["user_id"], unique=False)
    op.create_table(
        "milestone_celebrations",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("campaign_id", sa.Uuid(), nullable=False),
        sa.Column(
            "metric",
            sa.Enum("bags", "pounds", "points", name="milestonemetric", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("threshold", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["campaign_id"], ["campaigns.id"], name=op.f("fk_milestone_celebrations_campaign_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_milestone_celebrations_user_id")),
        sa.PrimaryKeyConstraint("user_id", "campaign_id", "metric", name=op.f("pk_milestone_celebrations")),
    )
    op.create_table(
        "muted_notification_kinds",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "event_created",
                "event_changed",
                "event_cancelled",
                "waitlist_promoted",
                "join_requested",
                "join_approved",
                "join_declined",
                "organizer_assigned",
                "report_cleaned",
                "claim_expiring",
                "redemption_refunded",
                name="notificationkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_muted_notification_kinds_user_id")),
        sa.PrimaryKeyConstraint("user_id", "kind", name=op.f("pk_muted_notification_kinds")),
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "event_created",
                "event_changed",
                "event_cancelled",
                "waitlist_promoted",
                "join_requested",
                "join_approved",
                "join_declined",
                "organizer_assigned",
                "report_cleaned",
                "claim_expiring",
                "redemption_refunded",
                name="notificationkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("mentioned_user_id", sa.Uuid(), nullable=True),
        sa.Column("is_muted", sa.Boolean(), nullable=False),
        sa.Column("is_delivery_pending", sa.Boolean(), nullable=False),
        sa.Column("message_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["mentioned_user_id"], ["users.id"], name=op.f("fk_notifications_mentioned_user_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notifications_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(op.f("ix_notifications_created_at"), "notifications", ["created_at"], unique=False)
    op.create_index(
        op.f("ix_notifications_mentioned_user_id"),
        "notifications",
        ["mentioned_user_id"],
        unique=False,
        postgresql_where=sa.text("mentioned_user_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_notifications_message_due_at"),
        "notifications",
        ["message_due_at"],
        unique=False,
        postgresql_where=sa.text("message_due_at IS NOT NULL"),
    )
    op.create_index(
        "ix_notifications_outbox",
        "notifications",
        ["sequence_number"],
        unique=False,
        postgresql_where=sa.text("is_delivery_pending"),
    )
    op.create_index(op.f("ix_notifications_target_id"), "notifications", ["target_id"], unique=False)
    op.create_index(
        "ix_notifications_unread",
        "notifications",
        ["user_id", "sequence_number"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.create_index(
        op.f("ix_notifications_user_id_sequence_number"),
        "notifications",
        ["user_id", "sequence_number"],
        unique=False,
    )
    op.create_table(
        "offers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("partner_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=True),
        sa.Column("cost_points", sa.Integer(), nullable=False),
        sa.Column("stock", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("cost_points > 0", name=op.f("ck_offers_positive_cost")),
        sa.CheckConstraint("stock >= 0", name=op.f("ck_offers_nonnegative_stock")),
        sa.ForeignKeyConstraint(["partner_id"], ["partners.id"], name=op.f("fk_offers_partner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_offers")),
        sa.UniqueConstraint("partner_id", "title", name=op.f("uq_offers_partner_id_title")),
    )
    op.create_table(
        "pending_erasures",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_pending_erasures_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_pending_erasures")),
    )
    op.create_table(
        "presences",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("campaign_id", sa.Uuid(), nullable=False),
        sa.Column("neighborhood_id", sa.Uuid(), nullable=False),
        sa.Column("reported_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["campaign_id"], ["campaigns.id"], name=op.f("fk_presences_campaign_id")),
        sa.ForeignKeyConstraint(["neighborhood_id"], ["areas.id"], name=op.f("fk_presences_neighborhood_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_presences_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_presences")),
    )
    op.create_index(
        op.f("ix_presences_campaign_id_reported_at"),
        "presences",
        ["campaign_id", "reported_at"],
        unique=False,
    )
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("campaign_id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column(
            "size",
            sa.Enum("small", "medium", "large", name="reportsize", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("claimed_by", sa.Uuid(), nullable=True),
        sa.Column("claim_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("claim_reminded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("cleaned_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("hidden_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("location_label", sa.Text(), nullable=True),
        sa.Column("neighborhood_id", sa.Uuid(), nullable=True),
        sa.Column("zip_id", sa.Uuid(), nullable=True),
        sa.Column("borough_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint(
            "(claimed_by IS NULL) = (claim_expires_at IS NULL)", name=op.f("ck_reports_claim_has_expiry")
        ),
        sa.CheckConstraint(
            "deleted_at IS NULL OR hidden_at IS NOT NULL", name=op.f("ck_reports_deleted_is_hidden")
        ),
        sa.ForeignKeyConstraint(["borough_id"], ["areas.id"], name=op.f("fk_reports_borough_id")),
        sa.ForeignKeyConstraint(["campaign_id"], ["campaigns.id"], name=op.f("fk_reports_campaign_id")),
        sa.ForeignKeyConstraint(["claimed_by"], ["users.id"], name=op.f("fk_reports_claimed_by")),
        sa.ForeignKeyConstraint(["neighborhood_id"], ["areas.id"], name=op.f("fk_reports_neighborhood_id")),
        sa.ForeignKeyConstraint(["reporter_id"], ["users.id"], name=op.f("fk_reports_reporter_id")),
        sa.ForeignKeyConstraint(["zip_id"], ["areas.id"], name=op.f("fk_reports_zip_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
    )
    op.create_index(
        op.f("ix_reports_claim_expires_at"),
        "reports",
        ["claim_expires_at"],
        unique=False,
        postgresql_where=sa.text("claim_expires_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_reports_claimed_by"),
        "reports",
        ["claimed_by"],
        unique=False,
        postgresql_where=sa.text("claimed_by IS NOT NULL"),
    )
    op.create_index(
        "ix_reports_recent",
        "reports",
        ["campaign_id", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("hidden_at IS NULL AND cleaned_at IS NULL"),
    )
    op.create_index(
        op.f("ix_reports_reporter_id_created_at_id"),
        "reports",
        ["reporter_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_reports_unresolved",
        "reports",
        ["campaign_id", sa.literal_column("greatest(expires_at, claim_expires_at)"), "lat", "lng"],
        unique=False,
        postgresql_where=sa.text("hidden_at IS NULL AND cleaned_at IS NULL"),
    )
    op.create_table(
        "scope_participants",
        sa.Column("scope_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("contribution_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_scope_participants_user_id")),
        sa.PrimaryKeyConstraint("scope_id", "user_id", name=op.f("pk_scope_participants")),
    )
    op.create_table(
        "staff_roles",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("partner_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["partner_id"], ["partners.id"], name=op.f("fk_staff_roles_partner_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_staff_roles_user_id")),
        sa.PrimaryKeyConstraint("user_id", "partner_id", name=op.f("pk_staff_roles")),
    )
    op.create_table(
        "user_blocks",
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("blocker_id <> blocked_id", name=op.f("ck_user_blocks_distinct_users")),
        sa.ForeignKeyConstraint(["blocked_id"], ["users.id"], name=op.f("fk_user_blocks_blocked_id")),
        sa.ForeignKeyConstraint(["blocker_id"], ["users.id"], name=op.f("fk_user_blocks_blocker_id")),
        sa.PrimaryKeyConstraint("blocker_id", "blocked_id", name=op.f("pk_user_blocks")),
    )
    op.create_table(
        "user_scores",
        sa.Column("scope_id", sa.Uuid(), nullable=False),
        sa.Column("period_key", sa.Text(collation="C"), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("points", sa.Integer(), nullable=False),
        sa.Column("bags", sa.Integer(), nullable=False),
        sa.Column("pounds", sa.Numeric(precision=12, scale=1), nullable=False),
        sa.Column("contribution_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_user_scores_user_id")),
        sa.PrimaryKeyConstraint("scope_id", "period_key", "user_id", name=op.f("pk_user_scores")),
    )
    op.create_index(
        op.f("ix_user_scores_scope_id_period_key_points_user_id"),
        "user_scores",
        ["scope_id", "period_key", "points", "user_id"],
        unique=False,
    )
    op.create_index(op.f("ix_user_scores_user_id"), "user_scores", ["user_id"], unique=False)
    op.create_table(
        "events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("campaign_id", sa.Uuid(), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("creator_id", sa.Uuid(), nullable=True),
        sa.Column("series_id", sa.Uuid(), nullable=True),
        sa.Column("series_index", sa.Integer(), server_default="0", nullable=False),
        sa.Column(
            "repeat_rule",
            sa.Enum("weekly", "monthly", "monthly_last", name="repeatrule", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("meeting_point", sa.Text(), server_default="", nullable=False),
        sa.Column("radius_m", sa.Integer(), nullable=False),
        sa.Column("capacity", sa.Integer(), nullable=True),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("join_code", sa.Text(), nullable=False),
        sa.Column("going_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("waitlist_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("attendee_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("revision", sa.Integer(), server_default="0", nullable=False),
        sa.Column("is_announcement_pending", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("cancelled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("hidden_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("location_label", sa.Text(), nullable=True),
        sa.Column("neighborhood_id", sa.Uuid(), nullable=True),
        sa.Column("zip_id", sa.Uuid(), nullable=True),
        sa.Column("borough_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint("starts_at < ends_at", name=op.f("ck_events_start_before_end")),
        sa.ForeignKeyConstraint(["borough_id"], ["areas.id"], name=op.f("fk_events_borough_id")),
        sa.ForeignKeyConstraint(["campaign_id"], ["campaigns.id"], name=op.f("fk_events_campaign_id")),
        sa.ForeignKeyConstraint(["creator_id"], ["users.id"], name=op.f("fk_events_creator_id")),
        sa.ForeignKeyConstraint(["group_id"], ["groups.id"], name=op.f("fk_events_group_id")),
        sa.ForeignKeyConstraint(["neighborhood_id"], ["areas.id"], name=op.f("fk_events_neighborhood_id")),
        sa.ForeignKeyConstraint(["zip_id"], ["areas.id"], name=op.f("fk_events_zip_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_events")),
        sa.UniqueConstraint("series_id", "series_index", name=op.f("uq_events_series_id_series_index")),
    )
    op.create_index(
        op.f("ix_events_group_id_starts_at_ends_at"),
        "events",
        ["group_id", "starts_at", "ends_at"],
        unique=False,
    )
    op.create_index("ix_events_recent", "events", ["campaign_id", "created_at", "id"], unique=False)
    op.create_index(
        "ix_events_unannounced",
        "events",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("is_announcement_pending"),
    )
    op.create_index(
        "ix_events_upcoming", "events", ["ends_at", "campaign_id", "starts_at", "lat", "lng"], unique=False
    )
    op.create_table(
        "group_scores",
        sa.Column("scope_id", sa.Uuid(), nullable=False),
        sa.Column("period_key", sa.Text(collation="C"), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("points", sa.Integer(), nullable=False),
        sa.Column("bags", sa.Integer(), nullable=False),
        sa.Column("pounds", sa.Numeric(precision=12, scale=1), nullable=False),
        sa.Column("contribution_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["group_id"], ["groups.id"], name=op.f("fk_group_scores_group_id")),
        sa.PrimaryKeyConstraint("scope_id", "period_key", "group_id", name=op.f("pk_group_scores")),
    )
    op.create_index(
        op.f("ix_group_scores_scope_id_period_key_points_group_id"),
        "group_scores",
        ["scope_id", "period_key", "points", "group_id"],
        unique=False,
    )
    op.create_table(
        "join_requests",
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("requested_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["group_id"], ["groups.id"], name=op.f("fk_join_requests_group_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_join_requests_user_id")),
        sa.PrimaryKeyConstraint("group_id", "user_id", name=op.f("pk_join_requests")),
    )
    op.create_index(
        op.f("ix_join_requests_group_id_requested_at_user_id"),
        "join_requests",
        ["group_id", "requested_at", "user_id"],
        unique=False,
    )
    op.create_index(op.f("ix_join_requests_user_id"), "join_requests", ["user_id"], unique=False)
    op.create_table(
        "member_removals",
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["group_id"], ["groups.id"], name=op.f("fk_member_removals_group_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_member_removals_user_id")),
        sa.PrimaryKeyConstraint("group_id", "user_id", name=op.f("pk_member_removals")),
    )
    op.create_index(op.f("ix_member_removals_user_id"), "member_removals", ["user_id"], unique=False)
    op.create_table(
        "memberships",
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("member", "organizer", name="membershiprole", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("joined_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["group_id"], ["groups.id"], name=op.f("fk_memberships_group_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_memberships_user_id")),
        sa.PrimaryKeyConstraint("group_id", "user_id", name=op.f("pk_memberships")),
    )
    op.create_index(
        op.f("ix_memberships_group_id_role_joined_at_user_id"),
        "memberships",
        ["group_id", "role", "joined_at", "user_id"],
        unique=False,
    )
    op.create_index(op.f("ix_memberships_user_id"), "memberships", ["user_id"], unique=False)
    op.create_table(
        "redemptions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("offer_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("offer_title", sa.Text(), nullable=False),
        sa.Column("offer_description", sa.Text(), nullable=True),
        sa.Column("cost_points", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("issued", "used", "expired", name="redemptionstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("issued_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("used_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("use_request_id", sa.Uuid(), nullable=True),
        sa.Column("refunded_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(status = 'used') = (used_at IS NOT NULL)", name=op.f("ck_redemptions_used_has_time")
        ),
        sa.CheckConstraint(
            "refunded_at IS NULL OR status = 'expired'", name=op.f("ck_redemptions_refunded_is_expired")
        ),
        sa.ForeignKeyConstraint(["offer_id"], ["offers.id"], name=op.f("fk_redemptions_offer_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_redemptions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_redemptions")),
        sa.UniqueConstraint("code", name=op.f("uq_redemptions_code")),
    )
    op.create_index(
        op.f("ix_redemptions_expires_at"),
        "redemptions",
        ["expires_at"],
        unique=False,
        postgresql_where=sa.text("used_at IS NULL AND refunded_at IS NULL"),
    )
    op.create_index(
        op.f("ix_redemptions_offer_id_status"), "redemptions", ["offer_id", "status"], unique=False
    )
    op.create_index(op.f("ix_redemptions_user_id"), "redemptions", ["user_id"], unique=False)
    op.create_table(
        "contributions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("campaign_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=True),
        sa.Column("chosen_group_id", sa.Uuid(), nullable=True),
        sa.Column("event_id", sa.Uuid(), nullable=True),
        sa.Column("report_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum("pin", "route", name="contributionkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("bags", sa.Integer(), nullable=False),
        sa.Column("pounds", sa.Numeric(precision=4, scale=1), nullable=False),
        sa.Column("distance_m", sa.Double(), nullable=True),
        sa.Column("map_line", postgresql.JSON(none_as_null=True, astext_type=sa.Text()), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("points", sa.Integer(), nullable=False),
        sa.Column("bonus_points", sa.Integer(), nullable=False),
        sa.Column(
            "points_cap",
            sa.Enum("contribution", "daily", name="pointscap", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column(
            "status",
            sa.Enum("active", "hidden", "deleted", name="contributionstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("logged_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("logged_date", sa.Date(), nullable=False),
        sa.Column("cap_date", sa.Date(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("location_label", sa.Text(), nullable=True),
        sa.Column("neighborhood_id", sa.Uuid(), nullable=True),
        sa.Column("zip_id", sa.Uuid(), nullable=True),
        sa.Column("borough_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint(
            "kind = 'route' OR bags > 0 OR pounds > 0", name=op.f("ck_contributions_pin_has_amount")
        ),
        sa.CheckConstraint("bags BETWEEN 0 AND 50", name=op.f("ck_contributions_bags_range")),
        sa.CheckConstraint(
            "bonus_points BETWEEN 0 AND points", name=op.f("ck_contributions_bonus_within_points")
        ),
        sa.CheckConstraint("pounds BETWEEN 0 AND 500", name=op.f("ck_contributions_pounds_range")),
        sa.ForeignKeyConstraint(["borough_id"], ["areas.id"], name=op.f("fk_contributions_borough_id")),
        sa.ForeignKeyConstraint(["campaign_id"], ["campaigns.id"], name=op.f("fk_contributions_campaign_id")),
        sa.ForeignKeyConstraint(["event_id"], ["events.id"], name=op.f("fk_contributions_event_id")),
        sa.ForeignKeyConstraint(["group_id"], ["groups.id"], name=op.f("fk_contributions_group_id")),
        sa.ForeignKeyConstraint(
            ["neighborhood_id"], ["areas.id"], name=op.f("fk_contributions_neighborhood_id")
        ),
        sa.ForeignKeyConstraint(["report_id"], ["reports.id"], name=op.f("fk_contributions_report_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_contributions_user_id")),
        sa.ForeignKeyConstraint(["zip_id"], ["areas.id"], name=op.f("fk_contributions_zip_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_contributions")),
    )
    op.create_index(
        "ix_contributions_daily_position",
        "contributions",
        ["campaign_id", "logged_date", "lat", "lng", "logged_at"],
        unique=False,
        postgresql_include=["id", "user_id", "group_id"],
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index(
        op.f("ix_contributions_event_id_logged_at_id"),
        "contributions",
        ["event_id", "logged_at", "id"],
        unique=False,
        postgresql_where=sa.text("event_id IS NOT NULL"),
    )
    op.create_index(
        "ix_contributions_map_line",
        "contributions",
        ["campaign_id", "logged_at", "lat", "lng"],
        unique=False,
        postgresql_where=sa.text("status = 'active' AND map_line IS NOT NULL"),
    )
    op.create_index(
        "ix_contributions_missing_area",
        "contributions",
        ["campaign_id"],
        unique=False,
        postgresql_where=sa.text("neighborhood_id IS NULL OR zip_id IS NULL OR borough_id IS NULL"),
    )
    op.create_index(
        "ix_contributions_position",
        "contributions",
        [sa.literal_column("point(lng, lat)")],
        unique=False,
        postgresql_using="spgist",
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index(
        "ix_contributions_recent",
        "contributions",
        ["campaign_id", "logged_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index(
        op.f("ix_contributions_report_id"),
        "contributions",
        ["report_id"],
        unique=True,
        postgresql_where=sa.text("report_id IS NOT NULL AND status = 'active'"),
    )
    op.create_index(
        op.f("ix_contributions_user_id_cap_date"), "contributions", ["user_id", "cap_date"], unique=False
    )
    op.create_index(
        op.f("ix_contributions_user_id_logged_at_id"),
        "contributions",
        ["user_id", "logged_at", "id"],
        unique=False,
    )
    op.create_table(
        "rsvps",
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("going", "waitlisted", "cancelled", name="rsvpstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("guest_count", sa.Integer(), nullable=False),
        sa.Column("responded_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("waitlist_index", sa.Integer(), nullable=True),
        sa.Column("checked_in_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "check_in_method",
            sa.Enum("gps", "code", "organizer", name="checkinmethod", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column(
            "status_before_check_in",
            sa.Enum("going", "waitlisted", "cancelled", name="rsvpstatus", native_enum=False, length=32),
            nullable=True,
        ),
        sa.CheckConstraint(
            "checked_in_at IS NULL OR status = 'going'", name=op.f("ck_rsvps_checked_in_is_going")
        ),
        sa.CheckConstraint("guest_count BETWEEN 0 AND 5", name=op.f("ck_rsvps_guest_count_range")),
        sa.ForeignKeyConstraint(["event_id"], ["events.id"], name=op.f("fk_rsvps_event_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_rsvps_user_id")),
        sa.PrimaryKeyConstraint("event_id", "user_id", name=op.f("pk_rsvps")),
    )
    op.create_index(
        "ix_rsvps_check_ins",
        "rsvps",
        ["user_id", "checked_in_at"],
        unique=False,
        postgresql_where=sa.text("checked_in_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_rsvps_user_id_event_id"),
        "rsvps",
        ["user_id", "event_id"],
        unique=False,
        postgresql_include=["status"],
    )
    op.create_table(
        "route_tracks",
        sa.Column("contribution_id", sa.Uuid(), nullable=False),
        sa.Column("segments", postgresql.JSON(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["contribution_id"], ["contributions.id"], name=op.f("fk_route_tracks_contribution_id")
        ),
        sa.PrimaryKeyConstraint("contribution_id", name=op.f("pk_route_tracks")),
    )


def downgrade() -> None:
    op.drop_table("route_tracks")
    op.drop_table("rsvps")
    op.drop_table("contributions")
    op.drop_table("redemptions")
    op.drop_table("memberships")
    op.drop_table("member_removals")
    op.drop_table("join_requests")
    op.drop_table("group_scores")
    op.drop_table("events")
    op.drop_table("user_scores")
    op.drop_table("user_blocks")
    op.drop_table("staff_roles")
    op.drop_table("scope_participants")
    op.drop_table("reports")
    op.drop_table("presences")
    op.drop_table("pending_erasures")
    op.drop_table("offers")
    op.drop_table("notifications")
    op.drop_table("muted_notification_kinds")
    op.drop_table("milestone_celebrations")
    op.drop_table("media")
    op.drop_table("ledger_entries")
    op.drop_table("groups")
    op.drop_table("flags")
    op.drop_table("auth_sessions")
    op.drop_table("area_parts")
    op.drop_table("users")
    op.drop_table("partners")
    op.drop_table("milestones")
    op.drop_table("areas")
    op.drop_table("user_score_counts")
    op.drop_table("streets")
    op.drop_table("sign_in_codes")
    op.drop_table("scope_weeks")
    op.drop_table("scope_totals")
    op.drop_table("map_features")
    op.drop_table("map_cells")
    op.drop_table("intersections")
    op.drop_table("geodata_revisions")
    op.drop_table("campaigns")
