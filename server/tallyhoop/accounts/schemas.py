from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from tallyhoop.schemas import ApiModel

OAuthParameter = Annotated[str, StringConstraints(pattern=r"^[\x20-\x7e]+$", max_length=4096)]


class Role(StrEnum):
    OPERATOR = "operator"
    SCORER = "scorer"
    COACH = "coach"
    GUARDIAN = "guardian"


class AuthProvider(ApiModel):
    """What the app needs to start the authorization code flow."""

    authorization_endpoint: str
    client_id: str
    scopes: list[str]


class SignInRequest(ApiModel):
    code: OAuthParameter
    code_verifier: OAuthParameter
    redirect_uri: OAuthParameter
    nonce: OAuthParameter


class Account(ApiModel):
    id: UUID
    email: str | None
    display_name: str | None
    roles: list[Role]
    created_at: datetime


class UserSession(ApiModel):
    token: str
    expires_at: datetime
    user: Account
