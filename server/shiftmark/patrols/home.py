from datetime import datetime, timedelta

from sqlalchemy import ScalarSelect, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.auth.actor import Actor
from shiftmark.patrols.models import (
    PatrolRoute,
    PatrolRun,
    PatrolRunStatus,
    ScheduledPatrol,
    ScheduledPatrolStatus,
)
from shiftmark.patrols.queries import SCHEDULED_PATROL_SUMMARIES
from shiftmark.patrols.schemas import ScheduledPatrolSummary
from shiftmark.schemas import ResponseModel

RECENT_PERIOD = timedelta(hours=24)
UPCOMING_PERIOD = timedelta(hours=24)
MAX_SCHEDULED_PATROL_COUNT = 50


class PatrolsHome(ResponseModel):
    # Grows with each change to a route. The app fetches the routes only when it differs.
    routes_version: int
    # The open windows and the next ones, so that the phone can tell offline which are due.
    scheduled_patrols: list[ScheduledPatrolSummary]
    # The last 24 hours, for managers.
    missed_count: int = 0
    incomplete_count: int = 0


def _build_manager_counts(actor: Actor, since: datetime) -> dict[str, ScalarSelect[int]]:
    missed = select(func.count()).where(
        ScheduledPatrol.company_id == actor.company_id,
        ScheduledPatrol.status == ScheduledPatrolStatus.MISSED,
        ScheduledPatrol.starts_at >= since,
    )
    incomplete = select(func.count()).where(
        PatrolRun.company_id == actor.company_id,
        PatrolRun.status == PatrolRunStatus.INCOMPLETE,
        PatrolRun.started_at >= since,
    )
    return {
        "missed_count": missed.scalar_subquery(),
        "incomplete_count": incomplete.scalar_subquery(),
    }


async def get_patrols_home(session: AsyncSession, *, actor: Actor, now: datetime) -> PatrolsHome:
    edit_count = func.coalesce(func.sum(PatrolRoute.version), 0)
    counts = _build_manager_counts(actor, now - RECENT_PERIOD) if actor.is_manager else {}
    result = await session.execute(
        select(
            (edit_count + func.count(PatrolRoute.archived_at)).label("routes_version"),
            *(count.label(name) for name, count in counts.items()),
        ).where(PatrolRoute.company_id == actor.company_id)
    )
    totals = result.mappings().one()
    if totals["routes_version"] == 0:
        return PatrolsHome(**totals, scheduled_patrols=[])
    patrols = await session.execute(
        SCHEDULED_PATROL_SUMMARIES.where(
            ScheduledPatrol.company_id == actor.company_id,
            ScheduledPatrol.status == ScheduledPatrolStatus.PENDING,
            ScheduledPatrol.starts_at < now + UPCOMING_PERIOD,
            ScheduledPatrol.ends_at > now,
        )
        .order_by(ScheduledPatrol.starts_at, ScheduledPatrol.id)
        .limit(MAX_SCHEDULED_PATROL_COUNT)
    )
    return PatrolsHome(**totals, scheduled_patrols=patrols.all())
