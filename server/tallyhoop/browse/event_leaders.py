from uuid import UUID

from sqlalchemy import RowMapping, func, select
from sqlalchemy.orm import Session

from tallyhoop.browse.schemas import EventLeader, EventLeaders
from tallyhoop.browse.visible_players import build_visible_player, select_visible_players
from tallyhoop.games.models import Game
from tallyhoop.games.summary import TeamSummary
from tallyhoop.players.models import Player
from tallyhoop.plays.models import PlayerGameTotals

LEADER_COUNT = 5
STAT_NAMES = list(EventLeaders.model_fields)


def load_event_leaders(session: Session, *, event_id: UUID) -> EventLeaders:
    """Rank the visible players by their per-game average over the event's final games."""
    averages = _list_visible_averages(session, event_id)
    rankings = {name: _rank_averages(averages, name) for name in STAT_NAMES}
    leader_ids = {row["player_id"] for ranking in rankings.values() for row in ranking}
    members = session.execute(select_visible_players().where(Player.id.in_(leader_ids)))
    members_by_id = {player.id: (player, team) for player, team in members}

    def build_leader(row: RowMapping, stat_name: str) -> EventLeader:
        player, team = members_by_id[row["player_id"]]
        return EventLeader(
            player=build_visible_player(player),
            team=TeamSummary.model_validate(team),
            games_played=row["games_played"],
            average=row[stat_name],
        )

    # A player can opt out between two queries, and is then absent from `members_by_id`.
    return EventLeaders(
        **{
            name: [build_leader(row, name) for row in ranking if row["player_id"] in members_by_id]
            for name, ranking in rankings.items()
        }
    )


def _list_visible_averages(session: Session, event_id: UUID) -> list[RowMapping]:
    averages = session.execute(
        select(
            PlayerGameTotals.player_id,
            PlayerGameTotals.team_id,
            func.count().label("games_played"),
            *(func.avg(getattr(PlayerGameTotals, name)).label(name) for name in STAT_NAMES),
        )
        .join(Game, Game.id == PlayerGameTotals.game_id)
        .where(Game.event_id == event_id)
        .group_by(PlayerGameTotals.player_id, PlayerGameTotals.team_id)
    )
    averages_by_id = {row["player_id"]: row for row in averages.mappings()}
    # Given a join or a long list of player ids, PostgreSQL scans the whole table of players.
    team_ids = {row["team_id"] for row in averages_by_id.values()}
    visible_ids = session.scalars(
        select_visible_players().with_only_columns(Player.id).where(Player.team_id.in_(team_ids))
    )
    return [averages_by_id[player_id] for player_id in visible_ids if player_id in averages_by_id]


def _rank_averages(averages: list[RowMapping], stat_name: str) -> list[RowMapping]:
    ranking = sorted(
        (row for row in averages if row[stat_name] > 0),
        key=lambda row: (-row[stat_name], -row["games_played"], row["player_id"]),
    )
    return ranking[:LEADER_COUNT]
