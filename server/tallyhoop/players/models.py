from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tallyhoop.codes import generate_code
from tallyhoop.orm import Base, CreationTime, PrimaryKey
from tallyhoop.teams.models import Team

MAX_ROSTER_SIZE = 60


class PrivacyMode(StrEnum):
    """Ordered from the loosest to the strictest."""

    DEFAULT = "default"
    JERSEY_ONLY = "jersey_only"
    HIDDEN = "hidden"

    @property
    def strictness(self) -> int:
        return list(PrivacyMode).index(self)


class PlayerProfile(Base):
    """One child, across the `Player` rows of their teams and seasons."""

    __tablename__ = "player_profiles"

    id: Mapped[PrimaryKey]
    privacy_mode: Mapped[PrivacyMode] = mapped_column(default=PrivacyMode.DEFAULT)
    # The mode that a guardian last chose. An operator cannot set a looser one.
    guardian_privacy_mode: Mapped[PrivacyMode | None]
    # Who chose it, so that an operator cannot loosen it by redeeming the claim code.
    deciding_guardian_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )


class Player(Base):
    """A roster entry. A deleted one loses its name and keeps its row for its plays."""

    __tablename__ = "players"

    id: Mapped[PrimaryKey]
    team_id: Mapped[UUID] = mapped_column(ForeignKey("teams.id", ondelete="CASCADE"), index=True)
    profile_id: Mapped[UUID] = mapped_column(ForeignKey("player_profiles.id"), index=True)
    # Both are empty for a player who was added at the scorer's table.
    first_name: Mapped[str] = mapped_column(default="")
    last_name: Mapped[str] = mapped_column(default="")
    jersey: Mapped[str]
    claim_code: Mapped[str] = mapped_column(unique=True, default=generate_code)
    created_at: Mapped[CreationTime]
    deleted_at: Mapped[datetime | None]

    profile: Mapped[PlayerProfile] = relationship(lazy="joined", innerjoin=True)
    team: Mapped[Team] = relationship(lazy="raise_on_sql")


class Guardian(Base):
    __tablename__ = "guardians"

    profile_id: Mapped[UUID] = mapped_column(
        ForeignKey("player_profiles.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    created_at: Mapped[CreationTime]
