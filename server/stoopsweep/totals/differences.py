"""SQL that recomputes each total from its source rows and subtracts the stored value.

It shares no code with `apply_contribution_delta`, so that a defect in either shows as a difference.
"""

from stoopsweep.core.database import Base
from stoopsweep.stats.increments import list_counter_names, list_key_names
from stoopsweep.stats.models import (
    GroupScore,
    ScopeParticipant,
    ScopeTotal,
    ScopeWeek,
    UserScore,
    UserScoreCount,
)

EXISTING_USER_IDS = "SELECT id FROM users WHERE deletion_requested_at IS NULL"

FROM_SCOPED_CONTRIBUTIONS = """
    FROM contributions,
        LATERAL (VALUES (campaign_id), (neighborhood_id), (zip_id), (borough_id)) AS scopes (scope_id)
    WHERE status = 'active' AND scope_id IS NOT NULL
"""

FROM_SCORED_CONTRIBUTIONS = """
    FROM contributions,
        LATERAL (VALUES (campaign_id), (borough_id)) AS scopes (scope_id),
        LATERAL (
            VALUES (to_char(logged_date, 'IYYY-"W"IW')), (to_char(logged_date, 'YYYY-MM')), ('all')
        ) AS periods (period_key)
    WHERE status = 'active' AND scope_id IS NOT NULL
"""

# Each query has the columns of its table. Rows with the same primary key are summed.
EXPECTED_ROLLUP_ROWS: dict[type[Base], str] = {
    UserScore: f"""
        SELECT scope_id, period_key, user_id, points, bags, pounds, 1 AS contribution_count
        {FROM_SCORED_CONTRIBUTIONS} AND user_id IN ({EXISTING_USER_IDS})
    """,
    # Repaired after UserScore, from which writers derive it.
    UserScoreCount: "SELECT scope_id, period_key, points, 1 AS score_count FROM user_scores WHERE points > 0",
    GroupScore: f"""
        SELECT scope_id, period_key, group_id, points, bags, pounds, 1 AS contribution_count
        {FROM_SCORED_CONTRIBUTIONS} AND group_id IS NOT NULL
    """,
    # Repaired before ScopeTotal, because writers derive `participant_count` from this table.
    ScopeParticipant: f"SELECT scope_id, user_id, 1 AS contribution_count {FROM_SCOPED_CONTRIBUTIONS}",
    ScopeWeek: f"""
        SELECT scope_id, CAST(date_trunc('week', CAST(logged_date AS timestamp)) AS date) AS week_start,
            bags, pounds, 1 AS contribution_count
        {FROM_SCOPED_CONTRIBUTIONS}
    """,
    ScopeTotal: f"""
        SELECT scope_id, sum(bags) AS bags, sum(pounds) AS pounds, count(*) AS contribution_count,
            1 AS participant_count
        {FROM_SCOPED_CONTRIBUTIONS}
        GROUP BY scope_id, user_id
    """,
}

# The ledger entries of a contribution must sum to its points while it is active, and to zero otherwise.
LEDGER_DIFFERENCES = f"""
    SELECT user_id, source_id, sum(amount) AS amount
    FROM (
        SELECT user_id, id AS source_id, points AS amount
        FROM contributions WHERE status = 'active' AND user_id IN ({EXISTING_USER_IDS})
        UNION ALL
        SELECT user_id, source_id, -amount
        FROM ledger_entries WHERE kind IN ('contribution', 'report_bonus', 'correction')
    ) AS terms
    GROUP BY user_id, source_id
    HAVING sum(amount) <> 0
"""

USER_DIFFERENCES = f"""
    SELECT user_id, sum(points) AS points, sum(bags) AS bags, sum(pounds) AS pounds
    FROM (
        SELECT user_id, amount AS points, 0 AS bags, 0.0 AS pounds FROM ledger_entries
        UNION ALL
        SELECT user_id, 0, bags, pounds
        FROM contributions WHERE status = 'active' AND user_id IN ({EXISTING_USER_IDS})
        UNION ALL
        SELECT id, -points, -total_bags, -total_pounds FROM users
    ) AS terms
    GROUP BY user_id
    HAVING sum(points) <> 0 OR sum(bags) <> 0 OR sum(pounds) <> 0
"""


def build_rollup_differences(model: type[Base]) -> str:
    """Return a query for the key and the expected minus the stored counters of each row that differs."""
    keys = ", ".join(list_key_names(model))
    counter_names = list_counter_names(model)
    return f"""
        SELECT {keys}, {", ".join(f"sum({name}) AS {name}" for name in counter_names)}
        FROM (
            SELECT {keys}, {", ".join(counter_names)} FROM ({EXPECTED_ROLLUP_ROWS[model]}) AS expected
            UNION ALL
            SELECT {keys}, {", ".join(f"-{name}" for name in counter_names)} FROM {model.__tablename__}
        ) AS terms
        GROUP BY {keys}
        HAVING {" OR ".join(f"sum({name}) <> 0" for name in counter_names)}
        ORDER BY {keys}
    """
