from sqlalchemy import ColumnElement, and_, select
from sqlalchemy.orm import Session

from tallyhoop.browse.schemas import EventListing, SearchResults
from tallyhoop.events.models import Event
from tallyhoop.games.summary import TeamSummary
from tallyhoop.teams.models import Team
from tallyhoop.text import fold_text

MAX_RESULT_COUNT = 20
# Folded names need no locale, and a common word can match thousands of rows that must be sorted.
BYTE_ORDER = "C"


def search_names(session: Session, *, text: str) -> SearchResults:
    """Find the teams and events whose names contain each word of `text`, prefix matches first."""
    folded_text = fold_text(text)
    if not folded_text:
        return SearchResults(teams=[], events=[])
    teams = session.scalars(
        select(Team)
        .where(_contains_words(Team, folded_text), ~Team.is_opponent, Team.deleted_at.is_(None))
        .order_by(
            _lacks_prefix(Team, folded_text),
            Team.season.collate(BYTE_ORDER).desc(),
            Team.search_name.collate(BYTE_ORDER),
            Team.id,
        )
        .limit(MAX_RESULT_COUNT)
    )
    events = session.scalars(
        select(Event)
        .where(_contains_words(Event, folded_text))
        .order_by(_lacks_prefix(Event, folded_text), Event.start_date.desc(), Event.id)
        .limit(MAX_RESULT_COUNT)
    )
    return SearchResults(
        teams=[TeamSummary.model_validate(team) for team in teams],
        events=[EventListing.model_validate(event) for event in events],
    )


def _contains_words(model: type[Team | Event], text: str) -> ColumnElement[bool]:
    return and_(*(model.search_name.contains(word, autoescape=True) for word in text.split()))


def _lacks_prefix(model: type[Team | Event], text: str) -> ColumnElement[bool]:
    return ~model.search_name.startswith(text, autoescape=True)
