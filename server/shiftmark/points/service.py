from datetime import datetime
from uuid import UUID

from sqlalchemy import func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.auth.actor import Actor
from shiftmark.live.schemas import Collection
from shiftmark.live.service import publish_change
from shiftmark.pagination import Page, PageQuery, fetch_page
from shiftmark.points.errors import PointInUseError
from shiftmark.points.models import VerificationPoint
from shiftmark.points.rules import validate_methods_complete
from shiftmark.points.schemas import PointCreate, PointDetail, PointPatch
from shiftmark.records import apply_patch, find_replayed_record, get_record
from shiftmark.shifts.models import Shift, ShiftStatus


async def list_points(
    session: AsyncSession, *, actor: Actor, query: PageQuery
) -> Page[PointDetail]:
    statement = select(*VerificationPoint.__table__.columns).where(
        VerificationPoint.company_id == actor.company_id, VerificationPoint.archived_at.is_(None)
    )
    order_by = [VerificationPoint.name, VerificationPoint.id]
    return await fetch_page(
        session, statement, item_type=PointDetail, query=query, order_by=order_by
    )


async def get_point(session: AsyncSession, *, actor: Actor, point_id: UUID) -> PointDetail:
    point = await get_record(session, VerificationPoint, point_id, actor=actor)
    return PointDetail.model_validate(point)


async def create_point(
    session: AsyncSession, *, actor: Actor, body: PointCreate, now: datetime
) -> PointDetail:
    point = await find_replayed_record(session, VerificationPoint, body.id, actor=actor)
    if point is None:
        point = VerificationPoint(
            **body.model_dump(),
            company_id=actor.company_id,
            created_by=actor.employee_id,
            created_at=now,
        )
        validate_methods_complete(point)
        session.add(point)
        await publish_change(session, Collection.POINTS, company_id=actor.company_id)
    return PointDetail.model_validate(point)


async def update_point(
    session: AsyncSession, *, actor: Actor, point_id: UUID, body: PointPatch
) -> PointDetail:
    point = await get_record(session, VerificationPoint, point_id, actor=actor, lock=True)
    apply_patch(point, body)
    validate_methods_complete(point)
    await publish_change(session, Collection.POINTS, company_id=actor.company_id, to_everyone=True)
    return PointDetail.model_validate(point)


async def archive_point(
    session: AsyncSession, *, actor: Actor, point_id: UUID, now: datetime
) -> None:
    point = await get_record(
        session, VerificationPoint, point_id, actor=actor, lock=True, include_archived=True
    )
    open_shift_count = await session.scalar(
        select(func.count()).where(
            Shift.point_id == point_id,
            or_(
                Shift.status == ShiftStatus.ACTIVE,
                (Shift.status == ShiftStatus.PLANNED) & (Shift.planned_end > now),
            ),
        )
    )
    if open_shift_count:
        raise PointInUseError(name=point.name, count=open_shift_count)
    point.archived_at = point.archived_at or now
    await publish_change(session, Collection.POINTS, company_id=actor.company_id)
