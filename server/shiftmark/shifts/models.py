import datetime as dt
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, column, func, text
from sqlalchemy.dialects.postgresql import ExcludeConstraint
from sqlalchemy.orm import Mapped, mapped_column

from shiftmark.database import AuthoredRecord


class ShiftStatus(StrEnum):
    PLANNED = "planned"
    ACTIVE = "active"
    COMPLETED = "completed"
    MISSED = "missed"


class Shift(AuthoredRecord):
    __tablename__ = "shifts"
    __table_args__ = (
        CheckConstraint("planned_end > planned_start", name="ends_after_start"),
        ExcludeConstraint(
            ("employee_id", "="),
            (func.tstzrange(column("planned_start"), column("planned_end")), "&&"),
            name="ex_shifts_no_overlap",
        ),
        Index(
            "uq_shifts_one_active",
            "employee_id",
            unique=True,
            postgresql_where=text("status = 'active'"),
        ),
        Index(None, "company_id", "date", "planned_start", "id"),
        Index(None, "employee_id", "date", "planned_start", "id"),
        Index(None, "point_id", "date"),
        Index(
            "ix_shifts_not_completed",
            *("company_id", "status", "date", "planned_start", "id"),
            postgresql_where=text("status <> 'completed'"),
        ),
        Index("ix_shifts_needs_cover", "company_id", "date", postgresql_where=text("needs_cover")),
        Index(
            "ix_shifts_awaiting_clock_in",
            "planned_start",
            postgresql_where=text("status = 'planned' AND NOT needs_cover"),
        ),
        Index(
            "ix_shifts_awaiting_clock_out",
            "planned_end",
            postgresql_where=text("status = 'active'"),
        ),
        Index(
            "ix_shifts_needs_review",
            "company_id",
            "planned_start",
            "id",
            postgresql_where=text("needs_review"),
        ),
    )

    employee_id: Mapped[UUID] = mapped_column(ForeignKey("employees.id"))
    # Set while employee_id covers the shift for this absent employee.
    original_employee_id: Mapped[UUID | None] = mapped_column(ForeignKey("employees.id"))
    point_id: Mapped[UUID] = mapped_column(ForeignKey("verification_points.id"))
    # The company-local date of planned_start.
    date: Mapped[dt.date]
    planned_start: Mapped[dt.datetime]
    planned_end: Mapped[dt.datetime]
    # Set while the employee is away on approved leave. Such a shift is never late or missed.
    needs_cover: Mapped[bool] = mapped_column(default=False, server_default="false")
    # Set once the managers have been told that the clock-in is missing.
    absence_alerted: Mapped[bool] = mapped_column(default=False, server_default="false")

    # Set by a late, offline or automatic punch or a correction request, until a manager decides.
    needs_review: Mapped[bool] = mapped_column(default=False, server_default="false")
    # Set while clock_out_at comes from neither a punch nor a correction.
    auto_closed: Mapped[bool] = mapped_column(default=False, server_default="false")
    correction_requested: Mapped[bool] = mapped_column(default=False, server_default="false")
    corrected: Mapped[bool] = mapped_column(default=False, server_default="false")

    # The rest summarizes the punches and corrections, so that lists and reports need not read them.
    status: Mapped[ShiftStatus] = mapped_column(default=ShiftStatus.PLANNED)
    late: Mapped[bool] = mapped_column(default=False)
    recorded_offline: Mapped[bool] = mapped_column(default=False)
    clock_in_at: Mapped[dt.datetime | None]
    clock_out_at: Mapped[dt.datetime | None]
    # Set while a break is open.
    break_started_at: Mapped[dt.datetime | None]
    # The total of the closed breaks.
    break_seconds: Mapped[int] = mapped_column(default=0)


LATEST_PUNCH_FIRST = (
    func.greatest(Shift.clock_in_at, Shift.break_started_at, Shift.clock_out_at).desc().nulls_last()
)
Index(
    "ix_shifts_latest_punch",
    *(Shift.company_id, Shift.date, LATEST_PUNCH_FIRST, Shift.planned_start, Shift.id),
)
