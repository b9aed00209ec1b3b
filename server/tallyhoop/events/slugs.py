import re
from itertools import count

from sqlalchemy import select
from sqlalchemy.orm import Session

from tallyhoop.errors import ConflictError
from tallyhoop.events.models import Event
from tallyhoop.events.schemas import MAX_SLUG_LENGTH, MIN_SLUG_LENGTH
from tallyhoop.text import fold_text

# Leaves room for a suffix up to "-9999".
_MAX_STEM_LENGTH = MAX_SLUG_LENGTH - 5


def suggest_slug(session: Session, *, name: str) -> str:
    """Return an unused slug that resembles `name`."""
    words = re.findall(r"[a-z0-9]+", fold_text(name).replace("'", ""))
    stem = "-".join(words)[:_MAX_STEM_LENGTH].strip("-")
    if len(stem) < MIN_SLUG_LENGTH:
        stem = f"{stem}-event".strip("-")
    used_slugs = set(session.scalars(select(Event.slug).where(Event.slug.startswith(stem))))
    candidates = (stem if number == 1 else f"{stem}-{number}" for number in count(1))
    return next(slug for slug in candidates if slug not in used_slugs)


def require_unused_slug(session: Session, *, slug: str) -> None:
    if session.scalar(select(Event.id).where(Event.slug == slug)) is not None:
        suggestion = suggest_slug(session, name=slug)
        message = f"Another event already uses this link. Try “{suggestion}”."
        raise ConflictError("slug_taken", message, field="slug")
