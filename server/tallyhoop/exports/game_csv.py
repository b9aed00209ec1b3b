from collections.abc import Iterator

from sqlalchemy.orm import Session

from tallyhoop.exports.stat_csv import (
    STAT_COLUMNS,
    Cell,
    build_stat_cells,
    encode_csv,
    format_jersey,
)
from tallyhoop.games.models import Game
from tallyhoop.games.summary import TeamSummary
from tallyhoop.live.schemas import TeamBoxScore
from tallyhoop.live.view import GameView, load_game_view
from tallyhoop.players.identity import ANONYMOUS_NAME
from tallyhoop.teams.models import Team


def build_game_csv(session: Session, *, game: Game, team: Team) -> bytes:
    """Export both box scores, with `team` first and only its players under their full names."""
    view = load_game_view(session, game=game, full_name_team_id=team.id)
    document = view.build_document()
    sides = [(document.home_team, document.home), (document.away_team, document.away)]
    if team.id == game.away_team_id:
        sides.reverse()
    rows = [row for side_team, box in sides for row in _build_team_rows(view, side_team, box)]
    return encode_csv([["Team", "Jersey", "Player", *STAT_COLUMNS], *rows])


def _build_team_rows(view: GameView, team: TeamSummary, box: TeamBoxScore) -> Iterator[list[Cell]]:
    for player in box.players:
        jersey = format_jersey(player.jersey)
        yield [team.name, jersey, player.display_name, *build_stat_cells(player.stats)]
    for label, line in (
        (ANONYMOUS_NAME, view.build_hidden_players_line(team.id)),
        ("Team", box.team_stats),
        ("Totals", box.totals),
    ):
        if line is not None:
            yield [team.name, "", label, *build_stat_cells(line)]
