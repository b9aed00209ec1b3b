from fastapi import APIRouter

from tallyhoop.accounts.dependencies import CurrentUser
from tallyhoop.alerts import service
from tallyhoop.alerts.schemas import Alert, AlertsRead, DeviceToken, UnreadAlerts
from tallyhoop.dependencies import DatabaseSession, Pagination
from tallyhoop.schemas import Page

router = APIRouter(tags=["alerts"])


@router.get("/me/alerts")
def list_alerts(user: CurrentUser, page: Pagination, session: DatabaseSession) -> Page[Alert]:
    return service.list_alerts(session, user=user, page=page)


@router.get("/me/alerts/unread")
def count_unread_alerts(user: CurrentUser, session: DatabaseSession) -> UnreadAlerts:
    return UnreadAlerts(count=service.count_unread_alerts(session, user=user))


@router.post("/me/alerts/read", status_code=204)
def mark_alerts_read(user: CurrentUser, body: AlertsRead, session: DatabaseSession) -> None:
    service.mark_alerts_read(session, user=user, latest_alert_id=body.latest_alert_id)


@router.post("/me/push-tokens", status_code=204)
def register_push_token(user: CurrentUser, body: DeviceToken, session: DatabaseSession) -> None:
    service.register_push_token(session, user=user, token=body.token)


@router.post("/me/push-tokens/remove", status_code=204)
def remove_push_token(user: CurrentUser, body: DeviceToken, session: DatabaseSession) -> None:
    """The token is in the body to keep it out of proxy logs."""
    service.remove_push_token(session, user=user, token=body.token)
