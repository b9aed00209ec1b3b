from fastapi import APIRouter, Request, Response
from sse_starlette import EventSourceResponse

from tallyhoop.live.dependencies import get_feed_reader, get_game_hub
from tallyhoop.live.encoding import EncodedDocument
from tallyhoop.live.schemas import GameDocument, GameFeed, StreamHeartbeat
from tallyhoop.live.streaming import open_game_stream
from tallyhoop.orm import get_current_time

# FastAPI would otherwise describe the stream's refusals with the stream's media type.
_JSON_ERROR = {
    "content": {"application/json": {"schema": {"$ref": "#/components/schemas/ErrorResponse"}}}
}

router = APIRouter(tags=["live"])


@router.get("/games/{slug_or_id}/box", response_model=GameDocument)
async def get_game_box(slug_or_id: str, request: Request) -> Response:
    """The `X-Server-Time` header lets a device correct its own clock."""
    document = await get_game_hub(request).reader.read_document(slug_or_id)
    return _build_response(request, document)


@router.get(
    "/games/{slug_or_id}/stream",
    response_class=EventSourceResponse,
    responses={
        200: {"model": GameDocument | StreamHeartbeat},
        "4XX": _JSON_ERROR,
        "5XX": _JSON_ERROR,
    },
)
async def stream_game(slug_or_id: str, request: Request) -> EventSourceResponse:
    """Sends a `heartbeat` event on connect and every 15 seconds, and a `game` event on connect
    and for each new version. The stream closes when the game is deleted."""
    return await open_game_stream(
        request, slug_or_id=slug_or_id, encode_event=lambda document: document.stream_event
    )


@router.get("/games/{slug_or_id}/feed", response_model=GameFeed)
async def get_game_feed(slug_or_id: str, request: Request) -> Response:
    return _build_response(request, await get_feed_reader(request).read_document(slug_or_id))


def _build_response(request: Request, document: EncodedDocument) -> Response:
    headers = {
        "Cache-Control": "no-store",
        "X-Server-Time": get_current_time().isoformat(timespec="milliseconds"),
    }
    if "gzip" not in request.headers.get("Accept-Encoding", ""):
        return Response(document.json, headers=headers, media_type="application/json")
    headers["Content-Encoding"] = "gzip"
    return Response(document.gzipped_json, headers=headers, media_type="application/json")
