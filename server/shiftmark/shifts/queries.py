from collections import defaultdict
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Select, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.auth.actor import Actor
from shiftmark.employees.models import Employee
from shiftmark.errors import ForbiddenError, NotFoundError
from shiftmark.pagination import Page, fetch_page
from shiftmark.points.models import VerificationPoint
from shiftmark.points.rules import build_point_check
from shiftmark.punches.models import Punch
from shiftmark.shifts.models import Shift
from shiftmark.shifts.rules import count_worked_minutes
from shiftmark.shifts.schemas import ShiftDetail, ShiftQuery, ShiftSummary

SHIFT_ORDER = (Shift.date, Shift.planned_start, Shift.id)
SUMMARY_COLUMNS = [
    column for column in Shift.__table__.columns if column.key in ShiftSummary.model_fields
]
DETAIL_COLUMNS = [
    column for column in Shift.__table__.columns if column.key in ShiftDetail.model_fields
]

SHIFT_SUMMARIES: Select[*tuple[Any, ...]] = (
    select(
        *SUMMARY_COLUMNS,
        Employee.full_name.label("employee_name"),
        VerificationPoint.name.label("point_name"),
    )
    .join_from(Shift, Employee, Shift.employee_id == Employee.id)
    .join(VerificationPoint, Shift.point_id == VerificationPoint.id)
)

SHIFT_DETAILS = (
    select(Shift, VerificationPoint, Employee.full_name)
    .join_from(Shift, Employee, Shift.employee_id == Employee.id)
    .join(VerificationPoint, Shift.point_id == VerificationPoint.id)
)


def build_shift_detail(
    shift: Shift, point: VerificationPoint, employee_name: str, punches: Sequence[Punch]
) -> ShiftDetail:
    return ShiftDetail(
        **{column.key: getattr(shift, column.key) for column in DETAIL_COLUMNS},
        employee_name=employee_name,
        point_name=point.name,
        worked_minutes=count_worked_minutes(
            shift.clock_in_at, shift.clock_out_at, shift.break_seconds
        ),
        point=build_point_check(point),
        punches=punches,
    )


async def load_punches(session: AsyncSession, shifts: Sequence[Shift]) -> dict[UUID, list[Punch]]:
    """Returns each shift's punches in order, by shift id."""
    punches_by_shift: defaultdict[UUID, list[Punch]] = defaultdict(list)
    started_ids = [shift.id for shift in shifts if shift.clock_in_at]
    if started_ids:
        statement = select(Punch).where(Punch.shift_id.in_(started_ids)).order_by(Punch.position)
        for punch in await session.scalars(statement):
            punches_by_shift[punch.shift_id].append(punch)
    return punches_by_shift


async def load_shift_details(
    session: AsyncSession, statement: Select[Shift, VerificationPoint, str]
) -> list[ShiftDetail]:
    """`statement` is `SHIFT_DETAILS` with filters."""
    rows = (await session.execute(statement)).all()
    punches_by_shift = await load_punches(session, [shift for shift, _, _ in rows])
    return [
        build_shift_detail(shift, point, employee_name, punches_by_shift[shift.id])
        for shift, point, employee_name in rows
    ]


async def get_shift(session: AsyncSession, *, actor: Actor, shift_id: UUID) -> ShiftDetail:
    details = await load_shift_details(
        session, SHIFT_DETAILS.where(Shift.id == shift_id, Shift.company_id == actor.company_id)
    )
    if not details:
        raise NotFoundError(collection=Shift.__tablename__, id=str(shift_id))
    if not actor.can_see_records_of(details[0].employee_id):
        raise ForbiddenError
    return details[0]


async def list_shifts(
    session: AsyncSession, *, actor: Actor, query: ShiftQuery
) -> Page[ShiftSummary]:
    conditions = [Shift.company_id == actor.company_id]
    if not actor.is_manager:
        conditions.append(Shift.employee_id == actor.employee_id)
    if query.from_date:
        conditions.append(Shift.date >= query.from_date)
    if query.to_date:
        conditions.append(Shift.date <= query.to_date)
    if query.employee_id:
        conditions.append(Shift.employee_id == query.employee_id)
    if query.point_id:
        conditions.append(Shift.point_id == query.point_id)
    if query.department_id:
        conditions.append(Employee.department_id == query.department_id)
    if query.status:
        # Inlined, because the plan of a prepared statement could not use the partial index.
        status = literal(query.status, Shift.status.type, literal_execute=True)
        conditions.append(Shift.status == status)
    return await fetch_page(
        session,
        SHIFT_SUMMARIES.where(*conditions),
        item_type=ShiftSummary,
        query=query,
        order_by=SHIFT_ORDER,
        descending=query.newest_first,
    )
