"""What a shared link opens where the app is not installed."""

from datetime import date
from uuid import UUID

from fastapi import APIRouter, Request, Response
from fastapi.responses import FileResponse

from tallyhoop.browse.event_page import load_event_page
from tallyhoop.browse.team_page import load_team_page
from tallyhoop.codes import normalize_code
from tallyhoop.dependencies import DatabaseSession
from tallyhoop.downloads import describe_media_type
from tallyhoop.errors import NotFoundError
from tallyhoop.live.dependencies import get_game_hub
from tallyhoop.live.streaming import open_game_stream
from tallyhoop.web.game_content import decode_document, encode_content_event, render_game_content
from tallyhoop.web.rendering import PAGE_RESPONSES, STATIC_DIRECTORY, Renderer

router = APIRouter(default_response_class=Response)


@router.get("/g/{slug_or_id}", responses=PAGE_RESPONSES)
async def show_game_page(slug_or_id: str, request: Request, renderer: Renderer) -> Response:
    try:
        document = await get_game_hub(request).reader.read_document(slug_or_id)
    except NotFoundError as error:
        return renderer.render_not_found(error)
    return renderer.render_page(
        "game.html", game=decode_document(document), content=render_game_content(document)
    )


@router.get("/g/{slug_or_id}/stream", responses=describe_media_type("text/event-stream"))
async def stream_game_page(slug_or_id: str, request: Request) -> Response:
    """The game's stream, with the page's HTML in a `content` event in place of each document."""
    return await open_game_stream(request, slug_or_id=slug_or_id, encode_event=encode_content_event)


@router.get("/e/{slug}", responses=PAGE_RESPONSES)
def show_event_page(
    slug: str, session: DatabaseSession, renderer: Renderer, day: date | None = None
) -> Response:
    try:
        return renderer.render_page(
            "event.html", event=load_event_page(session, slug=slug, day=day)
        )
    except NotFoundError as error:
        return renderer.render_not_found(error)


@router.get("/t/{team_id}", responses=PAGE_RESPONSES)
def show_team_page(team_id: str, session: DatabaseSession, renderer: Renderer) -> Response:
    try:
        parsed_team_id = UUID(team_id)
    except ValueError:
        return renderer.render_not_found(NotFoundError("team"))
    try:
        return renderer.render_page(
            "team.html", team=load_team_page(session, team_id=parsed_team_id)
        )
    except NotFoundError as error:
        return renderer.render_not_found(error)


@router.get("/claim/{code}", responses=PAGE_RESPONSES)
async def show_claim_page(code: str, renderer: Renderer) -> Response:
    """The code is not looked up, so the page reveals nothing about a player."""
    return renderer.render_page("claim.html", code=normalize_code(code))


@router.get("/join/{code}", responses=PAGE_RESPONSES)
async def show_join_page(code: str, renderer: Renderer) -> Response:
    return renderer.render_page("join.html", code=normalize_code(code))


@router.get("/icon.png", responses=describe_media_type("image/png"))
async def get_site_icon() -> Response:
    return FileResponse(STATIC_DIRECTORY / "icon.png", headers={"Cache-Control": "max-age=86400"})
