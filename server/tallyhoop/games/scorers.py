"""Assigns scorers, by e-mail address or by code, to a game or to a court of an event."""

from collections.abc import Sequence
from dataclasses import asdict, dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.orm import Session

from tallyhoop.accounts.models import User
from tallyhoop.errors import InvalidInputError
from tallyhoop.events.models import Event
from tallyhoop.games.access import FINAL_GRACE_PERIOD, is_open_to_scorer_codes
from tallyhoop.games.models import (
    Game,
    GameStatus,
    ScorerAssignment,
    ScorerCode,
    ScoringScopeColumns,
)
from tallyhoop.games.schemas import RedeemedScorerCode
from tallyhoop.games.summary import build_game_summary, select_games
from tallyhoop.orm import get_current_time
from tallyhoop.schemas import MAX_PAGE_SIZE


@dataclass(frozen=True)
class ScoringScope:
    """Either `game_id`, or `event_id` with `court`."""

    game_id: UUID | None = None
    event_id: UUID | None = None
    court: str | None = None

    def build_filter(self, model: type[ScoringScopeColumns]) -> ColumnElement[bool]:
        if self.game_id is not None:
            return model.game_id == self.game_id
        return (model.event_id == self.event_id) & (model.court == self.court)


def replace_scorer_emails(session: Session, *, scope: ScoringScope, emails: Sequence[str]) -> None:
    """Scorers who redeemed a code keep their assignments."""
    session.execute(
        delete(ScorerAssignment).where(
            scope.build_filter(ScorerAssignment), ScorerAssignment.scorer_code_id.is_(None)
        )
    )
    session.add_all(ScorerAssignment(email=email, **asdict(scope)) for email in set(emails))


def ensure_scorer_code(session: Session, *, scope: ScoringScope) -> None:
    if session.scalar(select(ScorerCode.id).where(scope.build_filter(ScorerCode))) is None:
        session.add(ScorerCode(**asdict(scope)))


def revoke_scorer_code(session: Session, *, scope: ScoringScope) -> None:
    """Delete the code, and through its foreign key the assignments that it granted."""
    session.execute(delete(ScorerCode).where(scope.build_filter(ScorerCode)))


def is_code_valid() -> ColumnElement[bool]:
    """Filter on `ScorerCode`: one of its games is open, or its event has not ended."""
    open_games = select(Game.id).where(ScorerCode.covers_game(), is_open_to_scorer_codes())
    earliest_end_date = (get_current_time() - FINAL_GRACE_PERIOD).date()
    current_events = select(Event.id).where(
        Event.id == ScorerCode.event_id, Event.end_date >= earliest_end_date
    )
    return open_games.exists() | current_events.exists()


def redeem_scorer_code(session: Session, *, user: User, code: str) -> RedeemedScorerCode:
    row = session.execute(
        select(ScorerCode, is_code_valid()).where(ScorerCode.code == code).with_for_update()
    ).one_or_none()
    if row is None:
        message = "That scorer code isn’t valid. Check it, or ask the organizer for a new one."
        raise InvalidInputError("unknown_code", message, field="code")
    scorer_code, is_valid = row
    if not is_valid:
        message = "That scorer code has expired, because its games are over."
        raise InvalidInputError("expired_code", message, field="code")
    _assign_scorer(session, user=user, scorer_code=scorer_code)

    games = session.scalars(
        select_games()
        .join(ScorerCode, ScorerCode.covers_game())
        .where(ScorerCode.id == scorer_code.id, is_open_to_scorer_codes())
        .order_by(Game.status == GameStatus.FINAL, Game.start_at, Game.id)
        .limit(MAX_PAGE_SIZE)
    )
    return RedeemedScorerCode(
        games=[build_game_summary(game) for game in games],
        event_name=session.scalar(select(Event.name).where(Event.id == scorer_code.event_id)),
        court=scorer_code.court,
    )


def _assign_scorer(session: Session, *, user: User, scorer_code: ScorerCode) -> None:
    existing_assignment = select(ScorerAssignment.id).where(
        ScorerAssignment.scorer_code_id == scorer_code.id, ScorerAssignment.user_id == user.id
    )
    if session.scalar(existing_assignment) is None:
        session.add(
            ScorerAssignment(
                user_id=user.id,
                scorer_code_id=scorer_code.id,
                game_id=scorer_code.game_id,
                event_id=scorer_code.event_id,
                court=scorer_code.court,
            )
        )
