from typing import Annotated

from fastapi import APIRouter, Query

from shiftmark.auth.dependencies import CurrentActor, CurrentManager
from shiftmark.clock import Now
from shiftmark.database import Session
from shiftmark.inspections import plans, service
from shiftmark.inspections.schemas import (
    InspectionDetail,
    InspectionPlanCreate,
    InspectionPlanDetail,
    InspectionPlanPage,
    InspectionPlanPatch,
    InspectionQuery,
    InspectionSummary,
    InspectionSync,
)
from shiftmark.pagination import Page, PageQuery
from shiftmark.schemas import PathId

router = APIRouter(tags=["inspections"])


@router.get("/inspection-plans")
async def list_inspection_plans(
    query: Annotated[PageQuery, Query()], actor: CurrentActor, session: Session
) -> InspectionPlanPage:
    """An employee gets the plans that are assigned to them or to nobody."""
    return await plans.list_plans(session, actor=actor, query=query)


@router.post("/inspection-plans", status_code=201)
async def create_inspection_plan(
    body: InspectionPlanCreate, actor: CurrentManager, session: Session, now: Now
) -> InspectionPlanDetail:
    return await plans.create_plan(session, actor=actor, body=body, now=now)


@router.get("/inspection-plans/{id}")
async def get_inspection_plan(
    plan_id: PathId, actor: CurrentActor, session: Session
) -> InspectionPlanDetail:
    return await plans.get_plan(session, actor=actor, plan_id=plan_id)


@router.patch("/inspection-plans/{id}")
async def update_inspection_plan(
    plan_id: PathId, body: InspectionPlanPatch, actor: CurrentManager, session: Session, now: Now
) -> InspectionPlanDetail:
    return await plans.update_plan(session, actor=actor, plan_id=plan_id, body=body, now=now)


@router.delete("/inspection-plans/{id}", status_code=204)
async def delete_inspection_plan(
    plan_id: PathId, actor: CurrentManager, session: Session, now: Now
) -> None:
    await plans.archive_plan(session, actor=actor, plan_id=plan_id, now=now)


@router.get("/inspections")
async def list_inspections(
    query: Annotated[InspectionQuery, Query()], actor: CurrentActor, session: Session
) -> Page[InspectionSummary]:
    """Newest first. An employee gets only their own inspections."""
    return await service.list_inspections(session, actor=actor, query=query)


@router.get("/inspections/{id}")
async def get_inspection(
    inspection_id: PathId, actor: CurrentActor, session: Session
) -> InspectionDetail:
    return await service.get_inspection(session, actor=actor, inspection_id=inspection_id)


@router.post("/sync/inspections")
async def sync_inspection(
    body: InspectionSync, actor: CurrentActor, session: Session, now: Now
) -> InspectionDetail:
    """Stores a finished inspection once per id. Upload its photos first."""
    return await service.sync_inspection(session, actor=actor, body=body, now=now)
