from tests.factories.company import generate_id
from tests.factories.time import TODAY


async def _post_entry(manager, path, employee, date, **fields):
    body = {"id": generate_id(), "employeeId": employee.id, "effectiveDate": date}
    return await manager.post(path, json=body | fields)


async def post_transfer(manager, employee, department, date=TODAY, **fields):
    placement = {"departmentId": department["id"], "titleId": None}
    return await _post_entry(manager, "/transfers", employee, date, **placement | fields)


async def post_exit(manager, employee, date=TODAY, **fields):
    return await _post_entry(manager, "/exits", employee, date, reason="Moving abroad", **fields)


async def post_rehire(manager, employee, date=TODAY):
    return await _post_entry(manager, "/rehires", employee, date, departmentId=None, titleId=None)


async def post_cancellation(manager, entry):
    return await manager.post(f"/employment-entries/{entry['id']}/cancel")


async def list_entries(manager, employee):
    """Newest first."""
    return await manager.list_items("/employment-entries", employeeId=employee.id)


async def list_history(manager, employee):
    """Returns each entry's kind, date and department, oldest first."""
    return [
        (entry["kind"], entry["effectiveDate"], entry["departmentName"])
        for entry in reversed(await list_entries(manager, employee))
    ]


async def get_employee_field(manager, employee, field):
    return (await manager.get_record(f"/employees/{employee.id}"))[field]
