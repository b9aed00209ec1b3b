import re
from typing import Any

from fastapi import Response

from tallyhoop.text import fold_text


def build_file_name(title: str, *, extension: str) -> str:
    """Keep only the ASCII letters and digits of `title`, which makes it safe in a header."""
    file_stem = "-".join(re.findall(r"[a-z0-9]+", fold_text(title))) or "tallyhoop"
    return f"{file_stem}.{extension}"


def build_download_response(
    content: bytes, *, media_type: str, title: str, extension: str
) -> Response:
    """Answer with a private file."""
    file_name = build_file_name(title, extension=extension)
    headers = {
        "Content-Disposition": f'attachment; filename="{file_name}"',
        "Cache-Control": "no-store",
    }
    return Response(content, media_type=media_type, headers=headers)


def describe_media_type(media_type: str) -> dict[int | str, dict[str, Any]]:
    """Build the OpenAPI `responses` of a route that succeeds with something other than JSON."""
    return {200: {"content": {media_type: {}}}}
