from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints, ValidationInfo, field_validator

from tallyhoop.events.models import MAX_COURT_COUNT
from tallyhoop.games.rules import DEFAULT_RULES, GameRules
from tallyhoop.games.schemas import ScorerAccess, ScorerEmails
from tallyhoop.schemas import SUPPORTED_YEARS, ApiModel, Name, TimeZoneName
from tallyhoop.text import fold_text

MIN_SLUG_LENGTH = 3
MAX_SLUG_LENGTH = 40

Slug = Annotated[
    str,
    StringConstraints(
        pattern=r"^[a-z0-9-]+$", min_length=MIN_SLUG_LENGTH, max_length=MAX_SLUG_LENGTH
    ),
]
EventDate = Annotated[
    date, Field(ge=date(SUPPORTED_YEARS[0], 1, 1), le=date(SUPPORTED_YEARS[-1], 12, 31))
]


class EventFields(ApiModel):
    name: Name
    slug: Slug | None = Field(
        default=None, description="Defaults to the current slug, or to a suggested one."
    )
    start_date: EventDate
    end_date: EventDate
    time_zone: TimeZoneName
    courts: list[Name] = Field(default=[], max_length=MAX_COURT_COUNT)
    publish_full_names: bool = False
    rules: GameRules = DEFAULT_RULES

    @field_validator("end_date")
    @classmethod
    def require_date_order(cls, end_date: date, info: ValidationInfo) -> date:
        if end_date < info.data.get("start_date", end_date):
            raise ValueError("The last day can’t be before the first.")
        return end_date

    @field_validator("courts")
    @classmethod
    def require_distinct_courts(cls, courts: list[str]) -> list[str]:
        if len({fold_text(court) for court in courts}) < len(courts):
            raise ValueError("Give each court its own name.")
        return courts


class EventCreate(EventFields):
    organization_id: UUID


class ManagedEvent(ApiModel):
    id: UUID
    organization_id: UUID
    name: str
    slug: str
    start_date: date
    end_date: date
    time_zone: str
    courts: list[str]
    publish_full_names: bool
    rules: GameRules


class CourtScorerAccess(ScorerAccess):
    court: str


class EventRecord(ManagedEvent):
    game_count: int
    court_scorers: list[CourtScorerAccess]


class CourtReference(ApiModel):
    court: Name


class CourtScorersUpdate(CourtReference):
    scorer_emails: ScorerEmails


class SlugQuery(ApiModel):
    name: Name


class SlugSuggestion(ApiModel):
    slug: str
