"""The live part of a game's page, rendered once for each version and shared by all viewers."""

from functools import lru_cache

from markupsafe import Markup
from sse_starlette import ServerSentEvent

from tallyhoop.live.encoding import EncodedDocument
from tallyhoop.live.schemas import GameDocument
from tallyhoop.web.rendering import templates

_CACHE_SIZE = 256


def decode_document(document: EncodedDocument) -> GameDocument:
    return GameDocument.model_validate_json(document.json)


@lru_cache(_CACHE_SIZE)
def render_game_content(document: EncodedDocument) -> Markup:
    return Markup(
        templates.get_template("game_content.html").render(game=decode_document(document))
    )


@lru_cache(_CACHE_SIZE)
def encode_content_event(document: EncodedDocument) -> bytes:
    return ServerSentEvent(render_game_content(document), event="content").encode()
