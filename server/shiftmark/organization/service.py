"""Departments and titles follow the same rules; a `UnitKind` says which of them is meant."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from shiftmark.auth.actor import Actor
from shiftmark.employees.models import Employee, EmployeeStatus
from shiftmark.employment.models import EmploymentEntry, EntryStatus
from shiftmark.live.schemas import Collection
from shiftmark.live.service import publish_change
from shiftmark.organization.errors import (
    UsedByRequestError,
    UsedByStaffError,
    UsedByTransferError,
    UsedByWorkflowError,
)
from shiftmark.organization.models import Department, OrganizationUnit, Title
from shiftmark.organization.schemas import UnitCreate, UnitPatch, UnitSummary
from shiftmark.pagination import Page, PageQuery, fetch_page
from shiftmark.records import apply_patch, find_replayed_record, get_record
from shiftmark.requests.models import RequestStatus, StaffRequest
from shiftmark.workflows.models import ApprovalWorkflow


@dataclass(frozen=True)
class UnitKind:
    model: type[OrganizationUnit]
    employee_column: InstrumentedAttribute[UUID | None]
    collection: Collection


DEPARTMENTS = UnitKind(Department, Employee.department_id, Collection.DEPARTMENTS)
TITLES = UnitKind(Title, Employee.title_id, Collection.TITLES)


def _select_summaries(kind: UnitKind) -> Select[UUID, str, int]:
    employee_count = (
        select(func.count())
        .where(kind.employee_column == kind.model.id, Employee.status == EmployeeStatus.ACTIVE)
        .scalar_subquery()
    )
    return select(kind.model.id, kind.model.name, employee_count.label("employee_count"))


async def _load_summary(session: AsyncSession, kind: UnitKind, unit_id: UUID) -> UnitSummary:
    result = await session.execute(_select_summaries(kind).where(kind.model.id == unit_id))
    return UnitSummary.model_validate(result.one())


async def list_units(
    session: AsyncSession, kind: UnitKind, *, actor: Actor, query: PageQuery
) -> Page[UnitSummary]:
    model = kind.model
    statement = _select_summaries(kind).where(
        model.company_id == actor.company_id, model.archived_at.is_(None)
    )
    return await fetch_page(
        session, statement, item_type=UnitSummary, query=query, order_by=[model.name, model.id]
    )


async def get_unit(
    session: AsyncSession, kind: UnitKind, *, actor: Actor, unit_id: UUID
) -> UnitSummary:
    await get_record(session, kind.model, unit_id, actor=actor)
    return await _load_summary(session, kind, unit_id)


async def create_unit(
    session: AsyncSession, kind: UnitKind, *, actor: Actor, body: UnitCreate, now: datetime
) -> UnitSummary:
    if await find_replayed_record(session, kind.model, body.id, actor=actor) is None:
        session.add(
            kind.model(
                **body.model_dump(),
                company_id=actor.company_id,
                created_by=actor.employee_id,
                created_at=now,
            )
        )
        await publish_change(session, kind.collection, company_id=actor.company_id)
    return await _load_summary(session, kind, body.id)


async def update_unit(
    session: AsyncSession, kind: UnitKind, *, actor: Actor, unit_id: UUID, body: UnitPatch
) -> UnitSummary:
    apply_patch(await get_record(session, kind.model, unit_id, actor=actor), body)
    await publish_change(session, kind.collection, company_id=actor.company_id, to_everyone=True)
    return await _load_summary(session, kind, unit_id)


def _has_step_with(
    model: type[ApprovalWorkflow | StaffRequest], unit: OrganizationUnit
) -> ColumnElement[bool]:
    step_unit_ids = model.step_department_ids + model.step_title_ids
    return (model.company_id == unit.company_id) & step_unit_ids.contains([unit.id])


async def _validate_unused(session: AsyncSession, kind: UnitKind, unit: OrganizationUnit) -> None:
    is_held = (kind.employee_column == unit.id) & (Employee.status == EmployeeStatus.ACTIVE)
    is_pending = StaffRequest.status == RequestStatus.PENDING
    is_transfer_target = (EmploymentEntry.status == EntryStatus.PENDING) & (
        (EmploymentEntry.department_id == unit.id) | (EmploymentEntry.title_id == unit.id)
    )
    uses = [
        (UsedByStaffError, is_held),
        (UsedByTransferError, is_transfer_target),
        (UsedByWorkflowError, _has_step_with(ApprovalWorkflow, unit)),
        (UsedByRequestError, _has_step_with(StaffRequest, unit) & is_pending),
    ]
    for error_class, condition in uses:
        if count := await session.scalar(select(func.count()).where(condition)):
            raise error_class(name=unit.name, count=count)


async def archive_unit(
    session: AsyncSession, kind: UnitKind, *, actor: Actor, unit_id: UUID, now: datetime
) -> None:
    unit = await get_record(
        session, kind.model, unit_id, actor=actor, lock=True, include_archived=True
    )
    await _validate_unused(session, kind, unit)
    unit.archived_at = unit.archived_at or now
    await publish_change(session, kind.collection, company_id=actor.company_id)


async def lock_units(
    session: AsyncSession, *, actor: Actor, department_id: UUID | None, title_id: UUID | None
) -> None:
    """Checks that the units exist, and blocks their archiving until the transaction ends."""
    if department_id:
        await get_record(session, Department, department_id, actor=actor, lock="shared")
    if title_id:
        await get_record(session, Title, title_id, actor=actor, lock="shared")
