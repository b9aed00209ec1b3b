"""Exports verified copies, and finds them again by their public code."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from tallyhoop.accounts.models import User
from tallyhoop.billing.service import count_export
from tallyhoop.codes import generate_code, normalize_code
from tallyhoop.errors import NotFoundError
from tallyhoop.games.summary import load_game_relationships
from tallyhoop.live.service import lock_game
from tallyhoop.orm import get_current_time
from tallyhoop.seasons import get_season_key
from tallyhoop.sheets.access import require_current_sheet
from tallyhoop.sheets.content import load_sheet_content
from tallyhoop.sheets.models import StatSheet
from tallyhoop.sheets.storage import store_pdf


def export_verified_copy(
    session: Session, *, user: User, sheet: StatSheet, public_url: str
) -> StatSheet:
    """Return the user's verified copy of `sheet`, creating it if need be.

    Only the first copy of a team's game uses quota, so a correction costs nothing. The PDF is
    built in this transaction, so a failure rolls the count back.
    """
    # Serializes one user's exports, without blocking rows that only refer to the user.
    session.execute(select(User.id).where(User.id == user.id).with_for_update(key_share=True))
    # A reopen that ran alongside would not see the new copy, and would leave it current.
    lock_game(session, game_id=sheet.game_id)
    session.refresh(sheet, ["is_superseded"])
    require_current_sheet(sheet)

    earlier_copies = session.scalars(
        select(StatSheet).where(
            StatSheet.is_exported_by(user),
            StatSheet.game_id == sheet.game_id,
            StatSheet.team_id == sheet.team_id,
        )
    ).all()
    if current_copy := next((copy for copy in earlier_copies if not copy.is_superseded), None):
        return current_copy
    if not earlier_copies:
        count_export(session, user_id=user.id)

    copy = StatSheet(
        game=sheet.game,
        team_id=sheet.team_id,
        verification_code=generate_code(),
        season_key=get_season_key(get_current_time().date()),
        created_by_user_id=user.id,
        finalized_at=sheet.finalized_at,
        home_score=sheet.home_score,
        away_score=sheet.away_score,
        is_correction=sheet.is_correction,
    )
    session.add(copy)
    session.flush()
    content = load_sheet_content(session, sheet=copy, public_url=public_url)
    store_pdf(session, sheet=copy, content=content)
    return copy


def get_verified_copy_or_raise(session: Session, *, code: str) -> StatSheet:
    copy = session.scalar(
        select(StatSheet)
        .options(load_game_relationships(StatSheet.game))
        .where(StatSheet.verification_code == normalize_code(code))
    )
    if copy is None:
        raise NotFoundError("stat sheet")
    return copy
