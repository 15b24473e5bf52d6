from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.auth.actor import Actor
from shiftmark.clock import get_local_date
from shiftmark.employees.models import Employee
from shiftmark.leave.absences import list_charged_dates
from shiftmark.leave.balances import load_balance
from shiftmark.leave.models import LeaveType
from shiftmark.organization.models import Department, Title
from shiftmark.requests.approvers import list_approver_ids
from shiftmark.requests.impact import load_absence_impact
from shiftmark.requests.models import RequestAction, RequestEvent, RequestStatus, StaffRequest
from shiftmark.requests.queries import build_summary, get_visible_request
from shiftmark.requests.rules import is_own_pending_request, is_started_leave
from shiftmark.requests.schemas import RequestDetail, RequestHistoryEntry
from shiftmark.workflows.service import describe_steps, summarize_employees


async def load_events(session: AsyncSession, request_id: UUID) -> list[RequestHistoryEntry]:
    result = await session.execute(
        select(
            *RequestEvent.__table__.columns,
            Employee.id.label("by"),
            Employee.full_name.label("by_name"),
        )
        .outerjoin_from(RequestEvent, Employee, RequestEvent.actor_id == Employee.id)
        .where(RequestEvent.request_id == request_id)
        # A cancellation is final, so it follows a rejection of the same step.
        .order_by(RequestEvent.step_index, RequestEvent.action == RequestAction.CANCELLED)
    )
    return [RequestHistoryEntry.model_validate(row) for row in result]


async def _load_history(session: AsyncSession, request: StaffRequest) -> list[RequestHistoryEntry]:
    author = await session.get_one(Employee, request.created_by)
    creation = RequestHistoryEntry(
        by=author.id,
        by_name=author.full_name,
        action=RequestAction.REQUESTED,
        step_index=0,
        at=request.created_at,
        note=None,
    )
    return [creation, *await load_events(session, request.id)]


async def load_request_detail(
    session: AsyncSession, request: StaffRequest, *, actor: Actor, now: datetime
) -> RequestDetail:
    result = await session.execute(
        select(Employee, Department.name, Title.name)
        .outerjoin_from(Employee, Department, Employee.department_id == Department.id)
        .outerjoin(Title, Employee.title_id == Title.id)
        .where(Employee.id == request.employee_id)
    )
    requester, department_name, title_name = result.one()
    cover_id = request.cover_employee_id
    cover = await session.get_one(Employee, cover_id) if cover_id else None

    is_pending = request.status is RequestStatus.PENDING
    approver_ids = await list_approver_ids(session, request)
    approvers = await summarize_employees(session, Employee.id.in_(approver_ids))
    can_decide = actor.employee_id in approver_ids
    can_withdraw = is_own_pending_request(request, actor)

    dates = await list_charged_dates(session, request.id)
    is_annual_leave = request.leave_type is LeaveType.ANNUAL
    years = sorted({day.year for day in dates}) if is_annual_leave else []
    impact = None
    if dates and is_pending and (can_decide or actor.is_manager):
        impact = await load_absence_impact(session, request, requester=requester, dates=dates)

    return RequestDetail(
        **dict(build_summary(request, requester.full_name)),
        title_name=title_name,
        department_name=department_name,
        payload=request,
        steps=await describe_steps(session, request.steps),
        history=await _load_history(session, request),
        approvers=approvers if is_pending else None,
        can_decide=can_decide,
        can_cancel=can_withdraw
        or (actor.is_manager and request.status is not RequestStatus.CANCELLED),
        cancel_needs_reason=not can_withdraw,
        cancel_keeps_days=is_annual_leave
        and is_started_leave(request, get_local_date(now, actor.time_zone)),
        balances=[
            await load_balance(session, employee_id=requester.id, year=year) for year in years
        ],
        cover_name=cover.full_name if cover else None,
        covered_shift_count=len(request.covered_shift_ids or []),
        impact=impact,
    )


async def get_request(
    session: AsyncSession, *, actor: Actor, request_id: UUID, now: datetime
) -> RequestDetail:
    request = await get_visible_request(session, actor=actor, request_id=request_id)
    return await load_request_detail(session, request, actor=actor, now=now)
