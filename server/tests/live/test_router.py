import asyncio
import json
from uuid import UUID, uuid4

import pytest
from sqlalchemy import select, text

from shiftmark.auth.models import AuthSession
from shiftmark.live import router
from shiftmark.live.schemas import Collection
from shiftmark.live.service import publish_change
from shiftmark.notifications.models import NotificationKind
from shiftmark.notifications.sending import send_notification
from tests.factories.polling import TIMEOUT_SECONDS, wait_until
from tests.factories.records import post_record
from tests.factories.shifts import post_punch
from tests.factories.time import NOW

POLICY_VIOLATION = 1008
# Notifications arrive in commit order, so this one marks the end of the earlier ones.
SENTINEL = Collection.TITLES
LISTENER_FILTER = (
    "FROM pg_stat_activity WHERE datname = current_database() "
    "AND query LIKE 'LISTEN%' AND state = 'idle'"
)


async def receive_collections(websocket):
    return json.loads(await asyncio.wait_for(websocket.recv(), TIMEOUT_SECONDS))["collections"]


async def wait_for_close_code(websocket):
    await asyncio.wait_for(websocket.wait_closed(), TIMEOUT_SECONDS)
    return websocket.close_code


async def publish_test_change(company, collection=Collection.SHIFTS, **audience):
    async with company.app.state.session_factory.begin() as session:
        await publish_change(session, collection, company_id=UUID(company.id), **audience)


async def collect_changes(company, user, websocket):
    """Returns every collection announced to the user's `websocket` since the previous call."""
    await publish_test_change(company, SENTINEL, employee_ids=[UUID(user.id)], to_managers=False)
    collections = set()
    while SENTINEL not in collections:
        collections.update(await receive_collections(websocket))
    return collections - {SENTINEL}


@pytest.fixture
async def subscribe(open_socket, session_factory):
    async def is_listening():
        async with session_factory() as session:
            return await session.scalar(text(f"SELECT count(*) {LISTENER_FILTER}"))

    async def open_authenticated_socket(company, user):
        websocket = await open_socket()
        await websocket.send(json.dumps({"token": user.token}))
        assert await receive_collections(websocket) == []
        await collect_changes(company, user, websocket)
        return websocket

    await wait_until(is_listening)
    return open_authenticated_socket


@pytest.mark.parametrize("message", ['{"token": "invalid"}', "{}", "not JSON", b"binary"])
async def test_first_message_without_a_valid_token_closes_the_socket(open_socket, message):
    websocket = await open_socket()

    await websocket.send(message)

    assert await wait_for_close_code(websocket) == POLICY_VIOLATION


async def test_silent_client_is_disconnected(open_socket, monkeypatch):
    monkeypatch.setattr(router, "AUTHENTICATION_TIMEOUT_SECONDS", 0)

    assert await wait_for_close_code(await open_socket()) == POLICY_VIOLATION


async def test_idle_socket_gets_heartbeats(company, employee, subscribe, monkeypatch):
    monkeypatch.setattr(router, "HEARTBEAT_SECONDS", 0.01)

    assert await receive_collections(await subscribe(company, employee)) == []


async def test_punch_reaches_the_managers_and_its_employee_only(
    company, manager, employee, shift, subscribe
):
    users = [manager, employee, await company.create_employee()]
    websockets = {user: await subscribe(company, user) for user in users}

    await post_punch(employee, shift, "in")

    changes = [await collect_changes(company, user, websockets[user]) for user in users]
    assert changes == [{"shifts"}, {"shifts"}, set()]


async def test_reassignment_reaches_the_previous_employee(
    company, manager, employee, shift, subscribe
):
    websocket = await subscribe(company, employee)

    await manager.update_record(f"/shifts/{shift['id']}", employeeId=manager.id)

    assert await collect_changes(company, employee, websocket) == {"notifications", "shifts"}


async def test_change_does_not_reach_another_company(company, other_company, subscribe):
    websocket = await subscribe(other_company, other_company.manager)

    await publish_test_change(company, to_everyone=True)

    assert await collect_changes(other_company, other_company.manager, websocket) == set()


async def test_refused_write_announces_nothing(company, manager, subscribe):
    websocket = await subscribe(company, manager)

    await post_record(manager, "/employees", email=manager.email)

    assert await collect_changes(company, manager, websocket) == set()


async def test_audience_may_exceed_one_notification(company, employee, subscribe):
    websocket = await subscribe(company, employee)

    await publish_test_change(
        company, employee_ids=[UUID(employee.id), *(uuid4() for _ in range(500))]
    )

    assert await collect_changes(company, employee, websocket) == {"shifts"}


async def test_demoted_manager_leaves_the_audience(company, manager, subscribe):
    second_manager = await company.create_employee(role="manager")
    websocket = await subscribe(company, second_manager)
    await manager.update_record(f"/employees/{second_manager.id}", role="employee")
    await collect_changes(company, second_manager, websocket)

    await publish_test_change(company)

    assert await collect_changes(company, second_manager, websocket) == set()


async def test_sign_out_closes_the_socket(company, employee, subscribe):
    websocket = await subscribe(company, employee)

    await employee.post("/auth/sign-out")

    assert await wait_for_close_code(websocket) == POLICY_VIOLATION


async def test_exit_closes_the_socket(company, employee, subscribe):
    websocket = await subscribe(company, employee)

    await company.mark_exited(employee)

    assert await wait_for_close_code(websocket) == POLICY_VIOLATION


async def test_sign_out_during_the_first_authentication_closes_the_socket(
    employee, open_socket, monkeypatch
):
    authenticate_token = router.authenticate_token

    async def authenticate_then_sign_out(*args, **kwargs):
        actor = await authenticate_token(*args, **kwargs)
        await employee.post("/auth/sign-out")
        # A second round trip lets the hub dispatch the sign-out before the subscription opens.
        await employee.get("/health/ready")
        return actor

    monkeypatch.setattr(router, "authenticate_token", authenticate_then_sign_out)
    websocket = await open_socket()

    await websocket.send(json.dumps({"token": employee.token}))

    assert await wait_for_close_code(websocket) == POLICY_VIOLATION


async def test_updates_resume_after_the_listen_connection_drops(
    company, manager, subscribe, session_factory
):
    websocket = await subscribe(company, manager)

    async with session_factory() as session:
        await session.execute(text(f"SELECT pg_terminate_backend(pid) {LISTENER_FILTER}"))

    assert await receive_collections(websocket) == sorted(Collection)
    await publish_test_change(company)
    assert await receive_collections(websocket) == ["shifts"]


async def list_push_tokens(session_factory):
    async with session_factory() as session:
        return [token for token in await session.scalars(select(AuthSession.push_token)) if token]


@pytest.fixture
async def registered_socket(subscribe, company, employee, session_factory):
    websocket = await subscribe(company, employee)
    await websocket.send(json.dumps({"pushToken": "phone-1"}))
    await wait_until(lambda: list_push_tokens(session_factory))
    return websocket


async def test_registered_socket_receives_a_new_notification(
    registered_socket, company, employee, session_factory
):
    async with session_factory.begin() as session:
        await send_notification(
            session,
            NotificationKind.TASK_ASSIGNED,
            company_id=UUID(company.id),
            recipient_ids=[UUID(employee.id)],
            now=NOW,
            params={"title": "Check fire doors"},
        )

    message = json.loads(await asyncio.wait_for(registered_socket.recv(), TIMEOUT_SECONDS))

    assert message["notification"]["params"] == {"title": "Check fire doors"}


async def test_sign_out_removes_the_push_token(registered_socket, employee, session_factory):
    await employee.post("/auth/sign-out")

    assert await list_push_tokens(session_factory) == []
