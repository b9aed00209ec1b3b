"""Session tokens, which the API signs itself after the provider has identified the user."""

from datetime import timedelta
from uuid import UUID

import jwt

from tallyhoop.errors import UnauthenticatedError
from tallyhoop.orm import get_current_time
from tallyhoop.settings import Settings

SESSION_LIFETIME = timedelta(days=30)
_ALGORITHM = "HS256"


def build_session_expired_error() -> UnauthenticatedError:
    return UnauthenticatedError("session_expired", "Your session has ended. Sign in again.")


def create_session_token(settings: Settings, user_id: UUID) -> str:
    claims = {"sub": str(user_id), "exp": get_current_time() + SESSION_LIFETIME}
    return jwt.encode(claims, _load_signing_key(settings), _ALGORITHM)


def decode_session_token(settings: Settings, token: str) -> UUID:
    """Return the user id in `token`, or raise `UnauthenticatedError`."""
    try:
        claims = jwt.decode(
            token,
            _load_signing_key(settings),
            algorithms=[_ALGORITHM],
            options={"require": ["sub", "exp"]},
        )
    except jwt.InvalidTokenError:
        raise build_session_expired_error() from None
    return UUID(claims["sub"])


def _load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.from_secret(settings.session_secret.get_secret_value(), _ALGORITHM)
