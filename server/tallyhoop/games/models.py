from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ColumnElement, ForeignKey, Index, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tallyhoop.accounts.models import RoleHolderColumns
from tallyhoop.codes import generate_code
from tallyhoop.events.models import Event
from tallyhoop.games.rules import RuleColumns
from tallyhoop.orm import Base, CreationTime, PrimaryKey
from tallyhoop.teams.models import Team


class GameStatus(StrEnum):
    SCHEDULED = "scheduled"
    LIVE = "live"
    FINAL = "final"


class ResultType(StrEnum):
    """Where the score comes from: the play log, or an operator's entry without statistics."""

    PLAYS = "plays"
    SCORE_ONLY = "score_only"
    FORFEIT = "forfeit"


def generate_share_slug() -> str:
    return generate_code().lower()


class Game(RuleColumns, Base):
    __tablename__ = "games"
    __table_args__ = (Index(None, "status", "start_at"),)

    id: Mapped[PrimaryKey]
    # Null once the organization that scheduled the game is deleted.
    organization_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("organizations.id", ondelete="SET NULL"), index=True
    )
    event_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("events.id", ondelete="SET NULL"), index=True
    )
    home_team_id: Mapped[UUID] = mapped_column(ForeignKey("teams.id"), index=True)
    away_team_id: Mapped[UUID] = mapped_column(ForeignKey("teams.id"), index=True)
    share_slug: Mapped[str] = mapped_column(unique=True, default=generate_share_slug)
    court: Mapped[str | None]
    start_at: Mapped[datetime]
    time_zone: Mapped[str]
    status: Mapped[GameStatus] = mapped_column(default=GameStatus.SCHEDULED)
    result_type: Mapped[ResultType] = mapped_column(default=ResultType.PLAYS)
    finalized_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]
    # Invited teams whose operator revoked the grant after tip-off.
    revoked_team_ids: Mapped[list[UUID]] = mapped_column(
        ARRAY(Uuid), default=list, server_default="{}"
    )

    tracks_clock: Mapped[bool] = mapped_column(default=True)
    tracks_substitutions: Mapped[bool] = mapped_column(default=True)
    clock_period: Mapped[int] = mapped_column(default=1)
    clock_sec: Mapped[int] = mapped_column(default=0)
    clock_is_running: Mapped[bool] = mapped_column(default=False)
    # Null until a scorer first writes the clock.
    clock_device_ts: Mapped[datetime | None]

    # Caches of the play log, written in the transaction that changes it.
    home_score: Mapped[int] = mapped_column(default=0)
    away_score: Mapped[int] = mapped_column(default=0)
    # The period in play, or during a break the one that ended.
    current_period: Mapped[int] = mapped_column(default=1)
    is_period_break: Mapped[bool] = mapped_column(default=False)
    last_activity_at: Mapped[datetime | None]

    # Incremented by any change to the public view, and by any feed change but an append.
    game_version: Mapped[int] = mapped_column(default=1)
    feed_version: Mapped[int] = mapped_column(default=1)

    event: Mapped[Event | None] = relationship(lazy="raise_on_sql")
    home_team: Mapped[Team] = relationship(foreign_keys=[home_team_id], lazy="raise_on_sql")
    away_team: Mapped[Team] = relationship(foreign_keys=[away_team_id], lazy="raise_on_sql")

    @property
    def has_plays(self) -> bool:
        return self.status != GameStatus.SCHEDULED and self.result_type == ResultType.PLAYS

    def publishes_full_names(self, team_id: UUID) -> bool:
        """An event publishes a team's full names only while the team's operator consents."""
        if self.event is None or team_id in self.revoked_team_ids:
            return False
        return self.event.publish_full_names


class GamePlayer(Base):
    """The jersey that a player wore in one game, which later roster edits leave alone."""

    __tablename__ = "game_players"

    game_id: Mapped[UUID] = mapped_column(
        ForeignKey("games.id", ondelete="CASCADE"), primary_key=True
    )
    player_id: Mapped[UUID] = mapped_column(ForeignKey("players.id"), primary_key=True, index=True)
    jersey: Mapped[str]


class ScoringScopeColumns:
    """The games that a scorer may score: one game, or every game on one court of an event."""

    game_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("games.id", ondelete="CASCADE"), index=True
    )
    event_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("events.id", ondelete="CASCADE"), index=True
    )
    court: Mapped[str | None]

    @classmethod
    def covers_game(cls) -> ColumnElement[bool]:
        """Join condition with `Game`."""
        is_on_court = (cls.event_id == Game.event_id) & (cls.court == Game.court)
        return (cls.game_id == Game.id) | is_on_court


class ScorerCode(ScoringScopeColumns, Base):
    __tablename__ = "scorer_codes"

    id: Mapped[PrimaryKey]
    code: Mapped[str] = mapped_column(unique=True, default=generate_code)
    created_at: Mapped[CreationTime]


class ScorerAssignment(RoleHolderColumns, ScoringScopeColumns, Base):
    __tablename__ = "scorer_assignments"

    id: Mapped[PrimaryKey]
    # Revoking a code deletes it, and with it the assignments that it granted.
    scorer_code_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("scorer_codes.id", ondelete="CASCADE"), index=True
    )
    created_at: Mapped[CreationTime]
