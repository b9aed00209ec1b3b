"""Builds what an operator sees of a game's or a court's scorers."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tallyhoop.accounts.models import User
from tallyhoop.games.models import ScorerAssignment, ScorerCode
from tallyhoop.games.schemas import ScorerAccess, ScorerCodeRecord
from tallyhoop.games.scorers import is_code_valid


def load_scorer_access(
    session: Session, *, game_id: UUID | None = None, event_id: UUID | None = None
) -> defaultdict[str | None, ScorerAccess]:
    """Load the scorers of an event by court, or those of one game under the key `None`."""
    access_by_court: defaultdict[str | None, ScorerAccess] = defaultdict(
        lambda: ScorerAccess(scorer_emails=[], scorer_code=None)
    )
    codes = session.execute(
        select(ScorerCode, is_code_valid()).where(
            ScorerCode.game_id == game_id, ScorerCode.event_id == event_id
        )
    )
    for code, is_valid in codes:
        access_by_court[code.court].scorer_code = ScorerCodeRecord(
            code=code.code, is_expired=not is_valid, scorer_names=[]
        )
    assignments = session.execute(
        select(ScorerAssignment, User)
        .where(ScorerAssignment.game_id == game_id, ScorerAssignment.event_id == event_id)
        .outerjoin(User, User.id == ScorerAssignment.user_id)
        .order_by(ScorerAssignment.email, ScorerAssignment.created_at)
    )
    for assignment, user in assignments:
        access = access_by_court[assignment.court]
        if assignment.email:
            access.scorer_emails.append(assignment.email)
        elif access.scorer_code:
            access.scorer_code.scorer_names.append(user.display_name or user.email or "Scorer")
    return access_by_court
