import pytest

from tests.factories.company import generate_id, get_json, get_refusal
from tests.factories.time import TODAY


async def post_asset(manager, employee, **fields):
    defaults = {
        "id": generate_id(),
        "employeeId": employee.id,
        "item": "Radio",
        "serial": "MTR-2041",
        "givenAt": "2027-02-01",
    }
    return await manager.post("/assets", json=defaults | fields)


async def list_item_names(user, **params):
    return [asset["item"] for asset in await user.list_items("/assets", **params)]


@pytest.fixture
async def asset(manager, employee):
    return get_json(await post_asset(manager, employee))


async def test_repeated_create_returns_the_first_result(manager, employee, asset):
    assert get_json(await post_asset(manager, employee, id=asset["id"], item="Torch")) == asset


async def test_employee_lists_only_their_own_assets(manager, employee, asset):
    await post_asset(manager, manager, item="Laptop")

    assert await list_item_names(employee) == ["Radio"]


@pytest.mark.parametrize("search", ["RÁDIO", "mtr-20", "maya radio"])
async def test_search_covers_the_item_the_serial_and_the_holder(manager, asset, search):
    await post_asset(manager, manager, item="Laptop", serial=None)

    assert await list_item_names(manager, search=search) == ["Radio"]


@pytest.mark.parametrize("text", ["%", "_", "\\", "'", "\\'", "%(id)s", "%s", "$1", ":id", "/"])
async def test_search_takes_special_characters_literally(manager, asset, text):
    await post_asset(manager, manager, item="Laptop", serial=f"L{text}7")

    assert await list_item_names(manager, search=text) == ["Laptop"]


@pytest.mark.parametrize(("search", "expected"), [("berg", ["Radio"]), ("demir", [])])
async def test_search_follows_the_holders_new_name(manager, employee, asset, search, expected):
    await post_asset(manager, manager, item="Laptop")

    await manager.update_record(f"/employees/{employee.id}", fullName="Maya Berg")

    assert await list_item_names(manager, search=search) == expected


async def test_returned_asset_moves_to_the_returned_list(manager, asset):
    await manager.update_record(f"/assets/{asset['id']}", returnedAt=TODAY)

    assert await list_item_names(manager, isReturned=False) == []
    assert await list_item_names(manager, isReturned=True) == ["Radio"]


async def test_return_before_the_handover_is_refused(manager, asset):
    response = await manager.patch(f"/assets/{asset['id']}", json={"returnedAt": "2027-01-31"})

    assert get_refusal(response) == (422, "returned_before_given")


async def test_cleared_serial_is_no_longer_found(manager, asset):
    await manager.update_record(f"/assets/{asset['id']}", serial=None)

    assert await list_item_names(manager, search="MTR") == []


async def test_exited_employee_gets_no_new_asset(company, manager, employee):
    await company.mark_exited(employee)

    assert get_refusal(await post_asset(manager, employee)) == (409, "employee_not_active")


async def test_delete_can_be_repeated(manager, asset):
    responses = [await manager.delete(f"/assets/{asset['id']}") for _ in range(2)]

    assert [response.status_code for response in responses] == [204, 204]
    assert await list_item_names(manager) == []


async def test_replayed_create_does_not_restore_a_deleted_asset(manager, employee, asset):
    await manager.delete(f"/assets/{asset['id']}")

    response = await post_asset(manager, employee, id=asset["id"])

    assert get_refusal(response) == (404, "not_found")
    assert await manager.list_items("/assets") == []
