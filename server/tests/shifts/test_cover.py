import pytest

from tests.factories.requests import LEAVE_DATE, build_leave, create_approved_request
from tests.factories.shifts import create_shift


@pytest.fixture(autouse=True)
async def approved_leave(manager, employee):
    await create_approved_request(manager, employee, build_leave())


async def test_shift_planned_on_approved_leave_needs_cover(manager, employee):
    shift = await create_shift(manager, employee, date=LEAVE_DATE)

    assert shift["needsCover"] is True


async def test_shift_planned_on_a_weekend_inside_leave_needs_cover(manager, employee):
    await create_approved_request(manager, employee, build_leave("2027-03-12", "2027-03-15"))

    shift = await create_shift(manager, employee, date="2027-03-13")

    assert shift["needsCover"] is True


async def test_shift_moved_onto_approved_leave_needs_cover(manager, shift):
    moved_shift = await manager.update_record(f"/shifts/{shift['id']}", date=LEAVE_DATE)

    assert moved_shift["needsCover"] is True


async def test_reassigned_shift_no_longer_needs_cover(manager, employee):
    shift = await create_shift(manager, employee, date=LEAVE_DATE)

    reassigned_shift = await manager.update_record(f"/shifts/{shift['id']}", employeeId=manager.id)

    assert reassigned_shift["needsCover"] is False
