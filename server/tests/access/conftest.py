"""Two sample companies are built once, in a database of their own. Every change is rolled back."""

from contextlib import asynccontextmanager

import httpx
import pytest
import time_machine
from sqlalchemy.ext.asyncio import async_sessionmaker

from shiftmark.main import create_app
from tests.access.callers import Caller
from tests.access.sample_company import create_sample_company
from tests.factories.auth import NEW_EMAIL, request_code
from tests.factories.time import NOW
from tooling.databases import create_temporary_database


@pytest.fixture(scope="session")
async def sample_app(settings):
    with create_temporary_database("access") as database_url:
        app = create_app(settings.model_copy(update={"database_url": database_url}))
        async with app.router.lifespan_context(app):
            yield app


@pytest.fixture(scope="session")
async def foreign_company(sample_app):
    with time_machine.travel(NOW, tick=False):
        return await create_sample_company(sample_app, iban="GB82WEST12345698765432")


@pytest.fixture(scope="session")
async def sample_company(sample_app, foreign_company, smtp_controller):
    anonymous = httpx.AsyncClient(transport=httpx.ASGITransport(sample_app), base_url="http://test")
    with time_machine.travel(NOW, tick=False):
        company = await create_sample_company(sample_app, iban="DE89370400440532013000")
        company.values["code"] = await request_code(anonymous, smtp_controller.handler, NEW_EMAIL)
    company.clients[Caller.ANONYMOUS] = anonymous
    company.clients[Caller.FOREIGN_MANAGER] = foreign_company.factory.manager
    return company


@pytest.fixture
def isolate_changes(sample_app, sample_company, clock):
    """Returns a context in which requests share one transaction, which is then rolled back."""
    session_factory = sample_app.state.session_factory

    @asynccontextmanager
    async def open_transaction():
        async with session_factory.kw["bind"].connect() as connection:
            await connection.begin()
            sample_app.state.session_factory = async_sessionmaker(
                connection, expire_on_commit=False, join_transaction_mode="create_savepoint"
            )
            try:
                yield connection
            finally:
                sample_app.state.session_factory = session_factory

    return open_transaction


@pytest.fixture
def send_isolated(sample_company, isolate_changes):
    """Sends a request, by default as the case's first allowed caller, and undoes its changes."""

    async def send_request(case, request, caller=None):
        async with isolate_changes():
            client = sample_company.clients[caller or case.allowed_callers[0]]
            return await case.send_request(client, request)

    return send_request
