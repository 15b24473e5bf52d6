import pytest

from tests.factories.company import get_invalid_field, get_json, get_refusal
from tests.factories.inspections import post_inspection
from tests.factories.notifications import list_notification_kinds
from tests.factories.tasks import post_completion, post_task
from tests.factories.time import TODAY, parse_local


@pytest.fixture
async def task(manager, employee):
    return get_json(await post_task(manager, employee))


@pytest.fixture
async def inspection(employee):
    return get_json(await post_inspection(employee))


async def list_titles(user, **params):
    return [task["title"] for task in await user.list_items("/tasks", **params)]


async def test_due_time_is_company_time(task):
    assert task["dueAt"] == f"{TODAY}T16:00:00+01:00"


async def test_repeated_create_notifies_the_assignee_once(manager, employee, task):
    await post_task(manager, employee, id=task["id"])

    assert await list_notification_kinds(employee) == ["task_assigned"]


async def test_latitude_requires_a_longitude(manager, employee):
    assert get_invalid_field(await post_task(manager, employee, lat=52.5)) == "lat"


async def test_employee_lists_only_own_tasks_by_due_date(manager, employee, task):
    await post_task(manager, employee, title="Earlier", dueTime="08:00")
    await post_task(manager, manager, title="The manager's")

    assert await list_titles(employee) == ["Earlier", task["title"]]


async def test_list_filters_by_assignee_and_status(manager, employee, task):
    await post_completion(employee, task)
    await post_task(manager, employee, title="Open")
    await post_task(manager, manager, title="The manager's")

    assert await list_titles(manager, assigneeId=employee.id, status="open") == ["Open"]


async def test_repeated_completion_keeps_the_first_capture_time(employee, task):
    await post_completion(employee, task, parse_local(f"{TODAY} 08:30"))

    repeated = get_json(await post_completion(employee, task))

    assert (repeated["status"], repeated["completedAt"]) == ("done", f"{TODAY}T08:30:00+01:00")


async def test_reopening_undoes_the_completion(employee, task):
    await post_completion(employee, task)

    assert get_json(await employee.post(f"/tasks/{task['id']}/reopen")) == task


async def test_new_due_date_keeps_the_time_across_daylight_saving(manager, task):
    updated = await manager.update_record(f"/tasks/{task['id']}", dueDate="2027-04-01")

    assert updated["dueAt"] == "2027-04-01T16:00:00+02:00"


async def test_null_clears_the_location(manager, employee):
    task = get_json(await post_task(manager, employee, locationName="Gate", lat=52.5, lng=13.4))
    no_location = {"locationName": None, "lat": None, "lng": None}

    assert await manager.update_record(f"/tasks/{task['id']}", **no_location) == task | no_location


async def test_reassignment_notifies_the_new_assignee(company, manager, task):
    colleague = await company.create_employee()

    await manager.update_record(f"/tasks/{task['id']}", assigneeId=colleague.id)

    assert await list_notification_kinds(colleague) == ["task_assigned"]


async def test_deletion_can_be_repeated(manager, task):
    statuses = [(await manager.delete(f"/tasks/{task['id']}")).status_code for _ in range(2)]

    assert (statuses, await list_titles(manager)) == ([204, 204], [])


async def test_home_carries_only_own_open_tasks(manager, employee, task):
    own_task = get_json(await post_task(manager, manager))
    await post_completion(manager, get_json(await post_task(manager, manager)))

    assert (await manager.get_record("/home"))["tasks"]["openTasks"]["items"] == [own_task]


async def test_failed_item_refers_to_its_task(manager, employee, inspection):
    item_id = inspection["items"][1]["id"]

    task = get_json(await post_task(manager, employee, inspectionItemId=item_id))

    items = (await manager.get_record(f"/inspections/{inspection['id']}"))["items"]
    assert [item["taskId"] for item in items] == [None, task["id"]]


async def test_failed_item_gets_only_one_task(manager, employee, inspection):
    item_id = inspection["items"][1]["id"]
    await post_task(manager, employee, inspectionItemId=item_id)

    response = await post_task(manager, employee, inspectionItemId=item_id)

    assert get_refusal(response) == (409, "item_has_task")


async def test_replayed_create_does_not_restore_a_deleted_task(manager, employee, task):
    await manager.delete(f"/tasks/{task['id']}")

    response = await post_task(manager, employee, id=task["id"])

    assert get_refusal(response) == (404, "not_found")
    assert await manager.list_items("/tasks") == []
