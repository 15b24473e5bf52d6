"""Validates each type of payload, and copies it into the columns of a new request."""

from datetime import date, timedelta

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.auth.actor import Actor
from shiftmark.clock import get_local_date
from shiftmark.companies.models import Company
from shiftmark.employees.models import Employee
from shiftmark.files.models import FileKind, OwnerKind
from shiftmark.files.service import attach_file
from shiftmark.leave.balances import load_balance
from shiftmark.leave.calendars import compute_charged_dates
from shiftmark.leave.models import LeaveType
from shiftmark.leave.rules import (
    count_days_by_year,
    get_day_fraction,
    list_dates,
    validate_leave_balance,
)
from shiftmark.requests.errors import AlreadyResigningError, ResignationDateError
from shiftmark.requests.models import RequestStatus, StaffRequest
from shiftmark.requests.payloads import (
    AdvanceInput,
    LeaveInput,
    OvertimeInput,
    PayloadInput,
    ResignationInput,
    VisitInput,
)
from shiftmark.requests.rules import compute_overtime_period
from shiftmark.workflows.models import RequestType


async def _fill_leave(
    session: AsyncSession, request: StaffRequest, leave: LeaveInput
) -> list[date]:
    dates = await compute_charged_dates(session, employee_id=request.employee_id, period=leave)
    if leave.leave_type is LeaveType.ANNUAL:
        for year, days in count_days_by_year(dates, leave.half_day).items():
            balance = await load_balance(session, employee_id=request.employee_id, year=year)
            validate_leave_balance(days, balance)
    request.leave_type = leave.leave_type
    request.start_date = leave.start_date
    request.end_date = leave.end_date
    request.half_day = leave.half_day
    request.leave_days = len(dates) * get_day_fraction(leave.half_day)
    request.note = leave.note or None
    return dates


async def _fill_advance(
    session: AsyncSession, request: StaffRequest, advance: AdvanceInput, today: date
) -> None:
    company = await session.get_one(Company, request.company_id)
    request.start_date = today
    request.amount = round(advance.amount, 2)
    request.currency = advance.currency or company.currency
    request.note = advance.reason


def _fill_overtime(request: StaffRequest, overtime: OvertimeInput, actor: Actor) -> None:
    start, end = compute_overtime_period(overtime, actor.time_zone)
    request.start_date = overtime.date
    request.overtime_type = overtime.overtime_type
    request.overtime_start = start
    request.overtime_end = end
    request.overtime_minutes = (end - start) // timedelta(minutes=1)
    request.note = overtime.note or None


async def _fill_visit(
    session: AsyncSession, request: StaffRequest, visit: VisitInput, actor: Actor
) -> list[date]:
    if visit.photo_file_id:
        await attach_file(
            session,
            actor=actor,
            file_id=visit.photo_file_id,
            kind=FileKind.PHOTO,
            owner_kind=OwnerKind.REQUEST,
            owner_id=request.id,
        )
    request.start_date = visit.date
    request.clinic_name = visit.clinic_name
    request.report_days = visit.report_days
    request.photo_file_id = visit.photo_file_id
    return list_dates(visit.date, visit.report_days)


async def _fill_resignation(
    session: AsyncSession, request: StaffRequest, resignation: ResignationInput, today: date
) -> None:
    if resignation.last_working_day < today:
        raise ResignationDateError(last_working_day=resignation.last_working_day.isoformat())
    has_pending_resignation = exists().where(
        StaffRequest.employee_id == request.employee_id,
        StaffRequest.type == RequestType.RESIGNATION,
        StaffRequest.status == RequestStatus.PENDING,
    )
    has_exit_date = exists().where(
        Employee.id == request.employee_id, Employee.exit_date.is_not(None)
    )
    if await session.scalar(select(has_pending_resignation | has_exit_date)):
        raise AlreadyResigningError
    request.start_date = resignation.last_working_day
    request.note = resignation.reason


async def fill_request(
    session: AsyncSession, request: StaffRequest, payload: PayloadInput, *, actor: Actor
) -> list[date]:
    """Returns the dates of absence that the request charges. The requester has to be locked."""
    today = get_local_date(request.created_at, actor.time_zone)
    match payload:
        case LeaveInput():
            return await _fill_leave(session, request, payload)
        case VisitInput():
            return await _fill_visit(session, request, payload, actor)
        case AdvanceInput():
            await _fill_advance(session, request, payload, today)
        case OvertimeInput():
            _fill_overtime(request, payload, actor)
        case ResignationInput():
            await _fill_resignation(session, request, payload, today)
    return []
