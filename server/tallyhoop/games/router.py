from typing import Annotated

from fastapi import APIRouter, Query
from limits import RateLimitItemPerHour

from tallyhoop.accounts.dependencies import CurrentUser
from tallyhoop.dependencies import AppRateLimiter, DatabaseSession
from tallyhoop.games import records, results, scorers, service
from tallyhoop.games.dependencies import OwnedGame
from tallyhoop.games.records import build_game_record
from tallyhoop.games.schemas import (
    GameCreate,
    GameFields,
    GameRecord,
    GameResult,
    ManagedGame,
    ManagedGameQuery,
    RedeemedScorerCode,
    ScorerCodeRedemption,
)
from tallyhoop.games.scorers import ScoringScope
from tallyhoop.organizations.access import require_operator
from tallyhoop.organizations.dependencies import OwnedOrganization
from tallyhoop.schemas import Page

SCORER_CODE_LIMIT = RateLimitItemPerHour(20)

router = APIRouter(tags=["games"])


@router.post("/games", status_code=201)
def create_game(fields: GameCreate, user: CurrentUser, session: DatabaseSession) -> GameRecord:
    require_operator(session, user=user, organization_id=fields.organization_id)
    game = service.create_game(session, organization_id=fields.organization_id, fields=fields)
    if fields.has_scorer_code:
        scorers.ensure_scorer_code(session, scope=ScoringScope(game_id=game.id))
    return build_game_record(session, game=game)


@router.get("/manage/organizations/{organization_id}/games")
def list_managed_games(
    organization: OwnedOrganization,
    query: Annotated[ManagedGameQuery, Query()],
    user: CurrentUser,
    session: DatabaseSession,
) -> Page[ManagedGame]:
    return records.list_managed_games(
        session, user=user, organization_id=organization.id, query=query
    )


@router.get("/manage/games/{game_id}")
def get_game_record(game: OwnedGame, session: DatabaseSession) -> GameRecord:
    return build_game_record(session, game=game)


@router.put("/games/{game_id}")
def update_game(game: OwnedGame, fields: GameFields, session: DatabaseSession) -> GameRecord:
    service.update_game(session, game=game, fields=fields)
    return build_game_record(session, game=game)


@router.delete("/games/{game_id}", status_code=204)
def delete_game(game: OwnedGame, session: DatabaseSession) -> None:
    service.delete_game(session, game=game)


@router.put("/games/{game_id}/result")
def enter_result(game: OwnedGame, result: GameResult, session: DatabaseSession) -> GameRecord:
    results.enter_result(session, game=game, result=result)
    return build_game_record(session, game=game)


@router.post("/games/{game_id}/scorer-code")
def create_game_scorer_code(game: OwnedGame, session: DatabaseSession) -> GameRecord:
    """Create the game's scorer code, unless it already has one."""
    scorers.ensure_scorer_code(session, scope=ScoringScope(game_id=game.id))
    return build_game_record(session, game=game)


@router.delete("/games/{game_id}/scorer-code", status_code=204)
def revoke_game_scorer_code(game: OwnedGame, session: DatabaseSession) -> None:
    scorers.revoke_scorer_code(session, scope=ScoringScope(game_id=game.id))


@router.post("/me/scorer-codes", status_code=201)
def redeem_scorer_code(
    body: ScorerCodeRedemption,
    user: CurrentUser,
    session: DatabaseSession,
    rate_limiter: AppRateLimiter,
) -> RedeemedScorerCode:
    rate_limiter.count_attempt(SCORER_CODE_LIMIT, action="scorer_code", subject=user.id)
    return scorers.redeem_scorer_code(session, user=user, code=body.code)
