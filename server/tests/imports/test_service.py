import asyncio
from io import BytesIO
from types import SimpleNamespace

from openpyxl import load_workbook

from tests.factories.company import get_json, get_refusal
from tests.factories.imports import HEADER, build_csv, build_row, save_workbook
from tests.factories.notifications import list_queued_emails

IMPORT_PATH = "/imports/staff"
PREVIEW_PATH = "/imports/staff/preview"
TABLE = [HEADER, build_row(1), build_row(2), build_row(3, days="many")]


async def post_table(user, path, rows, **fields):
    return await user.post(path, data=fields, files={"file": ("staff.csv", build_csv(rows))})


async def list_names(manager):
    return [employee["fullName"] for employee in await manager.list_items("/employees")]


async def import_person(manager, rows):
    get_json(await post_table(manager, IMPORT_PATH, rows))
    (person,) = await manager.list_items("/employees", search="person")
    return await manager.get_record(f"/employees/{person['id']}")


async def test_preview_writes_nothing(manager):
    get_json(await post_table(manager, PREVIEW_PATH, TABLE))

    assert await list_names(manager) == ["Daniel Okafor"]
    assert await manager.list_items("/departments") == []


async def test_preview_sorts_rows_into_new_existing_and_bad(manager, employee):
    existing_row = ["Maya", employee.email.upper(), *build_row()[2:]]

    preview = get_json(await post_table(manager, PREVIEW_PATH, [*TABLE, existing_row]))

    groups = [preview[name] for name in ("newPeople", "badRows", "existingPeople")]
    assert [[row["rowNumber"] for row in group] for group in groups] == [[2, 3], [4], [5]]


async def test_departments_match_without_regard_to_case(manager):
    await manager.create_record("/departments", name="Operations")
    names = ["OPERATIONS", "Sales", "sales"]
    rows = [build_row(index, department=name) for index, name in enumerate(names)]

    preview = get_json(await post_table(manager, PREVIEW_PATH, [HEADER, *rows]))

    assert preview["newDepartments"] == ["Sales"]


async def test_valid_rows_are_added_and_bad_rows_left_out(manager):
    result = get_json(await post_table(manager, IMPORT_PATH, TABLE))

    assert result == {"createdCount": 2, "existingCount": 0, "badRowCount": 1}
    assert await list_names(manager) == ["Daniel Okafor", "Person 1", "Person 2"]


async def test_imported_person_has_the_values_of_the_row(manager):
    person = await import_person(manager, [[*HEADER, "Role"], [*build_row(), "Manager."]])

    fields = ["departmentName", "titleName", "hireDate", "annualLeaveDays", "role", "status"]
    expected_values = ["Operations", "Guard", "2024-02-25", 26, "manager", "active"]
    assert [person[field] for field in fields] == expected_values


async def test_imported_person_has_a_hire_entry(manager):
    person = await import_person(manager, [HEADER, build_row()])

    (entry,) = await manager.list_items("/employment-entries", employeeId=person["id"])
    assert (entry["kind"], entry["effectiveDate"]) == ("hire", "2024-02-25")


async def test_used_leave_counts_as_used(manager):
    person = await import_person(manager, [[*HEADER, "Leave used"], [*build_row(), "2,5"]])

    balance = await manager.get_record("/leave-balance", employeeId=person["id"], year=2027)
    assert (balance["earned"], balance["used"], balance["remaining"]) == (26, 2.5, 23.5)


async def test_concurrent_copies_add_and_invite_each_person_once(manager, session_factory):
    responses = await asyncio.gather(*(post_table(manager, IMPORT_PATH, TABLE) for _ in range(2)))

    assert sorted(get_json(response)["createdCount"] for response in responses) == [0, 2]
    recipient = SimpleNamespace(email="person1@example.com")
    assert len(await list_queued_emails(session_factory, recipient)) == 1


async def test_existing_person_is_left_unchanged(manager):
    first_import = await import_person(manager, [HEADER, build_row()])

    second_import = await import_person(manager, [HEADER, build_row(department="Sales", days="9")])

    assert second_import == first_import


async def test_address_in_another_company_counts_as_new(manager, other_company):
    await post_table(other_company.manager, IMPORT_PATH, TABLE)

    assert get_json(await post_table(manager, IMPORT_PATH, TABLE))["createdCount"] == 2


async def test_preview_asks_about_dates_that_read_both_ways(manager):
    response = await post_table(manager, PREVIEW_PATH, [HEADER, build_row(hire_date="03/02/2027")])

    assert get_refusal(response) == (422, "import_ambiguous_dates")
    assert response.json()["params"] == {
        "rowNumber": 2,
        "value": "03/02/2027",
        "dayFirst": "2027-02-03",
        "monthFirst": "2027-03-02",
    }


async def test_preview_follows_the_answered_date_order(manager):
    rows = [HEADER, build_row(hire_date="03/02/2027")]

    preview = get_json(await post_table(manager, PREVIEW_PATH, rows, dateOrder="month_first"))

    assert preview["newPeople"][0]["hireDate"] == "2027-03-02"


async def test_filled_template_is_read_without_remarks(manager):
    workbook = load_workbook(BytesIO((await manager.get(f"{IMPORT_PATH}/template")).content))
    workbook["Staff"].append([*build_row(), "employee", 3])

    response = await manager.post(PREVIEW_PATH, files={"file": save_workbook(workbook)})

    preview = get_json(response)
    assert (len(preview["newPeople"]), preview["badRows"], preview["ignoredHeadings"]) == (
        1,
        [],
        [],
    )
