from uuid import UUID

from sqlalchemy import func
from sqlalchemy.orm import Session

from tallyhoop.browse.game_lists import load_game_page, select_games_by_status
from tallyhoop.browse.records import load_team_records
from tallyhoop.browse.schemas import EMPTY_RECORD, TeamPage, TeamPagePlayer
from tallyhoop.browse.stat_summaries import load_player_summaries, load_team_summary
from tallyhoop.browse.visible_players import build_visible_player, select_visible_players
from tallyhoop.errors import NotFoundError
from tallyhoop.games.access import involves_teams
from tallyhoop.games.models import GameStatus
from tallyhoop.games.summary import GameSummary, TeamSummary
from tallyhoop.players.models import Player
from tallyhoop.schemas import Page, PageQuery
from tallyhoop.teams.models import Team
from tallyhoop.teams.schemas import SocialLink

TEAM_GAMES_PAGE = PageQuery(limit=30)


def get_public_team_or_raise(session: Session, *, team_id: UUID) -> Team:
    team = session.get(Team, team_id)
    if team is None or not team.has_page:
        raise NotFoundError("team")
    return team


def load_team_page(session: Session, *, team_id: UUID) -> TeamPage:
    team = get_public_team_or_raise(session, team_id=team_id)
    records = load_team_records(session, game_filter=involves_teams([team.id]))
    return TeamPage(
        **dict(TeamSummary.model_validate(team)),
        program_type=team.program_type,
        social_links=[SocialLink.model_validate(link) for link in team.social_links],
        record=records.get(team.id, EMPTY_RECORD),
        schedule=_list_team_games(session, team, GameStatus.LIVE, GameStatus.SCHEDULED),
        results=_list_team_games(session, team, GameStatus.FINAL),
        roster=_list_roster(session, team),
        stats=load_team_summary(session, team_id=team.id),
    )


def _list_team_games(session: Session, team: Team, *statuses: GameStatus) -> Page[GameSummary]:
    statement = select_games_by_status(*statuses).where(involves_teams([team.id]))
    return load_game_page(session, statement, page=TEAM_GAMES_PAGE)


def _list_roster(session: Session, team: Team) -> list[TeamPagePlayer]:
    """List the visible players by jersey. Name order would hint at a jersey-only player's name."""
    players = session.scalars(
        select_visible_players()
        .where(Player.team_id == team.id)
        .order_by(Player.jersey == "", func.lpad(Player.jersey, 2, "0"), Player.jersey, Player.id)
    ).all()
    summaries = load_player_summaries(session, player_ids=[player.id for player in players])
    return [
        TeamPagePlayer(**dict(build_visible_player(player)), stats=summaries.get(player.id))
        for player in players
    ]
