from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime
from itertools import islice
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, Text, Uuid, any_, insert, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.auth.actor import Actor
from shiftmark.clock import get_local_date
from shiftmark.database import AuthoredRecord
from shiftmark.employees.models import Employee
from shiftmark.employment.hiring import queue_invitations, record_hires
from shiftmark.imports.errors import UnreadableImportError
from shiftmark.imports.parsing import StaffSheet, parse_staff_file
from shiftmark.imports.schemas import (
    DateOrder,
    ImportExistingPerson,
    ImportNewPerson,
    StaffImportPreview,
    StaffImportResult,
)
from shiftmark.leave.models import LeaveAdjustment
from shiftmark.live.schemas import Collection
from shiftmark.live.service import publish_change
from shiftmark.organization.models import Department, OrganizationUnit, Title
from shiftmark.records import lock_key
from shiftmark.subprocess_runner import SubprocessAbortedError, SubprocessRunner
from shiftmark.text import fold_text
from shiftmark.transfers import release_connection

INSERT_BATCH_SIZE = 250
USED_LEAVE_REASON = "Leave already used before the import"


@dataclass(frozen=True)
class UnitPlan:
    """The departments or the titles that the new rows name, matched without regard to case."""

    ids_by_key: dict[str, UUID]
    new_names: list[str]

    def get_id(self, name: str | None) -> UUID | None:
        return self.ids_by_key[name.casefold()] if name else None

    def list_new_records(self) -> list[dict[str, object]]:
        return [{"id": self.get_id(name), "name": name} for name in self.new_names]


@dataclass(frozen=True)
class ImportPlan:
    new_rows: list[ImportNewPerson]
    existing_people: list[ImportExistingPerson]
    departments: UnitPlan
    titles: UnitPlan


async def _parse_sheet(
    session: AsyncSession,
    content: bytes,
    *,
    actor: Actor,
    date_order: DateOrder | None,
    runner: SubprocessRunner,
    now: datetime,
) -> StaffSheet:
    await release_connection(session)
    today = get_local_date(now, actor.time_zone)
    try:
        return await runner.run_function(
            parse_staff_file, content, date_order=date_order, today=today
        )
    # A small workbook can repeat one long string in each of its cells.
    except SubprocessAbortedError as error:
        raise UnreadableImportError from error


async def _plan_units(
    session: AsyncSession,
    model: type[OrganizationUnit],
    names: Iterable[str | None],
    *,
    actor: Actor,
) -> UnitPlan:
    # The lock keeps a matched unit from being archived before the transaction ends.
    stored_units = await session.execute(
        select(model.name, model.id)
        .where(model.company_id == actor.company_id, model.archived_at.is_(None))
        .with_for_update(read=True)
    )
    plan = UnitPlan({name.casefold(): unit_id for name, unit_id in stored_units}, [])
    for name in names:
        if name and name.casefold() not in plan.ids_by_key:
            plan.ids_by_key[name.casefold()] = uuid4()
            plan.new_names.append(name)
    return plan


async def _plan_import(session: AsyncSession, sheet: StaffSheet, *, actor: Actor) -> ImportPlan:
    result = await session.execute(
        select(Employee.email, Employee.full_name, Employee.status).where(
            Employee.company_id == actor.company_id,
            Employee.email == any_(literal(list(sheet.rows_by_email), ARRAY(Text))),
        )
    )
    stored_by_email = {stored.email: stored for stored in result}
    new_rows, existing_people = [], []
    for email, row in sheet.rows_by_email.items():
        if stored := stored_by_email.get(email):
            existing_people.append(
                ImportExistingPerson(row_number=row.row_number, **stored._asdict())
            )
        else:
            new_rows.append(row)
    department_names = (row.department for row in new_rows)
    return ImportPlan(
        new_rows=new_rows,
        existing_people=existing_people,
        departments=await _plan_units(session, Department, department_names, actor=actor),
        titles=await _plan_units(session, Title, (row.title for row in new_rows), actor=actor),
    )


async def _apply_plan(
    session: AsyncSession, plan: ImportPlan, *, actor: Actor, now: datetime
) -> None:
    company_id = actor.company_id
    author_fields = {"company_id": company_id, "created_by": actor.employee_id, "created_at": now}

    async def insert_records(
        model: type[AuthoredRecord], records: Iterable[dict[str, object]]
    ) -> None:
        # Without render_nulls, each change between a null and a value starts a new batch.
        statement = insert(model).execution_options(render_nulls=True)
        remaining_records = (author_fields | record for record in records)
        while batch := list(islice(remaining_records, INSERT_BATCH_SIZE)):
            await session.execute(statement, batch)

    rows_by_id = {uuid4(): row for row in plan.new_rows}
    employees: Iterable[dict[str, object]] = (
        {
            "id": employee_id,
            "email": row.email,
            "full_name": row.full_name,
            "folded_name": fold_text(row.full_name),
            "role": row.role,
            "department_id": plan.departments.get_id(row.department),
            "title_id": plan.titles.get_id(row.title),
            "hire_date": row.hire_date,
            "annual_leave_days": row.annual_leave_days,
        }
        for employee_id, row in rows_by_id.items()
    )
    year = get_local_date(now, actor.time_zone).year
    adjustments = (
        {
            "id": uuid4(),
            "employee_id": employee_id,
            "year": year,
            "days": -row.used_leave_days,
            "reason": USED_LEAVE_REASON,
            "counts_as_used": True,
        }
        for employee_id, row in rows_by_id.items()
        if row.used_leave_days
    )
    await insert_records(Department, plan.departments.list_new_records())
    await insert_records(Title, plan.titles.list_new_records())
    await insert_records(Employee, employees)
    await insert_records(LeaveAdjustment, adjustments)

    is_imported = Employee.id == any_(literal(list(rows_by_id), ARRAY(Uuid)))
    await record_hires(session, company_id=company_id, employees=is_imported)
    await queue_invitations(session, company_id=company_id, employee_ids=rows_by_id, now=now)
    for collection in (Collection.DEPARTMENTS, Collection.TITLES, Collection.EMPLOYEES):
        await publish_change(session, collection, company_id=company_id)


async def preview_staff_import(
    session: AsyncSession,
    *,
    actor: Actor,
    content: bytes,
    date_order: DateOrder | None,
    runner: SubprocessRunner,
    now: datetime,
) -> StaffImportPreview:
    sheet = await _parse_sheet(
        session, content, actor=actor, date_order=date_order, runner=runner, now=now
    )
    plan = await _plan_import(session, sheet, actor=actor)
    return StaffImportPreview(
        sheet_name=sheet.sheet_name,
        ignored_headings=sheet.ignored_headings,
        new_people=plan.new_rows,
        existing_people=plan.existing_people,
        bad_rows=sheet.bad_rows,
        new_departments=plan.departments.new_names,
        new_titles=plan.titles.new_names,
    )


async def import_staff(
    session: AsyncSession,
    *,
    actor: Actor,
    content: bytes,
    date_order: DateOrder | None,
    runner: SubprocessRunner,
    now: datetime,
) -> StaffImportResult:
    sheet = await _parse_sheet(
        session, content, actor=actor, date_order=date_order, runner=runner, now=now
    )
    # A concurrent copy of the request waits here, and then finds that everyone exists.
    await lock_key(session, f"staff-import:{actor.company_id}")
    plan = await _plan_import(session, sheet, actor=actor)
    if plan.new_rows:
        await _apply_plan(session, plan, actor=actor, now=now)
    return StaffImportResult(
        created_count=len(plan.new_rows),
        existing_count=len(plan.existing_people),
        bad_row_count=len(sheet.bad_rows),
    )
