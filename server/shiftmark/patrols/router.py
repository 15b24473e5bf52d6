from typing import Annotated

from fastapi import APIRouter, Query, Response
from fastapi.responses import FileResponse

from shiftmark.auth.dependencies import CurrentActor, CurrentManager
from shiftmark.clock import Now
from shiftmark.database import Session
from shiftmark.pagination import Page, PageQuery
from shiftmark.patrols import queries, routes, sync
from shiftmark.patrols.report import export_report
from shiftmark.patrols.schemas import (
    PatrolReportQuery,
    PatrolRouteCheck,
    PatrolRouteCreate,
    PatrolRouteDetail,
    PatrolRoutePatch,
    PatrolRunDetail,
    PatrolRunQuery,
    PatrolRunSummary,
    PatrolRunSync,
    ScheduledPatrolDetail,
    ScheduledPatrolQuery,
    ScheduledPatrolSummary,
)
from shiftmark.schemas import PathId
from shiftmark.transfers import Runner, TemporaryPath, build_download

router = APIRouter(tags=["patrols"])


@router.get("/patrol-routes")
async def list_patrol_routes(
    query: Annotated[PageQuery, Query()], actor: CurrentActor, session: Session
) -> Page[PatrolRouteCheck]:
    return await routes.list_routes(session, actor=actor, query=query)


@router.post("/patrol-routes", status_code=201)
async def create_patrol_route(
    body: PatrolRouteCreate, actor: CurrentManager, session: Session, now: Now
) -> PatrolRouteDetail:
    return await routes.create_route(session, actor=actor, body=body, now=now)


@router.get("/patrol-routes/{id}")
async def get_patrol_route(
    route_id: PathId, actor: CurrentManager, session: Session
) -> PatrolRouteDetail:
    return await routes.get_route(session, actor=actor, route_id=route_id)


@router.patch("/patrol-routes/{id}")
async def update_patrol_route(
    route_id: PathId, body: PatrolRoutePatch, actor: CurrentManager, session: Session, now: Now
) -> PatrolRouteDetail:
    return await routes.update_route(session, actor=actor, route_id=route_id, body=body, now=now)


@router.delete("/patrol-routes/{id}", status_code=204)
async def delete_patrol_route(
    route_id: PathId, actor: CurrentManager, session: Session, now: Now
) -> None:
    await routes.archive_route(session, actor=actor, route_id=route_id, now=now)


@router.post("/sync/patrols", status_code=204)
async def sync_patrol(body: PatrolRunSync, actor: CurrentActor, session: Session, now: Now) -> None:
    """Creates the run or merges this copy into it."""
    await sync.sync_run(session, actor=actor, body=body, now=now)


@router.get("/patrol-runs")
async def list_patrol_runs(
    query: Annotated[PatrolRunQuery, Query()], actor: CurrentActor, session: Session
) -> Page[PatrolRunSummary]:
    """An employee gets only their own runs."""
    return await queries.list_runs(session, actor=actor, query=query)


@router.get("/patrol-runs/{id}")
async def get_patrol_run(run_id: PathId, actor: CurrentActor, session: Session) -> PatrolRunDetail:
    return await queries.get_run(session, actor=actor, run_id=run_id)


@router.get("/scheduled-patrols")
async def list_scheduled_patrols(
    query: Annotated[ScheduledPatrolQuery, Query()], actor: CurrentManager, session: Session
) -> Page[ScheduledPatrolSummary]:
    return await queries.list_scheduled_patrols(session, actor=actor, query=query)


@router.get("/scheduled-patrols/{id}")
async def get_scheduled_patrol(
    patrol_id: PathId, actor: CurrentManager, session: Session
) -> ScheduledPatrolDetail:
    return await queries.get_scheduled_patrol(session, actor=actor, patrol_id=patrol_id)


@router.get(
    "/exports/patrol-report",
    response_class=Response,
    responses={200: {"content": {"application/pdf": {}}}},
)
async def export_patrol_report(
    query: Annotated[PatrolReportQuery, Query()],
    actor: CurrentManager,
    session: Session,
    output_path: TemporaryPath,
    runner: Runner,
    now: Now,
) -> FileResponse:
    await export_report(
        session, actor=actor, query=query, output_path=output_path, runner=runner, now=now
    )
    return build_download(output_path, media_type="application/pdf")
