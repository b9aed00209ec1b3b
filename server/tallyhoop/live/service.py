"""Tells viewers that a game's public view changed."""

from collections.abc import Iterable
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Select, bindparam, select, update
from sqlalchemy.orm import Session

from tallyhoop.database import emit_after_commit
from tallyhoop.games.models import Game
from tallyhoop.live.encoding import EncodedDocument, encode_document
from tallyhoop.live.schemas import GameDocument
from tallyhoop.sheets.issuing import delete_stored_pdfs


@dataclass(frozen=True)
class GameChanged:
    """Without a `document`, each process that has viewers of the game builds its own."""

    game_id: UUID
    document: EncodedDocument | None = None


_LOCK_GAME = select(Game.id).where(Game.id == bindparam("game_id")).with_for_update(key_share=True)


def lock_game(session: Session, *, game_id: UUID) -> None:
    """Serialize the game's changes. Load the game afterwards, or its teams may be out of date."""
    session.connection().execute(_LOCK_GAME, {"game_id": game_id})


def mark_games_changed(session: Session, *, game_ids: Iterable[UUID] | Select[UUID]) -> None:
    """Record a change to names, privacy or the schedule. For a deletion, call it first.

    The games' rows are locked, so an upload cannot publish the old names under a newer version.
    """
    # A fixed locking order keeps two such changes from deadlocking.
    locked_ids = (
        select(Game.id)
        .where(Game.id.in_(game_ids if isinstance(game_ids, Select) else list(game_ids)))
        .order_by(Game.id)
        .with_for_update(key_share=True)
        .correlate(None)
    )
    changed_ids = session.scalars(
        update(Game)
        .where(Game.id.in_(locked_ids))
        .values(game_version=Game.game_version + 1, feed_version=Game.feed_version + 1)
        .returning(Game.id)
    ).all()
    delete_stored_pdfs(session, game_ids=changed_ids)
    for game_id in changed_ids:
        emit_after_commit(session, GameChanged(game_id))


def publish_document(session: Session, *, document: GameDocument) -> None:
    """Send `document` to viewers once the transaction, which holds the game's lock, commits."""
    emit_after_commit(session, GameChanged(document.id, encode_document(document.id, document)))
