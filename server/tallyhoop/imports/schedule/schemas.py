from datetime import datetime
from uuid import UUID

from pydantic import Field

from tallyhoop.schemas import ApiModel, Name


class ImportedTeam(ApiModel):
    name: Name
    team_id: UUID | None = Field(description="Null for a name that becomes an opponent.")


class ImportedGame(ApiModel):
    row_number: int
    start_at: datetime
    court: Name | None
    home: ImportedTeam
    away: ImportedTeam


class RowProblem(ApiModel):
    row_number: int
    cause: str


class ScheduleImport(ApiModel):
    time_zone: str
    games: list[ImportedGame] = Field(description="The games that the event does not have yet.")
    new_courts: list[str] = Field(description="Courts that saving adds to the event.")
    problems: list[RowProblem] = Field(description="The file can be saved only without any.")
    existing_game_count: int
    skipped_row_count: int
