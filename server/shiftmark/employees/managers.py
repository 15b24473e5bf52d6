from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.employees.errors import LastManagerError
from shiftmark.employees.models import Employee, EmployeeStatus, Role
from shiftmark.records import lock_key


async def list_manager_ids(session: AsyncSession, *, company_id: UUID) -> set[UUID]:
    statement = select(Employee.id).where(
        Employee.company_id == company_id,
        Employee.role == Role.MANAGER,
        Employee.status == EmployeeStatus.ACTIVE,
    )
    return set(await session.scalars(statement))


async def validate_other_manager_remains(session: AsyncSession, employee: Employee) -> None:
    """Call it before a demotion or an exit. A manager with a scheduled exit does not count."""
    if employee.role is not Role.MANAGER:
        return
    # Two managers who demote each other at the same moment must not both succeed.
    await lock_key(session, employee.company_id)
    other_manager = exists().where(
        Employee.company_id == employee.company_id,
        Employee.role == Role.MANAGER,
        Employee.status == EmployeeStatus.ACTIVE,
        Employee.exit_date.is_(None),
        Employee.id != employee.id,
    )
    if not await session.scalar(select(other_manager)):
        raise LastManagerError(employee_id=str(employee.id))
