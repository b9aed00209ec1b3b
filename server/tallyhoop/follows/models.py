from enum import StrEnum
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tallyhoop.events.models import Event
from tallyhoop.games.models import Game
from tallyhoop.orm import Base, CreationTime, PrimaryKey
from tallyhoop.teams.models import Team


class FollowTargetType(StrEnum):
    GAME = "game"
    TEAM = "team"
    EVENT = "event"


class FollowTarget(NamedTuple):
    type: FollowTargetType
    id: UUID


class AlertToggleColumns:
    tipoff: Mapped[bool] = mapped_column(default=True)
    close: Mapped[bool] = mapped_column(default=True)
    final: Mapped[bool] = mapped_column(default=True)
    buzzer: Mapped[bool] = mapped_column(default=True)


class Follow(AlertToggleColumns, Base):
    """The target is one of three foreign keys, so that deleting it deletes the follow."""

    __tablename__ = "follows"
    __table_args__ = (
        UniqueConstraint("game_id", "user_id"),
        UniqueConstraint("team_id", "user_id"),
        UniqueConstraint("event_id", "user_id"),
        CheckConstraint("num_nonnulls(game_id, team_id, event_id) = 1", name="follows_check"),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    game_id: Mapped[UUID | None] = mapped_column(ForeignKey("games.id", ondelete="CASCADE"))
    team_id: Mapped[UUID | None] = mapped_column(ForeignKey("teams.id", ondelete="CASCADE"))
    event_id: Mapped[UUID | None] = mapped_column(ForeignKey("events.id", ondelete="CASCADE"))
    created_at: Mapped[CreationTime]

    game: Mapped[Game | None] = relationship(lazy="raise_on_sql")
    team: Mapped[Team | None] = relationship(lazy="raise_on_sql")
    event: Mapped[Event | None] = relationship(lazy="raise_on_sql")

    @property
    def target(self) -> FollowTarget:
        if self.game_id:
            return FollowTarget(FollowTargetType.GAME, self.game_id)
        if self.team_id:
            return FollowTarget(FollowTargetType.TEAM, self.team_id)
        assert self.event_id is not None
        return FollowTarget(FollowTargetType.EVENT, self.event_id)


class AlertDefaults(AlertToggleColumns, Base):
    """The toggles that a user's new follows start with. Without a row, all are on."""

    __tablename__ = "alert_defaults"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
