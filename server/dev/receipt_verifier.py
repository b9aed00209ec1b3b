from pydantic import AwareDatetime, ValidationError

from tallyhoop.billing.receipts import VerifiedPurchase
from tallyhoop.schemas import ApiModel


class FakeReceipt(ApiModel):
    """The JSON that the app's fake `Billing` issues."""

    subscription_id: str
    expires_at: AwareDatetime


class FakeReceiptVerifier:
    """Believes any well-formed `FakeReceipt`."""

    def verify(self, receipt: str) -> VerifiedPurchase | None:
        try:
            fake_receipt = FakeReceipt.model_validate_json(receipt)
        except ValidationError:
            return None
        return VerifiedPurchase(fake_receipt.subscription_id, fake_receipt.expires_at)
