"""What each type of request asks for, as the client sends it and as the detail returns it."""

import datetime as dt
from decimal import Decimal
from typing import Annotated, Literal
from uuid import UUID

from babel.numbers import is_currency
from pydantic import AfterValidator, Field

from shiftmark.files.schemas import FileUrl
from shiftmark.leave.models import HalfDay, LeaveType
from shiftmark.leave.rules import MAX_LEAVE_DAYS
from shiftmark.leave.schemas import LeavePeriod
from shiftmark.requests.models import OvertimeType
from shiftmark.schemas import (
    DayCount,
    FreeText,
    Instant,
    LocalDate,
    LocalTime,
    Name,
    RequestModel,
    RequiredFreeText,
    ResponseModel,
)


def _require_currency(code: str) -> str:
    if not is_currency(code):
        raise ValueError("currency must be an ISO 4217 code")
    return code


class LeaveInput(LeavePeriod):
    type: Literal["leave"]
    leave_type: LeaveType
    note: FreeText | None = None


class AdvanceInput(RequestModel):
    """`currency` defaults to the company's."""

    type: Literal["advance"]
    amount: Decimal = Field(gt=0, max_digits=14, decimal_places=2)
    currency: Annotated[str, AfterValidator(_require_currency)] | None = None
    reason: RequiredFreeText


class OvertimeInput(RequestModel):
    """An `endTime` before `startTime` is on the next day."""

    type: Literal["overtime"]
    date: LocalDate
    start_time: LocalTime
    end_time: LocalTime
    overtime_type: OvertimeType
    note: FreeText | None = None


class VisitInput(RequestModel):
    type: Literal["visit"]
    date: LocalDate
    clinic_name: Name
    report_days: int = Field(ge=0, le=MAX_LEAVE_DAYS)
    photo_file_id: UUID | None = None


class ResignationInput(RequestModel):
    type: Literal["resignation"]
    last_working_day: LocalDate
    reason: RequiredFreeText


PayloadInput = Annotated[
    LeaveInput | AdvanceInput | OvertimeInput | VisitInput | ResignationInput,
    Field(discriminator="type"),
]


# These are read from a `StaffRequest`; an alias names a column that differs from its field.
class LeavePayload(ResponseModel):
    type: Literal["leave"]
    leave_type: LeaveType
    start_date: dt.date
    end_date: dt.date
    half_day: HalfDay | None
    leave_days: DayCount
    note: str | None


class AdvancePayload(ResponseModel):
    type: Literal["advance"]
    amount: Decimal
    currency: str
    reason: str = Field(validation_alias="note")


class OvertimePayload(ResponseModel):
    type: Literal["overtime"]
    overtime_type: OvertimeType
    overtime_start: Instant
    overtime_end: Instant
    overtime_minutes: int
    note: str | None


class VisitPayload(ResponseModel):
    type: Literal["visit"]
    date: dt.date = Field(validation_alias="start_date")
    clinic_name: str
    report_days: int
    photo_url: FileUrl | None = Field(validation_alias="photo_file_id")


class ResignationPayload(ResponseModel):
    type: Literal["resignation"]
    last_working_day: dt.date = Field(validation_alias="start_date")
    reason: str = Field(validation_alias="note")


Payload = Annotated[
    LeavePayload | AdvancePayload | OvertimePayload | VisitPayload | ResignationPayload,
    Field(discriminator="type"),
]
