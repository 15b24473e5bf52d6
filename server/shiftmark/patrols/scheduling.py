"""Turns schedules into `ScheduledPatrol` rows, and matches runs to them."""

from datetime import datetime, timedelta
from uuid import uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import delete, exists, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.live.schemas import Collection
from shiftmark.live.service import publish_change
from shiftmark.notifications.models import Notification, NotificationKind
from shiftmark.patrols.models import PatrolRoute, PatrolRun, ScheduledPatrol, ScheduledPatrolStatus
from shiftmark.patrols.rules import list_windows
from shiftmark.patrols.schemas import PatrolSchedule

SCHEDULE_HORIZON = timedelta(days=3)

RUN_STARTED_IN_WINDOW = (
    (PatrolRun.route_id == ScheduledPatrol.route_id)
    & (PatrolRun.started_at >= ScheduledPatrol.starts_at)
    & (PatrolRun.started_at < ScheduledPatrol.ends_at)
)


async def extend_schedule(
    session: AsyncSession, route: PatrolRoute, *, time_zone: ZoneInfo, now: datetime
) -> None:
    """Adds the windows from `route.scheduled_until` to the horizon."""
    until = now + SCHEDULE_HORIZON
    schedule = PatrolSchedule.model_validate(route.schedule)
    windows = list_windows(schedule, time_zone, after=route.scheduled_until or now, until=until)
    route.scheduled_until = until
    if not windows:
        return
    rows = [
        {
            "id": uuid4(),
            "company_id": route.company_id,
            "route_id": route.id,
            "status": ScheduledPatrolStatus.PENDING,
            **window._asdict(),
        }
        for window in windows
    ]
    await session.execute(insert(ScheduledPatrol).on_conflict_do_nothing(), rows)
    await session.execute(
        update(ScheduledPatrol)
        .where(
            ScheduledPatrol.route_id == route.id,
            ScheduledPatrol.starts_at >= windows[0].starts_at,
            exists().where(RUN_STARTED_IN_WINDOW),
        )
        .values(status=ScheduledPatrolStatus.STARTED)
    )


async def reset_schedule(
    session: AsyncSession, route: PatrolRoute, *, time_zone: ZoneInfo, now: datetime
) -> None:
    """Replaces the open and future windows. Closed ones are history and stay."""
    await session.execute(
        delete(ScheduledPatrol).where(
            ScheduledPatrol.route_id == route.id, ScheduledPatrol.ends_at > now
        )
    )
    route.scheduled_until = None
    if route.schedule:
        await extend_schedule(session, route, time_zone=time_zone, now=now)


async def record_run_start(session: AsyncSession, run: PatrolRun) -> None:
    """Marks the window in which `run` started, and withdraws its missed-patrol notifications."""
    # The row lock orders this against the job that marks the window as missed.
    patrol = await session.scalar(
        select(ScheduledPatrol)
        .join(PatrolRun, RUN_STARTED_IN_WINDOW)
        .where(PatrolRun.id == run.id, ScheduledPatrol.status != ScheduledPatrolStatus.STARTED)
        .with_for_update(of=ScheduledPatrol)
    )
    if patrol is None:
        return
    if patrol.status is ScheduledPatrolStatus.MISSED:
        await session.execute(
            delete(Notification).where(
                Notification.company_id == run.company_id,
                Notification.kind == NotificationKind.PATROL_MISSED,
                Notification.record_id == patrol.id,
            )
        )
        await publish_change(session, Collection.NOTIFICATIONS, company_id=run.company_id)
    else:
        # Every guard's Home lists the window as due.
        await publish_change(
            session, Collection.PATROL_RUNS, company_id=run.company_id, to_everyone=True
        )
    patrol.status = ScheduledPatrolStatus.STARTED
