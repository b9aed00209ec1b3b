"""The devices that score a game: when each last synced, and which were taken over."""

from uuid import UUID

from sqlalchemy import bindparam, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from tallyhoop.accounts.models import User
from tallyhoop.errors import InvalidInputError, NotFoundError
from tallyhoop.orm import get_current_time
from tallyhoop.plays.models import ScoringDevice
from tallyhoop.plays.schemas import ScorerDevice, TakeOver
from tallyhoop.schemas import MAX_PAGE_SIZE

_SELECT_RETIRED_IDS = select(ScoringDevice.device_id).where(
    ScoringDevice.game_id == bindparam("game_id"), ScoringDevice.is_retired
)
_INSERT_DEVICE = insert(ScoringDevice)
_UPSERT_DEVICE = _INSERT_DEVICE.on_conflict_do_update(
    index_elements=[ScoringDevice.game_id, ScoringDevice.device_id],
    set_={
        "user_id": _INSERT_DEVICE.excluded.user_id,
        "last_sync_at": _INSERT_DEVICE.excluded.last_sync_at,
    },
)


def record_device_sync(session: Session, *, game_id: UUID, device_id: str, user: User) -> None:
    row = {
        "game_id": game_id,
        "device_id": device_id,
        "user_id": user.id,
        "last_sync_at": get_current_time(),
    }
    session.connection().execute(_UPSERT_DEVICE, row)


def load_retired_device_ids(session: Session, *, game_id: UUID) -> set[str]:
    return set(session.connection().scalars(_SELECT_RETIRED_IDS, {"game_id": game_id}))


def list_devices(session: Session, *, game_id: UUID) -> list[ScorerDevice]:
    rows = session.execute(
        select(
            ScoringDevice.device_id,
            User.display_name.label("scorer_name"),
            ScoringDevice.last_sync_at,
            ScoringDevice.is_retired,
        )
        .outerjoin(User)
        .where(ScoringDevice.game_id == game_id)
        .order_by(ScoringDevice.last_sync_at.desc())
        .limit(MAX_PAGE_SIZE)
    )
    return [ScorerDevice.model_validate(row) for row in rows]


def take_over_device(session: Session, *, game_id: UUID, user: User, take_over: TakeOver) -> None:
    if take_over.device_id == take_over.retired_device_id:
        message = "A device cannot take over from itself."
        raise InvalidInputError("same_device", message, field="retiredDeviceId")
    _set_device_retired(
        session, game_id=game_id, device_id=take_over.retired_device_id, is_retired=True
    )
    record_device_sync(session, game_id=game_id, device_id=take_over.device_id, user=user)
    _set_device_retired(session, game_id=game_id, device_id=take_over.device_id, is_retired=False)


def _set_device_retired(
    session: Session, *, game_id: UUID, device_id: str, is_retired: bool
) -> None:
    updated_id = session.scalar(
        update(ScoringDevice)
        .where(ScoringDevice.game_id == game_id, ScoringDevice.device_id == device_id)
        .values(is_retired=is_retired)
        .returning(ScoringDevice.device_id)
    )
    if updated_id is None:
        raise NotFoundError("device")
