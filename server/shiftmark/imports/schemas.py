from datetime import date
from enum import StrEnum

from pydantic import Field
from pydantic.dataclasses import dataclass

from shiftmark.employees.models import EmployeeStatus, Role
from shiftmark.schemas import DayCount, ResponseModel


class DateOrder(StrEnum):
    DAY_FIRST = "day_first"
    MONTH_FIRST = "month_first"


class ImportColumn(StrEnum):
    FULL_NAME = "full_name"
    EMAIL = "email"
    DEPARTMENT = "department"
    TITLE = "title"
    HIRE_DATE = "hire_date"
    ANNUAL_LEAVE_DAYS = "annual_leave_days"
    ROLE = "role"
    USED_LEAVE_DAYS = "used_leave_days"


class ImportProblemCause(StrEnum):
    MISSING = "missing"
    INVALID = "invalid"
    DUPLICATE_EMAIL = "duplicate_email"
    EXTRA_CELLS = "extra_cells"


# A file has up to 10,000 rows, and a model would take ten times the memory of a slotted class.
@dataclass(frozen=True, slots=True, config=ResponseModel.model_config)
class ImportProblem:
    cause: ImportProblemCause
    column: ImportColumn | None = None
    value: str = ""
    first_row_number: int | None = Field(
        default=None, description="For duplicate_email, the row that is used."
    )


@dataclass(frozen=True, slots=True, config=ResponseModel.model_config)
class ImportBadRow:
    row_number: int
    full_name: str
    problems: list[ImportProblem]


@dataclass(frozen=True, slots=True, config=ResponseModel.model_config)
class ImportNewPerson:
    row_number: int
    full_name: str
    email: str
    department: str | None
    title: str | None
    hire_date: date
    annual_leave_days: DayCount
    role: Role
    used_leave_days: DayCount


@dataclass(frozen=True, slots=True, config=ResponseModel.model_config)
class ImportExistingPerson:
    """A row whose e-mail address the company already has. The name is the stored one."""

    row_number: int
    full_name: str
    email: str
    status: EmployeeStatus


class StaffImportPreview(ResponseModel):
    sheet_name: str | None
    ignored_headings: list[str]
    new_people: list[ImportNewPerson]
    existing_people: list[ImportExistingPerson]
    bad_rows: list[ImportBadRow]
    new_departments: list[str]
    new_titles: list[str]


class StaffImportResult(ResponseModel):
    created_count: int
    existing_count: int
    bad_row_count: int
