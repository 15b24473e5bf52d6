"""Keeps the history in step with the employee's edit form."""

from datetime import date, datetime
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.auth.actor import Actor
from shiftmark.clock import get_local_date
from shiftmark.employees.errors import EmployeeNotActiveError
from shiftmark.employees.models import Employee, EmployeeStatus
from shiftmark.employment.models import EmploymentEntryKind
from shiftmark.employment.queries import load_history
from shiftmark.employment.rules import (
    START_KINDS,
    find_latest_applied,
    validate_hire_date,
)
from shiftmark.employment.service import build_entry
from shiftmark.employment.transitions import apply_entry


async def correct_hire_date(session: AsyncSession, employee: Employee, hire_date: date) -> None:
    history = await load_history(session, employee)
    if start := find_latest_applied([entry for entry in history if entry.kind in START_KINDS]):
        validate_hire_date(hire_date, start, history)
        start.effective_date = hire_date
    employee.hire_date = hire_date


async def change_placement(
    session: AsyncSession,
    employee: Employee,
    *,
    actor: Actor,
    department_id: UUID | None,
    title_id: UUID | None,
    now: datetime,
) -> None:
    """Corrects the hire until its first day ends. After that, the change is a transfer today."""
    if (department_id, title_id) == (employee.department_id, employee.title_id):
        return
    if employee.status is not EmployeeStatus.ACTIVE:
        raise EmployeeNotActiveError(full_name=employee.full_name)

    today = get_local_date(now, actor.time_zone)
    latest = find_latest_applied(await load_history(session, employee))
    if latest and latest.kind in START_KINDS and latest.effective_date >= today:
        latest.department_id = employee.department_id = department_id
        latest.title_id = employee.title_id = title_id
        return
    transfer = build_entry(
        employee,
        EmploymentEntryKind.TRANSFER,
        actor=actor,
        now=now,
        id=uuid4(),
        effective_date=today,
        department_id=department_id,
        title_id=title_id,
    )
    await apply_entry(session, employee, transfer, now=now)
