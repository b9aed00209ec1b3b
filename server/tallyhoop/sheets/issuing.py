"""What finalizing, reopening and editing a game do to its stat sheets, in that transaction."""

from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import delete, exists, select, update
from sqlalchemy.orm import Session

from tallyhoop.games.models import Game
from tallyhoop.jobs.models import JobKind
from tallyhoop.jobs.service import schedule_job
from tallyhoop.orm import get_current_time
from tallyhoop.seasons import get_season_key
from tallyhoop.sheets.models import SheetDelivery, SheetPdf, StatSheet


def issue_stat_sheets(session: Session, *, game: Game, user_id: UUID) -> None:
    """Call once each time `game` becomes final. A worker builds and mails the sheets."""
    is_correction = session.scalar(select(exists().where(StatSheet.game_id == game.id)))
    for team in (game.home_team, game.away_team):
        if not team.has_page:
            continue
        sheet = StatSheet(
            id=uuid4(),
            game_id=game.id,
            team_id=team.id,
            season_key=get_season_key(get_current_time().date()),
            created_by_user_id=user_id,
            finalized_at=game.finalized_at,
            home_score=game.home_score,
            away_score=game.away_score,
            is_correction=is_correction,
            deliveries=[SheetDelivery(email=email) for email in set(team.coach_emails)],
        )
        session.add(sheet)
        schedule_job(session, kind=JobKind.BUILD_STAT_SHEET, subject_id=sheet.id)


def supersede_stat_sheets(session: Session, *, game: Game) -> None:
    """Call when `game` is reopened. Its sheets are no longer mailed, listed or served."""
    session.execute(
        update(StatSheet).where(StatSheet.game_id == game.id).values(is_superseded=True)
    )
    delete_stored_pdfs(session, game_ids=[game.id])


def delete_stored_pdfs(session: Session, *, game_ids: Sequence[UUID]) -> None:
    """Keep a removed name from lingering in storage. A download builds the PDF again."""
    sheet_ids = select(StatSheet.id).where(StatSheet.game_id.in_(game_ids))
    session.execute(delete(SheetPdf).where(SheetPdf.sheet_id.in_(sheet_ids)))
