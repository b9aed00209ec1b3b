"""Results that an operator enters without a play log: a forfeit, or a score alone."""

from sqlalchemy.orm import Session

from tallyhoop.alerts.triggers import record_final_alert
from tallyhoop.errors import ConflictError, InvalidInputError
from tallyhoop.games.models import Game, GameStatus, ResultType
from tallyhoop.games.schemas import GameResult
from tallyhoop.games.service import lock_game_for_change
from tallyhoop.orm import get_current_time


def enter_result(session: Session, *, game: Game, result: GameResult) -> None:
    """Make the game final, or correct a result that was entered earlier."""
    lock_game_for_change(session, game=game)
    if game.has_plays:
        message = "This game has recorded plays, so its score comes from them."
        raise ConflictError("game_has_plays", message)
    if result.result_type is ResultType.FORFEIT and result.home_score == result.away_score:
        raise InvalidInputError("tied_forfeit", "A forfeit needs a winner.", field="homeScore")
    game.status = GameStatus.FINAL
    game.result_type = result.result_type
    game.home_score = result.home_score
    game.away_score = result.away_score
    game.finalized_at = game.finalized_at or get_current_time()
    record_final_alert(session, game=game, plays=[])
