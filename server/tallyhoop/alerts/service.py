"""A user's list of alerts, and the devices that they are pushed to."""

from sqlalchemy import delete, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session, joinedload

from tallyhoop.accounts.models import User
from tallyhoop.alerts.messages import build_alert_message
from tallyhoop.alerts.models import GameAlert, PushToken, UserAlert
from tallyhoop.alerts.schemas import Alert
from tallyhoop.games.summary import build_game_options
from tallyhoop.orm import get_current_time
from tallyhoop.pagination import load_page
from tallyhoop.schemas import Page, PageQuery

MAX_DEVICE_COUNT = 10


def list_alerts(session: Session, *, user: User, page: PageQuery) -> Page[Alert]:
    statement = (
        select(UserAlert)
        .options(
            joinedload(UserAlert.game_alert)
            .joinedload(GameAlert.game)
            .options(*build_game_options())
        )
        .where(UserAlert.user_id == user.id)
        .order_by(UserAlert.game_alert_id.desc())
    )
    return load_page(session, statement, page=page, build_item=_build_alert)


def count_unread_alerts(session: Session, *, user: User) -> int:
    statement = select(func.count()).where(UserAlert.user_id == user.id, ~UserAlert.is_read)
    return session.execute(statement).scalar_one()


def mark_alerts_read(session: Session, *, user: User, latest_alert_id: int) -> None:
    session.execute(
        update(UserAlert)
        .where(UserAlert.user_id == user.id, ~UserAlert.is_read)
        .where(UserAlert.game_alert_id <= latest_alert_id)
        .values(is_read=True)
    )


def register_push_token(session: Session, *, user: User, token: str) -> None:
    """Move `token` to `user`, and keep only their `MAX_DEVICE_COUNT` newest tokens."""
    columns = {"user_id": user.id, "registered_at": get_current_time()}
    session.execute(
        insert(PushToken)
        .values(token=token, **columns)
        .on_conflict_do_update(index_elements=[PushToken.token], set_=columns)
    )
    surplus_tokens = (
        select(PushToken.token)
        .where(PushToken.user_id == user.id)
        .order_by(PushToken.registered_at.desc())
        .offset(MAX_DEVICE_COUNT)
    )
    session.execute(delete(PushToken).where(PushToken.token.in_(surplus_tokens)))


def remove_push_token(session: Session, *, user: User, token: str) -> None:
    session.execute(delete(PushToken).where(PushToken.user_id == user.id, PushToken.token == token))


def _build_alert(user_alert: UserAlert) -> Alert:
    alert = user_alert.game_alert
    title, body = build_alert_message(alert)
    return Alert(
        id=alert.id,
        game_id=alert.game_id,
        kind=alert.kind,
        is_buzzer=alert.is_buzzer,
        title=title,
        body=body,
        created_at=alert.created_at,
        is_read=user_alert.is_read,
        push_status=user_alert.push_status,
    )
