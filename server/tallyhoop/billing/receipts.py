from dataclasses import dataclass
from datetime import datetime
from typing import Protocol


@dataclass(frozen=True)
class VerifiedPurchase:
    subscription_id: str
    """The store's id of the subscription, which stays the same across renewals."""
    expires_at: datetime


class ReceiptVerifier(Protocol):
    def verify(self, receipt: str) -> VerifiedPurchase | None:
        """Return the purchase that `receipt` proves, or None if it proves none."""


class UnconfiguredReceiptVerifier:
    """Production's verifier until it has a billing vendor."""

    def verify(self, receipt: str) -> VerifiedPurchase | None:
        return None
