from datetime import date
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Index, Numeric, SmallInteger, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, validates

from shiftmark.database import AuthoredRecord
from shiftmark.text import build_search_index, fold_text

# ISO weekday numbers: Monday is 1.
DEFAULT_WORKING_DAYS = (1, 2, 3, 4, 5)


class Role(StrEnum):
    MANAGER = "manager"
    EMPLOYEE = "employee"


class EmployeeStatus(StrEnum):
    ACTIVE = "active"
    EXITED = "exited"


class Employee(AuthoredRecord):
    __tablename__ = "employees"
    __table_args__ = (
        UniqueConstraint("email", "company_id"),
        Index(None, "company_id", "folded_name", "id"),
        Index(None, "company_id", "status", "folded_name", "id"),
        Index(None, "company_id", "department_id", "id"),
        Index(None, "department_id", "title_id", "status"),
        build_search_index("ix_employees_search", "folded_name"),
    )

    email: Mapped[str]
    full_name: Mapped[str]
    folded_name: Mapped[str] = mapped_column(Text(collation="C"))
    role: Mapped[Role]
    status: Mapped[EmployeeStatus] = mapped_column(default=EmployeeStatus.ACTIVE)
    department_id: Mapped[UUID | None] = mapped_column(ForeignKey("departments.id", use_alter=True))
    title_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("titles.id", use_alter=True), index=True
    )
    hire_date: Mapped[date]
    # The last working day. It is set from the moment that an exit is scheduled.
    exit_date: Mapped[date | None]
    annual_leave_days: Mapped[Decimal] = mapped_column(Numeric(4, 1), default=Decimal(0))
    working_days: Mapped[list[int]] = mapped_column(
        ARRAY(SmallInteger), default=lambda: list(DEFAULT_WORKING_DAYS)
    )
    works_on_holidays: Mapped[bool] = mapped_column(default=False)
    iban: Mapped[str | None]

    @validates("full_name")
    def update_folded_name(self, _: str, full_name: str) -> str:
        self.folded_name = fold_text(full_name)
        return full_name
