from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.clock import get_local_date
from shiftmark.companies.models import Company
from shiftmark.employees.models import Employee
from shiftmark.employment.models import EmploymentEntry
from shiftmark.employment.queries import IS_PENDING
from shiftmark.employment.transitions import apply_due_entries
from shiftmark.job import Job


async def apply_employment_entries(session: AsyncSession, *, now: datetime) -> None:
    """Commits after each employee, so that it holds one row lock at a time."""
    pending_entries = await session.execute(
        select(EmploymentEntry.employee_id, EmploymentEntry.effective_date, Company.time_zone)
        .join(Company, EmploymentEntry.company_id == Company.id)
        .where(IS_PENDING, EmploymentEntry.effective_date <= now.date() + timedelta(days=1))
    )
    for employee_id, effective_date, time_zone_name in pending_entries.all():
        time_zone = ZoneInfo(time_zone_name)
        if effective_date <= get_local_date(now, time_zone):
            employee = await session.get_one(
                Employee, employee_id, with_for_update={"key_share": True}
            )
            await apply_due_entries(session, employee, time_zone=time_zone, now=now)
            await session.commit()
            session.expunge_all()


EMPLOYMENT_JOBS: dict[Job, timedelta] = {apply_employment_entries: timedelta(minutes=1)}
