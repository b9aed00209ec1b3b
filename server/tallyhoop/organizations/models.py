from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tallyhoop.accounts.models import RoleHolderColumns
from tallyhoop.orm import Base, CreationTime, PrimaryKey


class ProgramType(StrEnum):
    CLUB = "club"
    HIGH_SCHOOL = "high_school"


class Organization(Base):
    __tablename__ = "organizations"

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    type: Mapped[ProgramType]
    created_at: Mapped[CreationTime]


class OrganizationOwner(RoleHolderColumns, Base):
    __tablename__ = "organization_owners"

    id: Mapped[PrimaryKey]
    organization_id: Mapped[UUID] = mapped_column(
        ForeignKey("organizations.id", ondelete="CASCADE"), index=True
    )
    created_at: Mapped[CreationTime]
