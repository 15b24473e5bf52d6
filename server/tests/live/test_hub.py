from uuid import uuid4
from zoneinfo import ZoneInfo

import pytest

from shiftmark.auth.actor import Actor
from shiftmark.employees.models import Role
from shiftmark.live import hub
from shiftmark.live.schemas import Collection
from shiftmark.live.service import Change

EMPLOYEE = Actor(
    auth_session_id=uuid4(),
    employee_id=uuid4(),
    company_id=uuid4(),
    role=Role.EMPLOYEE,
    full_name="Maya Demir",
    department_id=None,
    title_id=None,
    time_zone=ZoneInfo("Europe/Berlin"),
)
OWN_CHANGE = Change(
    company_id=EMPLOYEE.company_id,
    collection=Collection.SHIFTS,
    employee_ids=[EMPLOYEE.employee_id],
    to_managers=True,
    to_everyone=False,
)


async def subscribe_after_change(change):
    """Returns the collections that the new subscription starts with."""
    live_hub = hub.LiveHub()
    live_hub.dispatch_change(change)
    with live_hub.open_subscription(EMPLOYEE) as subscription:
        return await subscription.wait_for_changes(timeout_seconds=0)


async def test_new_subscription_gets_a_recent_change():
    assert await subscribe_after_change(OWN_CHANGE) == [Collection.SHIFTS]


async def test_change_before_the_window_is_not_replayed(monkeypatch):
    monkeypatch.setattr(hub, "REPLAY_WINDOW_SECONDS", 0)

    assert await subscribe_after_change(OWN_CHANGE) == []


@pytest.mark.parametrize(
    "audience", [{"employee_ids": [uuid4()]}, {"company_id": uuid4(), "to_everyone": True}]
)
async def test_change_for_others_is_not_replayed(audience):
    assert await subscribe_after_change(OWN_CHANGE.model_copy(update=audience)) == []
