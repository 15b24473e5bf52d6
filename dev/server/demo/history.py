"""The main company's past year, which fills the reports. It is written at the first start only.

It runs last, and leaves alone every date on which another step put a shift or a request.
"""

from collections.abc import Sequence
from datetime import date, datetime, timedelta
from decimal import Decimal
from random import Random

from sqlalchemy import exists, func, select, union
from sqlalchemy.ext.asyncio import AsyncSession

from demo.companies import COUNTRY, MAIN_COMPANY, TIME_ZONE
from demo.history_requests import RequestHistory
from demo.history_shifts import build_past_shift, insert_past_shifts
from demo.people import PEOPLE, Person
from demo.points import SOUTH_GATE
from demo.roster import EVENING, ROSTER, Assignment
from shiftmark.accidents.models import Accident, AccidentSeverity, AccidentStatus
from shiftmark.clock import get_local_date
from shiftmark.employees.models import Employee
from shiftmark.leave.balances import load_balance
from shiftmark.leave.holidays import get_country_holidays
from shiftmark.leave.models import AbsenceDate, LeaveType
from shiftmark.leave.rules import list_dates
from shiftmark.requests.models import StaffRequest
from shiftmark.shifts.models import Shift
from shiftmark.shifts.rules import compute_planned_period

ASSIGNMENTS = {
    assignment.full_name: assignment
    for assignment in [*ROSTER, Assignment("Tobias Krüger", SOUTH_GATE, EVENING)]
}
# Left in this year's balances for trying leave requests. It is all that Maya has.
RESERVED_LEAVE_DAYS = 14
# He has no shifts, so he can have been away in the days that the regular schedule covers.
RECENTLY_ABSENT_NAME = "Noah Schneider"
ACCIDENTS = [
    ("Loading ramp", "Twisted an ankle on the edge of the ramp."),
    ("Stairwell", "Missed the last step while the light was out, and grazed an arm."),
    ("Store room", "A box fell from the top shelf onto a shoulder."),
    ("Main entrance", "Caught two fingers in the closing door."),
    ("Yard", "Stung by a wasp. The first-aider cooled the swelling."),
]


def _list_working_dates(person: Person, dates: Sequence[date]) -> list[date]:
    return [
        day
        for day in dates
        if day.isoweekday() in person.working_days
        and day not in get_country_holidays(COUNTRY, day.year)
    ]


async def _load_request_dates(session: AsyncSession, person: Person) -> set[date]:
    statement = union(
        select(AbsenceDate.date).where(AbsenceDate.employee_id == person.id),
        select(StaffRequest.start_date).where(StaffRequest.employee_id == person.id),
    )
    return set(await session.scalars(statement))


async def _load_available_days(
    session: AsyncSession, person: Person, today: date
) -> dict[int, Decimal]:
    available_days = {
        year: (await load_balance(session, employee_id=person.id, year=year)).remaining
        for year in (today.year - 1, today.year)
    }
    available_days[today.year] -= RESERVED_LEAVE_DAYS
    return available_days


async def _build_person_history(
    session: AsyncSession, person: Person, *, first_date: date, schedule_start: date, today: date
) -> tuple[RequestHistory, list[Shift]]:
    employee = await session.get_one(Employee, person.id)
    last_date = min(today - timedelta(days=2), employee.exit_date or today)
    dates = list_dates(first_date, (last_date - first_date).days + 1)
    request_dates = await _load_request_dates(session, person)
    assignment = ASSIGNMENTS.get(person.full_name)
    random = Random(person.full_name)
    history = RequestHistory(person, random, await _load_available_days(session, person, today))

    shifts = []
    for week_start in dates[::7]:
        week = [day for day in list_dates(week_start, 7) if day <= last_date]
        working_dates = _list_working_dates(person, week)
        is_free = request_dates.isdisjoint(list_dates(week_start - timedelta(days=1), 9))
        if working_dates and is_free and week[-1] < schedule_start:
            history.maybe_add_leave(working_dates)
        if assignment is None:
            continue
        worked_dates = sorted(set(working_dates) - history.leave_dates - request_dates)
        shifts += [
            build_past_shift(assignment, day, random)
            for day in worked_dates
            if day < schedule_start
        ]
        if worked_dates and is_free:
            day = random.choice(worked_dates)
            _, shift_end = compute_planned_period(day, *assignment.regular_hours, TIME_ZONE)
            history.maybe_add_overtime(shift_end)
    if person.full_name == RECENTLY_ABSENT_NAME:
        history.add_leave(_list_working_dates(person, dates)[-3:], LeaveType.SICK)
    return history, shifts


def _build_accidents(shifts: Sequence[Shift]) -> list[Accident]:
    worked_shifts = [shift for shift in shifts if shift.clock_in_at]
    chosen_shifts = Random("accidents").sample(worked_shifts, len(ACCIDENTS))
    return [
        Accident(
            **MAIN_COMPANY.build_author_fields(shift.planned_end),
            id=MAIN_COMPANY.derive_id("past accident", location),
            employee_id=shift.employee_id,
            occurred_at=shift.planned_start + timedelta(hours=2),
            location=location,
            description=description,
            severity=AccidentSeverity.MINOR,
            witnesses=[],
            status=AccidentStatus.CLOSED,
        )
        for shift, (location, description) in zip(chosen_shifts, ACCIDENTS, strict=True)
    ]


async def seed_history(session: AsyncSession, now: datetime) -> None:
    first_accident_id = MAIN_COMPANY.derive_id("past accident", ACCIDENTS[0][0])
    if await session.scalar(select(exists().where(Accident.id == first_accident_id))):
        return
    today = get_local_date(now, TIME_ZONE)
    first_date = date(today.year - 1, today.month, 1)
    shift_dates = await session.execute(
        select(func.min(Shift.date)).where(Shift.company_id == MAIN_COMPANY.id)
    )
    schedule_start = shift_dates.scalar_one()
    histories, shifts = [], []
    for person in PEOPLE:
        if person.company is MAIN_COMPANY:
            history, person_shifts = await _build_person_history(
                session, person, first_date=first_date, schedule_start=schedule_start, today=today
            )
            histories.append(history)
            shifts += person_shifts

    await insert_past_shifts(session, shifts)
    session.add_all(_build_accidents(shifts))
    # The models declare no relationships, so a flush would not order these inserts.
    session.add_all(request for history in histories for request in history.requests)
    await session.flush()
    session.add_all(row for history in histories for row in history.dependent_rows)
