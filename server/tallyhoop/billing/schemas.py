from datetime import datetime

from pydantic import Field

from tallyhoop.schemas import ApiModel


class CoachEntitlement(ApiModel):
    coach_active: bool
    expires_at: datetime | None


class ExportQuota(ApiModel):
    """The free allowance. Exports made with a subscription are not counted."""

    season_key: str
    used_count: int
    limit: int


class Subscription(ApiModel):
    entitlement: CoachEntitlement
    quota: ExportQuota


class PurchaseReceipt(ApiModel):
    receipt: str = Field(min_length=1, max_length=100_000)
