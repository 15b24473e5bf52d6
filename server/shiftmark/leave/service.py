from datetime import datetime
from typing import Any

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.auth.actor import Actor
from shiftmark.employees.models import Employee
from shiftmark.employees.queries import get_visible_employee
from shiftmark.leave.balances import load_balance
from shiftmark.leave.calendars import compute_charged_dates
from shiftmark.leave.models import LeaveAdjustment
from shiftmark.leave.rules import count_days_by_year
from shiftmark.leave.schemas import (
    LeaveAdjustmentCreate,
    LeaveAdjustmentQuery,
    LeaveAdjustmentSummary,
    LeaveBalance,
    LeaveBalanceQuery,
    LeavePreview,
    LeavePreviewQuery,
    LeaveYearCharge,
)
from shiftmark.live.schemas import Collection
from shiftmark.live.service import publish_change
from shiftmark.pagination import Page, fetch_page
from shiftmark.records import find_replayed_record, get_record

ADJUSTMENT_SUMMARIES: Select[*tuple[Any, ...]] = select(
    *LeaveAdjustment.__table__.columns, Employee.full_name.label("author_name")
).join_from(LeaveAdjustment, Employee, LeaveAdjustment.created_by == Employee.id)


async def get_leave_balance(
    session: AsyncSession, *, actor: Actor, query: LeaveBalanceQuery
) -> LeaveBalance:
    await get_visible_employee(session, actor=actor, employee_id=query.employee_id)
    return await load_balance(session, employee_id=query.employee_id, year=query.year)


async def preview_leave(
    session: AsyncSession, *, actor: Actor, query: LeavePreviewQuery
) -> LeavePreview:
    employee = await get_visible_employee(session, actor=actor, employee_id=query.employee_id)
    dates = await compute_charged_dates(session, employee_id=employee.id, period=query)
    years = [
        LeaveYearCharge(
            days=days, balance=await load_balance(session, employee_id=employee.id, year=year)
        )
        for year, days in count_days_by_year(dates, query.half_day).items()
    ]
    return LeavePreview(days=sum(charge.days for charge in years), years=years)


async def list_leave_adjustments(
    session: AsyncSession, *, actor: Actor, query: LeaveAdjustmentQuery
) -> Page[LeaveAdjustmentSummary]:
    await get_visible_employee(session, actor=actor, employee_id=query.employee_id)
    return await fetch_page(
        session,
        ADJUSTMENT_SUMMARIES.where(
            LeaveAdjustment.employee_id == query.employee_id, LeaveAdjustment.year == query.year
        ),
        item_type=LeaveAdjustmentSummary,
        query=query,
        order_by=[LeaveAdjustment.created_at, LeaveAdjustment.id],
        descending=True,
    )


async def create_leave_adjustment(
    session: AsyncSession, *, actor: Actor, body: LeaveAdjustmentCreate, now: datetime
) -> LeaveAdjustmentSummary:
    if await find_replayed_record(session, LeaveAdjustment, body.id, actor=actor) is None:
        await get_record(session, Employee, body.employee_id, actor=actor, lock=True)
        session.add(
            LeaveAdjustment(
                **body.model_dump(),
                company_id=actor.company_id,
                created_by=actor.employee_id,
                created_at=now,
            )
        )
        await publish_change(
            session,
            Collection.LEAVE_BALANCES,
            company_id=actor.company_id,
            employee_ids=[body.employee_id],
        )
    result = await session.execute(ADJUSTMENT_SUMMARIES.where(LeaveAdjustment.id == body.id))
    return LeaveAdjustmentSummary.model_validate(result.one())
