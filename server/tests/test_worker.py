import asyncio
import os
import sys
from datetime import UTC, datetime

import pytest
from kombu import Connection
from sqlalchemy import func, select, text

from shiftmark.auth.models import SignInCode
from shiftmark.database import build_database_url
from shiftmark.jobs import delete_consumed_broker_messages
from tests.factories.polling import wait_until
from tooling.databases import SERVER_DIRECTORY


@pytest.fixture
def start_celery(settings):
    environment = os.environ | {
        "DATABASE_URL": settings.database_url,
        "JWT_SECRET": settings.jwt_secret.get_secret_value(),
        "SMTP_HOST": settings.smtp_host,
        "SMTP_PORT": str(settings.smtp_port),
        "SMTP_SENDER": settings.smtp_sender,
    }
    environment.pop("CELERY_BROKER_URL", None)

    async def start_process(directory, *arguments):
        # Another working directory keeps a developer's .env file out of the settings.
        return await asyncio.create_subprocess_exec(
            *(sys.executable, "-m", "celery", "--app", "shiftmark.worker", *arguments),
            cwd=directory,
            env=environment | {"PYTHONPATH": str(SERVER_DIRECTORY)},
        )

    return start_process


async def test_worker_runs_a_job_from_the_postgresql_broker(
    start_celery, session_factory, tmp_path
):
    async def is_code_deleted():
        async with session_factory() as session:
            return await session.scalar(select(func.count(SignInCode.id))) == 0

    created_at = datetime(2000, 1, 1, tzinfo=UTC)
    async with session_factory.begin() as session:
        session.add(SignInCode(email="", client_address="", code_hash="", created_at=created_at))
    caller = await start_celery(
        tmp_path, "call", "run_job", '--args=["delete_expired_credentials"]'
    )
    assert await caller.wait() == 0

    worker = await start_celery(tmp_path, "worker", "--pool=solo")
    try:
        await wait_until(is_code_deleted)
    finally:
        worker.terminate()
        exit_code = await worker.wait()

    assert exit_code == 0


async def test_broker_cleanup_keeps_only_unconsumed_messages(settings, run_job, session_factory):
    url = build_database_url(settings.database_url, "sqla+postgresql+psycopg")
    with Connection(url.render_as_string(hide_password=False)) as broker:
        queue = broker.SimpleQueue("cleanup")
        queue.put("consumed")
        queue.put("pending")
        queue.get_nowait().ack()

    await run_job(delete_consumed_broker_messages)

    async with session_factory() as session:
        assert (await session.scalars(text("SELECT visible FROM kombu_message"))).all() == [True]


async def test_broker_cleanup_does_nothing_without_the_table(session_factory):
    async with session_factory() as session:
        await session.execute(text("DROP TABLE IF EXISTS kombu_message"))

        assert await delete_consumed_broker_messages(session, now=datetime.now(UTC)) is None
