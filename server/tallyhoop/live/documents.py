"""Reads game documents and feeds through a per-process cache that can never be stale."""

from collections import OrderedDict
from collections.abc import Callable, Collection
from functools import partial
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tallyhoop.database import Database, use_one_snapshot
from tallyhoop.errors import NotFoundError
from tallyhoop.games.access import get_game_or_raise, has_slug_or_id
from tallyhoop.games.models import Game
from tallyhoop.live.coalescing import ReadCoalescer
from tallyhoop.live.encoding import EncodedDocument, encode_document
from tallyhoop.live.schemas import GameDocument, GameFeed
from tallyhoop.live.view import GameView, load_game_view

FEED_CACHE_SIZE = 100


class DocumentReader:
    """Every read checks the game's version in PostgreSQL, so a privacy change applies at once,
    with or without Redis. Concurrent reads of a game share that query."""

    def __init__(
        self,
        database: Database,
        *,
        build_model: Callable[[GameView], GameDocument | GameFeed],
        cache_size: int,
    ) -> None:
        self._database = database
        self._build_model = build_model
        self._cache_size = cache_size
        self._documents: OrderedDict[UUID, EncodedDocument] = OrderedDict()
        self._coalescer = ReadCoalescer(self._load_document)

    async def read_document(self, slug_or_id: str) -> EncodedDocument:
        return await self._coalescer.read(slug_or_id)

    async def read_versions(self, game_ids: Collection[UUID]) -> dict[UUID, int]:
        """Return the `game_version` of each game that still exists."""
        statement = select(Game.id, Game.game_version).where(Game.id.in_(game_ids))
        return await self._database.run_transaction(
            lambda session: dict(session.execute(statement).all())
        )

    def cache_document(self, document: EncodedDocument) -> None:
        self._documents[document.game_id] = document
        self._documents.move_to_end(document.game_id)
        if len(self._documents) > self._cache_size:
            self._documents.popitem(last=False)

    async def _load_document(self, slug_or_id: str) -> EncodedDocument:
        game_id, game_version = await self._database.run_transaction(
            partial(_load_version, slug_or_id=slug_or_id)
        )
        document = self._documents.get(game_id)
        if document is None or document.game_version != game_version:
            document = await self._database.run_transaction(
                partial(self._build_document, game_id=game_id)
            )
        self.cache_document(document)
        return document

    def _build_document(self, session: Session, *, game_id: UUID) -> EncodedDocument:
        use_one_snapshot(session)
        view = load_game_view(session, game=get_game_or_raise(session, game_id=game_id))
        return encode_document(game_id, self._build_model(view))


def create_feed_reader(database: Database) -> DocumentReader:
    """A void makes every viewer of a game's plays refetch its feed at the same moment."""
    return DocumentReader(database, build_model=GameView.build_feed, cache_size=FEED_CACHE_SIZE)


def _load_version(session: Session, *, slug_or_id: str) -> tuple[UUID, int]:
    statement = select(Game.id, Game.game_version).where(has_slug_or_id(slug_or_id))
    row = session.connection().execute(statement).one_or_none()
    if row is None:
        raise NotFoundError("game")
    return row.id, row.game_version
