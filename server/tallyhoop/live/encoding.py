import gzip
from dataclasses import dataclass
from functools import cached_property
from uuid import UUID

from sse_starlette import ServerSentEvent

from tallyhoop.live.schemas import GameDocument, GameFeed, StreamHeartbeat
from tallyhoop.orm import get_current_time


@dataclass(frozen=True)
class EncodedDocument:
    """One version of a game's document or feed. Each encoding is made once, for all viewers."""

    game_id: UUID
    game_version: int
    json: bytes

    @cached_property
    def gzipped_json(self) -> bytes:
        return gzip.compress(self.json, compresslevel=6)

    @cached_property
    def stream_event(self) -> bytes:
        event = ServerSentEvent(self.json.decode(), event="game", id=str(self.game_version))
        return event.encode()


def encode_document(game_id: UUID, model: GameDocument | GameFeed) -> EncodedDocument:
    return EncodedDocument(game_id, model.game_version, model.model_dump_json().encode())


def build_heartbeat_event() -> ServerSentEvent:
    heartbeat = StreamHeartbeat(server_time=get_current_time())
    return ServerSentEvent(heartbeat.model_dump_json(), event="heartbeat")
