"""The OpenID Connect provider: discovery, the code exchange and the ID token's checks."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass

import httpx2
import structlog
from authlib.common.errors import AuthlibBaseError
from authlib.integrations.starlette_client import OAuth

from tallyhoop.accounts.schemas import AuthProvider, SignInRequest
from tallyhoop.errors import UnauthenticatedError, UnavailableError
from tallyhoop.schemas import MAX_NAME_LENGTH
from tallyhoop.settings import Settings

SCOPES = ["openid", "email", "profile"]
TIMEOUT_SECONDS = 8

logger = structlog.get_logger()


@dataclass(frozen=True)
class Identity:
    subject: str
    verified_email: str | None
    display_name: str | None


def _build_refusal() -> UnauthenticatedError:
    return UnauthenticatedError("sign_in_refused", "We couldn't sign you in. Try again.")


@contextmanager
def _translate_provider_errors() -> Iterator[None]:
    try:
        yield
    except AuthlibBaseError as error:
        logger.warning("sign_in_refused", oauth_error=error.error)
        raise _build_refusal() from None
    except (httpx2.HTTPError, ValueError) as error:
        # Authlib raises ValueError for a reply that is not JSON.
        logger.error("identity_provider_unavailable", error_type=type(error).__name__)
        message = "Sign-in is unavailable for a moment. Try again."
        raise UnavailableError("provider_unavailable", message) from None


def _clean_display_name(name: str) -> str | None:
    return "".join(filter(str.isprintable, name)).strip()[:MAX_NAME_LENGTH] or None


class IdentityProvider:
    def __init__(
        self, settings: Settings, transport: httpx2.AsyncBaseTransport | None = None
    ) -> None:
        secret = settings.oidc_client_secret
        self._client_id = settings.oidc_client_id
        self._client = OAuth().register(
            "identity_provider",
            client_id=settings.oidc_client_id,
            client_secret=secret.get_secret_value() if secret else None,
            server_metadata_url=(
                f"{settings.oidc_issuer.rstrip('/')}/.well-known/openid-configuration"
            ),
            client_kwargs={"timeout": TIMEOUT_SECONDS, "transport": transport},
        )

    async def fetch_configuration(self) -> AuthProvider:
        with _translate_provider_errors():
            metadata = await self._client.load_server_metadata()
        return AuthProvider(
            authorization_endpoint=metadata["authorization_endpoint"],
            client_id=self._client_id,
            scopes=SCOPES,
        )

    async def exchange_code(self, sign_in: SignInRequest) -> Identity:
        with _translate_provider_errors():
            token = await self._client.fetch_access_token(
                sign_in.redirect_uri, code=sign_in.code, code_verifier=sign_in.code_verifier
            )
            id_claims = await self._client.parse_id_token(token, nonce=sign_in.nonce)
            if id_claims is None:
                raise _build_refusal()
            # An ID token need not carry the address or the name.
            profile = await self._client.userinfo(token=token)
        if profile["sub"] != id_claims["sub"]:
            raise _build_refusal()

        email = profile.get("email") if profile.get("email_verified") is True else None
        return Identity(
            subject=id_claims["sub"],
            verified_email=email.lower() if email else None,
            display_name=_clean_display_name(profile.get("name") or ""),
        )
