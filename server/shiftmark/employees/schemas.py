from datetime import date
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from shiftmark.employees.models import DEFAULT_WORKING_DAYS, EmployeeStatus, Role
from shiftmark.pagination import SearchQuery
from shiftmark.schemas import (
    UNSET,
    DayCount,
    Email,
    LocalDate,
    Name,
    RequestModel,
    ResponseModel,
)

AnnualLeaveDays = Annotated[
    Decimal,
    Field(ge=0, le=366, multiple_of=Decimal("0.5")),
    # A zero with a huge negative exponent passes the bounds but overflows PostgreSQL's numeric.
    AfterValidator(lambda days: round(days, 1)),
]
Weekdays = Annotated[
    list[Annotated[int, Field(ge=1, le=7)]],
    Field(min_length=1, max_length=7, description="ISO weekday numbers: Monday is 1."),
    AfterValidator(lambda weekdays: sorted(set(weekdays))),
]


class EmployeeCreate(RequestModel):
    id: UUID
    email: Email
    full_name: Name
    role: Role = Role.EMPLOYEE
    department_id: UUID | None = None
    title_id: UUID | None = None
    hire_date: LocalDate
    annual_leave_days: AnnualLeaveDays
    working_days: Weekdays = Field(default=list(DEFAULT_WORKING_DAYS))
    works_on_holidays: bool = False
    send_invitation: bool = False


class EmployeePatch(RequestModel):
    email: Email = UNSET
    full_name: Name = UNSET
    role: Role = UNSET
    department_id: UUID | None = None
    title_id: UUID | None = None
    hire_date: LocalDate = UNSET
    annual_leave_days: AnnualLeaveDays = UNSET
    working_days: Weekdays = UNSET
    works_on_holidays: bool = UNSET


class EmployeeQuery(SearchQuery):
    department_id: UUID | None = None
    status: EmployeeStatus | None = None


class Colleague(ResponseModel):
    """What every employee may see of another."""

    id: UUID
    full_name: str
    title_name: str | None


class EmployeeSummary(Colleague):
    email: str
    role: Role
    status: EmployeeStatus
    department_name: str | None
    hire_date: date
    exit_date: date | None


class EmployeeDetail(EmployeeSummary):
    department_id: UUID | None
    title_id: UUID | None
    annual_leave_days: DayCount
    working_days: list[int]
    works_on_holidays: bool


class BankAccountUpdate(RequestModel):
    iban: Annotated[str, Field(max_length=100)] | None = Field(
        description="Spaces and lower case are accepted. Null removes the IBAN."
    )


class BankAccount(ResponseModel):
    iban: str | None
