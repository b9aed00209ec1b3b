from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tallyhoop.browse.schemas import EventLeader, EventLeaders
from tallyhoop.browse.visible_players import build_visible_player, select_visible_players
from tallyhoop.games.models import Game
from tallyhoop.games.summary import TeamSummary
from tallyhoop.players.models import Player
from tallyhoop.plays.models import PlayerGameTotals

LEADER_COUNT = 5


def load_event_leaders(session: Session, *, event_id: UUID) -> EventLeaders:
    """Rank the visible players by their per-game average over the event's final games."""
    return EventLeaders(
        **{name: _list_leaders(session, event_id, name) for name in EventLeaders.model_fields}
    )


def _list_leaders(session: Session, event_id: UUID, stat_name: str) -> list[EventLeader]:
    averages = (
        select(
            PlayerGameTotals.player_id,
            func.count().label("games_played"),
            func.avg(getattr(PlayerGameTotals, stat_name)).label("average"),
        )
        .join(Game, Game.id == PlayerGameTotals.game_id)
        .where(Game.event_id == event_id)
        .group_by(PlayerGameTotals.player_id)
        .subquery()
    )
    rows = session.execute(
        select_visible_players()
        .add_columns(averages.c.games_played, averages.c.average)
        .join(averages, averages.c.player_id == Player.id)
        .where(averages.c.average > 0)
        .order_by(averages.c.average.desc(), averages.c.games_played.desc(), Player.id)
        .limit(LEADER_COUNT)
    )
    return [
        EventLeader(
            player=build_visible_player(player),
            team=TeamSummary.model_validate(team),
            games_played=games_played,
            average=average,
        )
        for player, team, games_played, average in rows
    ]
