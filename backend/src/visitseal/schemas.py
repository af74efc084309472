"""Building blocks of the request and response schemas."""

from datetime import datetime
from typing import Annotated, Any, Generic, TypeVar

from pydantic import (
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
    model_validator,
)
from pydantic.alias_generators import to_camel

from visitseal.instants import format_instant

JsonObject = dict[str, Any]
Item = TypeVar("Item")

MIN_YEAR = 1900
MAX_YEAR = 2999


def limit_text(max_length: int, *, min_length: int = 0, trim: bool = False) -> StringConstraints:
    """Limit a string in code points, and refuse NUL, which PostgreSQL cannot store."""
    return StringConstraints(
        min_length=min_length, max_length=max_length, strip_whitespace=trim, pattern=r"^[^\x00]*$"
    )


def parse_instant(value: object) -> datetime:
    if isinstance(value, datetime):
        return value
    if not isinstance(value, str):
        raise ValueError("must be an ISO 8601 string")
    instant = datetime.fromisoformat(value)
    if not MIN_YEAR <= instant.year <= MAX_YEAR:
        raise ValueError(f"year must be from {MIN_YEAR} to {MAX_YEAR}")
    return instant.replace(microsecond=instant.microsecond // 1000 * 1000)


Instant = Annotated[
    AwareDatetime,
    BeforeValidator(parse_instant),
    PlainSerializer(format_instant, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
Sha256 = Annotated[str, StringConstraints(pattern=r"^[0-9a-f]{64}$")]
UtcOffsetMin = Annotated[int, Field(strict=True, ge=-18 * 60, le=18 * 60)]
PersonName = Annotated[str, limit_text(120)]


class ApiModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, from_attributes=True)

    def dump_json_object(self) -> JsonObject:
        return self.model_dump(mode="json", by_alias=True, exclude_none=True)


class RequestModel(ApiModel):
    """A schema in which `null` means the same as an absent field."""

    @model_validator(mode="before")
    @classmethod
    def drop_nulls(cls, data: object) -> object:
        if isinstance(data, dict):
            return {key: value for key, value in data.items() if value is not None}
        return data


class Page(ApiModel, Generic[Item]):
    items: list[Item]
    next_cursor: str | None = None
    has_more: bool = False
