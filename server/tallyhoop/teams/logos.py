from hashlib import sha256
from io import BytesIO
from uuid import UUID

from PIL import Image, ImageOps
from sqlalchemy import delete
from sqlalchemy.orm import Session

from tallyhoop.body_limit import MEGABYTE
from tallyhoop.errors import InvalidInputError, NotFoundError
from tallyhoop.games.changes import mark_team_games_changed
from tallyhoop.teams.models import Team, TeamLogo

MAX_LOGO_BYTES = 2 * MEGABYTE
LOGO_SIZE_PIXELS = 512
# A small file can declare dimensions that take gigabytes to decode.
MAX_SOURCE_SIZE_PIXELS = 2048


def save_logo(session: Session, *, team: Team, content: bytes) -> None:
    if len(content) > MAX_LOGO_BYTES:
        message = f"That image is too large. The limit is {MAX_LOGO_BYTES // MEGABYTE} MB."
        raise InvalidInputError("logo_too_large", message, field="file")
    encoded_logo = _reencode_logo(content)
    session.merge(TeamLogo(team_id=team.id, media_type="image/png", content=encoded_logo))
    team.logo_version = sha256(encoded_logo).hexdigest()[:12]
    mark_team_games_changed(session, team_ids=[team.id])


def delete_logo(session: Session, *, team: Team) -> None:
    session.execute(delete(TeamLogo).where(TeamLogo.team_id == team.id))
    team.logo_version = None
    mark_team_games_changed(session, team_ids=[team.id])


def get_logo_or_raise(session: Session, *, team_id: UUID) -> TeamLogo:
    logo = session.get(TeamLogo, team_id)
    if logo is None:
        raise NotFoundError("logo")
    return logo


def _reencode_logo(content: bytes) -> bytes:
    """Return a square PNG of the pixels alone: a photo's metadata can hold its location."""
    image = ImageOps.fit(_decode_image(content), (LOGO_SIZE_PIXELS, LOGO_SIZE_PIXELS))
    image.info.clear()
    output = BytesIO()
    image.save(output, format="PNG")
    return output.getvalue()


def _decode_image(content: bytes) -> Image.Image:
    oversized_error = InvalidInputError(
        "logo_too_large",
        f"That image is too large. The limit is {MAX_SOURCE_SIZE_PIXELS} pixels a side.",
        field="file",
    )
    try:
        with Image.open(BytesIO(content), formats=["JPEG", "PNG"]) as image:
            if max(image.size) > MAX_SOURCE_SIZE_PIXELS:
                raise oversized_error
            return ImageOps.exif_transpose(image).convert("RGBA")
    except Image.DecompressionBombError:
        raise oversized_error from None
    # Pillow reports a damaged file as any of these.
    except (OSError, SyntaxError, ValueError):
        message = "That file is not a JPEG or PNG image."
        raise InvalidInputError("invalid_logo", message, field="file") from None
