from datetime import datetime
from typing import TypedDict
from uuid import UUID

from sqlalchemy import Double, ForeignKey, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tallyhoop.accounts.models import User
from tallyhoop.orm import Base, CreationTime, PrimaryKey
from tallyhoop.scoring.play_types import PlayType
from tallyhoop.scoring.shots import ShotZone


class GameKeyColumn:
    """The first column of the primary key, in a table whose rows belong to one game."""

    game_id: Mapped[UUID] = mapped_column(
        ForeignKey("games.id", ondelete="CASCADE"), primary_key=True, sort_order=-1
    )


class Play(GameKeyColumn, Base):
    """One entry of the append-only log."""

    __tablename__ = "plays"
    __table_args__ = (UniqueConstraint("game_id", "id"),)

    # The order of arrival, from 1 and without gaps. Game order comes from `scoring.log`.
    position: Mapped[int] = mapped_column(primary_key=True)
    id: Mapped[UUID]
    action_id: Mapped[UUID]
    device_id: Mapped[str]
    scorer_user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    seq: Mapped[int]
    device_ts: Mapped[datetime]
    period: Mapped[int]
    clock_sec: Mapped[int]
    type: Mapped[PlayType]
    team_id: Mapped[UUID | None] = mapped_column(ForeignKey("teams.id"))
    player_id: Mapped[UUID | None] = mapped_column(ForeignKey("players.id"))
    x: Mapped[float | None] = mapped_column(Double)
    y: Mapped[float | None] = mapped_column(Double)
    point_delta: Mapped[int | None]
    target_play_id: Mapped[UUID | None]
    replaces_play_id: Mapped[UUID | None]
    insert_after_play_id: Mapped[UUID | None]


class ScoringDevice(GameKeyColumn, Base):
    __tablename__ = "scoring_devices"

    device_id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    last_sync_at: Mapped[datetime]
    # Another device took over from this one, so its uploads are rejected for review.
    is_retired: Mapped[bool] = mapped_column(default=False)


class GameReopening(Base):
    """The audit record of a final game being reopened, with the result that it had."""

    __tablename__ = "game_reopenings"

    id: Mapped[PrimaryKey]
    game_id: Mapped[UUID] = mapped_column(ForeignKey("games.id", ondelete="CASCADE"), index=True)
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    reason: Mapped[str]
    home_score: Mapped[int]
    away_score: Mapped[int]
    created_at: Mapped[CreationTime]

    user: Mapped[User | None] = relationship(lazy="joined")

    @property
    def operator_name(self) -> str | None:
        return self.user.display_name if self.user else None


class StatColumns:
    points: Mapped[int]
    fg2_made: Mapped[int]
    fg2_attempted: Mapped[int]
    fg3_made: Mapped[int]
    fg3_attempted: Mapped[int]
    ft_made: Mapped[int]
    ft_attempted: Mapped[int]
    offensive_rebounds: Mapped[int]
    defensive_rebounds: Mapped[int]
    rebounds: Mapped[int]
    assists: Mapped[int]
    steals: Mapped[int]
    blocks: Mapped[int]
    turnovers: Mapped[int]
    fouls: Mapped[int]
    technical_fouls: Mapped[int]
    charges: Mapped[int]
    deflections: Mapped[int]
    seconds_played: Mapped[int | None]
    plus_minus: Mapped[int | None]


class StoredShot(TypedDict):
    x: float | None
    y: float | None
    zone: ShotZone | None
    is_made: bool


class PlayerGameTotals(GameKeyColumn, StatColumns, Base):
    """A player's line in a final game. Only a player with an active play has one."""

    __tablename__ = "player_game_totals"

    player_id: Mapped[UUID] = mapped_column(ForeignKey("players.id"), primary_key=True, index=True)
    team_id: Mapped[UUID] = mapped_column(ForeignKey("teams.id"), index=True)
    shots: Mapped[list[StoredShot]] = mapped_column(JSONB, deferred=True)


class TeamGameTotals(GameKeyColumn, StatColumns, Base):
    """A team's totals in a final game that was scored play by play."""

    __tablename__ = "team_game_totals"

    team_id: Mapped[UUID] = mapped_column(ForeignKey("teams.id"), primary_key=True, index=True)
