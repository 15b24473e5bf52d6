from datetime import date, datetime, time, timedelta
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, Select, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import QueryableAttribute

from shiftmark.auth.actor import Actor
from shiftmark.clock import convert_to_utc
from shiftmark.employees.models import Employee
from shiftmark.errors import ForbiddenError
from shiftmark.pagination import Page, fetch_page
from shiftmark.patrols.models import PatrolRoute, PatrolRun, ScheduledPatrol
from shiftmark.patrols.routes import load_checkpoints
from shiftmark.patrols.rules import build_checkpoint_results
from shiftmark.patrols.scheduling import RUN_STARTED_IN_WINDOW
from shiftmark.patrols.schemas import (
    PatrolRunDetail,
    PatrolRunQuery,
    PatrolRunSummary,
    ScheduledPatrolDetail,
    ScheduledPatrolQuery,
    ScheduledPatrolSummary,
)
from shiftmark.records import get_record

RUN_SUMMARIES: Select[*tuple[Any, ...]] = (
    select(
        *(
            item
            for item in PatrolRun.__table__.columns
            if item.key in PatrolRunSummary.model_fields
        ),
        PatrolRun.created_by.label("employee_id"),
        Employee.full_name.label("employee_name"),
        PatrolRoute.name.label("route_name"),
    )
    .join_from(PatrolRun, Employee, PatrolRun.created_by == Employee.id)
    .join(PatrolRoute, PatrolRun.route_id == PatrolRoute.id)
)

SCHEDULED_PATROL_SUMMARIES: Select[*tuple[Any, ...]] = select(
    *ScheduledPatrol.__table__.columns, PatrolRoute.name.label("route_name")
).join_from(ScheduledPatrol, PatrolRoute, ScheduledPatrol.route_id == PatrolRoute.id)


def build_period_conditions(
    column: QueryableAttribute[datetime],
    from_date: date | None,
    to_date: date | None,
    time_zone: ZoneInfo,
) -> list[ColumnElement[bool]]:
    """Both dates are company-local and inclusive."""
    conditions = []
    if from_date:
        conditions.append(column >= convert_to_utc(from_date, time.min, time_zone))
    if to_date:
        conditions.append(column < convert_to_utc(to_date + timedelta(days=1), time.min, time_zone))
    return conditions


async def list_runs(
    session: AsyncSession, *, actor: Actor, query: PatrolRunQuery
) -> Page[PatrolRunSummary]:
    conditions = build_period_conditions(
        PatrolRun.started_at, query.from_date, query.to_date, actor.time_zone
    )
    if not actor.is_manager:
        conditions.append(PatrolRun.created_by == actor.employee_id)
    if query.employee_id:
        conditions.append(PatrolRun.created_by == query.employee_id)
    if query.route_id:
        conditions.append(PatrolRun.route_id == query.route_id)
    if query.status:
        conditions.append(PatrolRun.status == query.status)
    return await fetch_page(
        session,
        RUN_SUMMARIES.where(PatrolRun.company_id == actor.company_id, *conditions),
        item_type=PatrolRunSummary,
        query=query,
        order_by=[PatrolRun.started_at, PatrolRun.id],
        descending=True,
    )


async def get_run(session: AsyncSession, *, actor: Actor, run_id: UUID) -> PatrolRunDetail:
    run = await get_record(session, PatrolRun, run_id, actor=actor)
    if not actor.can_see_records_of(run.created_by):
        raise ForbiddenError
    summary = await session.execute(RUN_SUMMARIES.where(PatrolRun.id == run_id))
    checkpoints = await load_checkpoints(session, route_id=run.route_id, version=run.route_version)
    return PatrolRunDetail(
        **summary.mappings().one(),
        synced_at=run.synced_at,
        checkpoints=build_checkpoint_results(checkpoints, run.visits),
        track=run.track,
    )


async def list_scheduled_patrols(
    session: AsyncSession, *, actor: Actor, query: ScheduledPatrolQuery
) -> Page[ScheduledPatrolSummary]:
    conditions = build_period_conditions(
        ScheduledPatrol.starts_at, query.from_date, query.to_date, actor.time_zone
    )
    if query.route_id:
        conditions.append(ScheduledPatrol.route_id == query.route_id)
    return await fetch_page(
        session,
        SCHEDULED_PATROL_SUMMARIES.where(
            ScheduledPatrol.company_id == actor.company_id,
            ScheduledPatrol.status == query.status,
            *conditions,
        ),
        item_type=ScheduledPatrolSummary,
        query=query,
        order_by=[ScheduledPatrol.starts_at, ScheduledPatrol.id],
        descending=True,
    )


async def get_scheduled_patrol(
    session: AsyncSession, *, actor: Actor, patrol_id: UUID
) -> ScheduledPatrolDetail:
    patrol = await get_record(session, ScheduledPatrol, patrol_id, actor=actor)
    is_patrol = ScheduledPatrol.id == patrol.id
    summary = await session.execute(SCHEDULED_PATROL_SUMMARIES.where(is_patrol))
    runs = await session.execute(
        RUN_SUMMARIES.join(ScheduledPatrol, RUN_STARTED_IN_WINDOW)
        .where(is_patrol)
        .order_by(PatrolRun.started_at)
    )
    return ScheduledPatrolDetail(**summary.mappings().one(), runs=runs.all())
