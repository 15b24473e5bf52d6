"""Schedules and cancels history entries. `transitions` applies them."""

from datetime import date, datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.auth.actor import Actor
from shiftmark.employees.changes import publish_employee_change
from shiftmark.employees.managers import validate_other_manager_remains
from shiftmark.employees.models import Employee, EmployeeStatus
from shiftmark.employees.queries import get_active_employee
from shiftmark.employment.models import EmploymentEntry, EmploymentEntryKind, EntryStatus
from shiftmark.employment.queries import IS_PENDING, load_history
from shiftmark.employment.rules import find_earliest_next_date
from shiftmark.records import get_record


async def cancel_pending_entries(
    session: AsyncSession, employee: Employee, *kinds: EmploymentEntryKind
) -> None:
    await session.execute(
        update(EmploymentEntry)
        .where(
            EmploymentEntry.employee_id == employee.id, EmploymentEntry.kind.in_(kinds), IS_PENDING
        )
        .values(status=EntryStatus.CANCELLED)
    )


def build_entry(
    employee: Employee, kind: EmploymentEntryKind, *, actor: Actor, now: datetime, **fields: Any
) -> EmploymentEntry:
    return EmploymentEntry(
        company_id=employee.company_id,
        created_by=actor.employee_id,
        created_at=now,
        employee_id=employee.id,
        kind=kind,
        status=EntryStatus.PENDING,
        **fields,
    )


async def schedule_entry(session: AsyncSession, employee: Employee, entry: EmploymentEntry) -> None:
    """Replaces the employee's pending entry of the same kind."""
    await cancel_pending_entries(session, employee, entry.kind)
    session.add(entry)
    await publish_employee_change(session, employee)


async def schedule_exit(
    session: AsyncSession,
    *,
    actor: Actor,
    employee_id: UUID,
    exit_date: date,
    reason: str,
    now: datetime,
    entry_id: UUID | None = None,
) -> EmploymentEntry:
    """Ends the employment after `exit_date`, or after the latest applied entry if that is later."""
    employee = await get_active_employee(session, actor=actor, employee_id=employee_id, lock=True)
    await validate_other_manager_remains(session, employee)
    history = await load_history(session, employee)
    employee.exit_date = max(exit_date, find_earliest_next_date(history))
    entry = build_entry(
        employee,
        EmploymentEntryKind.EXIT,
        actor=actor,
        now=now,
        id=entry_id or uuid4(),
        effective_date=employee.exit_date,
        reason=reason,
    )
    await schedule_entry(session, employee, entry)
    return entry


async def cancel_scheduled_exit(
    session: AsyncSession, *, actor: Actor, employee_id: UUID, exit_date: date
) -> None:
    """Does nothing once the exit is applied, or replaced by one with another `exit_date`."""
    employee = await get_record(session, Employee, employee_id, actor=actor, lock=True)
    if employee.status is EmployeeStatus.ACTIVE and employee.exit_date == exit_date:
        employee.exit_date = None
        await cancel_pending_entries(session, employee, EmploymentEntryKind.EXIT)
        await publish_employee_change(session, employee)
