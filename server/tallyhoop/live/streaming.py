from collections.abc import Callable

from fastapi import Request
from sse_starlette import EventSourceResponse

from tallyhoop.live.dependencies import get_game_hub
from tallyhoop.live.encoding import EncodedDocument, build_heartbeat_event

HEARTBEAT_INTERVAL_SECONDS = 15


async def open_game_stream(
    request: Request, *, slug_or_id: str, encode_event: Callable[[EncodedDocument], bytes]
) -> EventSourceResponse:
    """`encode_event` runs for every viewer and version, so it must cache its result."""
    hub = get_game_hub(request)
    return EventSourceResponse(
        hub.stream_events(await hub.reader.read_document(slug_or_id), encode_event),
        ping=HEARTBEAT_INTERVAL_SECONDS,
        ping_message_factory=build_heartbeat_event,
    )
