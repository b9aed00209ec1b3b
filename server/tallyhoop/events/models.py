from datetime import date
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tallyhoop.games.rules import RuleColumns
from tallyhoop.orm import Base, CreationTime, PrimaryKey, SearchableNameColumns

MAX_COURT_COUNT = 64
MAX_EVENT_GAME_COUNT = 2000


class Event(SearchableNameColumns, RuleColumns, Base):
    __tablename__ = "events"

    id: Mapped[PrimaryKey]
    organization_id: Mapped[UUID] = mapped_column(
        ForeignKey("organizations.id", ondelete="CASCADE"), index=True
    )
    slug: Mapped[str] = mapped_column(unique=True)
    start_date: Mapped[date]
    end_date: Mapped[date]
    time_zone: Mapped[str]
    courts: Mapped[list[str]] = mapped_column(default=list)
    publish_full_names: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]
