from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.orm import Session

from tallyhoop.accounts.models import User
from tallyhoop.accounts.tokens import build_session_expired_error, decode_session_token
from tallyhoop.dependencies import AppSettings, DatabaseSession
from tallyhoop.errors import UnauthenticatedError

Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_token_user_id(settings: AppSettings, credentials: Credentials) -> UUID:
    if credentials is None:
        raise UnauthenticatedError("sign_in_required", "Sign in to continue.")
    return decode_session_token(settings, credentials.credentials)


TokenUserId = Annotated[UUID, Depends(get_token_user_id)]


def load_session_user(session: Session, user_id: UUID) -> User:
    """Load the token's user. The token of a deleted account counts as expired."""
    user = session.get(User, user_id)
    if user is None:
        raise build_session_expired_error()
    return user


def get_current_user(user_id: TokenUserId, session: DatabaseSession) -> User:
    return load_session_user(session, user_id)


CurrentUser = Annotated[User, Depends(get_current_user)]
