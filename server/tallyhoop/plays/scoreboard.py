"""The columns of a game that follow its log and clock."""

from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy.orm import Session

from tallyhoop.errors import ConflictError
from tallyhoop.games.models import Game, GameStatus
from tallyhoop.live.service import publish_document
from tallyhoop.live.view import GameView
from tallyhoop.orm import get_current_time
from tallyhoop.plays.log import build_scoring_rules, load_log
from tallyhoop.plays.roster import Roster, load_roster
from tallyhoop.plays.schemas import ClockUpdate, Tracking
from tallyhoop.scoring.game_state import find_ended_period
from tallyhoop.scoring.log import LogEntry


@dataclass
class LockedGame:
    """A game whose row this transaction has locked, with its whole log and both rosters."""

    game: Game
    log: list[LogEntry]
    roster: Roster


def load_locked_game(session: Session, *, game: Game) -> LockedGame:
    return LockedGame(
        game, load_log(session, game_id=game.id), load_roster(session, game_id=game.id)
    )


def require_not_final(game: Game) -> None:
    if game.status == GameStatus.FINAL:
        message = "This game is final. An operator must reopen it before it can change."
        raise ConflictError("game_final", message)


def apply_clock(game: Game, clock: ClockUpdate) -> bool:
    """Return False, and change nothing, when the game already has a later write."""
    # Without the cap, a device with a fast clock would block every other device's writes.
    device_ts = min(clock.device_ts, get_current_time())
    if game.clock_device_ts is not None and device_ts <= game.clock_device_ts:
        return False
    game.clock_period = clock.period
    game.clock_sec = clock.clock_sec
    game.clock_is_running = clock.is_running
    game.clock_device_ts = device_ts
    return True


def apply_tracking(game: Game, tracking: Tracking) -> bool:
    """Return whether the choice differs from the game's."""
    if tracking == Tracking.model_validate(game):
        return False
    game.tracks_clock = tracking.tracks_clock
    game.tracks_substitutions = tracking.tracks_substitutions
    game.feed_version += 1
    return True


def publish_change(
    session: Session, *, game: Game, plays: Sequence[LogEntry], roster: Roster
) -> None:
    """Bring the game's cached columns up to date with the resolved `plays`, and publish it."""
    home_team_id = str(game.home_team_id)
    scores = [play for play in plays if play.points]
    game.home_score = sum(play.points for play in scores if play.team_id == home_team_id)
    game.away_score = sum(play.points for play in scores if play.team_id != home_team_id)
    _update_period(game, plays)
    game.last_activity_at = get_current_time()
    game.game_version += 1
    document = GameView(game, plays=plays, roster=roster).build_document()
    publish_document(session, document=document)


def _update_period(game: Game, plays: Sequence[LogEntry]) -> None:
    ended_period = find_ended_period(plays)
    if ended_period is not None and not _has_next_period_started(game, ended_period):
        game.current_period = ended_period
        game.is_period_break = game.status == GameStatus.LIVE
        return
    game.is_period_break = False
    if game.clock_device_ts is not None:
        game.current_period = game.clock_period
    else:
        game.current_period = max((play.period for play in plays), default=1)


def _has_next_period_started(game: Game, ended_period: int) -> bool:
    if game.clock_period <= ended_period or not game.tracks_clock:
        return False
    period_seconds = build_scoring_rules(game).get_period_seconds(game.clock_period)
    return game.clock_is_running or game.clock_sec < period_seconds
