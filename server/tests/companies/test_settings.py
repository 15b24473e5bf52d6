import pytest

from tests.factories.company import get_refusal
from tests.factories.patrols import build_schedule, create_route
from tests.factories.shifts import create_point, create_shift, post_punch


async def list_planned_starts(manager):
    return [shift["plannedStart"] for shift in await manager.list_items("/shifts")]


async def test_new_name_reaches_the_account(manager, employee):
    await manager.update_record("/company", name="Northwind Services")

    assert (await employee.get_record("/auth/account"))["companyName"] == "Northwind Services"


async def test_currency_follows_a_new_country(manager):
    assert (await manager.update_record("/company", country="CH"))["currency"] == "CHF"


@pytest.mark.parametrize(
    ("time_zone", "offset"), [("America/New_York", "-05:00"), ("Asia/Tokyo", "+09:00")]
)
async def test_back_to_back_shifts_keep_their_clock_times(manager, employee, time_zone, offset):
    point = await create_point(manager)
    for start, end in [("06:00", "14:00"), ("14:00", "22:00"), ("22:00", "06:00")]:
        await create_shift(
            manager, employee, pointId=point["id"], date="2027-03-03", startTime=start, endTime=end
        )

    await manager.update_record("/company", timeZone=time_zone)

    assert await list_planned_starts(manager) == [
        f"2027-03-03T{start}:00{offset}" for start in ["06:00", "14:00", "22:00"]
    ]


async def test_started_shift_keeps_its_instants(manager, employee, shift):
    await post_punch(employee, shift, "in")

    await manager.update_record("/company", timeZone="Europe/London")

    assert await list_planned_starts(manager) == ["2027-03-01T08:00:00Z"]


async def test_shift_is_not_moved_into_the_past(manager, employee):
    await create_shift(manager, employee, startTime="10:00")

    await manager.update_record("/company", timeZone="Europe/Istanbul")

    assert await list_planned_starts(manager) == ["2027-03-01T12:00:00+03:00"]


async def test_time_zone_that_causes_an_overlap_changes_nothing(manager, employee, shift):
    await create_shift(
        manager, employee, pointId=shift["pointId"], startTime="17:00", endTime="20:00"
    )

    response = await manager.patch("/company", json={"timeZone": "Europe/Istanbul"})

    assert get_refusal(response) == (409, "time_zone_overlap")
    assert (await manager.get_record("/company"))["timeZone"] == "Europe/Berlin"


async def test_shifts_of_another_company_stay(other_company, manager, employee):
    await create_shift(manager, employee, date="2027-03-03")

    await other_company.manager.update_record("/company", timeZone="Asia/Tokyo")

    assert await list_planned_starts(manager) == ["2027-03-03T09:00:00+01:00"]


async def test_scheduled_patrols_keep_their_clock_times_in_a_new_time_zone(manager):
    await create_route(manager, schedule=build_schedule("22:00"))

    await manager.update_record("/company", timeZone="Europe/Istanbul")

    patrols = await manager.list_items("/scheduled-patrols", status="pending")
    assert [patrol["startsAt"] for patrol in patrols] == ["2027-03-01T22:00:00+03:00"]
