import pytest

from tests.factories.requests import build_leave, create_approved_request
from tests.factories.scheduling import build_repeat_plan, create_batch
from tests.factories.shifts import create_point, create_shift
from tests.factories.time import TODAY


@pytest.fixture
async def week_with_leave(manager, employee, point):
    """Two shifts a day from 8 to 12 March. The employee is on leave from Friday 12 to Monday."""
    await create_batch(manager, build_repeat_plan(point))
    await create_approved_request(manager, employee, build_leave("2027-03-12", "2027-03-15"))


async def list_day_counts(manager, field, **filters):
    week = await manager.get_record("/schedule/week", firstDate="2027-03-08", **filters)
    return [day[field] for day in week["days"]]


@pytest.mark.usefixtures("week_with_leave")
async def test_week_counts_shifts_cover_and_absences(manager):
    assert await list_day_counts(manager, "shiftCount") == [2, 2, 2, 2, 2, 0, 0]
    assert await list_day_counts(manager, "needsCoverCount") == [0, 0, 0, 0, 1, 0, 0]
    assert await list_day_counts(manager, "absentCount") == [0, 0, 0, 0, 1, 1, 1]


@pytest.mark.usefixtures("week_with_leave")
async def test_department_filter_applies_to_shifts_and_absences(manager):
    department_id = (await manager.create_record("/departments", name="Office"))["id"]
    await manager.update_record(f"/employees/{manager.id}", departmentId=department_id)

    assert sum(await list_day_counts(manager, "shiftCount", departmentId=department_id)) == 5
    assert sum(await list_day_counts(manager, "absentCount", departmentId=department_id)) == 0


@pytest.fixture
async def guard_department_id(manager, employee):
    """Holds only the employee."""
    department_id = (await manager.create_record("/departments", name="Guards"))["id"]
    await manager.update_record(f"/employees/{employee.id}", departmentId=department_id)
    return department_id


@pytest.fixture
async def lobby_id(manager, employee):
    """A second point, with a shift of each person on Sunday 14 March."""
    lobby = await create_point(manager, name="Lobby")
    for user in (manager, employee):
        await create_shift(manager, user, pointId=lobby["id"], date="2027-03-14")
    return lobby["id"]


@pytest.mark.usefixtures("lobby_id", "week_with_leave")
async def test_week_adds_up_the_points(manager):
    assert await list_day_counts(manager, "shiftCount") == [2, 2, 2, 2, 2, 0, 2]


async def test_point_filter_counts_only_that_point(manager, lobby_id, week_with_leave):
    assert await list_day_counts(manager, "shiftCount", pointId=lobby_id) == [0, 0, 0, 0, 0, 0, 2]


async def test_department_and_point_filters_combine(
    manager, guard_department_id, lobby_id, week_with_leave
):
    filters = {"departmentId": guard_department_id, "pointId": lobby_id}

    assert await list_day_counts(manager, "shiftCount", **filters) == [0, 0, 0, 0, 0, 0, 1]


@pytest.mark.usefixtures("week_with_leave")
async def test_exited_employee_is_not_counted_as_away(company, manager, employee):
    await company.mark_exited(employee)

    assert await list_day_counts(manager, "absentCount") == [0] * 7


@pytest.mark.usefixtures("week_with_leave")
@pytest.mark.parametrize("path", ["/schedule/shifts", "/schedule/absences"])
async def test_day_lists_only_the_department(manager, guard_department_id, path):
    items = await manager.list_items(path, date="2027-03-12", departmentId=guard_department_id)

    assert [item["employeeName"] for item in items] == ["Maya Demir"]


@pytest.mark.usefixtures("week_with_leave")
async def test_day_lists_only_the_shifts_that_need_cover(manager):
    shifts = await manager.list_items("/schedule/shifts", date="2027-03-12", onlyNeedingCover=True)

    assert [shift["employeeName"] for shift in shifts] == ["Maya Demir"]


@pytest.mark.usefixtures("week_with_leave")
async def test_day_lists_who_is_away_and_until_when(manager):
    absences = await manager.list_items("/schedule/absences", date="2027-03-13")

    assert [(item["employeeName"], item["lastDate"]) for item in absences] == [
        ("Maya Demir", "2027-03-15")
    ]


@pytest.mark.usefixtures("week_with_leave")
async def test_another_company_sees_an_empty_week(other_company):
    assert await list_day_counts(other_company.manager, "shiftCount") == [0] * 7


@pytest.mark.usefixtures("week_with_leave")
async def test_another_company_cannot_count_through_a_filter(
    other_company, guard_department_id, point
):
    for filters in ({"departmentId": guard_department_id}, {"pointId": point["id"]}):
        assert await list_day_counts(other_company.manager, "shiftCount", **filters) == [0] * 7


async def test_pages_are_ordered_by_point(manager, employee, shift):
    lobby = await create_point(manager, name="Lobby")
    await create_shift(manager, manager, pointId=lobby["id"], startTime="12:00")

    first = await manager.get_record("/schedule/shifts", date=TODAY, limit=1)
    rest = await manager.list_items("/schedule/shifts", date=TODAY, cursor=first["nextCursor"])

    assert [item["pointName"] for item in first["items"] + rest] == ["Lobby", "North Gate"]
