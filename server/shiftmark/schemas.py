"""Base models and field types shared by every domain's schemas."""

from contextvars import ContextVar
from datetime import UTC, date, datetime, time, tzinfo
from decimal import Decimal
from typing import Annotated, Any
from uuid import UUID

from fastapi import Path
from pydantic import (
    AfterValidator,
    AliasGenerator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    EmailStr,
    Field,
    PlainSerializer,
    StringConstraints,
    TypeAdapter,
    WithJsonSchema,
    model_validator,
)
from pydantic.alias_generators import to_camel

MAX_FIELD_COUNT = 50


class RequestModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel, extra="forbid", str_strip_whitespace=True, allow_inf_nan=False
    )

    @model_validator(mode="before")
    @classmethod
    def validate_field_count(cls, data: object) -> object:
        """Pydantic builds an error of over a kilobyte for each unknown field.

        Long lists set `fail_fast` for the same reason.
        """
        if isinstance(data, dict) and len(data) > MAX_FIELD_COUNT:
            raise ValueError(f"field_count={len(data)} exceeds limit={MAX_FIELD_COUNT}")
        return data


class ResponseModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=AliasGenerator(serialization_alias=to_camel),
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


# The default of a patch field that may be omitted but not null. Read patches with exclude_unset.
UNSET: Any = None

PathId = Annotated[UUID, Path(alias="id")]

SINGLE_LINE_PATTERN = r"^[^\x00-\x1f\x7f]*$"


def _normalize_email(address: str) -> str:
    # A mail library would decode it to another address, or fail to parse the header.
    if "=?" in address:
        raise ValueError("address must not contain an RFC 2047 encoded word")
    return address.lower()


Name = Annotated[str, StringConstraints(min_length=1, max_length=200, pattern=SINGLE_LINE_PATTERN)]
SearchText = Annotated[str, StringConstraints(max_length=200, pattern=SINGLE_LINE_PATTERN)]
StorableText = Annotated[str, StringConstraints(pattern=r"^[^\x00]*$")]
FreeText = Annotated[StorableText, StringConstraints(max_length=5000)]
RequiredFreeText = Annotated[FreeText, StringConstraints(min_length=1)]
Email = Annotated[EmailStr, AfterValidator(_normalize_email)]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]

# Typed dates and times are in company time. Captured instants carry any offset and become UTC.
LocalDate = Annotated[date, Field(ge=date(1950, 1, 1), le=date(2100, 1, 1))]
_clock_text = TypeAdapter(Annotated[str, StringConstraints(pattern=r"^\d\d:\d\d$")])
LocalTime = Annotated[
    time,
    BeforeValidator(lambda value: _clock_text.validate_python(value)),
    WithJsonSchema(_clock_text.json_schema()),
]
CapturedInstant = Annotated[
    AwareDatetime,
    Field(ge=datetime(1970, 1, 1, tzinfo=UTC), le=datetime(2100, 1, 1, tzinfo=UTC)),
    AfterValidator(lambda instant: instant.astimezone(UTC)),
]

# Authentication sets this for each request, so every `Instant` carries the company's offset.
response_time_zone: ContextVar[tzinfo] = ContextVar("response_time_zone", default=UTC)
Instant = Annotated[
    datetime,
    PlainSerializer(
        lambda instant: instant.astimezone(response_time_zone.get()),
        return_type=datetime,
        when_used="json",
    ),
]

# Multiples of 0.5 are exact as JSON numbers.
DayCount = Annotated[Decimal, PlainSerializer(float, return_type=float, when_used="json")]
