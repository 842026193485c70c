"""Copy each member's search key to the membership."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"

ROLE_INDEX_NAME = "ix_memberships_group_id_role_joined_at_user_id"
ROLE_INDEX_COLUMNS = ["group_id", "role", "joined_at", "user_id"]

# FOR KEY SHARE waits for a concurrent rename, whose old key would violate the foreign key.
CREATE_FUNCTION = """
    CREATE FUNCTION copy_user_search_key() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
        SELECT search_key INTO NEW.user_search_key FROM users WHERE id = NEW.user_id FOR KEY SHARE;
        RETURN NEW;
    END $$
"""
CREATE_TRIGGER = """
    CREATE TRIGGER copy_user_search_key BEFORE INSERT ON memberships
    FOR EACH ROW EXECUTE FUNCTION copy_user_search_key()
"""


def upgrade() -> None:
    op.create_unique_constraint("uq_users_id_search_key", "users", ["id", "search_key"])
    op.drop_constraint("fk_memberships_user_id", "memberships")
    op.drop_index(ROLE_INDEX_NAME)
    op.add_column("memberships", sa.Column("user_search_key", sa.Text()))
    op.execute("UPDATE memberships SET user_search_key = search_key FROM users WHERE users.id = user_id")
    op.alter_column("memberships", "user_search_key", nullable=False)
    op.create_foreign_key(
        "fk_memberships_user_id",
        "memberships",
        "users",
        ["user_id", "user_search_key"],
        ["id", "search_key"],
        onupdate="CASCADE",
    )
    op.create_index(
        ROLE_INDEX_NAME, "memberships", ROLE_INDEX_COLUMNS, postgresql_include=["user_search_key"]
    )
    op.create_index(
        "ix_memberships_group_id_user_search_key_user_id",
        "memberships",
        ["group_id", "user_search_key", "user_id"],
    )
    op.execute(CREATE_FUNCTION)
    op.execute(CREATE_TRIGGER)


def downgrade() -> None:
    op.execute("DROP FUNCTION copy_user_search_key CASCADE")
    # Dropping the column also drops its foreign key and both indexes.
    op.drop_column("memberships", "user_search_key")
    op.create_index(ROLE_INDEX_NAME, "memberships", ROLE_INDEX_COLUMNS)
    op.create_foreign_key("fk_memberships_user_id", "memberships", "users", ["user_id"], ["id"])
    op.drop_constraint("uq_users_id_search_key", "users")
