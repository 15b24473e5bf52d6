from tests.factories.shifts import create_shift, post_punch
from tests.factories.time import TODAY, parse_local


async def test_manager_sees_who_is_on_shift_not_in_and_due_later(company, manager, employee):
    await post_punch(employee, await create_shift(manager, employee), "in")
    await create_shift(manager, await company.create_employee(), startTime="08:00")
    await create_shift(manager, await company.create_employee(), startTime="14:00")

    home = await manager.get_record("/home")

    assert home["manager"]["attendance"]["counts"] == {
        "total": 3,
        "onShift": 1,
        "notIn": 1,
        "later": 1,
    }


async def test_night_shift_from_yesterday_counts_while_it_runs(manager, employee, clock):
    shift = await create_shift(manager, employee, startTime="22:00", endTime="06:00")
    clock.move_to(parse_local(f"{TODAY} 22:00"))
    await post_punch(employee, shift, "in")
    clock.move_to(parse_local("2027-03-02 03:00"))

    home = await manager.get_record("/home")

    assert home["manager"]["attendance"]["counts"]["onShift"] == 1


async def test_absent_staff_are_listed_apart_and_the_latest_punch_is_first(company, manager, clock):
    users = [await company.create_employee() for _ in range(3)]
    absent, earlier, latest = [await create_shift(manager, user) for user in users]
    await post_punch(users[1], earlier, "in")
    clock.shift(60)
    await post_punch(users[2], latest, "in")

    attendance = (await manager.get_record("/home"))["manager"]["attendance"]

    assert [shift["id"] for shift in attendance["notInShifts"]] == [absent["id"]]
    assert [shift["id"] for shift in attendance["shifts"]] == [latest["id"], earlier["id"]]


async def test_night_shift_from_yesterday_is_listed_among_todays(company, manager, employee, clock):
    night_shift = await create_shift(manager, employee, startTime="22:00", endTime="06:00")
    early_worker = await company.create_employee()
    early_shift = await create_shift(manager, early_worker, date="2027-03-02", startTime="05:00")
    later_shift = await create_shift(manager, manager, date="2027-03-02")
    clock.move_to(parse_local(f"{TODAY} 22:00"))
    await post_punch(employee, night_shift, "in")
    clock.move_to(parse_local("2027-03-02 05:00"))
    await post_punch(early_worker, early_shift, "in")

    attendance = (await manager.get_record("/home"))["manager"]["attendance"]

    expected_ids = [early_shift["id"], night_shift["id"], later_shift["id"]]
    assert [shift["id"] for shift in attendance["shifts"]] == expected_ids


async def test_own_shifts_start_from_yesterday(manager, employee):
    for date in ["2027-03-02", "2027-02-28", "2027-02-27"]:
        await create_shift(manager, employee, date=date)
    await create_shift(manager, manager)

    home = await employee.get_record("/home")

    assert [shift["date"] for shift in home["shifts"]] == ["2027-02-28", "2027-03-02"]


async def test_own_shift_stays_while_it_is_active(employee, shift, clock):
    await post_punch(employee, shift, "in")
    clock.move_to(parse_local("2027-03-05 09:00"))

    home = await employee.get_record("/home")

    assert [shift["status"] for shift in home["shifts"]] == ["active"]
