from typing import Annotated

from fastapi import APIRouter, Query

from shiftmark.assets import service
from shiftmark.assets.schemas import AssetCreate, AssetPatch, AssetQuery, AssetSummary
from shiftmark.auth.dependencies import CurrentActor, CurrentManager
from shiftmark.clock import Now
from shiftmark.database import Session
from shiftmark.pagination import Page
from shiftmark.schemas import PathId

router = APIRouter(tags=["assets"])


@router.get("/assets")
async def list_assets(
    query: Annotated[AssetQuery, Query()], actor: CurrentActor, session: Session
) -> Page[AssetSummary]:
    """The latest handover comes first. An employee gets only their own."""
    return await service.list_assets(session, actor=actor, query=query)


@router.post("/assets", status_code=201)
async def create_asset(
    body: AssetCreate, actor: CurrentManager, session: Session, now: Now
) -> AssetSummary:
    return await service.create_asset(session, actor=actor, body=body, now=now)


@router.get("/assets/{id}")
async def get_asset(asset_id: PathId, actor: CurrentActor, session: Session) -> AssetSummary:
    return await service.get_asset(session, actor=actor, asset_id=asset_id)


@router.patch("/assets/{id}")
async def update_asset(
    asset_id: PathId, body: AssetPatch, actor: CurrentManager, session: Session
) -> AssetSummary:
    return await service.update_asset(session, actor=actor, asset_id=asset_id, body=body)


@router.delete("/assets/{id}", status_code=204)
async def delete_asset(asset_id: PathId, actor: CurrentManager, session: Session) -> None:
    await service.delete_asset(session, actor=actor, asset_id=asset_id)
