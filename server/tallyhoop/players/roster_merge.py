"""Saves an imported roster without duplicating the players that the team already has."""

from collections.abc import Callable, Sequence

from sqlalchemy.orm import Session

from tallyhoop.games.changes import mark_team_games_changed
from tallyhoop.players.models import Player, PlayerProfile, PrivacyMode
from tallyhoop.players.records import list_player_records
from tallyhoop.players.schemas import PlayerFields, RosterImportResult
from tallyhoop.players.service import (
    assign_player_fields,
    load_locked_roster,
    require_roster_capacity,
)
from tallyhoop.teams.models import Team
from tallyhoop.text import fold_text


def merge_roster(
    session: Session, *, team: Team, rows: Sequence[PlayerFields]
) -> RosterImportResult:
    """Add the new rows. A matched player keeps their privacy mode, guardians and statistics."""
    roster = load_locked_roster(session, team=team)
    unmatched_players = list(roster)
    unmatched_rows = list({(_fold_name(row), row.jersey): row for row in rows}.values())

    # The closest matches go first, so that two players with one name keep their own jerseys.
    unchanged = _extract_matches(unmatched_rows, unmatched_players, _is_unchanged)
    updated = _extract_matches(unmatched_rows, unmatched_players, _has_new_jersey)
    updated += _extract_matches(unmatched_rows, unmatched_players, _names_table_player)
    require_roster_capacity(len(roster) + len(unmatched_rows))

    for row, player in updated:
        assign_player_fields(player, row)
    for row in unmatched_rows:
        profile = PlayerProfile(privacy_mode=_infer_privacy_mode(row, unmatched_players))
        player = Player(team_id=team.id, profile=profile)
        assign_player_fields(player, row)
        session.add(player)
    if updated:
        mark_team_games_changed(session, team_ids=[team.id])
    return RosterImportResult(
        players=list_player_records(session, team=team),
        added_count=len(unmatched_rows),
        updated_count=len(updated),
        unchanged_count=len(unchanged),
    )


def _extract_matches(
    rows: list[PlayerFields],
    players: list[Player],
    is_match: Callable[[PlayerFields, Player], bool],
) -> list[tuple[PlayerFields, Player]]:
    """Pair each row with its first matching player, and remove both from their lists."""
    matches = []
    for row in list(rows):
        player = next((player for player in players if is_match(row, player)), None)
        if player is not None:
            matches.append((row, player))
            rows.remove(row)
            players.remove(player)
    return matches


def _infer_privacy_mode(row: PlayerFields, unmatched_players: Sequence[Player]) -> PrivacyMode:
    """Return the strictest mode of the players whom `row` may be under another spelling."""
    name_parts = set(_fold_name(row).split())
    modes = [
        player.profile.privacy_mode
        for player in unmatched_players
        if (row.jersey and row.jersey == player.jersey)
        or name_parts.intersection(_fold_name(player).split())
    ]
    return max(modes, key=lambda mode: mode.strictness, default=PrivacyMode.DEFAULT)


def _fold_name(entry: PlayerFields | Player) -> str:
    return fold_text(f"{entry.first_name} {entry.last_name}")


def _is_unchanged(row: PlayerFields, player: Player) -> bool:
    """A row that omits the name or the jersey matches on the other one."""
    return _fold_name(row) in ("", _fold_name(player)) and row.jersey in ("", player.jersey)


def _has_new_jersey(row: PlayerFields, player: Player) -> bool:
    return bool(row.first_name) and _fold_name(row) == _fold_name(player)


def _names_table_player(row: PlayerFields, player: Player) -> bool:
    return not player.first_name and bool(row.jersey) and row.jersey == player.jersey
