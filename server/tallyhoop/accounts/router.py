from typing import Annotated, cast

from fastapi import APIRouter, Depends, Request
from limits import RateLimitItemPerMinute
from sqlalchemy.orm import Session

from tallyhoop.accounts import service
from tallyhoop.accounts.deletion import delete_user
from tallyhoop.accounts.dependencies import CurrentUser
from tallyhoop.accounts.identity_provider import IdentityProvider
from tallyhoop.accounts.schemas import Account, AuthProvider, SignInRequest, UserSession
from tallyhoop.dependencies import AppDatabase, AppRateLimiter, AppSettings, DatabaseSession

router = APIRouter(tags=["accounts"])


async def get_identity_provider(request: Request) -> IdentityProvider:
    return cast(IdentityProvider, request.app.state.identity_provider)


AppIdentityProvider = Annotated[IdentityProvider, Depends(get_identity_provider)]


def limit_sign_in_rate(request: Request, settings: AppSettings, limiter: AppRateLimiter) -> None:
    limit = RateLimitItemPerMinute(settings.sign_in_attempts_per_minute)
    address = request.client.host if request.client else None
    limiter.count_attempt(limit, action="sign_in", subject=address)


@router.get("/auth/provider")
async def get_auth_provider(provider: AppIdentityProvider) -> AuthProvider:
    return await provider.fetch_configuration()


@router.post("/auth/signin", dependencies=[Depends(limit_sign_in_rate)])
async def sign_in(
    body: SignInRequest, provider: AppIdentityProvider, database: AppDatabase, settings: AppSettings
) -> UserSession:
    # The transaction opens after the exchange, so a slow provider holds no connection.
    identity = await provider.exchange_code(body)

    def start_user_session(session: Session) -> UserSession:
        user = service.upsert_user(session, identity=identity)
        return service.create_user_session(session, settings=settings, user=user)

    return await database.run_transaction(start_user_session)


@router.post("/auth/renew")
def renew_session(
    user: CurrentUser, session: DatabaseSession, settings: AppSettings
) -> UserSession:
    return service.create_user_session(session, settings=settings, user=user)


@router.get("/me")
def get_account(user: CurrentUser, session: DatabaseSession) -> Account:
    return service.build_account(session, user=user)


@router.delete("/me", status_code=204)
def delete_account(user: CurrentUser, session: DatabaseSession) -> None:
    delete_user(session, user=user)
