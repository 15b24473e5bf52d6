from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.auth.actor import Actor
from shiftmark.auth.sessions import revoke_all_auth_sessions
from shiftmark.employees.errors import LastManagerError
from shiftmark.employees.models import Employee, EmployeeStatus, Role
from shiftmark.employees.queries import get_employee
from shiftmark.employees.schemas import EmployeeCreate, EmployeeDetail, EmployeePatch
from shiftmark.live.schemas import Collection
from shiftmark.live.service import publish_account_change, publish_change
from shiftmark.organization.service import lock_units
from shiftmark.records import apply_patch, find_replayed_record, get_record, lock_key


async def validate_other_manager_exists(session: AsyncSession, *, employee: Employee) -> None:
    # Two managers who demote each other at the same moment must not both succeed.
    await lock_key(session, employee.company_id)
    other_manager = exists().where(
        Employee.company_id == employee.company_id,
        Employee.role == Role.MANAGER,
        Employee.status == EmployeeStatus.ACTIVE,
        Employee.id != employee.id,
    )
    if not await session.scalar(select(other_manager)):
        raise LastManagerError(employee_id=str(employee.id))


async def create_employee(
    session: AsyncSession, *, actor: Actor, body: EmployeeCreate, now: datetime
) -> EmployeeDetail:
    if await find_replayed_record(session, Employee, body.id, actor=actor) is None:
        await lock_units(
            session, actor=actor, department_id=body.department_id, title_id=body.title_id
        )
        session.add(
            Employee(
                **body.model_dump(),
                company_id=actor.company_id,
                created_by=actor.employee_id,
                created_at=now,
            )
        )
        await publish_change(session, Collection.EMPLOYEES, company_id=actor.company_id)
    return await get_employee(session, actor=actor, employee_id=body.id)


async def update_employee(
    session: AsyncSession, *, actor: Actor, employee_id: UUID, body: EmployeePatch
) -> EmployeeDetail:
    employee = await get_record(session, Employee, employee_id, actor=actor, lock=True)
    await lock_units(session, actor=actor, department_id=body.department_id, title_id=body.title_id)
    if employee.role is Role.MANAGER and body.role is Role.EMPLOYEE:
        await validate_other_manager_exists(session, employee=employee)
    if body.email and body.email != employee.email:
        await revoke_all_auth_sessions(session, employee=employee)
    apply_patch(employee, body)

    await publish_account_change(session, company_id=actor.company_id, employee_id=employee_id)
    await publish_change(
        session, Collection.EMPLOYEES, company_id=actor.company_id, employee_ids=[employee_id]
    )
    return await get_employee(session, actor=actor, employee_id=employee_id)
