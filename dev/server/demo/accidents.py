"""Accidents in each status, dated from the first start."""

from dataclasses import dataclass, field
from datetime import datetime, time, timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from demo.companies import MAIN_COMPANY, TIME_ZONE
from demo.people import PEOPLE_BY_NAME
from demo.records import derive_id, insert_missing
from shiftmark.accidents.models import Accident, AccidentSeverity, AccidentStatus, AccidentUpdate
from shiftmark.clock import convert_to_utc, get_local_date

REPORT_DELAY = timedelta(minutes=25)


@dataclass(frozen=True)
class DemoAccident:
    full_name: str
    days_ago: int
    local_time: time
    severity: AccidentSeverity
    location: str
    description: str
    witnesses: list[str] = field(default_factory=list)
    # One a day, from the day after the accident.
    updates: list[tuple[AccidentStatus, str]] = field(default_factory=list)


ACCIDENTS = [
    DemoAccident(
        "Ana Popescu",
        1,
        time(7, 40),
        AccidentSeverity.MINOR,
        "Warehouse B, washroom",
        "Cut her hand on a cracked soap dispenser. The cut was dressed from the first-aid kit.",
    ),
    DemoAccident(
        "Mateo García",
        9,
        time(15, 10),
        AccidentSeverity.LOST_TIME,
        "Car park, level 2",
        "The ladder slipped while he was replacing a camera, and he sprained his left wrist.",
        ["Linh Nguyen", "Jonas Silva"],
        [(AccidentStatus.INVESTIGATING, "The ladder is out of use until it has been inspected.")],
    ),
    DemoAccident(
        "Jonas Silva",
        38,
        time(9, 20),
        AccidentSeverity.MINOR,
        "North Gate, steps",
        "Slipped on the wet steps and bruised a knee. He finished the shift.",
        ["Emre Öztürk"],
        [(AccidentStatus.CLOSED, "Anti-slip strips are fitted.")],
    ),
    DemoAccident(
        "Felix Braun",
        150,
        time(19, 45),
        AccidentSeverity.SERIOUS,
        "South Gate, barrier",
        "A reversing van caught his foot. He was taken to hospital with a fracture.",
        ["Amara Diallo", "The van's driver"],
        [
            (AccidentStatus.INVESTIGATING, "Reported to the insurer. The camera footage is saved."),
            (AccidentStatus.CLOSED, "The walkway is now marked, and a mirror is installed."),
        ],
    ),
]


def _build_accident(demo: DemoAccident, now: datetime) -> Accident:
    date = get_local_date(now, TIME_ZONE) - timedelta(days=demo.days_ago)
    occurred_at = convert_to_utc(date, demo.local_time, TIME_ZONE)
    return Accident(
        **MAIN_COMPANY.build_author_fields(occurred_at + REPORT_DELAY),
        id=MAIN_COMPANY.derive_id("accident", demo.full_name),
        employee_id=PEOPLE_BY_NAME[demo.full_name].id,
        occurred_at=occurred_at,
        location=demo.location,
        description=demo.description,
        severity=demo.severity,
        witnesses=demo.witnesses,
    )


async def seed_accidents(session: AsyncSession, now: datetime) -> None:
    for demo in ACCIDENTS:
        for accident in await insert_missing(session, [_build_accident(demo, now)]):
            for day_count, (status, note) in enumerate(demo.updates, start=1):
                accident.status = status
                created_at = accident.created_at + timedelta(days=day_count)
                session.add(
                    AccidentUpdate(
                        **MAIN_COMPANY.build_author_fields(created_at),
                        id=derive_id(accident.id, "update", day_count),
                        accident_id=accident.id,
                        status=status,
                        note=note,
                    )
                )
