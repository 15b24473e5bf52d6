from typing import Annotated

from fastapi import APIRouter, Query

from shiftmark.auth.dependencies import CurrentManager
from shiftmark.clock import Now
from shiftmark.database import Session
from shiftmark.organization import service
from shiftmark.organization.schemas import UnitCreate, UnitPatch, UnitSummary
from shiftmark.organization.service import DEPARTMENTS, TITLES, UnitKind
from shiftmark.pagination import Page, PageQuery
from shiftmark.schemas import PathId


def build_unit_router(kind: UnitKind, noun: str) -> APIRouter:
    unit_router = APIRouter(prefix=f"/{noun}s")

    @unit_router.get("", name=f"list_{noun}s")
    async def list_units(
        query: Annotated[PageQuery, Query()], actor: CurrentManager, session: Session
    ) -> Page[UnitSummary]:
        return await service.list_units(session, kind, actor=actor, query=query)

    @unit_router.post("", name=f"create_{noun}", status_code=201)
    async def create_unit(
        body: UnitCreate, actor: CurrentManager, session: Session, now: Now
    ) -> UnitSummary:
        return await service.create_unit(session, kind, actor=actor, body=body, now=now)

    @unit_router.get("/{id}", name=f"get_{noun}")
    async def get_unit(unit_id: PathId, actor: CurrentManager, session: Session) -> UnitSummary:
        return await service.get_unit(session, kind, actor=actor, unit_id=unit_id)

    @unit_router.patch("/{id}", name=f"update_{noun}")
    async def update_unit(
        unit_id: PathId, body: UnitPatch, actor: CurrentManager, session: Session
    ) -> UnitSummary:
        return await service.update_unit(session, kind, actor=actor, unit_id=unit_id, body=body)

    @unit_router.delete("/{id}", name=f"delete_{noun}", status_code=204)
    async def delete_unit(
        unit_id: PathId, actor: CurrentManager, session: Session, now: Now
    ) -> None:
        await service.archive_unit(session, kind, actor=actor, unit_id=unit_id, now=now)

    return unit_router


router = APIRouter(tags=["organization"])
router.include_router(build_unit_router(DEPARTMENTS, "department"))
router.include_router(build_unit_router(TITLES, "title"))
