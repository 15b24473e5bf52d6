from datetime import timedelta

import pytest

from shiftmark.patrols.jobs import extend_patrol_schedules, mark_missed_patrols
from tests.factories.notifications import list_notification_kinds, list_queued_emails
from tests.factories.patrols import build_instant, build_run, build_schedule, create_route, sync_run
from tests.factories.time import TODAY, parse_local


@pytest.fixture
async def route(manager):
    """Due from 09:00, which is now, to 09:30."""
    return await create_route(manager, schedule=build_schedule("09:00"))


@pytest.fixture
async def missed_patrol(manager, route, clock, run_job):
    clock.move_to(parse_local(f"{TODAY} 10:00"))
    await run_job(mark_missed_patrols)
    [patrol] = await manager.list_items("/scheduled-patrols", status="missed")
    return patrol


async def list_due_starts(user):
    home = await user.get_record("/home")
    return [patrol["startsAt"] for patrol in home["patrols"]["scheduledPatrols"]]


def start_run(guard, route, time):
    return sync_run(guard, build_run(route, startedAt=build_instant(time), endedAt=None, scans=[]))


async def test_guard_sees_the_due_patrol(employee, route):
    assert await list_due_starts(employee) == [build_instant("09:00")]


async def test_started_patrol_is_no_longer_due(manager, employee, route):
    await start_run(manager, route, "09:00")

    assert await list_due_starts(employee) == []


async def test_started_patrol_stays_started_when_the_schedule_is_edited(manager, route):
    await start_run(manager, route, "09:00")

    schedule = build_schedule("09:00", "14:00")
    await manager.update_record(f"/patrol-routes/{route['id']}", schedule=schedule)

    assert await list_due_starts(manager) == [build_instant("14:00")]


async def test_deleted_route_has_no_due_patrols(manager, route):
    await manager.delete(f"/patrol-routes/{route['id']}")

    assert await list_due_starts(manager) == []


async def test_open_window_is_not_missed(manager, route, clock, run_job):
    clock.shift(timedelta(minutes=29))

    await run_job(mark_missed_patrols)

    assert await manager.list_items("/scheduled-patrols", status="missed") == []


async def test_missed_patrol_notifies_managers_once(
    manager, employee, missed_patrol, run_job, session_factory
):
    await run_job(mark_missed_patrols)

    assert await list_notification_kinds(manager) == ["patrol_missed"]
    assert await list_notification_kinds(employee) == []
    [email] = await list_queued_emails(session_factory, manager)
    assert email.subject == "Missed patrol: Night perimeter"


async def test_run_that_syncs_late_clears_the_missed_patrol(manager, route, missed_patrol):
    run = await start_run(manager, route, "09:29")

    patrol = await manager.get_record(f"/scheduled-patrols/{missed_patrol['id']}")
    assert (patrol["status"], [item["id"] for item in patrol["runs"]]) == ("started", [run["id"]])
    assert await list_notification_kinds(manager) == []


@pytest.mark.parametrize("time", ["08:59", "09:30"])
async def test_run_outside_the_window_leaves_it_missed(manager, route, missed_patrol, time):
    await start_run(manager, route, time)

    assert (await manager.get_record("/home"))["patrols"]["missedCount"] == 1


async def test_removing_the_schedule_keeps_missed_patrols(manager, route, missed_patrol):
    await manager.update_record(f"/patrol-routes/{route['id']}", schedule=None)

    assert await manager.list_items("/scheduled-patrols", status="missed") == [missed_patrol]


async def test_windows_that_passed_during_an_outage_are_added(manager, route, clock, run_job):
    clock.shift(timedelta(days=15))

    await run_job(extend_patrol_schedules)

    patrols = await manager.list_items("/scheduled-patrols", status="pending")
    assert [patrol["startsAt"][:10] for patrol in patrols] == ["2027-03-15", "2027-03-08", TODAY]
