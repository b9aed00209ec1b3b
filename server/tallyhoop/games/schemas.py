from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from tallyhoop.codes import TypedCode
from tallyhoop.games.models import ResultType
from tallyhoop.games.rules import GameRules, RuleOverrides
from tallyhoop.games.summary import GameSummary
from tallyhoop.players.models import MAX_ROSTER_SIZE
from tallyhoop.schemas import (
    ApiModel,
    EmailAddress,
    Jersey,
    Name,
    NameOrEmpty,
    PageQuery,
    Timestamp,
    TimeZoneName,
)

MAX_SCORER_EMAIL_COUNT = 10

ScorerEmails = Annotated[list[EmailAddress], Field(max_length=MAX_SCORER_EMAIL_COUNT)]
Score = Annotated[int, Field(ge=0, le=300)]


class OpponentFields(ApiModel):
    name: Name
    jerseys: list[Annotated[Jersey, Field(min_length=1)]] = Field(
        default=[], max_length=MAX_ROSTER_SIZE
    )


class GameFields(RuleOverrides):
    """Each side takes either a team id or an opponent."""

    home_team_id: UUID | None = None
    home_opponent: OpponentFields | None = None
    away_team_id: UUID | None = None
    away_opponent: OpponentFields | None = None
    event_id: UUID | None = None
    court: Name | None = None
    start_at: Timestamp
    time_zone: TimeZoneName | None = Field(
        default=None, description="Defaults to the event's, or to UTC."
    )
    scorer_emails: ScorerEmails = Field(default=[])


class GameCreate(GameFields):
    organization_id: UUID
    has_scorer_code: bool = False


class GameResult(ApiModel):
    result_type: Literal[ResultType.SCORE_ONLY, ResultType.FORFEIT]
    home_score: Score
    away_score: Score


class ScorerCodeRecord(ApiModel):
    code: str
    is_expired: bool
    scorer_names: list[str] = Field(description="Who has redeemed the code.")


class ScorerAccess(ApiModel):
    """Who may score one game, or every game on one court of an event."""

    scorer_emails: list[str]
    scorer_code: ScorerCodeRecord | None


class GameRecord(GameSummary, ScorerAccess):
    organization_id: UUID
    rules: GameRules
    home_opponent: OpponentFields | None
    away_opponent: OpponentFields | None


class ManagedGame(GameSummary):
    can_edit: bool = Field(description="False when another organization scheduled the game.")
    can_score: bool


class ManagedGameQuery(PageQuery):
    team_id: UUID | None = None
    event_id: UUID | None = None
    team_name: NameOrEmpty = Field(default="", description="Part of the name of either team.")


class ScorerCodeRedemption(ApiModel):
    code: TypedCode


class RedeemedScorerCode(ApiModel):
    event_name: str | None
    court: str | None
    games: list[GameSummary]
