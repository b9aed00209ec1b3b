"""The totals of a final game, which season and career statistics add up."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import asdict
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.orm import Session

from tallyhoop.games.models import Game
from tallyhoop.plays.log import build_scoring_rules
from tallyhoop.plays.models import PlayerGameTotals, StoredShot, TeamGameTotals
from tallyhoop.scoring.box_score import derive_team_box
from tallyhoop.scoring.log import LogEntry
from tallyhoop.scoring.play_types import FIELD_GOAL_TYPES
from tallyhoop.scoring.shots import get_shot_zone


def save_totals(session: Session, *, game: Game, plays: Sequence[LogEntry]) -> None:
    rules = build_scoring_rules(game)
    shots_by_player_id = defaultdict(list)
    for play in plays:
        if play.type in FIELD_GOAL_TYPES:
            shots_by_player_id[play.player_id].append(
                StoredShot(x=play.x, y=play.y, zone=get_shot_zone(play), is_made=play.points > 0)
            )
    for team_id in (game.home_team_id, game.away_team_id):
        box = derive_team_box(plays, team_id=str(team_id), rules=rules)
        session.add(TeamGameTotals(game_id=game.id, team_id=team_id, **asdict(box.totals)))
        session.add_all(
            PlayerGameTotals(
                game_id=game.id,
                team_id=team_id,
                player_id=UUID(player_id),
                shots=shots_by_player_id[player_id],
                **asdict(line),
            )
            for player_id, line in box.player_lines.items()
        )


def delete_totals(session: Session, *, game_id: UUID) -> None:
    session.execute(delete(PlayerGameTotals).where(PlayerGameTotals.game_id == game_id))
    session.execute(delete(TeamGameTotals).where(TeamGameTotals.game_id == game_id))
