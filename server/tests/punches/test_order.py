import asyncio

import pytest

from tests.factories.company import get_json, get_refusal
from tests.factories.shifts import create_shift, post_punch
from tests.factories.time import TODAY, parse_local


@pytest.fixture
async def shift(manager, employee):
    return await create_shift(manager, employee)


async def test_worked_time_is_in_to_out_less_breaks(employee, shift, clock):
    for kind, time in [("in", "09:00"), ("breakIn", "12:00"), ("breakOut", "12:30")]:
        clock.move_to(parse_local(f"{TODAY} {time}"))
        await post_punch(employee, shift, kind)
    clock.move_to(parse_local(f"{TODAY} 17:00"))

    ended_shift = get_json(await post_punch(employee, shift, "out"))

    assert ended_shift["workedMinutes"] == 450


async def test_ending_during_a_break_is_refused(employee, shift):
    await post_punch(employee, shift, "in")
    await post_punch(employee, shift, "breakIn")

    response = await post_punch(employee, shift, "out")

    assert get_refusal(response) == (409, "break_open")


async def test_three_simultaneous_clock_ins_create_one_punch(employee, shift):
    await asyncio.gather(*(post_punch(employee, shift, "in") for _ in range(3)))

    stored_shift = await employee.get_record(f"/shifts/{shift['id']}")

    assert [punch["at"] for punch in stored_shift["punches"]] == [f"{TODAY}T09:00:00+01:00"]
