"""Writes one team's game in the MaxPreps stat import format: pipe-delimited, without names."""

from sqlalchemy.orm import Session

from tallyhoop.games.models import Game
from tallyhoop.live.view import load_game_view
from tallyhoop.teams.models import Team

_STAT_NAMES_BY_COLUMN = {
    "Points": "points",
    "TwoPointsMade": "fg2_made",
    "TwoPointAttempts": "fg2_attempted",
    "ThreePointsMade": "fg3_made",
    "ThreePointAttempts": "fg3_attempted",
    "FreeThrowsMade": "ft_made",
    "FreeThrowAttempts": "ft_attempted",
    "OffensiveRebounds": "offensive_rebounds",
    "DefensiveRebounds": "defensive_rebounds",
    "Rebounds": "rebounds",
    "Assists": "assists",
    "BlockedShots": "blocks",
    "Steals": "steals",
    "Deflections": "deflections",
    "Turnovers": "turnovers",
    "Charges": "charges",
    "PersonalFouls": "fouls",
    "TechnicalFouls": "technical_fouls",
}

# Scorers may skip these. A column counts as untracked when neither team has the named total.
_OPTIONAL_COLUMN_TOTALS = {
    "OffensiveRebounds": "rebounds",
    "DefensiveRebounds": "rebounds",
    "Rebounds": "rebounds",
    "Assists": "assists",
    "BlockedShots": "blocks",
    "Steals": "steals",
    "Deflections": "deflections",
    "Turnovers": "turnovers",
    "Charges": "charges",
}


def build_maxpreps_file(session: Session, *, game: Game, team: Team) -> bytes:
    """MaxPreps matches rows by jersey, so hidden players and those without one are left out."""
    document = load_game_view(session, game=game).build_document()
    box = document.home if team.id == game.home_team_id else document.away
    untracked_columns = {
        column
        for column, stat_name in _OPTIONAL_COLUMN_TOTALS.items()
        if not getattr(document.home.totals, stat_name) + getattr(document.away.totals, stat_name)
    }
    columns = [column for column in _STAT_NAMES_BY_COLUMN if column not in untracked_columns]
    rows = [["Jersey", *columns]]
    for player in box.players:
        if player.jersey:
            values = (getattr(player.stats, _STAT_NAMES_BY_COLUMN[column]) for column in columns)
            rows.append([player.jersey, *map(str, values)])
    return "".join("|".join(row) + "\r\n" for row in rows).encode()
