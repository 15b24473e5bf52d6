"""Indexes that let a report read its facts without visiting the tables."""

from sqlalchemy import Index, text

from shiftmark.leave.models import AbsenceDate
from shiftmark.requests.models import StaffRequest
from shiftmark.shifts.models import Shift

Index(
    "ix_shifts_late",
    Shift.company_id,
    Shift.date,
    postgresql_include=["employee_id"],
    postgresql_where=text("late"),
)
Index(
    "ix_absence_dates_report",
    AbsenceDate.company_id,
    AbsenceDate.date,
    postgresql_include=["employee_id", "kind", "state", "fraction"],
)
Index(
    "ix_requests_report",
    StaffRequest.company_id,
    StaffRequest.type,
    StaffRequest.status,
    StaffRequest.start_date,
    postgresql_include=["employee_id", "overtime_minutes"],
)
