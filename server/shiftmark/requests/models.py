from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    ForeignKey,
    Index,
    Integer,
    Numeric,
    UniqueConstraint,
    Uuid,
    column,
    func,
    literal_column,
    text,
)
from sqlalchemy.dialects.postgresql import ARRAY, ExcludeConstraint
from sqlalchemy.orm import Mapped, mapped_column

from shiftmark.database import AuthoredRecord, CompanyRecord
from shiftmark.leave.models import HalfDay, LeaveType
from shiftmark.workflows.models import RequestType, StepColumns


class RequestStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"
    CANCELLED = "cancelled"


class OvertimeType(StrEnum):
    WEEKDAY = "weekday"
    WEEKEND = "weekend"
    HOLIDAY = "holiday"
    NIGHT = "night"


class RequestAction(StrEnum):
    REQUESTED = "requested"
    APPROVED = "approved"
    # By the company's only manager, on their own request.
    SELF_APPROVED = "self_approved"
    REJECTED = "rejected"
    CANCELLED = "cancelled"


class StaffRequest(StepColumns, AuthoredRecord):
    """The payload is stored in typed columns, so that reports can aggregate it in SQL."""

    __tablename__ = "requests"
    __table_args__ = (
        ExcludeConstraint(
            ("employee_id", "="),
            (func.tstzrange(column("overtime_start"), column("overtime_end")), "&&"),
            name="ex_requests_no_overtime_overlap",
            where=text("type = 'overtime' AND status IN ('pending', 'approved')"),
        ),
        Index(None, "employee_id", "updated_at", "id"),
        Index(None, "employee_id", "type", "start_date"),
        Index(None, "created_by", "updated_at", "id"),
        Index(None, "company_id", "updated_at", "id"),
        Index(None, "company_id", "status", "updated_at", "id"),
        Index(None, "company_id", "type", "start_date"),
        Index(None, "company_id", "type", "updated_at", "id"),
    )

    employee_id: Mapped[UUID] = mapped_column(ForeignKey("employees.id"))
    type: Mapped[RequestType]
    status: Mapped[RequestStatus]
    # Equals step_count once the last step has approved.
    step_index: Mapped[int]
    # A request without a workflow has one step, which the managers decide.
    step_count: Mapped[int]
    updated_at: Mapped[datetime]
    # The first day of leave, the day of the overtime or visit, the last working day of a
    # resignation, or the day on which an advance was requested.
    start_date: Mapped[date]
    # The note of leave or overtime, or the reason for an advance or a resignation.
    note: Mapped[str | None]

    leave_type: Mapped[LeaveType | None]
    end_date: Mapped[date | None]
    half_day: Mapped[HalfDay | None]
    leave_days: Mapped[Decimal | None] = mapped_column(Numeric(4, 1))
    cover_employee_id: Mapped[UUID | None] = mapped_column(ForeignKey("employees.id"))
    covered_shift_ids: Mapped[list[UUID] | None] = mapped_column(ARRAY(Uuid))

    amount: Mapped[Decimal | None] = mapped_column(Numeric(14, 2))
    currency: Mapped[str | None]

    overtime_type: Mapped[OvertimeType | None]
    overtime_start: Mapped[datetime | None]
    overtime_end: Mapped[datetime | None]
    overtime_minutes: Mapped[int | None]

    clinic_name: Mapped[str | None]
    report_days: Mapped[int | None]
    photo_file_id: Mapped[UUID | None] = mapped_column(ForeignKey("files.id"), index=True)


# Leave stores its last date, and a medical visit its number of report days. The 1 is a literal,
# because a bound value would not match the index's expression.
ABSENCE_LAST_DATE = func.coalesce(
    StaffRequest.end_date,
    StaffRequest.start_date + (StaffRequest.report_days - literal_column("1", Integer)),
).label("last_date")
Index(
    "ix_requests_absence_dates",
    StaffRequest.company_id,
    StaffRequest.status,
    ABSENCE_LAST_DATE,
    StaffRequest.start_date,
)


class RequestEvent(CompanyRecord):
    """A decision or the cancellation. The request's own row records its creation."""

    __tablename__ = "request_events"
    __table_args__ = (UniqueConstraint("request_id", "step_index", "action"),)

    request_id: Mapped[UUID] = mapped_column(ForeignKey("requests.id"))
    step_index: Mapped[int]
    action: Mapped[RequestAction]
    # None when the employee's exit cancelled the request.
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("employees.id"))
    at: Mapped[datetime]
    note: Mapped[str | None]
