from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from shiftmark.database import CompanyRecord
from shiftmark.employees.models import Employee


class RequestType(StrEnum):
    LEAVE = "leave"
    ADVANCE = "advance"
    OVERTIME = "overtime"
    VISIT = "visit"
    RESIGNATION = "resignation"


@dataclass(frozen=True)
class Step:
    # None stands for the requester's department.
    department_id: UUID | None
    title_id: UUID


class StepColumns:
    """Ordered steps as two arrays of equal length, which a request copies with its own row."""

    step_department_ids: Mapped[list[UUID | None]] = mapped_column(ARRAY(Uuid))
    step_title_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))

    @property
    def steps(self) -> list[Step]:
        return list(map(Step, self.step_department_ids, self.step_title_ids))


class ApprovalWorkflow(StepColumns, CompanyRecord):
    __tablename__ = "approval_workflows"
    __table_args__ = (UniqueConstraint("company_id", "type"),)

    type: Mapped[RequestType]


# Routing looks up a company's managers for every request.
Index("ix_employees_approver_role", Employee.company_id, Employee.role)
