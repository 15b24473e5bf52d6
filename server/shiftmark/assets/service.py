from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Select, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.assets.errors import ReturnedBeforeGivenError
from shiftmark.assets.models import Asset
from shiftmark.assets.schemas import AssetCreate, AssetPatch, AssetQuery, AssetSummary
from shiftmark.auth.actor import Actor
from shiftmark.deletions.service import delete_record, validate_not_deleted
from shiftmark.employees.models import Employee
from shiftmark.employees.queries import get_active_employee
from shiftmark.errors import ForbiddenError
from shiftmark.live.schemas import Collection
from shiftmark.live.service import publish_change
from shiftmark.pagination import Page, fetch_page
from shiftmark.records import apply_patch, find_replayed_record, get_record, lock_key
from shiftmark.text import build_search_conditions, fold_text

ASSET_SUMMARIES: Select[*tuple[Any, ...]] = select(
    *Asset.__table__.columns,
    Employee.full_name.label("employee_name"),
    Employee.status.label("employee_status"),
).join_from(Asset, Employee, Asset.employee_id == Employee.id)


def fold_asset_text(item: str, serial: str | None) -> str:
    return fold_text(f"{item} {serial or ''}")


def validate_return_date(asset: Asset) -> None:
    if asset.returned_at and asset.returned_at < asset.given_at:
        raise ReturnedBeforeGivenError(
            returned_at=asset.returned_at.isoformat(), given_at=asset.given_at.isoformat()
        )


async def _publish_asset_change(session: AsyncSession, asset: Asset) -> None:
    await publish_change(
        session, Collection.ASSETS, company_id=asset.company_id, employee_ids=[asset.employee_id]
    )


async def list_assets(
    session: AsyncSession, *, actor: Actor, query: AssetQuery
) -> Page[AssetSummary]:
    conditions = [Asset.company_id == actor.company_id]
    if not actor.is_manager:
        conditions.append(Asset.employee_id == actor.employee_id)
    if query.employee_id:
        conditions.append(Asset.employee_id == query.employee_id)
    if query.is_returned is not None:
        conditions.append(
            Asset.returned_at.is_not(None) if query.is_returned else Asset.returned_at.is_(None)
        )
    conditions += build_search_conditions(query.search, Asset.folded_text, Asset.folded_holder_name)
    return await fetch_page(
        session,
        ASSET_SUMMARIES.where(*conditions),
        item_type=AssetSummary,
        query=query,
        order_by=[Asset.given_at, Asset.id],
        descending=True,
    )


async def get_asset(session: AsyncSession, *, actor: Actor, asset_id: UUID) -> AssetSummary:
    asset = await get_record(session, Asset, asset_id, actor=actor)
    if not actor.can_see_records_of(asset.employee_id):
        raise ForbiddenError
    result = await session.execute(ASSET_SUMMARIES.where(Asset.id == asset_id))
    return AssetSummary.model_validate(result.one())


async def create_asset(
    session: AsyncSession, *, actor: Actor, body: AssetCreate, now: datetime
) -> AssetSummary:
    if await find_replayed_record(session, Asset, body.id, actor=actor) is None:
        await validate_not_deleted(session, Asset, body.id)
        # The lock orders this against a change of the holder's name.
        holder = await get_active_employee(
            session, actor=actor, employee_id=body.employee_id, lock=True
        )
        asset = Asset(
            **body.model_dump(),
            company_id=actor.company_id,
            created_by=actor.employee_id,
            created_at=now,
            folded_text=fold_asset_text(body.item, body.serial),
            folded_holder_name=holder.folded_name,
        )
        validate_return_date(asset)
        session.add(asset)
        await _publish_asset_change(session, asset)
    return await get_asset(session, actor=actor, asset_id=body.id)


async def update_asset(
    session: AsyncSession, *, actor: Actor, asset_id: UUID, body: AssetPatch
) -> AssetSummary:
    asset = await get_record(session, Asset, asset_id, actor=actor, lock=True)
    apply_patch(asset, body)
    validate_return_date(asset)
    asset.folded_text = fold_asset_text(asset.item, asset.serial)
    await _publish_asset_change(session, asset)
    return await get_asset(session, actor=actor, asset_id=asset_id)


async def update_holder_name(session: AsyncSession, holder: Employee) -> None:
    """Call it after changing the name of `holder`, with that row locked."""
    await session.execute(
        update(Asset)
        .where(Asset.employee_id == holder.id, Asset.folded_holder_name != holder.folded_name)
        .values(folded_holder_name=holder.folded_name)
    )


async def delete_asset(session: AsyncSession, *, actor: Actor, asset_id: UUID) -> None:
    """An asset that is already gone is not an error, so the request can be repeated."""
    await lock_key(session, asset_id)
    if await session.get(Asset, asset_id) is None:
        return
    asset = await get_record(session, Asset, asset_id, actor=actor)
    await delete_record(session, asset)
    await _publish_asset_change(session, asset)
