"""Hire entries and invitations, in one statement for any number of employees."""

from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, func, insert, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.companies.models import Company
from shiftmark.employees.models import Employee
from shiftmark.employment.models import EmploymentEntry, EmploymentEntryKind, EntryStatus
from shiftmark.notifications.sending import EmailText, queue_email


async def record_hires(
    session: AsyncSession, *, company_id: UUID, employees: ColumnElement[bool]
) -> None:
    """Starts the history of the new employees that match the condition `employees`."""
    values = {
        "id": func.gen_random_uuid(),
        "company_id": Employee.company_id,
        "created_by": Employee.created_by,
        "created_at": Employee.created_at,
        "employee_id": Employee.id,
        "kind": literal(EmploymentEntryKind.HIRE.value),
        "status": literal(EntryStatus.APPLIED.value),
        "effective_date": Employee.hire_date,
        "department_id": Employee.department_id,
        "title_id": Employee.title_id,
    }
    rows = select(*values.values()).where(Employee.company_id == company_id, employees)
    await session.execute(insert(EmploymentEntry).from_select(list(values), rows))


async def queue_invitations(
    session: AsyncSession, *, company_id: UUID, employee_ids: Iterable[UUID], now: datetime
) -> None:
    company = await session.get_one(Company, company_id)
    invitation = EmailText(
        subject=f"{company.name} has added you to Shiftmark",
        body=(
            f"{company.name} uses Shiftmark for shifts, clocking in, leave and announcements.\n\n"
            "Install the Shiftmark app on your phone and sign in with this e-mail address. "
            "You need no password: the app sends you a code.\n"
        ),
    )
    await queue_email(
        session, invitation, company_id=company_id, recipient_ids=employee_ids, now=now
    )
