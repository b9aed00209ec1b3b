from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import Session, joinedload, selectinload

from tallyhoop.accounts.models import User
from tallyhoop.errors import ConflictError, ForbiddenError, NotFoundError
from tallyhoop.games.summary import load_game_relationships
from tallyhoop.sheets.models import StatSheet
from tallyhoop.teams.access import get_staffed_team_or_raise


def select_sheets() -> Select[StatSheet]:
    return select(StatSheet).options(
        load_game_relationships(StatSheet.game),
        joinedload(StatSheet.team, innerjoin=True),
        selectinload(StatSheet.deliveries),
    )


def select_current_sheets() -> Select[StatSheet]:
    return select_sheets().where(~StatSheet.is_superseded)


def get_readable_sheet_or_raise(session: Session, *, user: User, sheet_id: UUID) -> StatSheet:
    """A team's coaches and operators read its sheets, and each their own verified copies."""
    sheet = session.scalar(select_sheets().where(StatSheet.id == sheet_id))
    if sheet is None:
        raise NotFoundError("stat sheet")
    get_staffed_team_or_raise(session, user=user, team_id=sheet.team_id)
    if sheet.verified and sheet.created_by_user_id != user.id:
        raise ForbiddenError("not_exporter", "This verified copy belongs to someone else.")
    require_current_sheet(sheet)
    return sheet


def require_current_sheet(sheet: StatSheet) -> None:
    if sheet.is_superseded:
        message = "This game was reopened. A corrected sheet follows when it is final again."
        raise ConflictError("sheet_superseded", message)
