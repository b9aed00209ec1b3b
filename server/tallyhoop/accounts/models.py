from uuid import UUID

from sqlalchemy import ColumnElement, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tallyhoop.orm import Base, CreationTime, PrimaryKey


class User(Base):
    __tablename__ = "users"

    id: Mapped[PrimaryKey]
    auth_subject: Mapped[str] = mapped_column(unique=True)
    # Lower case, and null unless the provider verified it: roles are granted by address.
    email: Mapped[str | None] = mapped_column(index=True)
    display_name: Mapped[str | None]
    created_at: Mapped[CreationTime]


class RoleHolderColumns:
    """Names who holds a role: an account, or an address whose owner may not have signed in yet."""

    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    email: Mapped[str | None] = mapped_column(index=True)

    @classmethod
    def is_held_by(cls, user: User) -> ColumnElement[bool]:
        if user.email is None:
            return cls.user_id == user.id
        return (cls.user_id == user.id) | (cls.email == user.email)
