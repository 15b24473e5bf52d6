"""Applies history entries to an employee. Callers hold the lock on the employee's row."""

from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import delete, false, or_
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.auth.actor import Actor
from shiftmark.auth.sessions import revoke_all_auth_sessions
from shiftmark.clock import get_local_date
from shiftmark.employees.changes import publish_employee_change
from shiftmark.employees.models import Employee, EmployeeStatus
from shiftmark.employment.access import is_exit_due
from shiftmark.employment.hiring import queue_invitations
from shiftmark.employment.models import EmploymentEntry, EmploymentEntryKind, EntryStatus
from shiftmark.employment.queries import load_history
from shiftmark.employment.service import cancel_pending_entries
from shiftmark.live.schemas import Collection
from shiftmark.live.service import publish_change
from shiftmark.records import get_record
from shiftmark.requests.service import cancel_requests_at_exit
from shiftmark.shifts.models import Shift


async def _delete_later_shifts(session: AsyncSession, employee: Employee, *, now: datetime) -> None:
    """A shift under way on the last day stays, so that a correction can still record its hours."""
    is_after_exit = Shift.date > employee.exit_date if employee.exit_date else false()
    await session.execute(
        delete(Shift).where(
            Shift.employee_id == employee.id,
            Shift.clock_in_at.is_(None),
            or_(Shift.planned_start >= now, is_after_exit),
        )
    )
    await publish_change(session, Collection.SHIFTS, company_id=employee.company_id)


async def deactivate_employee(session: AsyncSession, employee: Employee, *, now: datetime) -> None:
    """Keeps the auth sessions, so that their tokens get the exit's 403 and not a bare 401."""
    employee.status = EmployeeStatus.EXITED
    await cancel_pending_entries(session, employee, *EmploymentEntryKind)
    await cancel_requests_at_exit(session, employee, now=now)
    await _delete_later_shifts(session, employee, now=now)


def _move_employee(employee: Employee, entry: EmploymentEntry) -> None:
    entry.previous_department_id = employee.department_id
    entry.previous_title_id = employee.title_id
    employee.department_id = entry.department_id
    employee.title_id = entry.title_id


async def _reactivate_employee(
    session: AsyncSession, employee: Employee, entry: EmploymentEntry, *, now: datetime
) -> None:
    _move_employee(employee, entry)
    employee.status = EmployeeStatus.ACTIVE
    employee.hire_date = entry.effective_date
    employee.exit_date = None
    # The tokens of the earlier employment must not become valid again.
    await revoke_all_auth_sessions(session, employee=employee)
    await queue_invitations(
        session, company_id=employee.company_id, employee_ids=[employee.id], now=now
    )


async def apply_entry(
    session: AsyncSession, employee: Employee, entry: EmploymentEntry, *, now: datetime
) -> None:
    entry.status = EntryStatus.APPLIED
    session.add(entry)
    match entry.kind:
        case EmploymentEntryKind.TRANSFER:
            _move_employee(employee, entry)
        case EmploymentEntryKind.EXIT:
            await deactivate_employee(session, employee, now=now)
        case EmploymentEntryKind.REHIRE:
            await _reactivate_employee(session, employee, entry, now=now)
    await publish_employee_change(session, employee)


async def apply_due_entries(
    session: AsyncSession, employee: Employee, *, time_zone: ZoneInfo, now: datetime
) -> None:
    today = get_local_date(now, time_zone)
    for entry in await load_history(session, employee):
        if entry.status is not EntryStatus.PENDING or entry.effective_date > today:
            continue
        if entry.kind is EmploymentEntryKind.EXIT and not await is_exit_due(
            session,
            employee_id=employee.id,
            exit_date=entry.effective_date,
            time_zone=time_zone,
            now=now,
        ):
            continue
        await apply_entry(session, employee, entry, now=now)


async def lock_current_employee(
    session: AsyncSession, *, actor: Actor, employee_id: UUID, now: datetime
) -> Employee:
    """Applies what is due first, so that a change never depends on when the job last ran."""
    employee = await get_record(session, Employee, employee_id, actor=actor, lock=True)
    await apply_due_entries(session, employee, time_zone=actor.time_zone, now=now)
    return employee
