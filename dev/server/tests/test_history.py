from datetime import UTC, datetime

from sqlalchemy import exists, extract, func, select

from demo.people import PEOPLE
from demo.seed import seed_database
from shiftmark.leave.balances import load_balance
from shiftmark.leave.models import AbsenceDate, AbsenceState
from shiftmark.shifts.models import Shift

NOW = datetime(2027, 11, 15, 8, 5, tzinfo=UTC)


async def test_history_fills_every_month_without_contradicting_leave(database_url, session):
    await seed_database(database_url, now=NOW)

    balances = {
        (person.full_name, year): await load_balance(session, employee_id=person.id, year=year)
        for person in PEOPLE
        for year in (2026, 2027)
    }
    is_worked_leave = exists().where(
        AbsenceDate.state == AbsenceState.APPROVED,
        AbsenceDate.employee_id == Shift.employee_id,
        AbsenceDate.date == Shift.date,
        Shift.clock_in_at.is_not(None),
    )
    late_months = select(func.count(extract("month", Shift.date).distinct())).where(Shift.late)
    assert await session.scalar(late_months) == 12
    assert await session.scalar(select(is_worked_leave)) is False
    assert [key for key, balance in balances.items() if balance.remaining < 0] == []
    assert balances["Maya Demir", 2027].remaining == 14
