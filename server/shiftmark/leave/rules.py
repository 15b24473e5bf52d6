from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal

from shiftmark.leave.errors import (
    HalfDayRangeError,
    InsufficientBalanceError,
    LeaveOverlapError,
    LeaveRangeError,
    NoWorkingDaysError,
)
from shiftmark.leave.models import HalfDay
from shiftmark.leave.schemas import LeaveBalance, LeavePeriod

MAX_LEAVE_DAYS = 366


@dataclass(frozen=True)
class WorkCalendar:
    """One employee's working days and existing leave, over a range of dates."""

    weekdays: set[int]
    # Empty for an employee who works on holidays.
    holidays: set[date]
    shift_dates: set[date]
    booked_mornings: set[date]
    booked_afternoons: set[date]

    def is_working_day(self, day: date) -> bool:
        is_regular_day = day.isoweekday() in self.weekdays and day not in self.holidays
        return is_regular_day or day in self.shift_dates

    def is_booked(self, day: date, half_day: HalfDay | None = None) -> bool:
        return (half_day is not HalfDay.PM and day in self.booked_mornings) or (
            half_day is not HalfDay.AM and day in self.booked_afternoons
        )


def list_dates(first_date: date, day_count: int) -> list[date]:
    return [first_date + timedelta(days=offset) for offset in range(day_count)]


def count_calendar_days(period: LeavePeriod) -> int:
    return (period.end_date - period.start_date).days + 1


def get_day_fraction(half_day: HalfDay | None) -> Decimal:
    return Decimal("0.5") if half_day else Decimal(1)


def validate_leave_period(period: LeavePeriod) -> None:
    if not 1 <= count_calendar_days(period) <= MAX_LEAVE_DAYS:
        raise LeaveRangeError(max_days=MAX_LEAVE_DAYS)
    if period.half_day and period.start_date != period.end_date:
        raise HalfDayRangeError


def select_charged_dates(period: LeavePeriod, calendar: WorkCalendar) -> list[date]:
    """Returns the working days of `period`, which has to have one and overlap no other leave."""
    dates = list_dates(period.start_date, count_calendar_days(period))
    for day in dates:
        if calendar.is_booked(day, period.half_day):
            raise LeaveOverlapError(date=day.isoformat())
    working_days = [day for day in dates if calendar.is_working_day(day)]
    if not working_days:
        raise NoWorkingDaysError
    return working_days


def count_days_by_year(dates: Sequence[date], half_day: HalfDay | None) -> dict[int, Decimal]:
    counts = Counter(day.year for day in dates)
    return {year: count * get_day_fraction(half_day) for year, count in counts.items()}


def validate_leave_balance(requested_days: Decimal, balance: LeaveBalance) -> None:
    if requested_days > balance.remaining:
        raise InsufficientBalanceError(
            requested_days=float(requested_days),
            count=max(float(balance.remaining), 0),
            year=balance.year,
        )
