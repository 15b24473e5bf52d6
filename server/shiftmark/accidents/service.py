from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.accidents.errors import AccidentInFutureError
from shiftmark.accidents.models import Accident, AccidentUpdate
from shiftmark.accidents.queries import get_accident
from shiftmark.accidents.schemas import AccidentCreate, AccidentDetail, AccidentUpdateCreate
from shiftmark.auth.actor import Actor
from shiftmark.clock import convert_to_utc
from shiftmark.employees.managers import list_manager_ids
from shiftmark.employees.models import Employee
from shiftmark.live.schemas import Collection
from shiftmark.live.service import publish_change
from shiftmark.notifications.models import NotificationKind
from shiftmark.notifications.sending import EmailText, send_notification
from shiftmark.punches.rules import MAX_CLOCK_SKEW
from shiftmark.records import find_replayed_record, get_record

# Who was injured, and how, is medical detail.
ACCIDENT_EMAIL = EmailText(
    subject="A work accident was reported",
    body="A work accident was reported in your company. Open Shiftmark to read the report.\n",
)


async def _publish_accident(session: AsyncSession, accident: Accident) -> None:
    await publish_change(
        session,
        Collection.ACCIDENTS,
        company_id=accident.company_id,
        employee_ids=[accident.employee_id, accident.created_by],
    )


async def create_accident(
    session: AsyncSession, *, actor: Actor, body: AccidentCreate, now: datetime
) -> AccidentDetail:
    if await find_replayed_record(session, Accident, body.id, actor=actor) is None:
        injured = await get_record(session, Employee, body.employee_id, actor=actor)
        occurred_at = convert_to_utc(body.date, body.time, actor.time_zone)
        if occurred_at > now + MAX_CLOCK_SKEW:
            raise AccidentInFutureError(occurred_at=occurred_at.isoformat())
        accident = Accident(
            **body.model_dump(exclude={"date", "time"}),
            company_id=actor.company_id,
            created_by=actor.employee_id,
            created_at=now,
            occurred_at=occurred_at,
        )
        session.add(accident)
        await _publish_accident(session, accident)
        manager_ids = await list_manager_ids(session, company_id=actor.company_id)
        await send_notification(
            session,
            NotificationKind.ACCIDENT_REPORTED,
            company_id=actor.company_id,
            recipient_ids=manager_ids - {actor.employee_id},
            now=now,
            record_id=accident.id,
            params={"personName": injured.full_name},
            email=ACCIDENT_EMAIL,
        )
    return await get_accident(session, actor=actor, accident_id=body.id)


async def create_accident_update(
    session: AsyncSession,
    *,
    actor: Actor,
    accident_id: UUID,
    body: AccidentUpdateCreate,
    now: datetime,
) -> AccidentDetail:
    if await find_replayed_record(session, AccidentUpdate, body.id, actor=actor) is None:
        accident = await get_record(session, Accident, accident_id, actor=actor, lock=True)
        accident.status = body.status
        session.add(
            AccidentUpdate(
                **body.model_dump(),
                company_id=actor.company_id,
                created_by=actor.employee_id,
                created_at=now,
                accident_id=accident_id,
            )
        )
        await _publish_accident(session, accident)
    return await get_accident(session, actor=actor, accident_id=accident_id)
