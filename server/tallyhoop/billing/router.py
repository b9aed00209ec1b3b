from typing import Annotated, cast

from fastapi import APIRouter, Depends, Request
from limits import RateLimitItemPerHour

from tallyhoop.accounts.dependencies import CurrentUser, TokenUserId
from tallyhoop.billing import service
from tallyhoop.billing.receipts import ReceiptVerifier, VerifiedPurchase
from tallyhoop.billing.schemas import PurchaseReceipt, Subscription
from tallyhoop.dependencies import AppRateLimiter, DatabaseSession
from tallyhoop.errors import InvalidInputError

router = APIRouter(tags=["billing"])

RECEIPT_RATE_LIMIT = RateLimitItemPerHour(60)


def verify_receipt(
    body: PurchaseReceipt, user_id: TokenUserId, limiter: AppRateLimiter, request: Request
) -> VerifiedPurchase:
    limiter.count_attempt(RECEIPT_RATE_LIMIT, action="verify_receipt", subject=user_id)
    purchase = cast(ReceiptVerifier, request.app.state.receipt_verifier).verify(body.receipt)
    if purchase is None:
        raise InvalidInputError("receipt_refused", "The store did not confirm this purchase.")
    return purchase


@router.get("/me/subscription")
def get_subscription(user: CurrentUser, session: DatabaseSession) -> Subscription:
    return service.get_subscription(session, user_id=user.id)


@router.post("/me/subscription")
def submit_receipt(
    # Listed before the session, so that a slow store holds no database connection.
    purchase: Annotated[VerifiedPurchase, Depends(verify_receipt)],
    user: CurrentUser,
    session: DatabaseSession,
) -> Subscription:
    service.apply_purchase(session, user_id=user.id, purchase=purchase)
    return service.get_subscription(session, user_id=user.id)
