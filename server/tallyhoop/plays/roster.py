"""The players of a game's two teams, and the changes that a scorer makes to them."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from tallyhoop.errors import ConflictError, InvalidInputError
from tallyhoop.games.models import Game, GamePlayer
from tallyhoop.players.models import MAX_ROSTER_SIZE, Player, PlayerProfile
from tallyhoop.plays.schemas import RosterChange


@dataclass
class RosterEntry:
    player: Player
    game_jersey: str | None
    """The jersey fixed for this game, by the player's first play or by the scorer."""

    @property
    def jersey(self) -> str:
        return self.player.jersey if self.game_jersey is None else self.game_jersey


Roster = dict[str, RosterEntry]
"""By player id. It includes deleted players, whose queued plays are still accepted."""

_SELECT_ROSTERS = (
    select(Game.id, Player, GamePlayer.jersey)
    .select_from(Game)
    .join(Player, Player.team_id.in_([Game.home_team_id, Game.away_team_id]))
    .outerjoin(GamePlayer, (GamePlayer.game_id == Game.id) & (GamePlayer.player_id == Player.id))
    .where(Game.id.in_(bindparam("game_ids")))
)


def load_rosters(session: Session, *, game_ids: Sequence[UUID]) -> dict[UUID, Roster]:
    rosters: dict[UUID, Roster] = {game_id: {} for game_id in game_ids}
    for game_id, player, jersey in session.execute(_SELECT_ROSTERS, {"game_ids": game_ids}):
        rosters[game_id][str(player.id)] = RosterEntry(player, jersey)
    return rosters


def load_roster(session: Session, *, game_id: UUID) -> Roster:
    return load_rosters(session, game_ids=[game_id])[game_id]


def get_jersey_sort_key(jersey: str) -> tuple[bool, int, int]:
    """Order jerseys as "0", "00", "1" ... "99", and then the empty one."""
    return not jersey, int(jersey or 0), len(jersey)


def require_team_in_game(game: Game, team_id: UUID) -> None:
    if team_id not in (game.home_team_id, game.away_team_id):
        raise InvalidInputError("unknown_team", "That team is not in this game.", field="teamId")


def build_unknown_player_error() -> InvalidInputError:
    return InvalidInputError("unknown_player", "That player is not on this team.", field="playerId")


def apply_roster_change(
    session: Session, *, game: Game, roster: Roster, change: RosterChange
) -> None:
    """Update the database and `roster`, or raise an `ApiError` before changing either."""
    require_team_in_game(game, change.team_id)
    entry = roster.get(str(change.player_id)) or _add_player(session, roster, change)
    if entry.player.team_id != change.team_id:
        raise build_unknown_player_error()
    session.merge(GamePlayer(game_id=game.id, player_id=change.player_id, jersey=change.jersey))
    entry.game_jersey = change.jersey


def save_game_jerseys(session: Session, *, game: Game, entries: Iterable[RosterEntry]) -> None:
    """Fix the jerseys of `entries` for this game, so that later roster edits leave it alone."""
    for entry in entries:
        if entry.game_jersey is None:
            entry.game_jersey = entry.player.jersey
            session.add(GamePlayer(game_id=game.id, player_id=entry.player.id, jersey=entry.jersey))


def _add_player(session: Session, roster: Roster, change: RosterChange) -> RosterEntry:
    if session.get(Player, change.player_id) is not None:
        raise build_unknown_player_error()
    player_count = sum(
        entry.player.team_id == change.team_id and entry.player.deleted_at is None
        for entry in roster.values()
    )
    if player_count >= MAX_ROSTER_SIZE:
        raise ConflictError("roster_full", f"A team can have at most {MAX_ROSTER_SIZE} players.")
    player = Player(
        id=change.player_id, team_id=change.team_id, jersey=change.jersey, profile=PlayerProfile()
    )
    session.add(player)
    session.flush()
    entry = roster[str(player.id)] = RosterEntry(player, game_jersey=None)
    return entry
