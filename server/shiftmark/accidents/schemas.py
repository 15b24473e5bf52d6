from uuid import UUID

from pydantic import Field

from shiftmark.accidents.models import AccidentSeverity, AccidentStatus
from shiftmark.pagination import PageQuery
from shiftmark.schemas import (
    FreeText,
    Instant,
    LocalDate,
    LocalTime,
    Name,
    RequestModel,
    RequiredFreeText,
    ResponseModel,
)

MAX_WITNESS_COUNT = 20


class AccidentCreate(RequestModel):
    id: UUID
    employee_id: UUID = Field(description="The injured employee.")
    date: LocalDate
    time: LocalTime
    location: Name
    description: RequiredFreeText
    severity: AccidentSeverity
    witnesses: list[Name] = Field(max_length=MAX_WITNESS_COUNT)


class AccidentUpdateCreate(RequestModel):
    id: UUID
    status: AccidentStatus
    note: FreeText


class AccidentQuery(PageQuery):
    is_closed: bool | None = None


class AccidentSummary(ResponseModel):
    id: UUID
    employee_id: UUID
    employee_name: str
    occurred_at: Instant
    location: str
    severity: AccidentSeverity
    status: AccidentStatus


class AccidentUpdateDetail(ResponseModel):
    id: UUID
    author_name: str
    created_at: Instant
    status: AccidentStatus
    note: str


class AccidentDetail(AccidentSummary):
    description: str
    witnesses: list[str]
    reporter_name: str
    created_at: Instant
    updates: list[AccidentUpdateDetail] = Field(description="Empty unless the caller is a manager.")
