"""Who decides a request's current step, as one SQL condition for routing, lists and counts."""

from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Integer,
    Text,
    any_,
    bindparam,
    exists,
    func,
    literal_column,
    or_,
    select,
)
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from shiftmark.auth.actor import Actor
from shiftmark.employees.models import Employee, EmployeeStatus, Role
from shiftmark.requests.models import RequestEvent, RequestStatus, StaffRequest

Requester = aliased(Employee, name="requester")
Approver = aliased(Employee, name="approver")
Colleague = aliased(Employee, name="colleague")

# With these as bound values, PostgreSQL plans a prepared statement again for each execution.
ACTIVE = literal_column(f"'{EmployeeStatus.ACTIVE}'", Text)
MANAGER = literal_column(f"'{Role.MANAGER}'", Text)
PENDING = literal_column(f"'{RequestStatus.PENDING}'", Text)
# PostgreSQL arrays start at 1.
STEP_NUMBER = StaffRequest.step_index + literal_column("1", Integer)

# Both are null for a request without a workflow.
STEP_TITLE_ID = StaffRequest.step_title_ids[STEP_NUMBER]
STEP_DEPARTMENT_ID = StaffRequest.step_department_ids[STEP_NUMBER]
# A subquery runs only for the requests that need it. With a join, PostgreSQL reads every employee
# and sorts all pending requests to return one page.
REQUESTER_DEPARTMENT_ID = (
    select(Requester.department_id)
    .where(Requester.id == StaffRequest.employee_id)
    .correlate(StaffRequest)
    .scalar_subquery()
)


def _holds_step(employee: type[Employee]) -> ColumnElement[bool]:
    return (
        # A comparison with null is not false, so it would not skip the subquery below.
        STEP_TITLE_ID.is_not(None)
        & (employee.title_id == STEP_TITLE_ID)
        & (employee.department_id == func.coalesce(STEP_DEPARTMENT_ID, REQUESTER_DEPARTMENT_ID))
        & (employee.status == ACTIVE)
        & (employee.id != StaffRequest.employee_id)
    )


def _is_active_manager(employee: type[Employee]) -> ColumnElement[bool]:
    return (
        (employee.company_id == StaffRequest.company_id)
        & (employee.role == MANAGER)
        & (employee.status == ACTIVE)
    )


def _has_colleague(condition: ColumnElement[bool]) -> ColumnElement[bool]:
    is_colleague = Colleague.id != StaffRequest.employee_id
    return exists().where(condition, is_colleague).correlate_except(Colleague)


# A step with no holder but the requester goes to the managers, and only a sole manager decides
# their own request. The statement has to select from StaffRequest and Approver.
AWAITS_APPROVER = (StaffRequest.status == PENDING) & or_(
    _holds_step(Approver),
    _is_active_manager(Approver)
    & (STEP_TITLE_ID.is_(None) | ~_has_colleague(_holds_step(Colleague)))
    & ((Approver.id != StaffRequest.employee_id) | ~_has_colleague(_is_active_manager(Colleague))),
)

# Two index scans. Without them, PostgreSQL tests every employee against AWAITS_APPROVER.
CANDIDATE_IDS = func.array(
    select(Colleague.id)
    .where(_holds_step(Colleague) | _is_active_manager(Colleague))
    .correlate(StaffRequest)
    .scalar_subquery()
)
APPROVER_IDS_STATEMENT = (
    select(Approver.id)
    .join_from(StaffRequest, Approver, AWAITS_APPROVER)
    .where(StaffRequest.id == bindparam("request_id"), Approver.id == any_(CANDIDATE_IDS))
)


async def list_approver_ids(session: AsyncSession, request: StaffRequest) -> list[UUID]:
    """Empty unless the request is pending."""
    return list(await session.scalars(APPROVER_IDS_STATEMENT, {"request_id": request.id}))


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
