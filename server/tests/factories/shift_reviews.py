from tests.factories.company import generate_id, get_json
from tests.factories.shifts import post_punch
from tests.factories.time import TODAY, parse_local


def format_today(time):
    return f"{TODAY}T{time}:00+01:00"


async def punch_at_times(clock, employee, shift, *punches):
    """Takes (kind, time today) pairs, and leaves the clock at the last."""
    for kind, time in punches:
        clock.move_to(parse_local(f"{TODAY} {time}"))
        get_json(await post_punch(employee, shift, kind))


async def post_queued_punch(employee, shift, kind, time, **fields):
    return await post_punch(
        employee, shift, kind, capturedAt=format_today(time), isQueued=True, **fields
    )


async def post_correction(user, shift, path="corrections", **fields):
    defaults = {
        "id": generate_id(),
        "startTime": "09:00",
        "endTime": "17:00",
        "breakMinutes": 30,
        "reason": "The battery was flat",
    }
    return await user.post(f"/shifts/{shift['id']}/{path}", json=defaults | fields)


async def request_correction(employee, shift, **fields):
    """Returns the request's id."""
    fields = {"id": generate_id(), **fields}
    response = await post_correction(employee, shift, "correction-requests", **fields)
    assert response.is_success, response.text
    return fields["id"]


async def post_approval(manager, shift, request_id=None):
    return await manager.post(f"/shifts/{shift['id']}/approve", json={"requestId": request_id})


async def read_shift_fields(user, shift, *names):
    stored_shift = await user.get_record(f"/shifts/{shift['id']}")
    return tuple(stored_shift[name] for name in names)


async def list_notifications(user, kind):
    return [item for item in await user.list_items("/notifications") if item["kind"] == kind]
