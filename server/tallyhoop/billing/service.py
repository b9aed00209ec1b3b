from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from tallyhoop.billing.models import Entitlement, ExportCount
from tallyhoop.billing.receipts import VerifiedPurchase
from tallyhoop.billing.schemas import CoachEntitlement, ExportQuota, Subscription
from tallyhoop.errors import PaymentRequiredError
from tallyhoop.orm import get_current_time
from tallyhoop.seasons import get_season_key

FREE_EXPORTS_PER_SEASON = 3

_NO_ENTITLEMENT = CoachEntitlement(coach_active=False, expires_at=None)


def get_subscription(session: Session, *, user_id: UUID) -> Subscription:
    season_key = get_season_key(get_current_time().date())
    export_count = session.get(ExportCount, (user_id, season_key))
    return Subscription(
        entitlement=_get_entitlement(session, user_id),
        quota=ExportQuota(
            season_key=season_key,
            used_count=export_count.count if export_count else 0,
            limit=FREE_EXPORTS_PER_SEASON,
        ),
    )


def apply_purchase(session: Session, *, user_id: UUID, purchase: VerifiedPurchase) -> None:
    """Entitle `user_id`, and no longer any other account that restored the same purchase."""
    session.execute(
        delete(Entitlement).where(
            Entitlement.subscription_id == purchase.subscription_id, Entitlement.user_id != user_id
        )
    )
    columns = {"subscription_id": purchase.subscription_id, "expires_at": purchase.expires_at}
    session.execute(
        insert(Entitlement)
        .values(user_id=user_id, **columns)
        .on_conflict_do_update(index_elements=[Entitlement.user_id], set_=columns)
    )


def count_export(session: Session, *, user_id: UUID) -> None:
    """Use one free export unless the user subscribes, or raise `PaymentRequiredError`."""
    if _get_entitlement(session, user_id).coach_active:
        return
    new_count = session.scalar(
        insert(ExportCount)
        .values(user_id=user_id, season_key=get_season_key(get_current_time().date()), count=1)
        .on_conflict_do_update(
            index_elements=[ExportCount.user_id, ExportCount.season_key],
            set_={"count": ExportCount.count + 1},
            where=ExportCount.count < FREE_EXPORTS_PER_SEASON,
        )
        .returning(ExportCount.count)
    )
    if new_count is None:
        message = f"You have used your {FREE_EXPORTS_PER_SEASON} free verified exports this season."
        raise PaymentRequiredError("export_quota_exceeded", message)


def _get_entitlement(session: Session, user_id: UUID) -> CoachEntitlement:
    return CoachEntitlement.model_validate(session.get(Entitlement, user_id) or _NO_ENTITLEMENT)
