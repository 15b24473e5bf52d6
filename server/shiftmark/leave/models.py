import datetime as dt
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Numeric
from sqlalchemy.orm import Mapped, mapped_column

from shiftmark.database import AuthoredRecord, Base


class LeaveType(StrEnum):
    ANNUAL = "annual"
    SICK = "sick"
    UNPAID = "unpaid"
    OTHER = "other"


class HalfDay(StrEnum):
    AM = "am"
    PM = "pm"


class AbsenceKind(StrEnum):
    """A `LeaveType`, or a report day of a medical visit."""

    ANNUAL = "annual"
    SICK = "sick"
    UNPAID = "unpaid"
    OTHER = "other"
    REPORT = "report"


class AbsenceState(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    # Of leave that was cancelled after its start: the day stays used, but nobody is away.
    RETAINED = "retained"


class AbsenceDate(Base):
    """A date that a request charges. The row is deleted when the request returns its days."""

    __tablename__ = "absence_dates"
    __table_args__ = (Index(None, "employee_id", "date"), Index(None, "company_id", "date"))

    request_id: Mapped[UUID] = mapped_column(ForeignKey("requests.id"), primary_key=True)
    date: Mapped[dt.date] = mapped_column(primary_key=True)
    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"))
    employee_id: Mapped[UUID] = mapped_column(ForeignKey("employees.id"))
    kind: Mapped[AbsenceKind]
    state: Mapped[AbsenceState]
    half_day: Mapped[HalfDay | None]
    fraction: Mapped[Decimal] = mapped_column(Numeric(2, 1))


class LeaveAdjustment(AuthoredRecord):
    """Days that a manager adds to, or takes from, the balance of one year."""

    __tablename__ = "leave_adjustments"
    __table_args__ = (Index(None, "employee_id", "year", "created_at", "id"),)

    employee_id: Mapped[UUID] = mapped_column(ForeignKey("employees.id"))
    year: Mapped[int]
    days: Mapped[Decimal] = mapped_column(Numeric(4, 1))
    reason: Mapped[str]
    # Set on a deduction for leave taken before an import. Other adjustments change the earned days.
    counts_as_used: Mapped[bool] = mapped_column(default=False, server_default="false")


class PastAllowance(Base):
    """The annual leave days of `last_year` and of earlier years, back to the previous row."""

    __tablename__ = "past_allowances"

    employee_id: Mapped[UUID] = mapped_column(ForeignKey("employees.id"), primary_key=True)
    last_year: Mapped[int] = mapped_column(primary_key=True)
    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"))
    days: Mapped[Decimal] = mapped_column(Numeric(4, 1))


class HolidayOverride(Base):
    """A manager's edit of the country's holidays."""

    __tablename__ = "holiday_overrides"

    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"), primary_key=True)
    date: Mapped[dt.date] = mapped_column(primary_key=True)
    # None makes the date an ordinary day.
    name: Mapped[str | None]
