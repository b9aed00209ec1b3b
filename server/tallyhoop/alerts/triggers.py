"""The alert rules. Scoring calls these in the transaction that locks and updates the game.

They run no query unless a rule matches or is about to, and they never look at followers.
"""

from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from tallyhoop.alerts.models import AlertKind, GameAlert
from tallyhoop.games.models import Game, GameStatus
from tallyhoop.jobs.models import JobKind
from tallyhoop.jobs.service import schedule_job
from tallyhoop.orm import get_current_time
from tallyhoop.scoring.log import LogEntry
from tallyhoop.scoring.play_types import MADE_FIELD_GOAL_TYPES, PlayType

CLOSE_FINISH_SECONDS = 120
CLOSE_FINISH_MARGIN = 5
BUZZER_SECONDS = 1
# An older play or clock comes from a backlog, whose next batch may hold the end of the game.
MAX_CLOSE_FINISH_AGE = timedelta(minutes=1)


def record_play_alerts(
    session: Session, *, game: Game, plays: Sequence[LogEntry], is_tip_off: bool
) -> None:
    """Call after the game's scores are updated. `plays` is the resolved log."""
    if is_tip_off:
        _record_alert(session, game, AlertKind.TIPOFF)
    if not plays or plays[-1].type == PlayType.PERIOD_END:
        return
    play = plays[-1]
    if _is_close_finish(game, period=play.period, clock_sec=play.clock_sec, at=play.device_ts):
        _record_alert(session, game, AlertKind.CLOSE, period=play.period, clock_sec=play.clock_sec)


def record_clock_alerts(session: Session, *, game: Game) -> None:
    """Call after the game's clock is updated."""
    start_time = _get_close_finish_start(game)
    now = get_current_time()
    if start_time is not None and start_time > now:
        delay = start_time - now
        schedule_job(session, kind=JobKind.CHECK_CLOSE_FINISH, subject_id=game.id, delay=delay)
    else:
        record_close_finish_by_clock(session, game=game)


def record_close_finish_by_clock(session: Session, *, game: Game) -> None:
    start_time = _get_close_finish_start(game)
    if start_time is None or start_time > get_current_time():
        return
    period, clock_sec = game.clock_period, min(game.clock_sec, CLOSE_FINISH_SECONDS)
    if _is_close_finish(game, period=period, clock_sec=clock_sec, at=start_time):
        _record_alert(session, game, AlertKind.CLOSE, period=period, clock_sec=clock_sec)


def record_final_alert(session: Session, *, game: Game, plays: Sequence[LogEntry]) -> None:
    """`plays` is the resolved log, and is empty for a result that an operator entered."""
    is_buzzer = game.tracks_clock and any(
        play.type in MADE_FIELD_GOAL_TYPES
        and play.period == game.periods
        and play.clock_sec <= BUZZER_SECONDS
        for play in plays
    )
    period = max((play.period for play in plays), default=None)
    _record_alert(session, game, AlertKind.FINAL, period=period, is_buzzer=is_buzzer)


def _get_close_finish_start(game: Game) -> datetime | None:
    """Return when the clock, as last written, is first within `CLOSE_FINISH_SECONDS` of the end."""
    if game.clock_device_ts is None or game.clock_period < game.periods:
        return None
    excess_seconds = max(0, game.clock_sec - CLOSE_FINISH_SECONDS)
    if excess_seconds and not game.clock_is_running:
        return None
    return game.clock_device_ts + timedelta(seconds=excess_seconds)


def _is_close_finish(game: Game, *, period: int, clock_sec: int, at: datetime) -> bool:
    return (
        game.status is GameStatus.LIVE
        and game.tracks_clock
        and not game.is_period_break
        and period >= game.periods
        and 0 < clock_sec <= CLOSE_FINISH_SECONDS
        and abs(game.home_score - game.away_score) <= CLOSE_FINISH_MARGIN
        and get_current_time() - at <= MAX_CLOSE_FINISH_AGE
    )


def _record_alert(
    session: Session,
    game: Game,
    kind: AlertKind,
    *,
    period: int | None = None,
    clock_sec: int | None = None,
    is_buzzer: bool = False,
) -> None:
    """Store the alert and its job, unless the game already has an alert of `kind`."""
    # ON CONFLICT would wait for a worker that is delivering the stored alert.
    if session.scalar(select(exists().where(GameAlert.game_id == game.id, GameAlert.kind == kind))):
        return
    session.add(
        GameAlert(
            game_id=game.id,
            kind=kind,
            is_buzzer=is_buzzer,
            home_score=game.home_score,
            away_score=game.away_score,
            period=period,
            clock_sec=clock_sec,
        )
    )
    schedule_job(session, kind=JobKind.DELIVER_GAME_ALERTS, subject_id=game.id)
