from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.employees.models import Employee
from shiftmark.live.schemas import Collection
from shiftmark.live.service import publish_account_change, publish_change


async def publish_employee_change(session: AsyncSession, employee: Employee) -> None:
    await publish_account_change(session, company_id=employee.company_id, employee_id=employee.id)
    await publish_change(
        session, Collection.EMPLOYEES, company_id=employee.company_id, employee_ids=[employee.id]
    )
