from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from tallyhoop.codes import generate_code
from tallyhoop.organizations.models import ProgramType
from tallyhoop.orm import Base, CreationTime, PrimaryKey, SearchableNameColumns
from tallyhoop.teams.colors import TeamColor


class AgeGroup(StrEnum):
    UNDER_8 = "8U"
    UNDER_9 = "9U"
    UNDER_10 = "10U"
    UNDER_11 = "11U"
    UNDER_12 = "12U"
    UNDER_13 = "13U"
    UNDER_14 = "14U"
    UNDER_15 = "15U"
    UNDER_16 = "16U"
    UNDER_17 = "17U"


class Team(SearchableNameColumns, Base):
    """One season of a team. A deleted team keeps its row for its opponents' games."""

    __tablename__ = "teams"
    __table_args__ = (Index(None, "coach_emails", postgresql_using="gin"),)

    id: Mapped[PrimaryKey]
    organization_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("organizations.id", ondelete="SET NULL"), index=True
    )
    # An opponent was typed by name in another team's schedule and has no operator of its own.
    is_opponent: Mapped[bool] = mapped_column(default=False)
    program_type: Mapped[ProgramType]
    age_group: Mapped[AgeGroup | None]
    season: Mapped[str]
    color: Mapped[TeamColor]
    # Changes with each upload, so that a logo's URL can be cached indefinitely.
    logo_version: Mapped[str | None]
    social_links: Mapped[list[dict[str, str]]] = mapped_column(JSONB, default=list)
    coach_emails: Mapped[list[str]] = mapped_column(default=list)
    invite_code: Mapped[str] = mapped_column(unique=True, default=generate_code)
    created_at: Mapped[CreationTime]
    deleted_at: Mapped[datetime | None]

    @property
    def logo_url(self) -> str | None:
        return self.logo_version and f"/teams/{self.id}/logo?version={self.logo_version}"

    @property
    def has_page(self) -> bool:
        return not self.is_opponent and self.deleted_at is None


class TeamLogo(Base):
    __tablename__ = "team_logos"

    team_id: Mapped[UUID] = mapped_column(
        ForeignKey("teams.id", ondelete="CASCADE"), primary_key=True
    )
    media_type: Mapped[str]
    content: Mapped[bytes]


class TeamGrant(Base):
    """Lets another organization schedule the team. Redeeming the invite code creates it."""

    __tablename__ = "team_grants"

    team_id: Mapped[UUID] = mapped_column(
        ForeignKey("teams.id", ondelete="CASCADE"), primary_key=True
    )
    organization_id: Mapped[UUID] = mapped_column(
        ForeignKey("organizations.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    created_at: Mapped[CreationTime]
