"""A hire for everyone, past and pending transfers, and a past exit."""

from dataclasses import replace
from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from demo.people import PEOPLE, PEOPLE_BY_NAME, Person
from demo.records import insert_missing
from shiftmark.employees.models import Employee
from shiftmark.employment.models import EmploymentEntry, EmploymentEntryKind, EntryStatus

# Who was hired into another job than the one in `PEOPLE`.
FIRST_JOBS = {
    "Katarzyna Nowak": Person("Katarzyna Nowak", "Operations", "Security Officer"),
    "Linh Nguyen": Person("Linh Nguyen", "Cleaning", "Cleaner"),
}
PENDING_TRANSFER = replace(
    PEOPLE_BY_NAME["Yuki Tanaka"], department="Operations", title="Control Room Operator"
)


def _build_entry(
    person: Person,
    kind: EmploymentEntryKind,
    effective_date: date,
    status: EntryStatus = EntryStatus.APPLIED,
    **fields: UUID | str,
) -> EmploymentEntry:
    if kind is not EmploymentEntryKind.EXIT:
        fields |= {"department_id": person.department_id, "title_id": person.title_id}
    return EmploymentEntry(
        **person.company.build_author_fields(),
        id=person.company.derive_id("employment entry", person.full_name, kind),
        employee_id=person.id,
        kind=kind,
        status=status,
        effective_date=effective_date,
        **fields,
    )


def _build_history(person: Person, employee: Employee, today: date) -> list[EmploymentEntry]:
    newcomer = FIRST_JOBS.get(person.full_name, person)
    history = [_build_entry(newcomer, EmploymentEntryKind.HIRE, employee.hire_date)]
    if newcomer is not person:
        history.append(
            _build_entry(
                person,
                EmploymentEntryKind.TRANSFER,
                today - timedelta(days=45),
                previous_department_id=newcomer.department_id,
                previous_title_id=newcomer.title_id,
            )
        )
    if person.has_exited and employee.exit_date:
        history.append(
            _build_entry(
                person, EmploymentEntryKind.EXIT, employee.exit_date, reason="Moved to Hamburg"
            )
        )
    return history


async def seed_employment(session: AsyncSession, now: datetime) -> None:
    stored = await session.scalars(
        select(Employee).where(Employee.id.in_([person.id for person in PEOPLE]))
    )
    employees = {employee.id: employee for employee in stored}
    entries = [
        entry
        for person in PEOPLE
        for entry in _build_history(person, employees[person.id], now.date())
    ]
    pending_transfer = _build_entry(
        PENDING_TRANSFER,
        EmploymentEntryKind.TRANSFER,
        now.date() + timedelta(days=21),
        EntryStatus.PENDING,
    )
    await insert_missing(session, [*entries, pending_transfer])
