from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ColumnElement, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tallyhoop.accounts.models import User
from tallyhoop.games.models import Game
from tallyhoop.orm import Base, CreationTime, PrimaryKey
from tallyhoop.teams.models import Team


class DeliveryStatus(StrEnum):
    PENDING = "pending"
    SENT = "sent"
    FAILED = "failed"


class StatSheet(Base):
    """One team's sheet for one finalization of a game, or a user's verified copy of it."""

    __tablename__ = "stat_sheets"
    __table_args__ = (Index(None, "team_id", "finalized_at"),)

    id: Mapped[PrimaryKey]
    game_id: Mapped[UUID] = mapped_column(ForeignKey("games.id", ondelete="CASCADE"), index=True)
    team_id: Mapped[UUID] = mapped_column(ForeignKey("teams.id", ondelete="CASCADE"))
    # Set on a verified copy only.
    verification_code: Mapped[str | None] = mapped_column(unique=True)
    season_key: Mapped[str]
    created_by_user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    created_at: Mapped[CreationTime]

    # The result as finalized, which the verification page still shows after a correction.
    finalized_at: Mapped[datetime]
    home_score: Mapped[int]
    away_score: Mapped[int]
    is_correction: Mapped[bool]
    is_superseded: Mapped[bool] = mapped_column(default=False)

    game: Mapped[Game] = relationship(lazy="raise_on_sql")
    team: Mapped[Team] = relationship(lazy="raise_on_sql")
    deliveries: Mapped[list["SheetDelivery"]] = relationship(
        lazy="raise_on_sql", order_by="SheetDelivery.email", cascade="all, delete-orphan"
    )

    @classmethod
    def is_exported_by(cls, user: User) -> ColumnElement[bool]:
        return cls.verification_code.is_not(None) & (cls.created_by_user_id == user.id)

    @property
    def verified(self) -> bool:
        return self.verification_code is not None

    @property
    def pdf_url(self) -> str:
        return f"/sheets/{self.id}/pdf"

    @property
    def sent_to(self) -> list[str]:
        return self.get_addresses(DeliveryStatus.SENT)

    def get_addresses(self, status: DeliveryStatus) -> list[str]:
        return [delivery.email for delivery in self.deliveries if delivery.status is status]


class SheetDelivery(Base):
    """The mail of one sheet to one coach."""

    __tablename__ = "sheet_deliveries"
    __table_args__ = (UniqueConstraint("sheet_id", "email"),)

    id: Mapped[PrimaryKey]
    sheet_id: Mapped[UUID] = mapped_column(ForeignKey("stat_sheets.id", ondelete="CASCADE"))
    email: Mapped[str]
    status: Mapped[DeliveryStatus] = mapped_column(default=DeliveryStatus.PENDING)
    failure_count: Mapped[int] = mapped_column(default=0)


class SheetPdf(Base):
    __tablename__ = "sheet_pdfs"

    sheet_id: Mapped[UUID] = mapped_column(
        ForeignKey("stat_sheets.id", ondelete="CASCADE"), primary_key=True
    )
    # A hash of everything that the PDF shows. A different hash means that it must be rebuilt.
    fingerprint: Mapped[str]
    content: Mapped[bytes]
