from datetime import date
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from shiftmark.database import AuthoredRecord


class EmploymentEntryKind(StrEnum):
    HIRE = "hire"
    TRANSFER = "transfer"
    EXIT = "exit"
    REHIRE = "rehire"


class EntryStatus(StrEnum):
    PENDING = "pending"
    APPLIED = "applied"
    CANCELLED = "cancelled"


class EmploymentEntry(AuthoredRecord):
    """One dated step of an employee's history. The `Employee` row holds the applied steps' result.

    A hire is applied when it is recorded, even with a future date, so that the newcomer can sign in
    and be scheduled beforehand.
    """

    __tablename__ = "employment_entries"
    __table_args__ = (
        Index(None, "employee_id", "effective_date", "sequence"),
        Index(None, "company_id", "kind"),
        Index(
            "uq_employment_entries_one_pending",
            "employee_id",
            "kind",
            unique=True,
            postgresql_where=text("status = 'pending'"),
        ),
    )

    employee_id: Mapped[UUID] = mapped_column(ForeignKey("employees.id"))
    # Orders the entries of one date.
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    kind: Mapped[EmploymentEntryKind]
    status: Mapped[EntryStatus]
    # For an exit, the last working day.
    effective_date: Mapped[date]
    # Held from `effective_date` on. An exit has neither.
    department_id: Mapped[UUID | None] = mapped_column(ForeignKey("departments.id"), index=True)
    title_id: Mapped[UUID | None] = mapped_column(ForeignKey("titles.id"), index=True)
    # Held until `effective_date`. Set when a transfer or a rehire is applied.
    previous_department_id: Mapped[UUID | None] = mapped_column(ForeignKey("departments.id"))
    previous_title_id: Mapped[UUID | None] = mapped_column(ForeignKey("titles.id"))
    reason: Mapped[str] = mapped_column(default="")
