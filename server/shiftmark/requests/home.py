from datetime import datetime

from sqlalchemy import bindparam, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.auth.actor import Actor
from shiftmark.clock import get_local_date
from shiftmark.leave.balances import load_balance
from shiftmark.leave.schemas import LeaveBalance
from shiftmark.requests.approvers import AWAITS_APPROVER, STEP_TITLE_ID, Approver
from shiftmark.requests.models import StaffRequest
from shiftmark.schemas import ResponseModel
from shiftmark.workflows.models import ApprovalWorkflow

AWAITING_COUNT = (
    select(func.count())
    .join_from(StaffRequest, Approver, Approver.id == bindparam("employee_id"))
    .where(StaffRequest.company_id == bindparam("company_id"), AWAITS_APPROVER)
)
# Narrows the pending requests before they are joined.
AWAITING_HOLDER_COUNT = AWAITING_COUNT.where(bindparam("title_id") == STEP_TITLE_ID)

WORKFLOW_STEP = (
    func.unnest(ApprovalWorkflow.step_department_ids, ApprovalWorkflow.step_title_ids)
    .table_valued("department_id", "title_id", joins_implicitly=True)
    .render_derived()
)
HOLDS_STEP = exists().where(
    ApprovalWorkflow.company_id == bindparam("company_id"),
    WORKFLOW_STEP.c.title_id == bindparam("title_id"),
    func.coalesce(WORKFLOW_STEP.c.department_id, bindparam("department_id"))
    == bindparam("department_id"),
)
MANAGER_STATEMENT = select(AWAITING_COUNT.scalar_subquery(), HOLDS_STEP)
EMPLOYEE_STATEMENT = select(AWAITING_HOLDER_COUNT.scalar_subquery(), HOLDS_STEP)


class RequestsHome(ResponseModel):
    balance: LeaveBalance
    awaiting_count: int
    holds_step: bool


async def get_requests_home(session: AsyncSession, *, actor: Actor, now: datetime) -> RequestsHome:
    result = await session.execute(
        MANAGER_STATEMENT if actor.is_manager else EMPLOYEE_STATEMENT,
        {
            "company_id": actor.company_id,
            "employee_id": actor.employee_id,
            "department_id": actor.department_id,
            "title_id": actor.title_id,
        },
    )
    awaiting_count, holds_step = result.one()
    year = get_local_date(now, actor.time_zone).year
    return RequestsHome(
        balance=await load_balance(session, employee_id=actor.employee_id, year=year),
        awaiting_count=awaiting_count,
        # A pending request keeps a step that its workflow no longer has.
        holds_step=holds_step or awaiting_count > 0,
    )
