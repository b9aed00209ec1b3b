"""Everything that a stat sheet shows, with the current name rules applied."""

import hashlib
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy.orm import Session

from tallyhoop.games.summary import TeamSummary
from tallyhoop.live.schemas import FeedRow, GameDocument, Side, StatLine, TeamBoxScore
from tallyhoop.live.view import load_game_view
from tallyhoop.scoring.play_types import FIELD_GOAL_TYPES
from tallyhoop.sheets.models import StatSheet
from tallyhoop.teams.models import TeamLogo


@dataclass(frozen=True, kw_only=True)
class TeamContent:
    team: TeamSummary
    score: int
    logo: bytes | None
    box: TeamBoxScore
    hidden_players_line: StatLine | None
    """Only on the team's own sheet."""
    shots: list[FeedRow]


@dataclass(frozen=True)
class Verification:
    code: str
    url: str


@dataclass(frozen=True, kw_only=True)
class SheetContent:
    game: GameDocument
    game_url: str
    team_id: UUID
    home: TeamContent
    away: TeamContent
    is_correction: bool
    verification: Verification | None

    @property
    def own_team_first(self) -> tuple[TeamContent, TeamContent]:
        is_home = self.team_id == self.home.team.id
        return (self.home, self.away) if is_home else (self.away, self.home)

    @property
    def matchup(self) -> str:
        return f"{self.away.team.name} at {self.home.team.name}"

    def compute_fingerprint(self) -> str:
        return hashlib.sha256(repr(self).encode()).hexdigest()


def load_sheet_content(session: Session, *, sheet: StatSheet, public_url: str) -> SheetContent:
    """`sheet` must not be superseded, because the game's present log is what is derived."""
    view = load_game_view(session, game=sheet.game, full_name_team_id=sheet.team_id)
    game = view.build_document()
    shots = [row for row in view.build_feed().plays if row.type in FIELD_GOAL_TYPES]

    def load_team(side: Side, team: TeamSummary, score: int, box: TeamBoxScore) -> TeamContent:
        logo = session.get(TeamLogo, team.id) if team.logo_url else None
        is_own_team = team.id == sheet.team_id
        return TeamContent(
            team=team,
            score=score,
            logo=logo.content if logo else None,
            box=box,
            hidden_players_line=view.build_hidden_players_line(team.id) if is_own_team else None,
            shots=[shot for shot in shots if shot.side is side],
        )

    code = sheet.verification_code
    return SheetContent(
        game=game,
        game_url=f"{public_url}/g/{game.share_slug}",
        team_id=sheet.team_id,
        home=load_team(Side.HOME, game.home_team, game.home_score, game.home),
        away=load_team(Side.AWAY, game.away_team, game.away_score, game.away),
        is_correction=sheet.is_correction,
        verification=Verification(code, f"{public_url}/v/{code}") if code else None,
    )
