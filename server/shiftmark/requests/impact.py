"""What an approver weighs before approving leave or report days."""

from collections.abc import Sequence
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.auth.actor import Actor
from shiftmark.employees.models import Employee, EmployeeStatus
from shiftmark.errors import ForbiddenError
from shiftmark.leave.models import AbsenceDate, AbsenceState
from shiftmark.points.models import VerificationPoint
from shiftmark.requests.absences import list_absence_dates
from shiftmark.requests.approvers import list_approver_ids
from shiftmark.requests.cover import can_move_to, select_unstarted_shifts, validate_cover
from shiftmark.requests.models import StaffRequest
from shiftmark.requests.queries import get_visible_request
from shiftmark.requests.schemas import AbsenceImpact, CoverAvailability
from shiftmark.shifts.models import Shift
from shiftmark.workflows.models import RequestType

MAX_AWAY_COLLEAGUES = 5


def _select_affected_shifts(request: StaffRequest) -> Select[Shift]:
    """A half day leaves the shift with the requester."""
    dates = [] if request.half_day else list_absence_dates(request)
    return select_unstarted_shifts(request.employee_id, dates)


async def load_absence_impact(
    session: AsyncSession, request: StaffRequest, *, requester: Employee, dates: Sequence[date]
) -> AbsenceImpact:
    shifts = await session.execute(
        _select_affected_shifts(request)
        .join(VerificationPoint, Shift.point_id == VerificationPoint.id)
        .with_only_columns(
            Shift.id,
            Shift.planned_start,
            Shift.planned_end,
            VerificationPoint.name.label("point_name"),
        )
    )
    result = await session.execute(
        select(
            Employee.full_name,
            func.min(AbsenceDate.date).label("first_date"),
            func.max(AbsenceDate.date).label("last_date"),
            func.count().over().label("total"),
        )
        .join_from(AbsenceDate, Employee, AbsenceDate.employee_id == Employee.id)
        .where(
            AbsenceDate.company_id == request.company_id,
            AbsenceDate.date.in_(dates),
            AbsenceDate.state == AbsenceState.APPROVED,
            Employee.department_id == requester.department_id,
            Employee.status == EmployeeStatus.ACTIVE,
            Employee.id != requester.id,
        )
        .group_by(Employee.id)
        .order_by("first_date", Employee.folded_name)
        .limit(MAX_AWAY_COLLEAGUES)
    )
    colleagues = result.all()
    return AbsenceImpact(
        shifts=shifts.all(),
        away_colleague_count=colleagues[0].total if colleagues else 0,
        away_colleagues=colleagues,
    )


async def get_cover_availability(
    session: AsyncSession, *, actor: Actor, request_id: UUID, cover_id: UUID, now: datetime
) -> CoverAvailability:
    request = await get_visible_request(session, actor=actor, request_id=request_id)
    approver_ids = await list_approver_ids(session, request)
    if request.type is not RequestType.LEAVE or actor.employee_id not in approver_ids:
        raise ForbiddenError
    await validate_cover(session, request, actor=actor, cover_id=cover_id)
    shifts = _select_affected_shifts(request).add_columns(can_move_to(cover_id, now))
    is_free_by_shift = [is_free for _, is_free in await session.execute(shifts)]
    return CoverAvailability(
        shift_count=len(is_free_by_shift), free_shift_count=sum(is_free_by_shift)
    )
