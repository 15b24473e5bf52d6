from datetime import timedelta

import pytest
from sqlalchemy import func, select

from shiftmark.auth.jobs import delete_expired_credentials
from shiftmark.auth.models import AuthSession, SignInCode
from tests.factories.auth import request_code


@pytest.mark.parametrize(
    ("model", "age", "expected_count"),
    [
        (SignInCode, timedelta(hours=24), 1),
        (SignInCode, timedelta(hours=24, seconds=1), 0),
        (AuthSession, timedelta(days=89), 1),
        (AuthSession, timedelta(days=91), 0),
    ],
)
async def test_only_expired_credentials_are_deleted(
    client, mailbox, manager, clock, run_job, session_factory, model, age, expected_count
):
    await request_code(client, mailbox, manager.email)
    clock.shift(age)

    await run_job(delete_expired_credentials)

    async with session_factory() as session:
        assert await session.scalar(select(func.count(model.id))) == expected_count
