from datetime import timedelta

from tests.factories.company import get_invalid_field
from tests.factories.inspections import create_plan, post_inspection
from tests.factories.notifications import list_notification_kinds
from tests.factories.time import NOW, TODAY


async def get_home_version(user):
    return (await user.get_record("/home"))["tasks"]["inspectionPlansVersion"]


async def test_employee_lists_own_and_unassigned_plans(manager, employee):
    await create_plan(manager, name="Own", assigneeId=employee.id)
    await create_plan(manager, name="Shared")
    await create_plan(manager, name="The manager's", assigneeId=manager.id)

    plans = await employee.list_items("/inspection-plans")

    assert [plan["name"] for plan in plans] == ["Own", "Shared"]


async def test_renaming_does_not_notify_the_assignee_again(manager, employee):
    plan = await create_plan(manager, assigneeId=employee.id)

    await manager.update_record(f"/inspection-plans/{plan['id']}", name="Renamed")

    assert await list_notification_kinds(employee) == ["inspection_assigned"]


async def test_plan_requires_an_item(manager):
    plan = await create_plan(manager)

    response = await manager.patch(f"/inspection-plans/{plan['id']}", json={"items": []})

    assert get_invalid_field(response) == "items"


async def test_archived_plan_leaves_the_list(manager):
    plan = await create_plan(manager)

    await manager.delete(f"/inspection-plans/{plan['id']}")

    assert await manager.list_items("/inspection-plans") == []


async def test_every_change_increases_the_version(manager, employee):
    versions = [await get_home_version(employee)]
    path = f"/inspection-plans/{(await create_plan(manager))['id']}"
    versions.append(await get_home_version(employee))
    await manager.update_record(path, name="Renamed")
    versions.append(await get_home_version(employee))
    await manager.delete(path)
    versions.append((await employee.get_record("/inspection-plans"))["version"])

    assert versions == [0, 1, 2, 3]


async def test_inspection_fulfills_the_due_date(manager, employee):
    plan = await create_plan(manager, dueDate=TODAY)

    await post_inspection(employee, planId=plan["id"])

    assert (await manager.get_record(f"/inspection-plans/{plan['id']}"))["isInspected"] is True


async def test_run_queued_before_a_new_due_date_does_not_fulfill_it(manager, employee, clock):
    plan = await create_plan(manager, dueDate=TODAY)
    path = f"/inspection-plans/{plan['id']}"
    clock.shift(timedelta(hours=1))
    await manager.update_record(path, dueDate="2027-03-08")

    await post_inspection(employee, planId=plan["id"], completedAt=NOW.isoformat())

    assert (await manager.get_record(path))["isInspected"] is False
