import pytest


async def list_names(user, **params):
    return [item["fullName"] for item in await user.list_items("/employees", **params)]


@pytest.mark.parametrize(
    ("search", "expected"),
    [
        ("sukru", ["Şükrü Çelik"]),
        ("ÇELİK", ["Şükrü Çelik"]),
        ("celik şük", ["Şükrü Çelik"]),
        ("dániel", ["Daniel Okafor"]),
        ("%", []),
        ("_", []),
    ],
)
async def test_search_ignores_accents_case_and_wildcards(company, manager, search, expected):
    await company.create_employee(fullName="Şükrü Çelik")

    assert await list_names(manager, search=search) == expected


async def test_search_finds_a_changed_name(manager, employee):
    await manager.update_record(f"/employees/{employee.id}", fullName="Maya Öztürk")

    assert await list_names(manager, search="ozturk") == ["Maya Öztürk"]


async def test_order_ignores_accents_and_case(company, manager):
    for name in ["Zoe Adams", "Émile Roux", "anna Berg"]:
        await company.create_employee(fullName=name)

    assert await list_names(manager) == ["anna Berg", "Daniel Okafor", "Émile Roux", "Zoe Adams"]


async def test_list_filters_by_department(company, manager):
    department = await manager.create_record("/departments", name="Security")
    await company.create_employee(fullName="Anna Berg", departmentId=department["id"])

    assert await list_names(manager, departmentId=department["id"]) == ["Anna Berg"]


async def test_list_filters_by_status(company, manager, employee):
    await company.mark_exited(employee)

    assert await list_names(manager, status="exited") == ["Maya Demir"]


async def test_employee_sees_only_names_and_titles_of_active_colleagues(
    company, manager, employee, other_company
):
    await company.mark_exited(await company.create_employee())

    assert await employee.list_items("/colleagues") == [
        {"id": manager.id, "fullName": "Daniel Okafor", "titleName": None},
        {"id": employee.id, "fullName": "Maya Demir", "titleName": None},
    ]


async def test_employee_reads_their_own_record(employee):
    assert (await employee.get_record(f"/employees/{employee.id}"))["email"] == employee.email
