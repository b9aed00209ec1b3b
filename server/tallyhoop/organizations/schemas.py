from uuid import UUID

from tallyhoop.games.summary import TeamSummary
from tallyhoop.organizations.models import ProgramType
from tallyhoop.schemas import ApiModel, EmailAddress, Name


class OrganizationFields(ApiModel):
    name: Name
    type: ProgramType


class OwnerCreate(ApiModel):
    email: EmailAddress


class OwnerRecord(ApiModel):
    id: UUID
    email: str | None
    display_name: str | None
    is_current_user: bool


class OrganizationRecord(ApiModel):
    id: UUID
    name: str
    type: ProgramType
    owners: list[OwnerRecord]
    teams: list[TeamSummary]
