from enum import StrEnum, auto
from uuid import UUID

from stoopsweep.core.pagination import Page
from stoopsweep.core.schemas import ApiModel, DecimalNumber
from stoopsweep.stats.periods import Period
from stoopsweep.users.schemas import PublicDisplayName


class LeaderboardSubject(StrEnum):
    INDIVIDUALS = auto()
    GROUPS = auto()


class Competitor(ApiModel):
    """A user or a group."""

    id: UUID
    name: PublicDisplayName
    avatar_url: str | None


class LeaderboardEntry(Competitor):
    rank: int
    points: int
    bags: int
    pounds: DecimalNumber
    # Null for a user.
    home_area_name: str | None
    # The viewer, or a group that the viewer is a member of.
    is_mine: bool


class RankGap(ApiModel):
    """The next better rank and the additional points that would reach it."""

    rank: int
    points: int


class Standing(ApiModel):
    points: int
    # Null without points.
    rank: int | None
    # Null at rank 1 and without points.
    gap: RankGap | None


class OwnEntry(Competitor):
    standing: Standing


class LeaderboardPage(Page[LeaderboardEntry]):
    # The viewer or the viewer's highest-scoring group. Null after the first page and without a group.
    own_entry: OwnEntry | None = None


class UserRankRead(ApiModel):
    standing: Standing
    ranked_count: int


class GroupRankRead(ApiModel):
    standing: Standing
    period: Period
    # Null when `standing` is for the whole campaign.
    borough_id: UUID | None
    borough_name: str | None


class LeaderboardBorough(ApiModel):
    id: UUID
    name: str
    # The borough of the viewer's latest contribution.
    is_mine: bool


class LeaderboardBoroughPage(Page[LeaderboardBorough]):
    pass
