from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, HttpUrl, StringConstraints, ValidationError

from tallyhoop.codes import TypedCode
from tallyhoop.games.summary import TeamSummary
from tallyhoop.organizations.models import ProgramType
from tallyhoop.schemas import ApiModel, EmailAddress, Name
from tallyhoop.teams.colors import TeamColor
from tallyhoop.teams.models import AgeGroup

MAX_COACH_EMAIL_COUNT = 10
MAX_SOCIAL_LINK_COUNT = 10


def normalize_https_url(text: str) -> str:
    message = "Use a link that starts with https://."
    try:
        url = HttpUrl(text)
    except ValidationError:
        raise ValueError(message) from None
    # A user name before the host makes a link look like another site's.
    if url.scheme != "https" or url.username or url.password:
        raise ValueError(message)
    return str(url)


HttpsUrl = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=500),
    AfterValidator(normalize_https_url),
]


class SocialLinkKind(StrEnum):
    WEBSITE = "website"
    INSTAGRAM = "instagram"
    FACEBOOK = "facebook"
    X = "x"
    TIKTOK = "tiktok"
    YOUTUBE = "youtube"


class SocialLink(ApiModel):
    kind: SocialLinkKind
    url: HttpsUrl


class TeamFields(ApiModel):
    """An omitted program type, season or colour keeps its current or default value."""

    name: Name
    program_type: ProgramType | None = None
    age_group: AgeGroup | None = None
    season: Name | None = None
    color: TeamColor | None = None
    social_links: list[SocialLink] = Field(default=[], max_length=MAX_SOCIAL_LINK_COUNT)
    coach_emails: list[EmailAddress] = Field(default=[], max_length=MAX_COACH_EMAIL_COUNT)


class TeamCreate(TeamFields):
    organization_id: UUID


class TeamChecklist(ApiModel):
    logo: bool
    social: bool
    roster: bool
    game: bool
    scorer: bool


class GrantRecord(ApiModel):
    organization_id: UUID
    organization_name: str
    created_at: datetime


class TeamRecord(TeamSummary):
    organization_id: UUID
    program_type: ProgramType
    social_links: list[SocialLink]
    coach_emails: list[str]
    invite_code: str
    grants: list[GrantRecord]
    checklist: TeamChecklist
    player_count: int
    final_game_count: int


class TeamSource(StrEnum):
    OWN = "own"
    INVITED = "invited"
    OPPONENT = "opponent"


class SchedulableTeam(TeamSummary):
    source: TeamSource


class InviteRedemption(ApiModel):
    code: TypedCode


class UploadedLogo(ApiModel):
    logo_url: str
