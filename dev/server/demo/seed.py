"""Seeds the demo companies. It runs at each start, so every step must be idempotent."""

from datetime import datetime

import shiftmark.models  # noqa: F401 (foreign keys resolve only when every model is registered)
from demo.accidents import seed_accidents
from demo.announcements import seed_announcements
from demo.assets import seed_assets
from demo.companies import seed_companies
from demo.current_shifts import seed_current_shifts
from demo.employment import seed_employment
from demo.history import seed_history
from demo.inspections import seed_inspections
from demo.patrols import seed_patrols
from demo.people import seed_people
from demo.points import seed_points
from demo.requests import seed_requests
from demo.shift_reviews import seed_shift_reviews
from demo.shifts import complete_past_shifts, seed_regular_shifts
from demo.tasks import seed_tasks
from shiftmark.database import create_database_engine, create_session_factory

STEPS = [
    seed_companies,
    seed_people,
    seed_points,
    seed_current_shifts,
    seed_regular_shifts,
    complete_past_shifts,
    seed_employment,
    seed_assets,
    seed_requests,
    seed_shift_reviews,
    seed_accidents,
    seed_patrols,
    seed_tasks,
    seed_inspections,
    seed_announcements,
    seed_history,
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
