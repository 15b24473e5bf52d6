"""The background process: `celery --app shiftmark.worker worker --beat`."""

import asyncio
from datetime import UTC, datetime

from celery import Celery

import shiftmark.models  # noqa: F401 (foreign keys resolve only when every model is registered)
from shiftmark.config import Settings
from shiftmark.database import build_database_url, create_database_engine, create_session_factory
from shiftmark.job import Job
from shiftmark.jobs import JOB_INTERVALS

JOBS_BY_NAME = {job.__name__: job for job in JOB_INTERVALS}

settings = Settings()
database_broker_url = build_database_url(settings.database_url, "sqla+postgresql+psycopg")

app = Celery(
    "shiftmark",
    broker=settings.celery_broker_url or database_broker_url.render_as_string(hide_password=False),
)
app.conf.task_ignore_result = True
app.conf.beat_schedule = {
    job.__name__: {
        "task": "run_job",
        "args": [job.__name__],
        "schedule": interval,
        # After an outage, a backlog of one job is no better than its next run.
        "options": {"expires": interval.total_seconds()},
    }
    for job, interval in JOB_INTERVALS.items()
}


async def run_in_transaction(job: Job) -> None:
    engine = create_database_engine(settings.database_url, pool_size=1)
    try:
        async with create_session_factory(engine)() as session:
            await job(session, now=datetime.now(UTC))
            await session.commit()
    finally:
        await engine.dispose()


@app.task(name="run_job")
def run_job(job_name: str) -> None:
    asyncio.run(run_in_transaction(JOBS_BY_NAME[job_name]))
