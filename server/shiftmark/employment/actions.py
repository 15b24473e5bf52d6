"""A manager's transfers, exits, rehires and cancellations."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.auth.actor import Actor
from shiftmark.clock import get_local_date
from shiftmark.employees.changes import publish_employee_change
from shiftmark.employees.errors import EmployeeNotActiveError
from shiftmark.employees.managers import validate_other_manager_remains
from shiftmark.employees.models import Employee, EmployeeStatus
from shiftmark.employment.errors import (
    EmployeeStillActiveError,
    EntryAlreadyAppliedError,
    ExitFromResignationError,
    TransferAfterExitError,
    TransferUnchangedError,
)
from shiftmark.employment.models import EmploymentEntry, EmploymentEntryKind, EntryStatus
from shiftmark.employment.queries import get_entry_summary, load_history
from shiftmark.employment.rules import validate_entry_date
from shiftmark.employment.schemas import EmploymentEntrySummary, ExitCreate, PlacementCreate
from shiftmark.employment.service import build_entry, schedule_entry, schedule_exit
from shiftmark.employment.transitions import apply_entry, deactivate_employee, lock_current_employee
from shiftmark.organization.service import lock_units
from shiftmark.records import find_replayed_record, get_record


def _validate_transfer(employee: Employee, body: PlacementCreate) -> None:
    if employee.status is not EmployeeStatus.ACTIVE:
        raise EmployeeNotActiveError(full_name=employee.full_name)
    if (body.department_id, body.title_id) == (employee.department_id, employee.title_id):
        raise TransferUnchangedError
    if employee.exit_date and body.effective_date > employee.exit_date:
        raise TransferAfterExitError(date=employee.exit_date.isoformat())


async def create_placement(
    session: AsyncSession,
    kind: EmploymentEntryKind,
    *,
    actor: Actor,
    body: PlacementCreate,
    now: datetime,
) -> EmploymentEntrySummary:
    """Records a transfer or a rehire, which applies when its date begins."""
    if await find_replayed_record(session, EmploymentEntry, body.id, actor=actor) is None:
        employee = await lock_current_employee(
            session, actor=actor, employee_id=body.employee_id, now=now
        )
        await lock_units(
            session, actor=actor, department_id=body.department_id, title_id=body.title_id
        )
        if kind is EmploymentEntryKind.TRANSFER:
            _validate_transfer(employee, body)
        elif employee.status is EmployeeStatus.ACTIVE:
            raise EmployeeStillActiveError(full_name=employee.full_name)
        validate_entry_date(body.effective_date, await load_history(session, employee))

        fields = body.model_dump(exclude={"employee_id"})
        entry = build_entry(employee, kind, actor=actor, now=now, **fields)
        await schedule_entry(session, employee, entry)
        if body.effective_date <= get_local_date(now, actor.time_zone):
            await apply_entry(session, employee, entry, now=now)
    return await get_entry_summary(session, actor=actor, entry_id=body.id, now=now)


async def create_exit(
    session: AsyncSession, *, actor: Actor, body: ExitCreate, now: datetime
) -> EmploymentEntrySummary:
    if await find_replayed_record(session, EmploymentEntry, body.id, actor=actor) is None:
        employee = await lock_current_employee(
            session, actor=actor, employee_id=body.employee_id, now=now
        )
        validate_entry_date(body.effective_date, await load_history(session, employee))
        entry = await schedule_exit(
            session,
            actor=actor,
            employee_id=employee.id,
            exit_date=body.effective_date,
            reason=body.reason,
            now=now,
            entry_id=body.id,
        )
        if body.effective_date <= get_local_date(now, actor.time_zone):
            await apply_entry(session, employee, entry, now=now)
    return await get_entry_summary(session, actor=actor, entry_id=body.id, now=now)


async def cancel_entry(
    session: AsyncSession, *, actor: Actor, entry_id: UUID, now: datetime
) -> None:
    entry = await get_record(session, EmploymentEntry, entry_id, actor=actor)
    employee = await lock_current_employee(
        session, actor=actor, employee_id=entry.employee_id, now=now
    )
    # The job may have applied the entry while this transaction waited for the lock.
    await session.refresh(entry)
    if entry.status is EntryStatus.CANCELLED:
        return
    summary = await get_entry_summary(session, actor=actor, entry_id=entry_id, now=now)
    if not summary.is_upcoming:
        raise EntryAlreadyAppliedError(entry_id=str(entry_id))
    if summary.request_id:
        raise ExitFromResignationError(request_id=str(summary.request_id))

    entry.status = EntryStatus.CANCELLED
    if entry.kind in (EmploymentEntryKind.HIRE, EmploymentEntryKind.EXIT):
        employee.exit_date = None
    if entry.kind is EmploymentEntryKind.HIRE:
        await validate_other_manager_remains(session, employee)
        await deactivate_employee(session, employee, now=now)
    await publish_employee_change(session, employee)
