from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.companies.models import Company
from shiftmark.employees.managers import list_manager_ids
from shiftmark.job import Job, lock_each_row
from shiftmark.live.schemas import Collection
from shiftmark.live.service import publish_change
from shiftmark.notifications.models import NotificationKind
from shiftmark.notifications.sending import EmailText, send_notification
from shiftmark.patrols.models import (
    PatrolRoute,
    PatrolRun,
    PatrolRunStatus,
    ScheduledPatrol,
    ScheduledPatrolStatus,
)
from shiftmark.patrols.rules import resolve_run_status
from shiftmark.patrols.scheduling import SCHEDULE_HORIZON, extend_schedule

EXTENSION_STEP = timedelta(days=1)
ABANDONED_RUN_TIMEOUT = timedelta(hours=12)


async def extend_patrol_schedules(session: AsyncSession, *, now: datetime) -> None:
    statement = (
        select(PatrolRoute, Company.time_zone)
        .join(Company, PatrolRoute.company_id == Company.id)
        .where(PatrolRoute.scheduled_until < now + SCHEDULE_HORIZON - EXTENSION_STEP)
    )
    async for route, time_zone in lock_each_row(session, PatrolRoute, statement):
        await extend_schedule(session, route, time_zone=ZoneInfo(time_zone), now=now)


def _build_missed_email(patrol: ScheduledPatrol, route_name: str, time_zone: ZoneInfo) -> EmailText:
    start, end = patrol.starts_at.astimezone(time_zone), patrol.ends_at.astimezone(time_zone)
    return EmailText(
        subject=f"Missed patrol: {route_name}",
        body=(
            f"No patrol of {route_name} was recorded between {start:%H:%M} and {end:%H:%M} "
            f"on {start:%A} {start.day} {start:%B}.\n\n"
            "If a guard walked it without signal, Shiftmark clears this once their phone syncs."
        ),
    )


async def mark_missed_patrols(session: AsyncSession, *, now: datetime) -> None:
    statement = (
        select(ScheduledPatrol, PatrolRoute.name, Company.time_zone)
        .join(PatrolRoute, ScheduledPatrol.route_id == PatrolRoute.id)
        .join(Company, ScheduledPatrol.company_id == Company.id)
        .where(
            ScheduledPatrol.status == ScheduledPatrolStatus.PENDING, ScheduledPatrol.ends_at <= now
        )
    )
    async for patrol, route_name, time_zone in lock_each_row(session, ScheduledPatrol, statement):
        patrol.status = ScheduledPatrolStatus.MISSED
        await send_notification(
            session,
            NotificationKind.PATROL_MISSED,
            company_id=patrol.company_id,
            recipient_ids=await list_manager_ids(session, company_id=patrol.company_id),
            now=now,
            record_id=patrol.id,
            at=patrol.starts_at,
            params={"routeName": route_name},
            email=_build_missed_email(patrol, route_name, ZoneInfo(time_zone)),
        )
        await publish_change(session, Collection.PATROL_RUNS, company_id=patrol.company_id)


async def close_abandoned_patrol_runs(session: AsyncSession, *, now: datetime) -> None:
    """`ended_at` stays empty, so a copy that arrives later still completes the run."""
    statement = select(PatrolRun).where(
        PatrolRun.status == PatrolRunStatus.IN_PROGRESS,
        PatrolRun.synced_at < now - ABANDONED_RUN_TIMEOUT,
    )
    async for (run,) in lock_each_row(session, PatrolRun, statement):
        run.status = resolve_run_status(
            is_ended=True, scanned_count=run.scanned_count, checkpoint_count=run.checkpoint_count
        )
        await publish_change(
            session,
            Collection.PATROL_RUNS,
            company_id=run.company_id,
            employee_ids=[run.created_by],
        )


PATROLS_JOBS: dict[Job, timedelta] = {
    close_abandoned_patrol_runs: timedelta(minutes=30),
    extend_patrol_schedules: timedelta(minutes=10),
    mark_missed_patrols: timedelta(minutes=1),
}
