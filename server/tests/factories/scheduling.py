from tests.factories.company import generate_id, get_json


def build_repeat_plan(point, *employees, **fields):
    """Defaults to 09:00 to 17:00 from Monday 8 to Friday 12 March."""
    defaults = {
        "action": "repeat",
        "employeeIds": [employee.id for employee in employees] or None,
        "departmentId": None,
        "pointId": point["id"],
        "firstDate": "2027-03-08",
        "lastDate": "2027-03-12",
        "startTime": "09:00",
        "endTime": "17:00",
        "pattern": {"type": "weekdays", "weekdays": [1, 2, 3, 4, 5, 6, 7]},
    }
    return defaults | fields


def build_copy_plan(source_date, target_date, **fields):
    return {"action": "copyWeek", "sourceDate": source_date, "targetDate": target_date, **fields}


def build_change_plan(shift, **fields):
    defaults = {
        "action": "changeSeries",
        "shiftId": shift["id"],
        "employeeId": shift["employeeId"],
        "pointId": shift["pointId"],
        "startTime": "09:00",
        "endTime": "17:00",
    }
    return defaults | fields


async def post_batch(manager, plan, **fields):
    return await manager.post("/shift-batches", json={"id": generate_id(), "plan": plan, **fields})


async def create_batch(manager, plan, **fields):
    return get_json(await post_batch(manager, plan, **fields))


async def preview_batch(manager, plan):
    return get_json(await manager.post("/shift-batches/preview", json={"plan": plan}))


async def list_conflicts(manager, plan):
    preview = await preview_batch(manager, plan)
    return [(conflict["date"], conflict["reason"]) for conflict in preview["conflicts"]]


async def list_shift_values(user, field):
    return [shift[field] for shift in await user.list_items("/shifts")]


async def list_notification_counts(user, kind):
    notifications = await user.list_items("/notifications")
    return [item["params"]["count"] for item in notifications if item["kind"] == kind]
