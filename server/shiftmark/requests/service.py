"""Every write to a request locks its employee first, which serializes that person's requests."""

from collections.abc import Sequence
from datetime import date, datetime
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, Date, and_, bindparam, delete, func, insert, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.auth.actor import Actor
from shiftmark.employees.errors import EmployeeNotActiveError
from shiftmark.employees.models import Employee, EmployeeStatus
from shiftmark.errors import IdConflictError, NotFoundError
from shiftmark.leave.absences import delete_absence_dates, list_charged_dates
from shiftmark.leave.models import AbsenceDate, AbsenceKind, AbsenceState
from shiftmark.leave.rules import get_day_fraction
from shiftmark.requests.approvers import list_approver_ids
from shiftmark.requests.contents import fill_request
from shiftmark.requests.messages import mark_awaiting_read, notify_approvers, publish_request_change
from shiftmark.requests.models import RequestAction, RequestEvent, RequestStatus, StaffRequest
from shiftmark.requests.queries import build_summary
from shiftmark.requests.rules import validate_may_raise
from shiftmark.requests.schemas import RequestCreate, RequestSummary
from shiftmark.workflows.models import ApprovalWorkflow, RequestType

LOCK_REQUESTER_STATEMENT = (
    select(
        Employee.full_name,
        Employee.status,
        ApprovalWorkflow.step_department_ids,
        ApprovalWorkflow.step_title_ids,
    )
    .outerjoin_from(
        Employee,
        ApprovalWorkflow,
        (ApprovalWorkflow.company_id == Employee.company_id)
        & (ApprovalWorkflow.type == bindparam("type")),
    )
    .where(Employee.id == bindparam("employee_id"), Employee.company_id == bindparam("company_id"))
    .with_for_update(of=Employee, key_share=True)
)
REQUEST_STATEMENT = select(StaffRequest).where(StaffRequest.id == bindparam("request_id"))
# Inserts a row for each of the dates.
INSERT_ABSENCE_DATES = insert(AbsenceDate).values(
    date=func.unnest(bindparam("dates", type_=ARRAY(Date)))
)


async def _insert_absence_dates(
    session: AsyncSession, request: StaffRequest, dates: Sequence[date]
) -> None:
    values = {
        "dates": dates,
        "request_id": request.id,
        "company_id": request.company_id,
        "employee_id": request.employee_id,
        "kind": AbsenceKind(request.leave_type or AbsenceKind.REPORT),
        "state": AbsenceState.PENDING,
        "half_day": request.half_day,
        "fraction": get_day_fraction(request.half_day),
    }
    connection = await session.connection()
    await connection.execute(INSERT_ABSENCE_DATES, values)


async def create_request(
    session: AsyncSession, *, actor: Actor, body: RequestCreate, now: datetime
) -> RequestSummary:
    employee_id = body.employee_id or actor.employee_id
    request_type = RequestType(body.payload.type)
    result = await session.execute(
        LOCK_REQUESTER_STATEMENT,
        {"employee_id": employee_id, "company_id": actor.company_id, "type": request_type},
    )
    requester = result.one_or_none()
    if requester is None:
        raise NotFoundError(collection=Employee.__tablename__, id=str(employee_id))
    validate_may_raise(actor, employee_id, request_type)

    # The requester's lock also serializes the copies of one create request.
    if replayed := await session.scalar(REQUEST_STATEMENT, {"request_id": body.id}):
        if (replayed.created_by, replayed.employee_id) != (actor.employee_id, employee_id):
            raise IdConflictError
        return build_summary(replayed, requester.full_name)
    if requester.status is not EmployeeStatus.ACTIVE:
        raise EmployeeNotActiveError(full_name=requester.full_name)

    step_title_ids = requester.step_title_ids or []
    request = StaffRequest(
        id=body.id,
        company_id=actor.company_id,
        created_by=actor.employee_id,
        created_at=now,
        updated_at=now,
        employee_id=employee_id,
        type=request_type,
        status=RequestStatus.PENDING,
        step_index=0,
        step_count=max(len(step_title_ids), 1),
        step_department_ids=requester.step_department_ids or [],
        step_title_ids=step_title_ids,
    )
    absence_dates = await fill_request(session, request, body.payload, actor=actor)
    session.add(request)
    await session.flush()
    if absence_dates:
        await _insert_absence_dates(session, request, absence_dates)

    approver_ids = await list_approver_ids(session, request)
    await notify_approvers(
        session,
        request,
        approver_ids=set(approver_ids) - {actor.employee_id},
        requester_name=requester.full_name,
        now=now,
    )
    await publish_request_change(session, request, approver_ids=approver_ids)
    return build_summary(request, requester.full_name)


def record_event(
    session: AsyncSession,
    request: StaffRequest,
    action: RequestAction,
    *,
    actor_id: UUID | None,
    note: str | None,
    now: datetime,
) -> None:
    request.updated_at = now
    session.add(
        RequestEvent(
            id=uuid4(),
            company_id=request.company_id,
            request_id=request.id,
            step_index=request.step_index,
            action=action,
            actor_id=actor_id,
            at=now,
            note=note or None,
        )
    )


async def _shorten_leave(session: AsyncSession, employee: Employee, *, last_date: date) -> None:
    """Ends approved leave on `last_date`, with the days that it charges until then."""
    requests = await session.scalars(
        select(StaffRequest).where(
            StaffRequest.employee_id == employee.id,
            StaffRequest.status == RequestStatus.APPROVED,
            StaffRequest.end_date > last_date,
        )
    )
    for request in requests.all():
        charged_dates = await list_charged_dates(session, request.id)
        request.end_date = last_date
        request.leave_days = len(charged_dates) * get_day_fraction(request.half_day)
        await publish_request_change(session, request, approver_ids=[])


async def cancel_requests_at_exit(
    session: AsyncSession, employee: Employee, *, now: datetime
) -> None:
    """Cancels what is pending, and what payroll would count after `employee.exit_date`.

    The caller holds the employee's lock.
    """
    # A cancelled hire has no exit date, and no date of employment.
    last_date = employee.exit_date or date.min
    # Leave can start on a day off, so its first charged date decides.
    first_charged_date = (
        select(func.min(AbsenceDate.date))
        .where(AbsenceDate.request_id == StaffRequest.id)
        .scalar_subquery()
    )
    is_approved_after_exit = and_(
        StaffRequest.status == RequestStatus.APPROVED,
        StaffRequest.type.in_([RequestType.LEAVE, RequestType.OVERTIME, RequestType.VISIT]),
        func.coalesce(first_charged_date, StaffRequest.start_date) > last_date,
    )
    requests = await session.scalars(
        select(StaffRequest).where(
            StaffRequest.company_id == employee.company_id,
            StaffRequest.employee_id == employee.id,
            or_(StaffRequest.status == RequestStatus.PENDING, is_approved_after_exit),
        )
    )
    for request in requests.all():
        approver_ids = await list_approver_ids(session, request)
        request.status = RequestStatus.CANCELLED
        record_event(session, request, RequestAction.CANCELLED, actor_id=None, note=None, now=now)
        await delete_absence_dates(session, request.id)
        await mark_awaiting_read(session, request, approver_ids=approver_ids, now=now)
        await publish_request_change(session, request, approver_ids=approver_ids)
    # An absence that spans the exit stays approved for its earlier dates.
    await session.execute(
        delete(AbsenceDate).where(
            AbsenceDate.employee_id == employee.id, AbsenceDate.date > last_date
        )
    )
    await _shorten_leave(session, employee, last_date=last_date)
