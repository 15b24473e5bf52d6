"""Approving, rejecting and cancelling."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.auth.actor import Actor
from shiftmark.clock import get_local_date
from shiftmark.employees.models import Employee
from shiftmark.employment.models import EmploymentEntry, EntryStatus
from shiftmark.employment.service import cancel_scheduled_exit, schedule_exit
from shiftmark.errors import ForbiddenError, ValidationFailedError
from shiftmark.leave.absences import delete_absence_dates, set_absence_state
from shiftmark.leave.models import AbsenceState
from shiftmark.records import get_record
from shiftmark.requests.absences import list_absence_dates
from shiftmark.requests.approvers import list_approver_ids
from shiftmark.requests.cover import release_shifts, restore_shifts, validate_cover
from shiftmark.requests.details import load_events, load_request_detail
from shiftmark.requests.errors import (
    RequestAlreadyDecidedError,
    RequestCancelledError,
    RequestNotPendingError,
)
from shiftmark.requests.messages import (
    mark_awaiting_read,
    notify_approvers,
    notify_outcome,
    notify_withdrawal,
    publish_request_change,
)
from shiftmark.requests.models import RequestAction, RequestStatus, StaffRequest
from shiftmark.requests.queries import get_visible_request
from shiftmark.requests.rules import is_own_pending_request, is_started_leave
from shiftmark.requests.schemas import (
    RequestApproval,
    RequestCancellation,
    RequestDetail,
    RequestRejection,
)
from shiftmark.requests.service import record_event
from shiftmark.workflows.models import RequestType


async def _lock_request(
    session: AsyncSession, *, actor: Actor, request_id: UUID, cover_id: UUID | None = None
) -> tuple[StaffRequest, Employee]:
    """Returns the request and its employee."""
    request = await get_visible_request(session, actor=actor, request_id=request_id)
    employee_ids = {request.employee_id, cover_id or request.cover_employee_id}
    # A fixed order prevents a deadlock between two people who cover for each other.
    employees = {
        employee_id: await get_record(session, Employee, employee_id, actor=actor, lock=True)
        for employee_id in sorted(filter(None, employee_ids))
    }
    await session.refresh(request)
    return request, employees[request.employee_id]


async def _authorize_decision(
    session: AsyncSession, request: StaffRequest, *, actor: Actor, step_index: int
) -> list[UUID]:
    """Returns the approvers of the current step, of whom the actor has to be one."""
    if request.status is RequestStatus.CANCELLED:
        raise RequestCancelledError(request_id=str(request.id))
    if request.status is not RequestStatus.PENDING or step_index < request.step_index:
        decision = (await load_events(session, request.id))[: step_index + 1][-1]
        raise RequestAlreadyDecidedError(step_index=decision.step_index, full_name=decision.by_name)
    approver_ids = await list_approver_ids(session, request)
    if actor.employee_id not in approver_ids:
        raise ForbiddenError
    if step_index > request.step_index:
        raise ValidationFailedError(field="stepIndex", detail="the step has not been reached")
    return approver_ids


async def _choose_cover(
    session: AsyncSession, request: StaffRequest, *, actor: Actor, body: RequestApproval
) -> None:
    is_given = "cover_employee_id" in body.model_fields_set
    cover_id = body.cover_employee_id if is_given else request.cover_employee_id
    if cover_id:
        if request.type is not RequestType.LEAVE:
            raise ValidationFailedError(field="coverEmployeeId", detail="only leave has a cover")
        await validate_cover(session, request, actor=actor, cover_id=cover_id)
    request.cover_employee_id = cover_id


async def _apply_approval(
    session: AsyncSession,
    request: StaffRequest,
    *,
    requester: Employee,
    actor: Actor,
    now: datetime,
) -> None:
    if list_absence_dates(request):
        await set_absence_state(session, request.id, AbsenceState.APPROVED)
        await release_shifts(session, request, requester=requester, now=now)
    if request.type is RequestType.RESIGNATION:
        await schedule_exit(
            session,
            actor=actor,
            employee_id=requester.id,
            exit_date=request.start_date,
            reason=request.note or "",
            now=now,
            entry_id=request.id,
        )


async def _revert_approval(
    session: AsyncSession,
    request: StaffRequest,
    *,
    requester: Employee,
    keeps_days: bool,
    actor: Actor,
    now: datetime,
) -> None:
    if list_absence_dates(request):
        if keeps_days:
            await set_absence_state(session, request.id, AbsenceState.RETAINED)
        else:
            await delete_absence_dates(session, request.id)
        await restore_shifts(session, request, requester=requester, now=now)
    if request.type is RequestType.RESIGNATION:
        exit_entry = await session.get_one(EmploymentEntry, request.id)
        if exit_entry.status is EntryStatus.PENDING:
            await cancel_scheduled_exit(
                session, actor=actor, employee_id=requester.id, exit_date=exit_entry.effective_date
            )


async def approve_request(
    session: AsyncSession, *, actor: Actor, request_id: UUID, body: RequestApproval, now: datetime
) -> RequestDetail:
    request, requester = await _lock_request(
        session, actor=actor, request_id=request_id, cover_id=body.cover_employee_id
    )
    approver_ids = await _authorize_decision(
        session, request, actor=actor, step_index=body.step_index
    )
    await _choose_cover(session, request, actor=actor, body=body)
    is_own = requester.id == actor.employee_id
    action = RequestAction.SELF_APPROVED if is_own else RequestAction.APPROVED
    record_event(session, request, action, actor_id=actor.employee_id, note=body.note, now=now)
    request.step_index += 1
    await mark_awaiting_read(session, request, approver_ids=approver_ids, now=now)

    if request.step_index < request.step_count:
        next_ids = await list_approver_ids(session, request)
        await notify_approvers(
            session, request, approver_ids=next_ids, requester_name=requester.full_name, now=now
        )
        approver_ids += next_ids
    else:
        request.status = RequestStatus.APPROVED
        await notify_outcome(session, request, actor=actor, now=now)
        await _apply_approval(session, request, requester=requester, actor=actor, now=now)
    await publish_request_change(session, request, approver_ids=approver_ids)
    return await load_request_detail(session, request, actor=actor, now=now)


async def reject_request(
    session: AsyncSession, *, actor: Actor, request_id: UUID, body: RequestRejection, now: datetime
) -> RequestDetail:
    request, _ = await _lock_request(session, actor=actor, request_id=request_id)
    approver_ids = await _authorize_decision(
        session, request, actor=actor, step_index=body.step_index
    )
    request.status = RequestStatus.REJECTED
    action = RequestAction.REJECTED
    record_event(session, request, action, actor_id=actor.employee_id, note=body.reason, now=now)
    await delete_absence_dates(session, request.id)
    await mark_awaiting_read(session, request, approver_ids=approver_ids, now=now)
    await notify_outcome(session, request, actor=actor, now=now)
    await publish_request_change(session, request, approver_ids=approver_ids)
    return await load_request_detail(session, request, actor=actor, now=now)


def _authorize_cancellation(request: StaffRequest, *, actor: Actor, reason: str | None) -> None:
    if is_own_pending_request(request, actor):
        return
    if not actor.is_manager:
        raise RequestNotPendingError(status=request.status)
    if reason is None:
        raise ValidationFailedError(field="reason", detail="a manager has to give a reason")


async def cancel_request(
    session: AsyncSession,
    *,
    actor: Actor,
    request_id: UUID,
    body: RequestCancellation,
    now: datetime,
) -> RequestDetail:
    request, requester = await _lock_request(session, actor=actor, request_id=request_id)
    if not actor.can_see_records_of(requester.id):
        raise ForbiddenError
    if request.status is RequestStatus.CANCELLED:
        return await load_request_detail(session, request, actor=actor, now=now)
    _authorize_cancellation(request, actor=actor, reason=body.reason)

    approver_ids = await list_approver_ids(session, request)
    was_approved = request.status is RequestStatus.APPROVED
    keeps_days = is_started_leave(request, get_local_date(now, actor.time_zone))
    request.status = RequestStatus.CANCELLED
    if was_approved:
        await _revert_approval(
            session, request, requester=requester, keeps_days=keeps_days, actor=actor, now=now
        )
    else:
        await delete_absence_dates(session, request.id)
    action = RequestAction.CANCELLED
    record_event(session, request, action, actor_id=actor.employee_id, note=body.reason, now=now)
    await mark_awaiting_read(session, request, approver_ids=approver_ids, now=now)
    await notify_outcome(session, request, actor=actor, now=now)
    await notify_withdrawal(
        session,
        request,
        approver_ids=set(approver_ids) - {actor.employee_id},
        requester_name=requester.full_name,
        now=now,
    )
    await publish_request_change(session, request, approver_ids=approver_ids)
    return await load_request_detail(session, request, actor=actor, now=now)
