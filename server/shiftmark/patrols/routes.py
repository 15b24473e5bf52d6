"""Patrol routes and their versions."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.auth.actor import Actor
from shiftmark.errors import NotFoundError
from shiftmark.live.schemas import Collection
from shiftmark.live.service import publish_change
from shiftmark.pagination import Page, PageQuery, fetch_page
from shiftmark.patrols.models import JsonObject, PatrolRoute, PatrolRouteVersion
from shiftmark.patrols.rules import validate_tags_unique
from shiftmark.patrols.scheduling import reset_schedule
from shiftmark.patrols.schemas import (
    PatrolCheckpointCheck,
    PatrolRouteCheck,
    PatrolRouteCreate,
    PatrolRouteDetail,
    PatrolRoutePatch,
)
from shiftmark.points.identifiers import compute_digest
from shiftmark.records import find_replayed_record, get_record

CURRENT_ROUTES = select(
    PatrolRoute.id,
    PatrolRoute.name,
    PatrolRoute.version,
    PatrolRoute.schedule,
    PatrolRouteVersion.checkpoints,
).join(
    PatrolRouteVersion,
    (PatrolRouteVersion.route_id == PatrolRoute.id)
    & (PatrolRouteVersion.version == PatrolRoute.version),
)


def _build_route_check(route: PatrolRouteDetail) -> PatrolRouteCheck:
    checkpoints = [
        PatrolCheckpointCheck(
            name=checkpoint.name,
            lat=checkpoint.lat,
            lng=checkpoint.lng,
            nfc_tag_digest=compute_digest(checkpoint.nfc_tag_id),
        )
        for checkpoint in route.checkpoints
    ]
    return PatrolRouteCheck(
        id=route.id,
        name=route.name,
        version=route.version,
        schedule=route.schedule,
        checkpoints=checkpoints,
    )


async def list_routes(
    session: AsyncSession, *, actor: Actor, query: PageQuery
) -> Page[PatrolRouteCheck]:
    page = await fetch_page(
        session,
        CURRENT_ROUTES.where(
            PatrolRoute.company_id == actor.company_id, PatrolRoute.archived_at.is_(None)
        ),
        item_type=PatrolRouteDetail,
        query=query,
        order_by=[PatrolRoute.name, PatrolRoute.id],
    )
    checks = [_build_route_check(route) for route in page.items]
    return Page[PatrolRouteCheck](items=checks, next_cursor=page.next_cursor)


async def load_checkpoints(
    session: AsyncSession, *, route_id: UUID, version: int
) -> list[JsonObject]:
    checkpoints = await session.scalar(
        select(PatrolRouteVersion.checkpoints).where(
            PatrolRouteVersion.route_id == route_id, PatrolRouteVersion.version == version
        )
    )
    if checkpoints is None:
        raise NotFoundError(collection=PatrolRouteVersion.__tablename__, id=f"{route_id}/{version}")
    return checkpoints


async def _load_detail(session: AsyncSession, route: PatrolRoute) -> PatrolRouteDetail:
    result = await session.execute(CURRENT_ROUTES.where(PatrolRoute.id == route.id))
    return PatrolRouteDetail.model_validate(result.one())


async def _publish_routes(session: AsyncSession, *, actor: Actor) -> None:
    await publish_change(
        session, Collection.PATROL_ROUTES, company_id=actor.company_id, to_everyone=True
    )


async def _add_version(
    session: AsyncSession, route: PatrolRoute, checkpoints: list[JsonObject]
) -> None:
    route.version += 1
    await session.flush()
    session.add(
        PatrolRouteVersion(
            id=uuid4(),
            company_id=route.company_id,
            route_id=route.id,
            version=route.version,
            checkpoints=checkpoints,
        )
    )


async def get_route(session: AsyncSession, *, actor: Actor, route_id: UUID) -> PatrolRouteDetail:
    return await _load_detail(
        session, await get_record(session, PatrolRoute, route_id, actor=actor)
    )


async def create_route(
    session: AsyncSession, *, actor: Actor, body: PatrolRouteCreate, now: datetime
) -> PatrolRouteDetail:
    route = await find_replayed_record(session, PatrolRoute, body.id, actor=actor)
    if route is None:
        validate_tags_unique(body.checkpoints)
        fields = body.model_dump()
        checkpoints = fields.pop("checkpoints")
        route = PatrolRoute(
            **fields,
            company_id=actor.company_id,
            created_by=actor.employee_id,
            created_at=now,
            version=0,
        )
        session.add(route)
        await _add_version(session, route, checkpoints)
        await reset_schedule(session, route, time_zone=actor.time_zone, now=now)
        await _publish_routes(session, actor=actor)
    return await _load_detail(session, route)


async def update_route(
    session: AsyncSession, *, actor: Actor, route_id: UUID, body: PatrolRoutePatch, now: datetime
) -> PatrolRouteDetail:
    route = await get_record(session, PatrolRoute, route_id, actor=actor, lock=True)
    changes = body.model_dump(exclude_unset=True)
    if "checkpoints" in changes:
        validate_tags_unique(body.checkpoints)
    checkpoints = changes.get("checkpoints") or await load_checkpoints(
        session, route_id=route.id, version=route.version
    )
    route.name = changes.get("name", route.name)
    await _add_version(session, route, checkpoints)
    if "schedule" in changes:
        route.schedule = changes["schedule"]
        await reset_schedule(session, route, time_zone=actor.time_zone, now=now)
    await _publish_routes(session, actor=actor)
    return await _load_detail(session, route)


async def archive_route(
    session: AsyncSession, *, actor: Actor, route_id: UUID, now: datetime
) -> None:
    route = await get_record(
        session, PatrolRoute, route_id, actor=actor, lock=True, include_archived=True
    )
    route.archived_at = route.archived_at or now
    route.schedule = None
    await reset_schedule(session, route, time_zone=actor.time_zone, now=now)
    await _publish_routes(session, actor=actor)
