from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Row
from sqlalchemy.orm import Session, undefer

from tallyhoop.browse.game_lists import select_games_by_status
from tallyhoop.browse.schemas import GameLogRow, PlayerPage, PlayerSeason, SeasonShot
from tallyhoop.browse.stat_summaries import load_career_summary, load_player_summaries
from tallyhoop.browse.visible_players import build_visible_player, select_visible_players
from tallyhoop.errors import NotFoundError
from tallyhoop.games.models import Game, GameStatus
from tallyhoop.games.rules import DEFAULT_RULES
from tallyhoop.games.summary import TeamSummary, build_game_summary
from tallyhoop.live.schemas import Side, StatLine
from tallyhoop.players.models import Player
from tallyhoop.plays.models import PlayerGameTotals
from tallyhoop.schemas import MAX_PAGE_SIZE
from tallyhoop.teams.models import Team


def load_player_page(session: Session, *, player_id: UUID) -> PlayerPage:
    """Raise the same `NotFoundError` for a hidden, a deleted and an unknown player."""
    row = session.execute(select_visible_players().where(Player.id == player_id)).one_or_none()
    if row is None:
        raise NotFoundError("player")
    player, team = row
    seasons = _list_seasons(session, player)
    played_games = _list_played_games(session, player)
    latest_rules = played_games[0][0].rules if played_games else DEFAULT_RULES
    return PlayerPage(
        **dict(build_visible_player(player)),
        team=TeamSummary.model_validate(team),
        seasons=seasons,
        career=load_career_summary(session, player_ids=[season.player_id for season in seasons]),
        game_log=[_build_game_log_row(game, totals) for game, totals in played_games],
        shots=[
            SeasonShot.model_validate(shot) for _, totals in played_games for shot in totals.shots
        ],
        three_point_arc=latest_rules.three_point_arc,
    )


def _list_seasons(session: Session, player: Player) -> list[PlayerSeason]:
    rows = session.execute(
        select_visible_players()
        .where(Player.profile_id == player.profile_id)
        .order_by(Team.season.desc(), Player.created_at.desc())
    ).all()
    summaries = load_player_summaries(session, player_ids=[member.id for member, _ in rows])
    return [
        PlayerSeason(
            player_id=member.id,
            team=TeamSummary.model_validate(team),
            stats=summaries.get(member.id),
        )
        for member, team in rows
    ]


def _list_played_games(session: Session, player: Player) -> Sequence[Row[Game, PlayerGameTotals]]:
    return session.execute(
        select_games_by_status(GameStatus.FINAL)
        .add_columns(PlayerGameTotals)
        .join(PlayerGameTotals, PlayerGameTotals.game_id == Game.id)
        .options(undefer(PlayerGameTotals.shots))
        .where(PlayerGameTotals.player_id == player.id)
        .limit(MAX_PAGE_SIZE)
    ).all()


def _build_game_log_row(game: Game, totals: PlayerGameTotals) -> GameLogRow:
    return GameLogRow(
        game=build_game_summary(game),
        side=Side.HOME if totals.team_id == game.home_team_id else Side.AWAY,
        stats=StatLine.model_validate(totals),
    )
