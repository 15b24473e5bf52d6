"""What counts, and on which date. Reports, timesheets and the payroll export all sum these rows.

Each subquery covers one company and an inclusive range of dates, bound by `build_parameters`.
"""

from dataclasses import dataclass
from datetime import date, datetime, time, timedelta

from sqlalchemy import (
    ColumnElement,
    Date,
    DateTime,
    Integer,
    SQLColumnExpression,
    Text,
    Uuid,
    and_,
    bindparam,
    case,
    cast,
    extract,
    func,
    select,
)

from shiftmark.accidents.models import Accident
from shiftmark.auth.actor import Actor
from shiftmark.clock import convert_to_utc
from shiftmark.leave.models import AbsenceDate, AbsenceKind, AbsenceState
from shiftmark.requests.models import RequestStatus, StaffRequest
from shiftmark.shifts.models import Shift
from shiftmark.workflows.models import RequestType

COMPANY_ID = bindparam("company_id", type_=Uuid)
TIME_ZONE = bindparam("time_zone", type_=Text)
FIRST_DATE = bindparam("first_date", type_=Date)
LAST_DATE = bindparam("last_date", type_=Date)
START_INSTANT = bindparam("start_instant", type_=DateTime(timezone=True))
END_INSTANT = bindparam("end_instant", type_=DateTime(timezone=True))


@dataclass(frozen=True)
class DateRange:
    first_date: date
    last_date: date

    @property
    def day_count(self) -> int:
        return (self.last_date - self.first_date).days + 1


def build_parameters(actor: Actor, dates: DateRange) -> dict[str, object]:
    next_date = dates.last_date + timedelta(days=1)
    return {
        COMPANY_ID.key: actor.company_id,
        TIME_ZONE.key: actor.time_zone.key,
        FIRST_DATE.key: dates.first_date,
        LAST_DATE.key: dates.last_date,
        START_INSTANT.key: convert_to_utc(dates.first_date, time.min, actor.time_zone),
        END_INSTANT.key: convert_to_utc(next_date, time.min, actor.time_zone),
    }


def convert_to_local(instant: SQLColumnExpression[datetime | None]) -> ColumnElement[datetime]:
    return func.timezone(TIME_ZONE, instant, type_=DateTime)


def _is_in_range(instant: SQLColumnExpression[datetime]) -> ColumnElement[bool]:
    return and_(instant >= START_INSTANT, instant < END_INSTANT)


def _count_minutes(
    start: SQLColumnExpression[datetime | None],
    end: SQLColumnExpression[datetime | None],
    excluded_seconds: SQLColumnExpression[int] | int = 0,
) -> ColumnElement[int]:
    """Whole elapsed minutes, rounded down as in `count_worked_minutes`. Null without an end."""
    return cast(func.floor((extract("epoch", end - start) - excluded_seconds) / 60), Integer)


def _is_approved(request_type: RequestType) -> ColumnElement[bool]:
    return and_(
        StaffRequest.company_id == COMPANY_ID,
        StaffRequest.type == request_type,
        StaffRequest.status == RequestStatus.APPROVED,
    )


# A shift counts in full on the date of its planned start. One that leave displaced is not planned
# work, unless the employee came in anyway.
_is_displaced = and_(Shift.needs_cover, Shift.clock_in_at.is_(None))
SHIFTS = (
    select(
        *Shift.__table__.columns,
        _is_displaced.label("displaced"),
        case(
            (_is_displaced, 0), else_=_count_minutes(Shift.planned_start, Shift.planned_end)
        ).label("planned_minutes"),
        _count_minutes(Shift.clock_in_at, Shift.clock_out_at, Shift.break_seconds).label(
            "worked_minutes"
        ),
        (Shift.break_seconds // 60).label("break_minutes"),
        case((Shift.late, _count_minutes(Shift.planned_start, Shift.clock_in_at)), else_=0).label(
            "late_minutes"
        ),
    )
    .where(Shift.company_id == COMPANY_ID, Shift.date.between(FIRST_DATE, LAST_DATE))
    .subquery("shift_facts")
)

# The dates that a balance counts as used, of every type of leave, and the report days of visits.
ABSENCES = (
    select(
        AbsenceDate.employee_id,
        AbsenceDate.date,
        AbsenceDate.kind,
        AbsenceDate.half_day,
        AbsenceDate.fraction.label("days"),
        (AbsenceDate.kind != AbsenceKind.REPORT).label("is_leave"),
    )
    .where(
        AbsenceDate.company_id == COMPANY_ID,
        AbsenceDate.date.between(FIRST_DATE, LAST_DATE),
        AbsenceDate.state != AbsenceState.PENDING,
    )
    .subquery("absence_facts")
)

OVERTIME = (
    select(
        StaffRequest.employee_id,
        StaffRequest.start_date.label("date"),
        StaffRequest.overtime_type.label("type"),
        StaffRequest.overtime_minutes.label("minutes"),
    )
    .where(
        _is_approved(RequestType.OVERTIME), StaffRequest.start_date.between(FIRST_DATE, LAST_DATE)
    )
    .subquery("overtime_facts")
)

# An advance counts when it is approved, which is its last update: the month in which it was
# requested may have been paid by then.
ADVANCES = (
    select(StaffRequest.employee_id, StaffRequest.currency, StaffRequest.amount)
    .where(_is_approved(RequestType.ADVANCE), _is_in_range(StaffRequest.updated_at))
    .subquery("advance_facts")
)

ACCIDENTS = (
    select(Accident.employee_id, cast(convert_to_local(Accident.occurred_at), Date).label("date"))
    .where(Accident.company_id == COMPANY_ID, _is_in_range(Accident.occurred_at))
    .subquery("accident_facts")
)
