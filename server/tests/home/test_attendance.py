from tests.factories.shifts import create_shift, post_punch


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
