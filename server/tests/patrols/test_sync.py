import asyncio
from datetime import timedelta

import pytest

from shiftmark.patrols.jobs import close_abandoned_patrol_runs
from tests.factories.company import get_refusal
from tests.factories.patrols import CHECKPOINTS, build_instant, build_run, build_scans, sync_run

SKIP = {"checkpointIndex": 2, "at": build_instant("08:02"), "reason": "Door locked"}


def list_visit_times(run):
    return [checkpoint["visitedAt"] for checkpoint in run["checkpoints"]]


def build_track(count):
    return [
        {"at": build_instant(f"08:0{index}"), "lat": index, "lng": 13} for index in range(count)
    ]


async def test_run_with_every_scan_is_complete(employee, route):
    run = await sync_run(employee, build_run(route))

    assert (run["status"], run["employeeName"]) == ("complete", "Maya Demir")
    assert list_visit_times(run) == [scan["at"] for scan in build_scans(3)]


async def test_skipped_checkpoint_makes_the_run_incomplete(employee, route):
    run = await sync_run(employee, build_run(route, scans=build_scans(2), skips=[SKIP]))

    assert (run["status"], run["scannedCount"]) == ("incomplete", 2)
    assert run["checkpoints"][2]["skipReason"] == "Door locked"


async def test_later_scan_replaces_a_skip(employee, route):
    body = build_run(route)
    await sync_run(employee, body | {"endedAt": None, "scans": [], "skips": [SKIP]})

    assert (await sync_run(employee, body))["status"] == "complete"


async def test_older_copy_changes_nothing(employee, route):
    body = build_run(route, track=build_track(3))
    expected = await sync_run(employee, body)

    older = body | {"endedAt": None, "scans": build_scans(1), "track": build_track(1)}

    assert await sync_run(employee, older) == expected


async def test_concurrent_copies_make_one_complete_run(manager, employee, route):
    body = build_run(route)
    copies = [body | {"scans": [scan]} for scan in body["scans"]]

    await asyncio.gather(*(sync_run(employee, copy) for copy in copies))

    assert [run["status"] for run in await manager.list_items("/patrol-runs")] == ["complete"]


async def test_run_keeps_its_version_of_an_edited_and_deleted_route(manager, employee, route):
    replaced = [CHECKPOINTS[0] | {"nfcTagId": "04FFFFFF"}]
    await manager.update_record(f"/patrol-routes/{route['id']}", checkpoints=replaced)
    await manager.delete(f"/patrol-routes/{route['id']}")

    run = await sync_run(employee, build_run(route))

    assert (run["status"], run["checkpointCount"]) == ("complete", 3)


@pytest.mark.parametrize(
    ("fields", "expected_refusal"),
    [
        ({"scans": [build_scans(1)[0] | {"tagId": "04FFFFFF"}]}, (422, "unknown_checkpoint")),
        ({"skips": [SKIP | {"checkpointIndex": 3}]}, (422, "unknown_checkpoint")),
        ({"endedAt": build_instant("09:06")}, (422, "patrol_time_in_future")),
        ({"routeVersion": 2}, (404, "not_found")),
        ({"track": build_track(1) * 10_001}, (422, "validation_failed")),
    ],
)
async def test_invalid_run_is_refused(manager, route, fields, expected_refusal):
    response = await manager.post("/sync/patrols", json=build_run(route, **fields))

    assert get_refusal(response) == expected_refusal
    assert await manager.list_items("/patrol-runs") == []


async def test_employee_sees_only_their_own_runs(manager, employee, route):
    run = await sync_run(manager, build_run(route))

    assert await employee.list_items("/patrol-runs") == []
    assert get_refusal(await employee.get(f"/patrol-runs/{run['id']}")) == (403, "forbidden")


async def test_date_filter_uses_company_time(manager, route):
    run = await sync_run(manager, build_run(route, startedAt=build_instant("00:10")))
    await sync_run(manager, build_run(route, startedAt=build_instant("23:50", "2027-02-28")))

    runs = await manager.list_items("/patrol-runs", fromDate="2027-03-01", toDate="2027-03-01")

    assert [item["id"] for item in runs] == [run["id"]]


async def test_abandoned_run_is_incomplete_until_its_last_copy_arrives(
    manager, route, clock, run_job
):
    body = build_run(route)
    await sync_run(manager, body | {"endedAt": None, "scans": build_scans(1)})
    clock.shift(timedelta(hours=13))

    await run_job(close_abandoned_patrol_runs)

    assert (await manager.get_record("/home"))["patrols"]["incompleteCount"] == 1
    assert (await sync_run(manager, body))["status"] == "complete"
