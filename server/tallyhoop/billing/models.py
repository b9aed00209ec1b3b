from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tallyhoop.orm import Base, get_current_time


class Entitlement(Base):
    """A user's coach subscription, as the `ReceiptVerifier` last reported it."""

    __tablename__ = "entitlements"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    # Unique, so that one purchase entitles one account at a time.
    subscription_id: Mapped[str] = mapped_column(unique=True)
    expires_at: Mapped[datetime]

    @property
    def coach_active(self) -> bool:
        return self.expires_at > get_current_time()


class ExportCount(Base):
    """The free verified exports that a user has used in one season."""

    __tablename__ = "export_counts"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    season_key: Mapped[str] = mapped_column(primary_key=True)
    count: Mapped[int]
