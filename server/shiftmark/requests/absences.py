"""When employees are away: on every calendar date of approved leave and of report days."""

from collections import Counter, defaultdict
from collections.abc import Iterable
from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, and_, select
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.leave.rules import list_dates
from shiftmark.requests.models import ABSENCE_LAST_DATE, RequestStatus, StaffRequest
from shiftmark.workflows.models import RequestType


def list_absence_dates(request: StaffRequest) -> list[date]:
    """Includes the weekends and holidays that leave does not charge. Empty for other types."""
    if request.end_date:
        return list_dates(request.start_date, (request.end_date - request.start_date).days + 1)
    return list_dates(request.start_date, request.report_days or 0)


def is_absence_between(company_id: UUID, first_date: date, last_date: date) -> ColumnElement[bool]:
    return and_(
        StaffRequest.company_id == company_id,
        StaffRequest.type.in_([RequestType.LEAVE, RequestType.VISIT]),
        StaffRequest.status == RequestStatus.APPROVED,
        StaffRequest.start_date <= last_date,
        first_date <= ABSENCE_LAST_DATE,
        # A visit without report days is no absence.
        StaffRequest.start_date <= ABSENCE_LAST_DATE,
    )


async def load_away_dates(
    session: AsyncSession,
    *,
    company_id: UUID,
    employee_ids: Iterable[UUID],
    first_date: date,
    last_date: date,
) -> defaultdict[UUID, set[date]]:
    """The dates from `first_date` to `last_date` on which each employee is away all day."""
    requests = await session.scalars(
        select(StaffRequest).where(
            is_absence_between(company_id, first_date, last_date),
            StaffRequest.employee_id.in_(employee_ids),
        )
    )
    half_day_counts: Counter[tuple[UUID, date]] = Counter()
    for request in requests:
        for day in list_absence_dates(request):
            half_day_counts[request.employee_id, day] += 1 if request.half_day else 2

    away_dates: defaultdict[UUID, set[date]] = defaultdict(set)
    for (employee_id, day), half_day_count in half_day_counts.items():
        if half_day_count >= 2 and first_date <= day <= last_date:
            away_dates[employee_id].add(day)
    return away_dates
