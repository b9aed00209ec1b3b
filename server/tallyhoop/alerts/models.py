from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tallyhoop.games.models import Game
from tallyhoop.orm import Base, CreationTime


class AlertKind(StrEnum):
    TIPOFF = "tipoff"
    CLOSE = "close"
    FINAL = "final"


class PushStatus(StrEnum):
    SENT = "sent"
    FAILED = "failed"
    NO_DEVICE = "no_device"


class GameAlert(Base):
    """A moment that a game's followers are told about, with the scoreboard at that moment."""

    __tablename__ = "game_alerts"
    __table_args__ = (UniqueConstraint("game_id", "kind"),)

    # Sequential, because it orders delivery and the list in the app.
    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    game_id: Mapped[UUID] = mapped_column(ForeignKey("games.id", ondelete="CASCADE"))
    kind: Mapped[AlertKind]
    is_buzzer: Mapped[bool] = mapped_column(default=False)
    home_score: Mapped[int]
    away_score: Mapped[int]
    period: Mapped[int | None]
    clock_sec: Mapped[int | None]
    created_at: Mapped[CreationTime]
    delivered_at: Mapped[datetime | None]

    game: Mapped[Game] = relationship(lazy="raise_on_sql")


class UserAlert(Base):
    """One follower's copy of a `GameAlert`, and the outcome of its push."""

    __tablename__ = "user_alerts"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    game_alert_id: Mapped[int] = mapped_column(
        ForeignKey("game_alerts.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    push_status: Mapped[PushStatus]
    is_read: Mapped[bool] = mapped_column(default=False)

    game_alert: Mapped[GameAlert] = relationship(lazy="raise_on_sql")


class PushToken(Base):
    """A device, which belongs to the user who registered it last."""

    __tablename__ = "push_tokens"

    token: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    registered_at: Mapped[CreationTime]
