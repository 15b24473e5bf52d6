"""Each test starts with an empty database and the clock frozen at `NOW`."""

import email
import email.policy
from datetime import UTC, datetime

import httpx
import hypothesis
import pytest
import time_machine
from aiosmtpd.controller import Controller
from sqlalchemy import text

from shiftmark.config import Settings
from shiftmark.main import create_app
from shiftmark.models import metadata
from tests.factories.company import CompanyFactory
from tests.factories.shifts import create_shift
from tests.factories.time import NOW
from tooling.databases import create_temporary_database
from tooling.ports import find_free_port

hypothesis.settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis.settings.load_profile("seeded")


class FakeSmtpHandler:
    def __init__(self):
        self.messages = []
        self.is_available = True

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        if not self.is_available:
            return "451 Unavailable"
        self.messages.append(
            email.message_from_bytes(envelope.content, policy=email.policy.default)
        )
        return "250 OK"


@pytest.fixture(scope="session")
def smtp_controller():
    controller = Controller(
        FakeSmtpHandler(), hostname="127.0.0.1", port=find_free_port(), ready_timeout=30
    )
    controller.start()
    yield controller
    controller.stop()


@pytest.fixture
def mailbox(smtp_controller):
    smtp_controller.handler.messages.clear()
    yield smtp_controller.handler
    smtp_controller.handler.is_available = True


@pytest.fixture(scope="session")
def settings(smtp_controller):
    with create_temporary_database("test") as database_url:
        yield Settings(
            _env_file=None,
            database_url=database_url,
            jwt_secret="test-secret-of-at-least-32-characters",
            smtp_host=smtp_controller.hostname,
            smtp_port=smtp_controller.port,
            smtp_security="none",
            smtp_sender="Shiftmark <no-reply@example.com>",
        )


@pytest.fixture(scope="session")
async def app(settings):
    app = create_app(settings)
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
async def session_factory(app):
    yield app.state.session_factory
    # Foreign keys are checked at the end of a statement, so one statement needs no table order.
    deletes = ", ".join(f"delete_{name} AS (DELETE FROM {name})" for name in metadata.tables)
    async with app.state.session_factory.begin() as session:
        await session.execute(text(f"WITH {deletes} SELECT"))


@pytest.fixture
def clock():
    with time_machine.travel(NOW, tick=False) as traveller:
        yield traveller


@pytest.fixture
def client(app, session_factory, clock):
    """An anonymous client."""
    return httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url="http://test")


@pytest.fixture
async def company(app, session_factory, clock):
    return await CompanyFactory.create_company(app)


@pytest.fixture
async def other_company(app, session_factory, clock):
    return await CompanyFactory.create_company(app, name="Other Company")


@pytest.fixture
def manager(company):
    return company.manager


@pytest.fixture
async def employee(company):
    return await company.create_employee(fullName="Maya Demir")


@pytest.fixture
async def shift(manager, employee):
    """The employee's shift today, 09:00 to 17:00, at a QR point."""
    return await create_shift(manager, employee)


@pytest.fixture
def run_job(session_factory, clock):
    async def run_in_transaction(job):
        async with session_factory() as session:
            await job(session, now=datetime.now(UTC))
            await session.commit()

    return run_in_transaction
