from dataclasses import dataclass
from uuid import UUID
from zoneinfo import ZoneInfo

from shiftmark.employees.models import Role


@dataclass(frozen=True, slots=True)
class Actor:
    """The signed-in employee, as read from the database for this request."""

    auth_session_id: UUID
    employee_id: UUID
    company_id: UUID
    role: Role
    full_name: str
    department_id: UUID | None
    title_id: UUID | None
    time_zone: ZoneInfo

    @property
    def is_manager(self) -> bool:
        return self.role is Role.MANAGER

    def can_see_records_of(self, employee_id: UUID) -> bool:
        return self.is_manager or self.employee_id == employee_id
