"""What approved leave and report days do to the requester's shifts, and how that is undone."""

from collections.abc import Iterable
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Select, exists, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from shiftmark.auth.actor import Actor
from shiftmark.employees.managers import list_manager_ids
from shiftmark.employees.models import Employee, EmployeeStatus
from shiftmark.employees.queries import get_active_employee
from shiftmark.leave.errors import CoverAwayError, CoverIsRequesterError
from shiftmark.live.schemas import Collection
from shiftmark.live.service import publish_change
from shiftmark.notifications.models import NotificationKind
from shiftmark.notifications.sending import send_notification
from shiftmark.requests.absences import list_absence_dates, load_away_dates
from shiftmark.requests.messages import build_request_params
from shiftmark.requests.models import StaffRequest
from shiftmark.shifts.models import Shift, ShiftStatus
from shiftmark.shifts.rules import move_to_cover
from shiftmark.shifts.service import delete_review_entries

OtherShift = aliased(Shift, name="other_shift")


def select_unstarted_shifts(employee_id: UUID, dates: Iterable[date]) -> Select[Shift]:
    return (
        select(Shift)
        .where(Shift.employee_id == employee_id, Shift.date.in_(dates), Shift.clock_in_at.is_(None))
        .order_by(Shift.planned_start)
    )


def can_move_to(employee_id: UUID, now: datetime) -> ColumnElement[bool]:
    """The shift is still ahead, awaits no correction, and overlaps no shift of the employee."""
    has_overlap = exists().where(
        OtherShift.employee_id == employee_id,
        OtherShift.planned_start < Shift.planned_end,
        OtherShift.planned_end > Shift.planned_start,
    )
    return (Shift.planned_start > now) & ~Shift.correction_requested & ~has_overlap


async def _load_away_dates_during(
    session: AsyncSession, request: StaffRequest, employee_id: UUID
) -> set[date]:
    dates = list_absence_dates(request)
    away_dates = await load_away_dates(
        session,
        company_id=request.company_id,
        employee_ids=[employee_id],
        first_date=dates[0],
        last_date=dates[-1],
    )
    return away_dates[employee_id]


async def validate_cover(
    session: AsyncSession, request: StaffRequest, *, actor: Actor, cover_id: UUID
) -> None:
    cover = await get_active_employee(session, actor=actor, employee_id=cover_id)
    if cover.id == request.employee_id:
        raise CoverIsRequesterError
    last_date = list_absence_dates(request)[-1]
    leaves_earlier = cover.exit_date is not None and cover.exit_date < last_date
    if leaves_earlier or await _load_away_dates_during(session, request, cover.id):
        raise CoverAwayError(full_name=cover.full_name)


async def _publish_shift_change(session: AsyncSession, request: StaffRequest) -> None:
    await publish_change(
        session,
        Collection.SHIFTS,
        company_id=request.company_id,
        employee_ids=filter(None, [request.employee_id, request.cover_employee_id]),
    )


async def _notify_cover(
    session: AsyncSession,
    kind: NotificationKind,
    request: StaffRequest,
    *,
    requester: Employee,
    now: datetime,
) -> None:
    await send_notification(
        session,
        kind,
        company_id=request.company_id,
        recipient_ids=filter(None, [request.cover_employee_id]),
        now=now,
        params=build_request_params(request, requester.full_name),
    )


async def _assign_cover(
    session: AsyncSession,
    request: StaffRequest,
    *,
    cover_id: UUID,
    shifts: Select[Shift],
    requester: Employee,
    now: datetime,
) -> None:
    movable_shifts = (await session.scalars(shifts.where(can_move_to(cover_id, now)))).all()
    for shift in movable_shifts:
        move_to_cover(shift, cover_id)
        shift.needs_cover = False
    request.covered_shift_ids = [shift.id for shift in movable_shifts]
    await delete_review_entries(session, request.covered_shift_ids)
    await _notify_cover(
        session, NotificationKind.COVER_ASSIGNED, request, requester=requester, now=now
    )


async def release_shifts(
    session: AsyncSession, request: StaffRequest, *, requester: Employee, now: datetime
) -> None:
    """Moves the shifts on full days of absence to the cover; the rest need cover."""
    away_dates = await _load_away_dates_during(session, request, requester.id)
    shifts = select_unstarted_shifts(requester.id, away_dates).with_for_update(key_share=True)
    if cover_id := request.cover_employee_id:
        await _assign_cover(
            session, request, cover_id=cover_id, shifts=shifts, requester=requester, now=now
        )

    uncovered_shifts = (await session.scalars(shifts)).all()
    for shift in uncovered_shifts:
        shift.needs_cover = True
        # An absence that is approved afterwards excuses a missed shift.
        shift.status = ShiftStatus.PLANNED
    if open_shifts := [shift for shift in uncovered_shifts if shift.planned_end > now]:
        await send_notification(
            session,
            NotificationKind.SHIFTS_NEED_COVER,
            company_id=request.company_id,
            recipient_ids=await list_manager_ids(session, company_id=request.company_id),
            now=now,
            at=open_shifts[0].planned_start,
            params={"personName": requester.full_name, "count": len(open_shifts)},
        )
    await _publish_shift_change(session, request)


async def _return_covered_shifts(
    session: AsyncSession, request: StaffRequest, *, requester: Employee, now: datetime
) -> None:
    """A shift that a manager has given to a third person since then stays with that person."""
    statement = select(Shift).where(
        Shift.id.in_(request.covered_shift_ids or []),
        Shift.employee_id == request.cover_employee_id,
        Shift.clock_in_at.is_(None),
        can_move_to(requester.id, now),
    )
    if requester.exit_date:
        statement = statement.where(Shift.date <= requester.exit_date)
    shifts = (await session.scalars(statement.with_for_update(key_share=True))).all()
    for shift in shifts:
        move_to_cover(shift, requester.id)
    await delete_review_entries(session, [shift.id for shift in shifts])
    await _notify_cover(
        session, NotificationKind.COVER_CANCELLED, request, requester=requester, now=now
    )


async def restore_shifts(
    session: AsyncSession, request: StaffRequest, *, requester: Employee, now: datetime
) -> None:
    """Undoes `release_shifts` for shifts still ahead, once the request no longer counts as away."""
    if requester.status is not EmployeeStatus.ACTIVE:
        return
    if request.cover_employee_id:
        await _return_covered_shifts(session, request, requester=requester, now=now)
    # Another request may keep the requester away on some of the dates.
    away_dates = await _load_away_dates_during(session, request, requester.id)
    dates = list_absence_dates(request)
    shifts = select_unstarted_shifts(requester.id, dates).where(Shift.planned_start > now)
    for shift in await session.scalars(shifts.with_for_update(key_share=True)):
        shift.needs_cover = shift.date in away_dates
    await _publish_shift_change(session, request)
