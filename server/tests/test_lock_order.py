"""Transactions that lock in one order cannot deadlock: the employee first, then their shifts."""

import asyncio
from uuid import UUID

import pytest
from sqlalchemy import select

from shiftmark.employees.models import Employee
from shiftmark.organization.models import Department, Title
from shiftmark.shifts.models import Shift
from tests.factories.polling import wait_until_blocked
from tests.factories.records import post_record
from tests.factories.requests import create_step
from tests.factories.scheduling import (
    build_change_plan,
    build_repeat_plan,
    create_batch,
    post_batch,
)
from tests.factories.shifts import create_point


def select_row(model, record_id):
    return select(model.id).where(model.id == UUID(record_id))


@pytest.fixture
def can_lock_beside(session_factory):
    """Holds the `first` lock until `request` waits for it, and then tries the `second`."""

    async def try_second_lock(request, first, second):
        async with session_factory.begin() as session:
            await session.execute(first)
            task = asyncio.create_task(request)
            await wait_until_blocked(session_factory)
            locked_id = await session.scalar(second)
        (await task).raise_for_status()
        return locked_id is not None

    return try_second_lock


def build_exit_locks(employee, shift):
    """What an exit, or an approval of leave, locks."""
    return (
        select_row(Employee, employee.id).with_for_update(key_share=True),
        select_row(Shift, shift["id"]).with_for_update(key_share=True, skip_locked=True),
    )


async def test_shift_update_locks_the_employee_first(manager, employee, shift, can_lock_beside):
    request = manager.patch(f"/shifts/{shift['id']}", json={"endTime": "18:00"})

    assert await can_lock_beside(request, *build_exit_locks(employee, shift))


async def test_series_change_locks_the_employee_first(manager, employee, can_lock_beside):
    await create_batch(manager, build_repeat_plan(await create_point(manager), employee))
    shift, *_ = await employee.list_items("/shifts")
    request = post_batch(manager, build_change_plan(shift, endTime="18:00"))

    assert await can_lock_beside(request, *build_exit_locks(employee, shift))


async def test_users_of_a_department_share_its_lock(manager, can_lock_beside):
    """A workflow locks its units in the order of its steps, so those locks must not conflict."""
    step = await create_step(manager, "Supervisor")

    assert await can_lock_beside(
        post_record(manager, "/employees", **step),
        select_row(Title, step["titleId"]).with_for_update(key_share=True),
        select_row(Department, step["departmentId"]).with_for_update(read=True, skip_locked=True),
    )
