from tests.factories.shift_reviews import (
    format_today,
    post_queued_punch,
    punch_at_times,
    read_shift_fields,
)
from tests.factories.shifts import create_shift, post_punch
from tests.factories.time import parse_local


async def test_next_days_clock_in_closes_a_forgotten_shift_at_its_planned_end(
    manager, employee, clock
):
    monday = await create_shift(manager, employee, date="2027-04-05")
    tuesday = await create_shift(manager, employee, date="2027-04-06")

    for shift in (monday, tuesday):
        clock.move_to(parse_local(f"{shift['date']} 09:00"))
        await post_punch(employee, shift, "in")

    assert await read_shift_fields(manager, monday, "workedMinutes", "needsReview") == (480, True)
    assert await read_shift_fields(manager, tuesday, "status") == ("active",)


async def test_clock_in_before_the_planned_end_closes_the_shift_then(
    manager, employee, shift, clock
):
    next_shift = await create_shift(manager, employee, startTime="17:00", endTime="20:00")
    await post_punch(employee, shift, "in")

    await punch_at_times(clock, employee, next_shift, ("in", "16:30"))

    assert await read_shift_fields(manager, shift, "clockOutAt") == (format_today("16:30"),)


async def test_queued_clock_in_of_an_earlier_shift_leaves_the_later_one_active(
    manager, employee, shift, clock
):
    next_shift = await create_shift(manager, employee, startTime="18:00", endTime="20:00")
    await punch_at_times(clock, employee, next_shift, ("in", "18:00"))

    await post_queued_punch(employee, shift, "in", "09:00")

    assert await read_shift_fields(manager, shift, "workedMinutes", "autoClosed") == (480, True)
    assert await read_shift_fields(manager, next_shift, "status") == ("active",)
