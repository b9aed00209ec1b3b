from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator

from tallyhoop.codes import TypedCode
from tallyhoop.games.summary import TeamSummary
from tallyhoop.players.models import MAX_ROSTER_SIZE, PrivacyMode
from tallyhoop.schemas import ApiModel, Jersey, NameOrEmpty


class PlayerFields(ApiModel):
    last_name: NameOrEmpty = ""
    jersey: Jersey = ""
    # Declared last, because its validator reads the other two.
    first_name: NameOrEmpty = Field(description="May be empty when only the jersey is known.")

    @field_validator("first_name")
    @classmethod
    def require_first_name(cls, first_name: str, info: ValidationInfo) -> str:
        is_known_by_jersey = info.data.get("jersey") and not info.data.get("last_name")
        if not first_name and not is_known_by_jersey:
            raise ValueError("Enter a first name.")
        return first_name


class PlayerCreate(PlayerFields):
    privacy_mode: PrivacyMode = PrivacyMode.DEFAULT


class RosterImport(ApiModel):
    players: list[PlayerFields] = Field(max_length=MAX_ROSTER_SIZE)


class GuardianRecord(ApiModel):
    user_id: UUID
    email: str | None
    display_name: str | None


class PublicNamePreviews(ApiModel):
    """The public name in each privacy mode, outside a full-names event."""

    default: str
    jersey_only: str
    hidden: str


class PlayerDetails(ApiModel):
    """The full record, which only the team's operators and the player's guardians may read."""

    id: UUID
    team_id: UUID
    profile_id: UUID
    first_name: str
    last_name: str
    jersey: str
    privacy_mode: PrivacyMode
    guardian_privacy_mode: PrivacyMode | None = Field(
        description="A guardian's choice. An operator cannot set a looser mode."
    )
    public_names: PublicNamePreviews


class PlayerRecord(PlayerDetails):
    claim_code: str
    guardians: list[GuardianRecord]


class RosterRecord(ApiModel):
    players: list[PlayerRecord]


class RosterImportResult(RosterRecord):
    added_count: int
    updated_count: int
    unchanged_count: int


class ClaimedPlayer(PlayerDetails):
    """Entries with the same `profile_id` are one child."""

    team: TeamSummary


class PrivacyUpdate(ApiModel):
    privacy_mode: PrivacyMode


class PlayerClaim(ApiModel):
    code: TypedCode


class PlayerLink(ApiModel):
    other_player_id: UUID
