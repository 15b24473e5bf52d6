from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.assets.service import update_holder_name
from shiftmark.auth.actor import Actor
from shiftmark.auth.sessions import revoke_all_auth_sessions
from shiftmark.clock import get_local_date
from shiftmark.employees.changes import publish_employee_change
from shiftmark.employees.managers import validate_other_manager_remains
from shiftmark.employees.models import Employee, Role
from shiftmark.employees.queries import get_employee
from shiftmark.employees.schemas import EmployeeCreate, EmployeeDetail, EmployeePatch
from shiftmark.employment.corrections import change_placement, correct_hire_date
from shiftmark.employment.hiring import queue_invitations, record_hires
from shiftmark.employment.transitions import lock_current_employee
from shiftmark.leave.allowances import preserve_past_allowances
from shiftmark.live.schemas import Collection
from shiftmark.live.service import publish_change
from shiftmark.notifications.sending import EmailText, queue_email
from shiftmark.organization.service import lock_units
from shiftmark.records import apply_patch, find_replayed_record


async def create_employee(
    session: AsyncSession, *, actor: Actor, body: EmployeeCreate, now: datetime
) -> EmployeeDetail:
    if await find_replayed_record(session, Employee, body.id, actor=actor) is None:
        await lock_units(
            session, actor=actor, department_id=body.department_id, title_id=body.title_id
        )
        session.add(
            Employee(
                **body.model_dump(exclude={"send_invitation"}),
                company_id=actor.company_id,
                created_by=actor.employee_id,
                created_at=now,
            )
        )
        await record_hires(session, company_id=actor.company_id, employees=Employee.id == body.id)
        if body.send_invitation:
            await queue_invitations(
                session, company_id=actor.company_id, employee_ids=[body.id], now=now
            )
        await publish_change(session, Collection.EMPLOYEES, company_id=actor.company_id)
    return await get_employee(session, actor=actor, employee_id=body.id)


async def _release_email_address(
    session: AsyncSession, employee: Employee, *, actor: Actor, now: datetime
) -> None:
    """Call it before the address changes. Whoever holds the new one can edit the IBAN."""
    await revoke_all_auth_sessions(session, employee=employee)
    notice = EmailText(
        subject="Your Shiftmark sign-in address was changed",
        body=(
            f"{actor.full_name} changed the e-mail address of your Shiftmark account, "
            "so this address no longer signs in to it.\n\n"
            "If you didn't expect this, contact your company.\n"
        ),
    )
    await queue_email(
        session, notice, company_id=actor.company_id, recipient_ids=[employee.id], now=now
    )


async def update_employee(
    session: AsyncSession, *, actor: Actor, employee_id: UUID, body: EmployeePatch, now: datetime
) -> EmployeeDetail:
    employee = await lock_current_employee(session, actor=actor, employee_id=employee_id, now=now)
    await lock_units(session, actor=actor, department_id=body.department_id, title_id=body.title_id)
    if body.role is Role.EMPLOYEE:
        await validate_other_manager_remains(session, employee)
    if body.email and body.email != employee.email:
        await _release_email_address(session, employee, actor=actor, now=now)
    if body.annual_leave_days is not None:
        today = get_local_date(now, actor.time_zone)
        await preserve_past_allowances(session, employee=employee, today=today)
        await publish_change(
            session,
            Collection.LEAVE_BALANCES,
            company_id=actor.company_id,
            employee_ids=[employee_id],
        )
    if body.hire_date:
        await correct_hire_date(session, employee, body.hire_date)
    changes = body.model_dump(exclude_unset=True)
    await change_placement(
        session,
        employee,
        actor=actor,
        department_id=changes.get("department_id", employee.department_id),
        title_id=changes.get("title_id", employee.title_id),
        now=now,
    )
    apply_patch(employee, body)
    if body.full_name:
        await update_holder_name(session, employee)

    await publish_employee_change(session, employee)
    return await get_employee(session, actor=actor, employee_id=employee_id)
