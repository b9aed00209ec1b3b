from base64 import b64encode
from hashlib import sha256
from pathlib import Path
from typing import Annotated, Any

from fastapi import Depends, Request
from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from tallyhoop.dependencies import AppSettings
from tallyhoop.errors import NotFoundError
from tallyhoop.settings import Settings
from tallyhoop.web.formatting import FILTERS

STATIC_DIRECTORY = Path(__file__).parent / "static"
PAGE_RESPONSES: dict[int | str, dict[str, Any]] = {
    200: {"content": {"text/html": {}}},
    404: {"content": {"text/html": {}}},
}

# Both are inlined, so that a page takes one request on a gym's weak signal.
_STYLES = (STATIC_DIRECTORY / "page.css").read_text(encoding="utf-8")
_SCRIPT = (STATIC_DIRECTORY / "page.js").read_text(encoding="utf-8")
_SCRIPT_HASH = b64encode(sha256(_SCRIPT.encode()).digest()).decode()

_HEADERS = {
    "Content-Security-Policy": (
        f"default-src 'none'; script-src 'sha256-{_SCRIPT_HASH}'; style-src 'unsafe-inline'; "
        "img-src 'self'; connect-src 'self'; base-uri 'none'; frame-ancestors 'none'"
    ),
    "Cache-Control": "no-store",
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
    "X-Robots-Tag": "noindex",
}

templates = Environment(
    loader=PackageLoader("tallyhoop.web"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
    auto_reload=False,
)
templates.filters.update(FILTERS)


class PageRenderer:
    """Renders templates that extend `base.html` for one request."""

    def __init__(self, settings: Settings, path: str) -> None:
        self._base_context = {
            "public_url": settings.public_url,
            "page_url": f"{settings.public_url}{path}",
            "app_url": f"{settings.app_scheme}:/{path}",
            "styles": _STYLES,
            "script": _SCRIPT,
        }

    def render_page(self, template_name: str, **context: object) -> HTMLResponse:
        html = templates.get_template(template_name).render(self._base_context | context)
        return HTMLResponse(html, headers=_HEADERS)

    def render_not_found(self, error: NotFoundError) -> HTMLResponse:
        response = self.render_page("not_found.html", message=error.message)
        response.status_code = error.status_code
        return response


async def create_page_renderer(request: Request, settings: AppSettings) -> PageRenderer:
    return PageRenderer(settings, request.url.path)


Renderer = Annotated[PageRenderer, Depends(create_page_renderer)]
