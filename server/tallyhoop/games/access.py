from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from tallyhoop.accounts.models import User
from tallyhoop.errors import ForbiddenError, NotFoundError
from tallyhoop.games.models import Game, ScorerAssignment
from tallyhoop.games.summary import select_games
from tallyhoop.organizations.access import require_operator, select_owned_organization_ids


def is_covered_by_assignment() -> ColumnElement[bool]:
    """Join condition between `Game` and `ScorerAssignment`."""
    return (ScorerAssignment.game_id == Game.id) | (
        (ScorerAssignment.event_id == Game.event_id) & (ScorerAssignment.court == Game.court)
    )


def is_scorable_by(user: User) -> ColumnElement[bool]:
    """Filter on `Game`: the user operates its organization or is assigned to it."""
    assignments = select(ScorerAssignment.id).where(
        ScorerAssignment.is_held_by(user), is_covered_by_assignment()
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


def get_public_game_or_raise(session: Session, *, slug_or_id: str) -> Game:
    game = session.scalar(select_games().where(has_slug_or_id(slug_or_id)))
    if game is None:
        raise NotFoundError("game")
    return game


def get_owned_game_or_raise(session: Session, *, user: User, game_id: UUID) -> Game:
    game = get_game_or_raise(session, game_id=game_id)
    require_operator(session, user=user, organization_id=game.organization_id)
    return game


def get_scorable_game_or_raise(session: Session, *, user: User, game_id: UUID) -> Game:
    statement = select_games().add_columns(is_scorable_by(user)).where(Game.id == game_id)
    row = session.execute(statement).one_or_none()
    if row is None:
        raise NotFoundError("game")
    game: Game = row[0]
    if not row[1]:
        raise ForbiddenError("not_scorer", "You are not assigned to score this game.")
    return game
