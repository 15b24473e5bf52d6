from collections.abc import Sequence
from datetime import date

from shiftmark.employment.errors import EntryTooEarlyError, HireDateOutOfOrderError
from shiftmark.employment.models import EmploymentEntry, EmploymentEntryKind, EntryStatus

START_KINDS = (EmploymentEntryKind.HIRE, EmploymentEntryKind.REHIRE)


def find_latest_applied(history: Sequence[EmploymentEntry]) -> EmploymentEntry | None:
    return next((entry for entry in reversed(history) if entry.status is EntryStatus.APPLIED), None)


def find_earliest_next_date(history: Sequence[EmploymentEntry]) -> date:
    """A new entry follows the applied ones, so that each starts where the previous one ended."""
    latest = find_latest_applied(history)
    return latest.effective_date if latest else date.min


def validate_entry_date(effective_date: date, history: Sequence[EmploymentEntry]) -> None:
    earliest_date = find_earliest_next_date(history)
    if effective_date < earliest_date:
        raise EntryTooEarlyError(date=earliest_date.isoformat())


def validate_hire_date(
    hire_date: date, start: EmploymentEntry, history: Sequence[EmploymentEntry]
) -> None:
    """Moving `start` to `hire_date` must keep the order of `history`."""
    index = history.index(start)
    passed_entries = [
        *(entry for entry in history[:index] if entry.effective_date > hire_date),
        *(entry for entry in history[index + 1 :] if entry.effective_date < hire_date),
    ]
    if passed_entries:
        raise HireDateOutOfOrderError(date=passed_entries[0].effective_date.isoformat())
