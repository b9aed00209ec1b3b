from datetime import date
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from tallyhoop.browse import game_lists
from tallyhoop.browse.event_page import load_event_page
from tallyhoop.browse.player_page import load_player_page
from tallyhoop.browse.schemas import (
    EventPage,
    GameListQuery,
    HomePage,
    PlayerPage,
    SearchResults,
    TeamPage,
)
from tallyhoop.browse.search import search_names
from tallyhoop.browse.team_page import load_team_page
from tallyhoop.dependencies import DatabaseSession
from tallyhoop.games.summary import GameSummary
from tallyhoop.schemas import Name, NameOrEmpty, Page

router = APIRouter(tags=["browse"])


@router.get("/home")
def get_home_page(session: DatabaseSession) -> HomePage:
    return game_lists.load_home_page(session)


@router.get("/games")
def list_games(
    query: Annotated[GameListQuery, Query()], session: DatabaseSession
) -> Page[GameSummary]:
    return game_lists.list_games(session, query=query)


@router.get("/search")
def search_teams_and_events(query: NameOrEmpty, session: DatabaseSession) -> SearchResults:
    return search_names(session, text=query)


@router.get("/events/{slug}")
def get_event_page(slug: Name, session: DatabaseSession, day: date | None = None) -> EventPage:
    return load_event_page(session, slug=slug, day=day)


@router.get("/teams/{team_id}")
def get_team_page(team_id: UUID, session: DatabaseSession) -> TeamPage:
    return load_team_page(session, team_id=team_id)


@router.get("/players/{player_id}")
def get_player_page(player_id: UUID, session: DatabaseSession) -> PlayerPage:
    return load_player_page(session, player_id=player_id)
