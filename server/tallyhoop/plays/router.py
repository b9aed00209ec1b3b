from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, status
from sqlalchemy.orm import Session

from tallyhoop.accounts.dependencies import CurrentUser, TokenUserId, load_session_user
from tallyhoop.dependencies import AppDatabase, AppRateLimiter, DatabaseSession, Pagination
from tallyhoop.games.dependencies import OwnedGame, ScorableGame
from tallyhoop.games.summary import GameSummary, build_game_summary
from tallyhoop.plays import devices, finalization, scorer_games, upload
from tallyhoop.plays.dependencies import LockedOwnedGame, LockedScorableGame, lock_scorable_game
from tallyhoop.plays.schemas import (
    FinalizePreview,
    FinalizeRequest,
    GameLog,
    GameLogQuery,
    PlayBatch,
    PlayBatchResult,
    Reopening,
    ReopenRequest,
    ScorerGame,
    TakeOver,
)
from tallyhoop.schemas import Page

router = APIRouter(tags=["plays"])


@router.post("/games/{game_id}/plays")
async def upload_plays(
    game_id: UUID, batch: PlayBatch, user_id: TokenUserId, database: AppDatabase
) -> PlayBatchResult:
    # Through dependencies, each step would be a separate hand-over to a thread and back, which
    # viewers would wait for.
    def authorize_and_upload(session: Session) -> PlayBatchResult:
        user = load_session_user(session, user_id)
        game = lock_scorable_game(game_id, user, session)
        return upload.upload_batch(session, game=game, user=user, batch=batch)

    return await database.run_transaction(authorize_and_upload)


@router.get("/games/{game_id}/log")
def get_game_log(
    query: Annotated[GameLogQuery, Query()],
    game: ScorableGame,
    user: CurrentUser,
    session: DatabaseSession,
) -> GameLog:
    return scorer_games.load_game_log(session, game=game, user=user, query=query)


@router.get("/me/games")
def list_scorer_games(
    page: Pagination, user: CurrentUser, session: DatabaseSession
) -> Page[ScorerGame]:
    return scorer_games.list_scorer_games(session, user=user, page=page)


@router.post("/games/{game_id}/take-over", status_code=status.HTTP_204_NO_CONTENT)
def take_over_device(
    take_over: TakeOver, game: LockedScorableGame, user: CurrentUser, session: DatabaseSession
) -> None:
    devices.take_over_device(session, game_id=game.id, user=user, take_over=take_over)


@router.get("/games/{game_id}/finalize")
def get_finalize_preview(game: ScorableGame) -> FinalizePreview:
    return finalization.build_finalize_preview(game)


@router.post("/games/{game_id}/finalize")
def finalize_game(
    body: FinalizeRequest,
    game: LockedScorableGame,
    user: CurrentUser,
    session: DatabaseSession,
    rate_limiter: AppRateLimiter,
) -> GameSummary:
    finalization.finalize_game(
        session,
        game=game,
        user=user,
        reviewed_play_count=body.play_count,
        rate_limiter=rate_limiter,
    )
    return build_game_summary(game)


@router.post("/games/{game_id}/reopen")
def reopen_game(
    game: LockedOwnedGame,
    user: CurrentUser,
    session: DatabaseSession,
    body: ReopenRequest | None = None,
) -> GameSummary:
    finalization.reopen_game(session, game=game, user=user, reason=body.reason if body else "")
    return build_game_summary(game)


@router.get("/games/{game_id}/reopenings")
def list_game_reopenings(
    page: Pagination, game: OwnedGame, session: DatabaseSession
) -> Page[Reopening]:
    return finalization.list_reopenings(session, game_id=game.id, page=page)
