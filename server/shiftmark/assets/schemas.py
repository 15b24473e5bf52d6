from datetime import date
from uuid import UUID

from shiftmark.employees.models import EmployeeStatus
from shiftmark.pagination import SearchQuery
from shiftmark.schemas import UNSET, LocalDate, Name, RequestModel, ResponseModel


class AssetCreate(RequestModel):
    id: UUID
    employee_id: UUID
    item: Name
    serial: Name | None = None
    given_at: LocalDate
    returned_at: LocalDate | None = None


class AssetPatch(RequestModel):
    item: Name = UNSET
    serial: Name | None = None
    given_at: LocalDate = UNSET
    returned_at: LocalDate | None = None


class AssetQuery(SearchQuery):
    employee_id: UUID | None = None
    is_returned: bool | None = None


class AssetSummary(ResponseModel):
    id: UUID
    employee_id: UUID
    employee_name: str
    employee_status: EmployeeStatus
    item: str
    serial: str | None
    given_at: date
    returned_at: date | None
