"""The base class and field types of every request and response body."""

import unicodedata
from datetime import UTC, datetime
from functools import cache
from typing import Annotated, Generic, TypeVar
from zoneinfo import available_timezones

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    EmailStr,
    Field,
    StringConstraints,
)
from pydantic.alias_generators import to_camel

MAX_NAME_LENGTH = 80
MAX_PAGE_SIZE = 100
SUPPORTED_YEARS = range(2000, 2100)

# Control characters, surrogates, and line and paragraph separators.
_FORBIDDEN_CATEGORIES = {"Cc", "Cs", "Zl", "Zp"}
# Direction overrides would reorder the text that follows a name.
_FORBIDDEN_BIDI_CLASSES = {"LRE", "RLE", "LRO", "RLO", "LRI", "RLI", "FSI", "PDF", "PDI"}

Item = TypeVar("Item")


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
        hide_input_in_errors=True,
    )


class ErrorResponse(ApiModel):
    error_code: str
    message: str
    field: str | None = None


class PageQuery(ApiModel):
    limit: int = Field(default=MAX_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)
    offset: int = Field(default=0, ge=0, le=1_000_000)


class Page(ApiModel, Generic[Item]):
    items: list[Item]
    next_offset: int | None


def normalize_single_line(text: str) -> str:
    for character in text:
        if (
            unicodedata.category(character) in _FORBIDDEN_CATEGORIES
            or unicodedata.bidirectional(character) in _FORBIDDEN_BIDI_CLASSES
        ):
            raise ValueError("Remove the line break or hidden character.")
    return " ".join(unicodedata.normalize("NFC", text).split())


def convert_to_utc(timestamp: datetime) -> datetime:
    if timestamp.year not in SUPPORTED_YEARS:
        raise ValueError(f"Use a year from {SUPPORTED_YEARS[0]} to {SUPPORTED_YEARS[-1]}.")
    return timestamp.astimezone(UTC)


_get_time_zone_names = cache(available_timezones)


def validate_time_zone(name: str) -> str:
    if name not in _get_time_zone_names():
        raise ValueError("Use a time zone such as America/Chicago.")
    return name


Name = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_NAME_LENGTH),
    AfterValidator(normalize_single_line),
]
NameOrEmpty = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=MAX_NAME_LENGTH),
    AfterValidator(normalize_single_line),
]
# Text, because "0", "00" and "" are three different jerseys.
Jersey = Annotated[str, StringConstraints(pattern=r"^[0-9]{0,2}$")]
EmailAddress = Annotated[EmailStr, AfterValidator(str.lower)]
Timestamp = Annotated[AwareDatetime, AfterValidator(convert_to_utc)]
TimeZoneName = Annotated[str, AfterValidator(validate_time_zone)]
