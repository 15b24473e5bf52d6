from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass, field
from datetime import date, datetime, time, timedelta
from typing import NamedTuple
from uuid import UUID
from zoneinfo import ZoneInfo

from shiftmark.leave.rules import list_dates
from shiftmark.scheduling.errors import BatchTooLargeError, RepeatPeriodError
from shiftmark.scheduling.schemas import (
    MAX_BATCH_SIZE,
    RotationPattern,
    ShiftConflict,
    ShiftConflictReason,
    WeekdayPattern,
)
from shiftmark.shifts.errors import ShiftDurationError
from shiftmark.shifts.rules import compute_planned_period

MAX_REPEAT_DAYS = 366
DAYS_PER_WEEK = 7
ONE_DAY = timedelta(days=1)

Period = tuple[datetime, datetime]


class ShiftDraft(NamedTuple):
    """A shift in wall-clock time, before its conflicts are checked."""

    id: UUID
    employee_id: UUID
    point_id: UUID
    date: date
    start_time: time
    end_time: time
    series_id: UUID | None = None


class AcceptedShift(NamedTuple):
    draft: ShiftDraft
    planned_start: datetime
    planned_end: datetime


@dataclass
class Availability:
    """What decides whether one employee can take a shift."""

    full_name: str
    is_active: bool
    hire_date: date
    exit_date: date | None
    away_dates: set[date] = field(default_factory=set)
    periods_by_date: defaultdict[date, list[Period]] = field(
        default_factory=lambda: defaultdict(list)
    )

    def has_overlap(self, day: date, start: datetime, end: datetime) -> bool:
        # A shift lasts at most 24 hours, so only the adjacent dates can reach it.
        return any(
            other_start < end and other_end > start
            for other_date in (day - ONE_DAY, day, day + ONE_DAY)
            for other_start, other_end in self.periods_by_date.get(other_date, ())
        )


@dataclass
class CheckedBatch:
    shifts: list[AcceptedShift] = field(default_factory=list)
    conflicts: list[ShiftConflict] = field(default_factory=list)


def validate_batch_size(shift_count: int) -> None:
    if shift_count > MAX_BATCH_SIZE:
        raise BatchTooLargeError(shift_count=shift_count, limit=MAX_BATCH_SIZE)


def list_pattern_dates(
    pattern: WeekdayPattern | RotationPattern, first_date: date, last_date: date
) -> list[date]:
    day_count = (last_date - first_date).days + 1
    if not 1 <= day_count <= MAX_REPEAT_DAYS:
        raise RepeatPeriodError(day_count=day_count, limit=MAX_REPEAT_DAYS)
    dates = list_dates(first_date, day_count)
    if isinstance(pattern, WeekdayPattern):
        return [day for day in dates if day.isoweekday() in pattern.weekdays]
    cycle_length = pattern.days_on + pattern.days_off
    return [day for index, day in enumerate(dates) if index % cycle_length < pattern.days_on]


def _check_draft(
    draft: ShiftDraft, employee: Availability, archived_point_ids: set[UUID], time_zone: ZoneInfo
) -> Period | ShiftConflictReason:
    if not employee.is_active or (employee.exit_date and draft.date > employee.exit_date):
        return ShiftConflictReason.EXIT
    if draft.date < employee.hire_date:
        return ShiftConflictReason.BEFORE_HIRE
    if draft.date in employee.away_dates:
        return ShiftConflictReason.LEAVE
    if draft.point_id in archived_point_ids:
        return ShiftConflictReason.POINT_ARCHIVED
    try:
        period = compute_planned_period(draft.date, draft.start_time, draft.end_time, time_zone)
    except ShiftDurationError:
        return ShiftConflictReason.CLOCK_CHANGE
    return ShiftConflictReason.OVERLAP if employee.has_overlap(draft.date, *period) else period


def check_drafts(
    drafts: Iterable[ShiftDraft],
    *,
    employees: dict[UUID, Availability],
    archived_point_ids: set[UUID],
    time_zone: ZoneInfo,
) -> CheckedBatch:
    """Adds each accepted period to `employees`, so that no two drafts overlap either."""
    batch = CheckedBatch()
    for draft in drafts:
        employee = employees[draft.employee_id]
        result = _check_draft(draft, employee, archived_point_ids, time_zone)
        if isinstance(result, ShiftConflictReason):
            batch.conflicts.append(
                ShiftConflict(employee_name=employee.full_name, date=draft.date, reason=result)
            )
        else:
            employee.periods_by_date[draft.date].append(result)
            batch.shifts.append(AcceptedShift(draft, *result))
    return batch
