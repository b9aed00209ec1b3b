from sqlalchemy import select
from sqlalchemy.orm import Session

from tallyhoop.browse.schemas import StatSummary
from tallyhoop.browse.stat_summaries import (
    load_career_summary,
    load_player_summaries,
    load_team_summary,
)
from tallyhoop.exports.stat_csv import (
    STAT_COLUMNS,
    Cell,
    build_stat_cells,
    encode_csv,
    format_jersey,
)
from tallyhoop.players.identity import ANONYMOUS_NAME, get_public_identity, is_hidden
from tallyhoop.players.models import Player
from tallyhoop.plays.roster import get_jersey_sort_key
from tallyhoop.teams.models import Team

_HEADER: list[Cell] = ["Jersey", "Player", "GP", *STAT_COLUMNS, "PPG", "RPG", "APG"]


def build_season_csv(session: Session, *, team: Team) -> bytes:
    """Export the totals of the team's final games, one row for each player who has played."""
    players = session.scalars(select(Player).where(Player.team_id == team.id)).all()
    summaries = load_player_summaries(session, player_ids=[player.id for player in players])
    rows = [_HEADER]
    for player in sorted(players, key=lambda player: get_jersey_sort_key(player.jersey)):
        if player.id in summaries and not is_hidden(player):
            name = get_public_identity(player, show_full_name=True).display_name
            rows.append([format_jersey(player.jersey), name, *_build_cells(summaries[player.id])])

    hidden_ids = [player.id for player in players if is_hidden(player)]
    if hidden_summary := load_career_summary(session, player_ids=hidden_ids):
        # A row of several players has no game count, and so no averages.
        stat_cells = build_stat_cells(hidden_summary.totals)
        rows.append(["", ANONYMOUS_NAME, None, *stat_cells, None, None, None])
    if team_summary := load_team_summary(session, team_id=team.id):
        rows.append(["", "Totals", *_build_cells(team_summary)])
    return encode_csv(rows)


def _build_cells(summary: StatSummary) -> list[Cell]:
    averages = (summary.averages.points, summary.averages.rebounds, summary.averages.assists)
    rounded_averages = [round(average, 1) for average in averages]
    return [summary.games_played, *build_stat_cells(summary.totals), *rounded_averages]
