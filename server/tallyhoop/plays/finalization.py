"""Finalizing a game and reopening it."""

from uuid import UUID

from limits import RateLimitItemPerHour
from sqlalchemy import select
from sqlalchemy.orm import Session

from tallyhoop.accounts.models import User
from tallyhoop.alerts.triggers import record_final_alert
from tallyhoop.errors import ConflictError
from tallyhoop.games.models import Game, GameStatus, ResultType
from tallyhoop.orm import get_current_time
from tallyhoop.pagination import load_page
from tallyhoop.plays.models import GameReopening
from tallyhoop.plays.schemas import FinalizePreview, Reopening, SheetRecipients
from tallyhoop.plays.scoreboard import load_locked_game, publish_change
from tallyhoop.plays.totals import delete_totals, save_totals
from tallyhoop.rate_limits import RateLimiter
from tallyhoop.schemas import Page, PageQuery
from tallyhoop.scoring.log import resolve_log
from tallyhoop.sheets.issuing import issue_stat_sheets, supersede_stat_sheets

# Finalizing sends mail to addresses that the operator typed.
FINALIZE_LIMIT = RateLimitItemPerHour(120)


def build_finalize_preview(game: Game) -> FinalizePreview:
    return FinalizePreview(
        recipients=[
            SheetRecipients(team_id=team.id, team_name=team.name, emails=team.coach_emails)
            for team in (game.home_team, game.away_team)
        ]
    )


def finalize_game(
    session: Session, *, game: Game, user: User, reviewed_play_count: int, rate_limiter: RateLimiter
) -> None:
    """Lock the result. Repeating it succeeds and changes nothing."""
    if game.status == GameStatus.SCHEDULED:
        raise ConflictError("game_not_live", "This game has not started yet.")
    locked = load_locked_game(session, game=game)
    if len(locked.log) != reviewed_play_count:
        message = "More plays have arrived. Check the score again before you finalize."
        raise ConflictError("play_count_changed", message, field="playCount")
    if game.status == GameStatus.FINAL:
        return
    rate_limiter.count_attempt(FINALIZE_LIMIT, action="finalize", subject=user.id)
    plays = resolve_log(locked.log)
    game.status = GameStatus.FINAL
    game.finalized_at = get_current_time()
    game.clock_is_running = False
    save_totals(session, game=game, plays=plays)
    publish_change(session, game=game, plays=plays, roster=locked.roster)
    record_final_alert(session, game=game, plays=plays)
    issue_stat_sheets(session, game=game, user_id=user.id)


def reopen_game(session: Session, *, game: Game, user: User, reason: str) -> None:
    """Return a final game to live, or to scheduled if its result was entered without plays."""
    if game.status != GameStatus.FINAL:
        raise ConflictError("game_not_final", "This game is already open.")
    session.add(
        GameReopening(
            game_id=game.id,
            user_id=user.id,
            reason=reason,
            home_score=game.home_score,
            away_score=game.away_score,
        )
    )
    delete_totals(session, game_id=game.id)
    supersede_stat_sheets(session, game=game)
    locked = load_locked_game(session, game=game)
    game.status = GameStatus.LIVE if locked.log else GameStatus.SCHEDULED
    game.result_type = ResultType.PLAYS
    game.finalized_at = None
    publish_change(session, game=game, plays=resolve_log(locked.log), roster=locked.roster)


def list_reopenings(session: Session, *, game_id: UUID, page: PageQuery) -> Page[Reopening]:
    statement = (
        select(GameReopening)
        .where(GameReopening.game_id == game_id)
        .order_by(GameReopening.created_at.desc(), GameReopening.id)
    )
    return load_page(session, statement, page=page, build_item=Reopening.model_validate)
