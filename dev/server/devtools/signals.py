"""The values that the panel can present to the fake sensors."""

from typing import Literal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.patrols.models import PatrolRoute
from shiftmark.patrols.routes import CURRENT_ROUTES
from shiftmark.patrols.schemas import PatrolRouteDetail
from shiftmark.points.models import VerificationMethod, VerificationPoint
from shiftmark.schemas import ResponseModel


class Signal(ResponseModel):
    name: str
    kind: Literal["point", "checkpoint"]
    qr_code: str | None
    nfc_tag_id: str | None
    beacon_uuid: UUID | None
    lat: float | None
    lng: float | None


async def list_point_signals(session: AsyncSession, *, company_id: UUID) -> list[Signal]:
    points = await session.scalars(
        select(VerificationPoint)
        .where(VerificationPoint.company_id == company_id, VerificationPoint.archived_at.is_(None))
        .order_by(VerificationPoint.name)
    )
    return [
        Signal(
            name=point.name,
            kind="point",
            qr_code=point.qr_code if VerificationMethod.QR in point.methods else None,
            nfc_tag_id=point.nfc_tag_id,
            beacon_uuid=point.beacon_uuid,
            lat=point.lat,
            lng=point.lng,
        )
        for point in points
    ]


async def list_checkpoint_signals(session: AsyncSession, *, company_id: UUID) -> list[Signal]:
    routes = await session.execute(
        CURRENT_ROUTES.where(
            PatrolRoute.company_id == company_id, PatrolRoute.archived_at.is_(None)
        ).order_by(PatrolRoute.name)
    )
    return [
        Signal(
            name=f"{checkpoint.name} ({route.name})",
            kind="checkpoint",
            qr_code=None,
            nfc_tag_id=checkpoint.nfc_tag_id,
            beacon_uuid=None,
            lat=checkpoint.lat,
            lng=checkpoint.lng,
        )
        for route in map(PatrolRouteDetail.model_validate, routes)
        for checkpoint in route.checkpoints
    ]
