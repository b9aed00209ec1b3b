"""Selects the games whose public view an edit affects, and tells their viewers."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, Select, delete, select
from sqlalchemy.orm import Session

from tallyhoop.games.access import involves_teams
from tallyhoop.games.models import Game
from tallyhoop.live.service import mark_games_changed


def mark_team_games_changed(session: Session, *, team_ids: Sequence[UUID] | Select[UUID]) -> None:
    mark_games_changed(session, game_ids=select(Game.id).where(involves_teams(team_ids)))


def delete_games(session: Session, *, condition: ColumnElement[bool]) -> None:
    """Delete the matching games with their plays and scorers, and end their streams."""
    mark_games_changed(session, game_ids=select(Game.id).where(condition))
    session.execute(delete(Game).where(condition))
