"""One notification per employee per batch. Nobody hears of their own action or of past shifts."""

from collections import defaultdict
from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.auth.actor import Actor
from shiftmark.notifications.models import NotificationKind
from shiftmark.notifications.sending import send_notification
from shiftmark.scheduling.rules import AcceptedShift


async def notify_of_assignment(
    session: AsyncSession, shifts: Iterable[AcceptedShift], *, actor: Actor, now: datetime
) -> None:
    starts_by_employee: defaultdict[UUID, list[datetime]] = defaultdict(list)
    for draft, planned_start, planned_end in shifts:
        if draft.employee_id != actor.employee_id and planned_end > now:
            starts_by_employee[draft.employee_id].append(planned_start)

    # Employees with the same message share one statement.
    recipients_by_message: defaultdict[tuple[datetime, int], list[UUID]] = defaultdict(list)
    for employee_id, starts in starts_by_employee.items():
        recipients_by_message[min(starts), len(starts)].append(employee_id)
    for (first_start, shift_count), employee_ids in recipients_by_message.items():
        await send_notification(
            session,
            NotificationKind.SHIFTS_ASSIGNED,
            company_id=actor.company_id,
            recipient_ids=employee_ids,
            now=now,
            at=first_start,
            params={"count": shift_count},
        )


async def notify_of_change(
    session: AsyncSession,
    *,
    actor: Actor,
    employee_id: UUID,
    planned_ends: Iterable[datetime],
    now: datetime,
) -> None:
    shift_count = sum(planned_end > now for planned_end in planned_ends)
    if shift_count and employee_id != actor.employee_id:
        await send_notification(
            session,
            NotificationKind.SCHEDULE_CHANGED,
            company_id=actor.company_id,
            recipient_ids=[employee_id],
            now=now,
            params={"count": shift_count},
        )
