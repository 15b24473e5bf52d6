from datetime import date

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.employees.models import Employee
from shiftmark.leave.models import PastAllowance


async def preserve_past_allowances(
    session: AsyncSession, *, employee: Employee, today: date
) -> None:
    """Call it before `annual_leave_days` changes. Only the first call of a year has an effect."""
    await session.execute(
        insert(PastAllowance)
        .values(
            employee_id=employee.id,
            last_year=today.year - 1,
            company_id=employee.company_id,
            days=employee.annual_leave_days,
        )
        .on_conflict_do_nothing()
    )
