"""The lists of games on Home and on team pages."""

from datetime import timedelta
from functools import cache

from sqlalchemy import ColumnElement, Select, func, select
from sqlalchemy.orm import Session, joinedload

from tallyhoop.browse.schemas import GameListQuery, HomePage
from tallyhoop.events.models import Event
from tallyhoop.games.access import involves_teams
from tallyhoop.games.models import Game, GameStatus
from tallyhoop.games.summary import GameSummary, build_game_summary
from tallyhoop.orm import get_current_time
from tallyhoop.pagination import load_page
from tallyhoop.schemas import Page, PageQuery
from tallyhoop.teams.models import Team

# A live game without activity, or a scheduled game that has not started, is listed this long.
INACTIVITY_TIMEOUT = timedelta(hours=6)
FEATURED_GAME_COUNT = 4
MAX_FEATURED_MARGIN = 6
HOME_LIVE_GAME_COUNT = 50
HOME_OTHER_GAME_COUNT = 6


def is_live_now() -> ColumnElement[bool]:
    """Filter on `Game`: it is live, and its scorer has not abandoned it."""
    cutoff_time = get_current_time() - INACTIVITY_TIMEOUT
    return (Game.status == GameStatus.LIVE) & (Game.last_activity_at > cutoff_time)


@cache
def select_game_summaries() -> Select[Game]:
    """Select games with only those team and event columns that a summary shows.

    Decoding the other columns for every row is a large part of a long list's cost.
    """
    team_columns = (
        *(Team.name, Team.color, Team.age_group, Team.season),
        *(Team.logo_version, Team.is_opponent, Team.deleted_at),
    )
    return select(Game).options(
        joinedload(Game.home_team, innerjoin=True).load_only(*team_columns),
        joinedload(Game.away_team, innerjoin=True).load_only(*team_columns),
        joinedload(Game.event).load_only(Event.name, Event.slug),
    )


def select_games_by_status(*statuses: GameStatus) -> Select[Game]:
    """Select final games latest first, and any others earliest first."""
    start_order = Game.start_at.desc() if GameStatus.FINAL in statuses else Game.start_at.asc()
    return select_game_summaries().where(Game.status.in_(statuses)).order_by(start_order, Game.id)


def load_game_page(
    session: Session, statement: Select[Game], *, page: PageQuery
) -> Page[GameSummary]:
    return load_page(session, statement, page=page, build_item=build_game_summary)


def list_games(session: Session, *, query: GameListQuery) -> Page[GameSummary]:
    """List the games in one status. Only a team's own list keeps its inactive games."""
    if query.team_id is None:
        statement = select_listed_games(query.status)
    else:
        statement = select_games_by_status(query.status).where(involves_teams([query.team_id]))
    return load_game_page(session, statement, page=query)


def load_home_page(session: Session) -> HomePage:
    def list_first_games(status: GameStatus, limit: int) -> Page[GameSummary]:
        return list_games(session, query=GameListQuery(status=status, limit=limit))

    return HomePage(
        featured=_list_featured_games(session),
        live=list_first_games(GameStatus.LIVE, HOME_LIVE_GAME_COUNT),
        upcoming=list_first_games(GameStatus.SCHEDULED, HOME_OTHER_GAME_COUNT),
        finals=list_first_games(GameStatus.FINAL, HOME_OTHER_GAME_COUNT),
    )


def select_listed_games(status: GameStatus) -> Select[Game]:
    statement = select_games_by_status(status)
    if status is GameStatus.LIVE:
        return statement.where(is_live_now())
    if status is GameStatus.SCHEDULED:
        return statement.where(Game.start_at > get_current_time() - INACTIVITY_TIMEOUT)
    return statement


def _list_featured_games(session: Session) -> list[GameSummary]:
    """List close live games, those nearest their end first, and then upcoming event games."""
    margin = func.abs(Game.home_score - Game.away_score)
    close_games = (
        select_listed_games(GameStatus.LIVE)
        .where(margin <= MAX_FEATURED_MARGIN)
        .order_by(None)
        .order_by(Game.periods - Game.clock_period, Game.start_at, Game.id)
    )
    event_games = select_listed_games(GameStatus.SCHEDULED).where(Game.event_id.is_not(None))
    games = [
        *session.scalars(close_games.limit(FEATURED_GAME_COUNT)),
        *session.scalars(event_games.limit(FEATURED_GAME_COUNT)),
    ]
    return [build_game_summary(game) for game in games[:FEATURED_GAME_COUNT]]
