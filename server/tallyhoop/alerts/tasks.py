"""The jobs that watch a running clock, and that turn a game's alerts into each follower's."""

from uuid import UUID

import structlog
from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from tallyhoop.alerts.messages import build_alert_message
from tallyhoop.alerts.models import AlertKind, GameAlert, PushStatus, PushToken, UserAlert
from tallyhoop.alerts.push import PushGateway
from tallyhoop.alerts.triggers import record_close_finish_by_clock
from tallyhoop.follows.access import is_covered_by_follow
from tallyhoop.follows.models import Follow
from tallyhoop.games.models import Game
from tallyhoop.games.summary import load_game_relationships
from tallyhoop.live.service import lock_game
from tallyhoop.orm import get_current_time

logger = structlog.get_logger()


def check_close_finish(session: Session, game_id: UUID) -> None:
    """Due when a running clock reaches a close finish. It may have been stopped since."""
    lock_game(session, game_id=game_id)
    if game := session.get(Game, game_id):
        record_close_finish_by_clock(session, game=game)


def deliver_game_alerts(session: Session, game_id: UUID, *, push_gateway: PushGateway) -> None:
    """Deliver all of the game's undelivered alerts, oldest first.

    A second job for the game waits on the same rows, so jobs may run in any order.
    """
    statement = (
        select(GameAlert)
        .options(load_game_relationships(GameAlert.game))
        .where(GameAlert.game_id == game_id, GameAlert.delivered_at.is_(None))
        .order_by(GameAlert.id)
        .with_for_update(of=GameAlert)
    )
    for alert in session.scalars(statement).all():
        _deliver_alert(session, alert, push_gateway)
        alert.delivered_at = get_current_time()


def _deliver_alert(session: Session, alert: GameAlert, push_gateway: PushGateway) -> None:
    follower_ids = (
        select(Follow.user_id)
        .join(Game, is_covered_by_follow())
        .where(Game.id == alert.game_id, Follow.created_at <= alert.created_at, _is_enabled(alert))
        .distinct()
    )
    user_alerts = {
        user_id: UserAlert(user_id=user_id, game_alert=alert, push_status=PushStatus.NO_DEVICE)
        for user_id in session.scalars(follower_ids)
    }
    # A push cannot be rolled back, so the rows must be known to insert before it is sent.
    session.add_all(user_alerts.values())
    session.flush()

    devices = session.scalars(select(PushToken).where(PushToken.user_id.in_(follower_ids))).all()
    devices = [device for device in devices if device.user_id in user_alerts]
    if devices:
        push_status = _send_push(alert, [device.token for device in devices], push_gateway)
        for device in devices:
            user_alerts[device.user_id].push_status = push_status


def _is_enabled(alert: GameAlert) -> ColumnElement[bool]:
    """Filter on `Follow`."""
    if alert.is_buzzer:
        return Follow.final | Follow.buzzer
    toggles = {
        AlertKind.TIPOFF: Follow.tipoff,
        AlertKind.CLOSE: Follow.close,
        AlertKind.FINAL: Follow.final,
    }
    return toggles[alert.kind].is_(True)


def _send_push(alert: GameAlert, tokens: list[str], push_gateway: PushGateway) -> PushStatus:
    title, body = build_alert_message(alert)
    try:
        push_gateway.send(tokens, title, body, {"gameId": str(alert.game_id), "kind": alert.kind})
    except Exception as error:
        logger.warning("push_failed", game_alert_id=alert.id, error_type=type(error).__name__)
        return PushStatus.FAILED
    return PushStatus.SENT
