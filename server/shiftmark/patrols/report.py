"""Collects the proof of patrols for one route and period."""

from dataclasses import dataclass
from datetime import date, datetime
from pathlib import Path
from typing import Any, NamedTuple
from zoneinfo import ZoneInfo

from sqlalchemy import Row, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.auth.actor import Actor
from shiftmark.companies.models import Company
from shiftmark.patrols.errors import PatrolReportTooLargeError
from shiftmark.patrols.models import (
    PatrolRoute,
    PatrolRouteVersion,
    PatrolRun,
    PatrolRunStatus,
    ScheduledPatrol,
    ScheduledPatrolStatus,
)
from shiftmark.patrols.queries import RUN_SUMMARIES, build_period_conditions
from shiftmark.patrols.rules import Window, build_checkpoint_results
from shiftmark.patrols.schemas import PatrolReportQuery
from shiftmark.records import get_record
from shiftmark.subprocess_runner import SubprocessRunner
from shiftmark.transfers import release_connection

# Checkpoints of all runs, plus missed patrols.
MAX_ENTRY_COUNT = 20_000
RUN_BATCH_SIZE = 10


# Pydantic models take five times the memory of these, which matters at `MAX_ENTRY_COUNT`.
class ReportedCheckpoint(NamedTuple):
    name: str
    # Of the scan, or of the skip when `skip_reason` is set.
    visited_at: datetime | None
    skip_reason: str | None


class ReportedRun(NamedTuple):
    employee_name: str
    status: PatrolRunStatus
    started_at: datetime
    ended_at: datetime | None
    scanned_count: int
    checkpoints: list[ReportedCheckpoint]


@dataclass(frozen=True)
class PatrolReport:
    company_name: str
    route_name: str
    from_date: date
    to_date: date
    time_zone: ZoneInfo
    created_at: datetime
    runs: list[ReportedRun]
    missed_windows: list[Window]

    def count_runs(self, status: PatrolRunStatus) -> int:
        return sum(run.status is status for run in self.runs)

    @property
    def completion_percent(self) -> int | None:
        """Rounded down, so that 100 means every patrol."""
        patrol_count = len(self.runs) + len(self.missed_windows)
        complete_count = self.count_runs(PatrolRunStatus.COMPLETE)
        return 100 * complete_count // patrol_count if patrol_count else None


def _build_run(row: Row[*tuple[Any, ...]]) -> ReportedRun:
    checkpoints = [
        ReportedCheckpoint(result.name, result.visited_at, result.skip_reason)
        for result in build_checkpoint_results(row.planned, row.visits)
    ]
    return ReportedRun(
        row.employee_name, row.status, row.started_at, row.ended_at, row.scanned_count, checkpoints
    )


async def _load_report(
    session: AsyncSession, *, actor: Actor, query: PatrolReportQuery, now: datetime
) -> PatrolReport:
    """Runs in progress and windows that are still open are left out."""
    route = await get_record(
        session, PatrolRoute, query.route_id, actor=actor, include_archived=True
    )
    period = (query.from_date, query.to_date, actor.time_zone)
    run_conditions = [
        PatrolRun.route_id == route.id,
        PatrolRun.status != PatrolRunStatus.IN_PROGRESS,
        *build_period_conditions(PatrolRun.started_at, *period),
    ]
    missed_rows = await session.execute(
        select(ScheduledPatrol.starts_at, ScheduledPatrol.ends_at).where(
            ScheduledPatrol.route_id == route.id,
            ScheduledPatrol.status != ScheduledPatrolStatus.STARTED,
            ScheduledPatrol.ends_at <= now,
            *build_period_conditions(ScheduledPatrol.starts_at, *period),
        )
    )
    missed_windows = [Window(*row) for row in missed_rows]
    checkpoint_count = await session.scalar(
        select(func.sum(PatrolRun.checkpoint_count)).where(*run_conditions)
    )
    entry_count = (checkpoint_count or 0) + len(missed_windows)
    if entry_count > MAX_ENTRY_COUNT:
        raise PatrolReportTooLargeError(entry_count=entry_count, limit=MAX_ENTRY_COUNT)

    run_rows = await session.stream(
        RUN_SUMMARIES.add_columns(PatrolRun.visits, PatrolRouteVersion.checkpoints.label("planned"))
        .join_from(PatrolRun, PatrolRouteVersion)
        .where(*run_conditions)
        .execution_options(yield_per=RUN_BATCH_SIZE)
    )
    runs = [_build_run(row) async for row in run_rows]
    company = await session.get_one(Company, actor.company_id)
    return PatrolReport(
        company_name=company.name,
        route_name=route.name,
        from_date=query.from_date,
        to_date=query.to_date,
        time_zone=actor.time_zone,
        created_at=now,
        runs=runs,
        missed_windows=missed_windows,
    )


def _write_pdf(report: PatrolReport, output_path: Path) -> None:
    """Runs in the subprocess; see `SubprocessRunner`."""
    from shiftmark.patrols.report_pdf import write_report

    write_report(report, output_path)


async def export_report(
    session: AsyncSession,
    *,
    actor: Actor,
    query: PatrolReportQuery,
    output_path: Path,
    runner: SubprocessRunner,
    now: datetime,
) -> None:
    report = await _load_report(session, actor=actor, query=query, now=now)
    await release_connection(session)
    await runner.run_function(_write_pdf, report, output_path)
