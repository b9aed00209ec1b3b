from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from tallyhoop.orm import Base, PrimaryKey


class JobKind(StrEnum):
    CHECK_CLOSE_FINISH = "check_close_finish"
    DELIVER_GAME_ALERTS = "deliver_game_alerts"
    BUILD_STAT_SHEET = "build_stat_sheet"
    MAIL_STAT_SHEET = "mail_stat_sheet"


class Job(Base):
    """Work that is still owed. The transaction that does the work deletes the row."""

    __tablename__ = "jobs"

    id: Mapped[PrimaryKey]
    kind: Mapped[JobKind]
    # The id of a game, stat sheet or sheet delivery, by `kind`. That row may since be deleted.
    subject_id: Mapped[UUID]
    due_at: Mapped[datetime] = mapped_column(index=True)
    failure_count: Mapped[int] = mapped_column(default=0)
