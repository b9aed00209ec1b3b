from collections.abc import Sequence
from datetime import datetime, timedelta
from functools import lru_cache
from uuid import UUID

from sqlalchemy import ColumnElement, Select, bindparam, select
from sqlalchemy.orm import Session

from tallyhoop.accounts.models import User
from tallyhoop.errors import ForbiddenError, NotFoundError
from tallyhoop.games.models import Game, GameStatus, ScorerAssignment
from tallyhoop.games.summary import select_games
from tallyhoop.organizations.access import require_operator, select_owned_organization_ids
from tallyhoop.orm import get_current_time

FINAL_GRACE_PERIOD = timedelta(days=1)
# A game that was scored offline stays "scheduled" until its plays are uploaded.
UNPLAYED_GRACE_PERIOD = timedelta(days=7)


def involves_teams(team_ids: Sequence[UUID] | Select[UUID]) -> ColumnElement[bool]:
    """Filter on `Game`."""
    return Game.home_team_id.in_(team_ids) | Game.away_team_id.in_(team_ids)


def is_open_to_scorer_codes() -> ColumnElement[bool]:
    """Filter on `Game`: a scorer code, and the assignments that it granted, still apply."""
    return (
        (Game.status == GameStatus.LIVE)
        | (
            (Game.status == GameStatus.SCHEDULED)
            & (Game.start_at > _bind_time_ago(UNPLAYED_GRACE_PERIOD))
        )
        | (Game.finalized_at > _bind_time_ago(FINAL_GRACE_PERIOD))
    )


def is_scorable_by(user: User) -> ColumnElement[bool]:
    """Filter on `Game`: the user operates its organization or is assigned to it."""
    assignments = select(ScorerAssignment.id).where(
        ScorerAssignment.is_held_by(user),
        ScorerAssignment.covers_game(),
        ScorerAssignment.scorer_code_id.is_(None) | is_open_to_scorer_codes(),
    )
    return Game.organization_id.in_(select_owned_organization_ids(user)) | assignments.exists()


def get_game_or_raise(session: Session, *, game_id: UUID) -> Game:
    game = session.scalar(select_games().where(Game.id == game_id))
    if game is None:
        raise NotFoundError("game")
    return game


def has_slug_or_id(slug_or_id: str) -> ColumnElement[bool]:
    """Filter on `Game`."""
    try:
        return Game.id == UUID(slug_or_id)
    except ValueError:
        return Game.share_slug == slug_or_id


def get_owned_game_or_raise(session: Session, *, user: User, game_id: UUID) -> Game:
    game = get_game_or_raise(session, game_id=game_id)
    require_operator(session, user=user, organization_id=game.organization_id)
    return game


def get_scorable_game_or_raise(session: Session, *, user: User, game_id: UUID) -> Game:
    statement = _select_game_with_access(user.id, user.email)
    row = session.execute(statement, {"game_id": game_id}).one_or_none()
    if row is None:
        raise NotFoundError("game")
    game: Game = row[0]
    if not row[1]:
        raise ForbiddenError("not_scorer", "You are not assigned to score this game.")
    return game


@lru_cache(maxsize=1024)
def _select_game_with_access(user_id: UUID, email: str | None) -> Select[Game, bool]:
    """Cached because every upload runs it, and building it takes longer than running it."""
    is_scorable = is_scorable_by(User(id=user_id, email=email))
    return select_games().add_columns(is_scorable).where(Game.id == bindparam("game_id"))


def _bind_time_ago(duration: timedelta) -> ColumnElement[datetime]:
    """The time is read at each execution, so a statement that uses it can be cached."""
    return bindparam(
        None, callable_=lambda: get_current_time() - duration, type_=Game.start_at.type
    )
