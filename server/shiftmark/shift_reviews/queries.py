from uuid import UUID

from sqlalchemy import ColumnElement, exists, false, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from shiftmark.auth.actor import Actor
from shiftmark.employees.models import Employee, EmployeeStatus, Role
from shiftmark.errors import ForbiddenError
from shiftmark.pagination import Page, PageQuery, fetch_page
from shiftmark.records import get_record
from shiftmark.shift_reviews.models import LateReport, ShiftReviewEntry
from shiftmark.shift_reviews.schemas import LateReportDetail, ShiftReview, ShiftReviewEntryDetail
from shiftmark.shifts.models import Shift
from shiftmark.shifts.queries import SHIFT_SUMMARIES
from shiftmark.shifts.schemas import FlaggedShift

FLAGGED_SHIFTS = SHIFT_SUMMARIES.add_columns(
    Shift.needs_review, Shift.auto_closed, Shift.correction_requested, Shift.corrected
)


def is_decidable_by(actor: Actor) -> ColumnElement[bool]:
    """A manager decides everyone else's shifts, and their own only as the sole manager."""
    if not actor.is_manager:
        return false()
    manager = aliased(Employee)
    has_other_manager = exists().where(
        manager.company_id == actor.company_id,
        manager.role == Role.MANAGER,
        manager.status == EmployeeStatus.ACTIVE,
        manager.id != actor.employee_id,
    )
    return (Shift.employee_id != actor.employee_id) | ~has_other_manager


def is_awaiting_review_by(actor: Actor) -> ColumnElement[bool]:
    return (Shift.company_id == actor.company_id) & Shift.needs_review & is_decidable_by(actor)


async def can_decide_shift(session: AsyncSession, *, actor: Actor, shift: Shift) -> bool:
    statement = select(Shift.id).where(Shift.id == shift.id, is_decidable_by(actor))
    return await session.scalar(statement) is not None


async def list_flagged_shifts(
    session: AsyncSession, *, actor: Actor, query: PageQuery
) -> Page[FlaggedShift]:
    return await fetch_page(
        session,
        FLAGGED_SHIFTS.where(is_awaiting_review_by(actor)),
        item_type=FlaggedShift,
        query=query,
        order_by=(Shift.planned_start, Shift.id),
        descending=True,
    )


async def list_entries(session: AsyncSession, *, shift: Shift) -> list[ShiftReviewEntryDetail]:
    rows = await session.execute(
        select(*ShiftReviewEntry.__table__.columns, Employee.full_name.label("author_name"))
        .join_from(ShiftReviewEntry, Employee, ShiftReviewEntry.created_by == Employee.id)
        .where(ShiftReviewEntry.shift_id == shift.id)
        .order_by(ShiftReviewEntry.sequence)
    )
    return [ShiftReviewEntryDetail.model_validate(row) for row in rows]


def find_pending_request(
    shift: Shift, entries: list[ShiftReviewEntryDetail]
) -> ShiftReviewEntryDetail | None:
    """Every other action settles a request, and a new request replaces it, so it is the last."""
    return entries[-1] if shift.correction_requested else None


async def _find_late_report(session: AsyncSession, *, shift: Shift) -> LateReportDetail | None:
    result = await session.execute(
        select(*LateReport.__table__.columns, Employee.full_name.label("sender_name"))
        .join_from(LateReport, Employee, LateReport.sent_by == Employee.id)
        .where(LateReport.shift_id == shift.id)
    )
    row = result.one_or_none()
    return LateReportDetail.model_validate(row) if row else None


async def get_shift_review(session: AsyncSession, *, actor: Actor, shift_id: UUID) -> ShiftReview:
    shift = await get_record(session, Shift, shift_id, actor=actor)
    if not actor.can_see_records_of(shift.employee_id):
        raise ForbiddenError
    entries = await list_entries(session, shift=shift)
    return ShiftReview(
        can_decide=await can_decide_shift(session, actor=actor, shift=shift),
        pending_request=find_pending_request(shift, entries),
        entries=entries,
        late_report=await _find_late_report(session, shift=shift),
    )
