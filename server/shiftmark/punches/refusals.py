from datetime import datetime

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.auth.actor import Actor
from shiftmark.employees.managers import list_manager_ids
from shiftmark.notifications.models import NotificationKind
from shiftmark.notifications.sending import send_notification
from shiftmark.punches.models import RefusedPunch
from shiftmark.punches.schemas import PunchCreate
from shiftmark.shifts.models import Shift


async def report_refused_punch(
    session: AsyncSession, *, actor: Actor, body: PunchCreate, code: str, now: datetime
) -> None:
    """Tells the managers the time and the reason, once for each punch, so no hours are lost."""
    inserted_id = await session.scalar(
        insert(RefusedPunch)
        .values(id=body.id, company_id=actor.company_id, received_at=now)
        .on_conflict_do_nothing()
        .returning(RefusedPunch.id)
    )
    if inserted_id is None:
        return
    shift_id = await session.scalar(
        select(Shift.id).where(Shift.id == body.shift_id, Shift.company_id == actor.company_id)
    )
    await send_notification(
        session,
        NotificationKind.PUNCH_REFUSED,
        company_id=actor.company_id,
        recipient_ids=await list_manager_ids(session, company_id=actor.company_id),
        now=now,
        record_id=shift_id,
        at=body.captured_at,
        params={"personName": actor.full_name, "punchKind": body.kind, "code": code},
    )
