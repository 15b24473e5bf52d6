"""Seeds the demo companies. It runs at each start, so every step must be idempotent."""

from datetime import datetime

import shiftmark.models  # noqa: F401 (foreign keys resolve only when every model is registered)
from demo.companies import seed_companies
from demo.current_shifts import seed_current_shifts
from demo.people import seed_people
from demo.points import seed_points
from demo.shifts import complete_past_shifts, seed_regular_shifts
from shiftmark.database import create_database_engine, create_session_factory

STEPS = [
    seed_companies,
    seed_people,
    seed_points,
    seed_current_shifts,
    seed_regular_shifts,
    complete_past_shifts,
]


async def seed_database(database_url: str, *, now: datetime) -> None:
    engine = create_database_engine(database_url, pool_size=1)
    try:
        async with create_session_factory(engine).begin() as session:
            for step in STEPS:
                await step(session, now)
                await session.flush()
    finally:
        await engine.dispose()
