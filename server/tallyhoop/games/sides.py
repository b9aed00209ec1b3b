"""Resolves the two sides of a game's request body to teams that the operator may schedule."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tallyhoop.errors import ForbiddenError, InvalidInputError
from tallyhoop.games.changes import mark_team_games_changed
from tallyhoop.games.schemas import GameFields, OpponentFields
from tallyhoop.teams.access import is_schedulable_by
from tallyhoop.teams.models import Team, TeamGrant
from tallyhoop.teams.opponents import (
    add_missing_jerseys,
    get_or_create_opponent,
    remove_unlisted_jerseys,
)
from tallyhoop.text import fold_text


@dataclass(frozen=True)
class SideResolver:
    session: Session
    organization_id: UUID
    # The teams of the game being edited. They may stay even if they are no longer schedulable.
    current_teams: tuple[Team, ...] = ()

    def resolve_teams(self, fields: GameFields) -> tuple[Team, Team]:
        """Return the home team and the away team."""
        home_team = self._resolve_team(
            fields.home_team_id, fields.home_opponent, event_id=fields.event_id, side="home"
        )
        away_team = self._resolve_team(
            fields.away_team_id, fields.away_opponent, event_id=fields.event_id, side="away"
        )
        are_both_opponents = home_team.is_opponent and away_team.is_opponent
        if home_team is away_team or (
            are_both_opponents and home_team.search_name == away_team.search_name
        ):
            raise InvalidInputError("same_team", "Choose two different teams.", field="awayTeamId")
        return home_team, away_team

    def _resolve_team(
        self,
        team_id: UUID | None,
        opponent: OpponentFields | None,
        *,
        event_id: UUID | None,
        side: str,
    ) -> Team:
        if team_id and not opponent:
            return self._load_team(team_id, field=f"{side}TeamId")
        if opponent and not team_id:
            return self._save_opponent(opponent, event_id=event_id)
        message = f"Choose the {side} team, or type an opponent’s name."
        raise InvalidInputError("invalid_side", message, field=f"{side}TeamId")

    def _load_team(self, team_id: UUID, *, field: str) -> Team:
        for team in self.current_teams:
            if team.id == team_id:
                return team
        # A concurrent revocation waits for this lock, and then finds the new game.
        self.session.get(TeamGrant, (team_id, self.organization_id), with_for_update={"read": True})
        schedulable_team = self.session.scalar(
            select(Team).where(Team.id == team_id, is_schedulable_by(self.organization_id))
        )
        if schedulable_team is None:
            message = "To schedule another club’s team, ask its owner for the team’s invite code."
            raise ForbiddenError("team_not_granted", message, field=field)
        return schedulable_team

    def _save_opponent(self, fields: OpponentFields, *, event_id: UUID | None) -> Team:
        opponent = self._find_current_opponent(fields.name)
        if opponent is None:
            opponent = get_or_create_opponent(
                self.session,
                organization_id=self.organization_id,
                event_id=event_id,
                name=fields.name,
            )
        else:
            opponent.name = fields.name
            remove_unlisted_jerseys(self.session, opponent=opponent, jerseys=fields.jerseys)
            mark_team_games_changed(self.session, team_ids=[opponent.id])
        add_missing_jerseys(self.session, opponent=opponent, jerseys=fields.jerseys)
        return opponent

    def _find_current_opponent(self, name: str) -> Team | None:
        for team in self.current_teams:
            if team.is_opponent and team.search_name == fold_text(name):
                return team
        return None
