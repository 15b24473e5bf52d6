import datetime as dt
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, computed_field

from shiftmark.leave.models import HalfDay
from shiftmark.pagination import PageQuery
from shiftmark.schemas import (
    DayCount,
    Instant,
    LocalDate,
    Name,
    RequestModel,
    RequiredFreeText,
    ResponseModel,
)

Year = Annotated[int, Field(ge=1950, le=2100)]


def _require_nonzero(days: Decimal) -> Decimal:
    if not days:
        raise ValueError("days must not be 0")
    return days


class LeaveBalanceQuery(RequestModel):
    employee_id: UUID
    year: Year


class LeaveBalance(ResponseModel):
    employee_id: UUID
    year: int
    earned: DayCount
    used: DayCount
    pending: DayCount

    @computed_field  # type: ignore[prop-decorator]  # mypy does not support decorated properties.
    @property
    def remaining(self) -> DayCount:
        return self.earned - self.used - self.pending


class LeaveAdjustmentCreate(RequestModel):
    id: UUID
    employee_id: UUID
    year: Year
    days: Annotated[
        Decimal,
        Field(ge=-366, le=366, multiple_of=Decimal("0.5")),
        AfterValidator(_require_nonzero),
    ]
    reason: RequiredFreeText


class LeaveAdjustmentQuery(PageQuery, LeaveBalanceQuery):
    pass


class LeaveAdjustmentSummary(ResponseModel):
    id: UUID
    year: int
    days: DayCount
    reason: str
    author_name: str
    created_at: Instant


class LeavePeriod(RequestModel):
    start_date: LocalDate
    end_date: LocalDate
    half_day: HalfDay | None = None


class LeavePreviewQuery(LeavePeriod):
    employee_id: UUID


class LeaveYearCharge(ResponseModel):
    days: DayCount
    balance: LeaveBalance


class LeavePreview(ResponseModel):
    days: DayCount
    years: list[LeaveYearCharge]


class HolidayQuery(RequestModel):
    year: Year


class HolidayUpdate(RequestModel):
    name: Name


class Holiday(ResponseModel):
    date: dt.date
    name: str
