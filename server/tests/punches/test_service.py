import asyncio

import pytest

from tests.factories.company import generate_id, get_json, get_refusal
from tests.factories.shifts import create_shift, post_punch
from tests.factories.time import TODAY, parse_local


async def test_worked_time_is_in_to_out_less_breaks(employee, shift, clock):
    for kind, time in [("in", "09:00"), ("breakIn", "12:00"), ("breakOut", "12:30")]:
        clock.move_to(parse_local(f"{TODAY} {time}"))
        await post_punch(employee, shift, kind)
    clock.move_to(parse_local(f"{TODAY} 17:00"))

    ended_shift = get_json(await post_punch(employee, shift, "out"))

    assert ended_shift["workedMinutes"] == 450


@pytest.mark.parametrize(
    ("earlier_kinds", "kind", "expected_code"),
    [
        ([], "out", "shift_not_active"),
        ([], "breakIn", "shift_not_active"),
        (["in"], "in", "already_clocked_in"),
        (["in"], "breakOut", "no_open_break"),
        (["in", "breakIn"], "breakIn", "break_open"),
        (["in", "breakIn"], "out", "break_open"),
        (["in", "out"], "in", "already_clocked_in"),
        (["in", "out"], "breakIn", "shift_not_active"),
    ],
)
async def test_punch_out_of_order_is_refused(employee, shift, earlier_kinds, kind, expected_code):
    for earlier_kind in earlier_kinds:
        get_json(await post_punch(employee, shift, earlier_kind))

    assert get_refusal(await post_punch(employee, shift, kind)) == (409, expected_code)


async def test_punches_at_one_instant_keep_their_order(employee, shift):
    kinds = ["in", "breakIn", "breakOut", "breakIn", "breakOut", "out"]
    for kind in kinds:
        await post_punch(employee, shift, kind)

    stored_shift = await employee.get_record(f"/shifts/{shift['id']}")

    assert [punch["kind"] for punch in stored_shift["punches"]] == kinds


async def test_three_simultaneous_clock_ins_create_one_punch(employee, shift):
    await asyncio.gather(*(post_punch(employee, shift, "in") for _ in range(3)))

    stored_shift = await employee.get_record(f"/shifts/{shift['id']}")

    assert [punch["at"] for punch in stored_shift["punches"]] == [f"{TODAY}T09:00:00+01:00"]


async def test_response_equals_the_stored_shift(employee, shift):
    await post_punch(employee, shift, "in")

    returned_shift = get_json(await post_punch(employee, shift, "breakIn"))

    assert returned_shift == await employee.get_record(f"/shifts/{shift['id']}")


async def test_repeated_punch_changes_nothing(employee, shift, clock):
    punch_id = generate_id()
    first_result = get_json(await post_punch(employee, shift, "in", id=punch_id))
    clock.shift(3600)

    assert get_json(await post_punch(employee, shift, "in", id=punch_id)) == first_result


async def test_parallel_copies_of_a_punch_all_succeed(employee, shift):
    punch_id = generate_id()

    responses = await asyncio.gather(
        *(post_punch(employee, shift, "in", id=punch_id) for _ in range(3))
    )

    assert [len(get_json(response)["punches"]) for response in responses] == [1, 1, 1]


async def test_id_of_a_punch_of_a_colleague_is_refused(manager, employee, shift):
    punch_id = generate_id()
    await post_punch(manager, await create_shift(manager, manager), "in", id=punch_id)

    response = await post_punch(employee, shift, "in", id=punch_id)

    assert get_refusal(response) == (409, "id_conflict")
    assert await employee.get_record(f"/shifts/{shift['id']}") == shift
