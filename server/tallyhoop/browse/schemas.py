"""Public pages. A player appears in them only as a `VisiblePlayer`."""

from datetime import date
from uuid import UUID

from pydantic import Field

from tallyhoop.games.models import GameStatus
from tallyhoop.games.rules import ThreePointArc
from tallyhoop.games.summary import EventSummary, GameSummary, TeamSummary
from tallyhoop.live.schemas import Side, StatLine
from tallyhoop.organizations.models import ProgramType
from tallyhoop.schemas import ApiModel, Page, PageQuery
from tallyhoop.scoring.shots import ShotZone
from tallyhoop.teams.schemas import SocialLink


class GameListQuery(PageQuery):
    status: GameStatus
    team_id: UUID | None = None


class HomePage(ApiModel):
    featured: list[GameSummary]
    live: Page[GameSummary]
    upcoming: Page[GameSummary]
    finals: Page[GameSummary]


class EventListing(EventSummary):
    start_date: date
    end_date: date


class SearchResults(ApiModel):
    teams: list[TeamSummary]
    events: list[EventListing]


class WinLossRecord(ApiModel):
    """Covers final games, forfeits and score-only results included."""

    wins: int
    losses: int
    ties: int
    points_for: int
    points_against: int


EMPTY_RECORD = WinLossRecord(wins=0, losses=0, ties=0, points_for=0, points_against=0)


class StatAverages(ApiModel):
    """Per game. Minutes and plus/minus skip the games that did not track them."""

    points: float
    rebounds: float
    assists: float
    steals: float
    blocks: float
    turnovers: float
    fouls: float
    charges: float
    deflections: float
    seconds_played: float | None
    plus_minus: float | None


class StatSummary(ApiModel):
    """Covers the final games that have a play log."""

    games_played: int
    totals: StatLine
    averages: StatAverages


class VisiblePlayer(ApiModel):
    """The public identity of a player who is not hidden."""

    id: UUID
    display_name: str
    jersey: str


class EventStanding(ApiModel):
    team: TeamSummary
    record: WinLossRecord


class EventLeader(ApiModel):
    player: VisiblePlayer
    team: TeamSummary
    games_played: int
    average: float


class EventLeaders(ApiModel):
    points: list[EventLeader]
    rebounds: list[EventLeader]
    assists: list[EventLeader]


class EventPage(EventListing):
    time_zone: str
    courts: list[str]
    days: list[date] = Field(description="The dates in `timeZone` that have a game.")
    day: date
    games: list[GameSummary] = Field(description="The games of `day`, by start time.")
    standings: list[EventStanding]
    leaders: EventLeaders


class TeamPagePlayer(VisiblePlayer):
    stats: StatSummary | None


class TeamPage(TeamSummary):
    program_type: ProgramType
    social_links: list[SocialLink]
    record: WinLossRecord
    schedule: Page[GameSummary] = Field(description="Games that are not final, earliest first.")
    results: Page[GameSummary] = Field(description="Final games, latest first.")
    roster: list[TeamPagePlayer]
    stats: StatSummary | None


class PlayerSeason(ApiModel):
    player_id: UUID
    team: TeamSummary
    stats: StatSummary | None


class GameLogRow(ApiModel):
    game: GameSummary
    side: Side
    stats: StatLine


class SeasonShot(ApiModel):
    x: float | None
    y: float | None
    zone: ShotZone | None
    is_made: bool


class PlayerPage(VisiblePlayer):
    team: TeamSummary
    seasons: list[PlayerSeason] = Field(description="Each roster of the child, latest first.")
    career: StatSummary | None
    game_log: list[GameLogRow] = Field(description="The final games for `team`, latest first.")
    shots: list[SeasonShot] = Field(description="The field goal attempts of `gameLog`.")
    three_point_arc: ThreePointArc
