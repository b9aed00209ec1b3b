from datetime import datetime
from uuid import UUID

from pydantic import Field

from tallyhoop.alerts.models import AlertKind, PushStatus
from tallyhoop.schemas import ApiModel


class Alert(ApiModel):
    id: int = Field(description="Greater for a later alert.")
    game_id: UUID
    kind: AlertKind
    is_buzzer: bool
    title: str
    body: str
    created_at: datetime
    is_read: bool
    push_status: PushStatus


class UnreadAlerts(ApiModel):
    count: int


class AlertsRead(ApiModel):
    latest_alert_id: int = Field(ge=1, le=2**53, description="The newest alert that was shown.")


class DeviceToken(ApiModel):
    # Printable ASCII, and short enough for a B-tree index entry.
    token: str = Field(pattern=r"^[!-~]+$", max_length=1024)
