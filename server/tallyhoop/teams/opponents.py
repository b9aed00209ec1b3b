"""Opponents: teams that an operator typed by name, with jersey numbers and no player names."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from tallyhoop.games.models import Game, GamePlayer
from tallyhoop.organizations.models import Organization
from tallyhoop.orm import get_current_time
from tallyhoop.players.models import Player, PlayerProfile
from tallyhoop.players.service import load_locked_roster, require_roster_capacity
from tallyhoop.teams.models import Team
from tallyhoop.teams.service import build_default_team
from tallyhoop.text import fold_text


def get_or_create_opponent(
    session: Session, *, organization_id: UUID | None, event_id: UUID | None, name: str
) -> Team:
    """Within an event, one name is one team, so that its results add up in the standings."""
    if event_id is not None:
        is_in_game = (Game.home_team_id == Team.id) | (Game.away_team_id == Team.id)
        opponent = session.scalar(
            select(Team)
            .join(Game, is_in_game)
            .where(Game.event_id == event_id, Team.is_opponent, Team.deleted_at.is_(None))
            .where(Team.search_name == fold_text(name))
            .limit(1)
        )
        if opponent is not None:
            return opponent
    opponent = build_default_team(session.get_one(Organization, organization_id), name=name)
    opponent.is_opponent = True
    session.add(opponent)
    session.flush()
    return opponent


def add_missing_jerseys(session: Session, *, opponent: Team, jerseys: Sequence[str]) -> None:
    if not jerseys:
        return
    roster = load_locked_roster(session, team=opponent)
    missing_jerseys = set(jerseys) - {player.jersey for player in roster}
    require_roster_capacity(len(roster) + len(missing_jerseys))
    session.add_all(
        Player(team_id=opponent.id, jersey=jersey, profile=PlayerProfile())
        for jersey in missing_jerseys
    )


def remove_unlisted_jerseys(session: Session, *, opponent: Team, jerseys: Sequence[str]) -> None:
    """Remove the players outside `jerseys`, except those who have appeared in a game."""
    session.execute(
        update(Player)
        .where(Player.team_id == opponent.id, Player.deleted_at.is_(None))
        .where(Player.jersey.not_in(jerseys))
        .where(~select(GamePlayer).where(GamePlayer.player_id == Player.id).exists())
        .values(deleted_at=get_current_time())
    )
