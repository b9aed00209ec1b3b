"""Builds what an operator sees of games."""

from uuid import UUID

from sqlalchemy import ColumnElement, case, select
from sqlalchemy.orm import Session

from tallyhoop.accounts.models import User
from tallyhoop.games.access import involves_teams, is_scorable_by
from tallyhoop.games.models import Game, GameStatus
from tallyhoop.games.schemas import (
    GameRecord,
    ManagedGame,
    ManagedGameQuery,
    OpponentFields,
)
from tallyhoop.games.scorer_records import load_scorer_access
from tallyhoop.games.summary import build_game_summary, select_games
from tallyhoop.organizations.access import select_owned_organization_ids
from tallyhoop.pagination import load_page
from tallyhoop.players.service import select_roster
from tallyhoop.plays.roster import get_jersey_sort_key
from tallyhoop.schemas import Page
from tallyhoop.teams.models import Team
from tallyhoop.text import fold_text

_IS_FINAL = Game.status == GameStatus.FINAL
# Live games, then upcoming ones from the soonest, then final ones from the newest.
_AGENDA_ORDER = (
    Game.status != GameStatus.LIVE,
    _IS_FINAL,
    case((~_IS_FINAL, Game.start_at)),
    Game.start_at.desc(),
    Game.court,
    Game.id,
)


def build_game_record(session: Session, *, game: Game) -> GameRecord:
    return GameRecord(
        **dict(build_game_summary(game)),
        **dict(load_scorer_access(session, game_id=game.id)[None]),
        organization_id=game.organization_id,
        rules=game.rules,
        home_opponent=_load_opponent(session, team=game.home_team),
        away_opponent=_load_opponent(session, team=game.away_team),
    )


def list_managed_games(
    session: Session, *, user: User, organization_id: UUID, query: ManagedGameQuery
) -> Page[ManagedGame]:
    """List the games that the organization scheduled or that one of its teams plays in."""
    statement = (
        select_games().where(*_build_filters(organization_id, query)).order_by(*_AGENDA_ORDER)
    )
    page = load_page(session, statement, page=query, build_item=build_game_summary)
    flag_rows = session.execute(
        select(
            Game.id,
            Game.organization_id.in_(select_owned_organization_ids(user)),
            is_scorable_by(user),
        ).where(Game.id.in_([summary.id for summary in page.items]))
    )
    flags_by_id = {
        game_id: {"can_edit": bool(is_owned), "can_score": bool(can_score)}
        for game_id, is_owned, can_score in flag_rows
    }
    items = [
        ManagedGame(**dict(summary), **flags_by_id[summary.id])
        for summary in page.items
        if summary.id in flags_by_id
    ]
    return Page(items=items, next_offset=page.next_offset)


def _build_filters(organization_id: UUID, query: ManagedGameQuery) -> list[ColumnElement[bool]]:
    team_ids = select(Team.id).where(Team.organization_id == organization_id)
    is_own_game = Game.organization_id == organization_id
    filters: list[ColumnElement[bool]] = [is_own_game | involves_teams(team_ids)]
    if query.team_id:
        filters.append(involves_teams([query.team_id]))
    if query.event_id:
        filters.append(Game.event_id == query.event_id)
    if query.team_name:
        has_name = Team.search_name.contains(fold_text(query.team_name), autoescape=True)
        filters.append(Game.home_team.has(has_name) | Game.away_team.has(has_name))
    return filters


def _load_opponent(session: Session, *, team: Team) -> OpponentFields | None:
    if not team.is_opponent:
        return None
    jerseys = {player.jersey for player in session.scalars(select_roster(team)) if player.jersey}
    return OpponentFields(name=team.name, jerseys=sorted(jerseys, key=get_jersey_sort_key))
