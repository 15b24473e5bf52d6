from datetime import date
from uuid import UUID

from pydantic import Field

from shiftmark.employment.models import EmploymentEntryKind
from shiftmark.pagination import PageQuery
from shiftmark.schemas import LocalDate, RequestModel, RequiredFreeText, ResponseModel


class EmploymentEntryCreate(RequestModel):
    id: UUID
    employee_id: UUID
    effective_date: LocalDate


class PlacementCreate(EmploymentEntryCreate):
    """A transfer or a rehire. Null means no department, or no title."""

    department_id: UUID | None
    title_id: UUID | None


class ExitCreate(EmploymentEntryCreate):
    reason: RequiredFreeText


class EmploymentEntryQuery(PageQuery):
    employee_id: UUID


class EmploymentEntrySummary(ResponseModel):
    id: UUID
    employee_id: UUID
    kind: EmploymentEntryKind
    effective_date: date
    is_upcoming: bool
    request_id: UUID | None = Field(description="The resignation that scheduled this exit.")
    department_name: str | None
    title_name: str | None
    previous_department_name: str | None
    previous_title_name: str | None
    reason: str
