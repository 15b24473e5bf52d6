"""Who decides a request's current step, as one SQL condition for routing, lists and counts."""

from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, exists, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from shiftmark.auth.actor import Actor
from shiftmark.employees.models import Employee, EmployeeStatus, Role
from shiftmark.requests.models import RequestEvent, RequestStatus, StaffRequest

Requester = aliased(Employee, name="requester")
Approver = aliased(Employee, name="approver")
Colleague = aliased(Employee, name="colleague")

# PostgreSQL arrays start at 1. Both are null for a request without a workflow.
STEP_TITLE_ID = StaffRequest.step_title_ids[StaffRequest.step_index + 1]
STEP_DEPARTMENT_ID = StaffRequest.step_department_ids[StaffRequest.step_index + 1]


def _holds_step(employee: type[Employee]) -> ColumnElement[bool]:
    return (
        (employee.title_id == STEP_TITLE_ID)
        & (employee.department_id == func.coalesce(STEP_DEPARTMENT_ID, Requester.department_id))
        & (employee.status == EmployeeStatus.ACTIVE)
        & (employee.id != Requester.id)
    )


def _is_active_manager(employee: type[Employee]) -> ColumnElement[bool]:
    return (
        (employee.company_id == StaffRequest.company_id)
        & (employee.role == Role.MANAGER)
        & (employee.status == EmployeeStatus.ACTIVE)
    )


def _has_colleague(condition: ColumnElement[bool]) -> ColumnElement[bool]:
    return exists().where(condition, Colleague.id != Requester.id).correlate_except(Colleague)


# A step with no holder but the requester goes to the managers, and only a sole manager decides
# their own request. The statement has to select from StaffRequest, Requester and Approver.
AWAITS_APPROVER = (StaffRequest.status == RequestStatus.PENDING) & or_(
    _holds_step(Approver),
    _is_active_manager(Approver)
    & ~_has_colleague(_holds_step(Colleague))
    & ((Approver.id != Requester.id) | ~_has_colleague(_is_active_manager(Colleague))),
)

APPROVER_IDS_STATEMENT = (
    select(Approver.id)
    .join_from(StaffRequest, Requester, StaffRequest.employee_id == Requester.id)
    .join(Approver, AWAITS_APPROVER)
    .where(StaffRequest.id == bindparam("request_id"))
)


async def list_approver_ids(session: AsyncSession, request_id: UUID) -> list[UUID]:
    """Empty unless the request is pending."""
    return list(await session.scalars(APPROVER_IDS_STATEMENT, {"request_id": request_id}))


async def can_see_request(session: AsyncSession, *, actor: Actor, request: StaffRequest) -> bool:
    """Beside the requester and managers: holders of the steps reached, and whoever decided one."""
    if actor.can_see_records_of(request.employee_id):
        return True
    requester = await session.get_one(Employee, request.employee_id)
    for step in request.steps[: request.step_index + 1]:
        department_id = step.department_id or requester.department_id
        if department_id and (actor.department_id, actor.title_id) == (
            department_id,
            step.title_id,
        ):
            return True
    has_decided = exists().where(
        RequestEvent.request_id == request.id, RequestEvent.actor_id == actor.employee_id
    )
    return bool(await session.scalar(select(has_decided)))
