from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends

from tallyhoop.accounts.dependencies import CurrentUser
from tallyhoop.dependencies import DatabaseSession, Pagination
from tallyhoop.follows import games, service
from tallyhoop.follows.models import FollowTarget, FollowTargetType
from tallyhoop.follows.schemas import AlertToggleChange, AlertToggles, FollowDetails, FollowedGames
from tallyhoop.schemas import Page

router = APIRouter(tags=["follows"])


async def get_follow_target(target_type: FollowTargetType, target_id: UUID) -> FollowTarget:
    return FollowTarget(target_type, target_id)


PathTarget = Annotated[FollowTarget, Depends(get_follow_target)]


@router.get("/me/follows")
def list_follows(
    user: CurrentUser, page: Pagination, session: DatabaseSession
) -> Page[FollowDetails]:
    return service.list_follows(session, user=user, page=page)


@router.put("/me/follows/{target_type}/{target_id}")
def add_follow(user: CurrentUser, target: PathTarget, session: DatabaseSession) -> FollowDetails:
    return service.add_follow(session, user=user, target=target)


@router.patch("/me/follows/{target_type}/{target_id}")
def change_follow_alerts(
    user: CurrentUser, target: PathTarget, body: AlertToggleChange, session: DatabaseSession
) -> FollowDetails:
    return service.change_follow_alerts(session, user=user, target=target, change=body)


@router.delete("/me/follows/{target_type}/{target_id}", status_code=204)
def remove_follow(user: CurrentUser, target: PathTarget, session: DatabaseSession) -> None:
    service.remove_follow(session, user=user, target=target)


@router.get("/me/followed-games")
def list_followed_games(user: CurrentUser, session: DatabaseSession) -> FollowedGames:
    return games.list_followed_games(session, user=user)


@router.get("/me/alert-settings")
def get_alert_settings(user: CurrentUser, session: DatabaseSession) -> AlertToggles:
    """The toggles that a new follow starts with."""
    return service.get_alert_defaults(session, user=user)


@router.patch("/me/alert-settings")
def change_alert_settings(
    user: CurrentUser, body: AlertToggleChange, session: DatabaseSession
) -> AlertToggles:
    """Set toggles on every present and future follow."""
    return service.change_all_alerts(session, user=user, change=body)
