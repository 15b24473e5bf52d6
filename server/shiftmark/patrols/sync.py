from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.auth.actor import Actor
from shiftmark.errors import IdConflictError
from shiftmark.live.schemas import Collection
from shiftmark.live.service import publish_change
from shiftmark.patrols.models import JsonObject, PatrolRoute, PatrolRun
from shiftmark.patrols.routes import load_checkpoints
from shiftmark.patrols.rules import (
    merge_tracks,
    merge_visits,
    resolve_run_status,
    resolve_visits,
    validate_capture_times,
)
from shiftmark.patrols.scheduling import record_run_start
from shiftmark.patrols.schemas import CheckpointVisit, PatrolRunSync
from shiftmark.records import find_replayed_record, get_record


def _merge_copy(run: PatrolRun, body: PatrolRunSync, checkpoints: list[JsonObject]) -> None:
    stored_visits = map(CheckpointVisit.model_validate, run.visits)
    visits = merge_visits([*stored_visits, *resolve_visits(body, checkpoints)])
    run.visits = [visit.model_dump(mode="json") for visit in visits]
    run.scanned_count = sum(visit.skip_reason is None for visit in visits)
    run.track = merge_tracks(run.track, body.track)
    if body.ended_at and not run.ended_at:
        # The phone's clock can be set back during a run.
        run.ended_at = max(body.ended_at, run.started_at)
    run.status = resolve_run_status(
        is_ended=run.ended_at is not None,
        scanned_count=run.scanned_count,
        checkpoint_count=run.checkpoint_count,
    )


async def sync_run(
    session: AsyncSession, *, actor: Actor, body: PatrolRunSync, now: datetime
) -> None:
    validate_capture_times(body, now=now)
    await get_record(session, PatrolRoute, body.route_id, actor=actor, include_archived=True)
    checkpoints = await load_checkpoints(
        session, route_id=body.route_id, version=body.route_version
    )
    stored_run = await find_replayed_record(session, PatrolRun, body.id, actor=actor)
    run = stored_run or PatrolRun(
        id=body.id,
        company_id=actor.company_id,
        created_by=actor.employee_id,
        created_at=now,
        route_id=body.route_id,
        route_version=body.route_version,
        started_at=body.started_at,
        checkpoint_count=len(checkpoints),
        visits=[],
        track=[],
    )
    if (run.route_id, run.route_version) != (body.route_id, body.route_version):
        raise IdConflictError
    _merge_copy(run, body, checkpoints)
    run.synced_at = now
    if stored_run is None:
        session.add(run)
        await record_run_start(session, run)
    await publish_change(
        session,
        Collection.PATROL_RUNS,
        company_id=actor.company_id,
        employee_ids=[actor.employee_id],
    )
