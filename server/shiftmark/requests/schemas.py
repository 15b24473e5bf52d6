import datetime as dt
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from shiftmark.leave.models import HalfDay, LeaveType
from shiftmark.leave.schemas import LeaveBalance
from shiftmark.pagination import PageQuery
from shiftmark.requests.models import OvertimeType, RequestAction, RequestStatus
from shiftmark.requests.payloads import Payload, PayloadInput
from shiftmark.schemas import (
    DayCount,
    FreeText,
    Instant,
    RequestModel,
    RequiredFreeText,
    ResponseModel,
)
from shiftmark.workflows.models import RequestType
from shiftmark.workflows.schemas import StepHolders, WorkflowStep


class RequestCreate(RequestModel):
    """A manager names an `employeeId` to raise leave or overtime for someone else."""

    id: UUID
    employee_id: UUID | None = None
    payload: PayloadInput


class RequestDecision(RequestModel):
    # The step that the approver saw.
    step_index: int = Field(ge=0)


class RequestApproval(RequestDecision):
    """Omit `coverEmployeeId` to keep the cover that an earlier step chose; null removes it."""

    note: FreeText | None = None
    cover_employee_id: UUID | None = None


class RequestRejection(RequestDecision):
    reason: RequiredFreeText


class RequestCancellation(RequestModel):
    """`reason` is required, except from the requester of a pending request."""

    reason: RequiredFreeText | None = None


class RequestScope(StrEnum):
    # The caller's own, and for a manager those raised for staff too.
    MINE = "mine"
    AWAITING_ME = "awaiting_me"
    WITH_OTHERS = "with_others"
    DECIDED = "decided"


class RequestQuery(PageQuery):
    scope: RequestScope | None = None
    employee_id: UUID | None = None
    type: RequestType | None = None
    status: RequestStatus | None = None


class RequestSummary(ResponseModel):
    """The app persists this, so it has no free text and no detail of a medical visit."""

    id: UUID
    type: RequestType
    status: RequestStatus
    employee_id: UUID
    employee_name: str
    created_by: UUID
    created_at: Instant
    step_index: int
    step_count: int
    start_date: dt.date
    end_date: dt.date | None
    leave_type: LeaveType | None
    half_day: HalfDay | None
    leave_days: DayCount | None
    cover_employee_id: UUID | None
    amount: Decimal | None
    currency: str | None
    overtime_type: OvertimeType | None
    overtime_minutes: int | None


class RequestHistoryEntry(ResponseModel):
    by: UUID | None
    by_name: str | None
    action: RequestAction
    step_index: int
    at: Instant
    note: str | None


class AwayColleague(ResponseModel):
    full_name: str
    first_date: dt.date
    last_date: dt.date


class AffectedShift(ResponseModel):
    id: UUID
    point_name: str
    planned_start: Instant
    planned_end: Instant


class AbsenceImpact(ResponseModel):
    """What an approval means for the schedule. Colleagues are of the requester's department."""

    shifts: list[AffectedShift]
    away_colleague_count: int
    away_colleagues: list[AwayColleague]


class CoverQuery(RequestModel):
    employee_id: UUID


class CoverAvailability(ResponseModel):
    shift_count: int
    free_shift_count: int


class RequestDetail(RequestSummary):
    title_name: str | None
    department_name: str | None
    payload: Payload
    steps: list[WorkflowStep]
    history: list[RequestHistoryEntry]
    # Who can decide now.
    approvers: StepHolders | None
    can_decide: bool
    can_cancel: bool
    cancel_needs_reason: bool
    cancel_keeps_days: bool
    # For each year in which annual leave charges days, with those days deducted.
    balances: list[LeaveBalance]
    cover_name: str | None
    covered_shift_count: int
    # For approvers and managers, while leave or report days are pending.
    impact: AbsenceImpact | None


class RequestContextQuery(RequestModel):
    type: RequestType
    employee_id: UUID


class CurrencyOption(ResponseModel):
    code: str
    name: str


class RequestContext(ResponseModel):
    """What a form needs before anything is typed."""

    steps: list[WorkflowStep]
    # For leave.
    next_free_date: dt.date | None
    # For an advance, with the company's currency first.
    currencies: list[CurrencyOption]
