from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.companies.models import Company
from shiftmark.employees.managers import list_manager_ids
from shiftmark.job import Job, lock_each_row
from shiftmark.live.schemas import Collection
from shiftmark.live.service import publish_change
from shiftmark.notifications.models import NotificationKind
from shiftmark.notifications.sending import send_notification
from shiftmark.punches.closing import close_shift
from shiftmark.shift_reviews.emails import build_absence_email
from shiftmark.shifts.models import Shift, ShiftStatus
from shiftmark.shifts.queries import SHIFT_DETAILS, load_punches
from shiftmark.shifts.rules import OPEN_SHIFT_TIMEOUT

ALERT_DELAY = timedelta(minutes=15)
# A clock-in waits for the job that has locked its shift, so each run is kept short.
BATCH_SIZE = 500

IS_AWAITING_CLOCK_IN = (Shift.status == ShiftStatus.PLANNED) & ~Shift.needs_cover
SHIFT_BATCH = select(Shift).limit(BATCH_SIZE).with_for_update(key_share=True, skip_locked=True)


async def _publish_changes(session: AsyncSession, shifts: Sequence[Shift]) -> None:
    employee_ids_by_company: defaultdict[UUID, list[UUID]] = defaultdict(list)
    for shift in shifts:
        employee_ids_by_company[shift.company_id].append(shift.employee_id)
    for company_id, employee_ids in employee_ids_by_company.items():
        await publish_change(
            session, Collection.SHIFTS, company_id=company_id, employee_ids=employee_ids
        )


async def alert_missing_clock_ins(session: AsyncSession, *, now: datetime) -> None:
    statement = (
        SHIFT_DETAILS.add_columns(Company.time_zone)
        .join(Company, Shift.company_id == Company.id)
        .where(
            IS_AWAITING_CLOCK_IN,
            ~Shift.absence_alerted,
            Shift.planned_start <= now - ALERT_DELAY,
            Shift.planned_end > now,
        )
    )
    async for shift, point, employee_name, time_zone in lock_each_row(session, Shift, statement):
        shift.absence_alerted = True
        await send_notification(
            session,
            NotificationKind.SHIFT_NOT_STARTED,
            company_id=shift.company_id,
            recipient_ids=await list_manager_ids(session, company_id=shift.company_id),
            now=now,
            record_id=shift.id,
            at=shift.planned_start,
            params={"personName": employee_name, "pointName": point.name},
            email=build_absence_email(
                shift,
                employee_name=employee_name,
                point_name=point.name,
                time_zone=ZoneInfo(time_zone),
            ),
        )


async def mark_missed_shifts(session: AsyncSession, *, now: datetime) -> None:
    # The condition on planned_start lets the index skip the shifts of the future.
    statement = SHIFT_BATCH.where(
        IS_AWAITING_CLOCK_IN, Shift.planned_start < now, Shift.planned_end < now
    )
    shifts = (await session.scalars(statement)).all()
    for shift in shifts:
        shift.status = ShiftStatus.MISSED
    await _publish_changes(session, shifts)


async def close_forgotten_shifts(session: AsyncSession, *, now: datetime) -> None:
    statement = SHIFT_BATCH.where(
        Shift.status == ShiftStatus.ACTIVE, Shift.planned_end <= now - OPEN_SHIFT_TIMEOUT
    )
    shifts = (await session.scalars(statement)).all()
    punches_by_shift = await load_punches(session, shifts)
    for shift in shifts:
        close_shift(shift, punches_by_shift[shift.id], not_after=now)
    await _publish_changes(session, shifts)


SHIFT_REVIEWS_JOBS: dict[Job, timedelta] = {
    alert_missing_clock_ins: timedelta(minutes=1),
    mark_missed_shifts: timedelta(minutes=1),
    close_forgotten_shifts: timedelta(minutes=5),
}
