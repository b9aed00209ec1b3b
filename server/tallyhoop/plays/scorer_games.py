"""What a scorer reads: the games to score, their rosters and their logs."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import case, select
from sqlalchemy.orm import Session

from tallyhoop.accounts.models import User
from tallyhoop.games.access import is_scorable_by
from tallyhoop.games.models import Game, GameStatus
from tallyhoop.games.summary import build_game_summary, select_games
from tallyhoop.organizations.access import select_owned_organization_ids
from tallyhoop.orm import get_current_time
from tallyhoop.pagination import load_page
from tallyhoop.players.identity import get_scorer_name, is_hidden
from tallyhoop.plays.devices import list_devices, record_device_sync
from tallyhoop.plays.log import count_plays
from tallyhoop.plays.models import Play
from tallyhoop.plays.play_schemas import StoredPlay
from tallyhoop.plays.roster import Roster, RosterEntry, get_jersey_sort_key, load_rosters
from tallyhoop.plays.schemas import GameLog, GameLogQuery, ScorerGame, ScorerPlayer
from tallyhoop.schemas import Page, PageQuery

FINAL_GAME_RETENTION = timedelta(days=2)
OVERDUE_AFTER = timedelta(hours=12)


def list_scorer_games(session: Session, *, user: User, page: PageQuery) -> Page[ScorerGame]:
    """List live games, then upcoming ones, recent finals and games that were never started."""
    now = get_current_time()
    rank = case(
        (Game.status == GameStatus.LIVE, 0),
        (Game.status == GameStatus.FINAL, 2),
        (Game.start_at > now - OVERDUE_AFTER, 1),
        else_=3,
    )
    statement = (
        select_games()
        .where(
            is_scorable_by(user),
            (Game.status != GameStatus.FINAL) | (Game.finalized_at > now - FINAL_GAME_RETENTION),
        )
        .order_by(rank, Game.finalized_at.desc(), Game.start_at, Game.id)
    )
    games = load_page(session, statement, page=page, build_item=lambda game: game)
    return Page(
        items=_build_scorer_games(session, user, games.items), next_offset=games.next_offset
    )


def load_game_log(session: Session, *, game: Game, user: User, query: GameLogQuery) -> GameLog:
    if query.device_id is not None:
        record_device_sync(session, game_id=game.id, device_id=query.device_id, user=user)
    # Counted first: plays that arrive meanwhile wait for the next request, with their players.
    play_count = count_plays(session, game_id=game.id)
    rows = session.execute(
        select(Play.__table__, User.display_name.label("scorer_name"))
        .outerjoin(User)
        .where(Play.game_id == game.id, Play.position.between(query.after + 1, play_count))
        .order_by(Play.position)
    )
    return GameLog(
        plays=[StoredPlay.model_validate(row) for row in rows],
        play_count=play_count,
        game=_build_scorer_games(session, user, [game])[0],
        devices=list_devices(session, game_id=game.id),
        server_time=get_current_time(),
    )


def _build_scorer_games(session: Session, user: User, games: Sequence[Game]) -> list[ScorerGame]:
    rosters = load_rosters(session, game_ids=[game.id for game in games])
    owned_ids: set[UUID] = set(session.scalars(select_owned_organization_ids(user)))
    return [
        ScorerGame(
            **dict(build_game_summary(game)),
            rules=game.rules,
            tracks_substitutions=game.tracks_substitutions,
            players=_build_scorer_players(game, rosters[game.id]),
            is_operator=game.organization_id in owned_ids,
        )
        for game in games
    ]


def _is_listed(game: Game, entry: RosterEntry) -> bool:
    """List everyone who is in the game's log, and the rest of the rosters that may be scored."""
    if entry.game_jersey is not None:
        return True
    if entry.player.team_id in game.revoked_team_ids:
        return not is_hidden(entry.player)
    return entry.player.deleted_at is None


def _build_scorer_players(game: Game, roster: Roster) -> list[ScorerPlayer]:
    players = (
        ScorerPlayer(
            id=entry.player.id,
            team_id=entry.player.team_id,
            jersey=entry.jersey,
            display_name=get_scorer_name(entry.player, jersey=entry.jersey),
            is_removed=entry.player.deleted_at is not None,
        )
        for entry in roster.values()
        if _is_listed(game, entry)
    )
    return sorted(players, key=lambda player: (get_jersey_sort_key(player.jersey), player.id))
