from datetime import datetime
from uuid import UUID

from pydantic import Field

from tallyhoop.games.summary import GameSummary
from tallyhoop.schemas import ApiModel, PageQuery


class SheetListQuery(PageQuery):
    team_id: UUID | None = None


class SheetFile(ApiModel):
    id: UUID
    game_id: UUID
    team_id: UUID
    pdf_url: str
    verified: bool
    verification_code: str | None
    season_key: str
    created_at: datetime


class SheetDetails(SheetFile):
    """The unverified sheet that finalizing a game mails to a team's coaches."""

    game: GameSummary
    is_correction: bool
    sent_to: list[str]
    pending_to: list[str]
    failed_to: list[str]
    verified_copy: SheetFile | None = Field(description="The caller's export of this sheet.")


class ExportRequest(ApiModel):
    sheet_id: UUID
