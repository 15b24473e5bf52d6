import asyncio

import pytest

from tests.factories.company import generate_id, get_invalid_field, get_json, get_refusal
from tests.factories.files import build_photo, post_file
from tests.factories.inspections import FAILED_ITEM, PASSED_ITEM, create_plan, post_inspection
from tests.factories.time import TODAY


@pytest.fixture
async def photo(employee):
    return get_json(await post_file(employee, "photo", build_photo()))


async def test_inspection_without_a_plan_is_quick(employee):
    inspection = get_json(await post_inspection(employee))

    assert (inspection["quick"], inspection["employeeName"]) == (True, "Maya Demir")


async def test_concurrent_copies_store_one_complete_record(manager, employee, photo):
    fields = {"id": generate_id(), "items": [PASSED_ITEM, FAILED_ITEM | {"photoId": photo["id"]}]}

    responses = await asyncio.gather(*(post_inspection(employee, **fields) for _ in range(3)))

    first, *copies = [get_json(response) for response in responses]
    assert copies == [first, first]
    assert [item["photoUrl"] for item in first["items"]] == [None, photo["fileUrl"]]
    assert len(await manager.list_items("/inspections")) == 1


async def test_queued_run_keeps_its_items_after_the_plan_is_edited(manager, employee):
    plan = await create_plan(manager, assigneeId=employee.id)
    changes = {"name": "Renamed", "items": ["Other"], "assigneeId": manager.id}
    await manager.update_record(f"/inspection-plans/{plan['id']}", **changes)

    inspection = get_json(await post_inspection(employee, planId=plan["id"]))

    assert inspection["title"] == plan["name"]
    assert [item["label"] for item in inspection["items"]] == plan["items"]


async def test_queued_run_of_an_archived_plan_is_accepted(manager, employee):
    plan = await create_plan(manager)
    await manager.delete(f"/inspection-plans/{plan['id']}")

    inspection = get_json(await post_inspection(employee, planId=plan["id"]))

    assert (inspection["planId"], inspection["quick"]) == (plan["id"], False)


async def test_completion_in_the_future_takes_the_server_time(employee):
    inspection = get_json(await post_inspection(employee, completedAt="2030-01-01T00:00:00Z"))

    assert inspection["completedAt"] == f"{TODAY}T09:00:00+01:00"


async def test_more_than_500_items_are_refused(employee):
    assert get_invalid_field(await post_inspection(employee, items=[PASSED_ITEM] * 501)) == "items"


async def test_manager_downloads_an_attached_photo(manager, employee, photo):
    await post_inspection(employee, items=[FAILED_ITEM | {"photoId": photo["id"]}])

    assert (await manager.get(photo["fileUrl"])).status_code == 200


async def test_photo_of_another_uploader_stores_nothing(manager, photo):
    response = await post_inspection(manager, items=[FAILED_ITEM | {"photoId": photo["id"]}])

    assert get_refusal(response) == (404, "not_found")
    assert await manager.list_items("/inspections") == []


async def test_older_failure_precedes_a_newer_pass_across_pages(manager, employee):
    await post_inspection(employee, title="Failed", completedAt="2027-02-01T09:00:00Z")
    await post_inspection(employee, title="Passed", items=[PASSED_ITEM])
    params = {"failuresFirst": True, "limit": 1}

    first_page = await manager.get_record("/inspections", **params)
    rest = await manager.list_items("/inspections", cursor=first_page["nextCursor"], **params)

    assert [item["title"] for item in first_page["items"] + rest] == ["Failed", "Passed"]


async def test_run_of_a_colleagues_plan_leaves_it_due(company, manager, employee):
    plan = await create_plan(manager, assigneeId=employee.id)

    get_json(await post_inspection(await company.create_employee(), planId=plan["id"]))

    assert (await employee.get_record(f"/inspection-plans/{plan['id']}"))["isInspected"] is False
