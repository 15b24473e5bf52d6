import asyncio

import pytest

from tests.factories.company import get_refusal
from tests.factories.records import post_record

pytestmark = pytest.mark.parametrize("noun", ["department", "title"])


@pytest.fixture
async def unit(manager, noun):
    return await manager.create_record(f"/{noun}s", name="Security")


@pytest.fixture
def path(noun, unit):
    return f"/{noun}s/{unit['id']}"


async def test_list_shows_the_new_name_and_the_staff_count(company, manager, noun, unit, path):
    await company.create_employee(**{f"{noun}Id": unit["id"]})

    await manager.update_record(path, name="Patrol")

    assert await manager.list_items(f"/{noun}s") == [
        {"id": unit["id"], "name": "Patrol", "employeeCount": 1}
    ]


async def test_name_is_unique_ignoring_case(manager, noun, unit):
    response = await post_record(manager, f"/{noun}s", name="SECURITY")

    assert get_refusal(response) == (409, f"duplicate_{noun}")


async def test_delete_is_refused_while_active_staff_use_it(company, manager, noun, unit, path):
    await company.create_employee(**{f"{noun}Id": unit["id"]})

    response = await manager.delete(path)

    assert get_refusal(response) == (409, "used_by_staff")
    assert response.json()["params"] == {"name": "Security", "count": 1}


async def test_exited_staff_keep_the_name_of_a_deleted_unit(company, manager, noun, unit, path):
    employee = await company.create_employee(**{f"{noun}Id": unit["id"]})
    await company.mark_exited(employee)

    await manager.delete(path)

    assert await manager.list_items(f"/{noun}s") == []
    assert (await manager.get_record(f"/employees/{employee.id}"))[f"{noun}Name"] == "Security"


async def test_delete_can_be_repeated(manager, path):
    await manager.delete(path)

    assert (await manager.delete(path)).status_code == 204


async def test_name_of_a_deleted_unit_is_free(manager, noun, path):
    await manager.delete(path)

    assert (await post_record(manager, f"/{noun}s", name="Security")).status_code == 201


async def test_simultaneous_delete_and_assignment_do_not_both_succeed(manager, noun, unit, path):
    responses = await asyncio.gather(
        manager.delete(path), post_record(manager, "/employees", **{f"{noun}Id": unit["id"]})
    )

    assert [response.status_code for response in responses] in ([204, 404], [409, 201])
