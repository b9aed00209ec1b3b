from sqlalchemy import ColumnElement, Select, delete, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session, joinedload

from tallyhoop.accounts.models import User
from tallyhoop.errors import ConflictError, NotFoundError
from tallyhoop.events.models import Event
from tallyhoop.follows.models import AlertDefaults, Follow, FollowTarget, FollowTargetType
from tallyhoop.follows.schemas import AlertToggleChange, AlertToggles, FollowDetails
from tallyhoop.games.models import Game
from tallyhoop.games.summary import build_game_summary, load_game_relationships
from tallyhoop.pagination import load_page
from tallyhoop.schemas import Page, PageQuery
from tallyhoop.teams.models import Team

MAX_FOLLOW_COUNT = 500
ALL_ALERTS_ON = AlertToggles(tipoff=True, close=True, final=True, buzzer=True)

_TARGET_COLUMNS = {
    FollowTargetType.GAME: Follow.game_id,
    FollowTargetType.TEAM: Follow.team_id,
    FollowTargetType.EVENT: Follow.event_id,
}


def list_follows(session: Session, *, user: User, page: PageQuery) -> Page[FollowDetails]:
    statement = _select_follows(user).order_by(Follow.created_at.desc(), Follow.id)
    return load_page(session, statement, page=page, build_item=_build_follow_details)


def add_follow(session: Session, *, user: User, target: FollowTarget) -> FollowDetails:
    """Following a target again changes nothing."""
    if not _is_followable(session, target):
        raise NotFoundError(target.type)
    session.execute(
        insert(Follow)
        .values(
            user_id=user.id,
            **{_TARGET_COLUMNS[target.type].key: target.id},
            **dict(get_alert_defaults(session, user=user)),
        )
        .on_conflict_do_nothing()
    )
    follow_count = session.execute(select(func.count()).where(Follow.user_id == user.id))
    if follow_count.scalar_one() > MAX_FOLLOW_COUNT:
        message = f"You can follow at most {MAX_FOLLOW_COUNT} games, teams and events."
        raise ConflictError("too_many_follows", message)
    return _build_follow_details(_get_follow_or_raise(session, user, target))


def remove_follow(session: Session, *, user: User, target: FollowTarget) -> None:
    session.execute(delete(Follow).where(Follow.user_id == user.id, _has_target(target)))


def change_follow_alerts(
    session: Session, *, user: User, target: FollowTarget, change: AlertToggleChange
) -> FollowDetails:
    follow = _get_follow_or_raise(session, user, target)
    for toggle_name, is_on in change.model_dump(exclude_none=True).items():
        setattr(follow, toggle_name, is_on)
    return _build_follow_details(follow)


def get_alert_defaults(session: Session, *, user: User) -> AlertToggles:
    return AlertToggles.model_validate(session.get(AlertDefaults, user.id) or ALL_ALERTS_ON)


def change_all_alerts(session: Session, *, user: User, change: AlertToggleChange) -> AlertToggles:
    """Set the toggles in `change` on every present and future follow of `user`."""
    if toggles := change.model_dump(exclude_none=True):
        session.execute(
            insert(AlertDefaults)
            .values(user_id=user.id, **toggles)
            .on_conflict_do_update(index_elements=[AlertDefaults.user_id], set_=toggles)
        )
        session.execute(update(Follow).where(Follow.user_id == user.id).values(toggles))
    return get_alert_defaults(session, user=user)


def _is_followable(session: Session, target: FollowTarget) -> bool:
    if target.type is FollowTargetType.TEAM:
        team = session.get(Team, target.id)
        return team is not None and team.has_page
    model = Game if target.type is FollowTargetType.GAME else Event
    return session.get(model, target.id) is not None


def _has_target(target: FollowTarget) -> ColumnElement[bool]:
    return _TARGET_COLUMNS[target.type] == target.id


def _select_follows(user: User) -> Select[Follow]:
    return (
        select(Follow)
        .options(
            load_game_relationships(Follow.game), joinedload(Follow.team), joinedload(Follow.event)
        )
        .where(Follow.user_id == user.id, ~Follow.team.has(Team.deleted_at.is_not(None)))
    )


def _get_follow_or_raise(session: Session, user: User, target: FollowTarget) -> Follow:
    follow = session.scalar(_select_follows(user).where(_has_target(target)))
    if follow is None:
        raise NotFoundError("follow")
    return follow


def _build_follow_details(follow: Follow) -> FollowDetails:
    return FollowDetails(
        target_type=follow.target.type,
        target_id=follow.target.id,
        alerts=AlertToggles.model_validate(follow),
        game=follow.game and build_game_summary(follow.game),
        team=follow.team,
        event=follow.event,
    )
