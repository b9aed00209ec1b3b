from uuid import UUID

from fastapi import APIRouter, Response

from tallyhoop.browse.event_page import get_public_event_or_raise
from tallyhoop.browse.team_page import get_public_team_or_raise
from tallyhoop.dependencies import AppSettings, DatabaseSession
from tallyhoop.downloads import build_download_response, describe_media_type
from tallyhoop.exports.calendars import build_calendar
from tallyhoop.exports.dependencies import ExportableGame
from tallyhoop.exports.game_csv import build_game_csv
from tallyhoop.exports.maxpreps import build_maxpreps_file
from tallyhoop.exports.season_csv import build_season_csv
from tallyhoop.games.access import involves_teams
from tallyhoop.games.models import Game
from tallyhoop.teams.dependencies import StaffedTeam

router = APIRouter(tags=["exports"], default_response_class=Response)

_CSV = "text/csv"
_TEXT = "text/plain"
_CALENDAR = "text/calendar"


@router.get("/teams/{team_id}/exports/season.csv", responses=describe_media_type(_CSV))
def export_season_csv(team: StaffedTeam, session: DatabaseSession) -> Response:
    content = build_season_csv(session, team=team)
    title = f"{team.name} {team.season}"
    return build_download_response(content, media_type=_CSV, title=title, extension="csv")


@router.get("/teams/{team_id}/exports/games/{game_id}.csv", responses=describe_media_type(_CSV))
def export_game_csv(team: StaffedTeam, game: ExportableGame, session: DatabaseSession) -> Response:
    content = build_game_csv(session, game=game, team=team)
    title = f"{game.away_team.name} at {game.home_team.name}"
    return build_download_response(content, media_type=_CSV, title=title, extension="csv")


@router.get(
    "/teams/{team_id}/exports/games/{game_id}/maxpreps.txt", responses=describe_media_type(_TEXT)
)
def export_maxpreps_file(
    team: StaffedTeam, game: ExportableGame, session: DatabaseSession
) -> Response:
    content = build_maxpreps_file(session, game=game, team=team)
    title = f"{team.name} MaxPreps"
    return build_download_response(content, media_type=_TEXT, title=title, extension="txt")


@router.get("/teams/{team_id}/calendar.ics", responses=describe_media_type(_CALENDAR))
def get_team_calendar(team_id: UUID, session: DatabaseSession, settings: AppSettings) -> Response:
    team = get_public_team_or_raise(session, team_id=team_id)
    content = build_calendar(
        session,
        name=team.name,
        game_filter=involves_teams([team.id]),
        public_url=settings.public_url,
    )
    return Response(content, media_type=_CALENDAR)


@router.get("/events/{slug}/calendar.ics", responses=describe_media_type(_CALENDAR))
def get_event_calendar(slug: str, session: DatabaseSession, settings: AppSettings) -> Response:
    event = get_public_event_or_raise(session, slug=slug)
    content = build_calendar(
        session,
        name=event.name,
        game_filter=Game.event_id == event.id,
        public_url=settings.public_url,
    )
    return Response(content, media_type=_CALENDAR)
