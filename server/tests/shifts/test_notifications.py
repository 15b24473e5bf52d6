from tests.factories.notifications import list_notification_kinds
from tests.factories.shifts import create_shift


async def test_repeated_edit_notifies_the_employee_once(manager, employee, shift):
    for _ in range(2):
        await manager.update_record(f"/shifts/{shift['id']}", endTime="18:00")

    assert await list_notification_kinds(employee) == ["shift_assigned", "shift_changed"]


async def test_reassignment_notifies_both_employees(company, manager, employee, shift):
    colleague = await company.create_employee()

    await manager.update_record(f"/shifts/{shift['id']}", employeeId=colleague.id)

    assert await list_notification_kinds(employee) == ["shift_assigned", "shift_removed"]
    assert await list_notification_kinds(colleague) == ["shift_assigned"]


async def test_deletion_notifies_the_employee(manager, employee, shift):
    await manager.delete(f"/shifts/{shift['id']}")

    assert await list_notification_kinds(employee) == ["shift_assigned", "shift_removed"]


async def test_shift_in_the_past_notifies_nobody(manager, employee):
    await create_shift(manager, employee, date="2027-02-26")

    assert await list_notification_kinds(employee) == []
