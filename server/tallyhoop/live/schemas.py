"""The public view of a game. No model here has a field for a last name or a scorer."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from tallyhoop.games.rules import GameRules
from tallyhoop.games.summary import GameSummary
from tallyhoop.schemas import ApiModel
from tallyhoop.scoring.play_types import PlayType
from tallyhoop.scoring.rules import Bonus
from tallyhoop.scoring.shots import ShotZone


class Side(StrEnum):
    HOME = "home"
    AWAY = "away"


class StatLine(ApiModel):
    points: int
    fg2_made: int
    fg2_attempted: int
    fg3_made: int
    fg3_attempted: int
    ft_made: int
    ft_attempted: int
    offensive_rebounds: int
    defensive_rebounds: int
    rebounds: int
    assists: int
    steals: int
    blocks: int
    turnovers: int
    fouls: int
    technical_fouls: int
    charges: int
    deflections: int
    seconds_played: int | None
    plus_minus: int | None


class BoxScorePlayer(ApiModel):
    id: UUID
    display_name: str
    jersey: str
    is_on_court: bool
    stats: StatLine


class BoxScoreLeaders(ApiModel):
    """Indexes into the team's `players`, or null while nobody has the statistic."""

    points: int | None
    rebounds: int | None
    assists: int | None


class BoxScoreLineup(ApiModel):
    player_indexes: list[int | None] = Field(
        description="Indexes into the team's `players`, with null for each hidden player."
    )
    seconds_played: int | None
    points_for: int
    points_against: int
    plus_minus: int


class TeamBoxScore(ApiModel):
    period_scores: list[int] = Field(description="One score for each period that has started.")
    players: list[BoxScorePlayer] = Field(
        description="The players with a play who are not hidden, highest scorer first."
    )
    team_stats: StatLine | None = Field(description="Plays without a player, if there are any.")
    totals: StatLine
    leaders: BoxScoreLeaders
    lineups: list[BoxScoreLineup] | None = Field(
        description="Most used first. Null when substitutions were not tracked."
    )
    team_fouls: int
    bonus: Bonus = Field(description="What the opponent's team fouls give this team.")
    timeouts_left: int


class FeedCategory(StrEnum):
    SCORE = "score"
    MISS = "miss"
    FOUL = "foul"
    TURNOVER = "turnover"
    OTHER = "other"


class FeedRow(ApiModel):
    """A play, with the assist, rebound or other plays that belong to it as `detail`."""

    id: UUID
    type: PlayType
    category: FeedCategory
    period: int
    clock_sec: int | None
    side: Side | None
    player_id: UUID | None = Field(description="Null for a team play and for a hidden player.")
    text: str
    detail: str | None
    home_score: int
    away_score: int
    x: float | None
    y: float | None
    zone: ShotZone | None


class GameFeed(ApiModel):
    game_version: int
    feed_version: int
    plays: list[FeedRow] = Field(description="Oldest first.")


class GameDocument(GameSummary):
    """Everything on the Game screen but the older plays. The highest `gameVersion` wins."""

    rules: GameRules
    home: TeamBoxScore
    away: TeamBoxScore
    lead_history: list[tuple[int, int]] = Field(
        description="[elapsed seconds, home lead] after each score."
    )
    feed_version: int
    feed_length: int
    latest_plays: list[FeedRow] = Field(
        description="The last rows of the feed, oldest first. While `feedVersion` is unchanged, "
        "rows are only appended, and only the last two rows can gain a detail."
    )


class StreamHeartbeat(ApiModel):
    server_time: datetime
